import { dateInWords } from '../stationTime.js';
import { readAmount } from './amounts.js';
import { shortened } from './cells.js';
import { readMoment } from './dates.js';
import { FIELDS } from './fields.js';
import { DATE_ORDERS, DECIMAL_MARKS } from './kinds.js';

/** The two things that a cell may not tell by itself. */
export const FORMATS = {
  dateOrder: {
    types: ['date', 'instant'],
    ways: Object.keys(DATE_ORDERS),
    read: readMoment,
    inWords: (moment) => dateInWords(moment.slice(0, 10)),
    namedBy: (heading) =>
      (/dd\W?mm\W?yy/i.test(heading) && 'DMY') || (/mm\W?dd\W?yy/i.test(heading) && 'MDY'),
  },
  decimalMark: {
    types: ['count', 'weight', 'money'],
    ways: Object.keys(DECIMAL_MARKS),
    read: readAmount,
    inWords: (amount) => String(Number(amount)),
  },
};

/** The different things that a cell may mean. A count of 1,200 can only be whole. */
export function readingsOf({ ways, read }, type, cell, way) {
  if (way) return [read(cell, way)].filter(Boolean);
  const readings = [...new Set(ways.map((each) => read(cell, each)))].filter(Boolean);
  return type === 'count' && readings.length > 1 ? readings.filter((count) => count % 1 === 0) : readings;
}

/** The ways that a column's cells insist on, and its first cell that could be read both ways. */
function evidenceOf(format, { field, heading, index }, rows) {
  const ways = new Set([format.namedBy?.(heading)].filter(Boolean));
  const seen = new Set(['']);
  let doubt;
  for (const { line, cells } of rows) {
    const cell = cells[index] ?? '';
    if (seen.has(cell)) continue;
    seen.add(cell);
    const possible = format.ways.filter((way) => format.read(cell, way));
    if (possible.length === 1) ways.add(possible[0]);
    else if (!doubt && readingsOf(format, FIELDS[field].type, cell).length > 1) doubt = { line, cell };
  }
  return { field, ways: [...ways], doubt };
}

const theOnly = (ways) => (new Set(ways).size === 1 ? ways[0] : null);

/**
 * How each column is written: as the person answered, else as it shows itself, else as the list's other columns do.
 * There is one question for each format that leaves a cell in doubt. Its `answer` is null until it is settled.
 */
export function formatsOf(table, answers) {
  const [wayByField, questions] = [{}, []];
  for (const [name, format] of Object.entries(FORMATS)) {
    const evidence = table.columns
      .map((column, index) => ({ ...column, index }))
      .filter(({ field }) => format.types.includes(FIELDS[field]?.type))
      .map((column) => evidenceOf(format, column, table.rows));
    const ofList = evidence.flatMap(({ ways }) => ways);
    for (const { field, ways } of evidence)
      wayByField[field] = answers[name] ?? theOnly(ways.length ? ways : ofList);

    const doubtful = evidence.filter(({ doubt }) => doubt);
    const { field, doubt } = doubtful.find((column) => !wayByField[column.field]) ?? doubtful[0] ?? {};
    if (!doubt) continue;
    const choices = format.ways.map((way) => [way, format.inWords(format.read(doubt.cell, way))]);
    questions.push({
      name,
      field,
      line: doubt.line,
      written: shortened(doubt.cell),
      choices: Object.fromEntries(choices),
      answer: wayByField[field],
    });
  }
  return { wayByField, questions };
}
