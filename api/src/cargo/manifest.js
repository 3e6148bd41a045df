import { judgeUnopened } from '@tallyshed/domain/destuff';
import { LIMITS } from '@tallyshed/domain/limits';
import { manifestLine, manifestLineEdit } from '@tallyshed/domain/schemas/cargo';
import { counted } from '@tallyshed/domain/words';
import { changesBetween } from '../audit/record.js';
import { commitChange, lockRecord, lockVisit } from '../containers/visits.js';
import { newId, saveEdit } from '../db/rows.js';
import { allowed, checkVersion, Refusal } from '../http/errors.js';
import * as replies from '../http/replies.js';
import { LINE_FIELDS } from './lines.js';

const auditManifest = (call, visit, summary, changes) =>
  commitChange(call, visit, { visit }, { action: 'MANIFEST', summary, changes });

/** Adds lines to the end of a locked visit's manifest. */
export async function extendManifest(call, visit, lines) {
  const { db } = call;
  allowed(judgeUnopened(visit));
  const { count, last } = await db
    .selectFrom('manifestLines')
    .select([db.fn.countAll().as('count'), db.fn.max('lineNo').as('last')])
    .where('containerId', '=', visit.id)
    .executeTakeFirstOrThrow();
  if (count + lines.length > LIMITS.tallyLines) {
    throw new Refusal(
      422,
      'TOO_MANY_LINES',
      `A manifest can have up to ${counted(LIMITS.tallyLines, 'line')}.`,
    );
  }
  const rows = lines.map((line, index) => ({
    ...line,
    id: newId(),
    containerId: visit.id,
    lineNo: last + index + 1,
  }));
  await auditManifest(
    call,
    visit,
    `added ${lines.length === 1 ? lines[0].marks : counted(lines.length, 'line')} to the manifest`,
  );
  return db.insertInto('manifestLines').values(rows).returningAll().execute();
}

async function lockLine(call) {
  const locked = await lockRecord(call, 'manifestLines');
  allowed(judgeUnopened(locked.visit));
  return locked;
}

export function manifestRoutes(api) {
  const asOperator = { may: 'handleContainers', reply: replies.manifestLine };

  api.post(
    '/containers/:id/manifest-lines',
    { ...asOperator, summary: 'Add an expected line', body: manifestLine, status: 201 },
    async (call) => {
      const [line] = await extendManifest(call, await lockVisit(call, call.params.id), [call.body]);
      return line;
    },
  );

  api.patch(
    '/manifest-lines/:id',
    { ...asOperator, summary: 'Change an expected line', body: manifestLineEdit },
    async (call) => {
      const { visit, record } = await lockLine(call);
      checkVersion(record.version, call.body.version);
      const line = await saveEdit(call.db, 'manifestLines', record, call.body);
      await auditManifest(
        call,
        visit,
        `changed ${line.marks} on the manifest`,
        changesBetween(record, line, LINE_FIELDS),
      );
      return line;
    },
  );

  api.delete('/manifest-lines/:id', { ...asOperator, summary: 'Remove an expected line' }, async (call) => {
    const { visit, record } = await lockLine(call);
    await call.db.deleteFrom('manifestLines').where('id', '=', record.id).execute();
    await auditManifest(
      call,
      visit,
      `removed ${record.marks} from the manifest`,
      changesBetween(record, null, LINE_FIELDS),
    );
    return record;
  });
}
