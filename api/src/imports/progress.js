import { sql } from 'kysely';

/**
 * An import is one transaction, whose rows nobody else can count. So it shows its progress in its connection's name,
 * which every copy of the server can read and which ends with the transaction.
 */
const labelOf = (progressId) => `tallyshed ${progressId} `;

export async function reportProgress({ db, body }, saved) {
  if (body.progressId)
    await sql`select set_config('application_name', ${labelOf(body.progressId) + saved}, true)`.execute(db);
}

export async function readProgress({ db, params }) {
  const label = labelOf(params.id);
  const { rows } = await sql`
    select application_name from pg_stat_activity where starts_with(application_name, ${label})`.execute(db);
  return { running: rows.length > 0, saved: Number(rows[0]?.applicationName.slice(label.length) ?? 0) };
}
