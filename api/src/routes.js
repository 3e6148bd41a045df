import { sql } from 'kysely';
import { auditRoutes } from './audit/routes.js';
import { sessionRoutes } from './auth/routes.js';
import { manifestRoutes } from './cargo/manifest.js';
import { cargoRoutes } from './cargo/routes.js';
import { correctionRoutes } from './containers/corrections.js';
import { containerRoutes } from './containers/routes.js';
import { customsRoutes } from './customs/routes.js';
import { dashboardRoutes } from './dashboard/routes.js';
import { deliveryRoutes } from './deliveries/routes.js';
import * as replies from './http/replies.js';
import { routerOn } from './http/router.js';
import { importRoutes } from './imports/routes.js';
import { invoiceRoutes } from './invoices/routes.js';
import { toBillRoutes } from './invoices/toBill.js';
import { movementRoutes } from './movements/routes.js';
import { paperRoutes } from './papers/routes.js';
import { reportRoutes } from './reports/routes.js';
import { listRoutes } from './station/lists.js';
import { stationRoutes } from './station/routes.js';
import { yardBlockRoutes } from './station/yardBlocks.js';
import { refreshRoutes } from './sync/routes.js';
import { tariffRoutes } from './tariffs/routes.js';
import { uploadRoutes } from './uploads/routes.js';
import { firmRoutes } from './users/firms.js';
import { userRoutes } from './users/routes.js';

const AREAS = [
  sessionRoutes,
  stationRoutes,
  yardBlockRoutes,
  listRoutes,
  firmRoutes,
  userRoutes,
  tariffRoutes,
  refreshRoutes,
  containerRoutes,
  correctionRoutes,
  movementRoutes,
  customsRoutes,
  manifestRoutes,
  cargoRoutes,
  deliveryRoutes,
  invoiceRoutes,
  toBillRoutes,
  importRoutes,
  uploadRoutes,
  paperRoutes,
  reportRoutes,
  dashboardRoutes,
  auditRoutes,
];

export async function apiRoutes(app, { parts }) {
  const health = { summary: 'Whether the server and its database answer', response: { 200: replies.done } };
  app.get('/health', { schema: health, logLevel: 'warn' }, async () => {
    await sql`select 1`.execute(parts.db);
    return { ok: true };
  });
  app.get('/openapi.json', { schema: { hide: true } }, async () => app.swagger());

  const api = routerOn(app, parts);
  for (const declare of AREAS) declare(api, app, parts);
}
