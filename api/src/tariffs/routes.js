import { tariff } from '@tallyshed/domain/schemas/invoices';
import { TARIFF_UNITS } from '@tallyshed/domain/vocabulary';
import { changesBetween } from '../audit/record.js';
import { insertAll } from '../db/rows.js';
import { checkVersion } from '../http/errors.js';
import * as replies from '../http/replies.js';
import { readTariff, resettleAll } from '../invoices/account.js';
import { auditSetup, lockSetup } from '../station/setup.js';

const FIELDS = {
  description: 'Description',
  unit: ['Unit', TARIFF_UNITS],
  rate: 'Rate',
  freeDays: 'Free days',
  sizeTypes: 'Sizes',
  loadType: 'Load type',
  suggested: 'Suggested',
};

function eventsOf(stationId, before, after) {
  return [...new Set([...before, ...after].map(({ code }) => code))].flatMap((code) => {
    const [was, is] = [before, after].map((rows) => rows.find((row) => row.code === code));
    const changes = changesBetween(was, is, FIELDS);
    const action = was ? (is ? 'EDITED' : 'REMOVED') : 'ADDED';
    const summary = `${action.toLowerCase()} the charge ${code}`;
    return changes.length ? { entity: 'tariff', entityId: stationId, action, summary, changes } : [];
  });
}

async function showTariff({ db }) {
  // The version is read first: paired with newer rows it can only cause a conflict, never hide one.
  const { tariffVersion } = await db.selectFrom('station').select('tariffVersion').executeTakeFirstOrThrow();
  return { items: await readTariff(db), version: tariffVersion };
}

async function replaceTariff(call) {
  const { db, body } = call;
  const station = await lockSetup(db);
  checkVersion(station.tariffVersion, body.version);
  const before = await readTariff(db);
  await db.deleteFrom('tariffs').execute();
  await insertAll(
    db,
    'tariffs',
    body.items.map((row, position) => ({ ...row, position })),
  );
  await db
    .updateTable('station')
    .set({ tariffVersion: body.version + 1 })
    .execute();
  await resettleAll(db, body.items);
  await auditSetup(call, eventsOf(station.id, before, body.items));
  return showTariff(call);
}

export function tariffRoutes(api) {
  api.get('/tariffs', { may: 'bill', summary: 'The tariff', reply: replies.tariff }, showTariff);
  api.put(
    '/tariffs',
    { may: 'administer', summary: 'Replace the tariff', body: tariff, reply: replies.tariff },
    replaceTariff,
  );
}
