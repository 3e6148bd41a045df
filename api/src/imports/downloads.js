import { causesOf, FIELDS } from '@tallyshed/domain/imports/fields';
import { columnLetters, IMPORT_KINDS } from '@tallyshed/domain/imports/kinds';
import { csvDownload } from '../http/downloads.js';

/** Headings alone: an example row would sooner or later be imported. */
export function templateOf(kind) {
  const headings = IMPORT_KINDS[kind].template.map((field) => [FIELDS[field].label, null]);
  return csvDownload(`${kind}-template.csv`, Object.fromEntries(headings), []);
}

const [LINE, WHY] = ['Line in the file', 'Why it was left out'];

/** The rows outside `lines`, or else those not ready, as they were written: to correct and import again. */
export function leftOutOf(kind, { columns, rows, cells }, lines) {
  const taken = new Set(lines ?? rows.filter(({ state }) => state === 'READY').map(({ line }) => line));
  const written = new Map();
  for (const [index, { heading, field }] of columns.entries()) {
    const place = `Column ${columnLetters(index)}`;
    const name = heading || (FIELDS[field]?.label ?? place);
    written.set(written.has(name) ? `${name} (${place})` : name, (row) => String(row.cells[index] ?? ''));
  }
  return csvDownload(
    `${kind}-left-out.csv`,
    {
      ...Object.fromEntries(written),
      [LINE]: ({ line }) => line,
      [WHY]: (row) => (row.state === 'READY' ? 'Not chosen.' : causesOf(row).join(' ')),
    },
    rows.flatMap((row, index) => (taken.has(row.line) ? [] : { ...row, cells: cells[index] })),
  );
}
