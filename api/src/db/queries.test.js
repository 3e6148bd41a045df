import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import { stationForFile } from '../../../test/support/stationForFile.js';
import { compiledOnce } from './compiledOnce.js';
import { connect, isDatabaseAway } from './connect.js';
import { withAuthor } from './rows.js';

const station = stationForFile();

function ownConnection() {
  const db = connect(station.databaseUrl);
  onTestFinished(() => db.destroy());
  return db;
}

test.each(['00', '00.5', '00.05', '59.999', '07.123456'])(
  'an instant at %s seconds is read as Date reads it',
  async (seconds) => {
    const written = `2030-12-31T18:40:${seconds}Z`;
    const { rows } = await sql`select ${written}::timestamptz as at`.execute(station.db);
    expect(rows).toEqual([{ at: new Date(written).toISOString() }]);
  },
);

test('columns are renamed, and the keys inside a JSON value are not', async () => {
  const { rows } = await sql`select '{"a_b": 1}'::jsonb as some_json`.execute(station.db);
  expect(rows).toEqual([{ someJson: { a_b: 1 } }]);
});

test('a query compiled once keeps no value of an earlier call', async () => {
  const echo = compiledOnce((db, word, isLoud) =>
    db.selectNoFrom((isLoud ? sql`upper(${word})` : sql`${word ?? 'nothing'}::text`).as('said')),
  );
  const said = [];
  for (const values of [
    ['one', false],
    ['two', true],
    [undefined, false],
    ['three', false],
    [null, false],
  ]) {
    said.push((await echo(station.db, ...values))[0].said);
  }
  expect(said).toEqual(['one', 'TWO', 'nothing', 'three', null]);
});

test('a connection prepares a bounded number of statements, and none that fills a page', async () => {
  const db = ownConnection();
  await db.selectFrom('containers').select('id').limit(5).execute();
  for (let count = 0; count < 300; count++) await sql`select ${count} + ${sql.lit(count)}`.execute(db);
  const { rows } = await sql`select statement from pg_prepared_statements`.execute(db);
  expect(rows).toHaveLength(250);
  expect(rows.filter(({ statement }) => statement.includes('containers'))).toEqual([]);
});

test('when another copy migrates a table, a prepared statement is worth a retry, which works', async () => {
  const db = ownConnection();
  const read = () =>
    db
      .transaction()
      .execute((within) => within.selectFrom('notes').selectAll().where('id', '=', 1).execute());
  await sql`create table notes as select 1 as id`.execute(station.db);
  await read();
  await sql`alter table notes add remark text`.execute(station.db);
  await expect(read()).rejects.toSatisfy(isDatabaseAway);
  expect(await read()).toEqual([{ id: 1, remark: null }]);
});

test('the lists that come packed with a visit equal the same rows read alone', async () => {
  const box = await station.boxAt('DESTUFFED');
  await station.invoice(box);
  await station.deliver(box, { cargoLineId: box.cargoLines[0].id, packages: 1 });
  const detail = await station.read(box);
  const ofBox = (rows) => rows.where('containerId', '=', box.id).orderBy('id').execute();

  for (const table of ['movements', 'destuffs', 'deliveries', 'customsEntries']) {
    expect(detail[table]).not.toEqual([]);
    expect(detail[table]).toEqual(await ofBox(withAuthor(station.db, table)));
  }
  expect(await ofBox(withAuthor(station.db, 'auditEvents'))).toMatchObject(detail.timeline);
  const [invoice] = await ofBox(station.db.selectFrom('invoices').selectAll());
  expect([{ ...invoice, currency: 'INR' }]).toMatchObject(detail.invoices);
});
