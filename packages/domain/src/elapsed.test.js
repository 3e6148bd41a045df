import { expect, test } from 'vitest';
import { after, GATE_IN, GONE, NOW, visitAt } from '../../../test/support/visits.js';
import { daysInShed } from './cargo.js';
import { dwellDays, spanInWords, timingRefusal } from './elapsed.js';

test.each([
  [{ minutes: -5 }, 0, '0 min'],
  [{ minutes: 1 }, 1, '1 min'],
  [{ hours: 3, minutes: 10 }, 1, '3 h 10 min'],
  [{ days: 2, hours: 4 }, 3, '2 d 4 h'],
  [{ days: 10, seconds: 5 }, 10, '10 d'],
  [{ days: 10, minutes: 1 }, 11, '10 d'],
])('a stay of %j is %i dwell days', (stay, days, words) => {
  expect([dwellDays(visitAt('IN_YARD'), after(stay)), spanInWords(GATE_IN, after(stay))]).toEqual([
    days,
    words,
  ]);
});

test('dwell runs from gate-in to gate-out, while days in the shed run on', () => {
  const emptyGone = visitAt('DESTUFFED', GONE);
  expect([
    dwellDays(visitAt('IN_TRANSIT'), NOW),
    dwellDays(emptyGone, NOW),
    daysInShed(emptyGone, NOW),
  ]).toEqual([0, 3, 9]);
});

test.each([
  ['10 minutes ahead', after({ minutes: 10 }, NOW), undefined],
  ['11 minutes ahead', after({ minutes: 11 }, NOW), 'TIME_AHEAD'],
  ['seconds earlier, in the minute of the last step', GATE_IN, undefined],
  ['in the minute before the last step', after({ seconds: -1 }), 'TIME_OVERTAKEN'],
])('a time %s', (_, at, code) => {
  expect(timingRefusal(at, { now: NOW, notBefore: after({ seconds: 40 }) })?.code).toBe(code);
});
