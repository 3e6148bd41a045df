import { settledDaysOf } from '../billing.js';
import { openingPositionOf } from '../corrections.js';
import { customsStatusOf } from '../customs.js';
import { invoiceGateOf } from '../deliveryGate.js';
import { cargoLineOf } from '../destuff.js';
import { tallyLine } from '../schemas/cargo.js';
import { FRESH_VISIT, isCleared } from '../visit.js';

const entryOf = ({ beNumber, beDate, dutyAmount, customsStatus, outOfChargeDate }) => ({
  beNumber,
  beDate,
  dutyAmount,
  outOfChargeDate,
  status: customsStatus,
});

/** The records that the ready rows of one box open with: `{ visit, entries, cargoLines }`. It gets no movements. */
export function openingBalanceOf(rows, { tariff, now }) {
  const lines = rows.map((row) => row.values);
  const { gateInAt, gateOutAt, yardSlot, daysBilled, settled, destuffedAt = null, ...box } = lines[0];
  const opening = { gateInAt, gateOutAt, yardSlot: (!gateOutAt && yardSlot) || null, daysBilled, settled };

  const billed = lines.filter((line) => line.customsStatus).reverse();
  const entries = [...new Map(billed.map((line) => [line.beNumber, entryOf(line)])).values()].reverse();
  const customsStatus = customsStatusOf(entries);
  const stage = (destuffedAt && 'DESTUFFED') || (isCleared({ customsStatus }) ? 'CLEARED' : 'IN_YARD');

  const visit = Object.assign({}, FRESH_VISIT, box, openingPositionOf(opening), {
    ...(customsStatus === 'HELD' ? { status: 'HOLD', priorStatus: stage, heldAt: now } : { status: stage }),
    opening,
    customsStatus,
    destuffedAt,
    destuffEnabled: Boolean(destuffedAt) && box.loadType === 'FCL',
    invoiceGate: invoiceGateOf([], opening),
  });
  visit.settledDays = settledDaysOf({ visit, tariff, billed: [] });
  const cargoLines = destuffedAt
    ? lines.map((line, index) => cargoLineOf({ ...tallyLine.parse(line), lineNo: index + 1 }))
    : [];
  return { visit, entries, cargoLines };
}
