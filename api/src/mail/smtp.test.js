import { expect, onTestFinished, test, vi } from 'vitest';
import { startSmtpServer } from '../../../test/support/smtpServer.js';
import { isLoopback } from '../settings.js';
import { smtpMailer } from './smtp.js';

vi.mock('../settings.js', { spy: true });

async function mailThrough(options) {
  const onAuth = vi.fn(({ username }, _session, done) => done(null, { user: username }));
  const smtp = await startSmtpServer({ onAuth, ...options });
  onTestFinished(smtp.close);
  const smtpUrl = smtp.url.replace('//', '//station:p%40ss@');
  const mailer = smtpMailer({ smtpUrl, mailFrom: 'Tallyshed <tallyshed@sample.test>' });
  const message = { to: 'gate@sample.test', subject: 'Zoë\r\nBcc: other@sample.test', text: 'Hello' };
  return { ...smtp, onAuth, answer: await mailer.send(message).catch((error) => error) };
}

test('it logs in, delivers to the one recipient and gives the server’s answer', async () => {
  const { answer, messages, onAuth } = await mailThrough();
  expect(answer).toMatch(/^250 .*Kept for the test/);
  expect(onAuth.mock.calls[0][0]).toMatchObject({ username: 'station', password: 'p@ss' });
  expect(messages).toMatchObject([
    { from: { address: 'tallyshed@sample.test' }, recipients: ['gate@sample.test'] },
  ]);
});

test.each([
  ['offers no TLS', {}],
  ['has a certificate that nobody vouches for', { disabledCommands: [] }],
])('a server off loopback that %s gets neither password nor mail', async (_, options) => {
  vi.mocked(isLoopback).mockReturnValueOnce(false);
  const { answer, messages, onAuth } = await mailThrough(options);
  expect([answer.message, messages, onAuth.mock.calls]).toEqual([
    expect.stringMatching(/TLS|certificate/),
    [],
    [],
  ]);
});

test(
  'it gives up on a server that never greets, where nodemailer alone would outwait this test',
  { timeout: 25_000 },
  async () => {
    expect((await mailThrough({ onConnect() {} })).answer.code).toBe('ETIMEDOUT');
  },
);
