import { dwellDays } from './elapsed.js';
import { sumOf } from './money.js';

export const balanceOf = (line) => line.packages - line.deliveredPackages;

export const daysInShed = (visit, now) => dwellDays({ gateInAt: visit.destuffedAt }, now);

const overManifest = (line) => (line.manifestPackages == null ? 0 : line.packages - line.manifestPackages);
const shortOf = (line) => Math.max(0, -overManifest(line));
const excessOf = (line) => Math.max(0, overManifest(line));

/** The counts outrank the stated condition, and short outranks damaged. */
export function conditionOf(line) {
  if (shortOf(line) || line.packages === 0 || line.condition === 'SHORT') return 'SHORT';
  return line.damagedPackages ? 'DAMAGED' : line.condition;
}

/** What is amiss with a line, in words; empty when it matches. A count of 0 manifested marks unmanifested cargo. */
export function discrepanciesOf(line) {
  const found = [];
  if (line.manifestPackages === 0) found.push('Not on the manifest');
  else if (shortOf(line))
    found.push(line.packages ? `${shortOf(line)} short` : `All ${shortOf(line)} missing`);
  else if (excessOf(line)) found.push(`${excessOf(line)} excess`);
  else if (line.condition === 'SHORT') found.push('Short');
  if (line.damagedPackages) found.push(`${line.damagedPackages} damaged`);
  else if (line.condition === 'DAMAGED') found.push('Damaged');
  return found;
}

export const totalsOf = (lines) => ({
  lines: lines.length,
  packages: lines.reduce((sum, line) => sum + line.packages, 0),
  weightKg: sumOf(lines.map((line) => line.weightKg)),
});

/** The fields of a de-stuffed visit that follow from what is left in the shed. */
export function cargoStateOf(cargoLines, at) {
  return cargoLines.some(balanceOf)
    ? { cargoLines, status: 'DESTUFFED', deliveredAt: null }
    : { cargoLines, status: 'DELIVERED', deliveredAt: at, deliveryRequest: null };
}
