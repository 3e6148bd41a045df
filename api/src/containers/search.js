import { searchKeyOf } from '@tallyshed/domain/search';
import { sql } from 'kysely';

const TRIGRAM = 3;
const SAMPLE = { visits: 2000, common: 12 };

/** PostgreSQL keys the typed text as it keys the rows: JavaScript has other capitals for some letters, such as ß. */
const keyed = (text) => sql`upper(regexp_replace(${text}, '[\\s-]', '', 'g'))`;

async function isCommon(db, matches) {
  const latest = db.selectFrom('containers').select('searchKey').orderBy('id', 'desc').limit(SAMPLE.visits);
  const found = await db
    .selectFrom(latest.as('containers'))
    .select('searchKey')
    .where(matches)
    .limit(SAMPLE.common)
    .execute();
  return found.length === SAMPLE.common;
}

/**
 * Narrows a query to the visits that hold the typed text. The trigram index cannot find one or two characters. Common
 * ones soon fill a page without it, and rare ones are sent to an index of their own.
 */
export async function searchFor(db, typed) {
  const { length } = searchKeyOf(typed ?? '');
  if (!length) return (query) => query;
  const matches = sql`containers.search_key like ${keyed(`%${typed.replace(/[\\%_]/g, '\\$&')}%`)}`;
  if (length >= TRIGRAM || (await isCommon(db, matches))) return (query) => query.where(matches);
  // Worded as that index is. It leaves out open visits, so that a movement does not pay to update it.
  const indexed = sql`(closed_at is null or (closed_at is not null and short_pieces(search_key) @> array[${keyed(typed)}]))`;
  return (query) => query.where(matches).where(indexed);
}
