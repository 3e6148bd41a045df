import { createHash, randomUUID } from 'node:crypto';
import { invitation } from '@tallyshed/domain/schemas/station';
import { accessNotGranted, Refusal } from '../../api/src/http/errors.js';
import { newRecord } from './records.js';

export function addUser({ users }, fields) {
  const createdAt = new Date().toISOString();
  const dates = { createdAt, invitedAt: createdAt, lastSignedInAt: null };
  users.push(newRecord({ ...dates, active: true, ...fields, chaFirmId: fields.chaFirmId ?? null }));
  return users.at(-1);
}

export function openSession({ sessions }, user) {
  const token = randomUUID();
  sessions.set(token, user);
  return { token, user };
}

function tradeGrant({ records, body }) {
  const grant = records.grants.get(body.code);
  records.grants.delete(body.code);
  const challenge = createHash('sha256').update(body.codeVerifier).digest('base64url');
  if (grant?.challenge !== challenge || grant.redirectUri !== body.redirectUri)
    throw new Refusal(400, 'SIGN_IN_EXPIRED', 'That sign-in has expired. Please start again.');
  const user = records.users.find(({ email }) => email === grant.email);
  if (!user?.active) throw accessNotGranted();
  return openSession(records, user);
}

export const accountEndpoints = {
  'POST /auth/session': { answer: tradeGrant },
  'GET /me': { may: 'seeContainers', answer: ({ user }) => user },
  'POST /auth/logout': {
    may: 'seeContainers',
    answer: ({ records, token }) => ({ ok: records.sessions.delete(token) }),
  },
  'POST /users/invite': {
    may: 'administer',
    body: invitation,
    status: 201,
    answer: ({ records, body }) => addUser(records, body),
  },
};
