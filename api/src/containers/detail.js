import { deliveryGateOf } from '@tallyshed/domain/deliveryGate';
import { dwellDays } from '@tallyshed/domain/elapsed';
import { can } from '@tallyshed/domain/permissions';
import { withLines } from '../cargo/lines.js';
import { pick, withAuthor } from '../db/rows.js';
import { containersSeenBy, readVisit } from './visits.js';

const recordsOf = (db, table, visit, order = 'seq') =>
  withAuthor(db, table).where('containerId', '=', visit.id).orderBy(order).execute();

/** What the void rules need. For a CHA, the other visits are only their firm's. */
export async function historyOf(call, visit) {
  const [otherVisits, movements, destuffs, deliveries] = await Promise.all([
    containersSeenBy(call)
      .select(['id', 'arrivalDate', 'status', 'vesselVoyage'])
      .where('number', '=', visit.number)
      .where('withdrawnAt', 'is', null)
      .where('id', '<>', visit.id)
      .orderBy('arrivalDate', 'desc')
      .execute(),
    ...['movements', 'destuffs', 'deliveries'].map((table) => recordsOf(call.db, table, visit)),
  ]);
  const hasLaterVisit =
    Boolean(visit.gateOutAt) &&
    otherVisits.some(({ id, arrivalDate }) => id > visit.id || arrivalDate > visit.arrivalDate);
  return { otherVisits, hasLaterVisit, movements, destuffs, deliveries };
}

const VERDICT = ['id', 'number', 'status', 'creditAllowed', 'issuedAt', 'paidAt'];
const AMOUNTS = ['billTo', 'subtotal', 'tax', 'total', 'taxRatePct', 'version'];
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
  'userName',
  'at',
];

export async function detailOf(call, id) {
  const { db, user, now } = call;
  const visit = await readVisit(call, id);
  const bills = can(user, 'bill');
  const [[loaded], history, customsEntries, events, invoices] = await Promise.all([
    withLines(db, [visit]),
    historyOf(call, visit),
    recordsOf(db, 'customsEntries', visit, 'id'),
    recordsOf(db, 'auditEvents', visit),
    db
      .selectFrom('invoices')
      .select(bills ? [...VERDICT, ...AMOUNTS] : VERDICT)
      .where('containerId', '=', id)
      .orderBy('id')
      .execute(),
  ]);
  return {
    ...loaded,
    ...history,
    customsEntries,
    invoices: bills ? invoices : invoices.filter((invoice) => invoice.number),
    // A clerk's reason for cancelling or waiving may well name an amount.
    timeline: events.map((event) => ({
      ...pick(event, EVENT),
      ...(event.entity === 'invoice' && !bills && { reason: null }),
    })),
    deliveryGate: deliveryGateOf(visit),
    dwellDays: dwellDays(visit, now),
  };
}
