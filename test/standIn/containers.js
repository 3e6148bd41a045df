import { randomUUID } from 'node:crypto';
import { judgeEdit } from '@tallyshed/domain/corrections';
import { judgeCustomsEntry } from '@tallyshed/domain/customs';
import { gateOutOf, judgeDelivery } from '@tallyshed/domain/delivery';
import { deliveryGateOf } from '@tallyshed/domain/deliveryGate';
import { judgeDestuff } from '@tallyshed/domain/destuff';
import { dwellDays } from '@tallyshed/domain/elapsed';
import { judgeMovement } from '@tallyshed/domain/movements';
import { can } from '@tallyshed/domain/permissions';
import { newDelivery, newDestuff } from '@tallyshed/domain/schemas/cargo';
import { containerEdit, containerFilter, newContainer } from '@tallyshed/domain/schemas/containers';
import { newCustomsEntry } from '@tallyshed/domain/schemas/customs';
import { morePhotos, newMovement } from '@tallyshed/domain/schemas/movements';
import { searchVisits } from '@tallyshed/domain/search';
import { expectedSealOf, FRESH_VISIT, LISTED_FIELDS } from '@tallyshed/domain/visit';
import { allowed, checkVersion, Refusal } from '../../api/src/http/errors.js';
import {
  append,
  blank,
  commit,
  found,
  newRecord,
  nextNumber,
  ofVisit,
  onePage,
  visitOf,
  visitsSeenBy,
} from './records.js';

const BLANK_SEAL_CHECK = blank('sealIntact', 'sealNo', 'remark');
const BLANK_MOVEMENT = {
  ...BLANK_SEAL_CHECK,
  ...blank('truckNo', 'driver', 'deliveryId'),
  damage: [],
  photoUrls: [],
  enteredLate: false,
  lateReport: false,
};

function refresh(call) {
  const { records, user, now, query } = call;
  const changed = records.changes.slice(Number(query.cursor ?? 0));
  return {
    cursor: String(records.changes.length),
    whole: !query.cursor,
    more: false,
    now,
    user,
    setup: query.cursor ? undefined : records.setup,
    visits: visitsSeenBy(call).filter(({ id }) => changed.includes(id)),
    goneIds: [],
  };
}

function list(call) {
  const { status, loadType, from = '0', to = '9', q } = call.query;
  const matches = (visit) =>
    [undefined, visit.status].includes(status) &&
    [undefined, visit.loadType].includes(loadType) &&
    visit.arrivalDate >= from &&
    visit.arrivalDate <= to;
  const listed = (visit) => Object.fromEntries(LISTED_FIELDS.map((field) => [field, visit[field]]));
  return onePage(searchVisits(visitsSeenBy(call).filter(matches), q ?? '').map(listed));
}

function detail(call) {
  const visit = visitOf(call);
  const lists = ['movements', 'customsEntries', 'destuffs', 'deliveries', 'timeline'];
  const invoices = ofVisit(call.records.invoices, visit);
  const verdictOf = ({ id, number, status, creditAllowed, issuedAt, paidAt }) =>
    number ? { id, number, status, creditAllowed, issuedAt, paidAt } : [];
  return {
    ...visit,
    ...Object.fromEntries(lists.map((name) => [name, ofVisit(call.records[name], visit)])),
    invoices: can(call.user, 'bill') ? invoices : invoices.flatMap(verdictOf),
    otherVisits: [],
    hasLaterVisit: false,
    deliveryGate: deliveryGateOf(visit),
    dwellDays: dwellDays(visit, call.now),
  };
}

function add(call) {
  const start = { revision: 0, createdAt: call.now, cargoLines: [], manifestLines: [] };
  const visit = newRecord({
    ...FRESH_VISIT,
    ...blank('checkDigitReason', 'chaFirmId'),
    ...start,
    ...call.body,
  });
  call.records.visits.unshift(visit);
  return commit(call, visit, {}, { action: 'ADDED', toStatus: visit.status });
}

function edit(call) {
  const [visit, { version, reason, ...edits }] = [visitOf(call), call.body];
  checkVersion(visit.version, version);
  const change = allowed(judgeEdit(visit, edits, { user: call.user, reason }));
  return commit(call, visit, { visit: { ...change.visit, version: version + 1 } }, { action: 'EDITED' });
}

/** A movement, de-stuff or delivery that its rule allows, with what it changes. */
function judged(call, judge) {
  const [visit, asked] = [visitOf(call), { id: randomUUID(), at: call.now, ...call.body }];
  return { visit, asked, change: allowed(judge(visit, asked, call.now)) };
}

function addMovement(call, visit, fields) {
  const expectedSealNo = visit.destuffedAt ? null : expectedSealOf(visit);
  return append(call, 'movements', visit, { ...BLANK_MOVEMENT, ...fields, expectedSealNo });
}

function move(call) {
  const { visit, asked, change } = judged(call, judgeMovement);
  const movement = addMovement(call, visit, asked);
  const event = { entity: 'movement', entityId: asked.id, action: asked.type };
  return { ...movement, container: commit(call, visit, change, event) };
}

function destuff(call) {
  const { visit, asked, change } = judged(call, judgeDestuff);
  append(call, 'destuffs', visit, {
    ...BLANK_SEAL_CHECK,
    startedAt: null,
    ...asked,
    expectedSealNo: expectedSealOf(visit),
  });
  commit(call, visit, change, { entity: 'destuff', entityId: asked.id, action: 'DESTUFFED' });
  const owners = { containerId: visit.id, destuffId: asked.id, voidedAt: null };
  visit.cargoLines = visit.cargoLines.map((line) => ({ id: randomUUID(), ...line, ...owners }));
  return visit;
}

function deliver(call) {
  const { visit, asked, change } = judged(call, judgeDelivery);
  const gatePassNo = nextNumber(call, 'GP');
  const delivery = append(call, 'deliveries', visit, {
    ...blank('cargoLineId', 'packages'),
    ...asked,
    gatePassNo,
  });
  if (!asked.cargoLineId) addMovement(call, visit, { ...gateOutOf(asked), deliveryId: asked.id });
  const container = commit(call, visit, change, {
    entity: 'delivery',
    entityId: asked.id,
    action: 'DELIVERED',
  });
  return { ...delivery, container, cargoLine: visit.cargoLines.find(({ id }) => id === asked.cargoLineId) };
}

function fileEntry(call) {
  const { records, body, user, now } = call;
  const visit = visitOf(call, body.containerId);
  const entries = ofVisit(records.customsEntries, visit);
  const before = entries.find(({ beNumber }) => beNumber === body.beNumber);
  const start =
    before ?? newRecord({ version: 0, chaFirmId: visit.chaFirmId, outOfChargeDate: null, docUrls: [] });
  const entry = { ...start, ...body, version: start.version + 1, updatedAt: now };
  const change = allowed(judgeCustomsEntry(visit, entries, entry, { user, now, reason: body.reason }));
  commit(call, visit, change, { entity: 'customsEntry', entityId: entry.id, action: entry.status });
  return before ? Object.assign(before, entry) : append(call, 'customsEntries', visit, entry);
}

function upload({ records, user }) {
  const url = `/api/v1/uploads/${randomUUID()}`;
  records.uploaders.set(url, user);
  return { url };
}

const addPhotosTo = (listOf) => (call) => {
  const { records, body, user } = call;
  const record = found(listOf(records), call.id);
  if (body.photoUrls.some((url) => records.uploaders.get(url) !== user)) {
    const message = 'A photo is not one that you uploaded for this record. Add it again.';
    throw new Refusal(400, 'UNKNOWN_UPLOAD', message, { fields: { photoUrls: message } });
  }
  commit(call, visitOf(call, record.containerId), {});
  return Object.assign(record, { photoUrls: [...new Set([...record.photoUrls, ...body.photoUrls])] });
};

const [anyone, operator] = [{ may: 'seeContainers' }, { may: 'handleContainers' }];

export const containerEndpoints = {
  'GET /refresh': { ...anyone, answer: refresh },
  'GET /containers': { ...anyone, query: containerFilter, answer: list },
  'GET /containers/:id': { ...anyone, answer: detail },
  'POST /containers': { ...operator, body: newContainer, status: 201, answer: add },
  'PATCH /containers/:id': { ...operator, body: containerEdit, answer: edit },
  'POST /containers/:id/movements': { ...operator, body: newMovement, status: 201, answer: move },
  'POST /containers/:id/destuff': { ...operator, body: newDestuff, status: 201, answer: destuff },
  'POST /containers/:id/deliveries': { ...operator, body: newDelivery, status: 201, answer: deliver },
  'POST /customs-entries': { may: 'fileCustoms', body: newCustomsEntry, status: 201, answer: fileEntry },
  'POST /uploads': { may: 'upload', status: 201, answer: upload },
  'POST /movements/:id/photos': {
    ...operator,
    body: morePhotos,
    answer: addPhotosTo(({ movements }) => movements),
  },
  'POST /cargo-lines/:id/photos': {
    ...operator,
    body: morePhotos,
    answer: addPhotosTo(({ visits }) => visits.flatMap(({ cargoLines }) => cargoLines)),
  },
};
