import { allow, notAllowed } from './verdict.js';
import { isCleared, isOnSite, takesDestuff } from './visit.js';
import { STATUSES } from './vocabulary.js';

const stay = (visit) => visit.status;
const to = (status) => () => status;
const when = (guard, next) => (visit) => guard(visit) && next(visit);

const onSite = when(isOnSite, stay);
const undelivered = (next) => ({
  AT_PORT: next,
  LOADED: next,
  IN_TRANSIT: next,
  IN_YARD: next,
  CLEARED: next,
  DESTUFFED: next,
  HOLD: stay,
});

/** For each event, the statuses that take it and where each leads. */
const FLOW = {
  PORT_LOADING: { AT_PORT: to('LOADED') },
  PORT_TO_CFS: { LOADED: to('IN_TRANSIT') },
  GATE_IN: { IN_TRANSIT: to('IN_YARD'), HOLD: when((visit) => visit.priorStatus === 'IN_TRANSIT', stay) },
  YARD_SHIFT: { IN_YARD: stay, CLEARED: stay, DESTUFFED: onSite, DELIVERED: onSite, HOLD: onSite },
  GATE_OUT: { DESTUFFED: onSite, DELIVERED: onSite },
  CUSTOMS_PROGRESS: undelivered(stay),
  CUSTOMS_CLEARED: { ...undelivered(stay), IN_YARD: to('CLEARED') },
  CUSTOMS_UNCLEARED: { ...undelivered(stay), CLEARED: to('IN_YARD') },
  CUSTOMS_HELD: undelivered(to('HOLD')),
  RELEASE: { HOLD: (visit) => visit.priorStatus },
  DESTUFF: { CLEARED: when(takesDestuff, to('DESTUFFED')) },
  DELIVER_BOX: { CLEARED: when((visit) => visit.loadType === 'FCL', to('DELIVERED')) },
  DELIVER_PACKAGES: { DESTUFFED: stay },
};

export const statusAfter = (visit, event) =>
  (!visit.withdrawnAt && FLOW[event][visit.status]?.(visit)) || null;

/** Why the present status stands in the way, for the line under a disabled action. */
export function statusReason(visit) {
  if (visit.withdrawnAt) return 'This container was withdrawn.';
  if (visit.status === 'HOLD') return 'Customs has this container on hold. Only an admin can release it.';
  return `This container is ${STATUSES[visit.status].toLowerCase()}.`;
}

/**
 * The accepted change from `before` to `after`, with a step for each status change to audit.
 * A box that reaches the yard already cleared goes straight on, as a second step.
 */
export function changeOf(before, after) {
  const path = [before.status, after.status];
  if (after.status === 'IN_YARD' && isCleared(after)) path.push('CLEARED');
  const steps = path.slice(1).map((next, index) => ({ from: path[index], to: next }));
  return allow({
    visit: { ...after, status: path.at(-1) },
    steps: steps.filter((step) => step.from !== step.to),
  });
}

/** Applies an event by the table, along with the other fields that it changes. */
export function advance(visit, event, fields) {
  const status = statusAfter(visit, event);
  return status ? changeOf(visit, { ...visit, status, ...fields }) : notAllowed(statusReason(visit));
}
