import type { AddressInfo } from 'node:net';
import { routesFor } from './api/access';
import { createHttpServer } from './api/httpServer';
import { statusRoutes } from './api/status';
import { systemClock, type Clock } from './clock';
import type { Config } from './config';
import { openDatabase } from './db/database';
import type { Output } from './email/codeSender';
import { createMailer } from './email/mailer';
import { StartupError } from './errors';
import { createLocalBus } from './events/bus';
import { connectPostgresBus } from './events/postgresBus';
import { createAccounts } from './features/accounts';
import { createAlerts } from './features/alerts';
import { createChat } from './features/chat';
import type { Feature, Platform } from './features/feature';
import { createPremium } from './features/premium';
import { createSites } from './features/sites';
import { createTrackRecord } from './features/trackRecord';
import { createWeather } from './features/weather';
import { housekeepingJobs } from './jobs/housekeeping';
import { createScheduler } from './jobs/scheduler';
import { createLogger } from './observability/logger';
import type { PushSender } from './services/alerts/pushSender';
import { createEntitlements } from './services/premium/entitlements';
import { createPeople } from './services/accounts/people';
import { createLocalVerifier, type ReceiptVerifier } from './services/premium/receipts';
import { createSessions } from './services/accounts/sessions';
import type { Foundation } from './services/foundation';
import { drainerOf, shutDown, type ShutdownStep } from './shutdown';
import { createGateway } from './websocket/gateway';
import { SOCKET_LIMITS, type SocketLimits } from './websocket/link';

export interface BackendParts {
  clock?: Clock;
  /** Takes the log, and local mode's sign-in codes. */
  output?: Output;
  verifier?: ReceiptVerifier;
  pushSender?: PushSender;
  socketLimits?: Partial<SocketLimits>;
}

function createPlatform(
  foundation: Foundation,
  parts: BackendParts,
  ownUrl: () => string
): Platform {
  const verifier = parts.verifier ?? createLocalVerifier(foundation.config.allowTestPurchases);
  const sessions = createSessions(foundation);
  const entitlements = createEntitlements(foundation, verifier);
  const people = createPeople(foundation, entitlements);
  const limits = { ...SOCKET_LIMITS, ...parts.socketLimits };
  const sockets = createGateway(foundation, { sessions, people }, limits);
  const mailer = foundation.config.mail && createMailer(foundation.config.mail);
  return {
    ...foundation,
    sessions,
    entitlements,
    people,
    sockets,
    mailer,
    terminal: parts.output ?? process.stdout,
    ownUrl,
  };
}

function cannotListen({ host, port }: Config, error: NodeJS.ErrnoException) {
  return new StartupError(
    error.code === 'EADDRINUSE'
      ? `Port ${port} is already in use. Stop what is using it, or set PORT`
      : `Cannot listen on HOST ${host} and PORT ${port}: ${error.code ?? error.message}`
  );
}

function urlOf({ address, family, port }: AddressInfo): string {
  const isEveryAddress = address === '0.0.0.0' || address === '::';
  const host = family === 'IPv6' ? `[${address}]` : address;
  return `http://${isEveryAddress ? 'localhost' : host}:${port}`;
}

/** Builds every service, in this one place, and starts serving. */
export async function startBackend(config: Config, parts: BackendParts = {}) {
  const { clock = systemClock, output = process.stdout } = parts;
  const log = createLogger(config.logLevel, output);

  // What starts last stops first: requests, then background work, then the database.
  const steps: ShutdownStep[] = [];
  const onStop = (name: string, limitMs: number, run: ShutdownStep['run']) =>
    steps.unshift({ name, limitMs, run });
  let stopping: Promise<void> | undefined;
  const stop = () => (stopping ??= shutDown(steps, log));

  let reportFault: (line: string) => void = () => {};
  /** Resolves, with a line for the operator, if the server can no longer serve. */
  const failed = new Promise<string>(resolve => (reportFault = resolve));

  try {
    const { db, close } = await openDatabase(config, log, reportFault);
    onStop('database', 10_000, close);
    const bus = config.databaseUrl
      ? await connectPostgresBus(config.databaseUrl, db, log)
      : createLocalBus(log);
    onStop('events', 5000, bus.close);

    let url = '';
    const platform = createPlatform({ config, clock, log, db, bus }, parts, () => url);
    const weather = await createWeather(platform);
    const alerts = await createAlerts(platform, weather, parts.pushSender);
    const chat = await createChat(platform);
    const features: Feature[] = [
      createAccounts(platform),
      createSites(platform, weather.siteForecasts),
      createPremium(platform, weather.siteForecasts),
      createTrackRecord(platform, weather),
      weather,
      alerts,
      chat,
    ];

    const allJobs = [...features.flatMap(({ jobs = [] }) => jobs), ...housekeepingJobs(platform)];
    const jobs = createScheduler(allJobs, config.disabledJobs, log);
    onStop('jobs', 10_000, () =>
      Promise.all([jobs.stop(), ...features.map(feature => feature.stop?.())])
    );

    const app = await createHttpServer(platform, api => {
      statusRoutes(api, platform, () => Promise.all(features.map(feature => feature.health?.())));
      features.forEach(feature => feature.publicRoutes?.(api));
      routesFor(api, 'person', scope => features.forEach(feature => feature.routes?.(scope)));
    });
    onStop('requests', 30_000, drainerOf(app));
    await app.ready();
    await app.listen({ host: config.host, port: config.port }).catch(error => {
      throw cannotListen(config, error);
    });
    url = urlOf(app.server.address() as AddressInfo);
    jobs.start();

    return { url, app, platform, weather, alerts, chat, jobs, failed, stop };
  } catch (error) {
    await stop();
    throw error;
  }
}

export type Backend = Awaited<ReturnType<typeof startBackend>>;
