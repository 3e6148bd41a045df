import fc from 'fast-check';
import { afterAll, describe, expect, test } from 'vitest';
import { sampleNumber } from '../dev/sample/goods.js';
import { setTariff } from '../dev/sample/setup.js';
import { outcomeOf } from './support/answers.js';
import { fingerprintOf } from './support/database.js';
import { boxWithEverything, kindOf } from './support/records.js';
import { NO_SUCH_ID, pathWith, ROUTES } from './support/routes.js';
import { awkwardValuesOf, mistakesIn, shapeOf } from './support/schemaValues.js';
import { daysAgo, TARIFF } from './support/station.js';
import { stationForFile } from './support/stationForFile.js';

const SEED = 9;
const station = stationForFile();
const stored = () => fingerprintOf(station.db);
const named = (routes) => routes.map((route) => [route.name, route]);
const inputOf = ({ schema }) => !schema.consumes && (schema.body ?? schema.querystring);

function send(route, id, input) {
  const { verb } = route;
  const path = pathWith(route, id);
  return verb === 'get'
    ? station.admin.tries.get(`${path}?${new URLSearchParams(input)}`)
    : station.admin.tries[verb](path, input);
}

let serial = 5000;

/** A new record for the route to work on, in a state that lets the work through. */
async function recordFor(route) {
  const { admin, add, boxAt } = station;
  const unique = `N${serial++}`;
  const forWork = {
    movements: () => boxAt('IN_YARD'),
    release: () => boxAt('HOLD'),
    destuff: () => boxAt('CLEARED', { loadType: 'LCL' }),
    'cargo-lines': () => boxAt('DESTUFFED'),
    waivers: () => boxAt('IN_YARD', {}, { at: daysAgo(9) }),
    async deliveries() {
      const { ids } = await boxWithEverything(station);
      return { id: ids.containers, cargoLineId: ids['cargo-lines'] };
    },
  }[route.path.split('/')[3]];
  const make = {
    containers: forWork ?? add,
    destuffs: async () => (await boxAt('DESTUFFED')).destuffs[0],
    movements: async () => station.move(await add(), 'PORT_LOADING'),
    'manifest-lines': async () => (await station.manifest(await add(), 1))[0],
    invoices: async () => station.invoice(await add(), 'DRAFT'),
    users: () =>
      admin.post('/users/invite', { email: `${unique}@sample.test`, name: unique, role: 'operator' }),
    'cha-firms': () => admin.post('/cha-firms', { name: unique, licenceNo: unique }),
    'yard-blocks': () =>
      admin.post('/yard-blocks', { code: unique, kind: 'REEFER', rows: 1, bays: 1, tiers: 1 }),
    station: () => admin.get('/station'),
    tariffs: () => admin.get('/tariffs'),
  }[kindOf(route)];
  return make ? make() : { id: (await boxWithEverything(station)).ids[kindOf(route)], version: 1 };
}

async function rightValuesFor(route) {
  const mostly = (usual, rare) => fc.noBias(fc.constantFrom(...Array(5).fill(usual), rare));
  const orUnknown = ({ id }) => mostly(id, NO_SUCH_ID);
  const noSuchUpload = `/api/v1/uploads/${NO_SUCH_ID}`;
  const uploads = mostly([], [noSuchUpload]);
  return awkwardValuesOf(shapeOf(inputOf(route)), {
    containerId: orUnknown(await station.add()),
    chaFirmId: orUnknown(station.firms[0]),
    number: fc.integer({ min: 10_000, max: 20_000 }).map(sampleNumber),
    email: fc.constantFrom("o'hara+gate@sample.test", 'admin@sample.test'),
    copyOf: orUnknown({}),
    cursor: mostly('', 'W10'),
    logoUrl: mostly(null, noSuchUpload),
    redirect_uri: fc.constant('tallyshed://signed-in'),
    code_challenge: fc.constant('c'.repeat(43)),
    timeZone: mostly('Pacific/Kiritimati', 'Nowhere/Land'),
    currency: mostly('jpy', 'constructor'),
    photoUrls: uploads,
    docUrls: uploads,
  });
}

describe.each(named(ROUTES.filter(inputOf)))('%s', (name, route) => {
  // The sign-in page answers in HTML, and a refresh with a cursor that it cannot read starts afresh.
  const namesFields = !/authorize|refresh/.test(name);

  afterAll(() => setTariff(station.admin, TARIFF));

  test('refuses each wrong value by its field, and changes nothing', async () => {
    // A query is all text, so only some text can be wrong in it.
    const mistakes = mistakesIn(shapeOf(inputOf(route))).filter(
      ({ field, wrong }) => route.verb !== 'get' || (field && wrong.isWellFormed?.()),
    );
    const rights = fc.sample(await rightValuesFor(route), { seed: SEED, numRuns: mistakes.length });
    const [{ id }, before] = [await recordFor(route), await stored()];

    for (const [index, { field, wrong, spoil }] of mistakes.entries()) {
      const { status, body } = await send(route, id, spoil(rights[index]));
      const about = `${field} = ${JSON.stringify(wrong).slice(0, 40)}`;
      if (namesFields)
        expect([status, body.fields], about).toMatchObject([400, { [field || 'body']: expect.any(String) }]);
      else expect(status, about).toBeLessThan(500);
    }
    expect(await stored()).toEqual(before);
  });

  test('takes awkward values, or refuses them and changes nothing', async () => {
    const values = await rightValuesFor(route);
    let [record, isUsed] = [await recordFor(route), false];
    const property = fc.asyncProperty(values, async (input) => {
      const before = await stored();
      const { id, version, cargoLineId } = record;
      const { status, body } = await send(route, id, { ...input, version, cargoLineId });
      expect(status).toBeLessThan(500);
      if (status >= 400) expect(await stored()).toEqual(before);
      else [record.version, isUsed] = [body.version, true];
      if (status === 422 && isUsed) [record, isUsed] = [await recordFor(route), false];
    });
    await fc.assert(property, { seed: SEED, numRuns: 20, endOnFailure: true });
  });
});

test.each(named(ROUTES.filter(({ path }) => path.includes(':id'))))(
  '%s finds nothing at a bad id',
  async (_, route) => {
    for (const id of ['1', 'undefined', '%00', "'%20or%20''='", `${NO_SUCH_ID}0`])
      expect(await outcomeOf(send(route, id)), id).toBe('404 NOT_FOUND');
    for (const id of ['%E0%A4', 'f'.repeat(2000)])
      expect(await outcomeOf(send(route, id))).toMatch(/^(400 BAD_INPUT|404 NOT_FOUND)$/);
  },
);

test.each([
  ['cut-off JSON', 'application/json', '{"number":', 400],
  ['no JSON at all', 'application/json', '', 400],
  ['a prototype', 'application/json', '{"__proto__":{"role":"admin"}}', 400],
  ['deep nesting', 'application/json', `{"number":${'['.repeat(50_000)}${']'.repeat(50_000)}}`, 400],
  ['XML', 'application/xml', '<container/>', 400],
  ['2 MB of JSON', 'application/json', `"${'x'.repeat(2_000_000)}"`, 413],
])('a body of %s is refused in the usual shape', async (_, type, body, status) => {
  const headers = { authorization: `Bearer ${station.admin.token}`, 'content-type': type };
  const response = await fetch(`${station.apiUrl}/containers`, { method: 'POST', headers, body });
  expect([response.status, await response.json()]).toMatchObject([
    status,
    { code: expect.any(String), message: expect.any(String) },
  ]);
});
