import { expect, test } from 'vitest';
import { stationForFile } from '../../../test/support/stationForFile.js';

const station = stationForFile();

test('it counts each status, and 14 of the station’s days at the gate', async () => {
  await station.travelTo('2024-03-15T00:10:00+05:30');
  for (const time of ['01T23:59', '02T00:00', '14T23:59'])
    await station.boxAt('IN_YARD', {}, { at: `2024-03-${time}:00+05:30` });
  await station.boxAt('DELIVERED');
  const reason = 'Mistake';
  await station.admin.post(`/movements/${(await station.boxAt('IN_YARD')).movements[2].id}/void`, { reason });
  await station.admin.post(`/containers/${(await station.add()).id}/withdraw`, { reason });

  const { byStatus, trend } = await station.admin.get('/dashboard');
  expect(byStatus.map(({ status, count }) => `${status} ${count}`).join(', ')).toBe(
    'AT_PORT 0, LOADED 0, IN_TRANSIT 1, IN_YARD 3, CLEARED 0, DESTUFFED 0, DELIVERED 1, HOLD 0',
  );
  expect(trend).toHaveLength(14);
  expect(trend.filter(({ gateIn, gateOut }) => gateIn || gateOut)).toEqual([
    { date: '2024-03-02', gateIn: 1, gateOut: 0 },
    { date: '2024-03-14', gateIn: 1, gateOut: 0 },
    { date: '2024-03-15', gateIn: 1, gateOut: 1 },
  ]);
});
