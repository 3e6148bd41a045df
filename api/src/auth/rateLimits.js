import { sql } from 'kysely';
import { hashOf, minutesFrom } from './secrets.js';

/** Counts one use of an hourly allowance that every server copy shares, and says whether it was within it. */
export async function withinHourlyLimit(call, name, most) {
  const resetsAt = minutesFrom(call.now, 60);
  const lapsed = sql`rate_limits.resets_at <= ${call.now}`;
  const { used } = await call.db
    .insertInto('rateLimits')
    .values({ key: hashOf(call, name), used: 1, resetsAt })
    .onConflict((conflict) =>
      conflict.column('key').doUpdateSet({
        used: sql`case when ${lapsed} then 1 else rate_limits.used + 1 end`,
        resetsAt: sql`case when ${lapsed} then ${resetsAt} else rate_limits.resets_at end`,
      }),
    )
    .returning('used')
    .executeTakeFirstOrThrow();
  return used <= most;
}

export const giveBackUse = (call, name) =>
  call.db
    .updateTable('rateLimits')
    .set({ used: sql`used - 1` })
    .where('key', '=', hashOf(call, name))
    .execute();
