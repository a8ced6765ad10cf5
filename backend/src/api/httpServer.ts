import { randomUUID } from 'node:crypto';
import cors from '@fastify/cors';
import swagger from '@fastify/swagger';
import websocket from '@fastify/websocket';
import { errorCodes, fastify, type FastifyInstance } from 'fastify';
import {
  jsonSchemaTransform,
  serializerCompiler,
  validatorCompiler,
} from 'fastify-type-provider-zod';
import { errorSchema } from '@stargazing/core/schemas';
import { version } from '../../package.json';
import { notFound } from '../errors';
import type { Gateway } from '../websocket/gateway';
import { identifySenders, type Api, type Senders } from './access';
import { BODY_LIMIT_BYTES, errorReplier } from './errorReplies';
import { serveWebApp } from './webApp';

const REQUEST_TIMEOUT_MS = 30_000;

/** HTTP clients often name a content type on a request that has no body. */
function acceptEmptyBodies(app: FastifyInstance) {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.removeAllContentTypeParsers();
  app.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, body, done) => (body ? parseJson(request, body, done) : done(null))
  );
  app.addContentTypeParser('*', { parseAs: 'string' }, (_request, body, done) =>
    done(body ? new errorCodes.FST_ERR_CTP_INVALID_MEDIA_TYPE() : null)
  );
}

const describeApi = (app: FastifyInstance) =>
  app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Stargazing Forecast', version },
      components: { securitySchemes: { session: { type: 'http', scheme: 'bearer' } } },
    },
    transform(route) {
      const response = { ...(route.schema?.response as object), default: errorSchema };
      return jsonSchemaTransform({ ...route, schema: { ...route.schema, response } });
    },
  });

export async function createHttpServer(
  services: Senders & { sockets: Gateway },
  declareRoutes: (api: Api) => void
) {
  const { config, log, sockets } = services;
  const replyWithError = errorReplier(log);
  // Fastify's own logger stays off: its lines hold addresses and whole URLs.
  const app = fastify({
    bodyLimit: BODY_LIMIT_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    // Node goes by the longer of its two limits, and by default looks only every 30 s.
    http: { headersTimeout: REQUEST_TIMEOUT_MS, connectionsCheckingInterval: 1000 },
    trustProxy: config.trustedProxies.length > 0 && config.trustedProxies,
    genReqId: () => randomUUID(),
    frameworkErrors: replyWithError,
  });
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(replyWithError);
  app.setNotFoundHandler(() => Promise.reject(notFound('That address')));
  acceptEmptyBodies(app);

  if (log.isLevelEnabled('debug')) {
    app.addHook('onResponse', async ({ id: requestId, method, routeOptions }, reply) => {
      const [status, ms] = [reply.statusCode, Math.round(reply.elapsedTime)];
      log.debug({ requestId, method, route: routeOptions.url, status, ms }, 'Served');
    });
  }
  if (config.corsOrigins.length > 0) {
    const methods = ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'];
    await app.register(cors, { origin: config.corsOrigins, methods, maxAge: 3600 });
  }
  await describeApi(app);
  await app.register(websocket, {
    options: { maxPayload: sockets.limits.readableBytes },
    preClose: sockets.close,
    // `ws` has already sent the close frame that names the fault.
    errorHandler: err => log.debug({ err }, 'A socket broke the protocol'),
  });
  await app.register(serveWebApp, { webDir: config.webDir });

  await app.register(async api => {
    // All that JSON needs. Helmet, which the pages get, builds its headers anew for each request.
    api.addHook('onRequest', (_request, reply, done) => {
      reply.header('x-content-type-options', 'nosniff').header('cache-control', 'no-store');
      done();
    });
    await identifySenders(api, services);
    api.get('/ws', { websocket: true }, sockets.accept);
    declareRoutes(api);
  });
  return app;
}
