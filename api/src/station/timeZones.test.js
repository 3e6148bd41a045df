import { expect, test } from 'vitest';
import { timeAt } from './profile.js';
import { utcOffsetsOf } from './timeZones.js';

test.each([
  'UTC',
  'Asia/Kolkata',
  'Europe/London',
  'America/St_Johns',
  'Australia/Lord_Howe',
  'Africa/Casablanca',
])('station time in %s agrees with the zone database, on both sides of each clock change', (timeZone) => {
  const clock = new Intl.DateTimeFormat('sv', { timeZone, dateStyle: 'short', timeStyle: 'short' });
  const changes = utcOffsetsOf(timeZone).flatMap(({ from }) => [Date.parse(from) - 60_000, Date.parse(from)]);
  const weekly = Array.from({ length: 300 }, (_, week) => Date.now() + (week - 250) * 7 * 86_400_000);
  const instants = [...changes, ...weekly].map((ms) => new Date(ms));
  const { wallClockOf } = timeAt({ timeZone });
  expect(instants.map((instant) => wallClockOf(instant.toISOString()))).toEqual(
    instants.map((instant) => clock.format(instant).replace(' ', 'T')),
  );
});
