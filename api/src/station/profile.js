import { stationTimeOf } from '@tallyshed/domain/stationTime';
import { utcOffsetsOf } from './timeZones.js';

export async function readStation(db) {
  const { setupRevision, tariffVersion, ...station } = await db
    .selectFrom('station')
    .selectAll()
    .executeTakeFirstOrThrow();
  return { ...station, utcOffsets: utcOffsetsOf(station.timeZone) };
}

export const timeAt = ({ timeZone }) => stationTimeOf(utcOffsetsOf(timeZone));

export const readStationTime = async (db) =>
  timeAt(await db.selectFrom('station').select('timeZone').executeTakeFirstOrThrow());
