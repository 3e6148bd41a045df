import { expect, test } from 'vitest';
import { allPages, atOnce, idsOf, outcomeOf, statusCounts } from '../../../test/support/answers.js';
import { stationForFile } from '../../../test/support/stationForFile.js';

const station = stationForFile();
const listed = async (query) =>
  idsOf(await allPages(station.operator, `/containers?${new URLSearchParams(query)}`));
const edit = (caller, box, edits) =>
  caller.tries.patch(`/containers/${box.id}`, { version: box.version, ...edits });

test('a wrong check digit needs a reason, which is kept', async () => {
  await expect(station.add({ number: 'ABCU1234561' })).rejects.toThrow(/400.*checkDigitReason/);
  const checkDigitReason = 'As painted on the doors';
  expect(await station.add({ number: 'abcu 123456-1', checkDigitReason })).toMatchObject({
    number: 'ABCU1234561',
    checkDigitReason,
  });
  expect(await station.add({ number: 'ABCU1234560', status: 'CLEARED' })).toMatchObject({
    status: 'AT_PORT',
    checkDigitReason: null,
  });
});

test('a number has one visit at a time, and one for each arrival date', async () => {
  const first = await station.boxAt('DESTUFFED', { arrivalDate: '2024-01-01' });
  const again = (arrivalDate) => station.add({ number: first.number, arrivalDate });
  await expect(again('2024-02-01')).rejects.toThrow(/409.*not gated out/);
  await station.move(first, 'GATE_OUT');
  await expect(again('2024-01-01')).rejects.toThrow(/409.*arrival date/);
  const second = await station.read(await again('2024-02-01'));
  expect([idsOf(second.otherVisits), await listed({ q: first.number })]).toEqual([
    [first.id],
    [second.id, first.id],
  ]);
});

test('of several saves at once one wins, and events use up no version', async () => {
  const box = await station.add();
  await station.move(box, 'PORT_LOADING');
  const answers = await atOnce(5, (index) => edit(station.operator, box, { consignee: `Importer ${index}` }));
  expect(statusCounts(answers)).toEqual({ 200: 1, 409: 4 });
  const bodyOf = (wanted) => answers.find(({ status }) => status === wanted).body;
  expect(bodyOf(409).message).toBe('Updated by someone else, reload.');
  expect(await station.read(box)).toMatchObject({
    ...bodyOf(200),
    version: 2,
    status: 'LOADED',
    sealNo: box.sealNo,
  });
});

test('after gate-in only an admin changes the B/L, with a reason', async () => {
  const box = await station.boxAt('IN_YARD');
  const change = { blNumber: 'BL-NEW', reason: 'Amended by the line' };
  expect(await outcomeOf(edit(station.operator, box, change))).toBe('403 FORBIDDEN');
  expect(await outcomeOf(edit(station.admin, box, { ...change, reason: ' ' }))).toBe('400 BAD_INPUT reason');
  await edit(station.admin, box, change);
  expect((await station.read(box)).timeline.at(-1)).toMatchObject({
    action: 'EDITED',
    reason: change.reason,
  });
});

test('filters combine, and pages neither skip nor repeat while boxes are added', async () => {
  const boxes = [];
  for (const day of [1, 2, 2, 2, 3])
    boxes.unshift(await station.add({ arrivalDate: `2020-05-0${day}`, loadType: day === 3 ? 'LCL' : 'FCL' }));
  await station.move(boxes[1], 'PORT_LOADING');
  const [ids, may] = [idsOf(boxes), { from: '2020-05-01', to: '2020-05-03', limit: 2 }];
  expect(await listed(may)).toEqual(ids);
  expect(await listed({ ...may, from: '2020-05-02', to: '2020-05-02' })).toEqual(ids.slice(1, 4));
  expect([await listed({ ...may, loadType: 'LCL' }), await listed({ ...may, status: 'LOADED' })]).toEqual([
    [ids[0]],
    [ids[1]],
  ]);

  const path = `/containers?${new URLSearchParams(may)}`;
  const { nextCursor } = await station.operator.get(path);
  await station.add({ arrivalDate: '2020-05-03' });
  expect(idsOf(await allPages(station.operator, path, nextCursor))).toEqual(ids.slice(2));
  expect(await outcomeOf(station.operator.tries.get(`${path}&cursor=WzEsMl0`))).toBe('400 BAD_INPUT cursor');
});

test('search takes text as people type it, and never as a pattern', async () => {
  const fields = { number: 'GYOU4047990', blNumber: 'MAEU-77/A', consignee: "Café Straße 100% O'Hara" };
  const box = await station.boxAt('LOADED', fields, { truckNo: 'KA01 ZZ 9' });
  await station.add();
  for (const q of ['gyou 404-799', '047990', 'ka01zz', 'maeu77/a', 'café straße', '%', "o'hara"])
    expect(await listed({ q }), q).toEqual([box.id]);
  for (const q of ['_', '\\', '|', 'G%U', '.*', "' or ''='"]) expect(await listed({ q }), q).toEqual([]);
});

test('operators and CHAs get the invoice’s verdict and never an amount', async () => {
  const box = await station.boxAt('CLEARED');
  const wrong = await station.invoice(box, 'ISSUED');
  await station.accounts.patch(`/invoices/${wrong.id}`, {
    version: wrong.version,
    status: 'CANCELLED',
    reason: 'Not 130.69',
  });
  await station.invoice(box);
  for (const [role, seesAmounts] of Object.entries({ operator: false, cha: false, accounts: true })) {
    const detail = await station[role].get(`/containers/${box.id}`);
    const everything = JSON.stringify([detail, await station[role].get('/refresh')]);
    expect([detail.deliveryGate.open, /110\.75|130\.69|"19\.94/.test(everything)], role).toEqual([
      true,
      seesAmounts,
    ]);
  }
});
