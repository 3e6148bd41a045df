import { FRESH_VISIT } from '@tallyshed/domain/visit';

/** Plain visits and times for tests of the domain's rules. */

export const GATE_IN = '2031-03-01T08:00:00.000Z';

export const after = ({ days = 0, hours = 0, minutes = 0, seconds = 0 }, from = GATE_IN) =>
  new Date(Date.parse(from) + (((days * 24 + hours) * 60 + minutes) * 60 + seconds) * 1000).toISOString();

export const NOW = after({ days: 10 });

export const [ADMIN, OPERATOR, CHA, CLERK] = ['admin', 'operator', 'cha', 'accounts'].map((role) => ({
  id: role,
  role,
}));

export const tallied = (fields) => ({
  marks: 'BHG/1',
  packages: 10,
  packageType: 'Cartons',
  weightKg: '124.00',
  condition: 'GOOD',
  warehouseLoc: 'S-01',
  ...fields,
});

export const shedLine = (fields) =>
  tallied({ id: 'line', manifestPackages: null, damagedPackages: 0, deliveredPackages: 0, ...fields });

const moving = { lastMovementAt: GATE_IN };
const inYard = { ...moving, gateInAt: GATE_IN, yardSlot: 'A-01-01-1' };
const cleared = { ...inYard, customsStatus: 'OUT_OF_CHARGE', invoiceGate: 'OPEN' };
const emptied = { ...cleared, destuffedAt: after({ days: 1 }), cargoLines: [shedLine()] };

const TRACES = {
  LOADED: moving,
  IN_TRANSIT: moving,
  IN_YARD: inYard,
  CLEARED: cleared,
  DESTUFFED: emptied,
  DELIVERED: {
    ...emptied,
    deliveredAt: after({ days: 2 }),
    cargoLines: [shedLine({ deliveredPackages: 10 })],
  },
  HOLD: { ...inYard, customsStatus: 'HELD', priorStatus: 'IN_YARD', heldAt: after({ hours: 1 }) },
};

/** An LCL box at `status`. Once it has arrived it is still on site, and once it is cleared it is paid for. */
export const visitAt = (status, fields) => ({
  ...FRESH_VISIT,
  id: 'visit',
  number: 'CSQU3054383',
  checkDigitReason: null,
  sizeType: '40HC',
  loadType: 'LCL',
  blNumber: 'BL1',
  sealNo: 'SL-100',
  cargoLines: [],
  manifestLines: [],
  status,
  ...TRACES[status],
  ...fields,
});

export const heldAt = (priorStatus, fields) =>
  visitAt(priorStatus, { status: 'HOLD', priorStatus, customsStatus: 'HELD', heldAt: GATE_IN, ...fields });

export const GONE = { gateOutAt: after({ days: 3 }), yardSlot: null };
