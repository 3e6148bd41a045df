import { createHash, randomInt } from 'node:crypto';
import { sql } from 'kysely';
import { accessNotGranted, Refusal } from '../http/errors.js';
import { mailSignInCode } from '../mail/messages.js';
import { giveBackUse, withinHourlyLimit } from './rateLimits.js';
import { hashOf, minutesFrom, newSecret } from './secrets.js';
import { accounts, openSession } from './sessions.js';

export const CODE = { digits: 8, minutes: 10, tries: 5 };
const GRANT_MINUTES = 5;

// A whole yard shares one IP address, so that limit is loose.
const CODES_AN_HOUR = { perAddress: 10, perIp: 1000, toStrangers: 30 };

const accountOf = (db, email) => accounts(db).where('email', '=', email).executeTakeFirst();

const awaitingCode = (challenge, now) => (query) =>
  query
    .where('challenge', '=', challenge)
    .where('codeHash', 'is not', null)
    .where('expiresAt', '>', now)
    .where('tries', '<', CODE.tries);

/** The sign-in that is waiting for its code, so that a reopened page can resume. */
export const signInUnderWay = ({ db, now }, challenge) =>
  db.selectFrom('signIns').select('email').$call(awaitingCode(challenge, now)).executeTakeFirst();

/** Known and unknown addresses get the same answer; only the owner of a mailbox learns whether it has access. */
export async function sendCode(call, { email, challenge, redirectUri, ip }) {
  const { db, now } = call;
  const mayAsk =
    (await withinHourlyLimit(call, `ip ${ip}`, CODES_AN_HOUR.perIp)) &&
    (await withinHourlyLimit(call, `address ${email}`, CODES_AN_HOUR.perAddress));
  if (!mayAsk)
    throw new Refusal(429, 'TOO_MANY_CODES', 'Too many codes were asked for. Try again in an hour.');

  const code = String(randomInt(10 ** CODE.digits)).padStart(CODE.digits, '0');
  const account = await accountOf(db, email);
  if (account?.active || (await withinHourlyLimit(call, 'strangers', CODES_AN_HOUR.toStrangers))) {
    await mailSignInCode(call, email, { code, minutes: CODE.minutes }).catch(async (error) => {
      // Trying again while the mail server is away must not lock someone out once it is back.
      await giveBackUse(call, `address ${email}`);
      throw error;
    });
  }
  const expiresAt = minutesFrom(now, CODE.minutes);
  const attempt = {
    email,
    redirectUri,
    codeHash: hashOf(call, challenge + code),
    tries: 0,
    grantHash: null,
    expiresAt,
  };
  await db
    .insertInto('signIns')
    .values({ challenge, ...attempt })
    .onConflict((conflict) => conflict.column('challenge').doUpdateSet(attempt))
    .execute();
}

/** Gives `{ grant }` for the right code, and otherwise how many tries are left. */
export async function checkCode(call, challenge, code) {
  const grant = newSecret();
  const right = sql`code_hash = ${hashOf(call, challenge + code.replace(/\D/g, ''))}`;
  // One statement, so that simultaneous guesses each use up a try.
  const attempt = await call.db
    .updateTable('signIns')
    .set({
      tries: sql`tries + 1`,
      grantHash: sql`case when ${right} then ${hashOf(call, grant)} end`,
      codeHash: sql`case when not ${right} then code_hash end`,
      expiresAt: sql`case when ${right} then ${minutesFrom(call.now, GRANT_MINUTES)} else expires_at end`,
    })
    .$call(awaitingCode(challenge, call.now))
    .returning(['email', 'tries', 'grantHash'])
    .executeTakeFirst();
  return attempt?.grantHash
    ? { grant }
    : { email: attempt?.email, triesLeft: attempt ? CODE.tries - attempt.tries : 0 };
}

export async function tradeGrant(call, { code, codeVerifier, redirectUri }) {
  const { db, now } = call;
  const attempt = await db
    .deleteFrom('signIns')
    .where('grantHash', '=', hashOf(call, code))
    .returningAll()
    .executeTakeFirst();
  const challenge = createHash('sha256').update(codeVerifier).digest('base64url');
  if (attempt?.challenge !== challenge || attempt.redirectUri !== redirectUri || attempt.expiresAt <= now) {
    throw new Refusal(400, 'SIGN_IN_EXPIRED', 'That sign-in has expired. Please start again.');
  }
  const user = await accountOf(db, attempt.email);
  if (!user?.active) throw accessNotGranted();
  return { token: await openSession(call, user.id), user };
}
