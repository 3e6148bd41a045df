import { csvRows, picture } from '../support/files.js';
import { runEntry, startProductionServer } from '../support/productionServer.js';
import { startSmtpServer } from '../support/smtpServer.js';
import { scratchSpace } from '../support/station.js';
import { DESKTOP, expect, test } from './fixtures.js';
import { fillContainer, saveMovement } from './work.js';

const fromNothing = test.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this parameter
  async production({}, provide) {
    const [space, smtp] = await Promise.all([scratchSpace(), startSmtpServer()]);
    const server = await startProductionServer({ ...space, smtpUrl: smtp.url });
    await provide({ ...server, smtp });
    await server.kill();
    await Promise.all([smtp.close(), space.discard()]);
  },
});

async function pick(person, field, typed, option) {
  await person.tap(new RegExp(`^${field}:`));
  await person.fill({ Search: typed });
  await person.tap(option);
}

fromNothing('a manager takes an empty database to a working station', async ({ production, arrive }) => {
  const { smtp, env } = production;
  expect((await runEntry('createAdmin.js', env, ['Manager@Sample.test', 'Sample Manager']).ended).code).toBe(
    0,
  );
  const admin = await arrive(production, null, { viewport: DESKTOP });
  await admin.signIn('manager@sample.test', smtp.messages);
  await admin.sees('Set up the station: 0 of 7 done');

  await admin.card('Station profile');
  await admin.fill({ 'Station name': 'Sample Quay CFS', 'Default tax rate in %': 18 });
  await pick(admin, 'Time zone', 'kolkata', 'Asia/Kolkata');
  await pick(admin, 'Currency', 'indian', 'INR, Indian Rupee');
  await admin.choose('Choose logo', {
    name: 'logo.png',
    mimeType: 'image/png',
    buffer: await picture('png'),
  });
  await admin.tap('Send me a test mail');
  await admin.sees('The mail server answered: 250 Kept for the test');
  await admin.tap('Save', 'Skip Yard layout', 'Resume Yard layout');

  await admin.card('Yard layout');
  await admin.tap('Add block');
  await admin.fill({ Rows: 2, Bays: 4, Tiers: 2 });
  await admin.tap(/^Stack A-01-01/, 'A-01-01-1 in use', 'Done');
  await admin.sees('15 slots', /^A-01-01-1 to A-02-04-2/);
  await admin.tap('Save');
  await admin.sees(/0 of 15 slots taken/);
  await admin.tap('Back', /^Shed and lists/, 'Add locations');
  await admin.fill({ 'First location': 'A-01', 'Last location': 'A-40' });
  await admin.tap('Save');
  await admin.sees('In use (40)');

  await admin.tap('Back', /^Tariff.+free days/, 'Add charge', 'Per day');
  await admin.fill({ 'Charge code': 'rent', Description: 'Ground rent', Rate: 50, 'Free days': 3 });
  await admin.tap('Save');
  await admin.sees('7 × 50.00 = 350.00', '₹413.00');

  await admin.tap('Back', /^CHA firms/, 'Add firm');
  await admin.fill({ 'Firm name': 'Sample Clearing', 'Licence number': 'S/1' });
  await admin.field('Licence number').press('Enter');
  await admin.sees('Active');
  await admin.tap('Back', /^Users/, 'Invite someone');
  await admin.fill({ 'Work email': 'Gate@Sample.test', Name: 'Sample Gatekeeper' });
  await admin.tap('Send invitation');
  await admin.sees(/gate@sample.test\s+Invited/);
  await admin.tap('Back');
  await admin.sees('Set up the station: 6 of 7 done');
  await admin.tap('Skip Opening stock');
  await admin.seesNo(/^Set up the station/);

  const invitation = smtp.lastTo('gate@sample.test');
  expect(invitation.text).toContain('Sample Quay CFS');
  expect(invitation.attachments.map(({ filename }) => filename)).toContain('logo.png');
  const operator = await arrive({ url: /^http\S+$/m.exec(invitation.text)[0] }, null);
  await operator.signIn('gate@sample.test', smtp.messages);
  await operator.tab('Containers');
  await operator.tap('Add container');
  await fillContainer(operator, { number: 'csqu 305438-3' });
  await operator.tap('Save', 'Record movement');
  await operator.fill({ 'Port terminal': 'East Quay' });
  await saveMovement(operator, 'Seal intact');
  await operator.tap('Record movement');
  await saveMovement(operator);
  await operator.tap('Record movement');
  await expect(operator.field('Yard slot')).toHaveValue('A-01-02-1');
  await saveMovement(operator, 'Seal intact', /^Stack A-02-04/);
  await expect(operator.summary).toContainText(/CSQU3054383.*In yard.*A-02-04-1/);

  await admin.go('/admin/yard');
  await admin.card('Block A');
  await admin.fill({ Bays: 3 });
  await admin.tap('Save');
  await admin.sees('Shift these boxes first: CSQU3054383 (A-02-04-1).');
  await admin.go('/admin/audit');
  await admin.tap('Filters', /^Record:/, 'Station', 'Show results');
  await admin.sees(/Time zone: Asia\/Kolkata/);
  expect(csvRows(await admin.download('Download as CSV')).map(({ Event }) => Event)).toEqual([
    'Sample Manager changed the station profile.',
  ]);
});

test('an admin’s changes to an account bite on its next request', async ({ station, arrive }) => {
  const operator = await arrive(station, station.operator);
  const admin = await arrive(station, station.admin, { path: '/admin/users' });
  await admin.tap(/^Sample Operator/, 'Accounts', 'Save');
  await expect(operator.page.getByRole('tab', { name: 'Invoices' })).toBeVisible();
  await operator.go('/gate');
  await operator.sees('Your role does not allow this.');

  await admin.tap(/^Sample Operator/, 'Deactivate', 'Deactivate account');
  await operator.sees('Access not granted, contact your station admin.');
  await admin.tap(/^Sample Admin/, 'Operator', 'Save');
  await admin.sees(/needs an active admin/);
});

test('an address with no account is told so once its mailbox is proven', async ({ station, arrive }) => {
  const stranger = await arrive(station, null);
  await stranger.signIn('stranger@sample.test', station.mailer.messages);
  await stranger.sees('Access not granted, contact your station admin.');
});

test('of two admins saving the tariff, the second reloads and keeps what they typed', async ({
  station,
  arrive,
}) => {
  const admin = await arrive(station, station.admin, { path: '/tariff' });
  await admin.card('Storage');
  await admin.fill({ Rate: 65 });
  const { items, version } = await station.admin.get('/tariffs');
  await station.admin.put('/tariffs', { version, items: items.map((row) => ({ ...row, freeDays: 5 })) });
  await admin.tap('Save');
  await admin.sees('Updated by someone else, reload.');
  await admin.tap('Reload and keep my changes');
  await expect(admin.field('Free days')).toHaveValue('5');
  await admin.tap('Save');
  await admin.sees('5 × 65.00 = 325.00');
});
