import { existsSync } from 'node:fs';
import { extname, join } from 'node:path';
import helmet from '@fastify/helmet';
import staticFiles from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { ApiError, notFound } from '../errors';

const HASHED_NAME = /[.-][0-9a-f]{16,}(@\dx)?\./;

/** The app's browser build, at /app/. */
export async function serveWebApp(app: FastifyInstance, { webDir }: { webDir: string }) {
  await app.register(helmet, {
    // HTTPS is the reverse proxy's business: these would break a server on plain HTTP.
    hsts: false,
    contentSecurityPolicy: {
      directives: {
        upgradeInsecureRequests: null,
        scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
        connectSrc: ["'self'", 'data:', 'blob:'],
        imgSrc: ["'self'", 'data:', 'blob:'],
        fontSrc: ["'self'", 'data:'],
        styleSrc: ["'self'", "'unsafe-inline'"],
      },
    },
  });
  await app.register(staticFiles, {
    root: webDir,
    serve: false,
    preCompressed: true,
    cacheControl: false,
  });

  const hidden = { schema: { hide: true } };
  app.get('/', hidden, (_request, reply) => reply.redirect('/app/'));
  app.get('/app', hidden, (_request, reply) => reply.redirect('/app/'));
  app.get<{ Params: { '*': string } }>('/app/*', hidden, (request, reply) => {
    const path = request.params['*'];
    const isFile = extname(path) !== '' && !path.includes('..') && existsSync(join(webDir, path));
    // Any other address that a browser opens is one of the app's own screens.
    if (!isFile && extname(path) && !request.headers.accept?.includes('text/html')) {
      throw notFound('That file');
    }
    const file = isFile ? path : 'index.html';
    if (!isFile && !existsSync(join(webDir, file))) {
      throw new ApiError(404, 'not_built', 'The app is not built yet. Run npm run build');
    }
    const caching = HASHED_NAME.test(file) ? 'public, max-age=31536000, immutable' : 'no-cache';
    return reply.header('cache-control', caching).sendFile(file);
  });
}
