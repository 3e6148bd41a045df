import { sql } from 'kysely';
import { compiledOnce } from '../db/compiledOnce.js';
import { accessNotGranted, Refusal } from '../http/errors.js';
import { daysBefore, hashOf, minutesFrom, newSecret } from './secrets.js';

const DAYS_UNUSED = 7;
const DAYS_IN_ALL = 30;

const cutoffsAt = (now) => [daysBefore(now, DAYS_UNUSED), daysBefore(now, DAYS_IN_ALL)];

const isPast = ([used, opened]) => sql`(last_used_at <= ${used} or sessions.created_at <= ${opened})`;

export const isExpired = (now) => isPast(cutoffsAt(now));

/** Accounts, where `active` also requires the firm to be active. */
export const accounts = (db) =>
  db
    .selectFrom('users')
    .leftJoin('chaFirms', 'chaFirms.id', 'users.chaFirmId')
    .select(['users.id', 'email', 'users.name', 'role', 'chaFirmId', 'users.createdAt'])
    .select(sql`users.active and cha_firms.active is not false`.as('active'));

export async function openSession(call, userId) {
  const { db, now } = call;
  const token = newSecret();
  await db
    .insertInto('sessions')
    .values({ tokenHash: hashOf(call, token), userId, createdAt: now, lastUsedAt: now })
    .execute();
  await db.updateTable('users').set({ lastSignedInAt: now }).where('id', '=', userId).execute();
  return token;
}

const readSession = compiledOnce((db, tokenHash, ...cutoffs) =>
  accounts(db)
    .innerJoin('sessions', 'sessions.userId', 'users.id')
    .select('lastUsedAt')
    .where('tokenHash', '=', tokenHash)
    .where(sql`not ${isPast(cutoffs)}`),
);

/** Role, firm and access are read afresh, so an admin's change bites on the next request. */
export async function userOfSession(call, token = '') {
  const { db, now } = call;
  const tokenHash = hashOf(call, token);
  const [session] = token ? await readSession(db, tokenHash, ...cutoffsAt(now)) : [];
  if (!session) throw new Refusal(401, 'NO_SESSION', 'Your session has ended. Sign in again.');

  const { lastUsedAt, ...user } = session;
  if (!user.active) throw accessNotGranted();
  if (lastUsedAt < minutesFrom(now, -5)) {
    await db.updateTable('sessions').set({ lastUsedAt: now }).where('tokenHash', '=', tokenHash).execute();
  }
  return user;
}

export const closeSession = (call) =>
  call.db.deleteFrom('sessions').where('tokenHash', '=', hashOf(call, call.token)).execute();

export const closeSessionsOf = (db, user) =>
  db.deleteFrom('sessions').where('userId', '=', user.id).execute();
