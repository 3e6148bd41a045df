import { causesOf } from '@tallyshed/domain/imports/fields';
import { describe, expect, test } from 'vitest';
import { sampleLine } from '../../../dev/sample/goods.js';
import { manifestRow, sheetOf, vesselRow } from '../../../test/support/lists.js';
import { FIRM, readList, valuesIn } from '../../../test/support/readList.js';

const ROW_OF = { 'vessel-list': vesselRow, manifest: manifestRow, 'opening-stock': vesselRow };
const listOf = (kind, ...rows) => sheetOf(rows.map((cells, serial) => ROW_OF[kind](serial, cells)));
const WEIGHT = 'Gross Wt (kg)';

test.each([
  ['vessel-list', { 'Size/Type': '', Size: "40'", Type: 'HQ' }, { sizeType: '40HC' }],
  ['vessel-list', { 'Size/Type': '', Size: '40', Type: 'DRY', Height: `9'6"` }, { sizeType: '40HC' }],
  [
    'vessel-list',
    { 'Vessel/Voy': 'Coral Meridian', Voyage: '041W' },
    { vesselVoyage: 'Coral Meridian 041W' },
  ],
  ['vessel-list', { Consignee: 'Total' }, { consignee: 'Total' }],
  ['vessel-list', { CHA: 'M/s ANCHOR CLEARING' }, { chaFirmId: FIRM.id }],
  ['vessel-list', { CHA: '11/2041' }, { chaFirmId: FIRM.id }],
  ['manifest', { [WEIGHT]: '1,234.50' }, { weightKg: '1234.50' }],
  ['manifest', { [WEIGHT]: '1,23,456.50' }, { weightKg: '123456.50' }],
  ['manifest', { [WEIGHT]: '1234,5' }, { weightKg: '1234.50' }],
  ['manifest', { [WEIGHT]: '1\u00a0234,5' }, { weightKg: '1234.50' }],
  ['manifest', { [WEIGHT]: '1234.565 KGS' }, { weightKg: '1234.57' }],
  ['manifest', { [WEIGHT]: '100 lbs' }, { weightKg: '45.36' }],
  ['manifest', { [WEIGHT]: '', 'Weight (MT)': '1.25' }, { weightKg: '1250.00' }],
  ['manifest', { Pkgs: '1,200', [WEIGHT]: '90' }, { packages: 1200 }],
  ['manifest', { Pkgs: '12 CTNS', Packing: '' }, { packages: 12, packageType: 'CTNS' }],
  ['manifest', { 'Marks & Nos': 'NIL' }, { marks: 'NIL' }],
  ['manifest', { 'Marks & Nos': 'TOTAL' }, { marks: 'TOTAL' }],
  ['opening-stock', { 'Gate in': '07-Jan-2027 14:30' }, { gateInAt: '2027-01-07T09:00:00.000Z' }],
  ['opening-stock', { 'Gate in': '2027-01-07T14:30:00Z' }, { gateInAt: '2027-01-07T14:30:00.000Z' }],
  [
    'opening-stock',
    { 'In date': '2027-01-07', 'In time': '2:30 PM' },
    { gateInAt: '2027-01-07T09:00:00.000Z' },
  ],
  [
    'opening-stock',
    { ETA: '', 'Gate in': '2027-01-07' },
    { gateInAt: '2027-01-06T18:30:00.000Z', arrivalDate: '2027-01-07' },
  ],
])('in a %s, reads %j', async (kind, cells, values) => {
  expect(await valuesIn(kind, listOf(kind, cells))).toMatchObject([values]);
});

const IN = { 'Gate in': '2027-01-07' };

test.each([
  ['vessel-list', { 'CNTR NO': '#N/A' }, 'Container number: “#N/A” is not a value.'],
  ['vessel-list', { Seal: 'NOT PROVIDED' }, 'Seal number: “NOT PROVIDED” is not a value.'],
  ['vessel-list', { 'CNTR NO': 'CSQU3054383 / ABCU1234560' }, 'holds more than one number'],
  ['vessel-list', { 'CNTR NO': 'CSQU305438' }, 'Use 4 letters and 7 digits'],
  ['vessel-list', { 'CNTR NO': 'ABCU1234561' }, 'The check digit does not match'],
  ['vessel-list', { 'B/L': '2.34568E+11' }, 'was rounded by the spreadsheet'],
  ['vessel-list', { CHA: 'Anchor' }, '“Anchor” is not an active firm'],
  ['vessel-list', { Consignee: 'CafÃ©' }, 'has garbled letters'],
  ['vessel-list', { Consignee: 'x'.repeat(201) }, 'Use at most 200 characters'],
  ['vessel-list', { ETA: '30-Feb-2027' }, 'is not a date'],
  ['manifest', { Pkgs: '12 / 14' }, 'holds two numbers'],
  ['manifest', { Pkgs: '10\n200' }, 'holds two numbers'],
  ['manifest', { Pkgs: '2.5' }, 'Enter a whole number'],
  ['manifest', { [WEIGHT]: '-5' }, 'is not a number, 0 or more'],
  ['manifest', { [WEIGHT]: '3 CBM' }, 'is not in kg'],
  ['opening-stock', {}, 'Gate-in: Fill this in.'],
  ['opening-stock', { 'Gate in': '2027-03-02' }, 'Gate-in: The time cannot be over 10 minutes ahead.'],
  ['opening-stock', { ...IN, 'Days billed': '#N/A' }, 'Storage days billed: “#N/A” is not a value.'],
  [
    'opening-stock',
    { ...IN, Customs: 'Cleared', 'BE No': '1', 'BE Date': '2027-01-08' },
    'Enter the out-of-charge date.',
  ],
  [
    'opening-stock',
    { ...IN, Customs: 'Pending', 'OOC Date': '2027-01-09' },
    'yet the row has an out-of-charge date',
  ],
  ['opening-stock', { ...IN, 'Gate out': '2027-01-09' }, 'A box that left loaded is not in stock.'],
  ['opening-stock', { ...IN, Shed: 'S-01' }, 'needs the date when it was de-stuffed'],
])('in a %s, names the one problem with %j', async (kind, cells, cause) => {
  const { rows } = await readList(kind, listOf(kind, cells));
  expect(rows.flatMap(causesOf)).toEqual([expect.stringContaining(cause)]);
});

describe.each([
  {
    kind: 'vessel-list',
    heading: 'ETA',
    field: 'arrivalDate',
    name: 'dateOrder',
    doubtful: '7/1/27',
    ways: [
      ['DMY', '25/1/27', '2027-01-07'],
      ['MDY', '1/25/27', '2027-07-01'],
    ],
  },
  {
    kind: 'manifest',
    heading: WEIGHT,
    field: 'weightKg',
    name: 'decimalMark',
    doubtful: '1,250',
    ways: [
      ['.', '7.5', '1250.00'],
      [',', '7,5', '1.25'],
    ],
  },
])('$doubtful', ({ kind, heading, field, name, doubtful, ways }) => {
  const column = (...cells) => listOf(kind, ...cells.map((cell) => ({ [heading]: cell })));

  test.each(ways)(
    'is read as %s when the column also has %s, or when told so',
    async (way, telling, value) => {
      expect((await valuesIn(kind, column(doubtful, telling)))[0][field]).toBe(value);
      expect((await valuesIn(kind, column(doubtful), { [name]: way }))[0][field]).toBe(value);
    },
  );

  test.each([
    ['nothing tells', [doubtful]],
    ['the column has it both ways', ways.map(([, telling]) => telling)],
  ])('is asked about once, and not guessed, when %s', async (_, others) => {
    const { questions, rows } = await readList(kind, column(doubtful, ...others));
    expect(questions).toMatchObject([{ name, field, line: 2, written: doubtful, answer: null }]);
    expect(rows[0].values[field]).toBeUndefined();
    expect(rows[0].problems).toEqual([{ field, message: expect.stringContaining('could be') }]);
  });
});

test('a value set for all rows fills only what the file lacks', async () => {
  const file = listOf('vessel-list', { 'FCL/LCL': '' }, { 'FCL/LCL': '#N/A' }, {});
  const boxes = await valuesIn('vessel-list', file, { defaults: { loadType: 'LCL', chaFirmId: FIRM.id } });
  expect(boxes.map(({ loadType }) => loadType)).toEqual(['LCL', 'LCL', 'FCL']);
  expect(boxes[2].chaFirmId).toBe(FIRM.id);
});

test('the person can name the header and the columns', async () => {
  const choices = { headerLine: 1, columns: ['weightKg', null, 'packages', 'marks', 'packageType'] };
  expect(await valuesIn('manifest', 'Gewicht;Pos;Anzahl;Zeichen;Art\n12,5;1;4;AB;Kisten', choices)).toEqual([
    { weightKg: '12.50', packages: 4, marks: 'AB', packageType: 'Kisten' },
  ]);
});

test('a ditto repeats the cell above, but never a weight', async () => {
  const { rows } = await readList(
    'manifest',
    listOf('manifest', {}, { Consignee: '-do-', [WEIGHT]: '-do-' }),
  );
  expect(rows[1].values.consignee).toBe('Lotus Loom Textiles');
  expect(rows[1].problems).toMatchObject([{ field: 'weightKg' }]);
});

test.each([
  ['labelled', ['', '', 'TOTAL', '', 33, 'Cartons', '1393.70']],
  ['bare', ['', '', '', '', 33, '', '1393.70']],
])('a manifest with no header and %s totals reads like a clean one', async (_, totals) => {
  const file = [...listOf('manifest', {}, {}, {}).slice(1), totals];
  expect(await valuesIn('manifest', file)).toEqual([0, 1, 2].map(sampleLine));
});

test('a row of units under the headings counts as part of them', async () => {
  const file = 'Marks,Pkgs,Packing,Weight\n,(Nos),,(MT)\nAB,4,Crates,1.25';
  expect(await valuesIn('manifest', file)).toMatchObject([{ weightKg: '1250.00' }]);
});
