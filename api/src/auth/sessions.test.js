import { expect, test } from 'vitest';
import { callerFor, callerOf } from '../../../dev/caller.js';
import { outcomeOf } from '../../../test/support/answers.js';
import { stationForFile } from '../../../test/support/stationForFile.js';
import { after } from '../../../test/support/visits.js';

const station = stationForFile();

test.each([
  ['7 days unused', [6.9, 13.8], 20.81],
  ['30 days in all', [6, 12, 18, 24, 29.9], 30],
])('a session ends after %s', async (_, usedOn, endedOn) => {
  const phone = await callerFor(station, station.operator.user);
  const start = station.clock();
  function callOn(days) {
    station.clock.set(after({ days }, start));
    return outcomeOf(phone.tries.get('/me'));
  }
  for (const day of usedOn) expect(await callOn(day)).toBe('200');
  expect(await callOn(endedOn)).toBe('401 NO_SESSION');
});

test('signing out, even with an empty JSON body, ends that session only', async () => {
  const [phone, desk] = await Promise.all([1, 2].map(() => callerFor(station, station.cha.user)));
  await phone.post('/auth/logout', undefined, { 'content-type': 'application/json' });
  const callers = [phone, desk, callerOf(station.apiUrl, 'made-up')];
  expect(await Promise.all(callers.map((caller) => outcomeOf(caller.tries.get('/me'))))).toEqual([
    '401 NO_SESSION',
    '200',
    '401 NO_SESSION',
  ]);
});
