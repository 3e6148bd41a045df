import { firmScopeOf } from '@tallyshed/domain/permissions';
import { chaFirm, chaFirmEdit } from '@tallyshed/domain/schemas/station';
import { changesBetween } from '../audit/record.js';
import { wholeList } from '../db/paging.js';
import { found, insertOne, newId, saveEdit } from '../db/rows.js';
import { badInput, checkVersion } from '../http/errors.js';
import * as replies from '../http/replies.js';
import { auditSetup, lockSetup } from '../station/setup.js';

const FIELDS = { name: 'Name', licenceNo: 'Licence number', active: 'Active' };

export function firmsSeenBy({ db, user }) {
  const own = firmScopeOf(user);
  const firms = db.selectFrom('chaFirms').selectAll().orderBy('name');
  return (own === undefined ? firms : firms.where('id', '=', own)).execute();
}

export async function firmNames(db) {
  const firms = await db.selectFrom('chaFirms').select(['id', 'name']).execute();
  return Object.fromEntries(firms.map(({ id, name }) => [id, name]));
}

/** New work and new users go only to a firm that is active. */
export async function checkFirm(db, id) {
  if (!id) return;
  const firm = await db.selectFrom('chaFirms').select('active').where('id', '=', id).executeTakeFirst();
  if (!firm?.active)
    throw badInput({ chaFirmId: firm ? 'This firm is deactivated.' : 'There is no such firm.' });
}

async function audited(call, verb, before, firm) {
  await auditSetup(call, {
    entity: 'chaFirm',
    entityId: firm.id,
    action: before ? 'EDITED' : 'ADDED',
    summary: `${verb} the CHA firm ${firm.name}`,
    changes: changesBetween(before, firm, FIELDS),
  });
  return firm;
}

export function firmRoutes(api) {
  api.get(
    '/cha-firms',
    { may: 'seeContainers', summary: 'The CHA firms', reply: replies.listOf(replies.chaFirm) },
    async (call) => wholeList(await firmsSeenBy(call)),
  );

  const asAdmin = { may: 'administer', reply: replies.chaFirm };
  api.post(
    '/cha-firms',
    { ...asAdmin, summary: 'Add a CHA firm', body: chaFirm, status: 201 },
    async (call) =>
      audited(call, 'added', null, await insertOne(call.db, 'chaFirms', { ...call.body, id: newId() })),
  );

  api.patch(
    '/cha-firms/:id',
    { ...asAdmin, summary: 'Change or deactivate a CHA firm', body: chaFirmEdit },
    async (call) => {
      const { db, params, body } = call;
      await lockSetup(db);
      const before = await found(db.selectFrom('chaFirms').selectAll().where('id', '=', params.id));
      checkVersion(before.version, body.version);
      return audited(call, 'changed', before, await saveEdit(db, 'chaFirms', before, body));
    },
  );
}
