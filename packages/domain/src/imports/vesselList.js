import { checkDigitWarning } from '../containerNumber.js';
import { newContainer } from '../schemas/containers.js';
import { dateInWords } from '../stationTime.js';
import { checked, contradictionsOf, needingAttention, ready, there } from './judging.js';

/** An LCL box is listed once for each consignment, so only its B/L and consignee may differ from row to row. */
export const FIXED_FOR_A_BOX = ['sizeType', 'loadType', 'vesselVoyage', 'sealNo', 'arrivalDate'];

export function checkBox(row) {
  const { checkDigitReason, ...values } = row.values;
  const needsReason = values.number && checkDigitWarning(values.number);
  return checked(needsReason ? row : { ...row, values }, newContainer);
}

export const repeatOf = (row, first) =>
  there(
    row,
    contradictionsOf(row, first, ['blNumber', 'consignee', 'chaFirmId']).length
      ? `The same box as line ${first.line}, whose B/L, consignee and CHA are kept.`
      : `The same box as line ${first.line}.`,
  );

export const stillHere = (visit) => ({
  field: 'number',
  message: `Its visit of ${dateInWords(visit.arrivalDate)} has not gated out.`,
});

/** `visitsOf(number)` gives the visits on record, other than withdrawn ones. */
export function judgeVesselList(rows, { visitsOf }) {
  const firstRows = new Map();
  return rows.map((row) => {
    const { number, arrivalDate } = row.values;
    const visits = visitsOf(number);
    if (visits.some((visit) => visit.arrivalDate === arrivalDate))
      return there({ ...row, problems: [] }, 'Already recorded for this arrival date.');
    if (row.problems.length) return needingAttention(row);

    const current = visits.find((visit) => !visit.gateOutAt);
    if (current) return needingAttention(row, stillHere(current));
    const first = firstRows.get(number);
    if (!first) {
      firstRows.set(number, row);
      return ready(row);
    }
    const contradictions = contradictionsOf(row, first, FIXED_FOR_A_BOX);
    return contradictions.length ? needingAttention(row, ...contradictions) : repeatOf(row, first);
  });
}
