import { expect, test } from 'vitest';
import { outcomeOf } from '../../../test/support/answers.js';
import { stationForFile } from '../../../test/support/stationForFile.js';

const station = stationForFile();
const statusOf = async (box) => (await station.read(box)).status;
const edit = (caller, { id, version }, edits) =>
  outcomeOf(caller.tries.patch(`/customs-entries/${id}`, { version, ...edits }));

test('posting a number again advances its entry, and out-of-charge clears the box', async () => {
  const box = await station.boxAt('IN_YARD');
  const filed = await station.customs(box, 'FILED', { beNumber: 'be-1' });
  expect(await edit(station.cha, filed, { status: 'OUT_OF_CHARGE' })).toBe('400 BAD_INPUT outOfChargeDate');
  await station.customs(box, 'OUT_OF_CHARGE', { beNumber: 'BE-1' });
  expect(await edit(station.cha, filed, { dutyAmount: '1' })).toBe('409 STALE_VERSION');
  const { status, customsEntries, timeline } = await station.read(box);
  expect([status, customsEntries]).toMatchObject([
    'CLEARED',
    [{ id: filed.id, userName: station.cha.user.name }],
  ]);
  expect(timeline.at(-1)).toMatchObject({
    action: 'OUT_OF_CHARGE',
    fromStatus: 'IN_YARD',
    toStatus: 'CLEARED',
  });
});

test('every entry must be out of charge, and a voided one counts for nothing', async () => {
  const box = await station.boxAt('CLEARED');
  const undo = ({ id }) => station.admin.post(`/customs-entries/${id}/void`, { reason: 'Wrong box' });
  const second = await station.customs(box, 'FILED', { beNumber: 'BE-2' });
  expect(await statusOf(box)).toBe('IN_YARD');
  expect(await edit(station.cha, await undo(second), { status: 'HELD' })).toBe('422 VOIDED');
  expect(await statusOf(box)).toBe('CLEARED');
  await undo(box.customsEntries[0]);
  expect(await statusOf(box)).toBe('IN_YARD');
});

test('only an admin moves an entry back, and not after delivery', async () => {
  const [box, gone] = [await station.boxAt('CLEARED'), await station.boxAt('DELIVERED')];
  const back = { status: 'ASSESSED', reason: 'Entered too soon' };
  expect(await edit(station.cha, box.customsEntries[0], back)).toBe('403 FORBIDDEN');
  await expect(station.customs(box, 'FILED')).rejects.toThrow('FORBIDDEN');
  expect([await edit(station.admin, box.customsEntries[0], back), await statusOf(box)]).toEqual([
    '200',
    'IN_YARD',
  ]);
  expect(await edit(station.admin, gone.customsEntries[0], back)).toBe('422 NOT_ALLOWED');
});

test('a box held on the road gates in, and only a release ends its hold', async () => {
  const box = await station.boxAt('IN_TRANSIT');
  await station.customs(box, 'HELD');
  await station.move(box, 'GATE_IN');
  await station.customs(box, 'OUT_OF_CHARGE');
  expect(await statusOf(box)).toBe('HOLD');
  await station.admin.post(`/containers/${box.id}/release`, { reason: 'Examined' });
  expect((await station.read(box)).timeline.slice(-2)).toMatchObject([
    { fromStatus: 'HOLD', toStatus: 'IN_YARD', reason: 'Examined' },
    { fromStatus: 'IN_YARD', toStatus: 'CLEARED' },
  ]);
});
