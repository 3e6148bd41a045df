import { FIELDS } from '@tallyshed/domain/imports/fields';
import { ROW_STATES } from '@tallyshed/domain/imports/kinds';
import * as z from 'zod';

const [text, count] = [z.string(), z.int()];
const field = z.enum(Object.keys(FIELDS));
const state = z.enum(Object.keys(ROW_STATES));

export const preview = z
  .object({
    sheets: z.array(text),
    sheet: text.nullable(),
    firstLines: z.array(z.object({ line: count, text })),
    headerLine: count,
    columns: z.array(z.object({ heading: text, field: field.nullable(), samples: z.array(text) })),
    questions: z.array(
      z.object({
        name: z.enum(['dateOrder', 'decimalMark']),
        field,
        line: count,
        written: text,
        choices: z.record(text, text),
        answer: text.nullable(),
      }),
    ),
    skipped: z.array(z.object({ line: count, why: text, text })),
    counts: z.record(state, count),
    rows: z.array(
      z.object({
        line: count,
        state,
        values: z.looseObject({}),
        problems: z.array(
          z.object({ field: field.optional(), message: text, blank: z.boolean().optional() }),
        ),
        note: text.optional(),
      }),
    ),
  })
  .meta({ id: 'ImportPreview' });

export const outcome = z.object({ imported: count, leftOut: count, containers: count, lines: count });

export const progress = z.object({ running: z.boolean(), saved: count });
