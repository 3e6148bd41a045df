import { readAmount } from './amounts.js';
import { containerNumbersIn, isDitto, isFilled } from './cells.js';
import { readMoment } from './dates.js';
import { meaningsOf } from './headings.js';
import { fieldsOf, IMPORT_KINDS } from './kinds.js';
import { readSizeType } from './sizeType.js';
import { customsStateOf, isPackageType, loadTypeOf } from './tradeWords.js';

const isDate = (cell) => isNaN(cell) && (readMoment(cell, 'DMY') || readMoment(cell, 'MDY'));
const isAmount = (cell) => readAmount(cell, '.') || readAmount(cell, ',');
const isReference = (cell) => /^\S{0,30}\d{3}\S{0,30}$/.test(cell) && !isDate(cell);
const isWords = (cell) => /\p{L}{3}/u.test(cell);
const isBoxType = (cell) =>
  readSizeType(cell).value || readSizeType(`40 ${cell}`).value || /^(OT|FR|TK|tank|open|flat)\b/i.test(cell);

/** What each field's cells look like, the most telling first. */
const LOOKS = {
  number: (cell) => /^[A-Z]{3}U/i.test(containerNumbersIn(cell)[0] ?? ''),
  // "F" and "Full" also stand under Full/Empty, for any loaded box.
  loadType: (cell) => !/^f(ull)?$/i.test(cell) && loadTypeOf(cell),
  sizeType: (cell) => readSizeType(cell).value || /^(20|40|45)( ?ft|['’])?$/i.test(cell),
  boxType: isBoxType,
  height: (cell) => isBoxType(cell) || /^[89]\D*[56]\D*$/.test(cell),
  gateInAt: isDate,
  gateInTime: (cell) => readMoment(`2000-01-01 ${cell}`),
  arrivalDate: isDate,
  outOfChargeDate: isDate,
  customsStatus: customsStateOf,
  yardSlot: (cell) => /^\w+-\d\d?-\d\d?-\d$/.test(cell),
  packageType: isPackageType,
  packages: (cell) => /^[1-9]\d{0,4}( ?[a-z]+)?$/i.test(cell),
  weightKg: isAmount,
  vesselVoyage: (cell) => /^\p{L}[\p{L} ./]{3,60}[ ./]\w{0,4}\d\w{0,8}$/u.test(cell),
  blNumber: isReference,
  sealNo: isReference,
  houseBl: (cell) => isReference(cell) && !String(cell).includes('/'),
  marks: (cell) => /\p{L}/u.test(cell) && /[\d/]/.test(cell),
  consignee: isWords,
  description: isWords,
};

const UNMISTAKABLE = ['number', 'loadType'];
const BOX_GUESSES = [...UNMISTAKABLE, 'sizeType', 'boxType', 'gateInAt', 'arrivalDate', 'yardSlot'];
const PAPER_GUESSES = ['vesselVoyage', 'blNumber', 'sealNo', 'consignee'];
const GOODS_GUESSES = ['packageType', 'packages', 'weightKg', 'houseBl', 'marks', 'consignee', 'description'];

// Nothing that lets cargo out, such as a customs state, is ever guessed from a column's looks alone.
const guessesFor = (kind) =>
  kind === 'manifest' ? ['number', ...GOODS_GUESSES] : [...BOX_GUESSES, ...PAPER_GUESSES];

const looksLike = (field, cells) =>
  Boolean(LOOKS[field]) && cells.length > 0 && cells.filter(LOOKS[field]).length * 2 >= cells.length;

const isSerial = (cells) => cells.length > 1 && cells.every((cell, index) => Number(cell) === index + 1);

/** The first filled cells of each column. */
export function samplesOf(rows, width) {
  return Array.from({ length: width }, (_, index) => {
    const samples = [];
    for (const { cells } of rows) {
      const cell = cells[index];
      if (cell !== '' && isFilled(cell) && !isDitto(cell) && samples.push(cell) === 30) break;
    }
    return samples;
  });
}

function matchHeadings(fields, headings, samples) {
  const matched = samples.map(() => null);
  const claims = samples.flatMap((cells, index) =>
    meaningsOf(headings?.[index], fields)
      .map((meaning) => ({ ...meaning, index, fits: looksLike(meaning.field, cells) }))
      .filter(({ isLoose, fits }) => fits || !isLoose)
      // A column of "Cartons" under "Package" is not the count.
      .filter(({ field }) => field !== 'packages' || !cells.length || cells.some((cell) => /\d/.test(cell))),
  );
  const isEmpty = ({ index }) => samples[index].length === 0;
  for (const { field, index } of claims.sort((a, b) => isEmpty(a) - isEmpty(b) || a.rank - b.rank)) {
    if (!matched[index] && !matched.includes(field)) matched[index] = field;
  }

  // "Type" or "Gate-in time", with no size or date beside it, may hold the whole value.
  for (const [whole, part] of Object.entries({ sizeType: 'boxType', gateInAt: 'gateInTime' })) {
    const index = matched.indexOf(part);
    if (index >= 0 && !matched.includes(whole) && looksLike(whole, samples[index])) matched[index] = whole;
  }
  return matched;
}

/** The field that each column holds, or null: by its heading where there is one, else by what its cells look like. */
export function matchColumns(kind, headings, samples) {
  const fields = fieldsOf(kind);
  const matched = matchHeadings(fields, headings, samples);
  const isFree = (index) => !matched[index] && samples[index].length > 0 && !isSerial(samples[index]);
  const { required } = IMPORT_KINDS[kind];
  const unmatched = (wanted) => wanted.filter((field) => fields.includes(field) && !matched.includes(field));
  const freeColumns = () => [...matched.keys()].filter(isFree);
  for (const field of unmatched(guessesFor(kind))) {
    const isNeeded = required.includes(field);
    const free = freeColumns().filter((index) => !headings?.[index] || UNMISTAKABLE.includes(field));
    const mayGuess = headings
      ? isNeeded && (UNMISTAKABLE.includes(field) || field === 'sizeType')
      : isNeeded || BOX_GUESSES.includes(field) || free.length > unmatched(required).length;
    const index = mayGuess ? free.find((column) => looksLike(field, samples[column])) : undefined;
    if (index !== undefined) matched[index] = field;
    // Marks can be any words. The template puts them between the consignee and the description.
    else if (field === 'marks' && mayGuess && free.length) matched[free.at(-2) ?? free[0]] = field;
  }
  return matched;
}
