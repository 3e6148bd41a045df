import { addDays } from '@tallyshed/domain/stationTime';
import { STATUSES } from '@tallyshed/domain/vocabulary';
import { sql } from 'kysely';
import * as replies from '../http/replies.js';
import { THROUGH_GATE } from '../movements/routes.js';
import { readStationTime } from '../station/profile.js';

const DAYS = 14;

async function dashboard({ db, now }) {
  const time = await readStationTime(db);
  const dates = Array.from({ length: DAYS + 1 }, (_, index) => addDays(time.dayOf(now), index + 1 - DAYS));
  const midnights = dates.map(time.startOfDay);

  // Deliveries count for the same fortnight: years of them would dwarf every other bar.
  const statuses = sql`
    select status, count(*) from containers where closed_at is null and status <> 'DELIVERED' group by status
    union all select 'DELIVERED', count(*) from containers where delivered_at >= ${midnights[0]}`;
  const days = sql`
    select width_bucket(at, ${midnights}::timestamptz[]) - 1 as day,
      count(*) filter (where type = 'GATE_IN') as gate_in, count(*) filter (where type = 'GATE_OUT') as gate_out
    from movements where ${THROUGH_GATE} and at >= ${midnights[0]} group by day`;
  const [counts, passed] = (await Promise.all([statuses.execute(db), days.execute(db)])).map(
    ({ rows }) => rows,
  );

  return {
    byStatus: Object.keys(STATUSES).map((status) => ({
      status,
      count: counts.find((row) => row.status === status)?.count ?? 0,
    })),
    trend: dates.slice(0, DAYS).map((date, index) => {
      const { gateIn = 0, gateOut = 0 } = passed.find(({ day }) => day === index) ?? {};
      return { date, gateIn, gateOut };
    }),
  };
}

export function dashboardRoutes(api) {
  api.get(
    '/dashboard',
    { may: 'administer', summary: 'Containers by status, and 14 days at the gate', reply: replies.dashboard },
    dashboard,
  );
}
