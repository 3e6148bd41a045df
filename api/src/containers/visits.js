import { firmScopeOf } from '@tallyshed/domain/permissions';
import { containerFields } from '@tallyshed/domain/schemas/containers';
import { FRESH_VISIT } from '@tallyshed/domain/visit';
import { sql } from 'kysely';
import { auditRowOf } from '../audit/record.js';
import { compiledOnce } from '../db/compiledOnce.js';
import { firstOf, found } from '../db/rows.js';

const CHANGEABLE = [...Object.keys(containerFields.shape), ...Object.keys(FRESH_VISIT), 'version'];
const JSON_COLUMNS = new Set(['flags', 'acknowledged', 'settledDays', 'deliveryRequest', 'opening']);

const snakeCase = (name) => name.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);

/** A select list that is spelled out once, and not for each request. */
export const columnsOf = (fields) =>
  sql.raw(fields.map((name) => `containers.${snakeCase(name)} as "${name}"`).join(', '));

export const VISIT_COLUMNS = columnsOf(['id', ...CHANGEABLE, 'revision', 'createdAt', 'updatedAt']);

/** The one place where a CHA is held to their firm. Every way to a container starts here. */
export function containersWithin(db, firm) {
  const containers = db.selectFrom('containers');
  return firm === undefined ? containers : containers.where('containers.chaFirmId', '=', firm);
}

export const containersSeenBy = ({ db, user }) => containersWithin(db, firmScopeOf(user));

export const visitsSeenBy = (call) => containersSeenBy(call).select(VISIT_COLUMNS);

export const readVisit = (call, id) => found(visitsSeenBy(call).where('id', '=', id));

const locking = (db, firm, id) =>
  containersWithin(db, firm).select(VISIT_COLUMNS).where('id', '=', id).forNoKeyUpdate();
const lockById = compiledOnce(locking);

/** Whatever changes a visit or its records takes this lock first, so the rules always judge the true state. */
export const lockVisit = async ({ db, user }, id) => firstOf(await lockById(db, firmScopeOf(user), id));

/** The one of `records` that the address names, with its visit. */
export async function readRecord(call, records) {
  const record = await found(records.where('id', '=', call.params.id));
  return { record, visit: await readVisit(call, record.containerId) };
}

/** The same for a change: the record is read once its visit is locked. */
export async function lockRecord(call, table) {
  const named = call.db.selectFrom(table).where(`${table}.id`, '=', call.params.id);
  const visit = await found(locking(call.db, firmScopeOf(call.user), named.select('containerId')));
  return { visit, record: await found(named.selectAll()) };
}

/** The columns in which a visit differs from `before`. */
export function visitColumns(visit, before = {}) {
  const changed = CHANGEABLE.filter((name) => visit[name] !== before[name]);
  const stored = (name) =>
    JSON_COLUMNS.has(name) && visit[name] ? JSON.stringify(visit[name]) : visit[name];
  return Object.fromEntries(changed.map((name) => [name, stored(name)]));
}

const updating = (db, { id }, columns, now) =>
  db
    .updateTable('containers')
    .set({ ...columns, updatedAt: now })
    .where('id', '=', id);

/** Tells every app that something of this visit's has changed. */
export const touchVisit = ({ db, now }, visit) => updating(db, visit, {}, now).execute();

/** Saves what a rule allowed, with the event's audit record and one more for each further status change. */
export async function commitChange(call, before, { visit, steps = [] }, event) {
  const base = { entity: 'container', entityId: before.id, containerId: before.id };
  const onward = steps.slice(1).map(() => ({ action: 'CLEARED', summary: 'found customs already cleared' }));
  const rows = [event, ...onward].map((details, index) =>
    auditRowOf(call, { ...base, fromStatus: steps[index]?.from, toStatus: steps[index]?.to, ...details }),
  );
  await call.db
    .with('changed', (db) => updating(db, before, visitColumns(visit, before), call.now))
    .insertInto('auditEvents')
    .values(rows)
    .execute();
  return { ...visit, revision: before.revision + 1, updatedAt: call.now };
}
