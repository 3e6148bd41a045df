import { execFile } from 'node:child_process';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { expect, it, onTestFinished } from 'vitest';
import { callerOf } from '../../dev/caller.js';
import { startLocalServer } from '../../dev/localServer.js';
import { delivery, recordedOnce, shift } from '../support/entries.js';
import { noSignal, onlyFor } from '../support/networks.js';
import { phoneOf } from '../support/phone.js';
import { boxWithEverything } from '../support/records.js';
import { scratchSpace } from '../support/station.js';
import { stationForFile } from '../support/stationForFile.js';

const station = stationForFile();

const command = (name, ...given) => promisify(execFile)(name, given);

/** Backs up as docs/operations.md says, and gives the way to restore into a new database and folder. */
async function backUp() {
  const folder = await mkdtemp(join(tmpdir(), 'tallyshed-backup-'));
  onTestFinished(() => rm(folder, { recursive: true }));
  const [dump, archive] = ['tallyshed.dump', 'uploads.tar'].map((name) => join(folder, name));
  await command('pg_dump', '--format=custom', `--file=${dump}`, `--dbname=${station.databaseUrl}`);
  await command('tar', '-cf', archive, '-C', station.uploadDir, '.');

  return async function restore() {
    const space = await scratchSpace();
    onTestFinished(space.discard);
    await command('pg_restore', '--single-transaction', '--no-owner', `--dbname=${space.databaseUrl}`, dump);
    await command('tar', '-xf', archive, '-C', space.uploadDir);
    const restored = await startLocalServer({
      ...space,
      settings: { appSecret: station.settings.appSecret },
    });
    onTestFinished(restored.close);
    return restored;
  };
}

it('restores whole records and photos, and a phone that has seen later ones carries on', async () => {
  const { box: everything, ids } = await boxWithEverything(station);
  const [moved, photographed, paid] = await Promise.all(
    ['IN_YARD', 'IN_YARD', 'CLEARED'].map((status) => station.boxAt(status)),
  );
  await station.invoice(paid);
  const address = { ...station };
  const phone = await phoneOf(address);
  await phone.save(moved, shift({ photos: 2, location: 'B-01' }));
  await recordedOnce(station, phone);
  const restore = await backUp();

  // After the backup: work that is lost with the old database, an entry whose photo is unsent, and one that waits.
  const lost = await station.add();
  for (const location of ['B-02', 'B-03']) await station.move(moved, 'YARD_SHIFT', { location });
  phone.network = onlyFor('/photos', noSignal);
  await phone.save(photographed, shift({ photos: 1 }));
  await phone.sync();
  phone.network = noSignal;
  await phone.save(paid, delivery());
  expect([phone.visit(lost).id, phone.visit(moved).yardSlot]).toEqual([lost.id, 'B-03']);
  expect(phone.queue().map(({ state }) => state)).toEqual(['recorded', 'waiting']);

  const restored = Object.assign(address, await restore());
  const admin = callerOf(restored.apiUrl, station.admin.token);
  for (const path of [`/containers/${everything.id}`, `/invoices/${ids.invoices}`, `/uploads/${ids.uploads}`])
    expect(await admin.get(path)).toEqual(await station.admin.get(path));

  expect(await recordedOnce(restored, phone)).toBe(3);
  expect([phone.visit(lost), phone.visit(moved).yardSlot]).toEqual([undefined, 'B-01']);
  const { deliveries } = await admin.get(`/containers/${paid.id}`);
  expect(deliveries[0].gatePassNo > everything.deliveries[0].gatePassNo).toBe(true);
});
