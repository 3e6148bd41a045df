import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, expect, test } from 'vitest';
import { openEmptyStation } from '../../../test/support/station.js';
import { stationForFile } from '../../../test/support/stationForFile.js';

const SCRIPT = `entry-${'a1'.repeat(16)}.js`;
const browserBuild = await mkdtemp(join(tmpdir(), 'tallyshed-build-'));
await writeFile(join(browserBuild, 'index.html'), 'The app');
await writeFile(join(browserBuild, SCRIPT), 'Its script');
afterAll(() => rm(browserBuild, { recursive: true }));

const station = stationForFile(() => openEmptyStation({ browserBuild }));

test.each([
  ['/', 'text/html', 'The app', 'no-cache'],
  ['/containers/pasted-link', 'text/html', 'The app', 'no-cache'],
  [`/${SCRIPT}`, '*/*', 'Its script', 'public, max-age=31536000, immutable'],
  ['/entry-of-an-older-build.js', '*/*', 'Not found.', null],
  ['/api/v1/nothing', 'text/html', 'Not found.', null],
])('%s asked for as %s gives %j', async (path, accept, text, caching) => {
  const response = await fetch(station.url + path, { headers: { accept } });
  expect([await response.text(), response.headers.get('cache-control')]).toEqual([
    expect.stringContaining(text),
    caching,
  ]);
});
