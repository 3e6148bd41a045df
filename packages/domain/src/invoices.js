import { daysOf } from './billing.js';
import { allow, needs, notAllowed, forbid, refuse } from './verdict.js';
import { can } from './permissions.js';
import { INVOICE_STATUSES } from './vocabulary.js';
import { listed } from './words.js';

const STEPS = {
  DRAFT: { ISSUED: 'issue', CANCELLED: 'cancel' },
  ISSUED: { PAID: 'pay', CANCELLED: 'cancel' },
  PAID: { ISSUED: 'undoPayment' },
  CANCELLED: {},
};

export const numberInSeries = (series, year, count) => `${series}-${year}-${String(count).padStart(5, '0')}`;

/** Names the step that takes an invoice to `status`. */
export function judgeInvoiceStep(invoice, status, { user, reason }) {
  const step = STEPS[invoice.status][status];
  if (!step) return notAllowed(`This invoice is ${INVOICE_STATUSES[invoice.status].toLowerCase()}.`);
  if (step === 'undoPayment' && !can(user, 'administer')) return forbid('Only an admin can undo a payment.');
  if ((step === 'cancel' || step === 'undoPayment') && !reason) return needs('reason', 'Give a reason.');
  return allow({ step });
}

export const isReadyToInvoice = (station) =>
  Boolean(station.timeZone && station.currency && station.taxRatePct);

function sharesDays(line, other) {
  if (!line.fromDay || !other.fromDay) return false;
  const [[first, last], [from, to]] = [daysOf(line), daysOf(other)];
  return Math.max(first, from) <= Math.min(last, to);
}

/** Whether a draft can be issued, given what the visit's account has `billed` by now. */
export function judgeIssue(draft, { station, billed, tariff }) {
  if (!isReadyToInvoice(station)) {
    return refuse(
      'STATION_NOT_SET',
      "An admin must first set the station's time zone, currency and tax rate.",
    );
  }
  const unweighed = draft.lines.find((line) => line.unit === 'PER_TONNE' && Number(line.qty) === 0);
  if (unweighed)
    return refuse('NO_WEIGHT', `Enter the tonnes for ${unweighed.description}, or remove the line.`);

  const isRetired = ({ code }) => !tariff.some((row) => row.code === code);
  const repeats = (line) => (other) =>
    line.fromDay
      ? sharesDays(line, other) && (line.code === other.code || isRetired(line) || isRetired(other))
      : line.code === other.code && !isRetired(line) && !draft.codesBilledBefore.includes(line.code);
  const twice = draft.lines.filter((line) => billed.some(repeats(line)));
  if (twice.length) {
    const charges = listed(twice.map((line) => line.description));
    return refuse(
      'ALREADY_BILLED',
      `Already billed or waived: ${charges}. Remove it, or raise a new invoice.`,
    );
  }
  const doubled = draft.lines.find((line, index) =>
    draft.lines.slice(0, index).some((other) => other.code === line.code && sharesDays(line, other)),
  );
  return doubled
    ? refuse('ALREADY_BILLED', `Two lines bill the same days of ${doubled.description}.`)
    : allow();
}
