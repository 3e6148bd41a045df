import { afterAll, beforeAll } from 'vitest';
import { openStation } from './station.js';

/** One station for all the tests of a file. */
export function stationForFile(open = openStation) {
  const station = {};
  beforeAll(async () => void Object.assign(station, await open()));
  afterAll(() => station.close());
  return station;
}
