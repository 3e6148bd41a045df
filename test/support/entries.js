import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { uploadIdOf } from '../../api/src/uploads/attach.js';
import { picture } from './files.js';
import { goodSignal } from './networks.js';
import { tallied } from './visits.js';

/** What a simulated phone's forms save. Each entry and photo carries a label of its own, to be found on the server. */

let serial = 0;
const newLabel = () => `Sample entry ${++serial}.`;

export const labelOf = (body) => body.remark ?? body.recipient;

export const movement = (type, { photos, ...fields } = {}) => ({
  kind: 'movement',
  body: { type, location: 'A-01-01-1', sealIntact: true, remark: newLabel(), ...fields },
  photos,
});

export const shift = (fields) => movement('YARD_SHIFT', fields);

export const inbound = (fields) =>
  ['PORT_LOADING', 'PORT_TO_CFS', 'GATE_IN'].map((type) => movement(type, fields));

/** Of one line of 10 packages. */
export const tally = ({ photos } = {}) => ({
  kind: 'destuff',
  body: { sealIntact: true, remark: newLabel(), lines: [tallied({ id: randomUUID() })] },
  photos,
});

export const delivery = (line, packages) => ({
  kind: 'delivery',
  body: { recipient: newLabel(), vehicleNo: 'MH00 TS 0001', cargoLineId: line?.id, packages },
});

// A JPEG may have anything after its end mark, and the server keeps a small one byte for byte.
const JPEG = await picture('jpeg', 32, 24);
export const photoSaying = (words) => Buffer.concat([JPEG, Buffer.from(words)]);

async function recordsOf({ db, files }, containerIds) {
  const { rows } = await sql`
    select container_id, label, user_id, photos from (
      select seq, container_id, remark as label, user_id, photo_urls as photos from movements
      union all select seq, container_id, recipient, user_id, '{}' from deliveries
      union all select seq, container_id, remark, user_id,
        array(select unnest(photo_urls) from cargo_lines where destuff_id = destuffs.id) from destuffs
    ) records where container_id = any(${containerIds}) and label like 'Sample entry %' order by seq`.execute(
    db,
  );
  const wordsOn = async (url) => (await files.read(uploadIdOf(url))).subarray(JPEG.length).toString();
  for (const row of rows) row.photos = (await Promise.all(row.photos.map(wordsOn))).sort();
  return rows;
}

/** Fails unless the server has each `saved` entry once, in its box's order, under its author and with its photos. */
export async function checkRecordedOnce(station, saved) {
  const records = await recordsOf(station, [...new Set(saved.map(({ containerId }) => containerId))]);
  const labels = new Set(records.map(({ label }) => label));
  // An app that was killed in the middle of a save promised nothing, but must still not record it twice.
  const promised = saved.flatMap(({ unsure, ...entry }) => (!unsure || labels.has(entry.label) ? entry : []));
  const byBox = (entries) => entries.toSorted((a, b) => a.containerId.localeCompare(b.containerId));
  assert.deepEqual(byBox(records), byBox(promised));
  return records.length;
}

/** Gives a phone a good signal, checks that all its work arrives once and leaves it, and says how many entries did. */
export async function recordedOnce(station, phone) {
  Object.assign(phone, { network: goodSignal, beforeDeviceCall: null });
  for (let round = 0; round < 3 && (!round || phone.queue().length); round++) await phone.sync();
  assert.deepEqual([phone.queue(), phone.disk.keysWith(':queue:')], [[], []]);
  return checkRecordedOnce(station, phone.saved);
}
