import sharp from 'sharp';
import { pathOf, picture } from '../support/files.js';
import { expect, test } from './fixtures.js';
import { personAt } from './person.js';
import { deliver, saveMovement, signOut, typesOf } from './work.js';

async function shift(person, box, slot) {
  await person.find(box.number);
  await person.tap('Record movement');
  await person.fill({ 'Yard slot': slot });
}

test('with no network the app opens, and a box never opened before takes four movements and their photos', async ({
  station,
  arrive,
}) => {
  const box = await station.boxAt('AT_PORT');
  const operator = await arrive(station, station.operator, { permissions: ['camera'] });
  await operator.sees(box.number);
  await operator.installed();
  await operator.loseSignal();

  await operator.find(box.number);
  await operator.tap('Record movement', 'Camera', 'Take photo');
  await operator.sees(/^1 of 5/);
  await operator.choose('Library', {
    name: 'doors.png',
    mimeType: 'image/png',
    buffer: await picture('png', 1200, 2400),
  });
  await operator.tap('Photo 2 of 2', 'Close');
  await operator.fill({ 'Port terminal': 'East Quay' });
  await saveMovement(operator, 'Seal intact');
  await operator.tap('Record movement');
  await saveMovement(operator);
  await shift(operator, box, 'A-01');
  await saveMovement(operator, 'Seal intact');
  await shift(operator, box, 'A-02');
  await saveMovement(operator);

  await operator.go('/containers');
  await operator.sees('Pending sync', /A-02/, /^Offline · 4 waiting/);
  await operator.findSignal();
  await expect.poll(async () => (await station.read(box)).movements[0]?.photoUrls).toHaveLength(2);
  const visit = await station.read(box);
  expect(typesOf(visit)).toEqual(['PORT_LOADING', 'PORT_TO_CFS', 'GATE_IN', 'YARD_SHIFT']);
  expect(
    await sharp(await station.admin.get(pathOf(visit.movements[0].photoUrls[1]))).metadata(),
  ).toMatchObject({ format: 'jpeg', width: 800, height: 1600 });
  await operator.find(box.number);
  await expect(operator.control('Photo 2 of 2').locator('img')).toHaveJSProperty('naturalHeight', 1600);
});

test('work waits for its author through a sign-out, another user and an expired session', async ({
  station,
  arrive,
}) => {
  const box = await station.boxAt('IN_YARD');
  const person = await arrive(station, station.operator);
  await shift(person, box, 'C-01');
  await person.installed();
  await person.loseSignal();
  await saveMovement(person);
  await signOut(person, 'Sign out anyway');
  await person.sees('1 entry is waiting on this device');

  await person.findSignal();
  await person.signIn('admin@sample.test', station.mailer.messages);
  await person.sees(box.number);
  await person.go('/sync');
  await person.sees('Everything is sent');
  await station.db.deleteFrom('sessions').where('userId', '=', station.admin.user.id).execute();
  await person.sees('Your session has ended. Sign in again.', '1 entry is waiting on this device');

  await person.signIn('operator@sample.test', station.mailer.messages);
  const shifts = async () => (await station.accounts.get(`/containers/${box.id}`)).movements.slice(3);
  await expect.poll(shifts).toMatchObject([{ location: 'C-01', userName: 'Sample Operator' }]);
});

test('two tabs saving at once record each entry once', async ({ station, arrive }) => {
  const boxes = [await station.boxAt('IN_YARD'), await station.boxAt('IN_YARD')];
  const first = await arrive(station, station.operator);
  const tabs = [first, personAt(await first.page.context().newPage(), station.url)];
  for (const [index, tab] of tabs.entries()) await shift(tab, boxes[index], `T-${index}`);
  await first.loseSignal();
  await Promise.all(tabs.map((tab) => saveMovement(tab)));
  for (const tab of tabs) await tab.sees(/^Offline · 2 waiting/);
  await first.findSignal();
  for (const tab of tabs) await tab.seesNo(/^Offline|^Pending sync$/);
  for (const [index, box] of boxes.entries())
    expect((await station.read(box)).movements.slice(3)).toMatchObject([{ location: `T-${index}` }]);
});

test('a gate-in that a colleague overtook is kept as a late report, and a refused delivery is discarded', async ({
  station,
  arrive,
}) => {
  const [overtaken, leaving] = [await station.boxAt('IN_TRANSIT'), await station.boxAt('CLEARED')];
  await station.invoice(leaving);
  const operator = await arrive(station, station.operator);
  await shift(operator, overtaken, 'MINE');
  await operator.installed();
  await operator.loseSignal();
  await saveMovement(operator, 'Seal broken');
  await operator.find(leaving.number);
  await operator.tap('Deliver');
  await deliver(operator);
  await operator.sees('Nothing may leave until the gate pass is issued');

  await station.move(overtaken, 'GATE_IN', { location: 'THEIRS' });
  await station.customs(leaving, 'HELD');
  await operator.findSignal();
  await operator.sees('Refused. Nothing may leave.');
  await operator.tap('2 entries failed', 'Fix and resend');
  await expect(operator.field('Yard slot')).toHaveValue('MINE');
  await operator.tap('Save', 'Keep as a late report');
  await expect(operator.control('Discard')).toHaveCount(1);
  await operator.tap('Discard', 'Discard for good');
  await operator.sees('Everything is sent');

  const { yardSlot, movements, flags } = await station.read(overtaken);
  expect([yardSlot, movements.at(-1).lateReport, flags[0].kind]).toEqual(['THEIRS', true, 'SEAL_BROKEN']);
  expect(await station.read(leaving)).toMatchObject({ status: 'HOLD', deliveries: [] });
});

test('a save that is not answered in 15 seconds offers a retry, which cannot add it twice', async ({
  station,
  arrive,
}) => {
  const admin = await arrive(station, station.admin, { serviceWorkers: 'block' });
  await admin.page.clock.install();
  await admin.go('/admin/firms');
  await admin.tap('Add firm');
  await admin.fill({ 'Firm name': 'Third Firm (sample)', 'Licence number': 'S/3' });
  const committed = new Promise((resolve) =>
    admin.page.route('**/cha-firms', (route) => resolve(route.fetch()), { times: 1 }),
  );
  await admin.tap('Save');
  await committed;
  await admin.page.clock.fastForward(15_000);
  await admin.sees('The server did not answer within 15 seconds.');
  await admin.tap('Retry');
  await admin.sees('Firm saved');
  expect((await station.admin.get('/cha-firms')).items).toHaveLength(3);
});
