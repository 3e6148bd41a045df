import { defineConfig } from '@playwright/test';
import { findChromium, QUIET_CHROMIUM } from './test/support/chromium.js';

export default defineConfig({
  testDir: 'test/journeys',
  testMatch: '*.spec.js',
  fullyParallel: true,
  workers: 2,
  timeout: 240_000,
  expect: { timeout: 20_000 },
  forbidOnly: true,
  reporter: 'list',
  use: {
    launchOptions: {
      executablePath: findChromium(),
      args: [...QUIET_CHROMIUM, '--use-fake-device-for-media-stream'],
    },
  },
});
