import { expect, test } from 'vitest';
import { after, GONE, heldAt, NOW, visitAt } from '../../../test/support/visits.js';
import { attentionListOf } from './attention.js';
import { judgeMovement } from './movements.js';

const listOf = (...visits) => attentionListOf(visits, 6, NOW);
const gatedIn = (found) =>
  judgeMovement(
    visitAt('IN_TRANSIT'),
    { id: 'in', type: 'GATE_IN', at: NOW, sealIntact: true, ...found },
    NOW,
  ).visit;
const onRoadFor = (minutes) => visitAt('IN_TRANSIT', { lastMovementAt: after({ minutes: -minutes }, NOW) });

test.each([
  ['six hours on the road', onRoadFor(360), []],
  ['a minute longer', onRoadFor(361), ['OVERDUE']],
  ['days on a truck at the port', visitAt('LOADED'), []],
  ['a hold on the road', heldAt('IN_TRANSIT'), ['HOLD', 'OVERDUE']],
  ['a released box whose entry is still held', visitAt('CLEARED', { customsStatus: 'HELD' }), ['HOLD']],
  ['the same seal, typed another way', gatedIn({ sealNo: 'sl 100' }), []],
  ['another seal', gatedIn({ sealNo: 'SL-101' }), ['SEAL_DIFFERENT']],
  ['a broken seal, replaced', gatedIn({ sealIntact: false, sealNo: 'SL-101' }), ['SEAL_BROKEN']],
  ['a hole in the roof', gatedIn({ damage: [{ side: 'ROOF', kind: 'HOLE' }] }), ['DAMAGE']],
  ['an overridden check digit', visitAt('AT_PORT', { checkDigitReason: 'As painted' }), ['CHECK_DIGIT']],
  ['a closed visit', visitAt('DELIVERED', { ...GONE, checkDigitReason: 'As painted' }), []],
])('%s', (_, visit, kinds) => {
  expect(
    listOf(visit)
      .map(({ kind }) => kind)
      .sort(),
  ).toEqual(kinds);
});

test('two boxes in one slot each name the other', () => {
  const other = visitAt('IN_YARD', {
    id: 'other',
    number: 'GYOU4047990',
    yardSlot: 'a-01-01-1',
    lastMovementAt: NOW,
  });
  expect(listOf(visitAt('IN_YARD'), other).map(({ detail }) => detail)).toEqual([
    'a-01-01-1 also holds CSQU3054383',
    'A-01-01-1 also holds GYOU4047990',
  ]);
});

test('acknowledging one hold does not hide the next', () => {
  const seen = visitAt('HOLD', { acknowledged: [listOf(visitAt('HOLD'))[0].key] });
  expect([listOf(seen).length, listOf({ ...seen, heldAt: NOW }).length]).toEqual([0, 1]);
});
