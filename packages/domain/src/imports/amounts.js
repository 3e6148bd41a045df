import Big from 'big.js';
import { readDecimal } from '../decimals.js';

// A currency may stand before the digits, and a unit after them.
const AMOUNT =
  /^(?:\p{Sc}|rs\.?|inr|usd|eur|gbp|aed)? ?([\d.,'’ ]*\d\.?) ?(?:\p{Sc}|\/-|(\p{L}[\p{L} .()/]*))?$/iu;

const partsOf = (cell) => (cell.length <= 60 && AMOUNT.exec(cell)) || [];

/** The number in a cell as plain "1234.5", or null. A workbook's own numbers have no decimal mark to mistake. */
export function readAmount(cell, mark) {
  if (typeof cell === 'number') return cell < 0 ? null : new Big(cell).toFixed();
  const [, digits] = partsOf(cell);
  return digits ? readDecimal(digits, mark) : null;
}

/** The words after the number: "CTNS" in "12 CTNS". */
export const unitOf = (cell) => partsOf(String(cell))[2];

const WEIGHT_UNITS = [
  [/\b(kgs?|kgm|kilos?|kilogram(me)?s?)\b/i, '1'],
  [/\b(t|m\.?ts?|tne|tons?|tonnes?)\b/i, '1000'],
  [/\b(lbs?|lbr|pounds?)\b/i, '0.45359237'],
];

/** How many kilograms make the unit that these words name. */
export const kilogramsPer = (words) => WEIGHT_UNITS.find(([name]) => name.test(words))?.[1];

/** Shipping papers give weights to the gram, and the station keeps them to ten grams. */
export const inKilograms = (amount, per) => new Big(amount).times(per).toFixed(2, Big.roundHalfUp);
