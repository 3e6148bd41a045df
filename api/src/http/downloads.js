import { Readable } from 'node:stream';
import contentDisposition from 'content-disposition';
import { stringify } from 'csv-stringify/sync';

/** What a handler returns to send a file in place of JSON. */
export class Download {
  constructor(content, mediaType, name) {
    this.content = content;
    this.headers = {
      'content-type': mediaType,
      ...(name && { 'content-disposition': contentDisposition(name) }),
    };
  }
}

// Excel would drop a seal number's leading zeros, and round a long B/L number.
const MISREAD_AS_NUMBER = /^(0\d+|\d{12,}|\d+E\d+)$/i;

const ROWS_A_CHUNK = 250;

const FOR_EXCEL = {
  record_delimiter: 'windows',
  escape_formulas: true,
  quoted_match: /[\n\r;\t]/,
  cast: { string: (cell) => (MISREAD_AS_NUMBER.test(cell) ? `'${cell}` : cell) },
};

/** Streams rows as a CSV file. `columns` maps each heading to the function that gives a row's cell. */
export function csvDownload(name, columns, rows) {
  const cellsOf = Object.values(columns);
  async function* chunks() {
    // The headings wait for the first rows, so that a failed query is an error and not an empty file.
    let [records, bom] = [[Object.keys(columns)], true];
    for await (const row of rows) {
      if (records.push(cellsOf.map((cellOf) => cellOf(row))) < ROWS_A_CHUNK) continue;
      yield stringify(records, { ...FOR_EXCEL, bom });
      [records, bom] = [[], false];
    }
    yield stringify(records, { ...FOR_EXCEL, bom });
  }
  return new Download(Readable.from(chunks(), { objectMode: false }), 'text/csv; charset=utf-8', name);
}
