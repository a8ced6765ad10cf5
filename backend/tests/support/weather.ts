import type { Forecast, Location } from '@stargazing/core/schemas';
import { bodyOf, type TestUser } from './client';
import { createTestClock } from './clock';
import { startScriptedProviders } from './scriptedProviders';
import { startTestServer } from './server';

/** The real backend, with scripted providers on the same clock. */
export async function startWeatherServer(start?: number | string) {
  const clock = createTestClock(start);
  const providers = await startScriptedProviders(clock);
  const server = await startTestServer({ clock, env: providers.env });
  return {
    clock,
    providers,
    server,
    async stop() {
      await server.stop();
      await providers.close();
    },
  };
}

export const forecastOf = (
  user: Pick<TestUser, 'get'>,
  site: Pick<Location, 'id'>,
  { pull = false } = {}
): Promise<Forecast> => bodyOf(user.get(`/forecast?locationId=${site.id}&refresh=${pull}`));

export const cellsOf = (forecast: Forecast) => forecast.nights.flatMap(night => night.cells);
