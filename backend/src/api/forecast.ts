import { forecastQuerySchema, forecastSchema } from '@stargazing/core/schemas';
import { encodingFor } from '../services/forecasts/encodedReply';
import type { ForecastViews } from '../services/forecasts/forecastViews';
import { siteOf } from '../services/accounts/people';
import type { Api } from './access';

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
      const { body, etag } = await views.replyFor(siteOf(person, query.locationId), {
        tier: person.tier,
        encoding,
        isPull: query.refresh,
      });
      reply.header('etag', etag).header('vary', 'accept-encoding');
      // The reply's types know only the schema; a Buffer is sent as it is.
      if (headers['if-none-match'] === etag) {
        return reply.code(304 as 200).send(undefined as never);
      }
      if (encoding !== 'identity') {
        reply.header('content-encoding', encoding);
      }
      return reply.type('application/json; charset=utf-8').send(body as never);
    }
  );
}
