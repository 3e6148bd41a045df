import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { callerOf } from '../../dev/caller.js';
import { createDatabase, dropDatabase } from '../../dev/databases.js';
import { startLocalServer } from '../../dev/localServer.js';
import { setTariff, staffStation } from '../../dev/sample/setup.js';
import { stepsAt } from '../../dev/sample/steps.js';

export const TARIFF = [
  { code: 'HANDLING', description: 'Handling', unit: 'PER_CONTAINER', rate: '110.75', freeDays: 0 },
  { code: 'STORAGE', description: 'Storage', unit: 'PER_DAY', rate: '50.00', freeDays: 3 },
];

export const daysAgo = (days, from = Date.now()) => new Date(from - days * 86_400_000).toISOString();

/** An empty database and upload folder, and the way to throw them away. */
export async function scratchSpace() {
  const databaseName = `tallyshed_test_${randomUUID().slice(0, 8)}`;
  const [databaseUrl, uploadDir] = await Promise.all([
    createDatabase(databaseName),
    mkdtemp(join(tmpdir(), 'tallyshed-')),
  ]);
  const discard = () =>
    Promise.all([dropDatabase(databaseName), rm(uploadDir, { recursive: true, force: true })]);
  return { databaseName, databaseUrl, uploadDir, discard };
}

/** Fails any request whose reply is not what the OpenAPI document promises. */
function checkReplies(app) {
  app.addHook('preSerialization', async (request, reply, payload) => {
    const promised = request.routeOptions.schema?.response;
    (promised?.[reply.statusCode] ?? promised?.default)?.parse(payload);
    return payload;
  });
}

/** The real server on a throw-away database, with nobody in it. */
export async function openEmptyStation(options) {
  const space = await scratchSpace();
  const server = await startLocalServer({ ...space, prepare: checkReplies, ...options });
  return {
    ...space,
    ...server,
    nobody: callerOf(server.apiUrl),
    close: () => server.close().then(space.discard),
  };
}

/** The same with a profile, a tariff, two firms, a caller for each role, and the steps of the station's work. */
export async function openStation(options) {
  const server = await openEmptyStation(options);
  const staff = await staffStation(server);
  await setTariff(staff.admin, TARIFF);

  /** Moves the server's clock, with everyone still signed in. */
  async function travelTo(instant) {
    server.clock.set(instant);
    await server.db.updateTable('sessions').set({ createdAt: instant, lastUsedAt: instant }).execute();
  }
  return { ...server, ...staff, ...stepsAt({ ...server, ...staff }), travelTo };
}
