import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';

/** Only the latest list is kept, since phones are shared. Expo's fetch takes a File as a form part. */
function placeForList() {
  const file = new File(Paths.cache, 'list-to-import');
  if (file.exists) file.delete();
  return file;
}

/** Gives `{ name, part }`, or null if the person backs out. Any type is offered: mail apps mislabel CSV files. */
export async function pickList() {
  const { canceled, assets } = await getDocumentAsync({ copyToCacheDirectory: true });
  if (canceled) return null;
  const part = placeForList();
  await new File(assets[0].uri).move(part);
  return { name: assets[0].name, part };
}

export function partOfText(text) {
  const part = placeForList();
  part.create();
  // As bytes, so that no native string conversion can drop a byte-order mark.
  part.write(new TextEncoder().encode(text));
  return part;
}
