import { send } from '../services/http.js';
import { reads } from '../services/reads.js';
import { closeSession, openSession } from '../services/session.js';
import { drafts, link, queue, session, signedOut, workingSet } from './state.js';

export const USER_KEY = 'tallyshed:user';

/** A cache is good only for the person, role and firm that it was fetched for. */
export const cacheOwnerOf = ({ id, role, chaFirmId }) => [id, role, chaFirmId].join();

const emptyStore = (notice) => (dispatch) => {
  dispatch(signedOut(notice));
  dispatch(reads.util.resetApiState());
};

/** Opens the app as whoever is signed in on this device, with no network. A failed read fails: it is not an empty queue. */
export const restoreSession =
  () =>
  async (dispatch, getState, { storage, tokenStore, cache, work, exclusively }) => {
    const [token, saved] = await exclusively('session', () =>
      Promise.all([tokenStore.read(), storage.getItem(USER_KEY)]),
    );
    const user = JSON.parse(saved);
    const current = getState().session;
    if (!token || !user) return current.ready && !current.user ? undefined : dispatch(emptyStore());
    if (token === current.token) return;

    const [entries, unfinished, cached] = await Promise.all([
      work.entriesOf(user.id),
      work.draftsOf(user.id),
      cache.read(cacheOwnerOf(user)),
    ]);
    if (current.user) dispatch(emptyStore());
    dispatch(queue.actions.read(entries));
    dispatch(drafts.actions.read(unfinished));
    if (cached) {
      dispatch(workingSet.actions.loaded(cached.workingSet));
      dispatch(link.actions.changed(cached.link));
    }
    dispatch(session.actions.opened({ user, token }));
  };

export const signIn = (grant) => async (dispatch, _getState, device) => {
  const { storage, tokenStore, exclusively } = device;
  const { token, user } = await send(device, openSession(grant));
  await exclusively('session', async () => {
    // In this order, a crash cannot leave one person's token beside another's name and queue.
    await storage.removeItem(USER_KEY);
    await tokenStore.save(token);
    await storage.setItem(USER_KEY, JSON.stringify(user));
  });
  await dispatch(restoreSession());
};

/** Returns to Sign-in. The cache goes; the queue and drafts stay for their author. */
export const endSession =
  (token, notice) =>
  async (dispatch, getState, { storage, tokenStore, cache, exclusively }) => {
    if (!token || getState().session.token !== token) return;
    dispatch(emptyStore(notice));
    await exclusively('session', async () => {
      if ((await tokenStore.read()) !== token) return;
      await storage.removeItem(USER_KEY);
      await tokenStore.clear();
      await cache.clear();
    });
  };

export const signOut = () => async (dispatch, getState, device) => {
  const { token } = getState().session;
  await dispatch(endSession(token));
  // With no signal the server is not told, but the token is gone and its session lapses.
  await send({ ...device, token }, { ...closeSession(), key: device.newId() }).catch(() => {});
};
