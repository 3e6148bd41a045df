import { kilogramsPer, readAmount } from './amounts.js';
import { containerNumbersIn, isDitto, keyOf, shortened } from './cells.js';
import { matchColumns, samplesOf } from './columns.js';
import { meaningsOf } from './headings.js';
import { fieldsOf, IMPORT_KINDS } from './kinds.js';

/** A sheet is `{ line, cells }` for each row that is not blank. The table is the list within it. */

export const ROWS_TO_RECOGNISE = 60;

const filledOf = (cells) => cells.filter((cell) => cell !== '');
const namesBox = (cells) => cells.some((cell) => containerNumbersIn(cell).length);

function headerOf(kind, rows) {
  const fields = fieldsOf(kind);
  let best = { count: 0 };
  for (const row of rows.slice(0, ROWS_TO_RECOGNISE)) {
    const cells = filledOf(row.cells);
    const count = cells.filter((cell) => meaningsOf(cell, fields).length).length;
    // "Vessel: | Coral Meridian 041W" is a title, and "12 | Cartons" is data.
    const isConvincing = count * 2 > cells.length || !cells.some((cell) => /\d|:$/.test(cell)) || count > 3;
    if (count > best.count && isConvincing && !namesBox(cells)) best = { count, row };
  }
  return best.row;
}

const TOTAL = /^\W*(grand |sub[ -]?)?(totals?|sum|count)\b/i;
const TOTALS_WORDS =
  /\b(grand|sub|(sub)?totals?|sum|count|nos?|of|rows?|lines?|containers?|cntrs?|box(es)?|units?|teus?|packages?|pkgs?|gross|weight|wt|kgs?|mt|cbm)\b/gi;

/** A consignee may well be called Total, so the row must say nothing else, or truly add up the packages above it. */
function isTotals(cells, addsUp) {
  const isLabelled = cells.some((cell) => TOTAL.test(cell));
  if (!(isLabelled || addsUp) || namesBox(cells)) return false;
  return (isLabelled && addsUp) || !/\p{L}{3}|\p{L}\W?\d/u.test(cells.join('  ').replace(TOTALS_WORDS, ''));
}

function isRemark(cells) {
  const filled = filledOf(cells);
  return filled.length === 1 && /^#|^[-=_*` ]+$|: | \S+ /.test(filled[0]) && !namesBox(filled);
}

/** Parts the rows of data from the rest, which is kept with the reason so that nothing is dropped unseen. */
function sortRows(rows, { header, units }, columns) {
  const [data, skipped] = [[], []];
  const headingKeys = header?.cells.map(keyOf);
  const packagesAt = columns.indexOf('packages');
  const isWide = columns.filter(Boolean).length > 2;
  let packagesSoFar = 0;
  for (const row of rows) {
    const { line, cells } = row;
    if (row === header) continue;
    const packages = Number(readAmount(cells[packagesAt] ?? '', '.'));
    const why =
      (line < header?.line && 'Above the headings') ||
      (row === units && 'Units') ||
      (headingKeys?.every((key, index) => key === keyOf(cells[index])) && 'The headings again') ||
      (isTotals(cells, data.length > 1 && packages > 0 && packages === packagesSoFar) && 'Totals') ||
      (isWide && isRemark(cells) && 'A remark');
    if (why) skipped.push({ line, why, text: shortened(filledOf(cells).join(' · '), 120) });
    else {
      data.push(row);
      packagesSoFar += packages;
    }
  }
  return { data, skipped };
}

// One count or weight merged across several lines is their sum, and belongs to none of them.
const NEVER_REPEATED = ['packages', 'weightKg'];

function withDittosFilled(rows, columns) {
  let above = [];
  return rows.map(({ line, cells }) => {
    above = cells.map((cell, index) =>
      isDitto(cell) && !NEVER_REPEATED.includes(columns[index]) ? (above[index] ?? '') : cell,
    );
    return { line, cells: above };
  });
}

/** The row under the headings, if all it gives is their units. Tonnes read as kilograms would be billed as such. */
function unitsUnder(header, rows) {
  const row = header && rows[rows.indexOf(header) + 1];
  const cells = filledOf(row?.cells ?? []);
  return cells.some(kilogramsPer) && cells.every((cell) => /^(\D{1,12}|m3)$/i.test(cell)) ? row : undefined;
}

/** Finds the list in a sheet. `headerLine` (0 for none) and `columns` overrule the guesses. */
export function tableIn(kind, rows, chosen = {}) {
  const header =
    chosen.headerLine === undefined
      ? headerOf(kind, rows)
      : rows.find(({ line }) => line === chosen.headerLine);
  const width = rows.reduce((widest, { cells }) => Math.max(widest, cells.length), 0);
  const units = unitsUnder(header, rows);
  const headingAt = (index) => filledOf([header?.cells[index] ?? '', units?.cells[index] ?? '']).join(' ');
  const below = rows.filter(({ line }) => line > ((units ?? header)?.line ?? 0));
  const samples = samplesOf(
    below.filter(({ cells }, index) => index > ROWS_TO_RECOGNISE || !(isTotals(cells) || isRemark(cells))),
    width,
  );
  const fields = chosen.columns ?? matchColumns(kind, header?.cells, samples);
  const { data, skipped } = sortRows(rows, { header, units }, fields);
  return {
    headerLine: header?.line ?? 0,
    columns: samples.map((cells, index) => ({
      heading: shortened(headingAt(index), 80),
      field: fields[index] ?? null,
      samples: [...new Set(cells)].slice(0, 3).map((cell) => shortened(cell)),
    })),
    rows: withDittosFilled(data, fields),
    skipped,
  };
}

/** Of several sheets, or several ways to split one text, the one that looks most like this kind of list. */
export function likeliestOf(kind, candidates) {
  const { required } = IMPORT_KINDS[kind];
  const scored = candidates.map((candidate) => {
    const { columns, headerLine } = tableIn(kind, candidate.rows.slice(0, ROWS_TO_RECOGNISE));
    const found = columns.filter(({ field, samples }) => samples.length && required.includes(field));
    const isKeyed = kind === 'manifest' || found.some(({ field }) => field === 'number');
    return { candidate, score: (found.length * (isKeyed ? 10 : 1) + 1) * (headerLine ? 2 : 1) };
  });
  return scored.sort((a, b) => b.score - a.score)[0].candidate;
}
