import { sql } from 'kysely';
import * as z from 'zod';
import { badInput } from '../http/errors.js';

export const writeCursor = (position) => Buffer.from(JSON.stringify(position)).toString('base64url');

/** The position that a cursor holds, or undefined if it is not one of ours. */
export function readCursor(cursor, schema) {
  try {
    return schema.parse(JSON.parse(Buffer.from(cursor, 'base64url')));
  } catch {
    return undefined;
  }
}

/**
 * A sort order that pages by position, so that the last page costs the same as the first.
 * `keys` maps each column, ending with a unique one, to the schema of its values.
 */
export function keyset(direction, keys) {
  const columns = Object.keys(keys);
  const position = z.tuple(Object.values(keys));
  const row = sql.join(columns.map((column) => sql.ref(column)));

  async function pageOf(query, { cursor, limit }) {
    let page = columns.reduce((sorted, column) => sorted.orderBy(column, direction), query).limit(limit + 1);
    if (cursor) {
      const after = readCursor(cursor, position);
      if (!after) throw badInput({ cursor: 'Use the nextCursor of the page before.' });
      page = page.where(sql`(${row})`, direction === 'asc' ? '>' : '<', sql`(${sql.join(after)})`);
    }
    const rows = await page.execute();
    const items = rows.slice(0, limit);
    const end = rows.length > limit && columns.map((column) => items.at(-1)[column.split('.').pop()]);
    return { items, nextCursor: end ? writeCursor(end) : null };
  }

  /** Every row, a page at a time, holding no connection while a slow reader catches up. */
  async function* rowsOf(query) {
    let cursor;
    do {
      const page = await pageOf(query, { cursor, limit: 1000 });
      yield* page.items;
      cursor = page.nextCursor;
    } while (cursor);
  }

  return { pageOf, rowsOf };
}

export const wholeList = (items) => ({ items, nextCursor: null });
