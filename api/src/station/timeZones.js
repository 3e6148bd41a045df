const MINUTE = 60_000;
const WEEK = 7 * 24 * 60 * MINUTE;
const [YEARS_BACK, YEARS_AHEAD] = [12, 3];

// ICU still lists these zones under names that their cities have dropped.
const PRESENT_NAMES = {
  'Asia/Calcutta': 'Asia/Kolkata',
  'Asia/Katmandu': 'Asia/Kathmandu',
  'Asia/Rangoon': 'Asia/Yangon',
  'Asia/Saigon': 'Asia/Ho_Chi_Minh',
  'Europe/Kiev': 'Europe/Kyiv',
};

export const TIME_ZONES = [
  ...new Set([...Intl.supportedValuesOf('timeZone'), 'UTC'].map((zone) => PRESENT_NAMES[zone] ?? zone)),
].sort();

const offsetFormatOf = (timeZone) => new Intl.DateTimeFormat('en', { timeZone, timeZoneName: 'longOffset' });

export function isTimeZone(name) {
  try {
    return Boolean(offsetFormatOf(name));
  } catch {
    return false;
  }
}

function workOutOffsets(timeZone, year) {
  const format = offsetFormatOf(timeZone);
  function minutesAt(ms) {
    const [, sign = '+', hours = 0, minutes = 0] = /GMT(?:([+-])(\d\d):(\d\d))?/.exec(format.format(ms));
    return Number(`${sign}${hours * 60 + Number(minutes)}`);
  }
  const entryAt = (ms) => ({ from: new Date(ms).toISOString(), minutes: minutesAt(ms) });

  const offsets = [entryAt(Date.UTC(year - YEARS_BACK, 0))];
  for (let week = Date.parse(offsets[0].from); week < Date.UTC(year + YEARS_AHEAD, 0); week += WEEK) {
    const { minutes } = offsets.at(-1);
    let [before, after] = [week, week + WEEK];
    if (minutesAt(after) === minutes) continue;
    while (after - before > MINUTE) {
      const middle = before + Math.floor((after - before) / MINUTE / 2) * MINUTE;
      if (minutesAt(middle) === minutes) before = middle;
      else after = middle;
    }
    offsets.push(entryAt(after));
  }
  return offsets;
}

const known = new Map();

/** Each change of a zone's offset from UTC in the years around now. The app tells station time from this table. */
export function utcOffsetsOf(timeZone) {
  const year = new Date().getUTCFullYear();
  const key = `${timeZone} ${year}`;
  if (!known.has(key)) known.set(key, workOutOffsets(timeZone ?? 'UTC', year));
  return known.get(key);
}
