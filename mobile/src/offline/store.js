import { combineSlices, configureStore } from '@reduxjs/toolkit';
import { reads } from '../services/reads.js';
import { ask } from './calls.js';
import { createSavedCache } from './savedCache.js';
import { createSavedWork } from './savedWork.js';
import { drafts, link, queue, session, signedOut, workingSet } from './state.js';
import { createTurns } from './turns.js';

const slices = combineSlices(session, link, workingSet, queue, drafts, reads);

/**
 * The app's store, built from what the device offers:
 * `{ apiUrl, fetch, storage, tokenStore, photoFiles, newId, exclusively }`.
 * `exclusively(name, job)` takes turns with other browser tabs too; `inTurn` only within this one.
 */
export function createStore(device) {
  const cache = createSavedCache(device);
  const extraArgument = {
    ...device,
    cache,
    work: createSavedWork(device, cache),
    inTurn: createTurns(),
    // Forms that are waiting for the answer to an entry, by its id.
    listeners: new Map(),
    unanswered: new Map(),
    unsavedParts: new Map(),
    lastAuthor: {},
    underWay: {},
    ask: (request) => store.dispatch(ask(request)),
  };
  const store = configureStore({
    reducer: (state, action) => slices(signedOut.match(action) ? undefined : state, action),
    // Both checks walk the whole state on each action.
    middleware: (defaults) =>
      defaults({ thunk: { extraArgument }, immutableCheck: false, serializableCheck: false }).concat(
        reads.middleware,
      ),
    devTools: false,
  });
  return store;
}
