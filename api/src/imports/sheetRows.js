import { tidyCell } from '@tallyshed/domain/imports/cells';
import { tooManyRows } from './unreadable.js';

// No field takes half as much, so a cell that is cut here is still refused as too long.
const LONGEST_CELL = 1200;

// Excel can save this many blank rows, and no more.
const ROWS_IN_A_SHEET = 2 ** 20;

/** The first `most` rows that are not blank, tidied, each with the number that a spreadsheet shows beside it. */
export async function sheetRowsOf(grid, most) {
  const rows = [];
  let line = 0;
  for await (const written of grid) {
    if (++line > ROWS_IN_A_SHEET) throw tooManyRows();
    const cells = written.map(
      (cell) => cell && (typeof cell === 'string' ? tidyCell(cell.trim().slice(0, LONGEST_CELL)) : cell),
    );
    cells.length = cells.findLastIndex((cell) => cell !== '') + 1;
    if (cells.length && rows.push({ line, cells }) === most) break;
  }
  return rows;
}
