import { getDocumentAsync } from 'expo-document-picker';

export async function pickList() {
  const { canceled, assets } = await getDocumentAsync({ base64: false });
  if (canceled) return null;
  // A copy, since a browser will not send a file that Excel has saved again since it was picked.
  return { name: assets[0].name, part: new Blob([await assets[0].file.arrayBuffer()]) };
}

export const partOfText = (text) => new Blob([text]);
