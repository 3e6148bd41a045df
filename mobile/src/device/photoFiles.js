import { Directory, File, Paths } from 'expo-file-system';

// iOS moves the documents folder on each update, so only names are ever stored.
const folder = () => new Directory(Paths.document, 'photos');
const fileOf = (name) => new File(folder(), name);

export const photoFiles = {
  async keep(uri, name) {
    folder().create({ idempotent: true });
    await new File(uri).move(fileOf(name));
  },
  /** As a form part. Expo's fetch takes a File, and throws on React Native's `{ uri }` parts. */
  open: async (name) => (fileOf(name).exists ? fileOf(name) : null),
  uriOf: async (name) => fileOf(name).uri,
  remove: async (name) => fileOf(name).exists && fileOf(name).delete(),
  names: async () =>
    folder().exists
      ? folder()
          .list()
          .map(({ name }) => name)
      : [],
};
