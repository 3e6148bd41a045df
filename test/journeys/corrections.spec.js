import { setTariff } from '../../dev/sample/setup.js';
import { daysAgo } from '../support/station.js';
import { DESKTOP, expect, test } from './fixtures.js';
import { saveMovement } from './work.js';

async function withReason(person, title) {
  await person.tap(title);
  await person.fill({ Reason: 'Entered by mistake' });
  await person.tap(title);
  await expect(person.field('Reason')).toHaveCount(0);
}

test('manifest lines are typed in one go, edited and removed', async ({ station, arrive }) => {
  const box = await station.boxAt('AT_PORT', { loadType: 'LCL' });
  const operator = await arrive(station, station.operator, { path: `/containers/${box.id}/manifest` });
  await operator.tap('Add line');
  await operator.fill({ 'Package type': 'Bales' });
  for (const Marks of ['KLM/1', 'KLM/2']) {
    await operator.fill({ Marks, Packages: 4, 'Weight in kg': 80 });
    await operator.field('Weight in kg').press('Enter');
    await operator.sees(`${Marks} is saved.`);
    await expect(operator.field('Marks')).toBeFocused();
  }
  await operator.tap('Close', /^KLM\/2/);
  await operator.fill({ Packages: 6 });
  await operator.tap('Save', /^KLM\/1/, 'Remove line', 'Remove');
  await operator.sees('Line removed');
  expect((await station.read(box)).manifestLines).toMatchObject([
    { marks: 'KLM/2', packages: 6, packageType: 'Bales' },
  ]);
});

test('an admin amends a tallied line and adds a missed one', async ({ station, arrive }) => {
  const box = await station.boxAt('DESTUFFED');
  const admin = await arrive(station, station.admin, { path: `/containers/${box.id}/cargo` });
  await admin.tap(/10 \w+ · /, 'Amend line');
  await admin.fill({ Reason: 'Counted again', 'Packages received': 9, 'Of them damaged': 2 });
  await admin.tap('Save');
  await admin.sees('Line amended');
  await admin.tap('Close', 'Add a missed line');
  await admin.fill({ Reason: 'Behind the door', Marks: 'N/M', 'Packages received': 1 });
  await admin.fill({ 'Package type': 'Crates', 'Weight in kg': 30, 'Shed location': 'S-09' });
  await admin.tap('Save');
  await admin.sees('Line added');
  expect((await station.read(box)).cargoLines).toMatchObject([
    { packages: 9, damagedPackages: 2, condition: 'DAMAGED' },
    { marks: 'N/M', packages: 1, warehouseLoc: 'S-09' },
  ]);
});

test('an admin undoes a delivery, its payment, a de-stuff and a clearance', async ({ station, arrive }) => {
  const box = await station.boxAt('DELIVERED');
  const admin = await arrive(station, station.admin, { path: `/containers/${box.id}`, viewport: DESKTOP });
  await withReason(admin, 'Void delivery');
  await expect(admin.summary).toContainText('Cleared');

  await admin.tap(/^INV-/, 'Payment');
  await withReason(admin, 'Undo payment');
  await admin.tap('Back');
  await admin.sees('Invoice gate closed');

  await admin.tap('Enable de-stuffing');
  await expect(admin.control('Start de-stuff')).toBeEnabled();
  await station.destuff(box);
  await admin.page.reload();
  await withReason(admin, 'Void de-stuff');
  await expect(admin.summary).toContainText('Cleared');

  await admin.tap(/^Update \d+/, 'Assessed');
  await admin.fill({ 'Reason for moving it back': 'Another box’s order' });
  await admin.tap('Save');
  await expect(admin.summary).toContainText('In yard');
});

test('a second bill of entry holds a box back until it is voided', async ({ station, arrive }) => {
  const box = await station.boxAt('CLEARED');
  const admin = await arrive(station, station.admin, { path: `/containers/${box.id}` });
  await admin.tap('File another entry');
  await admin.fill({ 'Bill of entry number': 'B2', 'Assessed duty': 0 });
  await admin.tap('Save');
  await expect(admin.summary).toContainText('In yard');
  await admin.tap('Update B2');
  await withReason(admin, 'Void entry');
  await expect(admin.summary).toContainText('Cleared');
});

test('a gate-in is backdated in station time, and then its number takes an admin and a reason', async ({
  station,
  arrive,
}) => {
  const box = await station.boxAt('IN_TRANSIT', {}, { at: daysAgo(5) });
  const day = daysAgo(2).slice(0, 10);
  const admin = await arrive(station, station.admin, { path: `/containers/${box.id}` });
  await admin.tap('Record movement');
  await admin.fill({ 'Yard slot': 'Y-1', Time: `${day}T10:00` });
  await saveMovement(admin, 'Seal intact');

  await admin.tap('Edit container');
  await admin.fill({ 'Container number': 'CSQU3054383' });
  await admin.tap('Save');
  await expect(admin.field('Reason for the change')).toHaveAttribute('aria-invalid', 'true');
  await admin.fill({ 'Reason for the change': 'Misread at the port' });
  await admin.tap('Save');
  await expect(admin.summary).toContainText('CSQU3054383');
  expect((await station.read(box)).gateInAt).toBe(`${day}T04:30:00.000Z`);
});

test('a per-tonne line with no weight asks for its tonnes before issue', async ({ station, arrive }) => {
  await setTariff(station.admin, [{ code: 'T', description: 'Labour', unit: 'PER_TONNE', rate: '100' }]);
  await station.boxAt('IN_YARD');
  const clerk = await arrive(station, station.accounts, { path: '/invoices' });
  await clerk.tap('Create invoice', 'Issue', 'Issue invoice');
  await clerk.sees('Enter the tonnes for Labour, or remove the line.');
  await clerk.card('Labour');
  await clerk.fill({ Tonnes: 2.5 });
  await clerk.tap('Done', 'Issue', 'Issue invoice');
  await clerk.sees('Issued on', '₹295.00');
});
