import { expect, test } from 'vitest';
import { callerFor } from '../dev/caller.js';
import { outcomeOf } from './support/answers.js';
import { NO_SUCH_ID, pathWith, ROUTES } from './support/routes.js';
import { stationForFile } from './support/stationForFile.js';

const ROLES = ['operator', 'cha', 'accounts', 'admin'];
const ANYONE = ['nobody', 'deactivated', ...ROLES];
const STAFF = ['operator', 'accounts', 'admin'];
const YARD = ['operator', 'admin'];
const CUSTOMS = ['cha', 'admin'];
const OFFICE = ['accounts', 'admin'];
const ADMIN = ['admin'];

/** Who gets through each door. A new route needs a row here. */
const ACCESS = {
  'GET /health': ANYONE,
  'GET /openapi.json': ANYONE,
  'GET /auth/authorize': ANYONE,
  'POST /auth/authorize': ANYONE,
  'GET /auth/fonts/:face': ANYONE,
  'POST /auth/session': ANYONE,
  'POST /auth/logout': ROLES,
  'GET /me': ROLES,
  'GET /refresh': ROLES,

  'GET /station': ROLES,
  'GET /station/logo': ANYONE,
  'PATCH /station': ADMIN,
  'GET /station/choices': ADMIN,
  'POST /station/checklist': ADMIN,
  'POST /station/test-mail': ADMIN,
  'GET /yard-blocks': STAFF,
  'POST /yard-blocks': ADMIN,
  'PATCH /yard-blocks/:id': ADMIN,
  'DELETE /yard-blocks/:id': ADMIN,
  'GET /list-items': STAFF,
  'POST /list-items': ADMIN,
  'PATCH /list-items': ADMIN,
  'GET /cha-firms': ROLES,
  'POST /cha-firms': ADMIN,
  'PATCH /cha-firms/:id': ADMIN,
  'GET /users': ADMIN,
  'POST /users/invite': ADMIN,
  'PATCH /users/:id': ADMIN,
  'POST /users/:id/invite': ADMIN,
  'POST /users/:id/end-sessions': ADMIN,
  'GET /dashboard': ADMIN,
  'GET /audit-events': ADMIN,
  'GET /audit-events.csv': ADMIN,

  'GET /containers': ROLES,
  'GET /containers/:id': ROLES,
  'POST /containers': YARD,
  'PATCH /containers/:id': YARD,
  'POST /containers/:id/withdraw': ADMIN,
  'POST /containers/:id/acknowledgements': ADMIN,
  'POST /containers/:id/movements': YARD,
  'POST /movements/:id/photos': YARD,
  'POST /movements/:id/void': YARD,
  'GET /movements/:id/receipt.pdf': ROLES,
  'GET /reports/gate-register.csv': ROLES,
  'GET /reports/yard-stock.csv': ROLES,
  'POST /uploads': ['operator', 'cha', 'admin'],
  'GET /uploads/:id': ROLES,

  'POST /customs-entries': CUSTOMS,
  'PATCH /customs-entries/:id': CUSTOMS,
  'POST /customs-entries/:id/void': ADMIN,
  'POST /containers/:id/release': ADMIN,
  'POST /containers/:id/delivery-requests': CUSTOMS,

  'POST /containers/:id/manifest-lines': YARD,
  'PATCH /manifest-lines/:id': YARD,
  'DELETE /manifest-lines/:id': YARD,
  'POST /containers/:id/destuff': YARD,
  'POST /destuffs/:id/void': ADMIN,
  'GET /containers/:id/tally-sheet.pdf': ROLES,
  'POST /containers/:id/cargo-lines': ADMIN,
  'PATCH /cargo-lines/:id': ADMIN,
  'POST /cargo-lines/:id/move': YARD,
  'POST /cargo-lines/:id/photos': YARD,
  'GET /reports/shed-stock.csv': ROLES,
  'POST /containers/:id/deliveries': YARD,
  'POST /deliveries/:id/void': ADMIN,
  'GET /deliveries/:id/gate-pass.pdf': ROLES,

  'GET /tariffs': OFFICE,
  'PUT /tariffs': ADMIN,
  'GET /invoices': OFFICE,
  'POST /invoices': OFFICE,
  'GET /invoices/:id': OFFICE,
  'PATCH /invoices/:id': OFFICE,
  'GET /invoices/:id/invoice.pdf': OFFICE,
  'GET /to-bill': OFFICE,
  'POST /containers/:id/waivers': OFFICE,

  'GET /imports/:kind/template.csv': YARD,
  'POST /imports/:kind/preview': YARD,
  'POST /imports/:kind/left-out.csv': YARD,
  'POST /imports/:kind': YARD,
  'GET /imports/progress/:id': YARD,
};

const REFUSALS = { nobody: '401 NO_SESSION', deactivated: '403 ACCESS_NOT_GRANTED' };

const station = stationForFile();

// A new session each time, since one of the routes ends it.
async function callerNamed(name) {
  if (name === 'nobody') return station.nobody;
  if (name !== 'deactivated') return callerFor(station, station[name].user);
  const former = { role: 'admin', active: false };
  return callerFor(station, await station.admin.patch(`/users/${station.otherCha.user.id}`, former));
}

test('every route has a row, and every row a route', () => {
  expect(ROUTES.map(({ name }) => name).sort()).toEqual(Object.keys(ACCESS).sort());
});

test.each(ROUTES.map((route) => [route.name, route]))('%s', async (name, route) => {
  for (const who of ANYONE) {
    const outcome = await outcomeOf((await callerNamed(who)).tries[route.verb](pathWith(route, NO_SUCH_ID)));
    if (ACCESS[name].includes(who)) expect(outcome, who).toMatch(/^(200|400|404)/);
    else expect(outcome, who).toBe(REFUSALS[who] ?? '403 FORBIDDEN');
  }
});

test('the OpenAPI document says which routes need a session', async () => {
  const { paths } = await station.nobody.get('/openapi.json');
  for (const { name, verb, path } of ROUTES.filter(({ schema }) => !schema.hide))
    expect(Boolean(paths[path.replace(/:(\w+)/g, '{$1}')][verb].security), name).toBe(
      ACCESS[name] !== ANYONE,
    );
});
