import { LIMITS } from '@tallyshed/domain/limits';
import { listItemsEdit, newListItems } from '@tallyshed/domain/schemas/station';
import { judgeRange } from '@tallyshed/domain/setup';
import { LIST_KINDS } from '@tallyshed/domain/vocabulary';
import { counted, listed } from '@tallyshed/domain/words';
import { sql } from 'kysely';
import { wholeList } from '../db/paging.js';
import { isAnyOf, newId } from '../db/rows.js';
import { allowed, Refusal } from '../http/errors.js';
import * as replies from '../http/replies.js';
import { auditSetup, lockSetup } from './setup.js';

const { compare } = new Intl.Collator('en', { numeric: true });

export const readListItems = async (db) =>
  (await db.selectFrom('listItems').selectAll().execute()).sort((a, b) => compare(a.name, b.name));

async function finish(call, action, items) {
  const { db } = call;
  const inUse = db.selectFrom('listItems').select('kind').where('retired', '=', false).groupBy('kind');
  if (await inUse.having(db.fn.countAll(), '>', LIMITS.listItems).executeTakeFirst()) {
    throw new Refusal(422, 'LIST_FULL', `A list can have up to ${counted(LIMITS.listItems, 'item')} in use.`);
  }
  if (items.length) {
    const summary = `${action.toLowerCase()} ${listed(items.map(({ name }) => name))} in ${LIST_KINDS[items[0].kind]}`;
    await auditSetup(call, { entity: 'list', entityId: items[0].id, action, summary });
  }
  return wholeList(items);
}

async function addItems(call) {
  const { kind, first, last } = call.body;
  const { names } = allowed(judgeRange(first, last));
  await lockSetup(call.db);
  const added = await call.db
    .insertInto('listItems')
    .values(names.map((name) => ({ id: newId(), kind, name })))
    .onConflict((conflict) =>
      conflict
        .expression(sql`kind, lower(name)`)
        .doUpdateSet({ retired: false })
        .where('listItems.retired', '=', true),
    )
    .returningAll()
    .execute();
  if (!added.length)
    throw new Refusal(409, 'DUPLICATE', 'This is already in the list.', {
      fields: { first: 'This is already in the list.' },
    });
  return finish(call, 'ADDED', added);
}

// Records and queued work keep an item's text, so an item is only ever retired from the pickers.
async function retireItems(call) {
  const { ids, retired } = call.body;
  await lockSetup(call.db);
  const items = call.db
    .updateTable('listItems')
    .set({ retired })
    .where(isAnyOf('id', ids))
    .where('retired', '<>', retired);
  return finish(call, retired ? 'RETIRED' : 'RESTORED', await items.returningAll().execute());
}

export function listRoutes(api) {
  const reply = replies.listOf(replies.listItem);
  api.get(
    '/list-items',
    { may: 'seeWholeStation', summary: 'Port terminals, shed locations and package types', reply },
    async ({ db }) => wholeList(await readListItems(db)),
  );
  api.post(
    '/list-items',
    { may: 'administer', summary: 'Add an item or a range', body: newListItems, reply, status: 201 },
    addItems,
  );
  api.patch(
    '/list-items',
    { may: 'administer', summary: 'Retire or restore items', body: listItemsEdit, reply },
    retireItems,
  );
}
