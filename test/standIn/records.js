import { randomUUID } from 'node:crypto';
import { numberInSeries } from '@tallyshed/domain/invoices';
import { firmScopeOf } from '@tallyshed/domain/permissions';
import { stationTimeOf } from '@tallyshed/domain/stationTime';
import { notFound } from '../../api/src/http/errors.js';

export const newRecord = (fields) => ({ id: randomUUID(), version: 1, ...fields });

export const blank = (...fields) => Object.fromEntries(fields.map((field) => [field, null]));

/** A station that is set up, and has no people or containers yet. No endpoint changes its set-up. */
export const openRecords = () => ({
  setup: {
    station: newRecord({
      ...blank('address', 'phone', 'email', 'custodianCode', 'taxNumber', 'logoUrl'),
      groupName: 'Sample Logistics Group',
      name: 'Harbour Road CFS (sample)',
      timeZone: 'Asia/Kolkata',
      utcOffsets: [{ from: '2000-01-01T00:00:00.000Z', minutes: 330 }],
      currency: 'INR',
      taxRatePct: '18.00',
      overdueHours: 6,
      skippedSteps: [],
    }),
    firms: ['Anchor', 'Beacon'].map((name) =>
      newRecord({ name: `${name} (sample)`, licenceNo: `SAMPLE/${name}`, active: true }),
    ),
    blocks: [newRecord({ code: 'A', kind: 'GENERAL', rows: 2, bays: 3, tiers: 2, closedSlots: [] })],
    lists: { PORT_TERMINAL: ['East Quay Terminal'], SHED_LOCATION: ['S-01'], PACKAGE_TYPE: ['Cartons'] },
    progress: { hasTariff: true, hasTeam: true, hasOpeningStock: false },
  },
  tariff: { items: [], version: 1 },
  users: [],
  sessions: new Map(),
  grants: new Map(),
  uploaders: new Map(),
  visits: [],
  movements: [],
  customsEntries: [],
  destuffs: [],
  deliveries: [],
  invoices: [],
  timeline: [],
  // The id of a visit each time that it changes. A refresh's cursor is a place in this list.
  changes: [],
  counters: { GP: 0, INV: 0 },
});

export function found(list, id) {
  const record = list.find((each) => each.id === id);
  if (!record) throw notFound();
  return record;
}

export const onePage = (items) => ({ items, nextCursor: null });

export const timeOf = ({ setup }) => stationTimeOf(setup.station.utcOffsets);

export const nextNumber = ({ records, now }, series) =>
  numberInSeries(series, timeOf(records).dayOf(now).slice(0, 4), ++records.counters[series]);

export const visitsSeenBy = ({ records, user }) =>
  records.visits.filter(({ chaFirmId }) => [undefined, chaFirmId].includes(firmScopeOf(user)));

export const visitOf = (call, id = call.id) => found(visitsSeenBy(call), id);

export const ofVisit = (list, { id }) => list.filter(({ containerId }) => containerId === id);

/** Adds a record of a visit's to one of the lists, under the caller's name. */
export function append({ records, user, now }, list, visit, fields) {
  const author = { userId: user.id, userName: user.name };
  const stamp = { seq: records.changes.length, at: now, receivedAt: now, ...blank('voidedAt', 'voidReason') };
  records[list].push({ id: randomUUID(), containerId: visit.id, ...author, ...stamp, ...fields });
  return records[list].at(-1);
}

/** Takes on what a rule allowed, and puts the `event`, if any, on the timeline. */
export function commit(call, visit, { visit: changed, steps = [] }, event) {
  Object.assign(visit, changed, { revision: visit.revision + 1, updatedAt: call.now });
  call.records.changes.push(visit.id);
  const onward = steps.slice(1).map(() => ({ action: 'CLEARED' }));
  for (const [index, each] of (event ? [event, ...onward] : []).entries()) {
    append(call, 'timeline', visit, {
      entity: 'container',
      entityId: visit.id,
      summary: `${each.action.toLowerCase()} the container`,
      fromStatus: steps[index]?.from ?? null,
      toStatus: steps[index]?.to ?? null,
      reason: null,
      ...each,
    });
  }
  const { cargoLines, manifestLines, ...container } = visit;
  return container;
}
