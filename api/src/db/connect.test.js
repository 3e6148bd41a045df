import { once } from 'node:events';
import net from 'node:net';
import { sql } from 'kysely';
import pg from 'pg';
import { expect, onTestFinished, test } from 'vitest';
import { callerOf } from '../../../dev/caller.js';
import { outcomeOf } from '../../../test/support/answers.js';
import { slowChangeOf } from '../../../test/support/database.js';
import { startProductionServer } from '../../../test/support/productionServer.js';
import { signInAt } from '../../../test/support/signIn.js';
import { stationForFile } from '../../../test/support/stationForFile.js';
import { connect, isDatabaseAway } from './connect.js';

const station = stationForFile();

/** A loopback relay to the station's database, which can go away or fall silent. */
async function relayToDatabase() {
  const { host, port } = new pg.Client(station.databaseUrl);
  const sockets = [];
  const relay = net.createServer((near) => {
    const far = net.connect(host.startsWith('/') ? { path: `${host}/.s.PGSQL.${port}` } : { host, port });
    near.pipe(far).pipe(near);
    sockets.push(...[near, far].map((socket) => socket.on('error', () => {})));
  });
  const listen = (on) => once(relay.listen(on, '127.0.0.1'), 'listening');
  await listen(0);
  const url = Object.assign(new URL(station.databaseUrl), {
    hostname: '127.0.0.1',
    port: relay.address().port,
  });
  url.searchParams.delete('host');

  function goAway() {
    relay.close();
    for (const socket of sockets.splice(0)) socket.destroy();
  }
  onTestFinished(goAway);
  const fallSilent = () => sockets.forEach((socket) => socket.unpipe());
  return { databaseUrl: url.href, goAway, fallSilent, comeBack: () => listen(Number(url.port)) };
}

test('with PostgreSQL away the server answers 503, and then recovers by itself', async () => {
  const { databaseUrl, goAway, comeBack } = await relayToDatabase();
  const server = await startProductionServer({ ...station, databaseUrl });
  onTestFinished(server.kill);
  const { tries } = callerOf(server.apiUrl, station.operator.token);
  const box = await station.boxAt('IN_YARD');
  const shift = () =>
    tries.post(
      `/containers/${box.id}/movements`,
      { type: 'YARD_SHIFT', location: 'B-1' },
      { 'idempotency-key': 'one' },
    );

  const colleague = await slowChangeOf(station.db, box, { consignee: 'Slow' });
  const cutShort = shift();
  await colleague.someoneWaits();
  goAway();
  await colleague.commit();
  for (const request of [
    cutShort,
    shift(),
    ...['/health', '/refresh', '/reports/yard-stock.csv'].map((path) => tries.get(path)),
  ])
    expect(await outcomeOf(request)).toBe('503 DATABASE_AWAY');
  expect((await signInAt(server.apiUrl).open()).status).toBe(503);

  await comeBack();
  expect(await outcomeOf(shift())).toBe('201');
  expect((await station.read(box)).movements).toHaveLength(4);
});

test('a connection that falls silent in a transaction counts as away, and is not used again', async () => {
  const { databaseUrl, fallSilent } = await relayToDatabase();
  const db = connect(databaseUrl, { patienceMs: 3000 });
  onTestFinished(() => db.destroy());
  const ask = (asked) => sql`select 1 as one`.execute(asked);
  const silenced = db.transaction().execute((transaction) => {
    fallSilent();
    return ask(transaction);
  });
  await expect(silenced).rejects.toSatisfy(isDatabaseAway);
  expect((await ask(db)).rows).toEqual([{ one: 1 }]);
});

test('dates, instants and decimals arrive unchanged, whatever the database’s time zone', async () => {
  const { rows } = await station.db.transaction().execute(async (db) => {
    await sql`set local time zone 'Asia/Kolkata'`.execute(db);
    return sql`select date '2031-01-01' as day, timestamptz '2030-12-31 18:40Z' as at, 350.00 as rate`.execute(
      db,
    );
  });
  expect(rows).toEqual([{ day: '2031-01-01', at: '2030-12-31T18:40:00.000Z', rate: '350.00' }]);
});
