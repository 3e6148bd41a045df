import { sql } from 'kysely';
import { jsonArrayFrom, jsonBuildObject } from 'kysely/helpers/postgres';
import { camelCaseColumns, inIso } from './values.js';

/** A round trip costs more than a short list does, so a record's lists can come with it, in one JSON column. */

const mapValues = (record, change) =>
  Object.fromEntries(Object.entries(record).map(([name, value]) => [name, change(value)]));

/** The column that holds the rows of each of `{ name: query }`. */
export const packLists = (queries) => jsonBuildObject(mapValues(queries, jsonArrayFrom));

/** Selects a decimal for such a list, where JSON would otherwise turn it into a float. */
export const asText = (column) => sql`${sql.ref(column)}::text`.as(column);

/** The rows as their queries would have given them. An instant is known by its name: `at`, or `somethingAt`. */
export const unpackLists = (lists) =>
  mapValues(lists, (packed) => {
    const rows = camelCaseColumns.renamed(packed);
    for (const field of Object.keys(rows[0] ?? {}).filter((name) => /^at$|At$/.test(name))) {
      for (const row of rows) row[field] &&= inIso(row[field]);
    }
    return rows;
  });
