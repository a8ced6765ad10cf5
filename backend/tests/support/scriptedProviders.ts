import type { Coordinates } from '@stargazing/core/schemas';
import type { Conditions, SourceReport, WeatherQuery } from '../../src/demo/source';
import { errorReply, startStandIn, type Feed, type Reply } from '../../src/demo/standIn';
import { requestWeight } from '../../src/providers/openMeteo/costs';

/** Clear, calm and dry: a dark moonless hour scores 100. */
export const PERFECT_SKY: Partial<Conditions> = {
  cloudTotal: 0,
  cloudLow: 0,
  cloudMid: 0,
  cloudHigh: 0,
  temp: 10,
  dewPoint: 0,
  humidity: 50,
  windSpeed: 2,
  windGust: 4,
  windDirection: 270,
  jetWind: 15,
  precipProb: 0,
  precipitation: 0,
  weatherCode: 0,
  visibility: 30_000,
  aerosolDepth: 0.05,
};

type WeatherScript = Partial<Conditions> | ((query: WeatherQuery) => Partial<Conditions>);
type ScriptedReport = Partial<SourceReport> & Coordinates & { groups: string };

/** `hang` holds each request until `recover()`, then answers it. */
export type Fault = 'down' | 'limited' | 'rubbish' | 'truncated' | 'hang' | Reply;

export interface LoggedRequest extends Coordinates {
  feed: Feed;
  query: URLSearchParams;
  /** In Open-Meteo's weighted calls. */
  weight: number;
}

const ALL_FEEDS: Feed[] = ['forecast', 'air', 'reports', 'names'];

const CANNED = {
  down: errorReply(503, 'The service is overloaded'),
  limited: errorReply(429, 'Minutely API request limit exceeded. Please try again in one minute.'),
  rubbish: { status: 200, body: 'Unexpected error while streaming data: timeoutReached' },
};

function logEntry(feed: Feed, query: URLSearchParams): LoggedRequest {
  const count = (name: string) => query.get(name)?.split(',').length ?? 1;
  return {
    feed,
    query,
    lat: Number(query.get('latitude') ?? NaN),
    lon: Number(query.get('longitude') ?? NaN),
    weight: query.has('hourly') ? requestWeight(count('hourly') * count('models')) : 0,
  };
}

/** Both providers on loopback, saying whatever a test tells them to. */
export async function startScriptedProviders(clock: { now(): number } = Date) {
  let weather: WeatherScript = {};
  let elevation: number | null = 100;
  let modelGround: number | null = 100;
  let reports: SourceReport[] = [];
  const faults = new Map<Feed, Fault>();
  let isRefused: ((query: URLSearchParams) => unknown) | undefined;
  const held: (() => void)[] = [];
  const requests: LoggedRequest[] = [];

  const standIn = await startStandIn(
    {
      now: () => clock.now(),
      weather: query => ({
        ...PERFECT_SKY,
        ...(typeof weather === 'function' ? weather(query) : weather),
      }),
      elevation: () => elevation,
      modelGround: () => modelGround,
      reports: () => reports,
    },
    async ({ feed, query }, answer) => {
      requests.push(logEntry(feed, query));
      const fault = isRefused?.(query) ? 'down' : faults.get(feed);
      if (fault === 'hang') {
        await new Promise<void>(release => held.push(release));
        return answer();
      }
      if (fault === 'truncated') {
        const { status, body } = answer();
        return { status, body: Buffer.from(body).subarray(0, Math.floor(body.length / 2)) };
      }
      return typeof fault === 'string' ? CANNED[fault] : (fault ?? answer());
    }
  );

  function recover() {
    faults.clear();
    isRefused = undefined;
    held.splice(0).forEach(release => release());
  }

  return {
    ...standIn,
    env: {
      OPEN_METEO_URL: standIn.url,
      OPEN_METEO_AIR_URL: standIn.url,
      STATIONS_URL: standIn.url,
    },
    requests,
    /** How many times a forecast has been asked for. Each refresh asks for all the models once. */
    forecastFetches: () =>
      requests.filter(({ query }) => query.get('models')?.includes(',')).length,
    /** What is left out stays as in `PERFECT_SKY`. */
    setWeather(script: WeatherScript) {
      weather = script;
    },
    /** A `ground` that lies 500 m or more under the site makes it a summit. */
    setElevation(metres: number | null, ground = metres) {
      elevation = metres;
      modelGround = ground;
    },
    setReports(scripted: ScriptedReport[]) {
      const defaults = { stationId: 'TEST', name: 'Test Field', elevation: 100 };
      reports = scripted.map(report => ({ ...defaults, observedAt: clock.now(), ...report }));
    },
    fail(fault: Fault, ...feeds: Feed[]) {
      (feeds.length > 0 ? feeds : ALL_FEEDS).forEach(feed => faults.set(feed, fault));
    },
    /** Only the requests that pass the test fail. */
    failWhen(test: (query: URLSearchParams) => unknown) {
      isRefused = test;
    },
    recover,
    reset() {
      recover();
      [weather, elevation, modelGround, reports, requests.length] = [{}, 100, 100, [], 0];
    },
  };
}

export type ScriptedProviders = Awaited<ReturnType<typeof startScriptedProviders>>;
