import { judgeMovement } from '@tallyshed/domain/movements';
import { can } from '@tallyshed/domain/permissions';
import { morePhotos, newMovement } from '@tallyshed/domain/schemas/movements';
import { expectedSealOf } from '@tallyshed/domain/visit';
import { MOVEMENT_TYPES } from '@tallyshed/domain/vocabulary';
import { midSentence } from '@tallyshed/domain/words';
import { sql } from 'kysely';
import { commitChange, lockRecord, lockVisit, touchVisit } from '../containers/visits.js';
import { insertOne, newId } from '../db/rows.js';
import { allowed, Refusal } from '../http/errors.js';
import * as replies from '../http/replies.js';
import { addPhotos, attachUploads } from '../uploads/attach.js';

/** The movements that count as passing the gate, worded as their index is. */
export const THROUGH_GATE = sql`type in ('GATE_IN', 'GATE_OUT') and voided_at is null and not late_report`;

export const insertMovement = ({ db, user, now }, visit, movement) =>
  insertOne(db, 'movements', {
    ...movement,
    damage: movement.damage && JSON.stringify(movement.damage),
    containerId: visit.id,
    expectedSealNo: visit.destuffedAt ? null : expectedSealOf(visit),
    userId: user.id,
    receivedAt: now,
  });

function summaryOf({ type, location, enteredLate, lateReport }) {
  const what = `${midSentence(MOVEMENT_TYPES[type])} (${location})`;
  return lateReport
    ? `kept a late report of ${what}`
    : `recorded ${what}${enteredLate ? ', entered late' : ''}`;
}

async function recordMovement(call) {
  const movement = { id: newId(), at: call.now, ...call.body };
  const visit = await lockVisit(call, call.params.id);
  const change = allowed(judgeMovement(visit, movement, call.now));
  await attachUploads(call, { photoUrls: movement.photoUrls }, visit.id);
  const saved = await insertMovement(call, visit, movement);
  const event = { entity: 'movement', entityId: saved.id, action: saved.type, summary: summaryOf(saved) };
  return { ...saved, container: await commitChange(call, visit, change, event) };
}

async function addMovementPhotos(call) {
  const { visit, record } = await lockRecord(call, 'movements');
  if (record.userId !== call.user.id && !can(call.user, 'administer')) {
    throw new Refusal(403, 'FORBIDDEN', 'You can add photos only to your own movements.');
  }
  await touchVisit(call, visit);
  return addPhotos(call, 'movements', record);
}

export function movementRoutes(api) {
  const asOperator = { may: 'handleContainers', reply: replies.movement };
  api.post(
    '/containers/:id/movements',
    { ...asOperator, summary: 'Record a movement', body: newMovement, status: 201 },
    recordMovement,
  );
  api.post(
    '/movements/:id/photos',
    { ...asOperator, summary: 'Attach photos to a movement', body: morePhotos },
    addMovementPhotos,
  );
}
