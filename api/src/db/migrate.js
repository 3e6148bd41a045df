import { readdir, readFile } from 'node:fs/promises';
import { Migrator, sql } from 'kysely';

const FOLDER = new URL('../../migrations/', import.meta.url);

const migrationOf = (file) => ({
  up: async (db) => sql.raw(await readFile(new URL(file, FOLDER), 'utf8')).execute(db),
});

/** Kysely's migrator holds a database lock, so server copies can start together. */
export async function migrate(db) {
  const files = (await readdir(FOLDER)).filter((file) => file.endsWith('.sql'));
  const migrations = Object.fromEntries(files.map((file) => [file.replace('.sql', ''), migrationOf(file)]));
  const { error } = await new Migrator({
    db,
    provider: { getMigrations: async () => migrations },
  }).migrateToLatest();
  if (error) throw error;
}
