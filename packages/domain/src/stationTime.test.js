import { expect, test } from 'vitest';
import { addDays, dateInWords, stationTimeOf } from './stationTime.js';

const zoneOf = (changes) =>
  stationTimeOf(Object.entries(changes).map(([from, minutes]) => ({ from, minutes })));

const ZONES = {
  Kolkata: zoneOf({ '2025-01-01T00:00Z': 330 }),
  London: zoneOf({ '2025-01-01T00:00Z': 0, '2025-03-30T01:00Z': 60, '2025-10-26T01:00Z': 0 }),
  Santiago: zoneOf({ '2025-06-01T00:00Z': -240, '2025-09-07T04:00Z': -180 }),
};

test.each([
  ['Kolkata', '2026-01-01T00:10', '2025-12-31T18:40'],
  ['Kolkata', '2010-06-01T05:30', '2010-06-01T00:00'],
  ['London', '2025-03-30T00:59', '2025-03-30T00:59'],
  ['London', '2025-03-30T02:00', '2025-03-30T01:00'],
  ['London', '2025-10-26T01:30', '2025-10-26T00:30'],
  ['London', '2025-10-26T02:00', '2025-10-26T02:00'],
])('in %s, %s is %s UTC', (zone, wall, utc) => {
  expect([ZONES[zone].instantOf(wall), ZONES[zone].wallClockOf(`${utc}Z`)]).toEqual([`${utc}:00.000Z`, wall]);
});

test.each([
  ['London', '2025-03-30', 23],
  ['London', '2025-10-26', 25],
  ['Santiago', '2025-09-06', 24],
  ['Santiago', '2025-09-07', 23],
])('in %s, %s has %i hours', (zone, date, hours) => {
  const [start, end] = [date, addDays(date, 1)].map(ZONES[zone].startOfDay);
  expect([(Date.parse(end) - Date.parse(start)) / 3_600_000, ZONES[zone].dayOf(start)]).toEqual([
    hours,
    date,
  ]);
});

test('a time in the skipped hour moves on', () => {
  expect(ZONES.London.dateTime(ZONES.London.instantOf('2025-03-30T01:30'))).toBe('30 Mar 2025, 02:30');
});

test('a date never shifts', () => {
  expect([dateInWords('2028-03-01'), addDays('2028-03-01', -1)]).toEqual(['1 Mar 2028', '2028-02-29']);
});
