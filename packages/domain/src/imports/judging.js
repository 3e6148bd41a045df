import { keyOf } from './cells.js';

/** Passes `input` through a form's schema. A field that could not be read keeps its own, closer problem. */
export function checked(row, schema, input = row.values) {
  const { data, error } = schema.safeParse(input);
  const problems = [...row.problems];
  for (const { path, message } of error?.issues ?? []) {
    const [field] = path;
    if (!problems.some((problem) => problem.field === field))
      problems.push({ field, message, ...(input[field] === undefined && { blank: true }) });
  }
  return { ...row, values: { ...row.values, ...data }, problems };
}

export const ready = (row, note) => ({ ...row, state: 'READY', note });

export const there = (row, note) => ({ ...row, state: 'THERE', note });

export const needingAttention = (row, ...problems) => ({
  ...row,
  state: 'ATTENTION',
  problems: [...row.problems, ...problems],
});

const sameness = (value) => (typeof value === 'string' ? keyOf(value) : value);

/** A problem for each of `fields` in which a row contradicts an earlier row of its box. */
export const contradictionsOf = (row, earlier, fields) =>
  fields
    .filter((field) => sameness(row.values[field]) !== sameness(earlier.values[field]))
    .map((field) => ({ field, message: `Line ${earlier.line} says otherwise about the same box.` }));

/** What tells one line of goods from another, whatever its counts. */
export const goodsKeyOf = (line) =>
  [line.houseBl, line.consignee, line.marks, line.description, line.packageType].map(keyOf).join();
