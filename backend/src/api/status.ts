import { sql } from 'kysely';
import { z } from 'zod';
import { serverInfoSchema, type ServerInfo } from '@stargazing/core/schemas';
import type { Config } from '../config';
import { alertMailModeOf } from '../email/alertMailRoute';
import type { Foundation } from '../services/foundation';
import type { Api } from './access';

const healthSchema = z.looseObject({
  status: z.literal('ok'),
  database: z.enum(['postgresql', 'embedded']),
});

function codeDeliveryOf({ demo, mail }: Config): ServerInfo['codeDelivery'] {
  if (demo) {
    return 'fixed';
  }
  return mail ? 'mail' : 'terminal';
}

export function statusRoutes(
  api: Api,
  { config, db }: Foundation,
  reportsOfFeatures: () => Promise<unknown[]>
): void {
  api.get(
    '/health',
    {
      schema: { summary: 'Whether the server can serve', response: { 200: healthSchema } },
      config: { rateLimit: false },
    },
    async () => {
      // Together, so that they wait only once for a busy database.
      const [reports] = await Promise.all([reportsOfFeatures(), sql`select 1`.execute(db)]);
      const database = config.databaseUrl ? 'postgresql' : 'embedded';
      return Object.assign({ status: 'ok', database }, ...reports);
    }
  );

  const about: ServerInfo = {
    sampleWeather: config.demo,
    codeDelivery: codeDeliveryOf(config),
    alertMail: alertMailModeOf(config),
    testPurchases: config.allowTestPurchases,
  };
  api.get(
    '/about',
    { schema: { summary: 'The stand-ins in use', response: { 200: serverInfoSchema } } },
    async () => about
  );
}
