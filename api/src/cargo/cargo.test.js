import { expect, test } from 'vitest';
import { atOnce, outcomeOf, statusCounts } from '../../../test/support/answers.js';
import { stationForFile } from '../../../test/support/stationForFile.js';
import { tallied } from '../../../test/support/visits.js';

const station = stationForFile();
const readyBox = () => station.boxAt('CLEARED', { loadType: 'LCL' });
const tally = (box, lines) =>
  station.operator.tries.post(`/containers/${box.id}/destuff`, { lines: lines.map(tallied) });

test('a manifest can be changed until the doors open, and the tally is set against it', async () => {
  const box = await readyBox();
  const [first, dropped, last] = await station.manifest(box, 3);
  const edit = (edits) => outcomeOf(station.operator.tries.patch(`/manifest-lines/${first.id}`, edits));
  expect([await edit({ version: 1, packages: 10 }), await edit({ version: 1, packages: 9 })]).toEqual([
    '200',
    '409 STALE_VERSION',
  ]);
  await station.operator.delete(`/manifest-lines/${dropped.id}`);

  const short = { manifestLineId: first.id, packages: 8, damagedPackages: 1 };
  expect(await outcomeOf(tally(box, [short]))).toBe('422 LINES_MISSING');
  expect(
    (await tally(box, [{ marks: 'STRAY' }, { marks: last.marks, packages: 0, condition: 'SHORT' }, short]))
      .body,
  ).toMatchObject({
    status: 'DESTUFFED',
    cargoLines: [
      { marks: 'STRAY', manifestPackages: 0 },
      { packages: 0, manifestPackages: last.packages },
      { packages: 8, manifestPackages: 10, damagedPackages: 1, condition: 'SHORT', houseBl: first.houseBl },
    ],
  });
  expect(await edit({ version: 2, packages: 8 })).toBe('422 NOT_ALLOWED');
});

test('de-stuffing waits for customs, and for an admin if the box is FCL', async () => {
  const [filed, fcl] = [await station.boxAt('IN_YARD', { loadType: 'LCL' }), await station.boxAt('CLEARED')];
  await station.customs(filed, 'FILED');
  for (const box of [filed, fcl]) expect(await outcomeOf(tally(box, [{}]))).toBe('422 NOT_ALLOWED');
  await station.admin.patch(`/containers/${fcl.id}`, { version: 1, destuffEnabled: true });
  expect(statusCounts(await atOnce(5, () => tally(fcl, [{}])))).toEqual({ 201: 1, 422: 4 });
  expect((await station.read(fcl)).cargoLines).toHaveLength(1);
});

test('a tally saves whole or not at all, in order, up to 2,000 lines', async () => {
  const box = await readyBox();
  const lines = Array.from({ length: 2000 }, (_, index) => ({ marks: `${2000 - index}`.padEnd(500, 'é') }));
  expect(await tally(box, [...lines, {}])).toMatchObject({
    status: 400,
    body: { fields: { lines: 'Use at most 2,000 lines.' } },
  });
  expect(await outcomeOf(tally(box, lines.with(1500, { damagedPackages: 11 })))).toBe(
    '400 BAD_INPUT lines.1500.damagedPackages',
  );
  expect(await outcomeOf(tally(box, lines.with(0, { id: box.id }).with(1999, { id: box.id })))).toBe(
    '409 DUPLICATE lines',
  );
  expect(await station.read(box)).toMatchObject({ status: 'CLEARED', destuffs: [] });

  const { cargoLines } = (await tally(box, lines)).body;
  expect(cargoLines.map(({ marks }) => ({ marks }))).toEqual(lines);
});

test('moves and amendments are audited, and open or close the box by what is left', async () => {
  const box = await station.boxAt('DESTUFFED');
  const [path, reason] = [`/cargo-lines/${box.cargoLines[0].id}`, 'Recounted'];
  const move = () => outcomeOf(station.operator.tries.post(`${path}/move`, { warehouseLoc: 'S-20' }));
  const recount = (packages) => outcomeOf(station.admin.tries.patch(path, { packages, reason }));
  await station.invoice(box);
  await station.deliver(box, { cargoLineId: box.cargoLines[0].id, packages: 6 });
  expect([await move(), await recount(5), await recount(6), await move()]).toEqual([
    '200',
    '422 BELOW_DELIVERED packages',
    '200',
    '422 NOTHING_LEFT',
  ]);
  await station.admin.post(`/containers/${box.id}/cargo-lines`, tallied({ reason }));

  const { timeline, cargoLines } = await station.read(box);
  expect(cargoLines).toMatchObject([
    { packages: 6, warehouseLoc: 'S-20' },
    { lineNo: 2, deliveredPackages: 0 },
  ]);
  expect(timeline.slice(-3)).toMatchObject([
    { action: 'RELOCATED' },
    { action: 'AMENDED', toStatus: 'DELIVERED', reason },
    { action: 'AMENDED', toStatus: 'DESTUFFED', reason },
  ]);
});

test('the empty box’s gate-out frees its slot, and leaves the cargo in the shed', async () => {
  const box = await station.boxAt('DESTUFFED');
  const { at } = await station.move(box, 'GATE_OUT');
  expect(await station.read(box)).toMatchObject({
    status: 'DESTUFFED',
    yardSlot: null,
    gateOutAt: at,
    cargoLines: box.cargoLines,
  });
});
