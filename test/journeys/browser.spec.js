import { readdir, readFile } from 'node:fs/promises';
import { daysAgo } from '../support/station.js';
import { DESKTOP, expect, test } from './fixtures.js';

test('a pasted link survives signing in, and reload, Back and Forward land where expected', async ({
  station,
  arrive,
}) => {
  const box = await station.boxAt('IN_YARD');
  const operator = await arrive(station, null, { path: `/containers/${box.id}`, viewport: DESKTOP });
  const { page } = operator;
  await operator.signIn('OPERATOR@sample.test', station.mailer.messages);
  await expect(operator.summary).toContainText(box.number);

  await operator.tab('Gate');
  await operator.tab('Containers');
  await operator.tap('In yard');
  await operator.card(box.number);
  await expect(page).toHaveURL(`${station.url}/containers/${box.id}`);
  await page.reload();
  await expect(operator.summary).toContainText(box.number);
  await page.goBack();
  await expect(operator.control('In yard')).toBeChecked();
  await page.goBack();
  await operator.sees('Gate board');
  await page.goForward();
  await expect(page).toHaveTitle('Containers · Tallyshed');
});

test('a container is added from the keyboard alone, and leaving first asks', async ({ station, arrive }) => {
  const operator = await arrive(station, station.operator, { path: '/containers', viewport: DESKTOP });
  const { keyboard } = operator.page;
  const press = async (keys) => {
    for (const key of keys.split(' ')) await keyboard.press(key);
  };
  await operator.tap('New container');
  await expect(operator.field('Container number')).toBeFocused();
  await keyboard.type('csqu3054383');

  await operator.page.evaluate(() => history.back());
  await operator.tap('Keep editing');
  await expect(operator.page).toHaveURL(/containers\/new$/);
  await operator.field('Container number').press('Enter');
  await expect(operator.text('Fill this in.')).toHaveCount(4);

  await operator.field('Container number').focus();
  await press('Tab Space Tab Tab Tab Tab Tab Tab Enter Tab V Tab B Tab C Tab Tab S Enter');
  await expect(operator.summary).toContainText(/CSQU3054383.*LCL · 20 ft general/);
});

test('the container list pages through history without end, and a pull refreshes it', async ({
  station,
  arrive,
}) => {
  await station.travelTo(daysAgo(3));
  const [oldest] = [
    await station.boxAt('DELIVERED'),
    ...(await Promise.all(Array.from({ length: 54 }, () => station.boxAt('DELIVERED')))),
  ];
  await station.travelTo(daysAgo(0));
  const operator = await arrive(station, station.operator, { path: '/containers', hasTouch: true });
  const { page } = operator;
  const cards = operator.control(/^[A-Z]{4}\d{7}/);
  // A busy browser may never call itself idle.
  await page.addInitScript(() => (window.requestIdleCallback = () => 1));
  await page.reload();

  await cards.first().dispatchEvent('touchstart', { changedTouches: [{ identifier: 0, pageY: 250 }] });
  await Promise.all([
    page.waitForRequest('**/containers?*'),
    cards.first().dispatchEvent('touchend', { changedTouches: [{ identifier: 0, pageY: 400 }] }),
  ]);

  await page.mouse.move(180, 500);
  await expect(async () => {
    await page.mouse.wheel(0, 900);
    await expect(operator.text(oldest.number)).toBeVisible({ timeout: 200 });
  }).toPass({ intervals: [50], timeout: 40_000 });
});

test('nothing that ships holds a sample account, a stand-in or a dev route', async () => {
  const found = [];
  for (const folder of ['mobile/dist', 'mobile/src', 'api', 'packages/domain/src']) {
    const files = (await readdir(folder, { recursive: true })).filter(
      (file) => /(?<!\.test)\.(js|html|sql)$/.test(file) && !file.startsWith('node_modules'),
    );
    expect(files.length).toBeGreaterThan(3);
    for (const file of files) {
      if (
        /sample\.test|\(sample\)|development mailbox|standIn|localhost:\d{4}\/api/.test(
          await readFile(`${folder}/${file}`, 'utf8'),
        )
      )
        found.push(file);
    }
  }
  expect(found).toEqual([]);
});
