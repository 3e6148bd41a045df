import { packLines, packVisits, unpack } from './packing.js';

const PREFIX = 'tallyshed:cache:';
const HEAD = `${PREFIX}head`;
const FORMAT = 1;
const SHELVES = 64;

// Android's AsyncStorage holds 6 MB in all and cannot read back a row over 2 MB. The rest is left for the queue.
const CACHE_BYTES = 4_500_000;
export const ROW_BYTES = 1_900_000;

export const bytesOf = (text) => new TextEncoder().encode(text).length;

function shelved(visits) {
  const shelves = Array.from({ length: SHELVES }, () => []);
  for (const visit of visits) shelves[parseInt(visit.id.slice(-2), 16) % SHELVES].push(visit);
  return shelves;
}

/**
 * The working set on the device, in small rows, so that a refresh rewrites only what changed. Past the cap, lines
 * give way before visits do. The head, with its cursor, is written last: rows may be newer than it, never older.
 */
export function createSavedCache({ storage, exclusively, newId }) {
  let onDevice = null;
  const readHead = async () => JSON.parse(await storage.getItem(HEAD));

  async function clear() {
    onDevice = null;
    await storage.removeItem(HEAD);
    const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(PREFIX));
    if (keys.length) await storage.multiRemove(keys);
  }

  async function read(owner) {
    const head = await readHead();
    if (head?.format !== FORMAT || head.owner !== owner) return null;
    const rows = new Map(await storage.multiGet(Object.keys(head.sizes).map((name) => PREFIX + name)));
    const row = (name) => JSON.parse(rows.get(PREFIX + name) ?? null);
    const shelves = shelved([]).map((none, index) => {
      const visits = row(`visits:${index}`);
      return visits ? unpack(visits, row(`lines:${index}`)) : none;
    });
    const partial = [...rows.values()].filter(Boolean).length < 2 * SHELVES;
    onDevice = partial ? null : { shelves, stamp: head.stamp };
    const workingSet = {
      visits: shelves.flat(),
      setup: head.setup,
      cursor: partial ? null : head.cursor,
      partial,
    };
    return { workingSet, link: head.link };
  }

  async function write(owner, { workingSet: { visits, setup, cursor }, link: { refreshedAt, skew } }) {
    const before = await readHead();
    // Another tab may have written since, and then no row can be taken as known.
    const known = onDevice && before?.stamp === onDevice.stamp ? onDevice.shelves : null;
    const shelves = shelved(visits);
    const sizes = {};
    let room = CACHE_BYTES - bytesOf(JSON.stringify(setup));
    let stamp = before?.stamp;

    for (const [part, pack] of Object.entries({ visits: packVisits, lines: packLines })) {
      for (const [index, shelf] of shelves.entries()) {
        const name = `${part}:${index}`;
        const same =
          known?.[index].length === shelf.length &&
          shelf.every((visit, place) => visit === known[index][place]);
        const text = same && before.sizes[name] ? null : JSON.stringify(pack(shelf));
        const size = text ? bytesOf(text) : before.sizes[name];
        if (text && stamp === before?.stamp) stamp = newId();
        if (size > Math.min(room, ROW_BYTES)) {
          await storage.removeItem(PREFIX + name);
          continue;
        }
        if (text) await storage.setItem(PREFIX + name, text);
        room -= sizes[name] = size;
      }
    }
    await storage.setItem(
      HEAD,
      JSON.stringify({ format: FORMAT, owner, stamp, sizes, setup, cursor, link: { refreshedAt, skew } }),
    );
    onDevice = { shelves, stamp };
  }

  // The server has all of this, so a cache that cannot be read or written is dropped.
  const guarded =
    (job) =>
    (...given) =>
      exclusively('cache', () => job(...given).catch(clear));
  return { read: guarded(read), write: guarded(write), clear: guarded(clear) };
}
