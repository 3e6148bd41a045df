import { judgeDestuffStart } from './destuff.js';
import { isCleared, isOnSite, stageOf } from './visit.js';

/** Home's counts. Each opens the list of what it counts. `dayStart` is the station's last midnight. */
export const HOME_COUNTS = {
  inYard: { label: 'In yard', includes: isOnSite },
  awaitingCustoms: {
    label: 'Awaiting customs',
    includes: (visit) => isOnSite(visit) && !visit.destuffedAt && !isCleared(visit),
  },
  awaitingDestuff: {
    label: 'Awaiting de-stuff',
    includes: (visit) => visit.status === 'CLEARED' && judgeDestuffStart(visit).ok,
  },
  deliveredToday: {
    label: 'Delivered today',
    includes: (visit, dayStart) => visit.status === 'DELIVERED' && visit.deliveredAt >= dayStart,
  },
};

/** The gate board's lanes, each with the field that says when a box entered it. */
export const LANES = {
  AT_PORT: { label: 'At port', since: 'createdAt' },
  LOADED: { label: 'Loaded', since: 'lastMovementAt' },
  IN_TRANSIT: { label: 'On the road', since: 'lastMovementAt' },
  IN_YARD: { label: 'In yard', since: 'gateInAt' },
  EMPTY: { label: 'Empties', since: 'destuffedAt' },
};

export function laneOf(visit) {
  if (visit.gateOutAt || visit.withdrawnAt) return null;
  if (visit.destuffedAt) return 'EMPTY';
  return visit.gateInAt ? 'IN_YARD' : stageOf(visit);
}

export const ascendingBy = (field) => (a, b) => (a[field] < b[field] ? -1 : Number(a[field] > b[field]));

/** The visits of each lane, oldest first. */
export function gateBoardOf(visits) {
  const board = Object.fromEntries(Object.keys(LANES).map((lane) => [lane, []]));
  for (const visit of visits) board[laneOf(visit)]?.push(visit);
  for (const [lane, { since }] of Object.entries(LANES)) board[lane].sort(ascendingBy(since));
  return board;
}
