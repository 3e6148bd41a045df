import { minutesBetween } from '@tallyshed/domain/elapsed';
import { judgeInvoiceStep, judgeIssue } from '@tallyshed/domain/invoices';
import { LIMITS } from '@tallyshed/domain/limits';
import { INVOICE_STATUSES } from '@tallyshed/domain/vocabulary';
import { changesBetween } from '../audit/record.js';
import { commitChange, lockRecord, touchVisit } from '../containers/visits.js';
import { nextNumber } from '../db/counters.js';
import { pick, saveEdit } from '../db/rows.js';
import { allowed, badInput, checkVersion, Refusal } from '../http/errors.js';
import { readStation } from '../station/profile.js';
import { accountOf, settlementOf } from './account.js';
import { completeLines, linesOf, replaceLines, totalsOf } from './drafts.js';

const HEADING = [
  'groupName',
  'name',
  'address',
  'phone',
  'email',
  'custodianCode',
  'taxNumber',
  'logoUrl',
  'timeZone',
  'currency',
];
const PARTICULARS = ['number', 'sizeType', 'loadType', 'vesselVoyage', 'blNumber', 'gateInAt'];
const FIELDS = { status: ['Invoice status', INVOICE_STATUSES], paymentRef: 'Payment reference' };

/** What an invoice quotes about its station and container. Issuing freezes it. */
export const particularsOf = (station, visit) => ({
  station: pick(station, HEADING),
  container: pick(visit, PARTICULARS),
});

/** Each step gives the fields that it sets, and the words for the audit log. */
const STEPS = {
  issue: {
    summary: (invoice) => `issued invoice ${invoice.number}${invoice.creditAllowed ? ' with credit' : ''}`,
    async fields(call, draft, visit) {
      const station = await readStation(call.db);
      const lines = await linesOf(call.db, draft);
      allowed(judgeIssue({ ...draft, lines }, { station, ...(await accountOf(call.db, visit)) }));
      const taxRatePct = draft.taxRatePct ?? station.taxRatePct;
      const number = await nextNumber(call, 'INV');
      return {
        ...totalsOf(lines, taxRatePct),
        taxRatePct,
        number,
        issuedAt: call.now,
        asIssued: particularsOf(station, visit),
      };
    },
  },
  pay: {
    summary: (invoice) => `marked invoice ${invoice.number} paid`,
    fields({ now, body: { paidAt = now, paymentRef } }) {
      if (minutesBetween(now, paidAt) > LIMITS.minutesAhead)
        throw badInput({ paidAt: 'A payment cannot be dated in the future.' });
      return { paidAt, paymentRef };
    },
  },
  undoPayment: {
    summary: (invoice) => `undid the payment of invoice ${invoice.number}`,
    fields: () => ({ paidAt: null, paymentRef: null }),
  },
  cancel: {
    summary: (invoice) =>
      invoice.number ? `cancelled invoice ${invoice.number}` : 'cancelled a draft invoice',
    fields: ({ body }) => ({ cancelReason: body.reason }),
  },
};

async function draftEdits({ db }, draft, visit, { lines: given, ...edits }) {
  if (!given && !Object.keys(edits).length) return {};
  if (draft.status !== 'DRAFT')
    throw new Refusal(
      422,
      'READ_ONLY',
      'Only a draft can be edited. An issued invoice can only be cancelled.',
    );
  let lines = await linesOf(db, draft);
  if (given) lines = completeLines(given, lines, await accountOf(db, visit));
  const totals = totalsOf(lines, { ...draft, ...edits }.taxRatePct);
  if (given) await replaceLines(db, draft, lines);
  return { ...edits, ...totals };
}

/** Edits a draft, takes an invoice a step on, or both at once. */
export async function changeInvoice(call) {
  const { db, user } = call;
  const { version, status, reason, paidAt, paymentRef, ...given } = call.body;
  const { visit, record: before } = await lockRecord(call, 'invoices');
  checkVersion(before.version, version);
  const edits = await draftEdits(call, before, visit, given);

  if (before.status === 'DRAFT' && (status ?? 'DRAFT') === 'DRAFT') {
    await touchVisit(call, visit);
    return { visit, record: await saveEdit(db, 'invoices', before, edits) };
  }
  const step = STEPS[allowed(judgeInvoiceStep(before, status, { user, reason })).step];
  const stepped = await step.fields(call, { ...before, ...edits }, visit);
  const invoice = await saveEdit(db, 'invoices', before, { ...edits, ...stepped, status });

  const changes = changesBetween(before, invoice, FIELDS);
  const event = {
    entity: 'invoice',
    entityId: invoice.id,
    action: status,
    summary: step.summary(invoice),
    changes,
    reason,
  };
  await commitChange(call, visit, { visit: { ...visit, ...(await settlementOf(db, visit)) } }, event);
  return { visit, record: invoice };
}
