import dayjs from 'dayjs';
import { LIMITS } from './limits.js';
import { refuseField } from './verdict.js';

const MINUTES_A_DAY = 24 * 60;

export const minutesBetween = (from, to) => dayjs(to).diff(from, 'minute');

/** Whole minutes count, as times are entered: ten days and five seconds is ten days. */
export function dwellDays(visit, now) {
  if (!visit.gateInAt) return 0;
  return Math.max(0, Math.ceil(minutesBetween(visit.gateInAt, visit.gateOutAt ?? now) / MINUTES_A_DAY));
}

/** "45 min", "3 h 10 min" or "2 d 4 h". */
export function spanInWords(from, to) {
  const minutes = Math.max(0, minutesBetween(from, to));
  const hours = Math.floor(minutes / 60);
  if (hours === 0) return `${minutes} min`;
  if (hours < 24) return minutes % 60 ? `${hours} h ${minutes % 60} min` : `${hours} h`;
  return hours % 24 ? `${Math.floor(hours / 24)} d ${hours % 24} h` : `${hours / 24} d`;
}

const minuteOf = (instant) => Math.floor(Date.parse(instant) / 60_000);

export const isEarlierMinute = (instant, other) => minuteOf(instant) < minuteOf(other);

/** The refusal for an event timed in the future or before the step that it follows, else null. */
export function timingRefusal(at, { now, notBefore, step }) {
  if (minutesBetween(now, at) > LIMITS.minutesAhead) {
    return refuseField('TIME_AHEAD', 'at', `The time cannot be over ${LIMITS.minutesAhead} minutes ahead.`);
  }
  if (notBefore && isEarlierMinute(at, notBefore)) {
    return refuseField('TIME_OVERTAKEN', 'at', `The time cannot be earlier than ${step}.`);
  }
  return null;
}
