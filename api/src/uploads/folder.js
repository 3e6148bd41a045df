import { access, constants, mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';

/** The file store: `save`, `read` and `remove` by upload id. `read` gives null for a file that is not there. */
export async function openFolder(root) {
  await mkdir(root, { recursive: true });
  await access(root, constants.W_OK);
  // An id's last digits are random, which spreads years of photos over 256 folders.
  const pathOf = (id) => join(root, id.slice(-2), id);
  const remove = (id) => rm(pathOf(id), { force: true });

  return {
    remove,
    read: (id) =>
      readFile(pathOf(id)).catch((error) => (error.code === 'ENOENT' ? null : Promise.reject(error))),
    async save(id, bytes) {
      await mkdir(dirname(pathOf(id)), { recursive: true });
      try {
        // The phone deletes its copy once we answer.
        await writeFile(pathOf(id), bytes, { flush: true, mode: 0o640 });
      } catch (error) {
        await remove(id);
        throw error;
      }
    },
  };
}
