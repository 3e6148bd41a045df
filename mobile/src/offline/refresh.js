import { stationTimeOf } from '@tallyshed/domain/stationTime';
import { isOpen } from '@tallyshed/domain/visit';
import { strangeReply } from '../services/http.js';
import { EVERYTHING, FOLLOWS, reads } from '../services/reads.js';
import { changesSince } from '../services/session.js';
import { ask } from './calls.js';
import { cacheOwnerOf } from './savedCache.js';
import { takeInUser } from './session.js';
import { link, workingSet } from './state.js';

function followersOf({ whole, visits, goneIds, setup }) {
  if (whole) return EVERYTHING;
  const changed = [...visits.map(({ id }) => id), ...goneIds].map(FOLLOWS.visit);
  return [...changed, changed.length > 0 && FOLLOWS.work, setup && FOLLOWS.setup].filter(Boolean);
}

/** A closed visit does not change at midnight, so no refresh mentions that it has become history. */
function closedBeforeToday({ visits, setup }, now) {
  if (!setup) return [];
  const time = stationTimeOf(setup.station.utcOffsets);
  const midnight = time.startOfDay(time.dayOf(now));
  return visits
    .filter((visit) => !isOpen(visit) && visit.deliveredAt < midnight && visit.gateOutAt < midnight)
    .map(({ id }) => id);
}

/** The server can start afresh in the middle of a run of pages: for a new role or firm, or from the lowest id again. */
const startsAfresh = (page, news) =>
  page.whole &&
  (!news.whole ||
    cacheOwnerOf(page.user) !== cacheOwnerOf(news.user) ||
    page.visits[0]?.id <= news.visits.at(-1)?.id);

/** The server read its clock somewhere within the call. A skew that fits stays, or a slow reply would turn time back. */
function skewAfter({ now }, askedAt, skew) {
  const [least, most] = [Date.now(), askedAt].map((deviceTime) => Date.parse(now) - deviceTime);
  return skew >= least && skew <= most ? skew : least;
}

/** Fetches what changed since the last refresh. Pages are applied together, so a lost signal leaves the old set whole. */
export const refresh =
  () =>
  (dispatch, getState, { cache, inTurn }) =>
    inTurn('refresh', async () => {
      const { token } = getState().session;
      const stillSignedIn = () => token && getState().session.token === token;
      const before = getState().workingSet;
      const news = { cursor: before.cursor, visits: [], goneIds: [], more: true };

      while (news.more && stillSignedIn()) {
        const askedAt = Date.now();
        const page = await dispatch(ask(changesSince(news.cursor), token));
        if (!page?.cursor) throw strangeReply();
        if (startsAfresh(page, news)) Object.assign(news, { visits: [], goneIds: [] });
        Object.assign(news, page, {
          skew: skewAfter(page, askedAt, getState().link.skew),
          visits: [...news.visits, ...page.visits],
          goneIds: [...news.goneIds, ...page.goneIds],
        });
        if (stillSignedIn()) await dispatch(takeInUser(page.user));
      }
      if (!stillSignedIn()) return;

      const wasDown = getState().link.problem;
      news.goneIds.push(...closedBeforeToday(getState().workingSet, news.now));
      if (news.whole) {
        // Entries that were answered while the pages came in are newer than they are.
        const unchanged = new Set(before.visits);
        news.visits.push(...getState().workingSet.visits.filter((visit) => !unchanged.has(visit)));
      }
      dispatch(workingSet.actions.refreshed(news));
      dispatch(link.actions.changed({ problem: null, refreshedAt: news.now, skew: news.skew }));
      dispatch(reads.util.invalidateTags(wasDown ? EVERYTHING : followersOf(news)));
      await cache.write(getState());
    });
