import { randomBytes } from 'node:crypto';
import { connect } from '../api/src/db/connect.js';
import { migrate } from '../api/src/db/migrate.js';
import { buildServer } from '../api/src/server.js';
import { openFolder } from '../api/src/uploads/folder.js';
import { createMailbox } from './mailbox.js';
import { freePort } from './ports.js';

/** A clock that runs like the real one, and can be set to another time. */
function settableClock() {
  let shift = 0;
  const clock = () => new Date(Date.now() + shift).toISOString();
  return Object.assign(clock, { set: (instant) => void (shift = Date.parse(instant) - Date.now()) });
}

/** The real server, handed a mailbox in place of SMTP and a clock that can be set. */
export async function startLocalServer({
  databaseUrl,
  uploadDir,
  mailer = createMailbox(),
  host = '127.0.0.1',
  prepare,
  ...options
}) {
  const port = options.port ?? (await freePort());
  const settings = {
    publicUrl: `http://127.0.0.1:${port}`,
    appSecret: randomBytes(32).toString('hex'),
    ...options.settings,
  };
  const db = connect(databaseUrl);
  await migrate(db);

  const parts = { db, mailer, settings, clock: settableClock(), files: await openFolder(uploadDir) };
  const app = buildServer(parts, { log: { level: 'error' }, ...options });
  prepare?.(app);
  await app.listen({ host, port });

  async function close() {
    const closing = app.close();
    app.server.closeAllConnections();
    await closing;
    await db.destroy();
  }
  return { ...parts, url: settings.publicUrl, apiUrl: `${settings.publicUrl}/api/v1`, close };
}
