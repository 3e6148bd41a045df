import { judgeCustomsEntry, judgeRelease } from '@tallyshed/domain/customs';
import { LIMITS } from '@tallyshed/domain/limits';
import { customsEntryEdit, newCustomsEntry } from '@tallyshed/domain/schemas/customs';
import { withReason } from '@tallyshed/domain/schemas/fields';
import { CUSTOMS_STATUSES } from '@tallyshed/domain/vocabulary';
import { changesBetween } from '../audit/record.js';
import { commitChange, lockRecord, lockVisit } from '../containers/visits.js';
import { insertOne, newId, saveEdit } from '../db/rows.js';
import { allowed, badInput, checkVersion, Refusal } from '../http/errors.js';
import * as replies from '../http/replies.js';
import { attachUploads } from '../uploads/attach.js';

const FIELDS = {
  beNumber: 'Bill of entry',
  beDate: 'Bill date',
  dutyAmount: 'Assessed duty',
  status: ['Customs status', CUSTOMS_STATUSES],
  outOfChargeDate: 'Out-of-charge date',
  documents: 'Documents',
};

const liveEntriesOf = (db, visit) =>
  db
    .selectFrom('customsEntries')
    .selectAll()
    .where('containerId', '=', visit.id)
    .where('voidedAt', 'is', null)
    .execute();

function eventOf(before, entry) {
  const bill = `bill of entry ${entry.beNumber}`;
  const status = CUSTOMS_STATUSES[entry.status];
  if (entry.voidedAt) return { action: 'VOIDED', summary: `voided ${bill}` };
  if (before?.status === entry.status) return { action: 'EDITED', summary: `updated ${bill}` };
  return {
    action: entry.status,
    summary: !before && entry.status === 'FILED' ? `filed ${bill}` : `set ${bill} to ${status}`,
  };
}

const countingDocuments = (entry) => entry && { ...entry, documents: entry.docUrls.length || null };

/** Files a new entry, or changes the one that stood `before`. */
async function saveEntry(call, visit, before, { reason, ...edits }) {
  const { db, user, now } = call;
  if (before?.voidedAt) throw new Refusal(422, 'VOIDED', 'This entry was voided.');
  const fields = {
    ...edits,
    updatedAt: now,
    ...(edits.status && edits.status !== before?.status && { userId: user.id }),
  };
  const entry = { id: newId(), chaFirmId: visit.chaFirmId, ...before, ...fields };
  const change = allowed(
    judgeCustomsEntry(visit, await liveEntriesOf(db, visit), entry, { user, reason, now }),
  );

  await attachUploads(call, { docUrls: edits.docUrls }, visit.id, before?.docUrls);
  const saved = await (before
    ? saveEdit(db, 'customsEntries', before, fields)
    : insertOne(db, 'customsEntries', entry));
  const changes = changesBetween(countingDocuments(before), countingDocuments(saved), FIELDS);
  await commitChange(call, visit, change, {
    entity: 'customsEntry',
    entityId: saved.id,
    ...eventOf(before, saved),
    changes,
    reason,
  });
  return saved;
}

async function fileEntry(call) {
  const { body } = call;
  const visit = await lockVisit(call, body.containerId);
  const before = (await liveEntriesOf(call.db, visit)).find(({ beNumber }) => beNumber === body.beNumber);
  // Posting a number again advances its entry, and must not drop the documents that it has.
  const docUrls = [...new Set([...(before?.docUrls ?? []), ...(body.docUrls ?? [])])];
  if (docUrls.length > LIMITS.documents)
    throw badInput({ docUrls: `An entry can have up to ${LIMITS.documents} photos in all.` });
  return saveEntry(call, visit, before, { ...body, docUrls });
}

async function editEntry(call) {
  const { visit, record } = await lockRecord(call, 'customsEntries');
  checkVersion(record.version, call.body.version);
  return saveEntry(call, visit, record, call.body);
}

async function voidEntry(call) {
  const { visit, record } = await lockRecord(call, 'customsEntries');
  return saveEntry(call, visit, record, { ...call.body, voidedAt: call.now, voidReason: call.body.reason });
}

async function release(call) {
  const visit = await lockVisit(call, call.params.id);
  const event = { action: 'RELEASED', summary: 'released the hold', reason: call.body.reason };
  return commitChange(call, visit, allowed(judgeRelease(visit)), event);
}

export function customsRoutes(api) {
  const asCha = { may: 'fileCustoms', reply: replies.customsEntry };
  api.post(
    '/customs-entries',
    {
      ...asCha,
      summary: 'File an entry, or advance the one with this number',
      body: newCustomsEntry,
      status: 201,
    },
    fileEntry,
  );
  api.patch(
    '/customs-entries/:id',
    { ...asCha, summary: 'Update an entry', body: customsEntryEdit },
    editEntry,
  );

  const asAdmin = { may: 'administer', body: withReason };
  api.post(
    '/customs-entries/:id/void',
    { ...asAdmin, summary: 'Void an entry', reply: replies.customsEntry },
    voidEntry,
  );
  api.post(
    '/containers/:id/release',
    { ...asAdmin, summary: 'Release a hold', reply: replies.container },
    release,
  );
}
