import { once } from 'node:events';
import { buffer } from 'node:stream/consumers';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';

/**
 * A real SMTP server on loopback. `messages` holds each mail as postal-mime parsed it, with `recipients` from
 * its envelope, and is filled before the sender hears 250. `options` are smtp-server's.
 */
export async function startSmtpServer({ port = 0, ...options } = {}) {
  const messages = [];
  const smtp = new SMTPServer({
    authOptional: true,
    allowInsecureAuth: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    async onData(stream, { envelope }, done) {
      const message = await PostalMime.parse(await buffer(stream));
      messages.push({ ...message, recipients: envelope.rcptTo.map(({ address }) => address) });
      done(null, 'Kept for the test');
    },
    ...options,
  });
  // A sender that is killed mid-conversation is no fault of this server's.
  smtp.on('error', () => {});
  const listener = smtp.listen(port, '127.0.0.1');
  await once(listener, 'listening');

  return {
    messages,
    port: listener.address().port,
    url: `smtp://127.0.0.1:${listener.address().port}`,
    lastTo: (address) => messages.findLast(({ recipients }) => recipients.includes(address)),
    close: () => new Promise((resolve) => smtp.close(resolve)),
  };
}
