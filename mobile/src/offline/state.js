import { createAction, createSlice, original } from '@reduxjs/toolkit';

/** Empties the whole store, so that nothing of one user's is left for the next. Its payload is what to tell them. */
export const signedOut = createAction('signedOut');

export const session = createSlice({
  name: 'session',
  initialState: { ready: false, user: null, token: null, notice: null },
  reducers: {
    opened: (_state, { payload: { user, token } }) => ({ ready: true, user, token, notice: null }),
    userChanged: (state, { payload: user }) => ({ ...state, user }),
  },
  extraReducers: (on) =>
    on.addCase(signedOut, (state, { payload: notice }) => ({ ...state, ready: true, notice })),
});

/** `problem` is why the last call got no answer, or null. `skew` is the server's clock less the device's. */
export const link = createSlice({
  name: 'link',
  initialState: { problem: null, refreshedAt: null, skew: 0, deviceProblem: null },
  reducers: { changed: (state, { payload }) => void Object.assign(state, payload) },
});

const latestArrivalFirst = (a, b) =>
  (a.arrivalDate === b.arrivalDate ? a.id < b.id : a.arrivalDate < b.arrivalDate) ? 1 : -1;

// Immer does not walk into a frozen list, which matters with thousands of visits.
const inOrder = (visits) => Object.freeze([...visits].sort(latestArrivalFirst));

/** Every open visit that the user may see and those closed today, with the station's set-up. */
export const workingSet = createSlice({
  name: 'workingSet',
  initialState: { visits: [], setup: null, cursor: null, partial: false },
  reducers: {
    loaded: (_state, { payload }) => ({ ...payload, visits: inOrder(payload.visits) }),

    refreshed(state, { payload: { whole, visits, goneIds, setup, cursor } }) {
      Object.assign(state, { cursor, partial: false }, setup && { setup });
      if (!whole && !visits.length && !goneIds.length) return;
      const next = new Map(whole ? [] : original(state).visits.map((visit) => [visit.id, visit]));
      for (const id of goneIds) next.delete(id);
      // An entry's answer can be newer than a refresh that was already on its way.
      for (const visit of visits)
        if (!(next.get(visit.id)?.revision > visit.revision)) next.set(visit.id, visit);
      state.visits = inOrder(next.values());
    },

    /** Takes in the server's replies to queued entries, ahead of the next refresh. */
    answered(state, { payload: replies }) {
      const visits = [...original(state).visits];
      for (const reply of replies) {
        const { container: told = reply, cargoLine } = reply;
        const index = visits.findIndex(({ id }) => id === told.id);
        const known = visits[index];
        if (!known || told.revision <= known.revision) continue;
        const cargoLines = cargoLine
          ? known.cargoLines.map((line) => (line.id === cargoLine.id ? cargoLine : line))
          : known.cargoLines;
        visits[index] = { ...known, cargoLines, ...told };
      }
      state.visits = Object.freeze(visits);
    },
  },
});

/** The user's entries as they stand on the device, in sending order. */
export const queue = createSlice({
  name: 'queue',
  initialState: [],
  reducers: { read: (_state, { payload: entries }) => Object.freeze(entries) },
});

/** Unfinished forms by name, each in parts that are saved one by one. */
export const drafts = createSlice({
  name: 'drafts',
  initialState: {},
  reducers: {
    read: (_state, { payload }) => payload,
    partSet(state, { payload: { name, part, value } }) {
      if (value) (state[name] ??= {})[part] = value;
      else delete state[name]?.[part];
    },
    dropped: (state, { payload: name }) => void delete state[name],
  },
});
