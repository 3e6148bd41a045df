import { layOutStation } from '../../dev/sample/setup.js';
import { csvRows, pdfPages } from '../support/files.js';
import { daysAgo } from '../support/station.js';
import { expect, test } from './fixtures.js';
import { lane, saveMovement, typesOf } from './work.js';

test.beforeEach(({ station }) => layOutStation(station.admin));

test('a gate-in takes 3 taps and no typing, and a yard shift 4', async ({ station, arrive }) => {
  const box = await station.boxAt('IN_TRANSIT');
  const operator = await arrive(station, station.operator, { path: '/gate' });
  await operator.card(box.number);
  await expect(operator.control('Seal intact')).toBeInViewport({ ratio: 1 });
  await saveMovement(operator, 'Seal intact');
  await operator.sees(/^Gate-in saved/, 'Gate board');
  expect([operator.taps, operator.typed]).toEqual([3, 0]);

  await operator.tap(lane('In yard'));
  await operator.card(box.number);
  await saveMovement(operator, /^Stack A-02-03/);
  expect([operator.taps - 3, operator.typed]).toEqual([4, 0]);
  const { truckNo, driver } = box;
  expect((await station.read(box)).movements.slice(2)).toMatchObject([
    { type: 'GATE_IN', location: 'A-01-01-1', sealIntact: true, truckNo, driver },
    { type: 'YARD_SHIFT', location: 'A-02-03-1' },
  ]);
});

test('after a shift of 20 boxes, the board, the yard, the register and the audit log agree', async ({
  station,
  arrive,
}) => {
  const lastMonth = daysAgo(30);
  await station.travelTo(lastMonth);
  const firstVisit = await station.boxAt('DELIVERED');
  await station.travelTo(daysAgo(0));
  const boxes = [];
  const statuses = ['AT_PORT', 'AT_PORT', 'AT_PORT', ...Array(16).fill('IN_TRANSIT')];
  for (const status of statuses) boxes.push(await station.boxAt(status));
  boxes.push(await station.boxAt('IN_TRANSIT', { number: firstVisit.number }));
  const [unannounced, twinA, twinB, brokenSeal, mistaken, held, precleared, ...ordinary] = boxes;
  await station.customs(held, 'HELD');
  await station.customs(precleared, 'OUT_OF_CHARGE');

  const operator = await arrive(station, station.operator, { path: '/gate' });
  async function openForm({ number }) {
    await operator.fill({ Search: number.slice(-4) });
    await operator.card(number);
  }
  const gateIn = (box) => openForm(box).then(() => saveMovement(operator, 'Seal intact'));

  await test.step('two boxes on one trailer', async () => {
    const both = [twinA, twinB].map(({ number }) => new RegExp(`^${number}`));
    await operator.tap(lane('At port'), 'Select several', ...both, 'Port loading: 2 boxes');
    await operator.fill({ 'Truck number': 'MH00 TW 2020' });
    for (const seal of [0, 1]) await operator.control('Seal intact').nth(seal).click();
    await operator.tap('North Terminal', 'Save');
    await expect(operator.text('Recorded')).toHaveCount(2);
    await operator.tap(
      'Back to the board',
      lane('Loaded'),
      'Select several',
      ...both,
      'Port to CFS: 2 boxes',
      'Save',
      'Back to the board',
    );
    await operator.tap('On the road: 19');
  });

  await test.step('a box arrives while the record has it at the port', async () => {
    await openForm(unannounced);
    await operator.tap('Gate-in', 'Seal intact', 'Save');
    await operator.sees('Not allowed from current status.');
    await operator.tap(
      'Record the missing steps',
      'East Quay Terminal',
      'Seal intact',
      'Confirm and record all',
    );
    await operator.sees('Gate board');
  });

  await test.step('a broken seal and a dent', async () => {
    await openForm(brokenSeal);
    await operator.tap('Seal broken', 'Note damage', 'Doors', 'Dent', 'Add');
    await operator.fill({ 'Replacement seal number': 'CFS0001' });
    await saveMovement(operator);
  });

  await test.step('the wrong box is gated in and voided', async () => {
    await gateIn(mistaken);
    await operator.tap(lane('In yard'), `Details of ${mistaken.number}`, 'Void movement');
    await operator.fill({ Reason: 'Wrong box' });
    await operator.tap('Void movement');
    await expect(operator.summary).toContainText('In transit');
    await operator.sees('Voided the gate-in');
    await operator.tap('Back');
  });

  await test.step('ten minutes without signal', async () => {
    await operator.installed();
    await operator.loseSignal();
    for (const box of [held, precleared, twinA, twinB]) await gateIn(box);
    const later = Date.now() + 10 * 60_000;
    await station.travelTo(new Date(later).toISOString());
    await operator.page.clock.setSystemTime(later);
    await operator.page.reload();
    await operator.sees(/^Offline · 4 waiting · Updated 1\d min ago$/);
    await operator.tap('In yard: 6');
    await operator.findSignal();
    await operator.seesNo(/^Offline|^Pending sync$/);
  });
  for (const box of ordinary) await gateIn(box);

  const visits = await Promise.all(boxes.map(station.read));
  const arrived = visits.filter(({ id }) => id !== mistaken.id);
  const visitOf = ({ id }) => visits.find((visit) => visit.id === id);
  expect([mistaken, held, precleared].map((box) => visitOf(box).status)).toEqual([
    'IN_TRANSIT',
    'HOLD',
    'CLEARED',
  ]);
  expect(visitOf(unannounced).movements.map(({ enteredLate }) => enteredLate)).toEqual([true, true, false]);
  expect(visitOf(twinB).movements.map(({ truckNo }) => truckNo)).toEqual(Array(3).fill('MH00 TW 2020'));
  for (const visit of arrived) {
    expect(typesOf(visit)).toEqual(['PORT_LOADING', 'PORT_TO_CFS', 'GATE_IN']);
    expect(visit.yardSlot.startsWith('R-')).toBe(visit.sizeType.endsWith('RF'));
  }
  for (const { status, timeline } of visits)
    expect(timeline.findLast(({ toStatus }) => toStatus).toStatus).toBe(status);
  await operator.tap('At port: 0', 'On the road: 1', 'In yard: 19', 'Yard');

  for (const code of ['A', 'B', 'R']) {
    await operator.card(`Block ${code}`);
    for (const { number, yardSlot } of arrived.filter((visit) => visit.yardSlot.startsWith(code))) {
      await expect(operator.control(`Stack ${yardSlot.slice(0, -2)}: ${number}`)).toBeAttached();
    }
  }

  await operator.go('/registers');
  await operator.fill({ 'First day': daysAgo(2).slice(0, 10) });
  const register = csvRows(await operator.download('Download gate register'));
  const inSlots = arrived.map(({ number, yardSlot }) => `${number} ${yardSlot}`).sort();
  expect(register.map((row) => `${row.Container} ${row.Location}`).sort()).toEqual(inSlots);
  expect(
    csvRows(await operator.download('Download yard stock'))
      .map((row) => `${row.Container} ${row.Slot}`)
      .sort(),
  ).toEqual(inSlots);
  const { items: events } = await station.admin.get(
    `/audit-events?entity=movement&from=${daysAgo(2).slice(0, 10)}&limit=500`,
  );
  expect(
    ['GATE_IN', 'VOIDED'].map((wanted) => events.filter(({ action }) => action === wanted).length),
  ).toEqual([20, 1]);

  await operator.find(firstVisit.number);
  await expect(operator.summary).toContainText('In yard');
  await operator.tap(/^Arrived/);
  await expect(operator.summary).toContainText('Delivered');
  await operator.find(brokenSeal.number);
  expect((await pdfPages(await operator.download('Interchange receipt')))[0]).toMatch(
    /Seal broken, replaced with CFS0001.*Doors: dent/,
  );
});

test('an admin acknowledges a broken seal, releases a hold and withdraws a box', async ({
  station,
  arrive,
}) => {
  const [held, missing] = [await station.boxAt('HOLD'), await station.boxAt('AT_PORT')];
  await station.boxAt('LOADED', {}, { sealIntact: false });
  const admin = await arrive(station, station.admin);
  await admin.tap(/^Needs attention/, /^Broken seal/, 'Acknowledge');
  await admin.fill({ Note: 'Surveyor informed' });
  await admin.tap('Acknowledge');
  await admin.sees('Nothing needs attention');

  for (const [box, action, after] of [
    [held, 'Release hold', /In yard.*A customs entry is still held/],
    [missing, 'Withdraw container', 'Withdrawn'],
  ]) {
    await admin.find(box.number);
    await admin.tap(action);
    await admin.fill({ Reason: 'As agreed' });
    await admin.tap(action);
    await expect(admin.summary).toContainText(after);
  }
  await admin.go('/gate');
  await admin.tap('At port: 0', 'In yard: 1');
  await admin.sees(/^A customs entry is still held/);
});
