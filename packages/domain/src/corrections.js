import { cargoStateOf } from './cargo.js';
import { checkDigitWarning } from './containerNumber.js';
import { minutesBetween } from './elapsed.js';
import { LIMITS } from './limits.js';
import { traceOf } from './movements.js';
import { can } from './permissions.js';
import { changeOf, statusAfter, statusReason } from './statusFlow.js';
import { allow, forbid, needs, notAllowed, refuse, refuseField } from './verdict.js';
import { isCleared } from './visit.js';

/** Customs papers and gate receipts quote these, so they lock once either exists. */
export const IDENTITY_FIELDS = ['number', 'blNumber', 'loadType'];

export const isIdentityLocked = (visit) => Boolean(visit.gateInAt || visit.customsStatus);

export const isLoadTypeFixed = (visit) => Boolean(visit.destuffedAt || visit.deliveredAt);

export function judgeEdit(visit, edits, { user, reason }) {
  if (visit.withdrawnAt) return notAllowed(statusReason(visit));
  const next = { ...visit, ...edits };
  const changed = (field) => next[field] !== visit[field];

  if (changed('destuffEnabled') && !can(user, 'administer'))
    return forbid('Only an admin can enable de-stuffing.');
  if ((changed('loadType') || changed('destuffEnabled')) && isLoadTypeFixed(visit)) {
    return refuseField(
      'LOAD_TYPE_FIXED',
      'loadType',
      'This is fixed once the box is de-stuffed or delivered.',
    );
  }
  if (IDENTITY_FIELDS.some(changed) && isIdentityLocked(visit)) {
    if (!can(user, 'administer')) return forbid('Only an admin can now change the number, B/L or load type.');
    if (!reason) return needs('reason', 'Give the reason for changing the number, B/L or load type.');
  }
  const warning = checkDigitWarning(next.number);
  if (!warning) next.checkDigitReason = null;
  else if (!(changed('number') ? edits : next).checkDigitReason) return needs('checkDigitReason', warning);
  return allow({ visit: next, steps: [] });
}

export function judgeWithdrawal(visit, now) {
  if (visit.status === 'HOLD' || visit.withdrawnAt) return notAllowed(statusReason(visit));
  if (visit.gateInAt) return notAllowed('This container has arrived.');
  return allow({ visit: { ...visit, withdrawnAt: now, deliveryRequest: null }, steps: [] });
}

const standing = (records) => records.filter((record) => !record.voidedAt && !record.lateReport);

/** The one record that can be voided now, as `{ kind, record }`. A delivery's gate-out goes with the delivery. */
function latestRecordOf({ movements, destuffs, deliveries }) {
  const candidates = [
    ...standing(movements).flatMap((record) => (record.deliveryId ? [] : { kind: 'movement', record })),
    ...standing(destuffs).map((record) => ({ kind: 'destuff', record })),
    ...standing(deliveries).map((record) => ({ kind: 'delivery', record })),
  ];
  return candidates.sort((a, b) => b.record.seq - a.record.seq)[0] ?? null;
}

/** Where an opening balance put the box, or nowhere yet. */
export const openingPositionOf = (opening) => ({
  status: opening ? 'IN_YARD' : 'AT_PORT',
  gateInAt: opening?.gateInAt ?? null,
  gateOutAt: opening?.gateOutAt ?? null,
  lastMovementAt: opening?.gateOutAt ?? opening?.gateInAt ?? null,
  yardSlot: opening?.yardSlot ?? null,
  lastLocation: null,
  truckNo: null,
  driver: null,
  currentSealNo: null,
});

/** Works out status, slot and times again, as if `record` had never been made. */
function without(visit, movements, { kind, record }) {
  const kept = standing(movements).filter(
    ({ id, deliveryId }) => id !== record.id && deliveryId !== record.id,
  );
  const next = kept.reduce(
    (moved, movement) => ({
      ...moved,
      ...traceOf(moved, movement),
      status: statusAfter(moved, movement.type) ?? moved.status,
    }),
    { ...visit, ...openingPositionOf(visit.opening), deliveredAt: null },
  );
  next.flags = visit.flags.filter(({ recordId }) => recordId !== record.id);
  if (kind === 'destuff') Object.assign(next, { destuffedAt: null, cargoLines: [] });
  if (next.status === 'IN_YARD' && isCleared(next)) next.status = 'CLEARED';
  if (!next.destuffedAt) return next;

  const lines = visit.cargoLines.map((line) =>
    line.id === record.cargoLineId
      ? { ...line, deliveredPackages: line.deliveredPackages - record.packages }
      : line,
  );
  return { ...next, ...cargoStateOf(lines, visit.deliveredAt) };
}

/** `history` has the visit's movements, destuffs and deliveries, and `hasLaterVisit`. */
export function judgeVoid(visit, history, recordId, { user, now }) {
  if (visit.status === 'HOLD' || visit.withdrawnAt) return notAllowed(statusReason(visit));
  if (history.hasLaterVisit)
    return refuse('LATER_VISIT', 'This number has a later visit, so nothing here can be voided.');
  const latest = latestRecordOf(history);
  if (latest?.record.id !== recordId) {
    return refuse('NOT_LATEST', 'Only the latest movement, de-stuff or delivery can be voided.');
  }
  const isOwnAndFresh =
    latest.kind === 'movement' &&
    latest.record.userId === user.id &&
    minutesBetween(latest.record.receivedAt, now) < LIMITS.minutesToVoid;
  if (!can(user, 'administer') && !(can(user, 'handleContainers') && isOwnAndFresh)) {
    return forbid(`You can void your own latest movement for ${LIMITS.minutesToVoid} minutes. Ask an admin.`);
  }
  return changeOf(visit, without(visit, history.movements, latest));
}
