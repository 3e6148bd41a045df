import { buffer } from 'node:stream/consumers';
import { expect, test } from 'vitest';
import { csvDownload } from './downloads.js';

const written = async (rows) =>
  String(await buffer(csvDownload('a.csv', { Text: (row) => row }, rows).content));

test.each([
  ['Zoë 货物', 'Zoë 货物'],
  ['a, "b"\nc', '"a, ""b""\nc"'],
  ['a;=1+1', '"a;=1+1"'],
  ['0.50', '0.50'],
  ...['=1+1', '+1+1', '-1+1', '@SUM(A1)', '007123', '123456789012345678', '12E3'].map((cell) => [
    cell,
    `'${cell}`,
  ]),
])('%j is written for Excel as %j', async (cell, safe) => {
  expect(await written([cell])).toBe(`\ufeffText\r\n${safe}\r\n`);
});

test('a file with no rows still has its headings', async () => {
  expect(await written([])).toBe('\ufeffText\r\n');
});

test.each([249, 250, 1001])('a file of %i rows has each once, under one byte-order mark', async (length) => {
  const rows = Array.from({ length }, (_, index) => `Row ${index}`);
  expect(await written(rows)).toBe(`\ufeff${['Text', ...rows].join('\r\n')}\r\n`);
});
