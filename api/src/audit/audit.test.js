import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { setTariff } from '../../../dev/sample/setup.js';
import { allPages } from '../../../test/support/answers.js';
import { csvRows } from '../../../test/support/files.js';
import { openStation, TARIFF } from '../../../test/support/station.js';
import { stationForFile } from '../../../test/support/stationForFile.js';

const station = stationForFile(() => openStation({ log: { level: 'silent' } }));
const actions = async (filter) =>
  (await allPages(station.admin, `/audit-events?${new URLSearchParams({ limit: 2, ...filter })}`)).map(
    ({ action }) => action,
  );

test('a set-up change reads as a sentence, with old and new values', async () => {
  await setTariff(station.admin, [TARIFF[0], { ...TARIFF[1], rate: '60', freeDays: 0 }]);
  expect(csvRows(await station.admin.get('/audit-events.csv?entity=tariff'))).toContainEqual(
    expect.objectContaining({
      Event: 'Sample Admin edited the charge STORAGE.',
      Changes: 'Rate: 50.00 → 60.00\nFree days: 3 → 0',
    }),
  );
});

test('the log is filtered by person, record and the station’s day, newest first', async () => {
  await station.travelTo('2024-03-01T23:50:00+05:30');
  const box = await station.boxAt('IN_TRANSIT');
  await station.travelTo('2024-03-02T00:10:00+05:30');
  await station.customs(box, 'HELD');
  const { number } = box;
  expect(await actions({ number })).toEqual(['HELD', 'PORT_TO_CFS', 'PORT_LOADING', 'ADDED']);
  expect(await actions({ number, userId: station.cha.user.id })).toEqual(['HELD']);
  expect(await actions({ number, entity: 'container' })).toEqual(['ADDED']);
  expect(await actions({ number, from: '2024-03-02', to: '2024-03-02' })).toEqual(['HELD']);
  expect(await actions({ number, to: '2024-03-01' })).toHaveLength(3);
});

test('a change whose audit event cannot be written does not happen', async () => {
  const box = await station.boxAt('AT_PORT');
  await sql`alter table audit_events add check (summary not like '%Doomed%')`.execute(station.db);
  await expect(station.move(box, 'PORT_LOADING', { location: 'Doomed' })).rejects.toThrow('500');
  expect(await station.read(box)).toEqual(box);
});

test.each(['update audit_events set reason = null', 'delete from audit_events', 'truncate audit_events'])(
  'the database refuses to %s',
  async (statement) => {
    await expect(sql.raw(statement).execute(station.db)).rejects.toThrow('never changed or deleted');
  },
);
