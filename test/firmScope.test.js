import { expect, test } from 'vitest';
import { boxWithEverything, kindOf } from './support/records.js';
import { NO_SUCH_ID, pathWith, ROUTES } from './support/routes.js';
import { stationForFile } from './support/stationForFile.js';

const station = stationForFile();

const namesRecord = ({ path, schema }) => path.includes(':id') || Boolean(schema.body?.shape?.containerId);

/** The first firm's answer from each route that reads, or that names one of these records. */
async function seenByAgent(ids, q = '') {
  const entry = { beDate: '2030-01-01', dutyAmount: '1', status: 'HELD', version: 1 };
  const body = { ...entry, containerId: ids.containers ?? NO_SUCH_ID, date: '2099-01-01' };
  const seen = {};
  for (const route of ROUTES.filter(
    (each) => namesRecord(each) || (each.verb === 'get' && each.schema.security),
  )) {
    const path = `${pathWith(route, ids[kindOf(route)] ?? NO_SUCH_ID)}?from=2000-01-01&to=2099-01-01&q=${q}`;
    const answer = await station.cha.tries[route.verb](
      path,
      route.verb === 'get' ? undefined : { ...body, beNumber: route.verb },
    );
    const shown = Buffer.isBuffer(answer.body)
      ? answer.body
      : JSON.stringify({ ...answer.body, now: 0, cursor: 0 });
    seen[route.name] = `${answer.status} ${shown}`;
  }
  return seen;
}

test('to a CHA, every route answers as if another firm’s box, or nobody’s, did not exist', async () => {
  const nothing = await seenByAgent({});
  expect(nothing['GET /containers/:id']).toMatch(/^404 .*"Not found\."/);
  expect(JSON.stringify(nothing)).not.toContain(station.firms[1].name);
  for (const chaFirmId of [station.firms[1].id, null]) {
    const { box, ids } = await boxWithEverything(station, { chaFirmId });
    expect(await seenByAgent(ids)).toEqual(nothing);
    expect(await seenByAgent(ids, box.number)).toEqual(nothing);
  }
});

test('a CHA has their own box with its papers, without its visits for other firms, until it is reassigned', async () => {
  const nothing = await seenByAgent({});
  const { box, ids } = await boxWithEverything(station);
  const chaFirmId = station.firms[1].id;
  await station.move(box, 'GATE_OUT');
  const nextVisit = await station.add({ number: box.number, arrivalDate: '2098-01-01', chaFirmId });

  const own = await seenByAgent(ids);
  expect(Object.keys(own).filter((name) => !/^(200|201|403)/.test(own[name]))).toEqual([]);
  for (const name of [
    'GET /containers',
    'GET /refresh',
    'GET /reports/gate-register.csv',
    'GET /reports/shed-stock.csv',
  ])
    expect(own[name], name).toContain(box.number);
  expect(JSON.stringify(own)).not.toContain(nextVisit.id);

  await station.operator.patch(`/containers/${box.id}`, { version: 1, chaFirmId });
  expect(await seenByAgent(ids)).toEqual(nothing);
});
