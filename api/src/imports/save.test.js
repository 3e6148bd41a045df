import { causesOf } from '@tallyshed/domain/imports/fields';
import { beforeAll, expect, test } from 'vitest';
import { sampleLine, sampleNumber } from '../../../dev/sample/goods.js';
import { CLEARED_AND_PAID, listForm, manifestRow, sheetOf, vesselRow } from '../../../test/support/lists.js';
import { stationForFile } from '../../../test/support/stationForFile.js';

const station = stationForFile();
beforeAll(() => station.travelTo('2027-01-21T03:00:00.000Z'));

// On its twentieth day.
const standing = (serial, cells) =>
  vesselRow(serial, { 'Gate in': '01-Jan-2027 10:00', Slot: 'a-01-02-1', ...cells });
const inShed = (serial, line, cells) =>
  standing(serial, {
    ...CLEARED_AND_PAID,
    ...manifestRow(line),
    'FCL/LCL': 'LCL',
    Destuffed: '2027-01-01',
    Shed: 'S-01',
    ...cells,
  });

const send = (step, records, choices) =>
  station.admin.post(`/imports/opening-stock${step}`, listForm(sheetOf(records), choices));
const causesIn = async (records) => (await send('/preview', records)).rows.flatMap(causesOf);

async function open(...records) {
  await send('', records);
  const { items } = await station.admin.get(`/containers?q=${records[0]['CNTR NO']}`);
  return station.read(items[0]);
}

const billOf = async (box) =>
  (await station.invoice(box, 'DRAFT')).lines.map(({ code, qty, fromDay }) => [code, qty, fromDay]);

test('a standing box has one event, no movements, and dwell from its true gate-in', async () => {
  const box = await open(standing(1000));
  expect(box).toMatchObject({
    status: 'IN_YARD',
    gateInAt: '2027-01-01T04:30:00.000Z',
    yardSlot: 'A-01-02-1',
    dwellDays: 20,
    movements: [],
    customsEntries: [],
    timeline: [{ action: 'OPENING_BALANCE', toStatus: 'IN_YARD' }],
    deliveryGate: { customs: { open: false }, invoice: { open: false } },
  });
  expect(await billOf(box)).toEqual([
    ['HANDLING', '1', null],
    ['STORAGE', '17', 4],
  ]);
  expect((await station.admin.get('/refresh')).setup.progress.hasOpeningStock).toBe(true);
  expect(await send('', [standing(1000)])).toMatchObject({ imported: 0 });
});

test('days already billed are not billed again, and do not open the gate', async () => {
  const box = await open(standing(1001, { ...CLEARED_AND_PAID, Paid: 'No', 'Days billed': 10 }));
  expect(await billOf(box)).toEqual([['STORAGE', '7', 14]]);
  await expect(station.deliver(box)).rejects.toThrow('NOT_PAID');
});

test('a cleared and settled box leaves like any other', async () => {
  const box = await open(standing(1002, { ...CLEARED_AND_PAID, Duty: '₹ 1,23,456.50' }));
  expect(box.customsEntries).toMatchObject([
    {
      beNumber: '4410021',
      beDate: '2020-01-08',
      outOfChargeDate: '2020-01-09',
      status: 'OUT_OF_CHARGE',
      dutyAmount: '123456.50',
    },
  ]);
  await station.deliver(box);
  expect((await station.read(box)).status).toBe('DELIVERED');
});

test('a box is as far through customs as its slowest row, and its rows cannot be parted', async () => {
  const rows = [
    standing(1003, CLEARED_AND_PAID),
    standing(1003, { ...CLEARED_AND_PAID, 'BE No': '4410022', 'OOC Date': '', Customs: 'On hold' }),
  ];
  await expect(send('', rows, { lines: [2] })).rejects.toThrow('The rows of one box come in together.');
  const box = await open(...rows);
  expect(box).toMatchObject({ status: 'HOLD', priorStatus: 'IN_YARD' });
  expect(box.customsEntries.map(({ status }) => status)).toEqual(['OUT_OF_CHARGE', 'HELD']);
});

test('cargo whose empty box has left comes in, once, and is delivered line by line', async () => {
  const rows = [0, 1].map((line) => inShed(1004, line, { 'Empty out': '2027-01-05 09:00' }));
  const box = await open(...rows);
  expect(box).toMatchObject({
    status: 'DESTUFFED',
    yardSlot: null,
    dwellDays: 4,
    destuffs: [],
    cargoLines: [0, 1].map(sampleLine),
  });
  expect(await causesIn(rows)).toEqual(['Already in stock.', 'Already in stock.']);
  expect(await causesIn([inShed(1004, 2)])).toEqual([expect.stringContaining('without this line')]);
  for (const { id, packages } of box.cargoLines) await station.deliver(box, { cargoLineId: id, packages });
  expect((await station.read(box)).status).toBe('DELIVERED');
});

test('voiding the first movement puts a box back where it opened', async () => {
  const box = await open(inShed(1005, 0));
  const { id } = await station.move(box, 'GATE_OUT');
  await station.admin.post(`/movements/${id}/void`, { reason: 'Wrong box' });
  expect(await station.read(box)).toMatchObject({
    status: 'DESTUFFED',
    yardSlot: 'A-01-02-1',
    gateOutAt: null,
  });
});

test.each([
  [{ Pkgs: 'some' }, 'Packages: “some” is not a number'],
  [{ Paid: '' }, 'Settled: Line 2 says otherwise'],
  [{ 'BE No': '', 'BE Date': '', 'OOC Date': '' }, 'would let this one out too'],
])('a line with %j holds back its whole box', async (cells, cause) => {
  const rows = [inShed(1006, 0), inShed(1006, 1, cells)];
  expect(await causesIn(rows)).toEqual([
    'Line 3, of the same box, needs attention first.',
    expect.stringContaining(cause),
  ]);
  expect(await send('', rows)).toMatchObject({ imported: 0 });
});

test('a box that is recorded at the port is not passed off as in stock', async () => {
  await station.add({ number: sampleNumber(1007), arrivalDate: '2020-01-07' });
  expect(await causesIn([standing(1007)])).toEqual([expect.stringContaining('not yet arrived')]);
});
