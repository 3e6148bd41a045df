import { createHash } from 'node:crypto';
import { badInput, Refusal } from './errors.js';

const fingerprintOf = ({ method, url, body }, file) =>
  createHash('sha256')
    .update(JSON.stringify([method, url, body]))
    .update(file ?? '')
    .digest('base64url');

/**
 * Runs `act` once for each user and Idempotency-Key. The claim shares the action's transaction: a refusal frees the
 * key, and a repeat that arrives meanwhile waits for the first answer.
 */
export async function once({ db, user, now, file }, request, act) {
  const key = request.headers['idempotency-key'];
  if (!key) return act();
  if (key.length > 200) throw badInput({ 'Idempotency-Key': 'Use at most 200 characters.' });

  const requestHash = fingerprintOf(request, file);
  const thisKey = (query) => query.where('userId', '=', user.id).where('key', '=', key);
  const claimed = await db
    .insertInto('idempotencyKeys')
    .values({ userId: user.id, key, requestHash, createdAt: now })
    .onConflict((conflict) => conflict.doNothing())
    .executeTakeFirst();

  if (!claimed.numInsertedOrUpdatedRows) {
    const first = await thisKey(db.selectFrom('idempotencyKeys').selectAll()).executeTakeFirstOrThrow();
    if (first.requestHash === requestHash) return first.reply;
    throw new Refusal(409, 'KEY_REUSED', 'This entry was already recorded with other details.');
  }
  const reply = await act();
  await thisKey(db.updateTable('idempotencyKeys').set({ reply: JSON.stringify(reply) })).execute();
  return reply;
}
