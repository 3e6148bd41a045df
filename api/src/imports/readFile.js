import { isDeepStrictEqual } from 'node:util';
import { shortened } from '@tallyshed/domain/imports/cells';
import { readTable } from '@tallyshed/domain/imports/list';
import { likeliestOf, ROWS_TO_RECOGNISE, tableIn } from '@tallyshed/domain/imports/table';
import { LIMITS } from '@tallyshed/domain/limits';
import memoizeOne from 'memoize-one';
import { badInput } from '../http/errors.js';
import { sheetsOfText } from './delimitedText.js';
import { notAList, tooManyColumns, tooManyRows, unreadable } from './unreadable.js';
import { sheetsOfWorkbook } from './workbook.js';

// Room for titles, totals and the headings on every printed page.
const MOST_LINES = LIMITS.importRows + 5000;

function sheetsOf(bytes) {
  const start = bytes.toString('latin1', 0, 200);
  if (start.startsWith('PK\x03\x04')) return sheetsOfWorkbook(bytes);
  if (start.startsWith('%PDF'))
    throw unreadable('A PDF cannot be imported. Ask for the list as XLSX or CSV, or paste its rows.');
  if (start.startsWith('\xd0\xcf\x11\xe0') || /^\W*<(!doctype|html|table|\?xml)/i.test(start))
    throw unreadable(
      'This is an old .xls file, or has a password. Open it, and save it as XLSX with no password.',
    );
  if (/^(\x89PNG|\xff\xd8\xff)/.test(start)) throw notAList();
  return sheetsOfText(bytes);
}

async function sheetToRead(kind, bytes, chosenName) {
  const peeked = await Promise.all(
    (await sheetsOf(bytes)).map(async ({ name, read, peek = read }) => ({
      name,
      read,
      rows: (await peek(ROWS_TO_RECOGNISE)).map(({ line, cells }) => ({
        line,
        cells: cells.slice(0, LIMITS.importColumns),
      })),
    })),
  );
  const filled = peeked.filter(({ name, rows }) => rows.length || !name);
  const offered = filled.filter(({ name }) => !chosenName || !name || name === chosenName);
  if (filled.length && !offered.length) throw badInput({ sheet: 'The workbook has no such sheet.' });
  const sheet = offered.length > 1 ? likeliestOf(kind, offered) : offered[0];
  const rows = await sheet?.read(MOST_LINES);
  if (!rows?.length) throw unreadable('This file is empty. Choose the one that holds the list.');
  return { sheets: filled.flatMap(({ name }) => name ?? []), sheet: sheet.name, rows };
}

// The same file comes again with each corrected column, and then for the import itself.
const latestSheet = memoizeOne(sheetToRead, isDeepStrictEqual);

/** Everything about a file that can be told without the station's records. `cells` is each row as it was written. */
export async function readFile({ kind, bytes, choices, station, withCells }) {
  const { sheets, sheet, rows } = await latestSheet(kind, Buffer.from(bytes), choices.sheet);
  if (rows.length >= MOST_LINES) throw tooManyRows();
  if (rows.some(({ cells }) => cells.length > LIMITS.importColumns)) throw tooManyColumns();
  const table = tableIn(kind, rows, choices);
  if (table.rows.length > LIMITS.importRows) throw tooManyRows();

  const firstLines = rows
    .filter(({ line }, index) => index < 15 || line === table.headerLine)
    .map(({ line, cells }) => ({ line, text: shortened(cells.filter(Boolean).join(' · '), 60) }));
  return {
    sheets,
    sheet,
    firstLines,
    ...table,
    ...readTable(kind, table, choices, station),
    cells: withCells && table.rows.map(({ cells }) => cells),
  };
}
