import { expect, test } from 'vitest';
import { tallied } from '../../../../test/support/visits.js';
import { newDelivery, newDestuff, tallyLine } from './cargo.js';
import { containerEdit, dateRange } from './containers.js';
import { date, decimal, email, instant, percent, text } from './fields.js';
import { tariff } from './invoices.js';
import { newMovement } from './movements.js';
import { invitation } from './station.js';

const FIELDS = { decimal: decimal(8), percent, date, instant, email, text: text(10) };

test.each([
  ['decimal', 350, '350.00'],
  ['decimal', ' 0 ', '0.00'],
  ['decimal', '.5', '0.50'],
  ['decimal', '12,5', '12.50'],
  ['decimal', '1,23,456.70', '123456.70'],
  ['decimal', '1.234,50', '1234.50'],
  ['decimal', '99999999.99', '99999999.99'],
  ['percent', '100', '100.00'],
  ['date', '2028-02-29', '2028-02-29'],
  ['instant', '2031-01-01T00:10:00+05:30', '2030-12-31T18:40:00.000Z'],
  ['email', ' Gate@Sample.TEST ', 'gate@sample.test'],
  ['text', ' Zoë 📦 ', 'Zoë 📦'],
])('the %s %j is read as %j', (field, typed, value) => {
  expect(FIELDS[field].parse(typed)).toBe(value);
});

test.each([
  ['decimal', ['', '-1', '1.005', '1,250', '1e3', 1e21, 'NaN', '12 kg', '1.2.3', '100000000', null, true]],
  ['percent', ['100.01', 'x']],
  ['date', ['2027-02-29', '2027-13-01', '01/02/2027', '0000-01-01', '9999-01-01', '2027-01-01T00:00:00Z']],
  ['instant', ['2027-01-01T10:00:00', '2027-02-30T10:00:00Z', '2000-01-01T00:00:00+14:00', 1_800_000_000]],
  ['email', ['gate', 'a@sample.test, b@sample.test', 'a@sample.test\nBcc: b@sample.test']],
  ['text', ['', '  ', 'a\0b', '\ud800', 'x'.repeat(11), 7]],
])('a %s refuses %j', (field, values) => {
  expect(values.filter((value) => FIELDS[field].safeParse(value).success)).toEqual([]);
});

const charge = { description: 'Lift', unit: 'FIXED', rate: '1' };
const leaving = { recipient: 'Importer', vehicleNo: 'T1' };
const linesOf = (length) => ({ lines: Array.from({ length }, () => tallied()) });

test.each([
  ['negative packages', tallyLine, tallied({ packages: -1 }), ['packages']],
  [
    'half a package, of no weight',
    tallyLine,
    tallied({ packages: 1.5, weightKg: 'x' }),
    ['packages', 'weightKg'],
  ],
  ['more damaged than received', tallyLine, tallied({ damagedPackages: 11 }), ['damagedPackages']],
  ['nothing received in good order', tallyLine, tallied({ packages: 0 }), ['packages']],
  ['a tally of nothing', newDestuff, { lines: [tallied({ packages: 0, condition: 'SHORT' })] }, ['lines']],
  ['no lines', newDestuff, linesOf(0), ['lines']],
  ['2,000 lines', newDestuff, linesOf(2000), []],
  ['2,001 lines', newDestuff, linesOf(2001), ['lines']],
  ['a gate-in with no seal check', newMovement, { type: 'GATE_IN' }, ['location', 'sealIntact']],
  ['a loading with no seal check', newMovement, { type: 'PORT_LOADING', location: 'Quay' }, ['sealIntact']],
  ['a shift with no seal check', newMovement, { type: 'YARD_SHIFT', location: 'A' }, []],
  ['packages of no line', newDelivery, { ...leaving, packages: 1 }, ['cargoLineId']],
  [
    'a line with no count',
    newDelivery,
    { ...leaving, cargoLineId: '00000000-0000-4000-8000-000000000000' },
    ['packages'],
  ],
  ['a CHA with no firm', invitation, { email: 'a@sample.test', name: 'A', role: 'cha' }, ['chaFirmId']],
  ['a range that runs backwards', dateRange, { from: '2031-01-02', to: '2031-01-01' }, ['to']],
  [
    'one code twice',
    tariff,
    { version: 1, items: ['lift', 'LIFT'].map((code) => ({ ...charge, code })) },
    ['items'],
  ],
])('the fields at fault in %s', (_, schema, form, fields) => {
  expect(schema.safeParse(form).error?.issues.map(({ path }) => path.join('.')) ?? []).toEqual(fields);
});

test('an edit carries only what was sent, and never a status, slot or gate time', () => {
  const edit = {
    version: 1,
    sealNo: 'S',
    status: 'CLEARED',
    yardSlot: 'A',
    gateInAt: '2031-01-01T00:00:00Z',
  };
  expect(containerEdit.parse(edit)).toStrictEqual({ version: 1, sealNo: 'S' });
});
