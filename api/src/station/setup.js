import { sql } from 'kysely';
import { audit } from '../audit/record.js';

/** Set-up changes take turns, which keeps rules across records, such as "one admin remains", simple. */
export const lockSetup = (db) => db.selectFrom('station').selectAll().forUpdate().executeTakeFirstOrThrow();

/** Makes every app fetch the set-up again on its next refresh. */
export const announceSetup = (db) =>
  db
    .updateTable('station')
    .set({ setupRevision: sql`setup_revision + 1` })
    .execute();

export async function auditSetup(call, ...events) {
  await announceSetup(call.db);
  await audit(call, ...events);
}
