import { tidyNumber } from '../containerNumber.js';
import { inKilograms, kilogramsPer, unitOf } from './amounts.js';
import { containerNumbersIn, isDitto, keyOf, quoted, textOf } from './cells.js';
import { FORMATS, readingsOf } from './formats.js';
import { wordsOf } from './headings.js';
import { readSizeType } from './sizeType.js';
import { conditionNamed, customsStateOf, isSettledBy, loadTypeOf } from './tradeWords.js';

const problemWith = (cell, words) => ({ problem: `${quoted(cell)} ${words}` });

const oneOf = (valueOf, choices) => () => (cell) =>
  valueOf(cell) === undefined ? problemWith(cell, `is not ${choices}.`) : { value: valueOf(cell) };

/** A list repeats a few dates, sizes and firms thousands of times. */
function remembering(read) {
  const known = new Map();
  return (cell) => known.get(cell) ?? known.set(cell, read(cell)).get(cell);
}

function formatted(format, whyNot, finish) {
  return (column) =>
    remembering((cell) => {
      const readings = readingsOf(format, column.type, cell, column.way);
      if (readings.length > 1)
        return problemWith(cell, `could be ${readings.map(format.inWords).join(' or ')}.`);
      return readings.length ? finish(readings[0], cell, column) : whyNot(cell);
    });
}

const notDate = (cell) => problemWith(cell, 'is not a date. Write it like 2027-01-07 or 7 Jan 2027 14:30.');

function notAmount(cell) {
  if (isDitto(cell)) return { problem: 'This cell is shared with the line above. Give each line its own.' };
  const isTwo = /\d([\s/+&;-]+|, )\d/.test(cell);
  return problemWith(cell, isTwo ? 'holds two numbers where one belongs.' : 'is not a number, 0 or more.');
}

const moment = (finish) => formatted(FORMATS.dateOrder, notDate, finish);
const amount = (finish) => formatted(FORMATS.decimalMark, notAmount, finish);

function weight(column) {
  const perInHeading = kilogramsPer(wordsOf(column.heading)) ?? '1';
  return amount((number, cell) => {
    const per = unitOf(cell) ? kilogramsPer(unitOf(cell)) : perInHeading;
    return per ? { value: inKilograms(number, per) } : problemWith(cell, 'is not in kg, tonnes or pounds.');
  })(column);
}

const firmKeyOf = (name) =>
  keyOf(String(name).replace(/^m\/s\b|\b(and|pvt|private|ltd|limited|llp|llc|inc)\b/gi, ''));

/** A firm sees its boxes, so a name must fit exactly one, and a near miss fits none. */
function firm({ firms }) {
  const known = firms.map((each) => ({ ...each, keys: [each.id, each.name, each.licenceNo].map(firmKeyOf) }));
  return remembering((cell) => {
    const key = firmKeyOf(cell);
    const named = known.filter(({ keys, active }) => active && keys.includes(key));
    if (named.length === 1) return { value: named[0].id };
    if (named.length) return problemWith(cell, 'is the name of several firms. Use the licence number.');
    return key === 'SELF'
      ? {}
      : problemWith(cell, 'is not an active firm. Add it, or leave this column out.');
  });
}

/** For each type of field: given its column, the function that reads a cell as `{ value }` or `{ problem }`. */
export const READERS = {
  text: () => (cell) => ({ value: textOf(cell) }),
  slot: () => (cell) => ({ value: textOf(cell).toUpperCase() }),
  reference: () => (cell) =>
    /^\d([.,]\d+)?E\+\d+$/i.test(cell)
      ? problemWith(cell, 'was rounded by the spreadsheet. Format the column as text and type it again.')
      : { value: textOf(cell) },
  containerNumber: () => (cell) =>
    containerNumbersIn(cell).length > 1
      ? problemWith(cell, 'holds more than one number. Give each box its own row.')
      : { value: tidyNumber(textOf(cell).replace(/[./]/g, '')) },
  sizeType: () => remembering(readSizeType),
  loadType: oneOf(loadTypeOf, 'FCL or LCL'),
  customsStatus: oneOf(customsStateOf, 'Pending, Filed, Assessed, Duty paid, Out of charge or Held'),
  settled: oneOf(isSettledBy, 'Yes or No'),
  condition: oneOf(conditionNamed, 'Good, Damaged or Short'),
  date: moment((read) => ({ value: read.slice(0, 10) })),
  instant: moment((read, _, { time }) => ({
    value: read.length > 16 ? new Date(read).toISOString() : time.instantOf(read),
  })),
  count: amount((number) => ({ value: Number(number) })),
  money: amount((number) => ({ value: number })),
  weight,
  firm,
};
