import { can } from '@tallyshed/domain/permissions';
import { id } from '@tallyshed/domain/schemas/fields';
import { MESSAGES } from '@tallyshed/domain/words';
import * as z from 'zod';
import { userOfSession } from '../auth/sessions.js';
import { Download } from './downloads.js';
import { Refusal } from './errors.js';
import { once } from './idempotency.js';
import { readForm } from './multipart.js';
import { errorReply } from './replies.js';

function paramsOf(url, special) {
  const names = [...url.matchAll(/:(\w+)/g)].map(([, name]) => name);
  return names.length
    ? z.object(Object.fromEntries(names.map((name) => [name, special?.[name] ?? id])))
    : undefined;
}

const withoutBlanks = (record) => Object.fromEntries(Object.entries(record).filter(([, value]) => value));

/**
 * Declares signed-in routes: `api.post(url, { may, summary, body, query, reply }, handler)`.
 * Each checks the session and the ability that it names. Each write is one transaction, run once per Idempotency-Key.
 * A handler gets the call: `{ db, user, now, params, query, body, file }` and the parts that the server was built from.
 */
export function routerOn(app, parts) {
  const declare = (method) => (url, route, handler) => {
    const status = route.status ?? 200;
    const schema = withoutBlanks({
      summary: route.summary,
      tags: [url.split(/[/.]/)[1]],
      security: [{ session: [] }],
      params: paramsOf(url, route.params),
      querystring: route.query,
      body: route.body,
      consumes: route.fileBytes && ['multipart/form-data'],
      response: {
        [status]: route.reply ?? { content: { [route.produces]: { schema: z.string() } } },
        default: errorReply,
      },
    });

    async function onRequest(request) {
      const token = /^Bearer (\S+)$/i.exec(request.headers.authorization)?.[1];
      const user = await userOfSession({ ...parts, now: parts.clock() }, token);
      if (!can(user, route.may)) throw new Refusal(403, 'FORBIDDEN', MESSAGES.notYourRole);
      request.caller = { user, token };
    }

    async function answer(request, reply) {
      const { caller, params, query, body, fileBytes } = request;
      const call = { ...parts, ...caller, now: parts.clock(), params, query, body, file: fileBytes };
      const write = (db) => once({ ...call, db }, request, () => handler({ ...call, db }));
      const result = await (method === 'GET' || route.savesNothing
        ? handler(call)
        : parts.db.transaction().execute(write));
      reply.code(status).header('cache-control', 'no-store');
      return result instanceof Download ? reply.headers(result.headers).send(result.content) : result;
    }

    const preValidation = route.fileBytes ? [readForm(route.fileBytes)] : [];
    app.route({ method, url, schema, onRequest, preValidation, bodyLimit: route.bodyLimit, handler: answer });
  };

  return Object.fromEntries(
    ['get', 'post', 'put', 'patch', 'delete'].map((verb) => [verb, declare(verb.toUpperCase())]),
  );
}
