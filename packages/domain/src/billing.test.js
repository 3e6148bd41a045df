import fc from 'fast-check';
import { expect, test } from 'vitest';
import { after, GATE_IN, NOW, shedLine, visitAt } from '../../../test/support/visits.js';
import { daysToBillOf, periodInWords, settledDaysOf, storageLinesOf, suggestedLinesOf } from './billing.js';
import { tariffRow } from './schemas/invoices.js';
import { stationTimeOf } from './stationTime.js';

const charge = (code, unit, fields) =>
  tariffRow.parse({ code, description: code, unit, rate: '50', ...fields });
const STORE = charge('STORE', 'PER_DAY', { freeDays: 3 });
const LIFT = charge('LIFT', 'PER_CONTAINER');
const WEIGH = charge('WEIGH', 'PER_TONNE');
const days = (fromDay, qty, code = 'STORE') => ({ code, fromDay, qty: String(qty) });

test.each([
  ['a first invoice', {}, 'LIFT 1, STORE 7 from 4'],
  ['a stay within the free days', { visit: { gateOutAt: after({ days: 3 }) } }, 'LIFT 1'],
  ['a box that has not arrived', { visit: { gateInAt: null } }, 'LIFT 1'],
  ['a further invoice', { billed: [{ code: 'LIFT' }, days(4, 3)] }, 'STORE 4 from 7'],
  ['the gap of a cancelled invoice', { billed: [days(6, 2)] }, 'LIFT 1, STORE 2 from 4, STORE 3 from 8'],
  ['days paid ahead', { billed: [days(4, 30)] }, 'LIFT 1'],
  ['a renamed charge', { billed: [days(4, 5, 'OLD')] }, 'LIFT 1, STORE 2 from 9'],
  ['days billed before opening', { visit: { opening: { daysBilled: 5 } } }, 'STORE 2 from 9'],
  [
    'two daily charges',
    { tariff: [STORE, charge('PLUG', 'PER_DAY')], billed: [days(4, 7)] },
    'PLUG 10 from 1',
  ],
  ['its own size and load', { tariff: [{ ...LIFT, sizeTypes: ['40HC'], loadType: 'LCL' }] }, 'LIFT 1'],
  ['another size', { tariff: [{ ...LIFT, sizeTypes: ['20GP'] }] }, ''],
  ['another load type', { tariff: [{ ...STORE, loadType: 'FCL' }] }, ''],
  ['a charge that is not suggested', { tariff: [{ ...LIFT, suggested: false }] }, ''],
  ['a tallied weight', { tariff: [WEIGH], visit: { cargoLines: [shedLine(), shedLine()] } }, 'WEIGH 0.248'],
  ['no tallied weight', { tariff: [WEIGH] }, 'WEIGH 0'],
])('on day 10, the lines for %s', (_, { visit, tariff = [LIFT, STORE], billed = [] }, expected) => {
  const lines = suggestedLinesOf({ visit: visitAt('IN_YARD', visit), tariff, billed }, NOW);
  expect(
    lines.map(({ code, qty, fromDay }) => `${code} ${qty}${fromDay ? ` from ${fromDay}` : ''}`).join(', '),
  ).toBe(expected);
});

test('each day past the free ones is due until it is billed, and never again', () => {
  const eachDayOf = ({ fromDay, qty }) => Array.from({ length: qty }, (_, index) => fromDay + index);
  const invoiced = fc.array(
    fc.tuple(fc.integer({ min: 1, max: 40 }), fc.nat(8)).map((span) => days(...span)),
  );
  fc.assert(
    fc.property(fc.nat(40), fc.nat(6), invoiced, (dwell, freeDays, billed) => {
      const account = { visit: visitAt('IN_YARD'), tariff: [{ ...STORE, freeDays }], billed };
      const now = after({ days: dwell });
      const due = eachDayOf(days(1, dwell)).filter(
        (day) => day > freeDays && !billed.flatMap(eachDayOf).includes(day),
      );
      expect(storageLinesOf(account, now).flatMap(eachDayOf)).toEqual(due);
      expect(daysToBillOf({ ...account.visit, settledDays: settledDaysOf(account) }, now)).toBe(due.length);
    }),
    { seed: 4, numRuns: 500 },
  );
});

test('a period is dated in the station’s zone', () => {
  const honolulu = stationTimeOf([{ from: '2020-01-01T00:00:00Z', minutes: -600 }]);
  expect(
    [days(4, 7), days(1, 1), { qty: '1' }].map((line) => periodInWords(line, GATE_IN, honolulu)),
  ).toEqual(['Days 4 to 10 (3 Mar 2031 to 9 Mar 2031)', 'Day 1 (28 Feb 2031)', null]);
});
