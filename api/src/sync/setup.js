import { can } from '@tallyshed/domain/permissions';
import { LIST_KINDS } from '@tallyshed/domain/vocabulary';
import { sql } from 'kysely';
import { groupedBy } from '../db/rows.js';
import { readListItems } from '../station/lists.js';
import { readStation } from '../station/profile.js';
import { readBlocks } from '../station/yardBlocks.js';
import { firmsSeenBy } from '../users/firms.js';

const PROGRESS = sql`select
  exists (select from tariffs) as has_tariff,
  (select count(*) > 1 from users) as has_team,
  exists (select from containers where opening is not null) as has_opening_stock`;

/** The set-up that an app keeps for working offline. A CHA gets only the profile and their own firm. */
export async function setupFor(call) {
  const { db, user } = call;
  const isStaff = can(user, 'seeWholeStation');
  const itemsOf = groupedBy('kind', isStaff ? (await readListItems(db)).filter((item) => !item.retired) : []);
  return {
    station: await readStation(db),
    firms: await firmsSeenBy(call),
    blocks: isStaff ? await readBlocks(db) : [],
    lists: Object.fromEntries(
      Object.keys(LIST_KINDS).map((kind) => [kind, itemsOf(kind).map(({ name }) => name)]),
    ),
    progress: can(user, 'administer') ? (await PROGRESS.execute(db)).rows[0] : {},
  };
}
