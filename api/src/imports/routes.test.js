import { randomUUID } from 'node:crypto';
import { causesOf } from '@tallyshed/domain/imports/fields';
import { IMPORT_KINDS } from '@tallyshed/domain/imports/kinds';
import { LIMITS } from '@tallyshed/domain/limits';
import { sql } from 'kysely';
import { describe, expect, test } from 'vitest';
import { sampleBox, sampleLine, sampleNumber } from '../../../dev/sample/goods.js';
import { csvRows } from '../../../test/support/files.js';
import { listForm, manifestRow, serials, sheetOf, vesselRow } from '../../../test/support/lists.js';
import { stationForFile } from '../../../test/support/stationForFile.js';
import { reportProgress } from './progress.js';

const station = stationForFile();
const send = (path, records, choices) =>
  station.operator.post(`/imports/${path}`, listForm(sheetOf(records), choices));
const find = async (serial) => (await station.admin.get(`/containers?q=${sampleNumber(serial)}`)).items;
const verdictsOf = ({ rows }) => rows.map((row) => [row.line, row.state, ...causesOf(row)].join(' '));

describe('a vessel list', () => {
  test('saves nothing on preview, comes in at the port, and adds nothing the second time', async () => {
    const rows = [vesselRow(1000, { CHA: station.firms[1].name }), vesselRow(1001)];
    expect(verdictsOf(await send('vessel-list/preview', rows))).toEqual(['2 READY', '3 READY']);
    expect(await find(1000)).toEqual([]);

    expect(await send('vessel-list', rows)).toEqual({ imported: 2, leftOut: 0, containers: 2, lines: 0 });
    expect(await station.read((await find(1000))[0])).toMatchObject({
      ...sampleBox(1000),
      status: 'AT_PORT',
      arrivalDate: '2020-01-07',
      chaFirmId: station.firms[1].id,
      timeline: [{ action: 'ADDED', toStatus: 'AT_PORT', userName: 'Sample Operator' }],
    });
    expect((await send('vessel-list/preview', rows)).counts).toEqual({ READY: 0, THERE: 2, ATTENTION: 0 });
    expect(await send('vessel-list', rows)).toMatchObject({ imported: 0, leftOut: 2 });
  });

  test('sent twice at once comes in once', async () => {
    const rows = serials(40, 1100).map((serial) => vesselRow(serial));
    const outcomes = await Promise.all([send('vessel-list', rows), send('vessel-list', rows)]);
    expect(outcomes.map(({ imported }) => imported).sort()).toEqual([0, 40]);
  });

  test('takes a box once however many rows it has, and names what contradicts it', async () => {
    await station.add({ number: sampleNumber(1201), arrivalDate: '2019-12-01' });
    const rows = [{}, {}, { 'B/L': 'OTHER' }, { Seal: 'OTHER' }].map((cells) => vesselRow(1200, cells));
    expect(verdictsOf(await send('vessel-list/preview', [...rows, vesselRow(1201)]))).toEqual([
      '2 READY',
      '3 THERE The same box as line 2.',
      '4 THERE The same box as line 2, whose B/L, consignee and CHA are kept.',
      '5 ATTENTION Seal number: Line 2 says otherwise about the same box.',
      '6 ATTENTION Container number: Its visit of 1 Dec 2019 has not gated out.',
    ]);
  });

  test('takes a wrong check digit only with its reason', async () => {
    const rows = [vesselRow(0, { 'CNTR NO': 'ABCU1234561' })];
    expect(await send('vessel-list', rows)).toMatchObject({ imported: 0, leftOut: 1 });
    await send('vessel-list', rows, { reasons: { ABCU1234561: 'As painted on the box' } });
    const { items } = await station.admin.get('/containers?q=ABCU1234561');
    expect(items).toMatchObject([{ checkDigitReason: 'As painted on the box' }]);
  });

  test('saves only the chosen rows, and none if one of them is not ready', async () => {
    const rows = [vesselRow(1300), vesselRow(1301), vesselRow(1302, { Seal: '' })];
    await expect(send('vessel-list', rows, { lines: [2, 4] })).rejects.toThrow(
      'Nothing was imported. Line 4',
    );
    expect(await send('vessel-list', rows, { lines: [3] })).toMatchObject({ imported: 1, leftOut: 2 });
    expect([(await find(1300)).length, (await find(1301)).length]).toEqual([0, 1]);
  });

  test('leaves nothing behind when its last row cannot be saved', async () => {
    const number = sql.lit(sampleNumber(2599));
    await sql`alter table containers add constraint refuses_one check (number <> ${number})`.execute(
      station.db,
    );
    await expect(
      send(
        'vessel-list',
        serials(600, 2000).map((serial) => vesselRow(serial)),
      ),
    ).rejects.toThrow('Nothing was saved');
    expect(await find(2000)).toEqual([]);
  });

  test('gives the rows left out as a file that is safe in Excel and reads back as written', async () => {
    const written = { Consignee: '=SUM(A1)', Seal: '000123', 'B/L': '123456789012345678', 'FCL/LCL': '' };
    const file = await send('vessel-list/left-out.csv', [vesselRow(1400), vesselRow(1401, written)]);
    expect(csvRows(file)).toMatchObject([
      {
        Consignee: "'=SUM(A1)",
        Seal: "'000123",
        'Line in the file': '3',
        'Why it was left out': 'Load type: Choose one.',
      },
    ]);
    await station.operator.post('/imports/vessel-list', listForm(file, { defaults: { loadType: 'LCL' } }));
    expect(await find(1401)).toMatchObject([
      { consignee: '=SUM(A1)', sealNo: '000123', blNumber: '123456789012345678' },
    ]);
  });
});

describe('a manifest', () => {
  const newBox = async () => {
    const box = await station.add({ loadType: 'LCL' });
    return [box, { containerId: box.id }];
  };

  test('keeps its order and its look-alike lots, and adds nothing the second time', async () => {
    const [box, forBox] = await newBox();
    const rows = [0, 1, 1].map((serial) => manifestRow(serial));
    expect(await send('manifest', rows, forBox)).toMatchObject({ imported: 3, lines: 3 });
    expect(await send('manifest', rows, forBox)).toMatchObject({ imported: 0 });
    expect((await station.read(box)).manifestLines).toMatchObject([0, 1, 1].map(sampleLine));
  });

  test("holds back a recounted line and another box's lines", async () => {
    const [box, forBox] = await newBox();
    await station.manifest(box, 1);
    const rows = [{ Pkgs: 5 }, { Container: 'CSQU3054383' }, { Container: box.number }].map((cells, serial) =>
      manifestRow(serial, cells),
    );
    expect(verdictsOf(await send('manifest/preview', rows, forBox))).toEqual([
      '2 ATTENTION The manifest has this line with 4 packages and 384.00 kg. Change it there.',
      `3 ATTENTION Container number: This line is for CSQU3054383, not ${box.number}.`,
      '4 READY',
    ]);
    expect(await send('manifest', rows, forBox)).toMatchObject({ imported: 1 });
  });

  test('needs a box that is still shut, and no more lines than a tally can have', async () => {
    const rows = [manifestRow(0)];
    await expect(send('manifest', rows)).rejects.toThrow('Choose the container');
    const { id } = await station.boxAt('DESTUFFED');
    await expect(send('manifest', rows, { containerId: id })).rejects.toThrow(
      'Not allowed from current status.',
    );
    const tooMany = serials(LIMITS.tallyLines + 1).map((serial) => manifestRow(serial));
    await expect(send('manifest', tooMany, (await newBox())[1])).rejects.toThrow('up to 2,000 lines');
  });
});

test.each(Object.keys(IMPORT_KINDS))('the %s template reads back column for column', async (kind) => {
  const template = await station.admin.get(`/imports/${kind}/template.csv`);
  const { columns, rows } = await station.admin.post(`/imports/${kind}/preview`, listForm(template));
  expect([columns.map(({ field }) => field), rows]).toEqual([IMPORT_KINDS[kind].template, []]);
});

test.each(['', '/preview', '/left-out.csv'])(
  'an operator may not POST /imports/opening-stock%s',
  async (step) => {
    await expect(send(`opening-stock${step}`, [vesselRow(0)])).rejects.toThrow('answered 403');
  },
);

test('a file past the size limit is refused', async () => {
  const form = listForm(Buffer.alloc(LIMITS.importBytes + 1, 'a'));
  const { status, body } = await station.operator.tries.post('/imports/vessel-list/preview', form);
  expect([status, body.message]).toEqual([413, expect.stringContaining('20 MB')]);
});

test('progress can be read while the transaction is open, and ends with it', async () => {
  const progressId = randomUUID();
  const progress = () => station.operator.get(`/imports/progress/${progressId}`);
  await station.db.transaction().execute(async (db) => {
    await reportProgress({ db, body: { progressId } }, LIMITS.importRows);
    expect(await progress()).toEqual({ running: true, saved: LIMITS.importRows });
  });
  expect(await progress()).toEqual({ running: false, saved: 0 });
});
