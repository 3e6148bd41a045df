import { expect, test } from 'vitest';
import { visitAt } from '../../../test/support/visits.js';
import { capacityOf, hasSlot, occupancyOf, suggestedSlotOf } from './yard.js';

const GENERAL = { code: 'A', kind: 'GENERAL', rows: 1, bays: 2, tiers: 2, closedSlots: [] };
const REEFER = { ...GENERAL, code: 'R', kind: 'REEFER', bays: 1, tiers: 1 };

test.each([
  ['the ground first', { stock: { 'a-01-01-1': '40HC' } }, 'A-01-02-1'],
  ['a box of its own length', { stock: { 'A-01-01-1': '20GP', 'A-01-02-1': '40GP' } }, 'A-01-02-2'],
  ['nothing on shorter boxes', { stock: { 'A-01-01-1': '20GP', 'A-01-02-1': '20GP' } }, null],
  [
    'nothing in or over a closed slot',
    { blocks: [{ ...GENERAL, closedSlots: ['A-01-01-1', 'A-01-02-1'] }] },
    null,
  ],
  ['somewhere else for a shift', { box: { yardSlot: 'A-01-01-1' } }, 'A-01-02-1'],
  ['the reefer block for a reefer', { box: { sizeType: '20RF' }, blocks: [GENERAL, REEFER] }, 'R-01-01-1'],
  [
    'nothing when the reefer block is full',
    { box: { sizeType: '20RF' }, stock: { 'R-01-01-1': '20RF' } },
    null,
  ],
  ['any block when none is for reefers', { box: { sizeType: '40RF' }, blocks: [GENERAL] }, 'A-01-01-1'],
  ['nothing without a layout', { blocks: [] }, null],
])('it suggests %s', (_, { box, blocks = [REEFER, GENERAL], stock = {} }, slot) => {
  const others = Object.entries(stock).map(([yardSlot, sizeType]) =>
    visitAt('IN_YARD', { yardSlot, sizeType }),
  );
  expect(suggestedSlotOf(visitAt('IN_TRANSIT', box), blocks, occupancyOf(others))).toBe(slot);
});

test('a block knows its own slots', () => {
  const typed = [
    'a-01-02-2',
    'A-01-03-1',
    'A-02-01-1',
    'A-01-01-3',
    'A-00-01-1',
    'AA-01-01-1',
    'By the gate',
  ];
  expect(typed.filter((slot) => hasSlot(GENERAL, slot))).toEqual(['a-01-02-2']);
  expect(capacityOf({ ...GENERAL, closedSlots: ['A-01-01-2'] })).toBe(3);
});
