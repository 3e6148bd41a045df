import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{packages,api,dev,test}/**/*.test.js', 'mobile/src/{offline,services}/**/*.test.js'],
    exclude: ['**/node_modules/**', 'test/native/**'],
    // Enough to fill two cores while some wait for PostgreSQL, and few enough for its 100 connections.
    maxWorkers: 3,
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
