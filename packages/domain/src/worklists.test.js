import { expect, test } from 'vitest';
import { after, GONE, heldAt, NOW, visitAt } from '../../../test/support/visits.js';
import { gateBoardOf, HOME_COUNTS, laneOf } from './worklists.js';

test.each([
  ['at the port', visitAt('AT_PORT'), 'AT_PORT', []],
  ['withdrawn', visitAt('LOADED', { withdrawnAt: NOW }), null, []],
  ['held on the road', heldAt('IN_TRANSIT'), 'IN_TRANSIT', []],
  ['in the yard', visitAt('IN_YARD'), 'IN_YARD', ['inYard', 'awaitingCustoms']],
  ['held in the yard', visitAt('HOLD'), 'IN_YARD', ['inYard', 'awaitingCustoms']],
  [
    'released but still held',
    visitAt('CLEARED', { customsStatus: 'HELD' }),
    'IN_YARD',
    ['inYard', 'awaitingCustoms'],
  ],
  ['cleared LCL', visitAt('CLEARED'), 'IN_YARD', ['inYard', 'awaitingDestuff']],
  ['cleared FCL', visitAt('CLEARED', { loadType: 'FCL' }), 'IN_YARD', ['inYard']],
  ['empty, its cargo uncleared', visitAt('DESTUFFED', { customsStatus: 'FILED' }), 'EMPTY', ['inYard']],
  ['empty and gone', visitAt('DESTUFFED', GONE), null, []],
  ['delivered last week', visitAt('DELIVERED'), 'EMPTY', ['inYard']],
  ['delivered today', visitAt('DELIVERED', { ...GONE, deliveredAt: NOW }), null, ['deliveredToday']],
])('the lane and counts of a box that is %s', (_, visit, lane, counts) => {
  expect(laneOf(visit)).toBe(lane);
  expect(Object.keys(HOME_COUNTS).filter((name) => HOME_COUNTS[name].includes(visit, NOW))).toEqual(counts);
});

test('a lane has the oldest first', () => {
  const visits = [2, 0, 1].map((days) => visitAt('IN_YARD', { id: days, gateInAt: after({ days }) }));
  expect(gateBoardOf(visits).IN_YARD.map(({ id }) => id)).toEqual([0, 1, 2]);
});
