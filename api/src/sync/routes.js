import { firmScopeOf } from '@tallyshed/domain/permissions';
import { sql } from 'kysely';
import * as z from 'zod';
import { hashOf } from '../auth/secrets.js';
import { withLines } from '../cargo/lines.js';
import { containersSeenBy, visitsSeenBy } from '../containers/visits.js';
import { readCursor, writeCursor } from '../db/paging.js';
import { isAnyOf } from '../db/rows.js';
import * as replies from '../http/replies.js';
import { timeAt } from '../station/profile.js';
import { setupFor } from './setup.js';

// Small enough to arrive within the app's 15 s on a weak signal.
const PAGE = 250;

/**
 * A cursor holds the database snapshot that its app has seen. A change is news when that snapshot could not see it,
 * however late it committed. Transaction ids mean nothing after a restore, so a cursor is signed for one run of one
 * database, and for one role and firm; any other starts afresh.
 */
const PRESENT = sql`select
  pg_current_snapshot()::text as snapshot,
  concat(pg_postmaster_start_time(), station.tableoid) as database_run,
  setup_revision, time_zone
  from station`;

function cursorsFor(call, { databaseRun }) {
  const { role, chaFirmId } = call.user;
  const signed = (position) => `${position}.${hashOf(call, [position, databaseRun, role, chaFirmId].join())}`;
  return {
    write: (position) => signed(writeCursor(position)),
    read(cursor = '') {
      const [position] = cursor.split('.');
      return cursor === signed(position) ? readCursor(position, z.any()) : {};
    },
  };
}

const idsSeenBy = (call) => containersSeenBy(call).select('id');

const stampedBetween = (stamp, since, upTo) =>
  sql`changed_xid >= pg_snapshot_xmin(${since}) and ${sql.ref(stamp)} < pg_snapshot_xmax(${upTo})
    and not pg_visible_in_snapshot(${sql.ref(stamp)}, ${since})`;

/** The ids that changed. A CHA also hears that a box has left their firm, and nothing of it afterwards. */
function changedIds(call, since, upTo) {
  const changed = idsSeenBy(call).where(stampedBetween('changedXid', since, upTo));
  const firm = firmScopeOf(call.user);
  if (firm === undefined) return changed;
  return changed.union(
    call.db
      .selectFrom('containers')
      .select('id')
      .where(sql`${firm} = any(former_firm_ids)`)
      .where(stampedBetween('reassignedXid', since, upTo)),
  );
}

async function pageOfIds({ db }, news, after) {
  const rows = await db
    // Materialised, or the planner may walk years of ids in order to save sorting a few.
    .with(
      (cte) => cte('news').materialized(),
      () => news,
    )
    .selectFrom('news')
    .select('id')
    .$if(Boolean(after), (query) => query.where('id', '>', after))
    .orderBy('id')
    .limit(PAGE)
    .execute();
  return rows.map(({ id }) => id);
}

async function refresh(call) {
  const { db, user, now } = call;
  const [present] = (await PRESENT.execute(db)).rows;
  const cursors = cursorsFor(call, present);
  const { since, upTo = present.snapshot, after, setup: setupSeen } = cursors.read(call.query.cursor);

  const time = timeAt(present);
  const isWorking = sql`(closed_at is null or (closed_at >= ${time.startOfDay(time.dayOf(now))} and withdrawn_at is null))`;
  const news = since ? changedIds(call, since, present.snapshot) : idsSeenBy(call).where(isWorking);
  const ids = await pageOfIds(call, news, after);
  const visits = ids.length
    ? await visitsSeenBy(call).where(isAnyOf('id', ids)).where(isWorking).execute()
    : [];
  const kept = new Set(visits.map(({ id }) => id));

  const more = ids.length === PAGE;
  // The set-up's table of clock changes moves on each year.
  const setup = `${present.setupRevision} ${now.slice(0, 4)}`;
  return {
    cursor: cursors.write(more ? { since, upTo, after: ids.at(-1), setup } : { since: upTo, setup }),
    whole: !since,
    more,
    now,
    user,
    setup: setup === setupSeen ? undefined : await setupFor(call),
    visits: await withLines(db, visits),
    goneIds: since ? ids.filter((id) => !kept.has(id)) : [],
  };
}

export function refreshRoutes(api) {
  const query = z.object({ cursor: z.string().max(8000).optional() });
  const summary = 'The open visits and those closed today, or what changed since a cursor';
  api.get('/refresh', { may: 'seeContainers', summary, query, reply: replies.refresh }, refresh);
}
