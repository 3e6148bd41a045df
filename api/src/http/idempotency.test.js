import { expect, test } from 'vitest';
import { atOnce, outcomeOf, statusCounts } from '../../../test/support/answers.js';
import { formWith, picture } from '../../../test/support/files.js';
import { stationForFile } from '../../../test/support/stationForFile.js';

const station = stationForFile();
const shift = (box, location = 'B-1', caller = station.operator) =>
  caller.tries.post(
    `/containers/${box.id}/movements`,
    { type: 'YARD_SHIFT', location },
    { 'idempotency-key': box.id },
  );

test('one key gives the first success again, with no second effect', async () => {
  const box = await station.boxAt('IN_YARD');
  const answers = [...(await atOnce(8, () => shift(box))), await shift(box)];
  expect(statusCounts(answers)).toEqual({ 201: 9 });
  for (const { body } of answers) expect(body).toEqual(answers[0].body);
  expect(await outcomeOf(shift(box, 'B-2'))).toBe('409 KEY_REUSED');
  expect((await station.read(box)).movements).toHaveLength(4);
});

test('a key belongs to one user', async () => {
  const box = await station.boxAt('IN_YARD');
  await shift(box);
  expect((await shift(box, 'B-1', station.admin)).body.userId).toBe(station.admin.user.id);
});

test('a refusal leaves the key free for the corrected entry', async () => {
  const box = await station.boxAt('IN_TRANSIT');
  expect(await outcomeOf(shift(box))).toBe('422 NOT_ALLOWED');
  await station.move(box, 'GATE_IN');
  expect(await outcomeOf(shift(box, 'B-2'))).toBe('201');
});

test('an upload is known again by its bytes', async () => {
  const upload = async (format) =>
    station.operator.tries.post('/uploads', formWith(await picture(format)), { 'idempotency-key': 'photo' });
  expect((await upload('jpeg')).body).toEqual({ url: (await upload('jpeg')).body.url });
  expect(await outcomeOf(upload('png'))).toBe('409 KEY_REUSED');
});
