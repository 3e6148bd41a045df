import { daysAgo } from '../support/station.js';
import { expect, test } from './fixtures.js';
import { deliver, fillContainer, saveMovement, typesOf } from './work.js';

const at = (box, rest = '') => ({ path: `/containers/${box.id}${rest}` });

test('acceptance check 1: an empty station says "No containers yet" and offers Add', async ({
  station,
  arrive,
}) => {
  const operator = await arrive(station, station.operator);
  await operator.tab('Containers');
  await operator.sees('No containers yet');
  await expect(operator.control('Add container')).toBeEnabled();
});

test('acceptance check 2: a wrong check digit warns, and saving needs a reason', async ({
  station,
  arrive,
}) => {
  const operator = await arrive(station, station.operator, { path: '/containers/new' });
  await fillContainer(operator, { number: 'ABCU1234561' });
  await operator.sees('The check digit does not match: ABCU123456 should end in 0.');
  await operator.tap('Save');
  await operator.sees(/give a reason to save it/);
  expect((await station.admin.get('/containers')).items).toEqual([]);

  await operator.fill({ 'Reason for keeping this number': 'Painted so on the doors' });
  await operator.tap('Save');
  await expect(operator.summary).toContainText('Painted so on the doors');

  await operator.go('/containers/new');
  await fillContainer(operator, { number: 'ABCU1234560' });
  await operator.seesNo(/check digit/);
  await operator.tap('Save');
  await expect(operator.summary).toContainText('ABCU1234560');
});

test('acceptance check 3: a gate-in at the port is not allowed', async ({ station, arrive }) => {
  const box = await station.boxAt('AT_PORT');
  const operator = await arrive(station, station.operator, at(box));
  await operator.tap('Record movement', 'Gate-in', 'Seal intact');
  await operator.fill({ 'Yard slot': 'A-01' });
  await operator.tap('Save');
  await operator.sees(
    'Not allowed from current status.',
    'Port loading and Port to CFS have not been recorded.',
  );
  expect(await station.read(box)).toMatchObject({ status: 'AT_PORT', movements: [] });
});

test('acceptance check 4: de-stuffing is disabled while customs is only filed', async ({
  station,
  arrive,
}) => {
  const box = await station.boxAt('IN_YARD', { loadType: 'LCL' });
  await station.customs(box, 'FILED');
  const operator = await arrive(station, station.operator, at(box));
  await expect(operator.control('Start de-stuff')).toBeDisabled();
  await operator.go(at(box, '/tally').path);
  await operator.sees('This box cannot be de-stuffed now', 'Customs has not given out-of-charge.');
});

test('acceptance check 5: out-of-charge shows Cleared, and its event on the timeline', async ({
  station,
  arrive,
}) => {
  const box = await station.boxAt('IN_YARD');
  const operator = await arrive(station, station.operator, at(box));
  await expect(operator.summary).toContainText('In yard');
  const { beNumber } = await station.customs(box, 'OUT_OF_CHARGE');
  await expect(operator.summary).toContainText('Cleared');
  await expect(operator.timeline.first()).toContainText(`Set bill of entry ${beNumber} to Out of charge`);
  await expect(operator.timeline.first()).toContainText('In yard → Cleared');
});

test('acceptance check 6: of 10 packages, 6 go, 5 are refused and 4 finish it', async ({
  station,
  arrive,
}) => {
  const box = await station.boxAt('DESTUFFED');
  await station.invoice(box);
  const operator = await arrive(station, station.operator, at(box));
  await operator.tap('Deliver');
  await deliver(operator, { Packages: 6 });
  await operator.tap('Deliver another line');
  await expect(operator.field('Vehicle number')).toHaveValue('MH00 AB 1234');
  await deliver(operator, { Packages: 5 });
  await operator.sees('This line has only 4 packages left.');
  await deliver(operator, { Packages: 4 });
  await operator.tap('Open the container');
  await expect(operator.summary).toContainText('Delivered');
  expect((await station.read(box)).deliveries.map(({ packages }) => packages)).toEqual([6, 4]);
});

test('acceptance check 7: ten days less three free bills 7 × 50.00', async ({ station, arrive }) => {
  const gateInAt = daysAgo(10);
  const box = await station.boxAt('IN_YARD', {}, { at: gateInAt });
  const clerk = await arrive(station, station.accounts, at(box));
  await clerk.sees('Create invoice');
  station.clock.set(daysAgo(-10, Date.parse(gateInAt)));
  await clerk.tap('Create invoice');
  await clerk.sees(/^7 × 50\.00 = 350\.00\s+Days 4 to 10/);
});

test('acceptance check 8: an issued invoice is read-only, and offers only Cancel', async ({
  station,
  arrive,
}) => {
  const invoice = await station.invoice(await station.boxAt('IN_YARD'), 'ISSUED');
  const clerk = await arrive(station, station.accounts, { path: `/invoices/${invoice.id}` });
  await clerk.text('Handling').click();
  await expect(clerk.page.locator('input, textarea').filter({ visible: true })).toHaveCount(0);
  await expect(clerk.page.getByRole('button')).toHaveText([
    /^.$/,
    new RegExp(invoice.container.number),
    /Invoice PDF$/,
    'Cancel invoice',
  ]);
  await clerk.tap('Payment');
  await expect(clerk.control('Mark paid')).toBeEnabled();
});

test('acceptance check 9: another firm’s container is not found', async ({ station, arrive }) => {
  const box = await station.boxAt('IN_YARD', { chaFirmId: station.firms[1].id });
  const agent = await arrive(station, station.cha);
  await agent.fill({ 'Find a container': box.number });
  await agent.field('Find a container').press('Enter');
  await agent.sees('Not found.');
  await agent.go(at(box).path);
  await agent.sees('Not found.');
  await agent.seesNo(box.number);
});

test('acceptance check 10: a yard shift without signal is pending, then syncs', async ({
  station,
  arrive,
}) => {
  const box = await station.boxAt('IN_YARD');
  const operator = await arrive(station, station.operator, at(box));
  await operator.tap('Record movement');
  await operator.loseSignal();
  await operator.fill({ 'Yard slot': 'B-07' });
  await saveMovement(operator);
  await expect(operator.timeline.first()).toContainText(/Yard shift.*Pending sync.*B-07/);
  expect(typesOf(await station.read(box))).not.toContain('YARD_SHIFT');

  await operator.findSignal();
  await expect(operator.timeline.first()).toContainText(/Yard shift.*B-07.*Void movement/);
  await operator.seesNo('Pending sync');
  expect(typesOf(await station.read(box)).slice(3)).toEqual(['YARD_SHIFT']);
});

test('acceptance check 11: with the camera denied, a movement saves with "No photos attached"', async ({
  station,
  arrive,
}) => {
  const box = await station.boxAt('LOADED');
  const operator = await arrive(station, station.operator, { ...at(box), permissions: [] });
  await operator.tap('Record movement', 'Camera');
  await operator.sees('Camera access is off. You can still choose from the library.');
  // A browser has no library permission: refusing it is choosing nothing.
  await operator.choose('Library', []);
  await saveMovement(operator);
  await expect(operator.timeline.first()).toContainText(/Port to CFS.*No photos attached/);
  expect((await station.read(box)).status).toBe('IN_TRANSIT');
});

test('acceptance check 12: the second of two edits is told to reload, and keeps its typing', async ({
  station,
  arrive,
}) => {
  const box = await station.boxAt('AT_PORT');
  const [first, second] = [
    await arrive(station, station.operator, at(box, '/edit')),
    await arrive(station, station.admin, at(box, '/edit')),
  ];
  await first.fill({ Consignee: 'First Importers' });
  await second.fill({ 'Seal number': 'SECOND1' });
  await first.tap('Save');
  await expect(first.summary).toContainText('First Importers');
  await second.tap('Save');
  await second.sees('Updated by someone else, reload.');

  await second.tap('Reload and keep my changes');
  await expect(second.field('Consignee')).toHaveValue('First Importers');
  await second.tap('Save');
  await expect(second.summary).toContainText(/First Importers.*SECOND1/);
});
