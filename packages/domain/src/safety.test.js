import fc from 'fast-check';
import { expect, test } from 'vitest';
import { ADMIN, NOW, tallied, visitAt } from '../../../test/support/visits.js';
import { judgeEdit, judgeVoid } from './corrections.js';
import { judgeCustomsEntry, judgeRelease } from './customs.js';
import { gateOutOf, judgeDelivery } from './delivery.js';
import { invoiceGateOf } from './deliveryGate.js';
import { judgeAmendment, judgeDestuff } from './destuff.js';
import { judgeInvoiceStep } from './invoices.js';
import { judgeMovement } from './movements.js';

const BY_ADMIN = { user: ADMIN, reason: 'Corrected', now: NOW };

/** What an inspector would note from the accepted events alone. It uses none of the rules that it checks. */
class Notebook {
  entries = new Map();
  invoices = [];
  received = new Map();
  records = [];
  onHold = false;

  has = (what) => this.records.some((record) => record.what === what);
  takenFrom = (line) =>
    this.records.reduce((sum, record) => sum + (record.cargoLineId === line ? record.packages : 0), 0);
  isCleared = () =>
    !this.onHold &&
    this.entries.size > 0 &&
    [...this.entries.values()].every((status) => status === 'OUT_OF_CHARGE');
  isPaidFor = () =>
    this.invoices.some(
      ({ status, creditAllowed }) => status === 'PAID' || (status === 'ISSUED' && creditAllowed),
    ) && this.invoices.every(({ status, creditAllowed }) => status !== 'ISSUED' || creditAllowed);
  isAllGone = () =>
    this.has('box') ||
    (this.has('destuff') && [...this.received].every(([line, count]) => this.takenFrom(line) === count));
}

/** Each event gives the rules' verdict, and what to note if they accept it. */
const EVENTS = {
  move: ({ visit, notes, keep }, type) => [
    judgeMovement(visit, { type, at: NOW, location: 'A' }, NOW),
    () => {
      if (type === 'GATE_OUT') expect([notes.has('destuff'), notes.onHold]).toEqual([true, false]);
      keep('movements', { what: type, type, at: NOW, location: 'A' });
    },
  ],
  customs({ visit, notes }, id, asked) {
    const voided = asked === 'VOID' && notes.entries.has(id);
    const status = asked === 'VOID' ? (notes.entries.get(id) ?? 'FILED') : asked;
    const entries = [...notes.entries].map(([key, value]) => ({ id: key, status: value }));
    const entry = { id, status, outOfChargeDate: '2031-03-02', voidedAt: voided ? NOW : null };
    return [
      judgeCustomsEntry(visit, entries, entry, BY_ADMIN),
      () => {
        notes.onHold ||= status === 'HELD' && notes.entries.get(id) !== 'HELD';
        notes.entries[voided ? 'delete' : 'set'](id, status);
      },
    ];
  },
  release: ({ visit, notes }) => [judgeRelease(visit), () => (notes.onHold = false)],
  edit: ({ visit }, edits) => [judgeEdit(visit, edits, BY_ADMIN)],
  invoice({ visit, notes: { invoices } }, index, status, creditAllowed) {
    const invoice = invoices[index];
    if (!invoice) invoices.push({ status, creditAllowed });
    else if (judgeInvoiceStep(invoice, status, BY_ADMIN).ok) invoice.status = status;
    return [{ ok: true, visit: { ...visit, invoiceGate: invoiceGateOf(invoices) } }];
  },
  destuff({ visit, notes, keep }, counts) {
    const lines = counts.map((packages, index) => tallied({ id: `line ${index}`, packages }));
    return [
      judgeDestuff(visit, { at: NOW, lines }, NOW),
      () => {
        expect([notes.isCleared(), ...['GATE_IN', 'destuff', 'box'].map(notes.has)]).toEqual([
          true,
          true,
          false,
          false,
        ]);
        notes.received = new Map(lines.map((line) => [line.id, line.packages]));
        keep('destuffs', { what: 'destuff' });
      },
    ];
  },
  amend: ({ visit, notes }, id, packages) => [
    judgeAmendment(visit, tallied({ id, packages }), NOW),
    () => {
      expect(notes.onHold).toBe(false);
      notes.received.set(id, packages);
    },
  ],
  deliver: ({ visit, notes, keep, history }, load) => [
    judgeDelivery(visit, { at: NOW, ...load }, NOW),
    () => {
      expect([notes.isCleared(), notes.isPaidFor(), notes.has('GATE_IN')]).toEqual([true, true, true]);
      expect([notes.has('box'), notes.has('destuff')]).toEqual([false, Boolean(load)]);
      const { id } = keep('deliveries', { what: load ? 'packages' : 'box', ...load });
      if (!load) history.movements.push({ ...gateOutOf({ at: NOW }), deliveryId: id });
    },
  ],
  void({ visit, notes, history }, back) {
    const record = notes.records.at(-back);
    return [
      judgeVoid(visit, history, record?.id ?? 'nothing', BY_ADMIN),
      () => {
        expect([notes.records.pop(), notes.onHold]).toEqual([record, false]);
        record.voidedAt = NOW;
        history.movements = history.movements.filter(({ deliveryId }) => deliveryId !== record.id);
      },
    ];
  },
};

const oneOf = fc.constantFrom;
const event = (weight, name, ...details) => ({ weight, arbitrary: fc.tuple(oneOf(name), ...details) });
const [line, few] = [oneOf('line 0', 'line 1', 'line 2'), fc.integer({ min: 1, max: 3 })];

const anyEvent = fc.oneof(
  event(9, 'move', oneOf('PORT_LOADING', 'PORT_TO_CFS', 'GATE_IN')),
  event(2, 'move', oneOf('YARD_SHIFT', 'GATE_OUT')),
  event(5, 'customs', oneOf('a', 'b'), oneOf('OUT_OF_CHARGE')),
  event(2, 'customs', oneOf('a', 'b'), oneOf('FILED', 'DUTY_PAID', 'HELD', 'VOID')),
  event(2, 'release'),
  event(1, 'edit', oneOf({ loadType: 'FCL' }, { loadType: 'LCL' }, { destuffEnabled: true })),
  event(4, 'invoice', fc.nat(3), oneOf('DRAFT', 'ISSUED', 'PAID', 'CANCELLED'), fc.boolean()),
  event(3, 'destuff', fc.array(few, { minLength: 1, maxLength: 2 })),
  event(2, 'amend', line, fc.nat(4)),
  event(2, 'deliver'),
  event(7, 'deliver', fc.record({ cargoLineId: line, packages: few })),
  event(2, 'void', oneOf(1, 2)),
);

function play(loadType, events, count) {
  const notes = new Notebook();
  const history = { movements: [], destuffs: [], deliveries: [] };
  let visit = visitAt('AT_PORT', { loadType });

  events.forEach(([name, ...details], seq) => {
    function keep(list, fields) {
      const record = { ...fields, id: `record ${seq}`, seq, receivedAt: NOW };
      history[list].push(record);
      notes.records.push(record);
      count(record.what);
      return record;
    }
    const [verdict, note] = EVENTS[name]({ visit, notes, history, keep }, ...details);
    if (!verdict.ok) return count(verdict.code);
    count(name === 'void' ? `void ${notes.records.at(-1).what}` : `${name} accepted`);
    note?.();
    visit = verdict.visit;

    const shed = notes.has('destuff')
      ? [...notes.received].map(([id, all]) => [id, all, notes.takenFrom(id)])
      : [];
    expect(shed.filter(([, all, taken]) => taken > all)).toEqual([]);
    expect({
      shed: visit.cargoLines.map(({ id, packages, deliveredPackages }) => [id, packages, deliveredPackages]),
      held: visit.status === 'HOLD',
      delivered: visit.status === 'DELIVERED',
      left: Boolean(visit.gateOutAt),
    }).toEqual({
      shed,
      held: notes.onHold,
      delivered: notes.isAllGone(),
      left: notes.has('box') || notes.has('GATE_OUT'),
    });
  });
}

test.each([1, 2])('no uncleared, held or unpaid load gets out, nor more than came in (seed %i)', (seed) => {
  const seen = {};
  const count = (outcome) => void (seen[outcome] = (seen[outcome] ?? 0) + 1);
  const histories = fc.array(anyEvent, { maxLength: 250, size: 'max' });
  fc.assert(
    fc.property(oneOf('FCL', 'LCL'), histories, (loadType, events) => play(loadType, events, count)),
    { seed, numRuns: 400 },
  );

  // The runs prove nothing unless they reach the gate, from both sides.
  const reached = ['box', 'packages', 'GATE_OUT', 'amend accepted', 'release accepted'];
  const undone = ['void box', 'void packages', 'void destuff', 'void GATE_IN', 'void GATE_OUT'];
  for (const outcome of [...reached, ...undone, 'NOT_CLEARED', 'NOT_PAID', 'OVER_BALANCE', 'BELOW_DELIVERED'])
    expect(seen[outcome], outcome).toBeGreaterThan(15);
});
