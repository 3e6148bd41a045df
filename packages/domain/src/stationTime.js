import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc.js';

dayjs.extend(utc);

const MINUTE = 60_000;
const DAY = 24 * 60 * MINUTE;
const DATE_PATTERN = 'D MMM YYYY';

export const dateInWords = (date, pattern = DATE_PATTERN) => dayjs.utc(date).format(pattern);

export const addDays = (date, days) => new Date(Date.parse(date) + days * DAY).toISOString().slice(0, 10);

/**
 * The station's clock and calendar, from the `[{ from, minutes }]` table that the server works out for its time zone.
 * Phones cannot be trusted with time zones, and must tell the station's time with no signal.
 */
export function stationTimeOf(utcOffsets) {
  const newestFirst = utcOffsets.map(({ from, minutes }) => [Date.parse(from), minutes * MINUTE]).reverse();
  const offsetAt = (ms) => (newestFirst.find(([from]) => from <= ms) ?? newestFirst.at(-1))[1];
  const onWall = (instant) => dayjs.utc(Date.parse(instant) + offsetAt(Date.parse(instant)));

  /** The instant at which the station's clocks show `YYYY-MM-DDTHH:mm`. A skipped hour moves on; a repeated one takes its first. */
  function instantOf(wallClock) {
    const wall = Date.parse(`${wallClock}Z`);
    const offsets = [offsetAt(wall - DAY), offsetAt(wall + DAY)];
    return new Date(
      wall - (offsets.find((offset) => offsetAt(wall - offset) === offset) ?? offsets[0]),
    ).toISOString();
  }

  return {
    instantOf,
    wallClockOf: (instant) => onWall(instant).toISOString().slice(0, 16),
    dayOf: (instant) => onWall(instant).toISOString().slice(0, 10),
    startOfDay: (date) => instantOf(`${date}T00:00`),
    date: (instant) => onWall(instant).format(DATE_PATTERN),
    dateTime: (instant) => onWall(instant).format(`${DATE_PATTERN}, HH:mm`),
  };
}
