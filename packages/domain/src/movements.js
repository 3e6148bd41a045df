import { timingRefusal } from './elapsed.js';
import { advance, statusAfter, statusReason } from './statusFlow.js';
import { allow, notAllowed, refuse } from './verdict.js';
import { expectedSealOf, isOnSite } from './visit.js';
import { DAMAGE_KINDS, DAMAGE_SIDES, MOVEMENT_TYPES } from './vocabulary.js';
import { listed } from './words.js';

const INBOUND = ['PORT_LOADING', 'PORT_TO_CFS', 'GATE_IN'];

export const needsSealCheck = (type) => type === 'PORT_LOADING' || type === 'GATE_IN';
export const endsInSlot = (type) => type === 'GATE_IN' || type === 'YARD_SHIFT';
export const goesByTruck = (type) => type !== 'YARD_SHIFT';

/** The movement that a box is waiting for, or null. */
export const nextMovementOf = (visit) =>
  [...INBOUND, 'GATE_OUT', 'YARD_SHIFT'].find((type) => statusAfter(visit, type)) ?? null;

/** The inbound steps that nobody recorded, and that must come before `type`. */
export function missedStepsOf(visit, type) {
  const first = INBOUND.indexOf(nextMovementOf(visit));
  const end = type === 'YARD_SHIFT' ? INBOUND.length : INBOUND.indexOf(type);
  return first < 0 || end < 0 ? [] : INBOUND.slice(first, end);
}

function whyNot(visit, type) {
  const missed = missedStepsOf(visit, type).map((step) => MOVEMENT_TYPES[step]);
  if (missed.length) return `${listed(missed)} ${missed.length > 1 ? 'have' : 'has'} not been recorded.`;
  if (type === 'GATE_OUT' && isOnSite(visit) && visit.status !== 'HOLD') {
    return 'A loaded box leaves only through Delivery.';
  }
  return statusReason(visit);
}

export const damageInWords = (damage) =>
  damage.map(({ side, kind }) => `${DAMAGE_SIDES[side]}: ${DAMAGE_KINDS[kind].toLowerCase()}`).join(', ');

/** A record's seal check, or null if none was made. */
export function sealInWords({ sealIntact, sealNo, expectedSealNo }) {
  if (sealIntact == null) return sealNo ? `Seal ${sealNo}` : null;
  if (!sealIntact) return sealNo ? `Seal broken, replaced with ${sealNo}` : 'Seal broken';
  return ['Seal', sealNo ?? expectedSealNo, 'intact'].filter(Boolean).join(' ');
}

/** Boxes come in full, and leave full only on a delivery. */
export const fullOrEmpty = ({ type, deliveryId }) => (type === 'GATE_OUT' && !deliveryId ? 'Empty' : 'Full');

const sealKey = (sealNo) => sealNo.replace(/[\s-]/g, '').toUpperCase();

/** What a movement or de-stuff found amiss. It has already happened, so it is flagged and never refused. */
export function flagsOf(visit, { id, at, sealIntact, sealNo, damage }) {
  const expected = expectedSealOf(visit);
  const found = {};
  if (sealIntact === false) {
    found.SEAL_BROKEN = sealNo ? `Found broken, replaced with ${sealNo}` : 'Found broken';
  } else if (sealNo && expected && sealKey(sealNo) !== sealKey(expected)) {
    found.SEAL_DIFFERENT = `Found ${sealNo}, expected ${expected}`;
  }
  if (damage?.length) found.DAMAGE = damageInWords(damage);
  return Object.entries(found).map(([kind, detail]) => ({ kind, detail, at, recordId: id }));
}

/** The fields, other than status, that a movement leaves on its visit. */
export function traceOf(visit, movement) {
  const { type, at, location } = movement;
  return {
    lastMovementAt: at,
    lastLocation: location,
    yardSlot: endsInSlot(type) ? location : null,
    currentSealNo: movement.sealNo ?? visit.currentSealNo,
    ...(goesByTruck(type) && {
      truckNo: movement.truckNo ?? visit.truckNo,
      driver: movement.driver ?? visit.driver,
    }),
    ...(type === 'GATE_IN' && { gateInAt: at, priorStatus: visit.priorStatus && 'IN_YARD' }),
    ...(type === 'GATE_OUT' && { gateOutAt: at }),
  };
}

export const movementTimingRefusal = (visit, at, now) =>
  timingRefusal(at, { now, notBefore: visit.lastMovementAt, step: 'the movement before it' });

function judgeInOrder(visit, movement, now) {
  if (!statusAfter(visit, movement.type)) return notAllowed(whyNot(visit, movement.type));
  return (
    movementTimingRefusal(visit, movement.at, now) ?? advance(visit, movement.type, traceOf(visit, movement))
  );
}

const PASSED = {
  PORT_LOADING: (visit) => visit.lastMovementAt,
  PORT_TO_CFS: (visit) => visit.gateInAt || statusAfter(visit, 'GATE_IN'),
  GATE_IN: (visit) => visit.gateInAt,
  YARD_SHIFT: (visit) => visit.gateInAt,
  GATE_OUT: (visit) => visit.gateOutAt,
};

/** True when a movement is refused only because the record has already gone past it. */
export function isOvertaken(visit, movement, now) {
  if (!PASSED[movement.type](visit) || timingRefusal(movement.at, { now })) return false;
  return !judgeInOrder(visit, movement, now).ok;
}

export function judgeMovement(visit, movement, now) {
  const flagged = { ...visit, flags: [...visit.flags, ...flagsOf(visit, movement)] };
  if (!movement.lateReport) return judgeInOrder(flagged, movement, now);
  if (isOvertaken(visit, movement, now)) return allow({ visit: flagged, steps: [] });
  return refuse(
    'NOT_OVERTAKEN',
    'Only a movement that a later record overtook can be kept as a late report.',
  );
}
