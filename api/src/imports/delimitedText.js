import { Readable } from 'node:stream';
import { TextDecoder } from '@exodus/bytes/encoding-lite.js';
import { parse } from 'csv-parse';
import { ensureString } from 'ensure-string';
import { sheetRowsOf } from './sheetRows.js';
import { notAList, unreadable } from './unreadable.js';

// Node 20's own decoder loses the €, curly quotes and dashes of Windows-1252. Only the reading threads load this file.
globalThis.TextDecoder = TextDecoder;

const AS_PEOPLE_WRITE = {
  record_delimiter: ['\r\r\n', '\r\n', '\n', '\r'],
  relax_column_count: true,
  relax_quotes: true,
  ltrim: true,
};

const CHUNK = 16 * 1024;

function* chunksOf(text) {
  for (let start = 0; start < text.length; start += CHUNK) yield text.subarray(start, start + CHUNK);
}

async function readRows(text, delimiter, most) {
  let unclosed;
  const parser = parse({
    ...AS_PEOPLE_WRITE,
    delimiter,
    skip_records_with_error: true,
    on_skip: (error) => void (unclosed ??= error.records + 1),
  });
  const rows = await sheetRowsOf(Readable.from(chunksOf(text)).pipe(parser), most);
  return { rows, unclosed };
}

/** A text's one sheet, once for each delimiter that it might use. */
export function sheetsOfText(bytes) {
  const text = Buffer.from(ensureString(bytes));
  if (text.subarray(0, CHUNK).includes(0)) throw notAList();
  return ['\t', ';', ',', '|'].map((delimiter) => ({
    name: null,
    peek: async (most) => (await readRows(text, delimiter, most)).rows,
    async read(most) {
      const { rows, unclosed } = await readRows(text, delimiter, most);
      if (unclosed)
        throw unreadable(`Line ${unclosed} opens a quotation mark that never closes. Correct it.`);
      return rows;
    },
  }));
}
