import nodemailer from 'nodemailer';
import { isLoopback } from '../settings.js';

// Inside the app's 15 s, so that a person hears the real cause. Connecting includes the look-up, TLS and the
// greeting, which some mail servers hold back for 6 s on purpose.
const PATIENCE = { connectionTimeout: 8000, socketTimeout: 8000 };

/** A mailer's `send` resolves to the mail server's answer. */
export function smtpMailer({ smtpUrl, mailFrom }) {
  // Without requireTLS, a server that offers no STARTTLS would be sent the password and the code in clear.
  const transport = nodemailer.createTransport({
    url: smtpUrl,
    requireTLS: !isLoopback(smtpUrl),
    ...PATIENCE,
  });
  return { send: async (message) => (await transport.sendMail({ from: mailFrom, ...message })).response };
}
