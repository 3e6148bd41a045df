import { pdfPages, picture } from '../support/files.js';
import { daysAgo } from '../support/station.js';
import { DESKTOP, expect, test } from './fixtures.js';
import { deliver } from './work.js';

test('an agent clears a box with its document and asks for delivery, and the delivery closes the request', async ({
  station,
  arrive,
}) => {
  const box = await station.boxAt('IN_YARD');
  const agent = await arrive(station, station.cha, { path: '/consignments' });
  await agent.sees('Waiting for out-of-charge, invoice');
  await agent.tap(new RegExp(`^${box.number}`), 'File customs entry', 'Out of charge');
  await agent.fill({ 'Bill of entry number': '0071', 'Assessed duty': 900 });
  await agent.choose('Library', { name: 'bill.jpg', mimeType: 'image/jpeg', buffer: await picture() });
  await agent.sees(/^1 of 10/);
  await agent.tap('Save', 'Request delivery');
  await agent.fill({ Note: 'Before noon' });
  await agent.tap('Send request');
  await agent.sees(/^Delivery asked for .* Before noon$/);

  const operator = await arrive(station, station.operator);
  await operator.sees('Delivery requests (1)', 'Waiting for invoice');
  await operator.card(box.number);
  await expect(operator.control('Deliver')).toBeDisabled();
  await station.invoice(box, 'ISSUED', { creditAllowed: true });
  await operator.page.reload();
  await operator.tap('Deliver');
  await operator.sees('Customs gate open', 'Invoice gate open', /Recorded by Sample Agent A/);
  await expect(operator.control('Document 1 of 1').locator('img')).toHaveJSProperty('naturalWidth', 320);
  await deliver(operator);
  await operator.sees('Gate pass issued');
  await operator.go('/');
  await operator.tap('Delivered today: 1');
  await operator.sees(box.number);
  expect((await station.read(box)).deliveryRequest).toBeNull();
});

test('a clerk edits, issues, cancels and re-issues an invoice, and waives what is left', async ({
  station,
  arrive,
}) => {
  await station.boxAt('IN_YARD', {}, { at: daysAgo(9.5) });
  const clerk = await arrive(station, station.accounts, { path: '/invoices', viewport: DESKTOP });
  await clerk.sees('No invoice yet · 7 storage days to bill');
  await clerk.tap('Create invoice', /^Storage/);
  await clerk.fill({ Days: 5 });
  await clerk.tap('Done', /^Handling/, 'Remove line', 'Add line');
  await clerk.fill({ Description: 'Labour', Quantity: 2.5, Rate: 100 });
  await clerk.tap('Done', 'Save draft');
  await clerk.sees('Draft saved', '₹590.00');
  await clerk.tap('Issue', 'Issue invoice', 'Cancel invoice');
  await clerk.fill({ Reason: 'Wrong party' });
  await clerk.tap('Cancel invoice', 'Re-issue as a new invoice');
  await clerk.fill({ 'Bill to': 'Müller & Søn (sample)' });
  await clerk.tap('Issue', 'Issue invoice');
  expect((await pdfPages(await clerk.download('Invoice PDF')))[0]).toMatch(
    /INV-\d{4}-00002.*Müller & Søn.*Days 4 to 8.*Labour.*₹590\.00/,
  );

  await clerk.tab('Invoices');
  await clerk.sees('2 storage days to bill');
  await clerk.tap('Waive days');
  await clerk.fill({ Reason: 'Port strike' });
  await clerk.tap('Waive days');
  await clerk.sees('Nothing to bill');
  await clerk.tap('Issued', /^Mark paid/, 'Record payment');
  await clerk.sees('No invoices here');
  expect((await station.accounts.get('/invoices')).items.map(({ status }) => status)).toEqual([
    'PAID',
    'CANCELLED',
  ]);
});

test('a bar of the dashboard opens the list that it counts', async ({ sample, arrive }) => {
  const admin = await arrive(sample, sample.admin, { path: '/admin/dashboard', viewport: DESKTOP });
  await expect(admin.page.getByRole('listitem')).toHaveCount(14);
  await admin.tap('Delivered: 5');
  await expect(admin.control(/^[A-Z]{4}\d{7}/)).toHaveText(Array(5).fill(/Delivered/));
  await admin.tap('Filters', 'LCL', 'Show results');
  await expect(admin.control(/^[A-Z]{4}\d{7}/)).toHaveCount(1);
});
