import { yardBlock, yardBlockEdit } from '@tallyshed/domain/schemas/station';
import { BLOCK_KINDS } from '@tallyshed/domain/vocabulary';
import { listed } from '@tallyshed/domain/words';
import { hasSlot } from '@tallyshed/domain/yard';
import { changesBetween } from '../audit/record.js';
import { wholeList } from '../db/paging.js';
import { found, insertOne, newId, saveEdit } from '../db/rows.js';
import { checkVersion, Refusal } from '../http/errors.js';
import * as replies from '../http/replies.js';
import { auditSetup, lockSetup } from './setup.js';

const FIELDS = {
  code: 'Code',
  kind: ['Kind', BLOCK_KINDS],
  rows: 'Rows',
  bays: 'Bays',
  tiers: 'Tiers',
  closedSlots: 'Out of use',
};

export const readBlocks = (db) => db.selectFrom('yardBlocks').selectAll().orderBy('code').execute();

const withOwnSlots = (block) => ({
  ...block,
  closedSlots: [...new Set(block.closedSlots)].filter((slot) => hasSlot(block, slot)).sort(),
});

async function lockBlock({ db, params }) {
  await lockSetup(db);
  return found(db.selectFrom('yardBlocks').selectAll().where('id', '=', params.id));
}

/** Refuses a change that would take the ground from under a box. */
async function checkNoneStranded(db, before, after) {
  const boxes = await db
    .selectFrom('containers')
    .select(['number', 'yardSlot'])
    .where('closedAt', 'is', null)
    .where('yardSlot', 'ilike', `${before.code}-%`)
    .orderBy('yardSlot')
    .execute();
  const stranded = boxes.filter(
    ({ yardSlot }) => hasSlot(before, yardSlot) && !(after && hasSlot(after, yardSlot)),
  );
  if (!stranded.length) return;
  const names = stranded.map(({ number, yardSlot }) => `${number} (${yardSlot})`);
  throw new Refusal(422, 'BLOCK_IN_USE', `Shift these boxes first: ${listed(names, 20)}.`);
}

const auditBlock = (call, action, before, after) =>
  auditSetup(call, {
    entity: 'yardBlock',
    entityId: (after ?? before).id,
    action,
    summary: `${action.toLowerCase()} yard block ${(after ?? before).code}`,
    changes: changesBetween(before, after, FIELDS),
  });

export function yardBlockRoutes(api) {
  api.get(
    '/yard-blocks',
    { may: 'seeWholeStation', summary: 'The yard layout', reply: replies.listOf(replies.yardBlock) },
    async ({ db }) => wholeList(await readBlocks(db)),
  );

  const asAdmin = { may: 'administer', reply: replies.yardBlock };
  api.post(
    '/yard-blocks',
    { ...asAdmin, summary: 'Add a block', body: yardBlock, status: 201 },
    async (call) => {
      const block = await insertOne(call.db, 'yardBlocks', withOwnSlots({ ...call.body, id: newId() }));
      await auditBlock(call, 'ADDED', null, block);
      return block;
    },
  );

  api.patch(
    '/yard-blocks/:id',
    { ...asAdmin, summary: 'Change a block', body: yardBlockEdit },
    async (call) => {
      const before = await lockBlock(call);
      checkVersion(before.version, call.body.version);
      const block = await saveEdit(call.db, 'yardBlocks', before, withOwnSlots({ ...before, ...call.body }));
      await checkNoneStranded(call.db, before, block);
      await auditBlock(call, 'EDITED', before, block);
      return block;
    },
  );

  api.delete('/yard-blocks/:id', { ...asAdmin, summary: 'Remove an empty block' }, async (call) => {
    const block = await lockBlock(call);
    await checkNoneStranded(call.db, block, null);
    await call.db.deleteFrom('yardBlocks').where('id', '=', block.id).execute();
    await auditBlock(call, 'REMOVED', block, null);
    return block;
  });
}
