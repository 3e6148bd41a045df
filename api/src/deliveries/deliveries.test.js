import { expect, test } from 'vitest';
import { atOnce, outcomeOf, statusCounts } from '../../../test/support/answers.js';
import { stationForFile } from '../../../test/support/stationForFile.js';

const station = stationForFile();
const deliver = (box, packages) =>
  station.operator.tries.post(`/containers/${box.id}/deliveries`, {
    recipient: 'Sample Importer',
    vehicleNo: 'MH00 TS 1',
    cargoLineId: box.cargoLines[0]?.id,
    packages,
  });

async function paidLineOfTen() {
  const box = await station.boxAt('DESTUFFED');
  await station.invoice(box);
  return box;
}

test('of 10 packages 6 go, 5 are refused, and 4 close the box', async () => {
  const box = await paidLineOfTen();
  expect((await deliver(box, 6)).body.container.status).toBe('DESTUFFED');
  expect(await outcomeOf(deliver(box, 5))).toBe('422 OVER_BALANCE packages');
  await deliver(box, 4);
  expect(await station.read(box)).toMatchObject({ status: 'DELIVERED', gateOutAt: null });
});

test('twenty simultaneous deliveries of 1 from a line of 10 deliver 10, on ten passes', async () => {
  const box = await paidLineOfTen();
  expect(statusCounts(await atOnce(20, () => deliver(box, 1)))).toEqual({ 201: 10, 422: 10 });
  const { status, cargoLines, deliveries } = await station.read(box);
  const passes = new Set(deliveries.map(({ gatePassNo }) => gatePassNo));
  expect([status, cargoLines[0].deliveredPackages, passes.size]).toEqual(['DELIVERED', 10, 10]);
});

test('a paid box cannot let out another box’s line', async () => {
  const { cargoLines } = await station.boxAt('DESTUFFED');
  expect(await outcomeOf(deliver({ ...(await paidLineOfTen()), cargoLines }, 1))).toBe(
    '422 NO_SUCH_LINE cargoLineId',
  );
});

test('a hold after de-stuffing stops delivery, until it is both released and cleared', async () => {
  const box = await paidLineOfTen();
  await station.customs(box, 'HELD');
  expect(await outcomeOf(deliver(box, 1))).toBe('422 NOT_ALLOWED');
  await station.admin.post(`/containers/${box.id}/release`, { reason: 'Examined' });
  expect(await outcomeOf(deliver(box, 1))).toBe('422 NOT_CLEARED');
  await station.customs(box, 'OUT_OF_CHARGE');
  expect(await outcomeOf(deliver(box, 1))).toBe('201');
});

test.each([
  ['DRAFT', true, null, '422 NOT_PAID'],
  ['ISSUED', false, null, '422 NOT_PAID'],
  ['ISSUED', true, null, '201'],
  ['ISSUED', true, 'CANCELLED', '422 NOT_PAID'],
  ['PAID', false, null, '201'],
  ['PAID', false, 'ISSUED', '422 NOT_PAID'],
])('an invoice %s (credit: %s, then: %s) gives %s', async (first, creditAllowed, status, outcome) => {
  const box = await station.boxAt('CLEARED');
  const { id, version } = await station.invoice(box, first, { creditAllowed });
  if (status) await station.admin.patch(`/invoices/${id}`, { version, status, reason: 'Mistake' });
  expect(await outcomeOf(deliver(box))).toBe(outcome);
});

test('a request changes no status, and the delivery closes it and writes the gate-out', async () => {
  const box = await station.boxAt('CLEARED');
  const request = (date) =>
    station.cha.tries.post(`/containers/${box.id}/delivery-requests`, { date, note: 'Morning' });
  expect(await outcomeOf(request('2020-01-01'))).toBe('400 BAD_INPUT date');
  expect((await request('2099-01-01')).body).toMatchObject({
    status: 'CLEARED',
    deliveryRequest: { note: 'Morning' },
  });
  await station.invoice(box);
  const { at, id } = (await deliver(box)).body;
  const gone = await station.read(box);
  expect(gone).toMatchObject({ status: 'DELIVERED', gateOutAt: at, yardSlot: null, deliveryRequest: null });
  expect(gone.movements.at(-1)).toMatchObject({ type: 'GATE_OUT', truckNo: 'MH00 TS 1', deliveryId: id });
});
