import { checklistOf } from '@tallyshed/domain/setup';
import { expect, onTestFinished, test } from 'vitest';
import { callerFor } from '../../../dev/caller.js';
import { SAMPLE_USERS } from '../../../dev/sample/setup.js';
import { stepsAt } from '../../../dev/sample/steps.js';
import { idsOf, outcomeOf } from '../../../test/support/answers.js';
import { uploadPhoto } from '../../../test/support/files.js';
import { openEmptyStation } from '../../../test/support/station.js';
import { stationForFile } from '../../../test/support/stationForFile.js';
import { appointAdmin } from '../users/appointAdmin.js';

const station = stationForFile();
const editProfile = async (edits) =>
  station.admin.tries.patch('/station', { version: (await station.admin.get('/station')).version, ...edits });

test('a new station can move boxes, but issues no invoice until zone, currency and tax are chosen', async () => {
  const empty = await openEmptyStation();
  onTestFinished(empty.close);
  const admin = await callerFor(empty, await appointAdmin(empty.db, SAMPLE_USERS.admin, empty.clock()));
  const steps = stepsAt({ ...empty, admin, operator: admin, accounts: admin, firms: [{}] });
  const ticked = async () =>
    checklistOf((await admin.get('/refresh')).setup).filter(({ done, skipped }) => done || skipped);

  const box = await steps.boxAt('IN_YARD');
  await admin.patch('/station', { version: 1, name: 'Sample CFS', timeZone: 'Asia/Dubai', currency: 'aed' });
  await expect(steps.invoice(box)).rejects.toThrow('STATION_NOT_SET');
  expect(await ticked()).toEqual([]);

  await admin.post('/station/checklist', { step: 'shed', skipped: true });
  await admin.patch('/station', { version: 2, taxRatePct: 0 });
  expect((await steps.invoice(box)).status).toBe('PAID');
  expect(await ticked()).toMatchObject([
    { step: 'station', done: true },
    { step: 'shed', skipped: true },
  ]);
});

test.each([
  [{ timeZone: 'India' }, '400 BAD_INPUT timeZone'],
  [{ currency: 'Rupees' }, '400 BAD_INPUT currency'],
  [{ name: 'Overtaken', version: 1 }, '409 STALE_VERSION'],
])('the profile refuses %j', async (edits, outcome) => {
  expect(await outcomeOf(editProfile(edits))).toBe(outcome);
});

test('the logo reaches the sign-in page and mail', async () => {
  await editProfile({ logoUrl: await uploadPhoto(station.admin) });
  await station.admin.post('/station/test-mail');
  expect((await station.nobody.tries.get('/station/logo')).headers.get('content-type')).toBe('image/png');
  expect(station.mailer.messages.at(-1).attachments.map(({ cid }) => cid)).toContain('logo');
});

test('a block cannot be shrunk, renamed or removed from under a box, and the refusal names it', async () => {
  const { admin } = station;
  const block = {
    code: 'a',
    kind: 'GENERAL',
    rows: 3,
    bays: 2,
    tiers: 2,
    closedSlots: ['a-01-01-2', 'A-03-01-1'],
  };
  const path = `/yard-blocks/${(await admin.post('/yard-blocks', block)).id}`;
  expect(await outcomeOf(admin.tries.post('/yard-blocks', block))).toBe('409 DUPLICATE code');
  const box = await station.boxAt('IN_YARD', {}, { location: 'a-02-02-2' });

  const attempts = [{ rows: 1 }, { bays: 1 }, { tiers: 1 }, { code: 'B' }].map((edits) =>
    admin.tries.patch(path, { version: 1, ...edits }),
  );
  for (const answer of await Promise.all([...attempts, admin.tries.delete(path)]))
    expect(answer).toMatchObject({ status: 422, body: { message: expect.stringContaining(box.number) } });
  expect((await admin.patch(path, { version: 1, rows: 2 })).closedSlots).toEqual(['A-01-01-2']);
  expect(await outcomeOf(admin.tries.patch(path, { version: 1, rows: 9 }))).toBe('409 STALE_VERSION');

  await station.move(box, 'YARD_SHIFT', { location: 'By the gate' });
  await admin.delete(path);
  expect((await admin.get('/yard-blocks')).items).toEqual([]);
});

test('a list takes ranges, and a retired item leaves the pickers but fails no work', async () => {
  const add = (first, last) =>
    station.admin.tries.post('/list-items', { kind: 'SHED_LOCATION', first, last });
  const offered = async () => (await station.operator.get('/refresh')).setup.lists.SHED_LOCATION;
  const { items } = (await add('S-9', 'S-10')).body;
  expect([await outcomeOf(add('s-9')), await outcomeOf(add('S-8', 'S-11'))]).toEqual([
    '409 DUPLICATE first',
    '201',
  ]);

  await station.admin.patch('/list-items', { ids: idsOf(items), retired: true });
  expect(await offered()).toEqual(['S-8', 'S-11']);
  const box = await station.destuff(await station.boxAt('CLEARED', { loadType: 'LCL' }), [
    { warehouseLoc: 'S-9' },
  ]);
  expect(box.cargoLines[0].warehouseLoc).toBe('S-9');
  await add('S-10');
  expect(await offered()).toEqual(['S-8', 'S-10', 'S-11']);
});
