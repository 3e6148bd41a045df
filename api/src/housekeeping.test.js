import { expect, test } from 'vitest';
import { callerFor } from '../../dev/caller.js';
import { contentsOf } from '../../test/support/database.js';
import { uploadPhoto } from '../../test/support/files.js';
import { signInAt } from '../../test/support/signIn.js';
import { stationForFile } from '../../test/support/stationForFile.js';
import { after } from '../../test/support/visits.js';
import { sweep } from './housekeeping.js';
import { uploadIdOf } from './uploads/attach.js';

const station = stationForFile();

test('it clears what has lapsed, and keeps what a record or a phone still needs', async () => {
  const [loose, attached] = [await uploadPhoto(station.operator), await uploadPhoto(station.operator)];
  const box = await station.add();
  const loading = { type: 'PORT_LOADING', location: 'Quay', sealIntact: true, photoUrls: [attached] };
  const send = (caller) =>
    caller.post(`/containers/${box.id}/movements`, loading, { 'idempotency-key': 'once' });
  const movement = await send(station.operator);
  await signInAt(station.apiUrl).answer({ email: 'cha@sample.test' });

  station.clock.set(after({ days: 60 }, station.clock()));
  const returned = await callerFor(station, station.operator.user);
  const fresh = await uploadPhoto(returned);
  await Promise.all([sweep(station), sweep(station)]);

  const left = await contentsOf(station.db);
  expect(['sessions', 'sign_ins', 'rate_limits', 'uploads'].map((table) => left[table].length)).toEqual([
    1, 0, 0, 2,
  ]);
  const files = await Promise.all([loose, attached, fresh].map((url) => station.files.read(uploadIdOf(url))));
  expect(files.map(Boolean)).toEqual([false, true, true]);
  expect(await send(returned)).toEqual(movement);
});
