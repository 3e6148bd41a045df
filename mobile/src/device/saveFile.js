import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

/** Offers a downloaded paper to the phone's share sheet, which can open, print, save or send it. */
export async function saveFile({ name, mediaType, bytes }) {
  // Only the latest is kept, since phones are shared.
  const folder = new Directory(Paths.cache, 'papers');
  if (folder.exists) folder.delete();
  folder.create();
  const file = new File(folder, name);
  file.create();
  file.write(bytes);
  await shareAsync(file.uri, { mimeType: mediaType, dialogTitle: name });
}
