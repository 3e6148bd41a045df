const MONTHS = 'january february march april may june july august september october november december'.split(
  ' ',
);

const WEEKDAY = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*[.,]* /;
const ZONE = /(?<=:\d\d(?:\.\d+)?) ?(?:z|utc|gmt|(?:utc|gmt)?([+-])(\d\d):?(\d\d)?)$/;
const CLOCK = /^(\d\d?)(?:[:.h]?(\d\d)(?:[:.]\d\d(?:[.,]\d+)?)?|(?= ?[ap]))(?: ?([ap])\.?m\.?| ?hrs?\.?)?$/;
const DAY_AND_REST =
  /^(\d{4}(?=\d{4})|\d+(?!\d)|[a-z]+)[ ,./-]*(\d\d?|[a-z]+)[ ,./'-]*(\d{4}|\d\d?)\.?(?:(?:t|,? (?:at |- )?)(.+))?$/;

const MINUTE = 60_000;
const EXCEL_DAY_ZERO = Date.UTC(1899, 11, 30);
// Excel's day numbers for this century, as they show once a date has lost its format.
const EXCEL_DAY = /^([3-7]\d{4}(?:[.,]\d+)?)(?: (.+))?$/;

const monthOf = (name) => name.length > 2 && MONTHS.findIndex((month) => month.startsWith(name)) + 1;

function midnightOf(parts, order) {
  const [first, second, third] = parts;
  const monthFirst = isNaN(first) || (order === 'MDY' && !isNaN(second));
  const [year, month, day] = /^\d{4}$/.test(first)
    ? parts
    : [third, ...(monthFirst ? [first, second] : [second, first])];
  const monthIndex = (isNaN(month) ? monthOf(month) : month) - 1;
  const midnight = new Date(Date.UTC(year.length === 2 ? `20${year}` : year, monthIndex, day));
  const isReal =
    year.length > 1 && midnight.getUTCMonth() === monthIndex && midnight.getUTCDate() === Number(day);
  return isReal ? midnight.getTime() : NaN;
}

function minutesOf(clock) {
  if (!clock) return 0;
  const [, hours, minutes = 0, half] = CLOCK.exec(clock) ?? [];
  if (hours > (half ? 12 : 23) || minutes > 59) return NaN;
  return (half ? (hours % 12) + (half === 'p' ? 12 : 0) : hours) * 60 + Number(minutes);
}

function millisecondsOf(written, order) {
  const [, excelDay, excelClock] = EXCEL_DAY.exec(written) ?? [];
  if (excelDay)
    return (
      EXCEL_DAY_ZERO + (Math.round(excelDay.replace(',', '.') * 24 * 60) + minutesOf(excelClock)) * MINUTE
    );
  const [, first, second, third, clock] = DAY_AND_REST.exec(written) ?? [];
  const day = written.slice(0, written.length - (clock?.length ?? 0));
  // "Jan 2027" and "7/127" have only two parts, which must not be split into three.
  const isWhole = first && (/^\d{8}/.test(day) || day.match(/\d+|[a-z]{3,}/g).length === 3);
  return isWhole ? midnightOf([first, second, third], order) + minutesOf(clock) * MINUTE : NaN;
}

/**
 * A date, with or without a time, as `YYYY-MM-DDTHH:mm` and then any offset that it names. Null if it is not one.
 * `order` settles only dates such as 7/1/27.
 */
export function readMoment(cell, order) {
  const written = String(cell)
    .toLowerCase()
    .replace(/\n/g, ' ')
    .replace(/[\u2010-\u2015]/g, '-')
    .replace(WEEKDAY, '')
    .replace(/(\d)(st|nd|rd|th)\b/, '$1');
  const [zone = '', sign = '+', hours = '00', minutes = '00'] = ZONE.exec(written) ?? [];
  const moment = millisecondsOf(written.slice(0, written.length - zone.length), order);
  if (Number.isNaN(moment) || hours > 14 || minutes > 59) return null;
  return new Date(moment).toISOString().slice(0, 16) + (zone && `${sign}${hours}:${minutes}`);
}
