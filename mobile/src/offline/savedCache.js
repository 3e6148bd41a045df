import { packLines, packVisits, unpack } from './packing.js';

const PREFIX = 'tallyshed:cache:';
const HEAD = `${PREFIX}head`;
const FORMAT = 2;
const SHELVES = 64;

// Android's AsyncStorage holds 6 MB in all and cannot read back a row over 2 MB; a browser holds 5 MB.
// The cache fills the device only this far, which leaves the rest for new work.
const FILL_TO_BYTES = 4_700_000;
export const ROW_BYTES = 1_900_000;

export const bytesOf = (text) => new TextEncoder().encode(text).length;

/** A cache is good only for the person, role and firm that it was fetched for. */
export const cacheOwnerOf = ({ id, role, chaFirmId }) => [id, role, chaFirmId].join();

const PARTS = {
  visits: { pack: packVisits, isSame: (visit, was) => visit === was },
  lines: {
    pack: packLines,
    isSame: (visit, was) => visit.cargoLines === was.cargoLines && visit.manifestLines === was.manifestLines,
  },
};

const shelfOf = (id) => parseInt(id.slice(-2), 16) % SHELVES;

function shelved(visits) {
  const shelves = Array.from({ length: SHELVES }, () => []);
  for (const visit of visits) shelves[shelfOf(visit.id)].push(visit);
  return shelves;
}

/** The rows that fit in `room`, lines giving way before visits do, and the text of those not `known` to be saved. */
function rowsFor(shelves, room, known) {
  const [sizes, kept, unsaved] = [{}, [], []];
  for (const [part, { pack, isSame }] of Object.entries(PARTS)) {
    for (const [index, shelf] of shelves.entries()) {
      const [name, was] = [`${part}:${index}`, known?.shelves[index]];
      if (part === 'lines' && shelf.some((visit) => visit.linesMissing)) continue;
      const same = was?.length === shelf.length && shelf.every((visit, place) => isSame(visit, was[place]));
      const text = same && known.sizes[name] ? null : JSON.stringify(pack(shelf));
      sizes[name] = text ? bytesOf(text) : known.sizes[name];
      if (sizes[name] > Math.min(room, ROW_BYTES)) continue;
      room -= sizes[name];
      kept.push(name);
      if (text || !known.kept.includes(name))
        unsaved.push([PREFIX + name, text ?? JSON.stringify(pack(shelf))]);
    }
  }
  return { sizes, kept, unsaved };
}

/**
 * The working set on the device, in small rows, so that a refresh rewrites only what changed.
 * The head, with its cursor, is written last: rows may be newer than it, never older.
 */
export function createSavedCache({ storage, exclusively, newId }) {
  let onDevice = null;
  const keysThat = async (match) => (await storage.getAllKeys()).filter(match);
  const textsOf = async (keys) => new Map(keys.length ? await storage.multiGet(keys) : []);
  const remove = (keys) => keys.length > 0 && storage.multiRemove(keys);
  const saveHead = (head) => storage.setItem(HEAD, JSON.stringify(head));

  async function headOf(user) {
    const head = JSON.parse(await storage.getItem(HEAD));
    return head?.format === FORMAT && head.owner === cacheOwnerOf(user) ? head : null;
  }

  async function clear() {
    onDevice = null;
    await storage.removeItem(HEAD);
    await remove(await keysThat((key) => key.startsWith(PREFIX)));
  }

  const dropLines = async () => remove(await keysThat((key) => key.startsWith(`${PREFIX}lines:`)));

  async function readShelves(indexes) {
    const rows = await textsOf(
      indexes.flatMap((index) => Object.keys(PARTS).map((part) => `${PREFIX}${part}:${index}`)),
    );
    const row = (name) => JSON.parse(rows.get(PREFIX + name) ?? null);
    const shelves = indexes.map((index) => {
      const visits = row(`visits:${index}`);
      return visits ? unpack(visits, row(`lines:${index}`)) : [];
    });
    return { shelves, whole: [...rows.values()].every(Boolean) };
  }

  async function read(user) {
    const head = await headOf(user);
    if (!head) return null;
    const { shelves, whole } = await readShelves([...Array(SHELVES).keys()]);
    const partial = head.partial || !whole;
    onDevice = partial ? null : { shelves, stamp: head.stamp };
    const cursor = partial ? null : head.cursor;
    return { workingSet: { visits: shelves.flat(), setup: head.setup, cursor, partial }, link: head.link };
  }

  async function find(user, ids) {
    const { shelves } = await readShelves((await headOf(user)) ? [...new Set(ids.map(shelfOf))] : []);
    return shelves.flat().filter(({ id }) => ids.includes(id));
  }

  async function write({ session: { user }, workingSet: { visits, ...rest }, link: { refreshedAt, skew } }) {
    const before = (await headOf(user)) ?? (await clear());
    const keys = await keysThat((key) => key !== HEAD);
    const present = keys.filter((key) => key.startsWith(PREFIX)).map((key) => key.slice(PREFIX.length));
    const work = await textsOf(keys.filter((key) => !key.startsWith(PREFIX)));
    const room = FILL_TO_BYTES - bytesOf(JSON.stringify(rest.setup) + [...work].join());

    // Another tab may have written since, and then no row can be taken as known.
    const known =
      before && before.stamp === onDevice?.stamp ? { ...before, ...onDevice, kept: present } : null;
    const shelves = shelved(visits);
    const { sizes, kept, unsaved } = rowsFor(shelves, room, known);
    const saved = await textsOf(before && !known ? unsaved.map(([key]) => key) : []);
    const changed = unsaved.filter(([key, text]) => saved.get(key) !== text);
    const stamp = changed.length || !before ? newId() : before.stamp;

    // That tab's cursor may be ahead of these rows, and must not outlive a crash among them.
    if (changed.length && before && !known) await saveHead({ ...before, stamp, cursor: null });
    await remove(present.filter((name) => !kept.includes(name)).map((name) => PREFIX + name));
    if (changed.length) await storage.multiSet(changed);
    const link = { refreshedAt, skew };
    await saveHead({ ...rest, format: FORMAT, owner: cacheOwnerOf(user), stamp, sizes, link });
    onDevice = { shelves, stamp };
  }

  // The server has all of this, so a cache that cannot be read or written is dropped.
  const guarded = ([name, job]) => [
    name,
    (...given) => exclusively('cache', () => job(...given).catch(clear)),
  ];
  return Object.fromEntries(Object.entries({ read, find, write, dropLines, clear }).map(guarded));
}
