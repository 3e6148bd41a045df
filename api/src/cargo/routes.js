import { balanceOf, discrepanciesOf, totalsOf } from '@tallyshed/domain/cargo';
import { judgeAmendment, judgeDestuff } from '@tallyshed/domain/destuff';
import { amendment, missedLine, newDestuff, relocation } from '@tallyshed/domain/schemas/cargo';
import { morePhotos } from '@tallyshed/domain/schemas/movements';
import { expectedSealOf } from '@tallyshed/domain/visit';
import { CONDITIONS } from '@tallyshed/domain/vocabulary';
import { counted } from '@tallyshed/domain/words';
import { changesBetween } from '../audit/record.js';
import { commitChange, lockRecord, lockVisit, touchVisit } from '../containers/visits.js';
import { insertAll, insertOne, newId } from '../db/rows.js';
import { allowed, notFound, Refusal } from '../http/errors.js';
import * as replies from '../http/replies.js';
import { addPhotos, attachUploads } from '../uploads/attach.js';
import { LINE_FIELDS, withLines } from './lines.js';

// Room for the most lines that a tally may have, each at its longest.
const TALLY_BYTES = 16 * 1024 * 1024;

const FIELDS = {
  ...LINE_FIELDS,
  damagedPackages: 'Damaged',
  condition: ['Condition', CONDITIONS],
  warehouseLoc: 'Location',
  remark: 'Remark',
};

function summaryOf(cargoLines) {
  const { lines, packages } = totalsOf(cargoLines);
  const amiss = cargoLines.filter((line) => discrepanciesOf(line).length).length;
  return `de-stuffed ${counted(packages, 'package')} in ${counted(lines, 'line')}${amiss ? `, ${amiss} with discrepancies` : ''}`;
}

async function destuff(call) {
  const { db, user, now } = call;
  const tally = { id: newId(), at: now, ...call.body };
  const [visit] = await withLines(db, [await lockVisit(call, call.params.id)]);
  const change = allowed(judgeDestuff(visit, tally, now));
  const { cargoLines } = change.visit;
  const containerId = visit.id;

  const { lines, ...record } = tally;
  await attachUploads(call, { lines: cargoLines.flatMap((line) => line.photoUrls) }, containerId);
  await insertOne(db, 'destuffs', {
    ...record,
    containerId,
    expectedSealNo: expectedSealOf(visit),
    userId: user.id,
    receivedAt: now,
  });
  await insertAll(
    db,
    'cargoLines',
    cargoLines.map((line) => ({ id: newId(), ...line, containerId, destuffId: tally.id })),
  );
  const event = {
    entity: 'destuff',
    entityId: tally.id,
    action: 'DESTUFFED',
    summary: summaryOf(cargoLines),
  };
  const [saved] = await withLines(db, [await commitChange(call, visit, change, event)]);
  return saved;
}

async function lockLine(call) {
  const locked = await lockRecord(call, 'cargoLines');
  if (locked.record.voidedAt) throw notFound();
  return locked;
}

const saveLine = (db, line) =>
  db.updateTable('cargoLines').set(line).where('id', '=', line.id).returningAll().executeTakeFirstOrThrow();

const lineEvent = (before, line, event) => ({
  entity: 'cargoLine',
  entityId: line.id,
  changes: changesBetween(before, line, FIELDS),
  ...event,
});

async function relocate(call) {
  const { visit, record } = await lockLine(call);
  if (!balanceOf(record)) throw new Refusal(422, 'NOTHING_LEFT', 'Nothing of this line is left in the shed.');
  const line = await saveLine(call.db, { id: record.id, ...call.body });
  const summary = `moved ${line.marks} to ${line.warehouseLoc}`;
  await commitChange(call, visit, { visit }, lineEvent(record, line, { action: 'RELOCATED', summary }));
  return line;
}

/** Amends `record`, or adds a missed line when there is none. */
async function amend(call, { visit: locked, record }) {
  const { db } = call;
  const { reason, ...edits } = call.body;
  const [visit] = await withLines(db, [locked]);
  const change = allowed(judgeAmendment(visit, { id: record?.id ?? newId(), ...edits }, call.now));
  const line = await (record
    ? saveLine(db, change.line)
    : insertOne(db, 'cargoLines', {
        ...change.line,
        containerId: visit.id,
        destuffId: visit.cargoLines[0].destuffId,
      }));
  const summary = record ? `amended the line ${line.marks}` : `added the missed line ${line.marks}`;
  await commitChange(call, visit, change, lineEvent(record, line, { action: 'AMENDED', summary, reason }));
  return line;
}

async function addLinePhotos(call) {
  const { visit, record } = await lockRecord(call, 'cargoLines');
  await touchVisit(call, visit);
  return addPhotos(call, 'cargoLines', record);
}

export function cargoRoutes(api) {
  const asOperator = { may: 'handleContainers', reply: replies.cargoLine };
  api.post(
    '/containers/:id/destuff',
    {
      ...asOperator,
      summary: 'Complete a tally',
      body: newDestuff,
      bodyLimit: TALLY_BYTES,
      reply: replies.containerWithLines,
      status: 201,
    },
    destuff,
  );
  api.post(
    '/cargo-lines/:id/move',
    { ...asOperator, summary: 'Move a line within the shed', body: relocation },
    relocate,
  );
  api.post(
    '/cargo-lines/:id/photos',
    { ...asOperator, summary: 'Attach photos to a line', body: morePhotos },
    addLinePhotos,
  );

  const asAdmin = { may: 'administer', reply: replies.cargoLine };
  api.patch('/cargo-lines/:id', { ...asAdmin, summary: 'Amend a line', body: amendment }, async (call) =>
    amend(call, await lockLine(call)),
  );
  api.post(
    '/containers/:id/cargo-lines',
    { ...asAdmin, summary: 'Add a line that the tally missed', body: missedLine, status: 201 },
    async (call) => amend(call, { visit: await lockVisit(call, call.params.id) }),
  );
}
