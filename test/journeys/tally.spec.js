import { layOutStation } from '../../dev/sample/setup.js';
import { csvRows, pdfPages, picture } from '../support/files.js';
import { expect, test } from './fixtures.js';
import { deliver, lane, saveMovement } from './work.js';

async function atTheDoors(station, arrive, count) {
  await layOutStation(station.admin);
  const box = await station.boxAt('CLEARED', { loadType: 'LCL' });
  const lines = await station.manifest(box, count);
  const operator = await arrive(station, station.operator, { path: '/shed' });
  await operator.tap(`Start de-stuff of ${box.number}`);
  return { box, lines, operator };
}

async function confirmAll(operator, lines) {
  for (const { marks } of lines) await operator.tap(`Confirm ${marks}`);
}

test('40 matching lines take at most 45 taps and no typing', async ({ station, arrive }) => {
  const { box, lines, operator } = await atTheDoors(station, arrive, 40);
  await operator.tap(`Confirm ${lines[0].marks}`, 'S-03');
  await confirmAll(operator, lines.slice(1));
  await operator.tap('Review', 'Seal intact', 'Complete de-stuff');
  await expect(operator.summary).toContainText('De-stuffed');

  expect(operator.taps).toBeLessThanOrEqual(45);
  expect(operator.typed).toBe(0);
  const asManifested = lines.map(({ marks, packages, weightKg }) => ({
    marks,
    packages,
    weightKg,
    condition: 'GOOD',
    warehouseLoc: 'S-03',
  }));
  await expect.poll(() => station.read(box)).toMatchObject({ status: 'DESTUFFED', cargoLines: asManifested });
});

test('a 40-line box is tallied offline across a restart, and its sheet, stock and deliveries agree', async ({
  station,
  arrive,
}) => {
  const { box, lines, operator } = await atTheDoors(station, arrive, 40);
  await station.invoice(box);
  await operator.installed();
  await operator.loseSignal();
  const short = lines.find(({ packages }) => packages === 10);
  const [excess, damaged, missing, ...matching] = lines.filter((line) => line !== short);
  async function openLine({ marks, houseBl }) {
    await operator.fill({ Search: houseBl.toLowerCase() });
    await operator.card(marks);
  }

  await operator.tap(/^Shed location/, 'S-01');
  const before = operator.taps;
  await openLine(short);
  await expect(operator.field('Packages received')).toBeFocused();
  await operator.page.keyboard.type('8', { delay: 50 });
  await operator.tap('Confirm line');
  await operator.sees('2 short');
  expect(operator.taps - before).toBeLessThanOrEqual(3);

  await openLine(excess);
  await operator.fill({ 'Packages received': excess.packages + 1 });
  await operator.tap('Confirm line');
  await openLine(damaged);
  await operator.fill({ 'Of them damaged': 999, 'Weight in kg': 'heavy', Remark: 'Wet' });
  await operator.tap('Confirm line');
  await operator.sees('More are damaged than were received.', /^Enter a number/);
  await operator.fill({ 'Of them damaged': 3, 'Weight in kg': damaged.weightKg });
  await operator.choose('Library', { name: 'wet.jpg', mimeType: 'image/jpeg', buffer: await picture() });
  await operator.sees(/^1 of 5/);
  await operator.tap('Confirm line');
  await openLine(missing);
  await operator.tap('None received', 'Clear the search');
  await confirmAll(operator, matching.slice(0, 16));
  await operator.tap('Add cargo');
  await operator.fill({ Marks: 'Société Générale 1', 'Packages received': 2 });

  await operator.page.reload();
  await expect(operator.field('Marks')).toHaveValue('Société Générale 1');
  await operator.fill({ 'Weight in kg': '12,5' });
  await operator.tap('Confirm line');
  await operator.sees('21/40');
  for (const { marks } of matching.slice(16)) {
    await operator.fill({ Search: marks });
    await operator.tap(`Confirm ${marks}`);
  }
  await operator.tap('Review');
  await operator.sees('5 discrepancies');
  await operator.tap('Seal intact', 'Complete de-stuff');
  await expect(operator.summary).toContainText(/De-stuffed.*Pending sync/);
  expect((await station.read(box)).status).toBe('CLEARED');

  await operator.findSignal();
  const sheet = (await pdfPages(await operator.download('Tally sheet'))).join(' ');
  const manifested = lines.reduce((sum, { packages }) => sum + packages, 0);
  const received = manifested - 2 + 1 - missing.packages + 2;
  expect(sheet).toMatch(new RegExp(`Total, 41 lines .* ${manifested} ${received} 3 `));
  for (const found of [
    `${short.marks} 2 short`,
    `${excess.marks} 1 excess`,
    `${damaged.marks} 3 damaged Wet`,
    `${missing.marks} All ${missing.packages} missing`,
    'Société Générale 1 Not on the manifest',
  ]) {
    expect(sheet).toContain(found);
  }
  await expect
    .poll(
      async () => (await station.read(box)).cargoLines.find(({ marks }) => marks === damaged.marks).photoUrls,
    )
    .toHaveLength(1);

  await operator.go('/shed?view=stock');
  await operator.sees(new RegExp(`^${received} packages in 40 lines`));
  expect(
    csvRows(await operator.download('Shed stock as CSV')).reduce(
      (sum, { Balance }) => sum + Number(Balance),
      0,
    ),
  ).toBe(received);
  await operator.tab('Gate');
  await operator.tap(lane('Empties'));
  await operator.card(box.number);
  await saveMovement(operator);
  await operator.tap('Empties: 0');

  for (const { id, marks, packages } of (await station.read(box)).cargoLines) {
    if (packages && marks !== short.marks) await station.deliver(box, { cargoLineId: id, packages });
  }
  await operator.go('/shed?view=stock');
  await operator.sees(/^8 packages in 1 line/);
  await operator.tap(new RegExp(`^${short.marks}`), 'Move to another location', 'S-05', 'Move');
  await operator.sees('Line moved');
  await operator.tap('Deliver from this line');
  await expect(operator.field('Packages')).toHaveValue('8');
  await deliver(operator);
  await operator.sees('Gate pass issued', 'Delivered');
  const { status, deliveries } = await station.read(box);
  expect([status, deliveries.reduce((sum, { packages }) => sum + packages, 0)]).toEqual([
    'DELIVERED',
    received,
  ]);
});

test('a wrong tap is undone, and a tally that a hold refuses stays editable until it goes in', async ({
  station,
  arrive,
}) => {
  const { box, lines, operator } = await atTheDoors(station, arrive, 2);
  await operator.tap(/^Shed location/, 'S-01');
  await operator.control(`Confirm ${lines[0].marks}`).dblclick();
  await operator.sees('1/2');
  await operator.page.reload();
  await operator.tap(`Undo ${lines[0].marks}`, `Confirm ${lines[1].marks}`, 'Review');
  await expect(operator.control('Complete de-stuff')).toBeDisabled();
  await operator.tap('Back', new RegExp(`^${lines[0].marks}`), 'Confirm line');

  await operator.loseSignal();
  await station.customs(box, 'HELD');
  await operator.tap('Review', 'Seal intact', 'Complete de-stuff');
  await expect(operator.summary).toContainText('Pending sync');
  await operator.findSignal();
  await operator.tap('1 entry failed', 'Fix and resend');
  await operator.sees('2/2', /^Customs has this container on hold/);
  await operator.card(lines[1].marks);
  await operator.fill({ 'Of them damaged': 1 });
  await operator.tap('Confirm line', 'Review');

  await station.customs(box, 'OUT_OF_CHARGE');
  await station.admin.post(`/containers/${box.id}/release`, { reason: 'Examined' });
  await operator.tap('Complete de-stuff');
  await operator.sees('Tally sheet');
  await operator.seesNo(/failed/);
  expect((await station.read(box)).cargoLines.map(({ condition }) => condition)).toEqual(['GOOD', 'DAMAGED']);
});
