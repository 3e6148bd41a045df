import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { allPages, atOnce, statusCounts } from '../../../test/support/answers.js';
import { openStation } from '../../../test/support/station.js';
import { stationForFile } from '../../../test/support/stationForFile.js';

const station = stationForFile(() => openStation({ log: { level: 'silent' } }));

test(
  '200 invoices issued at once, some failing, are numbered without a gap or a repeat',
  { timeout: 180_000 },
  async () => {
    await station.travelTo('2025-06-01T06:00:00.000Z');
    // These fail after they have taken a number.
    await sql`alter table invoices add check (number is null or bill_to <> 'Doomed')`.execute(station.db);
    const drafts = [];
    for (let index = 0; index < 200; index++)
      drafts.push(
        await station.invoice(await station.add(), 'DRAFT', index % 10 === 3 && { billTo: 'Doomed' }),
      );

    const answers = await atOnce(200, (index) =>
      station.accounts.tries.patch(`/invoices/${drafts[index].id}`, {
        version: index % 10 === 7 ? 9 : 1,
        status: 'ISSUED',
      }),
    );
    expect(statusCounts(answers)).toEqual({ 200: 160, 409: 20, 500: 20 });
    const numbers = (await allPages(station.accounts, '/invoices?status=ISSUED')).map(({ number }) => number);
    expect(numbers.sort()).toEqual(
      Array.from({ length: 160 }, (_, index) => `INV-2025-${String(100_001 + index).slice(1)}`),
    );
  },
);

test('00:10 on 1 January in the station’s zone starts the new year', async () => {
  const numbers = [];
  for (const instant of ['2026-12-31T23:50:00+05:30', '2027-01-01T00:10:00+05:30']) {
    await station.travelTo(instant);
    numbers.push((await station.invoice(await station.add())).number);
  }
  expect(numbers).toEqual(['INV-2026-00001', 'INV-2027-00001']);
});
