import { timingRefusal } from '../elapsed.js';
import { LIMITS } from '../limits.js';
import { tallyLine } from '../schemas/cargo.js';
import { openingBalance, openingEntry } from '../schemas/imports.js';
import { counted } from '../words.js';
import { checked, contradictionsOf, goodsKeyOf, needingAttention, ready, there } from './judging.js';
import { NOT_CLEARED } from './tradeWords.js';
import { checkBox, FIXED_FOR_A_BOX, repeatOf, stillHere } from './vesselList.js';

const FIXED_FOR_A_STAY = [...FIXED_FOR_A_BOX, ...Object.keys(openingBalance.shape)];

/** What the list says outranks what its dates suggest. */
function customsStatusOf({ customsStatus, beNumber, outOfChargeDate }) {
  if (!customsStatus && outOfChargeDate) return 'OUT_OF_CHARGE';
  if (!customsStatus || customsStatus === NOT_CLEARED) return beNumber ? 'FILED' : null;
  return customsStatus;
}

function* problemsOfStay(values, { now, time }) {
  const { gateInAt, destuffedAt, gateOutAt, customsStatus, outOfChargeDate } = values;
  const steps = [
    ['gateInAt', {}],
    ['destuffedAt', { notBefore: gateInAt, step: 'the gate-in' }],
    ['gateOutAt', { notBefore: destuffedAt, step: 'the de-stuffing' }],
  ];
  for (const [field, after] of steps) {
    const untimely = values[field] && timingRefusal(values[field], { now, ...after });
    if (untimely) yield { field, message: untimely.message };
  }
  if (gateInAt && values.arrivalDate > time.dayOf(gateInAt))
    yield { field: 'arrivalDate', message: 'The vessel cannot arrive after the gate-in.' };
  if (!destuffedAt && values.warehouseLoc)
    yield { field: 'destuffedAt', message: 'Cargo in the shed needs the date when it was de-stuffed.' };
  else if (!destuffedAt && gateOutAt)
    yield { field: 'gateOutAt', message: 'A box that left loaded is not in stock.' };
  if (outOfChargeDate && !['OUT_OF_CHARGE', 'HELD'].includes(customsStatus))
    yield {
      field: 'customsStatus',
      message: 'This is not Out of charge, yet the row has an out-of-charge date.',
    };
  if (outOfChargeDate && outOfChargeDate > time.dayOf(now))
    yield { field: 'outOfChargeDate', message: 'This date has not come yet.' };
}

/** A date with no time reads as midnight, which must not put it before an earlier step of the same day. */
const notBefore = (earlier, instant, time) =>
  instant < earlier && instant === time.startOfDay(time.dayOf(earlier)) ? earlier : instant;

export function checkStandingBox(read, station) {
  const { time } = station;
  const { gateInAt } = read.values;
  const destuffedAt = notBefore(gateInAt, read.values.destuffedAt, time);
  const values = {
    ...read.values,
    arrivalDate: read.values.arrivalDate ?? (gateInAt && time.dayOf(gateInAt)),
    customsStatus: customsStatusOf(read.values),
    destuffedAt,
    gateOutAt: notBefore(destuffedAt, read.values.gateOutAt, time),
  };
  let row = checked(checkBox({ ...read, values }), openingBalance);
  if (values.customsStatus) row = checked(row, openingEntry);
  if (destuffedAt) row = checked(row, tallyLine, { condition: 'GOOD', ...values });

  const isNew = ({ field }) => !row.problems.some((problem) => problem.field === field);
  const problems = [...row.problems, ...[...problemsOfStay(row.values, station)].filter(isNew)];
  // The arrival date follows the gate-in, so a missing gate-in is one problem and not two.
  const isEcho = (problem) =>
    problem.field === 'arrivalDate' && !gateInAt && !read.problems.includes(problem);
  const nothingLeft = { field: 'packages', message: 'A line with no packages left is not in stock.' };
  return {
    ...row,
    problems: destuffedAt && values.packages === 0 ? [nothingLeft] : problems.filter((each) => !isEcho(each)),
  };
}

function judgeRecordedBox(rows, visit) {
  if (!visit.gateInAt) {
    const message = 'This box is recorded as not yet arrived. Record its movements, or withdraw it first.';
    return rows.map((row) => needingAttention(row, { field: 'number', message }));
  }
  const inShed = new Set(visit.cargoLines.map(goodsKeyOf));
  return rows.map((row) =>
    !row.values.destuffedAt || inShed.has(goodsKeyOf(row.values))
      ? there({ ...row, problems: [] }, 'Already in stock.')
      : needingAttention(row, {
          message: 'The box is already recorded, without this line. Add it on the box.',
        }),
  );
}

/** What the rows of one box get wrong together. */
function problemsAmong(row, sound, entries) {
  const { beNumber, destuffedAt } = row.values;
  if (destuffedAt && sound.length > LIMITS.tallyLines)
    return [{ message: `A box can have up to ${counted(LIMITS.tallyLines, 'line')}.` }];
  const problems = contradictionsOf(row, sound[0], FIXED_FOR_A_STAY);
  if (beNumber)
    return [
      ...problems,
      ...contradictionsOf(row, entries.get(beNumber), ['customsStatus', 'outOfChargeDate']),
    ];
  if (entries.size && [...entries.values()].every(({ values }) => values.customsStatus === 'OUT_OF_CHARGE')) {
    const message =
      'Other lines of this box are cleared, which would let this one out too. Give its bill of entry.';
    problems.push({ field: 'beNumber', message });
  }
  return problems;
}

/** A box comes in with all its rows or none, since a missing row could be the entry that holds it. */
function judgeBox(rows, visits) {
  const recorded = visits.find((visit) => visit.arrivalDate === rows[0].values.arrivalDate);
  if (recorded) return judgeRecordedBox(rows, recorded);
  const current = !rows[0].values.gateOutAt && visits.find((visit) => !visit.gateOutAt);
  if (current) return rows.map((row) => needingAttention(row, stillHere(current)));

  const sound = rows.filter((row) => !row.problems.length);
  const entries = new Map(
    sound.flatMap((row) => (row.values.beNumber ? [[row.values.beNumber, row]] : [])).reverse(),
  );
  const faulted = rows.map((row) =>
    needingAttention(
      row,
      ...(row.problems.length || rows.length === 1 ? [] : problemsAmong(row, sound, entries)),
    ),
  );
  const culprit = faulted.find((row) => row.problems.length);
  if (culprit) {
    const waiting = { message: `Line ${culprit.line}, of the same box, needs attention first.` };
    return faulted.map((row) => (row.problems.length ? row : needingAttention(row, waiting)));
  }
  const addsSomething = (row) =>
    row === rows[0] || row.values.destuffedAt || entries.get(row.values.beNumber) === row;
  return rows.map((row) => (addsSomething(row) ? ready(row) : repeatOf(row, rows[0])));
}

/** The rows of each box, in the order of the list. A row with no number stands alone. */
export function boxesOf(rows) {
  const boxes = new Map();
  for (const row of rows) {
    const key = row.values.number ?? row.line;
    if (boxes.has(key)) boxes.get(key).push(row);
    else boxes.set(key, [row]);
  }
  return [...boxes.values()];
}

/** `visitsOf(number)` gives the visits on record, with their cargo lines. */
export const judgeOpeningStock = (rows, { visitsOf }) =>
  boxesOf(rows)
    .flatMap((box) => judgeBox(box, visitsOf(box[0].values.number)))
    .sort((a, b) => a.line - b.line);
