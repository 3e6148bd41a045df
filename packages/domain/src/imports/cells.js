/** A cell is text, or a number where a workbook stored one. */

const INVISIBLE = /[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\ufeff]|[^\P{Cc}\s]/gu;

// Lists typed at East Asian ports carry these wide forms of Latin letters and digits.
const FULL_WIDTH = /[\uff01-\uff5e]+/g;

// How spreadsheets, and our own downloads, make a cell stay text: ="0042" and '0042.
const KEPT_AS_TEXT = /^=?"([^"]+)"$|^'([\d=+\-@].*)$/s;

const ALREADY_TIDY = /^\w( ?[!-~])*$/;

/** Without padding and text guards. Line breaks stay, since they part two numbers in one cell. */
export function tidyCell(cell) {
  if (ALREADY_TIDY.test(cell)) return cell;
  return cell
    .normalize()
    .replace(FULL_WIDTH, (letters) => letters.normalize('NFKC'))
    .replace(INVISIBLE, '')
    .replace(/\s{2,}|[^\S ]/g, (space) => (/[\n\r]/.test(space) ? '\n' : ' '))
    .trim()
    .replace(KEPT_AS_TEXT, '$1$2');
}

export const textOf = (cell) => String(cell).replaceAll('\n', ' ');

/** Only the letters and digits, so that spelling can be compared without its case and punctuation. */
export const keyOf = (cell) =>
  String(cell ?? '')
    .toUpperCase()
    .replace(/[^\p{L}\p{M}\p{N}]/gu, '');

export function shortened(cell, most = 40) {
  const letters = [...textOf(cell).slice(0, most * 2)];
  return letters.length > most ? `${letters.slice(0, most).join('')}…` : letters.join('');
}

export const quoted = (cell) => `“${shortened(cell)}”`;

const NOTHING = /^([-–—.]*|n\.?\/?a\.?|nil|none|null|\(blank\)|not applicable)$/i;
const UNKNOWN =
  /^(#(n\/a|ref!|value!|name\?|div\/0!|num!|null!|#+)|\?+|nan|tb[acd]|unknown|not (provided|available|known|given))$/i;

const saysNothing = (cell) => NOTHING.test(cell);

export const saysUnknown = (cell) => UNKNOWN.test(cell);

export const isFilled = (cell = '') => !saysNothing(cell) && !saysUnknown(cell);

/** Stands for the cell above. The lower cells of a merged range read as this. */
export const DITTO = '〃';

export const isDitto = (cell) => /^(〃|"|''|,,|-+ ?do ?-+|ditto|(same )?as above)$/i.test(cell);

export const containerNumbersIn = (cell) =>
  String(cell).match(/(?<![A-Z])[A-Z]{4}[\s-]*\d{3} ?\d{3}[\s-]*\d(?!\d)/gi) ?? [];
