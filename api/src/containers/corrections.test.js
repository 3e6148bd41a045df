import { attentionListOf } from '@tallyshed/domain/attention';
import { expect, test } from 'vitest';
import { outcomeOf } from '../../../test/support/answers.js';
import { stationForFile } from '../../../test/support/stationForFile.js';
import { after } from '../../../test/support/visits.js';
import { pick } from '../db/rows.js';

const station = stationForFile();
const reason = 'Wrong box';
const undo = (table, { id }, caller = station.admin) =>
  outcomeOf(caller.tries.post(`/${table}/${id}/void`, { reason }));
const positionOf = (visit) =>
  pick(visit, [
    'status',
    'yardSlot',
    'gateInAt',
    'gateOutAt',
    'destuffedAt',
    'deliveredAt',
    'lastMovementAt',
    'truckNo',
    'currentSealNo',
    'flags',
    'cargoLines',
  ]);

test('a voided gate-in stays visible, and puts the box back on the road', async () => {
  const box = await station.boxAt('IN_TRANSIT');
  const gateIn = await station.move(box, 'GATE_IN', { sealIntact: false, sealNo: 'NEW', truckNo: 'OTHER' });
  expect(await undo('movements', box.movements[1])).toBe('422 NOT_LATEST');
  expect(await undo('movements', gateIn, station.operator)).toBe('200');
  expect(await undo('movements', gateIn)).toBe('422 NOT_LATEST');

  const restored = await station.read(box);
  expect(positionOf(restored)).toEqual(positionOf(box));
  expect(restored.movements[2]).toMatchObject({ id: gateIn.id, voidReason: reason });
  expect(restored.timeline.at(-1)).toMatchObject({ fromStatus: 'IN_YARD', toStatus: 'IN_TRANSIT', reason });
});

test('after 15 minutes only an admin can void', async () => {
  const { movements } = await station.boxAt('LOADED');
  await station.travelTo(after({ minutes: 16 }, station.clock()));
  expect(await undo('movements', movements[0], station.operator)).toBe('403 FORBIDDEN');
  expect(await undo('movements', movements[0])).toBe('200');
});

test('a delivery is voided with its gate-out and its pass, unless the number has come again', async () => {
  const box = await station.boxAt('CLEARED');
  await station.invoice(box);
  const mistaken = await station.deliver(box);
  expect(await undo('movements', (await station.read(box)).movements[3])).toBe('422 NOT_LATEST');
  await undo('deliveries', mistaken);
  const restored = await station.read(box);
  expect([positionOf(restored), restored.movements[3].voidReason]).toEqual([positionOf(box), reason]);

  const real = await station.deliver(box);
  expect(real.gatePassNo).not.toBe(mistaken.gatePassNo);
  await station.add({ number: box.number, arrivalDate: '2099-01-01' });
  expect(await undo('deliveries', real)).toBe('422 LATER_VISIT');
});

test('an LCL box is unwound latest first, and can then be tallied again', async () => {
  const cleared = await station.boxAt('CLEARED', { loadType: 'LCL' });
  await station.invoice(cleared);
  await station.manifest(cleared, 1);
  const destuffed = await station.read(await station.destuff(cleared));
  const [{ id: cargoLineId, packages }] = destuffed.cargoLines;
  const delivery = await station.deliver(cleared, { cargoLineId, packages });
  const delivered = await station.read(cleared);
  const gateOut = await station.move(cleared, 'GATE_OUT');

  expect(await undo('destuffs', destuffed.destuffs[0])).toBe('422 NOT_LATEST');
  for (const [table, record, before] of [
    ['movements', gateOut, delivered],
    ['deliveries', delivery, destuffed],
    ['destuffs', destuffed.destuffs[0], cleared],
  ]) {
    await undo(table, record);
    expect(positionOf(await station.read(cleared)), table).toEqual(positionOf(before));
  }
  expect((await station.destuff(cleared)).cargoLines).toMatchObject([{ manifestPackages: packages }]);
  await expect(station.deliver(cleared, { cargoLineId, packages })).rejects.toThrow('NO_SUCH_LINE');
});

test('a withdrawn box leaves the lists, takes no more work and frees its number', async () => {
  const withdraw = ({ id }) => outcomeOf(station.admin.tries.post(`/containers/${id}/withdraw`, { reason }));
  const box = await station.boxAt('LOADED');
  expect([await withdraw(box), await withdraw(await station.boxAt('IN_YARD'))]).toEqual([
    '200',
    '422 NOT_ALLOWED',
  ]);
  expect((await station.admin.get(`/containers?q=${box.number}`)).items).toEqual([]);
  for (const [step, detail] of Object.entries({
    move: 'PORT_TO_CFS',
    customs: 'FILED',
    manifest: 1,
    invoice: 'DRAFT',
  }))
    await expect(station[step](box, detail)).rejects.toThrow('Not allowed from current status.');
  expect((await station.add(pick(box, ['number', 'arrivalDate']))).status).toBe('AT_PORT');
});

test('an acknowledged item leaves Needs attention, and its note joins the timeline', async () => {
  const [first, box] = [await station.boxAt('IN_YARD'), await station.boxAt('IN_TRANSIT')];
  await station.move(box, 'GATE_IN', { sealIntact: false, location: first.yardSlot.toLowerCase() });
  await station.customs(box, 'HELD');
  const concerns = async () =>
    attentionListOf((await station.admin.get('/refresh')).visits, 6, station.clock()).filter(
      ({ visit }) => visit.id === box.id,
    );
  const acknowledge = ({ key }) =>
    outcomeOf(station.admin.tries.post(`/containers/${box.id}/acknowledgements`, { key, reason: 'Seen' }));

  const items = await concerns();
  expect(items.map(({ kind }) => kind).sort()).toEqual(['HOLD', 'SEAL_BROKEN', 'SLOT_CLASH']);
  for (const item of items)
    expect([await acknowledge(item), await acknowledge(item)]).toEqual(['200', '422 NOTHING_TO_ACKNOWLEDGE']);
  const { status, timeline } = await station.read(box);
  expect([await concerns(), status, timeline.at(-1).reason]).toEqual([[], 'HOLD', 'Seen']);
});
