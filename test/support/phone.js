import { randomUUID } from 'node:crypto';
import { callerFor } from '../../dev/caller.js';
import { selectVisit } from '../../mobile/src/offline/pendingWork.js';
import { keepPhoto } from '../../mobile/src/offline/photos.js';
import { record } from '../../mobile/src/offline/record.js';
import { restoreSession, signIn, signOut } from '../../mobile/src/offline/session.js';
import { createStore } from '../../mobile/src/offline/store.js';
import { startPhotos, sync } from '../../mobile/src/offline/sync.js';
import { createTurns } from '../../mobile/src/offline/turns.js';
import { labelOf, photoSaying } from './entries.js';
import { goodSignal, noSignal } from './networks.js';
import { phoneStorage } from './phoneStorage.js';

const forEver = () => new Promise(() => {});

/** One run of the app's real store on a phone. Once it is killed, nothing that it asks of the device ever happens. */
function launch(phone, { parts, locks }) {
  const stoppers = new Set();
  let alive = true;
  const untilKilled = (work) =>
    new Promise((resolve, reject) => {
      if (!alive) resolve();
      stoppers.add(resolve);
      work.then(resolve, reject).finally(() => stoppers.delete(resolve));
    });
  const whileAlive =
    (call) =>
    async (...given) => {
      if (!alive) await forEver();
      return call(...given).finally(() => alive || forEver());
    };
  const watched = (calls) =>
    Object.fromEntries(
      Object.entries(calls).map(([name, call]) => [
        name,
        whileAlive(async (...given) => {
          await phone.beforeDeviceCall?.(`${name} ${[given[0]].flat().map((each) => [each].flat()[0])}`);
          return alive && call(...given);
        }),
      ]),
    );

  const store = createStore({
    apiUrl: '',
    newId: randomUUID,
    storage: watched(parts.storage),
    tokenStore: watched(parts.tokenStore),
    photoFiles: watched(parts.photoFiles),
    fetch: whileAlive(parts.fetch),
    exclusively: whileAlive((name, job) => locks(name, () => alive && untilKilled(job()))),
  });
  const run = async (thunk) => (alive ? untilKilled(Promise.resolve(store.dispatch(thunk))) : undefined);

  return {
    run,
    isAlive: () => alive,
    subscribe: store.subscribe,
    state: store.getState,
    visit: (box) => selectVisit(store.getState(), box.id),
    queue: () => store.getState().queue,
    signOut: () => run(signOut()),
    kill() {
      alive = false;
      for (const stop of stoppers) stop();
    },
    async sync() {
      await run(sync());
      await run(startPhotos());
    },

    /** Saves as a form does: gives the reply, null while pending, or undefined if the app was killed meanwhile. */
    async save(box, { kind, body, photos: count = 0 }, fixes) {
      const label = labelOf(body);
      const words = Array.from({ length: count }, (_, index) => `${label} ${index}`);
      const noted = { containerId: box.id, label, photos: words, userId: phone.user.id, unsure: true };
      const photos = [];
      for (const each of words)
        photos.push({ name: await run(keepPhoto(each, 'jpg')), lineId: body.lines?.[0].id });
      const fixed = phone.saved.findIndex((each) => fixes && each.label === labelOf(fixes.body));
      if (!fixes) phone.saved.push(noted);
      try {
        const entry = { kind, containerId: box.id, containerNumber: box.number, body, photos };
        const reply = await run(record(entry, fixes));
        noted.unsure = reply === undefined;
        if (fixes) phone.saved[fixed] = noted;
        return reply;
      } catch (error) {
        phone.saved = phone.saved.filter((each) => each !== noted);
        throw error;
      }
    },
  };
}

/**
 * A simulated phone or browser, signed in and refreshed, with the methods of its running app. `saved` lists what its
 * forms accepted. A test sets `network` (see networks.js), and `beforeDeviceCall`, which hears "setItem KEY" and the
 * like, and may throw, wait or kill the app.
 */
export async function phoneOf(station, { user } = station.operator, network = goodSignal) {
  const phone = { disk: phoneStorage(), photos: new Map(), network, saved: [] };
  const apps = [];
  let token = null;
  const parts = {
    storage: phone.disk.calls,
    tokenStore: { read: () => token, save: (given) => (token = given), clear: () => (token = null) },
    photoFiles: {
      keep: (words, name) => phone.photos.set(name, new Blob([photoSaying(words)])),
      open: (name) => phone.photos.get(name),
      remove: (name) => phone.photos.delete(name),
      names: () => [...phone.photos.keys()],
    },
    async fetch(path, options) {
      // Sign-in by mail allows an address ten codes an hour, so the session is opened in the database.
      if (path === '/auth/session') return Response.json(await callerFor(station, phone.user));
      const call = `${options.method} ${path} ${typeof options.body === 'string' ? options.body : ''}`;
      return phone.network(call, (apiUrl = station.apiUrl) => fetch(apiUrl + path, options));
    },
  };
  const locks = createTurns();

  phone.openTab = async () => {
    const app = launch(phone, { parts, locks });
    apps.push(app);
    await app.run(restoreSession());
    return app;
  };
  phone.restart = async () => {
    for (const app of apps.splice(0)) app.kill();
    Object.assign(phone, await phone.openTab());
  };
  phone.signIn = (caller, app = phone) => {
    phone.user = caller.user;
    return app.run(signIn({}));
  };

  await phone.restart();
  await phone.signIn({ user });
  await phone.sync();
  return phone;
}

export const offlinePhoneOf = async (...given) =>
  Object.assign(await phoneOf(...given), { network: noSignal });

/** A `beforeDeviceCall` that fails the calls that match. */
export const failingAt = (pattern) => (call) => {
  if (pattern.test(call)) throw new Error('disk I/O error');
};

export const restartOffline = (phone) =>
  Object.assign(phone, { network: noSignal, beforeDeviceCall: null }).restart();
