import { pipeline } from 'node:stream';
import contentDisposition from 'content-disposition';
import { stringify } from 'csv-stringify';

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

const FOR_EXCEL = {
  bom: true,
  record_delimiter: 'windows',
  escape_formulas: true,
  quoted_match: /[\n\r;\t]/,
  cast: { string: (cell) => (MISREAD_AS_NUMBER.test(cell) ? `'${cell}` : cell) },
};

/** Streams rows as a CSV file. `columns` maps each heading to the function that gives a row's cell. */
export function csvDownload(name, columns, rows) {
  const cellsOf = Object.values(columns);
  async function* records() {
    let headings = [Object.keys(columns)];
    // The headings wait for the first row, so that a failed query is an error and not an empty file.
    for await (const row of rows) {
      yield* headings;
      headings = [];
      yield cellsOf.map((cellOf) => cellOf(row));
    }
    yield* headings;
  }
  // The reply hears of a failure from the stream itself.
  return new Download(
    pipeline(records(), stringify(FOR_EXCEL), () => {}),
    'text/csv; charset=utf-8',
    name,
  );
}
