import { expect, test } from 'vitest';
import { csvRows } from '../../../test/support/files.js';
import { daysAgo } from '../../../test/support/station.js';
import { stationForFile } from '../../../test/support/stationForFile.js';
import { tallied } from '../../../test/support/visits.js';

const station = stationForFile();
const rowsFor = async (report, box) =>
  csvRows(await station.operator.get(`/reports/${report}`)).filter(
    ({ Container }) => Container === box.number,
  );

test('the gate register goes by the station’s days, without voids and late reports', async () => {
  const [box, at] = [
    await station.boxAt('IN_TRANSIT', {}, { at: '2024-03-01T06:00:00Z' }),
    '2024-03-01T18:40:00Z',
  ];
  const mistaken = await station.move(box, 'GATE_IN', { at });
  await station.admin.post(`/movements/${mistaken.id}/void`, { reason: 'Wrong truck' });
  await station.move(box, 'GATE_IN', { at, truckNo: 'T-1', sealIntact: false });
  await station.move(box, 'GATE_IN', { at, lateReport: true });

  const on = (day) => rowsFor(`gate-register.csv?from=${day}&to=${day}`, box);
  expect(await on('2024-03-01')).toEqual([]);
  expect(await on('2024-03-02')).toMatchObject([
    { Time: '2024-03-02 00:10', Movement: 'Gate-in', Truck: 'T-1', Seal: 'Seal broken' },
  ]);
});

test('yard stock has the boxes on site, with their dwell', async () => {
  const here = await station.boxAt('HOLD', {}, { at: daysAgo(4.5) });
  expect(await rowsFor('yard-stock.csv', here)).toMatchObject([
    { Status: 'On hold', Slot: here.yardSlot, 'Dwell days': '5' },
  ]);
  for (const status of ['IN_TRANSIT', 'DELIVERED'])
    expect(await rowsFor('yard-stock.csv', await station.boxAt(status))).toEqual([]);
});

test('shed stock has every line with a balance, however many, after the box has left', async () => {
  const box = await station.boxAt('CLEARED', { loadType: 'LCL' });
  const lines = Array.from({ length: 1200 }, (_, index) => tallied({ marks: `M/${index}` }));
  const { cargoLines } = await station.operator.post(`/containers/${box.id}/destuff`, { lines });
  await station.invoice(box);
  for (const [index, packages] of [10, 4].entries())
    await station.deliver(box, { cargoLineId: cargoLines[index].id, packages });
  await station.move(box, 'GATE_OUT');

  const rows = await rowsFor('shed-stock.csv', box);
  expect(rows.map(({ Marks }) => Marks)).toEqual(lines.slice(1).map(({ marks }) => marks));
  expect(rows[0]).toMatchObject({ Received: '10', Delivered: '4', Balance: '6' });
});
