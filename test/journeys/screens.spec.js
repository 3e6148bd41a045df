import axe from 'axe-core';
import { ROUTES } from '../../mobile/src/navigation/routes.js';
import { everyScreen, subjectsIn } from '../support/everyScreen.js';
import { DESKTOP, expect, PHONE, test } from './fixtures.js';

/** Runs in the page: what axe finds serious, and whatever is too small to tap or read, or runs off the side. */
async function shortcomings() {
  const { violations } = await window.axe.run({ resultTypes: ['violations'] });
  const found = violations
    .filter(({ impact }) => ['serious', 'critical'].includes(impact))
    .map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)}`);
  const shown = [...document.body.querySelectorAll('*')].filter((element) => element.checkVisibility());
  const scrollsSideways = (element) =>
    element && (getComputedStyle(element).overflowX === 'auto' || scrollsSideways(element.parentElement));

  for (const element of shown) {
    const { width, height, right } = element.getBoundingClientRect();
    const name = element.ariaLabel ?? element.textContent;
    const isControl = element.matches(
      'a, button, input, textarea, [role=button], [role=radio], [role=checkbox], [role=tab]',
    );
    const hasText = [...element.childNodes].some(
      (node) => node.nodeType === Node.TEXT_NODE && node.data.trim(),
    );
    if (isControl && Math.min(width, height) < 47.5) found.push(`small target: ${name}`);
    if (hasText && parseFloat(getComputedStyle(element).fontSize) < 12) found.push(`small text: ${name}`);
    if ((hasText || isControl) && right > innerWidth + 1 && !scrollsSideways(element))
      found.push(`off the side: ${name}`);
  }
  return found;
}

async function inspect(page, name) {
  await page.evaluate(() => document.fonts.ready);
  await page.evaluate(axe.source);
  expect.soft(await page.evaluate(shortcomings), name).toEqual([]);
  await page.screenshot({ path: test.info().outputPath(`${name}.png`) });
}

const DEVICES = {
  phone: { viewport: PHONE },
  desktop: { viewport: DESKTOP },
  'dark phone': { viewport: { width: 390, height: 844 }, colorScheme: 'dark' },
};

for (const [name, device] of Object.entries(DEVICES)) {
  test(`every screen opens from its link and is accessible on a ${name}`, async ({ sample, arrive }) => {
    const screens = everyScreen(await subjectsIn(sample));
    expect(new Set(screens.map(([route]) => route))).toEqual(new Set(Object.keys(ROUTES)));

    const stranger = await arrive(sample, null, device);
    await stranger.sees('Sign in');
    await inspect(stranger.page, 'SignIn');
    const [popup] = await Promise.all([
      stranger.page.waitForEvent('popup'),
      stranger.tap('Continue with company account'),
    ]);
    await popup.getByLabel('Work email').fill('admin@sample.test');
    await inspect(popup, 'SignInEmail');
    await popup.getByLabel('Work email').press('Enter');
    await popup.getByLabel('Code').waitFor();
    await inspect(popup, 'SignInCode');

    const admin = await arrive(sample, sample.admin, device);
    for (const [index, [route, path, words]] of screens.entries()) {
      await admin.go(path);
      await admin.sees(words);
      await inspect(admin.page, `${index + 10}-${route}`);
    }

    await admin.go('/admin/users');
    await admin.tap(/^Sample Clerk/, 'Deactivate');
    await inspect(admin.page, 'SheetOverSheet');
  });
}
