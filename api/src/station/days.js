import { addDays } from '@tallyshed/domain/stationTime';

/** Narrows a query to the station's days `from` and `to`, both included and both optional. */
export const withinDays =
  (column, { from, to }, time) =>
  (query) =>
    query
      .$if(Boolean(from), (rows) => rows.where(column, '>=', time.startOfDay(from)))
      .$if(Boolean(to), (rows) => rows.where(column, '<', time.startOfDay(addDays(to, 1))));

/** The one spelling of a time that Excel reads rightly in every locale. */
export const spreadsheetTime = (instant, time) => instant && time.wallClockOf(instant).replace('T', ' ');
