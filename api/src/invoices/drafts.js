import { suggestedLinesOf, unbilledDaysOf } from '@tallyshed/domain/billing';
import { LIMITS } from '@tallyshed/domain/limits';
import { amountOf, fitsLedger, invoiceTotalsOf } from '@tallyshed/domain/money';
import { invoiceLine } from '@tallyshed/domain/schemas/invoices';
import { statusReason } from '@tallyshed/domain/statusFlow';
import { notAllowed } from '@tallyshed/domain/verdict';
import { withLines } from '../cargo/lines.js';
import { lockVisit, touchVisit } from '../containers/visits.js';
import { found, insertAll, insertOne, newId, pick } from '../db/rows.js';
import { allowed, badInput } from '../http/errors.js';
import { readStation } from '../station/profile.js';
import { accountOf } from './account.js';

export const linesOf = (db, invoice) =>
  db.selectFrom('invoiceLines').selectAll().where('invoiceId', '=', invoice.id).orderBy('position').execute();

export function totalsOf(lines, taxRatePct) {
  const totals = invoiceTotalsOf(lines, taxRatePct ?? 0);
  if (!fitsLedger(totals.total)) throw badInput({ lines: 'The total must be less than 10,000,000,000.' });
  return totals;
}

export async function replaceLines(db, invoice, lines) {
  await db.deleteFrom('invoiceLines').where('invoiceId', '=', invoice.id).execute();
  const rowOf = (line, position) => ({
    ...pick(line, Object.keys(invoiceLine.shape)),
    id: newId(),
    invoiceId: invoice.id,
    position,
    amount: amountOf(line),
  });
  await insertAll(db, 'invoiceLines', lines.map(rowOf));
}

/** Fills in what a clerk's lines leave out from the tariff, and gives each per-day line the days that it bills. */
export function completeLines(lines, earlierLines, account) {
  const placed = lines.filter((line) => line.fromDay);
  return lines.map((given, index) => {
    const sameCode = ({ code }) => code === given.code;
    const [row, earlier] = [account.tariff.find(sameCode), earlierLines.find(sameCode)];
    const known = earlier ?? row;
    const line = {
      description: known?.description ?? given.code,
      ...given,
      unit: known?.unit ?? given.unit ?? 'FIXED',
    };
    if (line.unit !== 'PER_DAY' || !known) return { ...line, fromDay: null };

    if (!/^\d+$/.test(line.qty) || line.qty > LIMITS.storageDays)
      throw badInput({ [`lines.${index}.qty`]: 'Enter a whole number of days.' });
    if (line.fromDay) return line;
    const [next] = unbilledDaysOf({ freeDays: 0, ...known, ...row }, Infinity, {
      ...account,
      billed: [...account.billed, ...placed],
    });
    // A line keeps the days that it was drafted for, so that days billed meanwhile are noticed and not skipped over.
    placed.push({ ...line, fromDay: earlier?.fromDay && !placed.some(sameCode) ? earlier.fromDay : next[0] });
    return placed.at(-1);
  });
}

async function cancelledInvoice(db, visit, id) {
  const invoice = await found(
    db.selectFrom('invoices').selectAll().where('id', '=', id).where('containerId', '=', visit.id),
  );
  if (invoice.status !== 'CANCELLED') throw badInput({ copyOf: 'Cancel an invoice before re-issuing it.' });
  return { ...pick(invoice, ['billTo', 'taxRatePct', 'creditAllowed']), lines: await linesOf(db, invoice) };
}

export async function raiseDraft(call) {
  const { db, now } = call;
  const { containerId, copyOf, ...given } = call.body;
  const [visit] = await withLines(db, [await lockVisit(call, containerId)]);
  if (visit.withdrawnAt) allowed(notAllowed(statusReason(visit)));
  const account = await accountOf(db, visit);
  const start = copyOf
    ? await cancelledInvoice(db, visit, copyOf)
    : {
        billTo: visit.consignee,
        taxRatePct: (await readStation(db)).taxRatePct,
        lines: suggestedLinesOf(account, now),
      };

  const { lines, ...draft } = { ...start, ...given };
  const invoice = await insertOne(db, 'invoices', {
    ...draft,
    ...totalsOf(lines, draft.taxRatePct),
    id: newId(),
    containerId,
    // A clerk may add such a charge again on purpose, but one that a re-issue copied in is a mistake.
    codesBilledBefore: account.billed
      .map(({ code }) => code)
      .filter((code) => !lines.some((line) => line.code === code)),
    createdAt: now,
  });
  await replaceLines(db, invoice, lines);
  await touchVisit(call, visit);
  return { record: invoice, visit };
}
