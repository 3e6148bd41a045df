import { invitation, userEdit, userProfile } from '@tallyshed/domain/schemas/station';
import { ROLES } from '@tallyshed/domain/vocabulary';
import { changesBetween } from '../audit/record.js';
import { closeSessionsOf } from '../auth/sessions.js';
import { wholeList } from '../db/paging.js';
import { found, insertOne, newId, saveEdit } from '../db/rows.js';
import { badInput, checkVersion, Refusal } from '../http/errors.js';
import * as replies from '../http/replies.js';
import { mailInvitation } from '../mail/messages.js';
import { auditSetup, lockSetup } from '../station/setup.js';
import { checkFirm, firmNames } from './firms.js';

export const USER_FIELDS = { email: 'Email', name: 'Name', role: ['Role', ROLES], active: 'Active' };

async function lockUser({ db, params }) {
  await lockSetup(db);
  return found(db.selectFrom('users').selectAll().where('id', '=', params.id));
}

async function auditUser(call, action, summary, before, after = before) {
  const changes = changesBetween(before, after, {
    ...USER_FIELDS,
    chaFirmId: ['CHA firm', await firmNames(call.db)],
  });
  await auditSetup(call, { entity: 'user', entityId: after.id, action, summary, changes });
}

async function invite(call) {
  const { db, body, now } = call;
  const chaFirmId = body.role === 'cha' ? body.chaFirmId : null;
  await checkFirm(db, chaFirmId);
  const user = await insertOne(db, 'users', {
    ...body,
    id: newId(),
    chaFirmId,
    createdAt: now,
    invitedAt: now,
  });
  await mailInvitation(call, user);
  await auditUser(call, 'INVITED', `invited ${user.name}`, null, user);
  return user;
}

async function editUser(call) {
  const { db, body } = call;
  const before = await lockUser(call);
  checkVersion(before.version, body.version);
  const { data: profile, error } = userProfile.safeParse({ ...before, ...body });
  if (error) throw badInput({ chaFirmId: error.issues[0].message });
  const chaFirmId = profile.role === 'cha' ? profile.chaFirmId : null;
  if (chaFirmId !== before.chaFirmId) await checkFirm(db, chaFirmId);

  const user = await saveEdit(db, 'users', before, { ...body, chaFirmId });
  if (
    !(await db
      .selectFrom('users')
      .select('id')
      .where('role', '=', 'admin')
      .where('active', '=', true)
      .executeTakeFirst())
  ) {
    throw new Refusal(
      422,
      'LAST_ADMIN',
      'The station needs an active admin. Make someone else an admin first.',
    );
  }
  // Sessions from before a deactivation may be on a phone that the person no longer has.
  if (user.active && !before.active) await closeSessionsOf(db, user);
  const verb =
    user.active === before.active ? 'changed the account of' : user.active ? 'reactivated' : 'deactivated';
  await auditUser(call, 'EDITED', `${verb} ${user.name}`, before, user);
  return user;
}

async function inviteAgain(call) {
  const { db, now, params } = call;
  const user = await found(db.selectFrom('users').selectAll().where('id', '=', params.id));
  if (!user.active) throw new Refusal(422, 'INACTIVE', 'Reactivate this account first.');
  await mailInvitation(call, user);
  await auditUser(call, 'INVITED', `sent ${user.name} the invitation again`, user);
  return found(db.updateTable('users').set({ invitedAt: now }).where('id', '=', user.id).returningAll());
}

async function endSessions(call) {
  const user = await lockUser(call);
  await closeSessionsOf(call.db, user);
  await auditUser(call, 'SESSIONS_ENDED', `signed ${user.name} out on every device`, user);
  return user;
}

export function userRoutes(api) {
  const asAdmin = { may: 'administer', reply: replies.user };
  api.get(
    '/users',
    { ...asAdmin, summary: 'Every account', reply: replies.listOf(replies.user) },
    async ({ db }) =>
      wholeList(await db.selectFrom('users').selectAll().orderBy('active', 'desc').orderBy('name').execute()),
  );
  api.post(
    '/users/invite',
    { ...asAdmin, summary: 'Invite someone by mail', body: invitation, status: 201 },
    invite,
  );
  api.patch('/users/:id', { ...asAdmin, summary: 'Change an account', body: userEdit }, editUser);
  api.post('/users/:id/invite', { ...asAdmin, summary: 'Send the invitation again' }, inviteAgain);
  api.post(
    '/users/:id/end-sessions',
    { ...asAdmin, summary: 'Sign someone out on every device' },
    endSessions,
  );
}
