import { constants } from 'node:zlib';
import compress from '@fastify/compress';
import cors from '@fastify/cors';
import helmet from '@fastify/helmet';
import multipart from '@fastify/multipart';
import swagger from '@fastify/swagger';
import Fastify, { LogController } from 'fastify';
import { jsonSchemaTransform, jsonSchemaTransformObject, validatorCompiler } from 'fastify-type-provider-zod';
import { signInPage } from './auth/routes.js';
import { serveBrowserBuild } from './http/browserBuild.js';
import { replyToError } from './http/errorReplies.js';
import { apiRoutes } from './routes.js';

const prefix = '/api/v1';

const OPENAPI = {
  openapi: '3.1.0',
  info: { title: 'Tallyshed API', version: '1.0.0' },
  servers: [{ url: prefix }],
  components: { securitySchemes: { session: { type: 'http', scheme: 'bearer' } } },
};

// Query strings carry sign-in codes and searches, and a database error's detail carries the row.
const serializers = {
  req: ({ method, url, ip }) => ({ method, path: url.split('?')[0], ip }),
  err: ({ name, code, message, stack }) => ({ type: name, code, message, stack }),
};

/** One line for each request, with its outcome, where Fastify would write two. */
class RequestLog extends LogController {
  incomingRequest() {}

  requestCompleted(err, req, res) {
    const line = { req, res, responseTime: res.elapsedTime };
    if (err) res.log.error({ ...line, err }, 'request errored');
    else res.log.info(line, 'request completed');
  }
}

function securityHeaders(redirectUris) {
  const sources = redirectUris
    .map((uri) => new URL(uri))
    .map(({ origin, protocol }) => (origin === 'null' ? protocol : origin));
  return {
    // The sign-in popup must be able to answer the window that opened it.
    crossOriginOpenerPolicy: false,
    contentSecurityPolicy: {
      directives: {
        formAction: ["'self'", ...new Set(sources)],
        imgSrc: ["'self'", 'data:', 'blob:'],
        connectSrc: ["'self'", 'data:', 'blob:'],
        fontSrc: ["'self'"],
        styleSrc: ["'self'", "'unsafe-inline'"],
        upgradeInsecureRequests: null,
      },
    },
  };
}

/** Many clients label every POST as JSON, even one with no body, such as signing out. */
function allowEmptyJson(app) {
  const parse = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser('application/json', { parseAs: 'string' }, (request, body, done) =>
    body ? parse(request, body, done) : done(),
  );
}

/**
 * Builds the server from what it is handed: `parts` is `{ db, mailer, files, clock, settings }`.
 * `otherApps` lists the sign-in redirects of app builds that this server does not serve itself.
 */
export function buildServer(parts, { browserBuild, otherApps = [], log = { level: 'info' } } = {}) {
  const { publicUrl, trustedProxies } = parts.settings;
  const redirectUris = [`${publicUrl}/signed-in`, 'tallyshed://signed-in', ...otherApps];
  const otherOrigins = otherApps.filter((uri) => uri.startsWith('http')).map((uri) => new URL(uri).origin);

  const app = Fastify({
    logger: { ...log, serializers },
    logController: new RequestLog(),
    trustProxy: trustedProxies,
    frameworkErrors: replyToError,
    requestTimeout: 120_000,
    // A request that arrives on an open connection while draining is still answered.
    return503OnClosing: false,
  });
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(() => JSON.stringify);
  app.setErrorHandler(replyToError);
  allowEmptyJson(app);
  app.decorateRequest('caller', null).decorateRequest('fileBytes', null);

  app.register(helmet, securityHeaders(redirectUris));
  if (otherOrigins.length) {
    const methods = ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'];
    app.register(cors, {
      origin: otherOrigins,
      methods,
      exposedHeaders: ['content-disposition'],
      maxAge: 600,
    });
  }
  app.register(compress, {
    threshold: 4096,
    // Up to a page of a list, setting up a stream costs more than the compressing does.
    syncThreshold: 96 * 1024,
    globalDecompression: false,
    brotliOptions: { params: { [constants.BROTLI_PARAM_QUALITY]: 2 } },
    zlibOptions: { level: 3 },
  });
  app.register(multipart);
  app.register(swagger, {
    openapi: OPENAPI,
    transform: jsonSchemaTransform,
    transformObject: jsonSchemaTransformObject,
  });
  app.register(signInPage, { prefix, parts, redirectUris });
  app.register(apiRoutes, { prefix, parts });
  app.register((scope) => serveBrowserBuild(scope, browserBuild));
  return app;
}
