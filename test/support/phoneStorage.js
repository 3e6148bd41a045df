const MB = 1024 * 1024;

/** AsyncStorage in memory, as on Android: 6 MB in all, a write whole or not at all, and no reading a row over 2 MB. */
export function phoneStorage() {
  const [rows, sizes] = [new Map(), new Map()];
  const sizeOf = ([key, text]) => key.length + Buffer.byteLength(text);
  const disk = { rows, capacity: 6 * MB, used: 0 };

  function read(key) {
    if (sizes.get(key) > 2 * MB) throw new Error('Row too big to fit into CursorWindow');
    return rows.get(key) ?? null;
  }
  function write(pairs) {
    const growth = pairs.reduce((sum, pair) => sum + sizeOf(pair) - (sizes.get(pair[0]) ?? 0), 0);
    if (growth > 0 && disk.used + growth > disk.capacity) throw new Error('database or disk is full');
    disk.used += growth;
    for (const pair of pairs) {
      rows.set(...pair);
      sizes.set(pair[0], sizeOf(pair));
    }
  }
  function remove(key) {
    disk.used -= sizes.get(key) ?? 0;
    rows.delete(key);
    sizes.delete(key);
  }

  return Object.assign(disk, {
    keysWith: (word) => [...rows.keys()].filter((key) => key.includes(word)),
    calls: {
      getAllKeys: () => [...rows.keys()],
      getItem: read,
      multiGet: (keys) => keys.map((key) => [key, read(key)]),
      setItem: (key, text) => write([[key, text]]),
      multiSet: write,
      removeItem: remove,
      multiRemove: (keys) => keys.forEach(remove),
    },
  });
}
