import { expect } from 'vitest';
import { readFile } from '../../api/src/imports/readFile.js';
import { csvOf } from './lists.js';

export const FIRM = {
  id: '01900000-0000-7000-8000-000000000001',
  name: 'Anchor Clearing Pvt Ltd',
  licenceNo: '11/2041',
  active: true,
};

const STATION = {
  firms: [FIRM],
  utcOffsets: [{ from: '2000-01-01T00:00:00.000Z', minutes: 330 }],
  now: '2027-03-01T06:00:00.000Z',
};

/** Reads rows, text or bytes as an upload would be read, with no server. */
export const readList = (kind, file, choices = {}) =>
  readFile({ kind, bytes: Array.isArray(file) ? csvOf(file) : file, choices, station: STATION });

/** The values of a list that must have no problems. */
export async function valuesIn(kind, file, choices) {
  const { rows } = await readList(kind, file, choices);
  expect(rows.flatMap(({ problems }) => problems)).toEqual([]);
  return rows.map(({ values }) => values);
}
