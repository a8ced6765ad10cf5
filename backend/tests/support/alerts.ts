import { afterAll, afterEach, beforeAll } from 'vitest';
import { DEFAULT_RULE, type RuleSettings } from '@stargazing/core/alerts';
import { HOUR_MS, toMs } from '@stargazing/core/time';
import { bodyOf, signIn, type SignInOptions, type TestUser } from './client';
import { createTestClock, TEST_START } from './clock';
import { startMailbox } from './mailbox';
import { RecordingSender } from './recordingSender';
import { startScriptedProviders } from './scriptedProviders';
import { startTestServer, type TestServer } from './server';

type Client = Pick<TestUser, 'get' | 'put'>;

/** 22:00 in Berlin on the test clock's first and second nights, both moonless. */
export const TONIGHT = '2026-11-11T21:00:00.000Z';
export const TOMORROW_NIGHT = '2026-11-12T21:00:00.000Z';

/** Overcast, but for three hours that score 80 from each of these times. */
export const clearFrom =
  (...starts: string[]) =>
  ({ time }: { time: number }) => ({
    cloudTotal: starts.some(start => time >= toMs(start) && time < toMs(start) + 3 * HOUR_MS)
      ? 14
      : 100,
  });

export const putRule = (user: Client, site: { id: string }, changes: Partial<RuleSettings> = {}) =>
  bodyOf(user.put(`/locations/${site.id}/alert-rule`, { ...DEFAULT_RULE, ...changes }));

export const register = (device: TestUser) =>
  bodyOf(device.put('/push/device', { pushToken: device.token }));
export const acknowledge = (device: TestUser, alerts: { id: string }[]) =>
  bodyOf(device.post('/push/receipts', { ids: alerts.map(alert => alert.id) }));

export const historyOf = (user: Client) => bodyOf(user.get('/alerts'));
export const inboxOf = async (user: Client) => (await bodyOf(user.get('/push/inbox'))).alerts;

/** Waits for the fetches under way, and the evaluations that they start. */
export async function settleAlerts({ backend }: TestServer) {
  await backend.weather.forecasts.settle();
  await backend.alerts.settle();
}

export async function runAlertJobs(server: TestServer) {
  await server.runJob('sweep-alerts');
  await server.runJob('check-alerts');
  await server.backend.alerts.settle();
  await server.runJob('mail-alerts');
}

interface WorldOptions {
  /** Alerts go to a recording sender, in place of sockets. */
  recorded: boolean;
  /** Mail goes to an SMTP server, in place of the terminal. */
  mailed?: boolean;
}

async function startAlertWorld({ recorded, mailed }: WorldOptions) {
  const clock = createTestClock();
  const providers = await startScriptedProviders(clock);
  const sender = new RecordingSender(clock);
  const pushSender = recorded ? sender : undefined;
  const mailbox = mailed ? await startMailbox(clock) : undefined;
  const env = { ...providers.env, ...mailbox?.env };
  const server = await startTestServer({ clock, env, pushSender });
  const newUser = (options?: SignInOptions) =>
    signIn({ url: server.url, codeFor: (mailbox ?? server).codeFor }, options);
  let sitesMade = 0;

  /** Each at a place of its own near Berlin, with its forecast stored. */
  async function addSite(user: TestUser, details = {}) {
    const site = await user.addSite({ name: 'Ridge', lat: 52 + ++sitesMade / 100, ...details });
    await settleAlerts(server);
    return site;
  }

  return {
    clock,
    providers,
    sender,
    server,
    mailbox,
    newUser,
    addSite,
    async observer(options?: SignInOptions) {
      const user = await newUser(options);
      return { user, site: await addSite(user) };
    },
    /** Moves the clock, and runs the timers' jobs once. */
    async after(ms: number) {
      clock.advance(ms);
      await runAlertJobs(server);
    },
  };
}

/** One backend for a file. Each test starts at the same time, with no rules and no forecasts. */
export function alertWorldForFile(options: WorldOptions) {
  const world = {} as Awaited<ReturnType<typeof startAlertWorld>>;
  beforeAll(async () => void Object.assign(world, await startAlertWorld(options)));
  afterEach(async () => {
    await settleAlerts(world.server);
    for (const table of ['accounts', 'forecasts', 'stationObs', 'signInCodes'] as const) {
      await world.server.db.deleteFrom(table).execute();
    }
    world.clock.set(TEST_START);
    world.providers.reset();
    world.sender.isDown = false;
    Object.assign(world.mailbox ?? {}, { fault: null, mails: [] });
  });
  afterAll(async () => {
    await world.server.stop();
    await world.providers.close();
    await world.mailbox?.close();
  });
  return world;
}
