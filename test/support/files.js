import Papa from 'papaparse';
import sharp from 'sharp';
import { extractText } from 'unpdf';

export const picture = (format = 'jpeg', width = 320, height = 240) =>
  sharp({ create: { width, height, channels: 3, background: '#B4400A' } })
    .toFormat(format)
    .toBuffer();

export function formWith(bytes, name = 'photo.jpg', fields = {}) {
  const form = new FormData();
  for (const [field, value] of Object.entries(fields)) form.append(field, value);
  form.append('file', new Blob([bytes]), name);
  return form;
}

export const uploadPhoto = async (caller) => (await caller.post('/uploads', formWith(await picture()))).url;

/** An upload's URL as a path under the API's base. */
export const pathOf = (url) => url.replace('/api/v1', '');

export const csvRows = (bytes) =>
  Papa.parse(bytes.toString(), { header: true, skipEmptyLines: true, delimiter: ',' }).data;

/** The text of each page, with line breaks as spaces. */
export const pdfPages = async (bytes) =>
  (await extractText(new Uint8Array(bytes))).text.map((page) => page.replace(/\s+/g, ' '));
