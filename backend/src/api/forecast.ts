import type { FastifyReply } from 'fastify';
import { forecastQuerySchema, forecastSchema } from '@stargazing/core/schemas';
import { encodingFor, type EncodedReply, type Encoding } from '../services/forecasts/encodedReply';
import type { ForecastViews } from '../services/forecasts/forecastViews';
import { siteOf } from '../services/accounts/people';
import type { Api } from './access';

function sendEncoded(reply: FastifyReply, { body, etag }: EncodedReply, encoding: Encoding) {
  reply.header('etag', etag).header('vary', 'accept-encoding');
  if (reply.request.headers['if-none-match'] === etag) {
    return reply.code(304).send();
  }
  if (encoding !== 'identity') {
    reply.header('content-encoding', encoding);
  }
  return reply.type('application/json; charset=utf-8').send(body);
}

export function forecastRoutes(api: Api, views: ForecastViews): void {
  api.get(
    '/forecast',
    {
      schema: {
        summary: "A site's forecast, in the person's window",
        description:
          'Fetched again when it is an hour old, or a minute old with `refresh=true`. If the provider fails, the stored hours come with their `fetchedAt`; with none stored the answer is 503. Honours `If-None-Match`.',
        querystring: forecastQuerySchema,
        response: { 200: forecastSchema },
      },
    },
    async ({ person, query, headers }, reply) => {
      const encoding = encodingFor(headers['accept-encoding']);
      const encoded = await views.replyFor(siteOf(person, query.locationId), {
        tier: person.tier,
        encoding,
        isPull: query.refresh,
      });
      return sendEncoded(reply, encoded, encoding);
    }
  );
}
