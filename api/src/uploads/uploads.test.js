import sharp from 'sharp';
import { expect, test, vi } from 'vitest';
import { outcomeOf } from '../../../test/support/answers.js';
import { formWith, pathOf, picture, uploadPhoto } from '../../../test/support/files.js';
import { stationForFile } from '../../../test/support/stationForFile.js';

const station = stationForFile();
const upload = (bytes, name) => station.operator.tries.post('/uploads', formWith(bytes, name));
const photos = (count, caller = station.operator) =>
  Promise.all(Array.from({ length: count }, () => uploadPhoto(caller)));

async function whoSees(url) {
  const callers = ['operator', 'accounts', 'admin', 'cha', 'otherCha', 'nobody'];
  const answers = await Promise.all(callers.map((name) => station[name].tries.get(pathOf(url))));
  return callers.filter((_, index) => answers[index].status === 200);
}

test.each(['jpeg', 'png', 'webp'])('a %s comes back as sent, whatever it was called', async (format) => {
  const bytes = await picture(format);
  const { body, headers } = await station.operator.tries.get(
    pathOf((await upload(bytes, '../page.html')).body.url),
  );
  expect([body.equals(bytes), headers.get('content-type'), headers.get('x-content-type-options')]).toEqual([
    true,
    `image/${format}`,
    'nosniff',
  ]);
});

test('a large photo is turned upright and brought within 1600 px', async () => {
  const sideways = await sharp(await picture('jpeg', 3200, 2400))
    .withMetadata({ orientation: 6 })
    .toBuffer();
  const kept = await station.operator.get(pathOf((await upload(sideways)).body.url));
  expect(await sharp(kept).metadata()).toMatchObject({ width: 1200, height: 1600 });
});

test.each([
  ['an empty file', () => '', '400 BAD_INPUT file'],
  ['a web page', () => '<html>Hello</html>', '400 BAD_INPUT file'],
  ['an SVG', () => '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>', '400 BAD_INPUT file'],
  ['a GIF', () => picture('gif'), '400 BAD_INPUT file'],
  ['half a JPEG', async () => (await picture('jpeg', 1600, 1200)).subarray(0, 4000), '400 BAD_INPUT file'],
  ['over 10 MB', () => Buffer.alloc(10 * 1024 * 1024 + 1), '413 TOO_LARGE'],
  ['far over 10 MB', () => Buffer.alloc(30 * 1024 * 1024), '413 TOO_LARGE'],
  ['over 64 megapixels', () => picture('jpeg', 8100, 8100), '413 TOO_LARGE'],
])('%s is refused', async (_, make, outcome) => {
  expect(await outcomeOf(upload(await make()))).toBe(outcome);
});

test('a request with no file is refused at the field', async () => {
  for (const body of [undefined, { file: 'photo' }, new FormData()])
    expect(await outcomeOf(station.operator.tries.post('/uploads', body))).toBe('400 BAD_INPUT file');
});

test('a photo is its uploader’s until attached, and then goes with its box', async () => {
  const [box, photoUrls] = [await station.add(), await photos(1)];
  expect(await whoSees(photoUrls[0])).toEqual(['operator']);
  await expect(station.customs(box, 'FILED', { docUrls: photoUrls })).rejects.toThrow('UNKNOWN_UPLOAD');
  await station.move(box, 'PORT_LOADING', { photoUrls });
  expect(await whoSees(photoUrls[0])).toEqual(['operator', 'accounts', 'admin', 'cha']);
  await expect(station.move(await station.add(), 'PORT_LOADING', { photoUrls })).rejects.toThrow(
    'UNKNOWN_UPLOAD',
  );
});

test('a full disk says so and costs no record, whose photos follow later, up to five', async () => {
  const uploads = () => station.db.selectFrom('uploads').select('id').execute();
  const before = await uploads();
  vi.spyOn(station.files, 'save').mockRejectedValueOnce(
    Object.assign(new Error('No space'), { code: 'ENOSPC' }),
  );
  expect(await upload(await picture())).toMatchObject({
    status: 503,
    body: { message: expect.stringContaining('disk is full') },
  });
  expect(await uploads()).toHaveLength(before.length);

  const { id } = await station.move(await station.add(), 'PORT_LOADING');
  const attach = (photoUrls) => station.operator.tries.post(`/movements/${id}/photos`, { photoUrls });
  const [sixth, ...five] = await photos(6);
  await attach(five.slice(0, 2));
  expect((await attach(five)).body.photoUrls).toEqual(five);
  expect(await outcomeOf(attach([sixth]))).toBe('400 BAD_INPUT photoUrls');
});

test('posting a bill of entry again keeps its documents, up to ten in all', async () => {
  const [box, [eleventh, ...docUrls]] = [await station.add(), await photos(11, station.cha)];
  await station.customs(box, 'FILED', { docUrls });
  expect((await station.customs(box, 'ASSESSED')).docUrls).toEqual(docUrls);
  await expect(station.customs(box, 'DUTY_PAID', { docUrls: [eleventh] })).rejects.toThrow('up to 10 photos');
});
