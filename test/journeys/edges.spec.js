import { expect, test } from './fixtures.js';

test('the largest block is drawn a part at a time, and a message far up or down the form comes into view', async ({
  station,
  arrive,
}) => {
  await station.admin.post('/yard-blocks', { code: 'A', kind: 'GENERAL', rows: 30, bays: 60, tiers: 6 });
  const box = await station.boxAt('IN_TRANSIT');
  const operator = await arrive(station, station.operator, { path: `/containers/${box.id}/movement` });
  await operator.tap('Rows 25–30', 'Bays 49–60', /^Stack A-30-60/);
  await expect(operator.control(/^Stack /)).toHaveCount(6 * 12);

  await operator.fill({ Time: '2099-01-01T10:00' });
  await operator.tap('Save');
  await expect(operator.text('Check the seal, and say whether it is intact.')).toBeInViewport();
  await operator.tap('Seal intact', 'Save');
  await expect(operator.field('Time')).toBeInViewport();
  await expect(operator.field('Yard slot')).toHaveValue('A-30-60-1');
});

test('the longest marks, with no space in them, leave a sheet its Close button', async ({
  station,
  arrive,
}) => {
  const box = await station.boxAt('CLEARED', { loadType: 'LCL' });
  await station.destuff(box, [{ marks: 'W'.repeat(500) }]);
  const operator = await arrive(station, station.operator, { path: '/shed?view=stock' });
  await operator.card('WWW');
  await expect(operator.control('Close')).toBeInViewport({ ratio: 1 });
});

test('a filter that means nothing is ignored, in a link or half typed', async ({ station, arrive }) => {
  const box = await station.boxAt('HOLD');
  const admin = await arrive(station, station.admin, { path: '/attention?kind=lost' });
  await admin.sees(box.number);
  await admin.go('/admin/audit?userId=1&entity=ship&to=2031-02-30');
  await admin.sees(new RegExp(box.number));
  await admin.go('/containers?status=LOST&loadType=x&from=soon&q=a&q=b');
  await admin.sees(box.number);

  await admin.tap('Filters');
  await admin.field('Arrived from').pressSequentially('01012099');
  await admin.tap('Show results');
  await admin.sees(/^Arrived from 1 Jan 2099/, 'Not found.');
});

test('a double tap on Mark paid opens its sheet and records nothing, and Escape gives the focus back', async ({
  station,
  arrive,
}) => {
  const { id } = await station.invoice(await station.boxAt('HOLD'), 'ISSUED');
  const clerk = await arrive(station, station.accounts, { path: `/invoices/${id}` });
  await clerk.sees(/^On hold by customs/);
  await clerk.tap('Payment');
  // The page's time stands still, so that the taps are a double tap on any machine.
  await clerk.page.clock.install();
  await clerk.page.clock.pauseAt(Date.now() + 60_000);
  await clerk.control('Mark paid').dblclick({ delay: 50 });
  await clerk.page.clock.resume();
  await clerk.control('Record payment').click({ trial: true });
  await clerk.page.keyboard.press('Escape');
  await expect(clerk.control('Mark paid')).toBeFocused();
  expect((await station.accounts.get(`/invoices/${id}`)).status).toBe('ISSUED');
});

test('a reload asks before it loses what was typed', async ({ station, arrive }) => {
  const operator = await arrive(station, station.operator, { path: '/containers/new' });
  await operator.tap('40HC');
  await operator.fill({ Consignee: 'Lotus Loom Textiles' });
  const asked = operator.page.waitForEvent('dialog').then((dialog) => dialog.dismiss());
  await operator.page.evaluate(() => location.reload());
  await asked;
  await expect(operator.field('Consignee')).toHaveValue('Lotus Loom Textiles');
});
