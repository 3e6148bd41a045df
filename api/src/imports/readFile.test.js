import { read, write } from '@e965/xlsx';
import { LIMITS } from '@tallyshed/domain/limits';
import { zipSync } from 'fflate';
import { describe, expect, test } from 'vitest';
import { csvOf, workbookOf } from '../../../test/support/lists.js';
import { readList, valuesIn } from '../../../test/support/readList.js';

const HEADINGS = ['Container #', 'Size', 'Load type', 'Vessel', 'B/L', 'Consignee', 'Seal', 'ETA'];
const ROWS = [
  [
    'CSQU3054383',
    '40HC',
    'FCL',
    'Coral Meridian 041W',
    '00123456',
    'Müller – Söhne, Köln',
    '000789',
    '2027-01-07',
  ],
  ['ABCU1234560', '20GP', 'LCL', 'Coral Meridian 041W', 'SBL7700', 'Lotus Loom', 'SL4411', '2027-01-07'],
];
const LIST = [HEADINGS, ...ROWS];
const NAMES = [
  'number',
  'sizeType',
  'loadType',
  'vesselVoyage',
  'blNumber',
  'consignee',
  'sealNo',
  'arrivalDate',
];
const BOXES = ROWS.map((cells) => Object.fromEntries(NAMES.map((name, index) => [name, cells[index]])));

const text = csvOf(LIST).toString();
const utf16 = () => Buffer.from(`\ufeff${csvOf(LIST, { delimiter: '\t' })}`, 'utf16le');
const boxesIn = (file, choices) => valuesIn('vessel-list', file, choices);

test.each(
  Object.entries({
    commas: LIST,
    semicolons: csvOf(LIST, { delimiter: ';' }),
    'a sep= line': `sep=;\n${csvOf(LIST, { delimiter: ';' })}`,
    'rows pasted from Excel': LIST.map((cells) => `${cells.join('\t')}\r\n`).join(''),
    'Windows line ends': text.replaceAll('\n', '\r\n'),
    'old Mac line ends': text.replaceAll('\n', '\r'),
    'mixed line ends': text.replace('\n', '\r\n'),
    'UTF-8 with a mark': `\ufeff${text}`,
    'Windows-1252': Buffer.from(text.replace('–', '\x96'), 'latin1'),
    'UTF-16, little end first': utf16(),
    'UTF-16, big end first': utf16().swap16(),
    'title rows': [['Discharge list, week 2'], ['Vessel:', 'Coral Meridian', 'Voyage:', '041W'], [], ...LIST],
    'a title with commas over semicolons': `Discharge list, East Quay, week 2\n${csvOf(LIST, { delimiter: ';' })}`,
    'a blank row above the header': [[], ...LIST],
    'no header': ROWS,
    'blank rows': [HEADINGS, [], ROWS[0], ['', ' ', ''], ROWS[1], []],
    'a totals row': [...LIST, ['Total', '2 containers']],
    'the headings again on each page': [HEADINGS, ROWS[0], HEADINGS, ROWS[1]],
    'unnamed and unknown columns': [
      ['', ...HEADINGS, 'Shipper'],
      ...ROWS.map((cells, index) => [index + 1, ...cells, 'X']),
    ],
    'the same heading twice': [
      ['Seal', ...HEADINGS, 'Seal'],
      ...ROWS.map((cells) => ['', ...cells, 'OTHER']),
    ],
    'padding and non-breaking spaces': LIST.map((cells) =>
      cells.map((cell) => ` ${cell.replaceAll(' ', '\u00a0')}\u00a0 `),
    ),
    'lower case': text.replace(/^.*|CSQU|ABCU|HC|GP|[FL]CL/g, (found) => found.toLowerCase()),
    'full-width letters and digits': text.replace('40HC', '４０ＨＣ'),
    'a number in groups': text.replace('CSQU3054383', 'CSQU 305438-3'),
    'cells guarded as text': text.replace('00123456', "'00123456").replace('000789', '="000789"'),
  }),
)('reads a list with %s like a clean one', async (_, file) => expect(await boxesIn(file)).toEqual(BOXES));

test.each(['Café', 'Peña', 'São João', 'Straße', 'Øresund A/S', 'Größe', 'Importação', 'ÉÈ'])(
  'decodes a short file whose only accent is in %s',
  async (name) => {
    for (const encoding of ['utf8', 'latin1']) {
      const { rows } = await readList(
        'vessel-list',
        Buffer.from(`Container,Consignee\nCSQU3054383,${name}`, encoding),
      );
      expect(rows[0].values.consignee).toBe(name);
    }
  },
);

test('decodes UTF-8 whose first accent comes late', async () => {
  expect((await boxesIn([HEADINGS, ...Array(1500).fill(ROWS[1]), ROWS[0]])).at(-1)).toEqual(BOXES[0]);
});

test('numbers rows as the spreadsheet does, and accounts for those that are not data', async () => {
  const twoLines = ROWS[0].with(5, 'Lotus\nLoom');
  const file = [
    ['Discharge list'],
    [],
    HEADINGS,
    twoLines,
    [],
    ROWS[1],
    ['TOTAL', 2],
    ['Prepared by the agent'],
  ];
  const { rows, skipped } = await readList('vessel-list', file);
  expect(rows.map(({ line, values }) => [line, values.consignee])).toEqual([
    [4, 'Lotus Loom'],
    [6, 'Lotus Loom'],
  ]);
  expect(skipped.map(({ line, why }) => `${line} ${why}`)).toEqual([
    '1 Above the headings',
    '7 Totals',
    '8 A remark',
  ]);
});

describe('a workbook', () => {
  test('opens on the sheet that holds the list, or the one chosen', async () => {
    const file = await workbookOf({
      Cover: [
        ['Vessel', 'Consignee'],
        ['A', 'B'],
      ],
      Empty: [],
      List: LIST,
      Late: [HEADINGS, ROWS[1]],
    });
    expect(await readList('vessel-list', file)).toMatchObject({
      sheets: ['Cover', 'List', 'Late'],
      sheet: 'List',
    });
    expect(await boxesIn(file)).toEqual(BOXES);
    expect(await boxesIn(file, { sheet: 'Late' })).toEqual([BOXES[1]]);
  });

  test('leaves a hidden sheet alone', async () => {
    const book = read(await workbookOf({ Old: [HEADINGS, ROWS[1]], List: LIST }));
    book.Workbook.Sheets[0].Hidden = 1;
    expect(await boxesIn(write(book, { type: 'buffer' }))).toEqual(BOXES);
  });

  test('gives its own dates, and the leading zeros that a number format shows', async () => {
    const cells = ROWS[0]
      .with(1, 4510)
      .with(6, { value: 789, format: '000000' })
      .with(7, new Date('2027-01-07'));
    expect(await boxesIn(await workbookOf({ List: [HEADINGS, cells] }))).toEqual([BOXES[0]]);
  });

  test('gives a merged cell to every row that it spans', async () => {
    const merged = [HEADINGS, ROWS[0].with(3, { value: ROWS[0][3], rowSpan: 2 }), ROWS[1].with(3, null)];
    expect(await boxesIn(await workbookOf({ List: merged }))).toEqual(BOXES);
  });

  test('asks nothing about its own numbers', async () => {
    const file = await workbookOf({
      List: [
        ['Marks', 'Pkgs', 'Packing', 'Weight'],
        ['A', 1200, 'Bags', 1.125],
      ],
    });
    expect(await valuesIn('manifest', file)).toMatchObject([{ packages: 1200, weightKg: '1.13' }]);
  });
});

test.each([
  ['a PDF', () => '%PDF-1.7\n', 400, 'Ask for the list as XLSX or CSV'],
  ['an old .xls', () => Buffer.from('d0cf11e0a1b11ae10000', 'hex'), 400, 'save it as XLSX'],
  ['a web page named .xls', () => '<html><table><tr><td>CSQU3054383', 400, 'save it as XLSX'],
  ['other binary data', () => Buffer.from('1f8b0800000000000003', 'hex'), 400, 'Save it as XLSX or CSV'],
  ['an empty file', () => '', 400, 'This file is empty'],
  ['a cut-off workbook', async () => (await workbookOf({ List: LIST })).subarray(0, 900), 400, 'damaged'],
  ['a zip of something else', () => zipSync({ 'list.csv': csvOf(LIST) }), 400, 'not a workbook'],
  ['a quotation mark left open', () => text.replace('Lotus', '"Lotus'), 400, 'Line 3 opens a quotation mark'],
  [
    'too many rows',
    () => `Container\n${'CSQU3054383\n'.repeat(LIMITS.importRows + 1)}`,
    413,
    'over 50,000 rows',
  ],
  ['too many columns', () => [...LIST, Array(201).fill('x')], 413, 'over 200 columns'],
  [
    'a workbook that unpacks to something huge',
    () => zipSync({ 'xl/worksheets/sheet1.xml': Buffer.alloc(LIMITS.importUnpackedBytes + 1) }, { level: 1 }),
    413,
    'unpacks to over 200 MB',
  ],
])('refuses %s, and says what to do', async (_, fileOf, status, advice) => {
  await expect(readList('vessel-list', await fileOf())).rejects.toMatchObject({
    status,
    message: expect.stringContaining(advice),
  });
});

test('a file that is corrected between two previews is read afresh', async () => {
  expect(await boxesIn(text)).toMatchObject(BOXES);
  expect(await boxesIn(text)).toMatchObject(BOXES);
  expect((await boxesIn(text.replace('SL4411', 'SL4412')))[1].sealNo).toBe('SL4412');
});
