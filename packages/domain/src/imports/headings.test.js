import { expect, test } from 'vitest';
import { FIELDS } from './fields.js';
import { fieldsOf, IMPORT_KINDS } from './kinds.js';
import { tableIn } from './table.js';

const fieldsUnder = (kind, ...rows) =>
  tableIn(
    kind,
    rows.map((cells, index) => ({ line: index + 1, cells })),
    { headerLine: 1 },
  ).columns.map(({ field }) => field);

test.each([
  [
    'vessel-list',
    'number',
    ['Container #', 'CNTR NO', 'Cont. No.', 'CONTAINERNO', 'container_number', 'Equipment ID'],
  ],
  ['vessel-list', 'blNumber', ['B/L', 'Bill of Lading', 'BL No.', 'M.B.L.', 'Master B/L #']],
  ['vessel-list', 'sizeType', ['Size/Type', 'SZ/TP', 'ISO Code']],
  ['vessel-list', 'vesselVoyage', ['Vessel / Voyage', 'VSL/VOY', 'Vessel Name']],
  ['vessel-list', 'arrivalDate', ['ETA', 'Date of arrival', 'Arr. Dt', 'ETA (dd/mm/yyyy)']],
  ['vessel-list', null, ['No.', 'S.No', 'B/L date', 'Shipper', 'No. of containers']],
  ['manifest', 'packages', ['Pkgs', 'No. of Packages', 'QTY']],
  ['manifest', 'marks', ['Marks & Nos.', 'Marks and numbers']],
  ['manifest', 'weightKg', ['Gr. Wt. (KGS)', 'G.W.', 'KGS']],
  ['manifest', null, ['Net weight', 'CBM']],
  ['opening-stock', 'beNumber', ['BOE No', 'B/E #']],
  ['opening-stock', 'outOfChargeDate', ['OOC Date', 'Out of charge dt']],
  ['opening-stock', 'gateInAt', ['Gate In Date & Time', 'In date', 'Date in']],
])('in a %s, knows the headings of %s', (kind, field, headings) => {
  for (const heading of headings) expect(fieldsUnder(kind, [heading], ['7']), heading).toEqual([field]);
});

test.each(Object.keys(IMPORT_KINDS))("knows the %s template's headings, and the API's names", (kind) => {
  const fields = fieldsOf(kind);
  expect(
    fieldsUnder(
      kind,
      fields.map((field) => FIELDS[field].label),
    ),
  ).toEqual(fields);
  expect(fieldsUnder(kind, fields)).toEqual(fields);
});

test('tells a heading used for several things by the cells under it', () => {
  expect(fieldsUnder('vessel-list', ['Size', 'Type', 'Type'], ['40', 'HC', 'LCL'])).toEqual([
    'sizeType',
    'boxType',
    'loadType',
  ]);
  expect(fieldsUnder('opening-stock', ['Type', 'Gate in time'], ['40HC', '7/1/27 14:30'])).toEqual([
    'sizeType',
    'gateInAt',
  ]);
  expect(fieldsUnder('opening-stock', ['Status', 'Status'], ['OOC', 'FCL'])).toEqual([
    'customsStatus',
    'loadType',
  ]);
  expect(fieldsUnder('manifest', ['Package', 'Qty'], ['Cartons', '12'])).toEqual(['packageType', 'packages']);
});

test('keeps a type column beside its size, whatever the type', () => {
  for (const type of ['45G1', 'OT', 'Tank'])
    expect(fieldsUnder('vessel-list', ['Size', 'Type'], ['40', type])).toEqual(['sizeType', 'boxType']);
});

test('does not take "full" under Full/Empty for a load type', () => {
  expect(fieldsUnder('vessel-list', ['Full/Empty', 'Status'], ['F', 'Full'])).toEqual([null, null]);
});
