import { createHash } from 'node:crypto';
import { compiledOnce } from '../db/compiledOnce.js';
import { badInput, Refusal } from './errors.js';

const fingerprintOf = ({ method, url, body }, file) =>
  createHash('sha256')
    .update(JSON.stringify([method, url, body]))
    .update(file ?? '')
    .digest('base64url');

const thisKey = (userId, key) => (query) => query.where('userId', '=', userId).where('key', '=', key);

const claim = compiledOnce((db, userId, key, requestHash, createdAt) =>
  db
    .insertInto('idempotencyKeys')
    .values({ userId, key, requestHash, createdAt })
    .onConflict((conflict) => conflict.doNothing())
    .returning('key'),
);

const keepReply = compiledOnce((db, userId, key, reply) =>
  db.updateTable('idempotencyKeys').set({ reply }).$call(thisKey(userId, key)),
);

/**
 * Runs `act` once for each user and Idempotency-Key. The claim shares the action's transaction: a refusal frees the
 * key, and a repeat that arrives meanwhile waits for the first answer.
 */
export async function once({ db, user, now, file }, request, act) {
  const key = request.headers['idempotency-key'];
  if (!key) return act();
  if (key.length > 200) throw badInput({ 'Idempotency-Key': 'Use at most 200 characters.' });

  const requestHash = fingerprintOf(request, file);
  const [claimed] = await claim(db, user.id, key, requestHash, now);
  if (!claimed) {
    const first = await db
      .selectFrom('idempotencyKeys')
      .selectAll()
      .$call(thisKey(user.id, key))
      .executeTakeFirstOrThrow();
    if (first.requestHash === requestHash) return first.reply;
    throw new Refusal(409, 'KEY_REUSED', 'This entry was already recorded with other details.');
  }
  const reply = await act();
  await keepReply(db, user.id, key, JSON.stringify(reply));
  return reply;
}
