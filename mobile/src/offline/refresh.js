import { stationTimeOf } from '@tallyshed/domain/stationTime';
import { isOpen } from '@tallyshed/domain/visit';
import { strangeReply } from '../services/http.js';
import { EVERYTHING, FOLLOWS, reads } from '../services/reads.js';
import { changesSince } from '../services/session.js';
import { ask } from './calls.js';
import { cacheOwnerOf, USER_KEY } from './session.js';
import { link, session, workingSet } from './state.js';

/** A new role or firm takes effect before its data has arrived: what the old one could see goes at once. */
const takeInUser =
  (user) =>
  async (dispatch, getState, { storage, cache }) => {
    const before = getState().session.user;
    if (JSON.stringify(before) === JSON.stringify(user)) return;
    dispatch(session.actions.userChanged(user));
    await storage.setItem(USER_KEY, JSON.stringify(user));
    if (cacheOwnerOf(before) === cacheOwnerOf(user)) return;
    dispatch(workingSet.actions.loaded(workingSet.getInitialState()));
    dispatch(reads.util.resetApiState());
    await cache.clear();
  };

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

/** Fetches what changed since the last refresh. Pages are applied together, so a lost signal leaves the old set whole. */
export const refresh =
  () =>
  (dispatch, getState, { cache, inTurn }) =>
    inTurn('refresh', async () => {
      const { token } = getState().session;
      const stillSignedIn = () => token && getState().session.token === token;
      const news = { cursor: getState().workingSet.cursor, visits: [], goneIds: [], more: true };

      while (news.more && stillSignedIn()) {
        const {
          visits,
          goneIds,
          setup = news.setup,
          ...page
        } = await dispatch(ask(changesSince(news.cursor), token));
        if (!page.cursor) throw strangeReply();
        // The server can start afresh in the middle of a run of pages, which then begin again from the lowest id.
        if (page.whole && (!news.whole || visits[0]?.id <= news.visits.at(-1)?.id))
          Object.assign(news, { visits: [], goneIds: [] });
        Object.assign(news, page, {
          setup,
          visits: [...news.visits, ...visits],
          goneIds: [...news.goneIds, ...goneIds],
        });
        if (stillSignedIn()) await dispatch(takeInUser(page.user));
      }
      if (!stillSignedIn()) return;

      const wasDown = getState().link.problem;
      news.goneIds.push(...closedBeforeToday(getState().workingSet, news.now));
      dispatch(workingSet.actions.refreshed(news));
      dispatch(
        link.actions.changed({
          problem: null,
          refreshedAt: news.now,
          skew: Date.parse(news.now) - Date.now(),
        }),
      );
      dispatch(reads.util.invalidateTags(wasDown ? EVERYTHING : followersOf(news)));
      await cache.write(cacheOwnerOf(news.user), getState());
    });
