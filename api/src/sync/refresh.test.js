import { expect, test } from 'vitest';
import { idsOf } from '../../../test/support/answers.js';
import { slowChangeOf } from '../../../test/support/database.js';
import { stationForFile } from '../../../test/support/stationForFile.js';
import { after } from '../../../test/support/visits.js';

const station = stationForFile();

/** A phone that has taken its first refresh. `refresh` gives the pages of the next, merged. */
async function phoneOf(caller, betweenPages) {
  let cursor = '';
  async function refresh() {
    const page = await caller.get(`/refresh?cursor=${cursor}`);
    ({ cursor } = page);
    if (!page.more) return page;
    await betweenPages?.(page);
    const rest = await refresh();
    return { ...page, visits: [...page.visits, ...rest.visits], goneIds: [...page.goneIds, ...rest.goneIds] };
  }
  return { first: await refresh(), refresh };
}

test('the first refresh has the open visits with their lines, and those closed today', async () => {
  const closedYesterday = await station.boxAt('DELIVERED');
  await station.travelTo(`${after({ days: 2 }, station.clock()).slice(0, 10)}T06:00:00.000Z`);
  const [closedToday, inShed] = [await station.boxAt('DELIVERED'), await station.boxAt('DESTUFFED')];
  const { first } = await phoneOf(station.operator);
  expect([closedYesterday, closedToday].map(({ id }) => idsOf(first.visits).includes(id))).toEqual([
    false,
    true,
  ]);
  expect(first.visits.find(({ id }) => id === inShed.id)).toMatchObject({
    invoiceGate: 'NO_INVOICE',
    cargoLines: [{ packages: 10 }],
  });
  expect(first).toMatchObject({ whole: true, setup: { station: { timeZone: 'Asia/Kolkata' } } });
});

test('with nothing changed it is under 2 KB', async () => {
  await station.boxAt('DESTUFFED');
  const quiet = await (await phoneOf(station.admin)).refresh();
  expect(quiet).toMatchObject({ whole: false, visits: [], goneIds: [] });
  expect(JSON.stringify(quiet).length).toBeLessThan(2000);
});

test('each kind of change brings its box, and only that', async () => {
  const box = await station.boxAt('IN_YARD', { loadType: 'LCL' });
  const phone = await phoneOf(station.cha);
  const line = async () => (await station.read(box)).cargoLines[0];
  for (const change of [
    () => station.move(box, 'YARD_SHIFT'),
    () => station.manifest(box, 1),
    () => station.customs(box, 'OUT_OF_CHARGE'),
    () => station.destuff(box),
    () => station.invoice(box, 'DRAFT'),
    () => station.invoice(box),
    async () => station.operator.post(`/cargo-lines/${(await line()).id}/move`, { warehouseLoc: 'S-20' }),
    async () => station.deliver(box, { cargoLineId: (await line()).id, packages: 1 }),
  ]) {
    await change();
    const { revision } = await station.read(box);
    expect((await phone.refresh()).visits, String(change)).toMatchObject([{ id: box.id, revision }]);
  }
});

test('a change that commits late is not missed', async () => {
  const [slow, quick] = [await station.add(), await station.add()];
  const phone = await phoneOf(station.operator);
  const colleague = await slowChangeOf(station.db, slow, { consignee: 'Late' });
  await station.move(quick, 'PORT_LOADING');
  const meanwhile = [await phone.refresh(), await phone.refresh()];
  await colleague.commit();
  expect(meanwhile.map(({ visits }) => idsOf(visits))).toEqual([[quick.id], []]);
  expect((await phone.refresh()).visits).toMatchObject([{ id: slow.id, consignee: 'Late' }]);
});

test('a long refresh comes in pages, and misses no change made between them', async () => {
  const added = [];
  for (let count = 0; count < 260; count++) added.push(await station.add());
  const moves = ['PORT_LOADING'];
  const phone = await phoneOf(station.operator, () => station.move(added[0], moves.pop()));
  const ids = idsOf(phone.first.visits);
  expect([moves, new Set(ids).size]).toEqual([[], ids.length]);
  expect(ids).toEqual(expect.arrayContaining(idsOf(added)));
  expect((await phone.refresh()).visits).toMatchObject([{ id: added[0].id, status: 'LOADED' }]);
});

test('a reassigned box is dropped once by its old firm, and a withdrawn one by everyone', async () => {
  const box = await station.add();
  const [old, next] = [await phoneOf(station.cha), await phoneOf(station.otherCha)];
  await station.admin.patch(`/containers/${box.id}`, { version: 1, chaFirmId: station.firms[1].id });
  await station.move(box, 'PORT_LOADING');
  expect(await old.refresh()).toMatchObject({ visits: [], goneIds: [box.id] });
  expect(await next.refresh()).toMatchObject({ visits: [{ id: box.id }], goneIds: [] });

  await station.admin.post(`/containers/${box.id}/withdraw`, { reason: 'Sent elsewhere' });
  expect(await old.refresh()).toMatchObject({ visits: [], goneIds: [] });
  expect(await next.refresh()).toMatchObject({ visits: [], goneIds: [box.id] });
});

test('the set-up comes again only when it has changed', async () => {
  const phone = await phoneOf(station.operator);
  await station.admin.post('/list-items', { kind: 'PACKAGE_TYPE', first: 'Drums' });
  expect((await phone.refresh()).setup.lists.PACKAGE_TYPE).toEqual(['Drums']);
  expect((await phone.refresh()).setup).toBeUndefined();
});

test('a cursor made for another firm, or damaged, starts afresh', async () => {
  const { cursor } = await (await phoneOf(station.cha)).refresh();
  expect((await station.otherCha.get(`/refresh?cursor=${cursor}`)).whole).toBe(true);
  expect((await station.cha.get(`/refresh?cursor=x${cursor}`)).whole).toBe(true);
});
