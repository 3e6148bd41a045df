import { sql } from 'kysely';
import { vi } from 'vitest';

/** The text of every row, by table. */
export async function contentsOf(db, except = []) {
  const tables = (await db.introspection.getTables()).map(({ name }) => name);
  const contents = {};
  for (const table of tables.filter((name) => !except.includes(name))) {
    const { rows } = await sql`select kept::text from ${sql.table(table)} kept order by 1`.execute(db);
    contents[table] = rows.map(({ kept }) => kept);
  }
  return contents;
}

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
