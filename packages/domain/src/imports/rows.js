import { unitOf } from './amounts.js';
import { isFilled, quoted, saysUnknown } from './cells.js';
import { FIELDS } from './fields.js';
import { fieldsOf, IMPORT_KINDS } from './kinds.js';
import { READERS } from './readers.js';

const PARTS = Object.values(FIELDS).flatMap(({ parts = [] }) => parts);

// On a package, "NIL" is a mark like "N/M".
const isGiven = (field, cell) => isFilled(cell) || (field === 'marks' && /^(nil|none)$/i.test(cell));

// A name goes on gate passes and invoices, so one whose letters an earlier program spoiled is not saved.
const GARBLED = /\ufffd|[ÂÃ][\xa1-\xbf]|â€/;

/** Reads one field of any row: from its column and those beside it, else from the value set for all rows. */
function fieldReader(kind, field, { columns }, { defaults = {}, wayByField, ...station }) {
  const { type, parts = [] } = FIELDS[field];
  const indexOf = (name) => columns.findIndex((column) => column.field === name);
  const [index, ...partIndexes] = [field, ...parts].map(indexOf);
  if (index < 0 && !defaults[field]) return null;

  const read = READERS[type]({
    ...station,
    type,
    heading: columns[index]?.heading ?? '',
    way: wayByField[field],
  });
  // An unknown amount must not pass for none: its storage days would be billed again.
  const mustBeKnown = IMPORT_KINDS[kind].required.includes(field) || type === 'count' || type === 'money';
  return (cells) => {
    const own = cells[index] ?? '';
    const cell = isGiven(field, own) ? own : defaults[field] || '';
    if (cell === '')
      return mustBeKnown && saysUnknown(own)
        ? { problem: `${quoted(own)} is not a value. Fill this in.`, blank: true }
        : {};
    if (GARBLED.test(cell))
      return {
        problem: `${quoted(cell)} has garbled letters. Correct them, and save the list as XLSX or CSV UTF-8.`,
      };
    const beside = partIndexes.map((part) => cells[part]).filter(isFilled);
    return read(beside.length ? [cell, ...beside].join(' ') : cell);
  };
}

/** What could be read of each row, as `{ line, values, problems }`. */
export function readRows(kind, table, context) {
  const readers = fieldsOf(kind)
    .filter((field) => !PARTS.includes(field))
    .map((field) => [field, fieldReader(kind, field, table, context)])
    .filter(([, read]) => read);
  const readNumber = readers.find(([field]) => field === 'number')?.[1];
  const isOfBox = table.columns.map(({ field }) => IMPORT_KINDS[kind].ofBox.includes(field));
  const packagesAt = table.columns.findIndex(({ field }) => field === 'packages');

  const firstRows = new Map();
  function withBoxDetails(cells) {
    const number = readNumber?.(cells).value;
    const first = firstRows.get(number);
    if (number && !first) firstRows.set(number, cells);
    return first
      ? isOfBox.map((is, index) => (is && (cells[index] ?? '') === '' ? first : cells)[index])
      : cells;
  }

  return table.rows.map((row) => {
    const cells = withBoxDetails(row.cells);
    const [values, problems] = [{}, []];
    for (const [field, read] of readers) {
      const { value, problem, ...more } = read(cells);
      if (problem) problems.push({ field, message: problem, ...more });
      else if (value !== undefined) values[field] = value;
    }
    const countedIn = values.packages && unitOf(cells[packagesAt]);
    if (countedIn && (!values.packageType || values.packageType === context.defaults?.packageType))
      values.packageType = countedIn;
    const reason = context.reasons?.[values.number];
    if (reason) values.checkDigitReason = reason;
    return { line: row.line, values, problems };
  });
}
