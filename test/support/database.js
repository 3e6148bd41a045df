import { sql } from 'kysely';
import { vi } from 'vitest';

async function byTable(db, summary, except = []) {
  const { rows: tables } =
    await sql`select tablename from pg_tables where schemaname = 'public' and tablename <> all(${except})`.execute(
      db,
    );
  const each = tables.map(
    ({ tablename }) => sql`select ${tablename} as name, ${summary} as kept from ${sql.table(tablename)} kept`,
  );
  const { rows } = await sql.join(each, sql` union all `).execute(db);
  return Object.fromEntries(rows.map(({ name, kept }) => [name, kept]));
}

/** The text of every row, by table. */
export const contentsOf = (db) => byTable(db, sql`coalesce(array_agg(kept::text), '{}')`);

/** Differs after any insert, update or delete, other than a session's last use and a sign-in's tries. */
export const fingerprintOf = (db) => byTable(db, sql`sum(xmin::text::bigint)`, ['sessions', 'sign_ins']);

/** Changes a box in a transaction that stays open, and so keeps its lock, until `commit`. */
export async function slowChangeOf(db, box, columns) {
  const transaction = await db.startTransaction().execute();
  await transaction.updateTable('containers').set(columns).where('id', '=', box.id).execute();
  const waiting = sql`select pid from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;
  return {
    someoneWaits: () =>
      vi.waitUntil(async () => (await waiting.execute(db)).rows.length, { timeout: 20_000 }),
    commit: () => transaction.commit().execute(),
  };
}
