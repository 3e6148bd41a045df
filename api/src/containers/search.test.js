import { expect, test } from 'vitest';
import { stationForFile } from '../../../test/support/stationForFile.js';

const station = stationForFile();

const found = async (path, q) => (await station.admin.get(`${path}?${new URLSearchParams({ q })}`)).items;

test('one or two characters find open and closed visits, whether they are rare or common', async () => {
  const open = await station.boxAt('IN_YARD', { consignee: 'Fjord 5% Traders' });
  const closed = await station.boxAt('DELIVERED', { consignee: 'Traders 5% FJ' });
  for (let count = 0; count < 13; count++) await station.add({ consignee: 'Oxide Works' });

  for (const typed of ['j', 'fj', 'F - J', '5%', '%']) {
    expect(await found('/containers', typed)).toMatchObject([{ id: closed.id }, { id: open.id }]);
    expect(await found('/to-bill', typed)).toMatchObject([{ id: open.id }]);
    expect(await found('/invoices', typed)).toMatchObject([{ containerId: closed.id }]);
  }
  expect(await found('/containers', 'ox')).toHaveLength(13);
  expect(await found('/containers', 'jx')).toEqual([]);
});

test('a search of nothing but hyphens narrows nothing', async () => {
  await station.boxAt('DELIVERED');
  expect(await found('/containers', '-')).toEqual(await found('/containers', ''));
});
