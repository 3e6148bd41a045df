import { bytesOf, ROW_BYTES } from './savedCache.js';

const QUEUE = 'tallyshed:queue:1:';
const DRAFTS = 'tallyshed:draft:1:';

// A new entry takes room for what sending will note on it, so that a full device can still empty itself.
const ROOM_TO_GROW = ' '.repeat(300);

export const DEVICE_FULL = 'This device is full, so this is not saved yet. Free some space, then try again.';
const TOO_LARGE = 'This is too large to keep on this device. Shorten the longest remarks, then try again.';

/** Queued entries and drafts on the device: one key for each, under the user that it belongs to. */
export function createSavedWork({ storage }, cache) {
  const keysUnder = async (prefix) =>
    (await storage.getAllKeys()).filter((key) => key.startsWith(prefix)).sort();

  async function rowsUnder(prefix) {
    const keys = await keysUnder(prefix);
    return keys.length ? (await storage.multiGet(keys)).filter(([, text]) => text) : [];
  }

  /** When room runs out, the cache gives way. Work never does. */
  async function put(key, value, padding = '') {
    const text = JSON.stringify(value) + padding;
    if (bytesOf(text) > ROW_BYTES) throw new Error(TOO_LARGE);
    const write = () => storage.setItem(key, text);
    await write()
      .catch(() => cache.dropLines().then(write))
      .catch(() => cache.clear().then(write))
      .catch((cause) => Promise.reject(new Error(DEVICE_FULL, { cause })));
  }

  const keyOf = ({ userId, place, id }) => `${QUEUE}${userId}:${String(place).padStart(9, '0')}:${id}`;

  // An entry that has not changed stays the same object, so that nothing which shows it is drawn again.
  let parsed = new Map();

  return {
    async entriesOf(userId) {
      const rows = await rowsUnder(`${QUEUE}${userId}:`);
      parsed = new Map(rows.map(([, text]) => [text, parsed.get(text) ?? JSON.parse(text)]));
      return [...parsed.values()];
    },
    async nextPlace(userId) {
      const last = (await keysUnder(`${QUEUE}${userId}:`)).at(-1);
      return last ? Number(last.split(':').at(-2)) + 1 : 1;
    },
    reread: async (entry) => JSON.parse(await storage.getItem(keyOf(entry))),
    addEntry: (entry) => put(keyOf(entry), entry, ROOM_TO_GROW),
    saveEntry: (entry) => put(keyOf(entry), entry),
    removeEntry: (entry) => storage.removeItem(keyOf(entry)),
    countEveryonesEntries: async () => (await keysUnder(QUEUE)).length,

    async draftsOf(userId) {
      const drafts = {};
      for (const [key, text] of await rowsUnder(`${DRAFTS}${userId}:`)) {
        const [name, part] = key.split(':').slice(-2);
        (drafts[name] ??= {})[part] = JSON.parse(text);
      }
      return drafts;
    },
    saveDraftPart({ userId, name, part, value }) {
      const key = `${DRAFTS}${userId}:${name}:${part}`;
      return value ? put(key, value) : storage.removeItem(key);
    },
    async removeDraft(userId, name) {
      const keys = await keysUnder(`${DRAFTS}${userId}:${name}:`);
      if (keys.length) await storage.multiRemove(keys);
    },

    // Work passes between drafts and the queue while this reads, so the drafts are read on both sides.
    everyonesWorkAsText: async () =>
      [await rowsUnder(DRAFTS), await rowsUnder(QUEUE), await rowsUnder(DRAFTS)].join(),
  };
}
