import { numberInSeries } from '@tallyshed/domain/invoices';
import { sql } from 'kysely';
import { readStationTime } from '../station/profile.js';

/** The next number of the station's year. The counter stays locked until the transaction ends. */
export async function nextNumber({ db, now }, series) {
  const year = Number((await readStationTime(db)).dayOf(now).slice(0, 4));
  const { count } = await db
    .insertInto('counters')
    .values({ series, year, count: 1 })
    .onConflict((conflict) =>
      conflict.columns(['series', 'year']).doUpdateSet({ count: sql`counters.count + 1` }),
    )
    .returning('count')
    .executeTakeFirstOrThrow();
  return numberInSeries(series, year, count);
}
