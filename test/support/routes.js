import { buildServer } from '../../api/src/server.js';

/** Every route that the API declares, as `{ name, verb, path, schema }`, with a name such as "GET /containers/:id". */
export const ROUTES = [];

const app = buildServer({ settings: { publicUrl: 'http://127.0.0.1' } }, { log: { level: 'silent' } });
app.addHook('onRoute', ({ method, routePath: path, schema }) => {
  if (method !== 'HEAD') ROUTES.push({ name: `${method} ${path}`, verb: method.toLowerCase(), path, schema });
});
await app.ready();
await app.close();

export const NO_SUCH_ID = '00000000-0000-4000-8000-000000000000';

/** A route's path with `id` for each id, and the first choice for any other parameter. */
export const pathWith = ({ path, schema }, id) =>
  path.replace(/:(\w+)/g, (_, name) => schema.params.shape[name].options?.[0] ?? id);
