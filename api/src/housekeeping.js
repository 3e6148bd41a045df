import { daysBefore } from './auth/secrets.js';
import { isExpired } from './auth/sessions.js';

const HOUR = 3_600_000;
const DAYS_KEPT = { looseUploads: 7, idempotencyKeys: 400 };

/** Clears what has lapsed. Any number of server copies can do this at once. */
export async function sweep({ db, files, clock }) {
  const now = clock();
  await db.deleteFrom('sessions').where(isExpired(now)).execute();
  await db.deleteFrom('signIns').where('expiresAt', '<', now).execute();
  await db.deleteFrom('rateLimits').where('resetsAt', '<', now).execute();
  await db
    .deleteFrom('idempotencyKeys')
    .where('createdAt', '<', daysBefore(now, DAYS_KEPT.idempotencyKeys))
    .execute();
  const loose = await db
    .deleteFrom('uploads')
    .where('attachedAt', 'is', null)
    .where('createdAt', '<', daysBefore(now, DAYS_KEPT.looseUploads))
    .returning('id')
    .execute();
  for (const { id } of loose) await files.remove(id);
}

export function keepHouse(app, parts) {
  const run = () =>
    sweep(parts).catch((err) => app.log.warn({ err }, 'housekeeping will try again in an hour'));
  const timer = setInterval(run, HOUR);
  app.addHook('onListen', run).addHook('onClose', async () => clearInterval(timer));
}
