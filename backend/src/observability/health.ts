import { sql } from 'kysely';
import { z } from 'zod';
import { serverInfoSchema, type ServerInfo } from '@stargazing/core/schemas';
import type { Api } from '../api/access';
import type { Feature, Platform } from '../platform';

const healthSchema = z.looseObject({
  status: z.literal('ok'),
  database: z.enum(['postgresql', 'embedded']),
});

export function statusRoutes(api: Api, { config, db }: Platform, features: Feature[]): void {
  api.get(
    '/health',
    {
      schema: { summary: 'Whether the server can serve', response: { 200: healthSchema } },
      config: { rateLimit: false },
    },
    async () => {
      await sql`select 1`.execute(db);
      const reports = await Promise.all(features.map(feature => feature.health?.()));
      const database = config.databaseUrl ? 'postgresql' : 'embedded';
      return Object.assign({ status: 'ok', database }, ...reports);
    }
  );

  const about: ServerInfo = {
    sampleWeather: config.demo,
    codeDelivery: config.demo ? 'fixed' : config.mail ? 'mail' : 'terminal',
    testPurchases: config.allowTestPurchases,
  };
  api.get(
    '/about',
    { schema: { summary: 'The stand-ins in use', response: { 200: serverInfoSchema } } },
    async () => about
  );
}
