import { beforeEach, expect, test } from 'vitest';
import { setTariff } from '../../../dev/sample/setup.js';
import { allPages, idsOf, outcomeOf } from '../../../test/support/answers.js';
import { TARIFF } from '../../../test/support/station.js';
import { stationForFile } from '../../../test/support/stationForFile.js';
import { after } from '../../../test/support/visits.js';

const station = stationForFile();
const [HANDLING, STORAGE] = TARIFF;
const boxOnDayTen = () => station.boxAt('CLEARED', {}, { at: after({ days: -9.5 }, station.clock()) });
const wait = (days) => station.travelTo(after({ days }, station.clock()));
const draftFor = (box, fields) => station.invoice(box, 'DRAFT', fields);
const change = ({ id, version }, fields, caller = station.accounts) =>
  caller.tries.patch(`/invoices/${id}`, { version, ...fields });
const issue = (draft, fields) => outcomeOf(change(draft, { status: 'ISSUED', ...fields }));
const sums = ({ lines }) =>
  lines.map(({ code, qty, rate, amount }) => `${code} ${qty} × ${rate} = ${amount}`);
const daysToBill = async (box) =>
  (await station.accounts.get(`/to-bill?q=${box.number}`)).items[0]?.daysToBill;

beforeEach(() => setTariff(station.admin, TARIFF));

test('ten days with three free are billed as 7 × 50.00', async () => {
  const box = await boxOnDayTen();
  const draft = await draftFor(box);
  expect(sums(draft)).toEqual(['HANDLING 1 × 110.75 = 110.75', 'STORAGE 7 × 50.00 = 350.00']);
  expect(draft).toMatchObject({
    number: null,
    billTo: box.consignee,
    subtotal: '460.75',
    tax: '82.94',
    total: '543.69',
  });
});

test('the server works out an edited draft’s totals, and guards its version', async () => {
  const draft = await draftFor(await boxOnDayTen());
  const line = { code: 'EXTRA', qty: '1', rate: '110.75', amount: '1.00' };
  expect(await outcomeOf(change(draft, { lines: [{ ...line, qty: '999999999' }] }))).toBe(
    '400 BAD_INPUT lines',
  );
  expect(await outcomeOf(change(draft, { lines: [{ ...line, code: 'STORAGE', qty: '1.5' }] }))).toBe(
    '400 BAD_INPUT lines.0.qty',
  );
  expect((await change(draft, { lines: [line], total: '1.00' })).body).toMatchObject({
    tax: '19.94',
    total: '130.69',
  });
  expect(await issue(draft)).toBe('409 STALE_VERSION');
});

test('an issued invoice changes with nothing: edits, the tariff or the station', async () => {
  const issued = await station.invoice(await boxOnDayTen(), 'ISSUED');
  for (const edit of [{ lines: [] }, { billTo: 'Another' }, { taxRatePct: '0' }, { creditAllowed: true }])
    expect(await outcomeOf(change(issued, edit))).toBe('422 READ_ONLY');
  await setTariff(station.admin, [{ ...STORAGE, description: 'Ground rent', rate: '99' }]);
  const { version } = await station.admin.get('/station');
  await station.admin.patch('/station', { version, name: 'Renamed', currency: 'USD' });
  expect(await station.accounts.get(`/invoices/${issued.id}`)).toEqual(issued);
  const { invoices } = await station.accounts.get(`/containers/${issued.containerId}`);
  expect(invoices).toMatchObject([{ total: issued.total, currency: 'INR' }]);
});

test('a paid invoice cannot be cancelled, and only an admin undoes its payment, with a reason', async () => {
  const paid = await station.invoice(await station.add());
  const undo = { status: 'ISSUED', reason: 'Cheque bounced' };
  expect(await outcomeOf(change(paid, { ...undo, status: 'CANCELLED' }, station.admin))).toBe(
    '422 NOT_ALLOWED',
  );
  expect(await outcomeOf(change(paid, undo))).toBe('403 FORBIDDEN');
  expect(await outcomeOf(change(paid, { status: 'ISSUED' }, station.admin))).toBe('400 BAD_INPUT reason');
  expect((await change(paid, undo, station.admin)).body).toMatchObject({
    number: paid.number,
    issuedAt: paid.issuedAt,
    paidAt: null,
  });
});

test('a cancelled invoice keeps its number, and is re-issued as a new one only once', async () => {
  const box = await station.add();
  const cancelled = await station.invoice(box, 'CANCELLED');
  const again = await station.invoice(box, 'ISSUED', { copyOf: cancelled.id });
  expect([sums(again), cancelled.number < again.number]).toEqual([sums(cancelled), true]);
  const third = await draftFor(box, { copyOf: cancelled.id });
  expect(await issue(third)).toBe('422 ALREADY_BILLED');

  const listed = async (query) => idsOf(await allPages(station.accounts, `/invoices?limit=2&${query}`));
  expect(await listed(`q=${box.number}`)).toEqual(idsOf([third, again, cancelled]));
  expect(await listed(`containerId=${box.id}&status=ISSUED`)).toEqual([again.id]);
  expect(await listed(`q=${cancelled.number}`)).toEqual([cancelled.id]);
});

test('two drafts for one box cannot both bill the same days', async () => {
  const box = await boxOnDayTen();
  const drafts = [await draftFor(box), await draftFor(box)];
  const lines = [{ code: 'STORAGE', qty: '7', rate: '45.00' }];
  expect((await Promise.all(drafts.map((draft) => issue(draft, { lines })))).sort()).toEqual([
    '200',
    '422 ALREADY_BILLED',
  ]);
});

test('a box paid on day 10 and collected on day 16 leaves exactly 6 days to bill', async () => {
  const box = await boxOnDayTen();
  expect(await daysToBill(box)).toBe(7);
  await station.invoice(box);
  expect(await daysToBill(box)).toBeUndefined();
  await wait(6);
  await station.deliver(box);
  await wait(20);
  expect(await daysToBill(box)).toBe(6);
  expect(sums(await station.invoice(box, 'CANCELLED'))).toEqual(['STORAGE 6 × 50.00 = 300.00']);
  expect(await daysToBill(box)).toBe(6);
  await station.invoice(box, 'ISSUED');
  expect(await daysToBill(box)).toBeUndefined();
});

test('days that a clerk leaves off stay to bill until they are waived', async () => {
  const box = await boxOnDayTen();
  await issue(await draftFor(box), { lines: [{ code: 'STORAGE', qty: '5', rate: '50' }] });
  const waive = () =>
    outcomeOf(station.accounts.tries.post(`/containers/${box.id}/waivers`, { reason: 'Port strike' }));
  const stale = await draftFor(box);
  expect([await daysToBill(box), await waive(), await daysToBill(box)]).toEqual([2, '200', undefined]);
  expect([await waive(), await issue(stale)]).toEqual(['422 NOTHING_TO_WAIVE', '422 ALREADY_BILLED']);
  await wait(1);
  expect(await daysToBill(box)).toBe(1);
});

test('a new tariff changes what is left to bill, and a stale one is refused', async () => {
  const box = await boxOnDayTen();
  await station.invoice(box);
  await wait(6);
  const stale = await station.accounts.get('/tariffs');
  await setTariff(station.admin, [HANDLING, { ...STORAGE, freeDays: 14 }]);
  expect([await daysToBill(box), await outcomeOf(station.admin.tries.put('/tariffs', stale))]).toEqual([
    2,
    '409 STALE_VERSION',
  ]);
});

test('a per-tonne charge takes the tallied weight, and asks where there is none', async () => {
  await setTariff(station.admin, [{ ...HANDLING, unit: 'PER_TONNE' }]);
  const box = await station.boxAt('CLEARED', { loadType: 'LCL' });
  expect(await issue(await draftFor(box))).toBe('422 NO_WEIGHT');
  await station.destuff(box, [{ weightKg: '1234.56' }]);
  expect(sums(await draftFor(box))).toEqual(['HANDLING 1.23456 × 110.75 = 136.73']);
});
