import { judgeUnopened } from '@tallyshed/domain/destuff';
import { ROW_STATES } from '@tallyshed/domain/imports/kinds';
import { judgeRows } from '@tallyshed/domain/imports/list';
import { sql } from 'kysely';
import { withLines } from '../cargo/lines.js';
import { groupedBy } from '../db/rows.js';
import { allowed, Refusal } from '../http/errors.js';
import { readStation } from '../station/profile.js';
import { firmsSeenBy } from '../users/firms.js';
import { readAside } from './readAside.js';

/** The uploaded list, with each row read and checked by itself. */
export async function readList(call, { withCells } = {}) {
  const { db, params, file, body, now } = call;
  const [{ timeZone, utcOffsets }, firms] = [await readStation(db), await firmsSeenBy(call)];
  if (params.kind === 'opening-stock' && !timeZone)
    throw new Refusal(
      422,
      'STATION_NOT_SET',
      "Set the station's time zone first: gate-in times are read in it.",
    );
  const station = { firms, utcOffsets, now };
  return readAside({ kind: params.kind, bytes: file, choices: body, station, withCells });
}

async function visitsNamedIn({ db, params }, rows) {
  const numbers = [...new Set(rows.flatMap(({ values }) => values.number ?? []))];
  const visits = await db
    .selectFrom('containers')
    .select(['id', 'number', 'arrivalDate', 'gateInAt', 'gateOutAt', 'destuffedAt'])
    .where(sql`number = any(${numbers})`)
    .where('withdrawnAt', 'is', null)
    .execute();
  return groupedBy('number', params.kind === 'opening-stock' ? await withLines(db, visits) : visits);
}

async function recordsFor(call, rows, box) {
  if (call.params.kind !== 'manifest') return { visitsOf: await visitsNamedIn(call, rows) };
  if (!box) return {};
  allowed(judgeUnopened(box));
  return { visit: (await withLines(call.db, [box]))[0] };
}

/** The list with each row judged against the station's records. `box` is the visit that a manifest is for. */
export async function previewOf(call, list, box) {
  const rows = judgeRows(call.params.kind, list.rows, await recordsFor(call, list.rows, box));
  const counts = Object.fromEntries(Object.keys(ROW_STATES).map((state) => [state, 0]));
  for (const { state } of rows) counts[state] += 1;
  return { ...list, counts, rows };
}
