import { afterEach, expect, test, vi } from 'vitest';
import { openStandInStation } from './station.js';

afterEach(() => void vi.useRealTimers());

test.for([
  ['offline', 0, 'OFFLINE'],
  ['timeout', 0, 'TIMEOUT'],
  [401, 401, 'NO_SESSION'],
  [409, 409, 'STALE_VERSION'],
  [422, 422, 'NOT_ALLOWED'],
])('an endpoint set to %s saves nothing until it recovers', async ([fault, status, code]) => {
  vi.useFakeTimers();
  const station = openStandInStation();
  station.fail(fault, 'POST /containers');
  const failure = station.add().catch((error) => error);
  await vi.advanceTimersByTimeAsync(15_000);
  expect(await failure).toMatchObject({ status, code });
  expect((await station.operator.get('/containers')).items).toEqual([]);

  station.recover();
  expect((await station.add()).status).toBe('AT_PORT');
});
