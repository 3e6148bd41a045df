import { describe, expect, test } from 'vitest';
import { ADMIN, GONE, heldAt, NOW, tallied, visitAt } from '../../../test/support/visits.js';
import { judgeCustomsEntry, judgeRelease } from './customs.js';
import { judgeDelivery } from './delivery.js';
import { judgeDestuff } from './destuff.js';
import { judgeMovement } from './movements.js';

const move = (type) => (visit) => judgeMovement(visit, { type, at: NOW, location: 'B-02-02-1' }, NOW);
const deliver = (load) => (visit) => judgeDelivery(visit, { at: NOW, recipient: 'Importer', ...load }, NOW);
const customs = (from, to) => (visit) =>
  judgeCustomsEntry(
    { ...visit, customsStatus: from },
    [{ id: 'entry', status: from }],
    { id: 'entry', status: to, outOfChargeDate: '2031-03-02' },
    { user: ADMIN, reason: 'Corrected', now: NOW },
  );

const EVENTS = {
  loading: move('PORT_LOADING'),
  transit: move('PORT_TO_CFS'),
  gateIn: move('GATE_IN'),
  shift: move('YARD_SHIFT'),
  gateOut: move('GATE_OUT'),
  clear: customs('FILED', 'OUT_OF_CHARGE'),
  unclear: customs('OUT_OF_CHARGE', 'ASSESSED'),
  hold: customs('FILED', 'HELD'),
  release: judgeRelease,
  destuff: (visit) => judgeDestuff(visit, { at: NOW, lines: [tallied()] }, NOW),
  box: deliver(),
  fclBox: (visit) => deliver()({ ...visit, loadType: 'FCL' }),
  some: deliver({ cargoLineId: 'line', packages: 9 }),
  last: deliver({ cargoLineId: 'line', packages: 10 }),
};

/** The new status, "=" for none, "x" for the stock refusal, or the code of any other. */
function outcomeOf(event, visit) {
  const verdict = EVENTS[event](visit);
  if (!verdict.ok) return verdict.message === 'Not allowed from current status.' ? 'x' : verdict.code;
  return verdict.visit.status === visit.status ? '=' : verdict.visit.status;
}

const [statuses, ...rows] = `
           AT_PORT  LOADED      IN_TRANSIT  IN_YARD  CLEARED    DESTUFFED  DELIVERED  HOLD
  loading  LOADED   x           x           x        x          x          x          x
  transit  x        IN_TRANSIT  x           x        x          x          x          x
  gateIn   x        x           IN_YARD     x        x          x          x          x
  shift    x        x           x           =        =          =          =          =
  gateOut  x        x           x           x        x          =          =          x
  clear    =        =           =           CLEARED  =          =          x          =
  unclear  =        =           =           =        IN_YARD    =          x          =
  hold     HOLD     HOLD        HOLD        HOLD     HOLD       HOLD       x          =
  release  x        x           x           x        x          x          x          IN_YARD
  destuff  x        x           x           x        DESTUFFED  x          x          x
  fclBox   x        x           x           x        DELIVERED  x          x          x
  some     x        x           x           x        x          =          x          x
  last     x        x           x           x        x          DELIVERED  x          x`
  .trim()
  .split('\n')
  .map((row) => row.trim().split(/ +/));

describe.each(rows)('%s', (event, ...cells) => {
  test.each(statuses.map((status, index) => [status, cells[index]]))(
    'from %s gives %s',
    (status, outcome) => {
      expect(outcomeOf(event, visitAt(status))).toBe(outcome);
    },
  );

  test('is refused for a withdrawn box', () => {
    for (const status of statuses.slice(0, 3))
      expect(outcomeOf(event, visitAt(status, { withdrawnAt: NOW }))).toBe('x');
  });
});

const FCL = { loadType: 'FCL' };

test.each([
  ['shift', 'an empty that has left', 'x', visitAt('DESTUFFED', GONE)],
  ['shift', 'a delivered box that has left', 'x', visitAt('DELIVERED', GONE)],
  ['shift', 'a box held on the road', 'x', heldAt('IN_TRANSIT')],
  ['shift', 'held cargo whose box has left', 'x', heldAt('DESTUFFED', GONE)],
  ['gateOut', 'an empty that has left', 'x', visitAt('DESTUFFED', GONE)],
  ['gateOut', 'a delivered box that has left', 'x', visitAt('DELIVERED', GONE)],
  ['gateOut', 'a held empty', 'x', heldAt('DESTUFFED')],
  ['loading', 'a box held at the port', 'x', heldAt('AT_PORT')],
  ['transit', 'a box held on its truck', 'x', heldAt('LOADED')],
  ['gateIn', 'a box held on its truck', 'x', heldAt('LOADED')],
  ['destuff', 'FCL', 'x', visitAt('CLEARED', FCL)],
  ['destuff', 'enabled FCL', 'DESTUFFED', visitAt('CLEARED', { ...FCL, destuffEnabled: true })],
  ['destuff', 'an unpaid box', 'DESTUFFED', visitAt('CLEARED', { invoiceGate: 'UNPAID' })],
  ['destuff', 'a released box still held', 'NOT_CLEARED', visitAt('CLEARED', { customsStatus: 'HELD' })],
  ['box', 'LCL', 'x', visitAt('CLEARED')],
  ['fclBox', 'a released box still held', 'NOT_CLEARED', visitAt('CLEARED', { customsStatus: 'HELD' })],
  ['fclBox', 'an unpaid box', 'NOT_PAID', visitAt('CLEARED', { invoiceGate: 'UNPAID' })],
  ['fclBox', 'an unbilled box', 'NOT_PAID', visitAt('CLEARED', { invoiceGate: 'NO_INVOICE' })],
  ['last', 'de-stuffed FCL', 'DELIVERED', visitAt('DESTUFFED', FCL)],
  ['last', 'cargo whose box has left', 'DELIVERED', visitAt('DESTUFFED', GONE)],
  ['some', 'cargo no longer cleared', 'NOT_CLEARED', visitAt('DESTUFFED', { customsStatus: 'FILED' })],
  ['some', 'unpaid cargo', 'NOT_PAID', visitAt('DESTUFFED', { invoiceGate: 'UNPAID' })],
])('%s of %s gives %s', (event, _, outcome, visit) => {
  expect(outcomeOf(event, visit)).toBe(outcome);
});

test.each(statuses.slice(0, 6))('a hold from %s is released to the same status', (status) => {
  const { visit } = judgeRelease(EVENTS.hold(visitAt(status)).visit);
  expect(visit).toMatchObject({ status, priorStatus: null, customsStatus: 'HELD' });
});

test.each([
  ['gateIn', 'IN_TRANSIT'],
  ['release', 'HOLD'],
])('%s of a box that is already cleared takes two steps', (event, status) => {
  expect(EVENTS[event](visitAt(status, { customsStatus: 'OUT_OF_CHARGE' })).steps).toEqual([
    { from: status, to: 'IN_YARD' },
    { from: 'IN_YARD', to: 'CLEARED' },
  ]);
});

test('a box held on the road gates in once, and stays held', () => {
  const { visit, steps } = EVENTS.gateIn(heldAt('IN_TRANSIT'));
  expect(visit).toMatchObject({
    status: 'HOLD',
    priorStatus: 'IN_YARD',
    gateInAt: NOW,
    yardSlot: 'B-02-02-1',
  });
  expect([steps, outcomeOf('gateIn', visit), outcomeOf('release', visit)]).toEqual([[], 'x', 'IN_YARD']);
});

test('delivering the box gates it out and frees its slot', () => {
  expect(EVENTS.fclBox(visitAt('CLEARED')).visit).toMatchObject({
    gateOutAt: NOW,
    deliveredAt: NOW,
    yardSlot: null,
  });
});
