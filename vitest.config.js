import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{packages,api,dev,test}/**/*.test.js', 'mobile/src/{offline,services}/**/*.test.js'],
    exclude: ['**/node_modules/**', 'test/native/**'],
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
