import { layOutStation } from '../../dev/sample/setup.js';
import { expect, test } from './fixtures.js';

test('list items are retired and restored, and a block and a charge removed', async ({ station, arrive }) => {
  await layOutStation(station.admin);
  const admin = await arrive(station, station.admin, { path: '/admin' });
  await admin.tap(/^Shed and lists/, 'S-01', 'S-02', 'Retire 2 items');
  await admin.sees('2 items retired');
  await admin.tap('S-02', 'Restore 1 item');
  await admin.sees('1 item restored');
  await admin.tap('Back', /^Yard layout/, /^Block B/, 'Remove block', 'Remove');
  await admin.sees('Block B removed');

  await admin.go('/tariff');
  await admin.card('Storage');
  await admin.fill({ 'Charge code': 'handling' });
  await admin.tap('Save');
  await admin.sees('Another charge has this code.');
  await admin.tap('Remove charge', 'Remove');
  await admin.sees('STORAGE removed');

  const { setup } = await station.admin.get('/refresh');
  expect(setup.lists.SHED_LOCATION[0]).toBe('S-02');
  expect(setup.blocks).toMatchObject([{ code: 'A' }, { code: 'R' }]);
  expect((await station.admin.get('/tariffs')).items).toMatchObject([{ code: 'HANDLING' }]);
});

test('an admin resends an invitation, ends sessions and shuts a firm out', async ({ station, arrive }) => {
  const admin = await arrive(station, station.admin, { path: '/admin/users' });
  const sentBefore = station.mailer.messages.length;
  await admin.card('Sample Operator');
  await admin.fill({ Name: 'Sample Gatekeeper' });
  await admin.tap('Send the invitation again');
  await admin.sees('Invitation sent');
  expect(station.mailer.messages).toHaveLength(sentBefore + 1);
  await admin.tap('Sign out everywhere', 'End their sessions');
  await admin.sees('Sessions ended');
  await expect(station.operator.get('/me')).rejects.toThrow('NO_SESSION');
  await admin.tap('Save');
  await admin.sees('Account saved', 'Sample Gatekeeper');

  await admin.go('/admin/firms');
  await admin.tap(/^Anchor/, 'Active', 'Save');
  await admin.sees('Deactivated');
  await expect(station.cha.get('/me')).rejects.toThrow('ACCESS_NOT_GRANTED');
});

test('of two admins saving the station profile, neither loses a change', async ({ station, arrive }) => {
  const admin = await arrive(station, station.admin, { path: '/admin/station' });
  await admin.fill({ Phone: '0222' });
  const profile = async () => (await station.admin.get('/refresh')).setup.station;
  await station.admin.patch('/station', { version: (await profile()).version, overdueHours: 9 });
  await admin.tap('Save', 'Reload and keep my changes');
  await expect(admin.field('Hours until a box on the road is overdue')).toHaveValue('9');
  await admin.tap('Save');
  await admin.sees('Station profile saved');
  expect(await profile()).toMatchObject({ phone: '0222', overdueHours: 9 });
});
