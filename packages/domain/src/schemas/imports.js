import * as z from 'zod';
import { FIELDS } from '../imports/fields.js';
import { DATE_ORDERS, DECIMAL_MARKS, IMPORT_KINDS } from '../imports/kinds.js';
import { LIMITS } from '../limits.js';
import { manifestLine } from './cargo.js';
import { containerFields } from './containers.js';
import { newCustomsEntry } from './customs.js';
import {
  across,
  flag,
  id,
  instant,
  listOf,
  oneOf,
  optionalText,
  orBlank,
  reason,
  text,
  wholeNumber,
} from './fields.js';

export const openingBalance = z.object({
  gateInAt: instant,
  yardSlot: optionalText(200),
  daysBilled: wholeNumber(0, LIMITS.storageDays).default(0),
  settled: flag.default(false),
  destuffedAt: instant.optional(),
  gateOutAt: instant.optional(),
});

const NO_ID_YET = '00000000-0000-0000-0000-000000000000';

/** The customs form's own rules, for a row whose box is not saved yet. */
export const openingEntry = z
  .preprocess(
    (row) => ({ dutyAmount: '0', ...row, status: row.customsStatus, containerId: NO_ID_YET }),
    newCustomsEntry,
  )
  .transform(({ containerId, status, ...entry }) => entry);

/** A multipart field is text, so anything more comes as JSON. */
const asJson = (schema) =>
  z
    .string()
    .transform((written, context) => {
      try {
        return JSON.parse(written);
      } catch {
        context.addIssue('This must be JSON.');
        return z.NEVER;
      }
    })
    .pipe(schema);

const line = wholeNumber(0, 2 ** 31 - 1);

const columns = listOf(oneOf(FIELDS).nullable(), LIMITS.importColumns, 'columns').refine(
  (fields) => fields.every((field, index) => !field || fields.indexOf(field) === index),
  'Give each field one column.',
);

/** What a person may say about a file, to overrule the reader's guesses. */
export const importChoices = z
  .object({
    containerId: id,
    sheet: z.string().max(200),
    headerLine: asJson(line),
    columns: asJson(columns),
    dateOrder: oneOf(DATE_ORDERS),
    decimalMark: oneOf(DECIMAL_MARKS),
    defaults: asJson(z.partialRecord(oneOf(FIELDS), optionalText(500))),
    reasons: asJson(z.record(z.string().length(11), reason)),
    lines: asJson(listOf(line, LIMITS.importRows, 'lines')),
    progressId: id,
  })
  .partial();

const SETTABLE = { ...manifestLine.shape, ...containerFields.shape, settled: text() };

/** The step that confirms a preview's columns: its questions answered, and each value that has no column set. */
export function columnsForm(kind, preview) {
  const { settable, required } = IMPORT_KINDS[kind];
  // "12 CTNS" gives the package type with no column of its own.
  const isImplied = (field) =>
    field === 'packageType' && preview.rows.some(({ values }) => values.packageType);
  return z
    .looseObject(Object.fromEntries(settable.map((field) => [field, orBlank(SETTABLE[field])])))
    .check(
      ...settable
        .filter((field) => required.includes(field) && !isImplied(field))
        .map((field) =>
          across(
            field,
            'Set this, or choose its column.',
            (form) => form[field] || form.columns.includes(field),
          ),
        ),
      ...preview.questions.map(({ name, field }) =>
        across(name, 'Choose one.', (form) => form[name] || !form.columns.includes(field)),
      ),
    );
}
