import { fileURLToPath } from 'node:url';
import { test as base, expect } from '@playwright/test';
import { loadSampleStation } from '../../dev/sample/station.js';
import { openEmptyStation, openStation } from '../support/station.js';
import { personAt, signedInAs } from './person.js';

const browserBuild = fileURLToPath(new URL('../../mobile/dist', import.meta.url));

export const PHONE = { width: 360, height: 740 };
export const DESKTOP = { width: 1280, height: 800 };

// Chromium itself logs each refused or cut-off call, and journeys bring those about on purpose.
const isExpectedRefusal = (message) =>
  /^Failed to load resource: (net::ERR_|.* status of (4\d\d|503))/.test(message.text()) &&
  /\/api\/v1\/|favicon/.test(message.location().url);

/* eslint-disable no-empty-pattern -- Playwright reads a fixture's needs from its first parameter */
export const test = base.extend({
  async station({}, provide) {
    const station = await openStation({ browserBuild });
    await provide(station);
    await station.close();
  },

  async sample({}, provide) {
    const server = await openEmptyStation({ browserBuild });
    await provide({ ...server, ...(await loadSampleStation(server)) });
    await server.close();
  },

  /** `arrive(station, caller, options)` opens the app on a new device. Any console error or call to another host fails the test. */
  async arrive({ browser }, provide) {
    const [contexts, faults] = [[], []];
    await provide(async ({ url }, caller, { path = '/', ...options } = {}) => {
      // The device is deliberately not in the station's time zone.
      const device = {
        viewport: PHONE,
        timezoneId: 'America/Los_Angeles',
        storageState: caller ? signedInAs(url, caller) : undefined,
      };
      const context = await browser.newContext({ ...device, ...options });
      contexts.push(context);
      context.setDefaultTimeout(20_000);
      context.on(
        'request',
        (request) =>
          /^(http|ws)/.test(request.url()) &&
          !request.url().startsWith(url) &&
          faults.push(`Called ${request.url()}`),
      );
      context.on(
        'console',
        (message) =>
          message.type() === 'error' &&
          !isExpectedRefusal(message) &&
          faults.push(`${message.text()} ${message.location().url}`),
      );
      context.on('weberror', (failure) => faults.push(failure.error().stack));
      const person = personAt(await context.newPage(), url);
      await person.go(path);
      return person;
    });
    const seen = [...faults];
    for (const [index, page] of contexts.flatMap((context) => context.pages()).entries()) {
      if (test.info().errors.length)
        await page.screenshot({ path: test.info().outputPath(`failed-${index}.png`) });
    }
    for (const context of contexts) await context.close();
    expect(seen).toEqual([]);
  },
});

export { expect };
