import { tidyCell } from '@tallyshed/domain/imports/cells';

/** The first `most` rows that are not blank, tidied, each with the number that a spreadsheet shows beside it. */
export async function sheetRowsOf(grid, most) {
  const rows = [];
  let line = 0;
  for await (const written of grid) {
    line += 1;
    const cells = written.map((cell) => cell && tidyCell(cell));
    cells.length = cells.findLastIndex((cell) => cell !== '') + 1;
    if (cells.length && rows.push({ line, cells }) === most) break;
  }
  return rows;
}
