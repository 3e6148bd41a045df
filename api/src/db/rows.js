import { sql } from 'kysely';
import { notFound } from '../http/errors.js';

// Version 7 ids rise with time, so new rows share index pages however large a table grows.
export { v7 as newId } from 'uuid';

/** The one row of a query, or "Not found." */
export const found = (query) => query.executeTakeFirstOrThrow(notFound);

/** The same for rows that are already read. */
export function firstOf([row]) {
  if (!row) throw notFound();
  return row;
}

export const isAnyOf = (column, ids) => sql`${sql.ref(column)} = any(${ids}::uuid[])`;

export const pick = (record, fields) => Object.fromEntries(fields.map((field) => [field, record[field]]));

/** Inserts any number of rows, within PostgreSQL's limit on a statement's parameters. */
export async function insertAll(db, table, rows) {
  for (let start = 0; start < rows.length; start += 1000) {
    await db
      .insertInto(table)
      .values(rows.slice(start, start + 1000))
      .execute();
  }
}

export const insertOne = (db, table, row) =>
  db.insertInto(table).values(row).returningAll().executeTakeFirstOrThrow();

/** Saves an edit to a locked record, and counts it in the record's version. */
export const saveEdit = (db, table, { id, version }, edits) =>
  found(
    db
      .updateTable(table)
      .set({ ...edits, version: version + 1 })
      .where('id', '=', id)
      .returningAll(),
  );

/** Rows grouped by a field, as a look-up that gives an empty list for any other value. */
export function groupedBy(field, rows) {
  const groups = new Map();
  for (const row of rows) {
    if (groups.has(row[field])) groups.get(row[field]).push(row);
    else groups.set(row[field], [row]);
  }
  return (value) => groups.get(value) ?? [];
}

/** A table's rows, whole or just `columns`, each with the name of the user who made it. */
export const withAuthor = (db, table, columns) =>
  db
    .selectFrom(table)
    .$call((rows) => (columns ? rows.select(columns) : rows.selectAll(table)))
    .select(sql`(select name from users where users.id = ${sql.ref(`${table}.userId`)})`.as('userName'));
