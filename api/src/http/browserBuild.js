import fastifyStatic from '@fastify/static';
import { notFound } from './errors.js';

const HASHED = /[.-][0-9a-f]{32}[.@]/;

/** Serves the app's browser build, if there is one, at every address that a person might paste. */
export async function serveBrowserBuild(app, root) {
  if (root) {
    await app.register(fastifyStatic, {
      root,
      preCompressed: true,
      cacheControl: false,
      setHeaders: (response, path) =>
        response.setHeader(
          'cache-control',
          HASHED.test(path) ? 'public, max-age=31536000, immutable' : 'no-cache',
        ),
    });
  }
  app.setNotFoundHandler((request, reply) => {
    const isPage =
      request.method === 'GET' &&
      !request.url.startsWith('/api/') &&
      request.headers.accept?.includes('text/html');
    if (!root || !isPage) throw notFound();
    return reply.sendFile('index.html');
  });
}
