import { concernsOf } from '@tallyshed/domain/attention';
import { judgeVoid, judgeWithdrawal } from '@tallyshed/domain/corrections';
import { acknowledgement } from '@tallyshed/domain/schemas/containers';
import { withReason } from '@tallyshed/domain/schemas/fields';
import { FLAG_KINDS, MOVEMENT_TYPES } from '@tallyshed/domain/vocabulary';
import { midSentence } from '@tallyshed/domain/words';
import { sql } from 'kysely';
import { saveDelivered, withLines } from '../cargo/lines.js';
import { allowed, Refusal } from '../http/errors.js';
import * as replies from '../http/replies.js';
import { readStation } from '../station/profile.js';
import { detailOf } from './detail.js';
import { commitChange, containersSeenBy, lockRecord, lockVisit } from './visits.js';

/** For each kind of record: its name in the audit log, and what is undone along with it. */
const VOIDABLE = {
  movements: {
    entity: 'movement',
    may: 'handleContainers',
    nameOf: ({ type }) => `the ${midSentence(MOVEMENT_TYPES[type])}`,
  },
  destuffs: {
    entity: 'destuff',
    may: 'administer',
    nameOf: () => 'the de-stuff',
    undo: (db, { id, containerId }, { voidedAt }) =>
      db
        .updateTable('cargoLines')
        .set({ voidedAt })
        .where('containerId', '=', containerId)
        .where('destuffId', '=', id)
        .execute(),
  },
  deliveries: {
    entity: 'delivery',
    may: 'administer',
    nameOf: ({ gatePassNo }) => `the delivery on gate pass ${gatePassNo}`,
    undo: (db, { id, containerId, cargoLineId }, voided, visit) =>
      cargoLineId
        ? saveDelivered(db, visit, cargoLineId)
        : db
            .updateTable('movements')
            .set(voided)
            .where('containerId', '=', containerId)
            .where('deliveryId', '=', id)
            .execute(),
  },
};

const voiding =
  (table, { entity, nameOf, undo }) =>
  async (call) => {
    const { db, body, now } = call;
    const { visit: locked, record } = await lockRecord(call, table);
    const [before] = await withLines(db, [locked]);
    const change = allowed(judgeVoid(before, await detailOf(call, before.id), record.id, call));

    const voided = { voidedAt: now, voidReason: body.reason };
    await db.updateTable(table).set(voided).where('id', '=', record.id).execute();
    await undo?.(db, record, voided, change.visit);
    const event = {
      entity,
      entityId: record.id,
      action: 'VOIDED',
      summary: `voided ${nameOf(record)}`,
      reason: body.reason,
    };
    return commitChange(call, before, change, event);
  };

async function withdraw(call) {
  const visit = await lockVisit(call, call.params.id);
  const event = { action: 'WITHDRAWN', summary: 'withdrew the container', reason: call.body.reason };
  return commitChange(call, visit, allowed(judgeWithdrawal(visit, call.now)), event);
}

async function acknowledge(call) {
  const { key, reason } = call.body;
  const visit = await lockVisit(call, call.params.id);
  const { overdueHours } = await readStation(call.db);
  const sharingSlot = await containersSeenBy(call)
    .select(['id', 'number'])
    .where('closedAt', 'is', null)
    .where(sql`upper(yard_slot) = upper(${visit.yardSlot})`)
    .execute();
  const concern = concernsOf(visit, { sharingSlot, overdueHours, now: call.now }).find(
    (item) => item.key === key,
  );
  if (!concern) throw new Refusal(422, 'NOTHING_TO_ACKNOWLEDGE', 'This no longer needs attention.');

  const event = { action: 'ACKNOWLEDGED', summary: `acknowledged “${FLAG_KINDS[concern.kind]}”`, reason };
  return commitChange(
    call,
    visit,
    { visit: { ...visit, acknowledged: [...visit.acknowledged, key] } },
    event,
  );
}

export function correctionRoutes(api) {
  const correction = { may: 'administer', body: withReason, reply: replies.container };
  for (const [table, kind] of Object.entries(VOIDABLE)) {
    api.post(
      `/${table}/:id/void`,
      { ...correction, may: kind.may, summary: `Void the latest ${kind.entity}` },
      voiding(table, kind),
    );
  }
  api.post(
    '/containers/:id/withdraw',
    { ...correction, summary: 'Withdraw a container that never came' },
    withdraw,
  );
  api.post(
    '/containers/:id/acknowledgements',
    { ...correction, summary: 'Take an item off Needs attention', body: acknowledgement },
    acknowledge,
  );
}
