import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import { judgeDelivery } from '@tallyshed/domain/delivery';
import { judgeDestuff } from '@tallyshed/domain/destuff';
import { judgeMovement } from '@tallyshed/domain/movements';

const JUDGES = { movement: judgeMovement, destuff: judgeDestuff, delivery: judgeDelivery };

export const judgeEntry = (visit, { id, kind, body }, now) => JUDGES[kind](visit, { id, ...body }, now);

/** The present instant by the server's clock, as last heard. A device whose clock was reset since cannot go back. */
export const nowOf = ({ link: { skew, refreshedAt } }) =>
  new Date(Math.max(Date.now() + skew, Date.parse(refreshedAt) || 0)).toISOString();

export const deliveredOf = (visit, { cargoLineId }) =>
  visit?.cargoLines.find(({ id }) => cargoLineId && id === cargoLineId)?.deliveredPackages;

/** When its reply was lost, a refresh can show a delivery while it still waits. Its packages must not count twice. */
const isShownIn = (visit, { body, deliveredBefore }) =>
  deliveredOf(visit, body) >= deliveredBefore + body.packages;

/** A visit as it will be once its entries are in, by the same rules that the server will use. */
const withPending = weakMapMemoize((visit, ...pending) => {
  const applied = (current, entry) =>
    (entry.state === 'waiting' &&
      !isShownIn(current, entry) &&
      judgeEntry(current, entry, entry.body.at).visit) ||
    current;
  return { ...pending.reduce(applied, visit), pending };
});

/** The working set with pending work laid over it. */
export const selectVisits = createSelector(
  [(state) => state.workingSet.visits, (state) => state.queue],
  (visits, entries) => {
    const byVisit = new Map();
    for (const entry of entries)
      byVisit.set(entry.containerId, [...(byVisit.get(entry.containerId) ?? []), entry]);
    return visits.map((visit) =>
      byVisit.has(visit.id) ? withPending(visit, ...byVisit.get(visit.id)) : visit,
    );
  },
);

const findIn = weakMapMemoize((visits, id) => visits.find((visit) => visit.id === id));

/** A visit with its pending work: all of it, or only what is in line before the entry being fixed. */
export function selectVisit(state, id, fixing) {
  const visit = findIn(state.workingSet.visits, id);
  const pending = state.queue.filter((entry) => entry.containerId === id && !(entry.place >= fixing?.place));
  return visit && pending.length ? withPending(visit, ...pending) : visit;
}
