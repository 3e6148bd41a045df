import { sampleLine, sampleNumber } from '../../dev/sample/goods.js';
import { csvRows } from '../support/files.js';
import {
  CLEARED_AND_PAID,
  csvOf,
  manifestRow,
  serials,
  sheetOf,
  vesselRow,
  workbookOf,
} from '../support/lists.js';
import { daysAgo } from '../support/station.js';
import { DESKTOP, expect, test } from './fixtures.js';

const fileOf = (name, buffer) => ({ name, buffer, mimeType: 'application/octet-stream' });
const pasted = (rows) => rows.map((cells) => cells.join('\t')).join('\n');
const boxOf = async ({ admin }, serial) =>
  (await admin.get(`/containers?q=${sampleNumber(serial)}`)).items[0];

test('an operator imports a 200-box vessel list as the agent keeps it', async ({ station, arrive }) => {
  const boxes = serials(200).map((serial) =>
    vesselRow(serial, serial === 199 && { 'CNTR NO': 'ABCU 123456-1' }),
  );
  const others = [vesselRow(500), vesselRow(501, { 'Size/Type': '22U1' })];
  const rows = [...others, ...boxes].map(({ 'FCL/LCL': _loadType, Seal, ...row }) => ({
    ...row,
    Lock: Seal,
    ETA: '7/1/20',
  }));
  const sheets = {
    Cover: [['Sample agency']],
    Discharge: [['Discharge list'], [], ...sheetOf(rows), ['Total', 202]],
  };
  const file = fileOf('coral.xlsx', await workbookOf(sheets));

  const operator = await arrive(station, station.operator, { path: '/containers' });
  async function confirmColumns() {
    await operator.choose('Choose a file', file);
    await operator.tap('Sheet: Discharge', 'Cover');
    await operator.sees('Choose the column for Container number.');
    await operator.tap('Sheet: Cover', 'Discharge');
    await operator.sees('coral.xlsx · 202 rows');
    await operator.tap('Preview');
    await operator.sees('Choose one.', 'Set this, or choose its column.');
    await operator.tap('7 Jan 2020', 'FCL', 'Column G · Lock: Not imported', 'Seal number', 'Preview');
  }
  await operator.tap(/^Import/);
  await confirmColumns();
  await operator.sees('Line 5', /“22U1” is not one of/);
  await operator.tap('Give a reason for ABCU1234561');
  await operator.fill({ 'Reason for keeping this number': 'As painted on the box' });
  await operator.tap('Keep this number', /^Ready ?201/, new RegExp(sampleNumber(500)));
  expect(await boxOf(station, 0)).toBeUndefined();

  await operator.tap('Import 200 rows');
  await operator.sees('200 containers added');
  expect(csvRows(await operator.download('Download the 2 rows left out'))).toMatchObject([
    { 'CNTR NO': sampleNumber(500), 'Why it was left out': 'Not chosen.' },
    { 'CNTR NO': sampleNumber(501), 'Line in the file': '5' },
  ]);
  expect(await boxOf(station, 0)).toMatchObject({
    status: 'AT_PORT',
    loadType: 'FCL',
    arrivalDate: '2020-01-07',
    sealNo: boxes[0].Seal,
  });

  await operator.tap('Import another');
  await confirmColumns();
  await operator.tap(/^Already there ?200/);
  await operator.sees('Already recorded for this arrival date.', 'Import 1 row');
  await operator.tap('Back', 'Leave');
  await operator.sees('At port');
});

test('an operator pastes a 40-line manifest and tallies it', async ({ station, arrive }) => {
  const box = await station.boxAt('CLEARED', { loadType: 'LCL' });
  const lines = serials(40).map(sampleLine);
  const operator = await arrive(station, station.operator, { path: `/containers/${box.id}/manifest` });
  await operator.tap('Paste or import');
  await operator.fill({ 'Paste rows': pasted(sheetOf(serials(40).map((serial) => manifestRow(serial)))) });
  await operator.tap('Read the pasted rows', 'Preview', 'Import 40 rows');
  await operator.sees('40 manifest lines added');
  await operator.tap('See manifest');
  await operator.sees(lines[0].marks, 'Add line');

  await operator.go(`/containers/${box.id}/tally`);
  await operator.tap('Shed location: choose');
  await operator.fill({ Search: 'S-01' });
  await operator.tap('Use “S-01”', ...lines.map(({ marks }) => `Confirm ${marks}`));
  await operator.tap('Review', 'Seal intact', 'Complete de-stuff');
  await expect(operator.summary).toContainText('De-stuffed');
  await expect.poll(async () => (await station.read(box)).cargoLines).toMatchObject(lines);
});

test('an admin loads 600 standing boxes, which bill the right days and can leave', async ({
  station,
  arrive,
}) => {
  const dwellOf = (serial) => 12 + (serial % 30);
  const billedOf = (serial) => serial % 7;
  const rows = serials(600).map((serial) =>
    vesselRow(serial, {
      'Gate in': daysAgo(dwellOf(serial) - 0.5),
      Slot: `Y-${serial}`,
      'Days billed': billedOf(serial),
      ...(serial % 2 && CLEARED_AND_PAID),
    }),
  );
  const admin = await arrive(station, station.admin, { viewport: DESKTOP });
  await admin.card('Opening stock');
  await admin.choose('Choose a file', fileOf('yard.csv', csvOf(sheetOf(rows), { delimiter: ';' })));
  await admin.tap('Preview');
  // Holding the station's lock keeps the import waiting, where its progress can be seen.
  await station.db.transaction().execute(async (db) => {
    await db.selectFrom('station').select('id').forUpdate().execute();
    await admin.tap('Import 600 rows');
    await expect(admin.page.getByRole('progressbar', { name: 'Importing' })).toHaveAttribute(
      'aria-valuemax',
      '600',
    );
  });
  await admin.sees('600 containers added', 'Every row came in.');
  await admin.tap('Back');
  await expect(admin.control('Opening stock: done')).toBeVisible();

  for (const serial of serials(20).map((index) => index * 31)) {
    const { lines } = await station.invoice(await boxOf(station, serial), 'DRAFT');
    const storage = {
      code: 'STORAGE',
      fromDay: 4 + billedOf(serial),
      qty: String(dwellOf(serial) - 3 - billedOf(serial)),
    };
    expect(lines.at(-1)).toMatchObject(storage);
  }
  await admin.find(sampleNumber(4));
  await admin.tap('Create invoice');
  await admin.sees(/Days 8 to 16/);

  await admin.find(sampleNumber(5));
  await expect(admin.timeline).toHaveText([/Opening balance/]);
  await admin.tap('Deliver');
  await admin.fill({ Recipient: 'Kestrel Auto Parts', 'Vehicle number': 'MH00 TS 1234' });
  await admin.tap('Deliver and issue gate pass');
  await admin.sees(/GP-\d{4}-00001/);
  expect((await boxOf(station, 5)).status).toBe('DELIVERED');
});

test('a refused file says what to do, and lost signal loses nothing', async ({ station, arrive }) => {
  const operator = await arrive(station, station.operator, { path: '/import/opening-stock' });
  await operator.sees('Your role does not allow this.');
  await operator.go('/import/vessel-list');
  expect(String(await operator.download('Download a template'))).toContain('Container number,Size and type');
  await operator.choose('Choose a file', fileOf('list.pdf', Buffer.from('%PDF-1.7')));
  await operator.sees(/^A PDF cannot be imported/);

  await operator.fill({ 'Paste rows': pasted(sheetOf([vesselRow(1), vesselRow(2, { Seal: '#N/A' })])) });
  await operator.tap('Read the pasted rows', 'Preview');
  await operator.sees(/“#N\/A” is not a value/);
  await operator.tap('Back to the columns');
  await operator.fill({ 'Seal number': 'NO SEAL' });
  await operator.tap('Preview');
  await operator.sees('Import 2 rows');
  await operator.loseSignal();
  await operator.tap('Import 2 rows');
  const failure = operator.page.getByRole('alert').filter({ hasText: 'No connection' });
  await failure.waitFor();
  await operator.findSignal();
  await operator.control('Retry', failure).click();
  await operator.sees('2 containers added');
  await operator.tap('See containers');
  await operator.sees(sampleNumber(2));
  expect((await boxOf(station, 2)).sealNo).toBe('NO SEAL');
});
