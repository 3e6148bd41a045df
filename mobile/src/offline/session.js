import { send, strangeReply } from '../services/http.js';
import { reads } from '../services/reads.js';
import { closeSession, openSession } from '../services/session.js';
import { cacheOwnerOf } from './savedCache.js';
import { drafts, link, queue, session, signedOut, workingSet } from './state.js';

export const USER_KEY = 'tallyshed:user';

const emptyStore = (notice) => (dispatch) => {
  dispatch(signedOut(notice));
  dispatch(reads.util.resetApiState());
};

const savedSession = ({ storage, tokenStore, cache, exclusively }) =>
  exclusively('session', async () => {
    const [token, saved] = await Promise.all([tokenStore.read(), storage.getItem(USER_KEY)]);
    // A crash while signing out, or another tab's last refresh, can leave a cache behind.
    if (!token || !saved) await cache.clear();
    return { token, user: JSON.parse(saved) };
  });

/** Opens the app as whoever is signed in on this device, with no network. A failed read fails: it is not an empty queue. */
export const restoreSession = () => (dispatch, getState, device) =>
  device.inTurn('session', async () => {
    const { token, user } = await savedSession(device);
    const current = getState().session;
    if (!token || !user) return current.ready && !current.user ? undefined : dispatch(emptyStore());
    if (token === current.token) return;

    const [entries, unfinished, cached] = await Promise.all([
      device.work.entriesOf(user.id),
      device.work.draftsOf(user.id),
      device.cache.read(user),
    ]);
    if (current.user) dispatch(emptyStore());
    dispatch(queue.actions.read(entries));
    dispatch(drafts.actions.read(unfinished));
    if (cached) {
      dispatch(workingSet.actions.loaded(cached.workingSet));
      dispatch(link.actions.changed(cached.link));
    }
    dispatch(session.actions.opened({ user, token }));
  });

export const signIn = (grant) => async (dispatch, _getState, device) => {
  const { storage, tokenStore, exclusively } = device;
  const { token, user } = await send(device, openSession(grant));
  if (!token || !user) throw strangeReply();
  await exclusively('session', async () => {
    // In this order, a crash cannot leave one person's token beside another's name and queue.
    await storage.removeItem(USER_KEY);
    await tokenStore.save(token);
    await storage.setItem(USER_KEY, JSON.stringify(user));
  });
  await dispatch(restoreSession());
};

/** A new role or firm takes effect before its data has arrived: what the old one could see goes at once. */
export const takeInUser =
  (user) =>
  async (dispatch, getState, { storage, tokenStore, cache, exclusively }) => {
    const { user: before, token } = getState().session;
    if (JSON.stringify(before) === JSON.stringify(user)) return;
    const seesOtherwise = cacheOwnerOf(before) !== cacheOwnerOf(user);
    dispatch(session.actions.userChanged(user));
    if (seesOtherwise) {
      dispatch(workingSet.actions.loaded(workingSet.getInitialState()));
      dispatch(reads.util.resetApiState());
    }
    await exclusively('session', async () => {
      // Someone else may have signed in from another tab, and this name must never stand beside their token.
      if ((await tokenStore.read()) !== token) return;
      if (seesOtherwise) await cache.clear();
      await storage.setItem(USER_KEY, JSON.stringify(user));
    });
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
  // With no signal the server is not told, but the token is gone and its session lapses.
  const tellServer = () =>
    send({ ...device, token }, { ...closeSession(), key: device.newId() }).catch(() => {});
  await dispatch(endSession(token)).finally(tellServer);
};
