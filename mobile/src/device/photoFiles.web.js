import { createStore, del, get, keys, set } from 'idb-keyval';

const photos = createStore('tallyshed', 'photos');
const shown = new Map();

export const photoFiles = {
  async keep(uri, name) {
    await set(name, await (await fetch(uri)).blob(), photos);
    URL.revokeObjectURL(uri);
  },
  open: (name) => get(name, photos),
  async uriOf(name) {
    const blob = !shown.has(name) && (await get(name, photos));
    if (blob) shown.set(name, URL.createObjectURL(blob));
    return shown.get(name);
  },
  remove(name) {
    URL.revokeObjectURL(shown.get(name));
    shown.delete(name);
    return del(name, photos);
  },
  names: () => keys(photos),
};
