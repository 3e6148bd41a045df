import { expect, test } from 'vitest';
import { after, heldAt, NOW, shedLine, tallied, visitAt } from '../../../test/support/visits.js';
import { discrepanciesOf } from './cargo.js';
import { judgeAmendment, judgeDestuff } from './destuff.js';

const tally = (lines, fields) =>
  judgeDestuff(
    visitAt('CLEARED', { manifestLines: [tallied({ id: 'expected' })] }),
    { at: NOW, lines: lines.map(tallied), ...fields },
    NOW,
  );

test.each([
  [{}, 'GOOD', []],
  [{ packages: 8, manifestPackages: 8 }, 'SHORT', ['2 short']],
  [{ packages: 12 }, 'GOOD', ['2 excess']],
  [{ damagedPackages: 3 }, 'DAMAGED', ['3 damaged']],
  [{ packages: 8, damagedPackages: 3, condition: 'DAMAGED' }, 'SHORT', ['2 short', '3 damaged']],
  [{ packages: 0, condition: 'SHORT' }, 'SHORT', ['All 10 missing']],
])('of 10 manifested, %j is %s', (found, condition, discrepancies) => {
  const [extra, line] = tally([{}, { manifestLineId: 'expected', ...found }]).visit.cargoLines;
  expect([line.condition, discrepanciesOf(line)]).toEqual([condition, discrepancies]);
  expect(discrepanciesOf(extra)).toEqual(['Not on the manifest']);
});

test('lines that name no manifest line are matched by their marks, once', () => {
  const { cargoLines } = tally([{ marks: 'OTHER' }, {}, {}]).visit;
  expect(cargoLines.map((line) => line.manifestPackages)).toEqual([0, 10, 0]);
});

test('every manifested line must be accounted for', () => {
  expect(tally([{ marks: 'OTHER' }]).message).toBe('Account for 1 more manifested line: BHG/1.');
});

test.each([
  [{ at: after({ minutes: -1 }) }, 'at'],
  [{ startedAt: after({ minutes: 1 }, NOW) }, 'startedAt'],
])('a tally timed %j is refused at %s', (times, field) => {
  expect(Object.keys(tally([{}], times).fields)).toEqual([field]);
});

const amend = (line, amendment, visit = visitAt('DESTUFFED')) =>
  judgeAmendment({ ...visit, cargoLines: [shedLine(line)] }, { id: 'line', ...amendment }, NOW);

test.each([
  [{ packages: 8, manifestPackages: 10, condition: 'SHORT' }, { packages: 10 }, 'GOOD'],
  [
    { packages: 8, manifestPackages: 10, damagedPackages: 1, condition: 'SHORT' },
    { packages: 10 },
    'DAMAGED',
  ],
  [{ damagedPackages: 2, condition: 'DAMAGED' }, { damagedPackages: 0 }, 'GOOD'],
  [{ damagedPackages: 2, condition: 'DAMAGED' }, { marks: 'BHG/2' }, 'DAMAGED'],
  [{ condition: 'DAMAGED' }, { packages: 11 }, 'DAMAGED'],
  [{ condition: 'SHORT' }, { packages: 7 }, 'SHORT'],
])('the line %j amended by %j is %s', (line, amendment, condition) => {
  expect(amend(line, amendment).line.condition).toBe(condition);
});

test('an amendment decides between DESTUFFED and DELIVERED by what is left', () => {
  const requested = visitAt('DESTUFFED', { deliveryRequest: { date: '2031-03-12' } });
  expect(amend({ deliveredPackages: 6 }, { packages: 6 }, requested).visit).toMatchObject({
    status: 'DELIVERED',
    deliveredAt: NOW,
    deliveryRequest: null,
  });
  expect(amend({ deliveredPackages: 10 }, { packages: 11 }, visitAt('DELIVERED')).visit).toMatchObject({
    status: 'DESTUFFED',
    deliveredAt: null,
  });
});

test.each([
  ['below what was delivered', amend({ deliveredPackages: 6 }, { packages: 5 }), 'BELOW_DELIVERED'],
  ['below what is damaged', amend({ damagedPackages: 6 }, { packages: 5 }), 'BAD_INPUT'],
  ['to nothing received', amend({}, { packages: 0 }), 'NOTHING_RECEIVED'],
  ['on hold', amend({}, { packages: 9 }, heldAt('DESTUFFED')), 'NOT_ALLOWED'],
])('an amendment %s is refused', (_, verdict, code) => {
  expect(verdict.code).toBe(code);
});
