import { checkDigitWarning } from '@tallyshed/domain/containerNumber';
import { judgeEdit } from '@tallyshed/domain/corrections';
import { containerEdit, containerFilter, newContainer } from '@tallyshed/domain/schemas/containers';
import { date, id } from '@tallyshed/domain/schemas/fields';
import { LISTED_FIELDS } from '@tallyshed/domain/visit';
import { listed } from '@tallyshed/domain/words';
import { audit, changesBetween } from '../audit/record.js';
import { keyset } from '../db/paging.js';
import { newId } from '../db/rows.js';
import { allowed, checkVersion } from '../http/errors.js';
import * as replies from '../http/replies.js';
import { settlementOf } from '../invoices/account.js';
import { withinDays } from '../station/days.js';
import { readStationTime } from '../station/profile.js';
import { checkFirm, firmNames } from '../users/firms.js';
import { detailOf } from './detail.js';
import { searchFor } from './search.js';
import { columnsOf, commitChange, containersSeenBy, lockVisit, VISIT_COLUMNS } from './visits.js';

const FIELDS = {
  number: 'Number',
  checkDigitReason: 'Check digit reason',
  sizeType: 'Size and type',
  loadType: 'Load type',
  vesselVoyage: 'Vessel and voyage',
  blNumber: 'B/L number',
  consignee: 'Consignee',
  sealNo: 'Seal number',
  arrivalDate: 'Arrival date',
  destuffEnabled: 'FCL de-stuffing',
};

const LISTED = columnsOf(LISTED_FIELDS);
const latestArrivalFirst = keyset('desc', { arrivalDate: date, id });

async function listContainers(call) {
  const { status, loadType, from, to, deliveredFrom, q } = call.query;
  let visits = containersSeenBy(call).select(LISTED).where('withdrawnAt', 'is', null);
  if (status) visits = visits.where('status', '=', status);
  if (loadType) visits = visits.where('loadType', '=', loadType);
  if (from) visits = visits.where('arrivalDate', '>=', from);
  if (to) visits = visits.where('arrivalDate', '<=', to);
  if (deliveredFrom)
    visits = visits.$call(withinDays('deliveredAt', { from: deliveredFrom }, await readStationTime(call.db)));
  return latestArrivalFirst.pageOf(visits.$call(await searchFor(call.db, q)), call.query);
}

async function addContainer(call) {
  const { db, body, now } = call;
  await checkFirm(db, body.chaFirmId);
  const checkDigitReason = checkDigitWarning(body.number) && body.checkDigitReason;
  const visit = await db
    .insertInto('containers')
    .values({ ...body, id: newId(), checkDigitReason, createdAt: now, updatedAt: now })
    .returning(VISIT_COLUMNS)
    .executeTakeFirstOrThrow();
  await audit(call, additionOf(visit, 'added the container'));
  return visit;
}

export const additionOf = (visit, summary) => ({
  entity: 'container',
  entityId: visit.id,
  containerId: visit.id,
  action: 'ADDED',
  summary,
  toStatus: visit.status,
  reason: visit.checkDigitReason,
});

async function editContainer(call) {
  const { version, reason, ...edits } = call.body;
  const before = await lockVisit(call, call.params.id);
  checkVersion(before.version, version);
  const { visit } = allowed(judgeEdit(before, edits, { user: call.user, reason }));
  if (visit.chaFirmId !== before.chaFirmId) await checkFirm(call.db, visit.chaFirmId);

  const changes = changesBetween(before, visit, {
    ...FIELDS,
    chaFirmId: ['CHA firm', await firmNames(call.db)],
  });
  const summary = changes.length
    ? `edited ${listed(changes.map(({ label }) => label))}`
    : 'saved the container unchanged';
  // Size and load type decide which storage rates apply.
  const saved = { ...visit, ...(await settlementOf(call.db, visit)), version: version + 1 };
  return commitChange(call, before, { visit: saved }, { action: 'EDITED', summary, changes, reason });
}

export function containerRoutes(api) {
  api.get(
    '/containers',
    {
      may: 'seeContainers',
      summary: 'Visits, latest arrival first',
      query: containerFilter,
      reply: replies.listOf(replies.listedContainer),
    },
    listContainers,
  );
  api.get(
    '/containers/:id',
    { may: 'seeContainers', summary: 'A visit with all its records', reply: replies.containerDetail },
    (call) => detailOf(call, call.params.id),
  );
  const asOperator = { may: 'handleContainers', reply: replies.container };
  api.post(
    '/containers',
    { ...asOperator, summary: 'Add a container at the port', body: newContainer, status: 201 },
    addContainer,
  );
  api.patch(
    '/containers/:id',
    { ...asOperator, summary: 'Edit a container', body: containerEdit },
    editContainer,
  );
}
