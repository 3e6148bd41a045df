import dayjs from 'dayjs';
import { dayCount, gapsIn } from './dayRanges.js';
import { dwellDays } from './elapsed.js';
import { LIMITS } from './limits.js';
import { inTonnes, sumOf } from './money.js';

/**
 * What a visit still owes. `billed` is every line of its issued and paid invoices, and every waiver.
 * A per-day line covers `qty` dwell days from `fromDay`.
 */

const appliesTo = (visit) => (row) =>
  row.suggested &&
  (!row.sizeTypes.length || row.sizeTypes.includes(visit.sizeType)) &&
  (!row.loadType || row.loadType === visit.loadType);

const dailyRowsOf = (visit, tariff) =>
  tariff.filter(appliesTo(visit)).filter(({ unit }) => unit === 'PER_DAY');

export const daysOf = ({ fromDay, qty }) => [fromDay, fromDay + Number(qty) - 1];

/** The days up to `lastDay` that a per-day charge has not yet billed. */
export function unbilledDaysOf(row, lastDay, { visit, tariff, billed }) {
  // Days billed under a code that this box is no longer charged by stay billed, so a renamed charge is not due again.
  const inUse = new Set(
    tariff.filter((other) => !other.suggested || appliesTo(visit)(other)).map(({ code }) => code),
  );
  const covered = billed.filter(({ fromDay, code }) => fromDay && (code === row.code || !inUse.has(code)));
  return gapsIn(covered.map(daysOf), [row.freeDays + (visit.opening?.daysBilled ?? 0) + 1, lastDay]);
}

const lineOf = ({ code, description, unit, rate }, qty, fromDay = null) => ({
  code,
  description,
  unit,
  rate,
  qty: String(qty),
  fromDay,
});

export function storageLinesOf(account, now) {
  const dwell = dwellDays(account.visit, now);
  return dailyRowsOf(account.visit, account.tariff).flatMap((row) =>
    unbilledDaysOf(row, dwell, account).map((days) => lineOf(row, dayCount([days]), days[0])),
  );
}

/** A per-tonne line with no tallied weight has quantity 0, and cannot be issued until someone enters it. */
export function suggestedLinesOf(account, now) {
  const { visit, tariff, billed } = account;
  const tonnes = inTonnes(sumOf(visit.cargoLines.map((line) => line.weightKg)));
  const billedBeforeOpening = visit.opening?.settled || visit.opening?.daysBilled > 0;
  const once = tariff
    .filter(appliesTo(visit))
    .filter(
      (row) =>
        row.unit !== 'PER_DAY' && !billedBeforeOpening && !billed.some(({ code }) => code === row.code),
    )
    .map((row) => lineOf(row, row.unit === 'PER_TONNE' ? tonnes : 1));
  const order = tariff.map(({ code }) => code);
  return [...once, ...storageLinesOf(account, now)].sort(
    (a, b) => order.indexOf(a.code) - order.indexOf(b.code),
  );
}

/** The days for which nothing is or will be due. Kept on the visit, so that no tariff is needed to count the rest. */
export function settledDaysOf(account) {
  const due = dailyRowsOf(account.visit, account.tariff).flatMap((row) =>
    unbilledDaysOf(row, LIMITS.storageDays, account),
  );
  return gapsIn(due, [0, LIMITS.storageDays]);
}

/** Storage days that have run since the last invoice. Null before the first. */
export const daysToBillOf = (visit, now) =>
  visit.settledDays && dayCount(gapsIn(visit.settledDays, [1, dwellDays(visit, now)]));

/** "Days 4 to 10 (4 Jan 2027 to 10 Jan 2027)", dating each dwell day by its start. Null for other lines. */
export function periodInWords(line, gateInAt, time) {
  if (!line.fromDay || !gateInAt || !(line.qty >= 1)) return null;
  const [first, last] = daysOf(line);
  const dateOf = (day) =>
    time.date(
      dayjs(gateInAt)
        .add((day - 1) * 24, 'hour')
        .toISOString(),
    );
  return first === last
    ? `Day ${first} (${dateOf(first)})`
    : `Days ${first} to ${last} (${dateOf(first)} to ${dateOf(last)})`;
}
