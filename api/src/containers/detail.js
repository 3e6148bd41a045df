import { deliveryGateOf } from '@tallyshed/domain/deliveryGate';
import { dwellDays } from '@tallyshed/domain/elapsed';
import { can, firmScopeOf } from '@tallyshed/domain/permissions';
import { sql } from 'kysely';
import { withLines } from '../cargo/lines.js';
import { compiledOnce } from '../db/compiledOnce.js';
import { asText, packLists, unpackLists } from '../db/lists.js';
import { firstOf, withAuthor } from '../db/rows.js';
import { containersWithin, VISIT_COLUMNS } from './visits.js';

const VERDICT = ['id', 'number', 'status', 'creditAllowed', 'issuedAt', 'paidAt'];
const CURRENCY = sql`as_issued #>> '{station,currency}'`.as('currency');
const AMOUNTS = ['billTo', CURRENCY, ...['subtotal', 'tax', 'total', 'taxRatePct'].map(asText), 'version'];
const EVENT = [
  'id',
  'entity',
  'entityId',
  'action',
  'summary',
  'fromStatus',
  'toStatus',
  'reason',
  'userId',
  'at',
];

const readWithRecords = compiledOnce((db, firm, id, bills) => {
  const recordsOf = (table, order, columns) =>
    withAuthor(db, table, columns).where('containerId', '=', id).orderBy(order);
  const records = packLists({
    otherVisits: containersWithin(db, firm)
      .select(['id', 'arrivalDate', 'status', 'vesselVoyage'])
      .whereRef('number', '=', 'visit.number')
      .where('withdrawnAt', 'is', null)
      .where('id', '<>', id)
      .orderBy('arrivalDate', 'desc'),
    movements: recordsOf('movements', 'seq'),
    destuffs: recordsOf('destuffs', 'seq'),
    deliveries: recordsOf('deliveries', 'seq'),
    customsEntries: recordsOf('customsEntries', 'id').select(asText('dutyAmount')),
    timeline: recordsOf('auditEvents', 'seq', EVENT),
    invoices: db
      .selectFrom('invoices')
      .select(bills ? [...VERDICT, ...AMOUNTS] : VERDICT)
      .where('containerId', '=', id)
      .orderBy('id'),
  });
  return db
    .selectFrom(containersWithin(db, firm).select(VISIT_COLUMNS).where('id', '=', id).as('visit'))
    .selectAll()
    .select(records.as('records'));
});

/** A visit with all its records. For a CHA, the other visits of its number are only their firm's. */
export async function detailOf({ db, user, now }, id) {
  const bills = can(user, 'bill');
  const row = firstOf(await readWithRecords(db, firmScopeOf(user), id, bills));
  const [{ records, ...visit }] = await withLines(db, [row]);
  const lists = unpackLists(records);
  const isLater = (other) => other.id > visit.id || other.arrivalDate > visit.arrivalDate;
  return {
    ...visit,
    ...lists,
    hasLaterVisit: Boolean(visit.gateOutAt) && lists.otherVisits.some(isLater),
    invoices: lists.invoices.filter((invoice) => bills || invoice.number),
    // A clerk's reason for cancelling or waiving may well name an amount.
    timeline: lists.timeline.map((event) =>
      event.entity === 'invoice' && !bills ? { ...event, reason: null } : event,
    ),
    deliveryGate: deliveryGateOf(visit),
    dwellDays: dwellDays(visit, now),
  };
}
