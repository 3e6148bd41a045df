import { once } from 'node:events';
import { createServer } from 'node:http';
import { html } from 'ghtml';

/** Stands in for the SMTP mailer, and keeps what it is given. */
export function createMailbox(onMail = () => {}) {
  const messages = [];
  return {
    messages,
    async send(message) {
      messages.push({ ...message, at: new Date() });
      onMail(message);
      return '250 Kept in the development mailbox';
    },
  };
}

export const codeIn = ({ text }) => /^\d{6,}$/m.exec(text)?.[0];

const withPictures = ({ html: page, attachments }) =>
  attachments.reduce(
    (shown, { cid, content }) =>
      shown.replace(`cid:${cid}`, `data:image/png;base64,${content.toString('base64')}`),
    page,
  );

// prettier-ignore
const inboxPage = (messages) => html`<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Tallyshed development mailbox</title>
<body style="max-width:600px;margin:24px auto;padding:0 16px;font-family:system-ui">
  <h1>Development mailbox</h1>
  <p>${messages.length ? 'Newest first.' : 'No mail yet.'} <a href="/">Check for mail</a></p>
  !${messages.slice(-20).reverse().map((message) => html`<hr>
    <h2>${message.subject} <code>${codeIn(message)}</code></h2>
    <p>To ${message.to} at ${message.at.toLocaleTimeString()}</p>
    <iframe title="Message" sandbox="allow-popups allow-popups-to-escape-sandbox" style="width:100%;height:440px;border:0"
      srcdoc="${`${withPictures(message)}<base target="_blank">`}"></iframe>`)}
</body>
</html>`;

/** Sign-in codes are readable here, so it listens on loopback only. */
export async function serveMailbox({ messages }, port) {
  const server = createServer((_request, response) =>
    response.setHeader('content-type', 'text/html').end(inboxPage(messages)),
  );
  await once(server.listen(port, '127.0.0.1'), 'listening');
  return server;
}
