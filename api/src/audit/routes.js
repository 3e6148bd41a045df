import { instant, paging } from '@tallyshed/domain/schemas/fields';
import { auditFilter } from '@tallyshed/domain/schemas/station';
import { changesInWords, sentenceOf } from '@tallyshed/domain/auditWords';
import { AUDITED_RECORDS } from '@tallyshed/domain/vocabulary';
import { sql } from 'kysely';
import * as z from 'zod';
import { keyset } from '../db/paging.js';
import { isAnyOf, withAuthor } from '../db/rows.js';
import { csvDownload } from '../http/downloads.js';
import * as replies from '../http/replies.js';
import { spreadsheetTime, withinDays } from '../station/days.js';
import { readStationTime } from '../station/profile.js';

const newestFirst = keyset('desc', { at: instant, seq: z.int() });

async function eventsMatching({ db, query }, time) {
  let events = withAuthor(db, 'auditEvents')
    .select(sql`(select number from containers where containers.id = container_id)`.as('containerNumber'))
    .$call(withinDays('at', query, time));
  if (query.userId) events = events.where('userId', '=', query.userId);
  if (query.entity) events = events.where('entity', '=', query.entity);
  if (query.number) {
    // The search key finds withdrawn visits too, which the index on numbers leaves out.
    const visits = await db
      .selectFrom('containers')
      .select('id')
      .where('searchKey', 'like', `${query.number}%`)
      .execute();
    events = events.where(
      isAnyOf(
        'containerId',
        visits.map(({ id }) => id),
      ),
    );
  }
  return { events };
}

export function auditRoutes(api) {
  api.get(
    '/audit-events',
    {
      may: 'administer',
      summary: 'The audit log, newest first',
      query: auditFilter.extend(paging),
      reply: replies.listOf(replies.auditEvent),
    },
    async (call) => {
      const { from, to } = call.query;
      const { events } = await eventsMatching(call, (from || to) && (await readStationTime(call.db)));
      return newestFirst.pageOf(events, call.query);
    },
  );

  api.get(
    '/audit-events.csv',
    { may: 'administer', summary: 'The audit log as CSV', query: auditFilter, produces: 'text/csv' },
    async (call) => {
      const time = await readStationTime(call.db);
      const { events } = await eventsMatching(call, time);
      const columns = {
        Time: (event) => spreadsheetTime(event.at, time),
        Person: (event) => event.userName,
        Record: (event) => AUDITED_RECORDS[event.entity],
        Container: (event) => event.containerNumber,
        Event: sentenceOf,
        Changes: (event) => changesInWords(event).join('\n'),
        Reason: (event) => event.reason,
      };
      return csvDownload('audit-log.csv', columns, newestFirst.rowsOf(events));
    },
  );
}
