import rateLimit, { normalizeIP, type FastifyRateLimitStore } from '@fastify/rate-limit';
import type {
  FastifyBaseLogger,
  FastifyInstance,
  FastifyRequest,
  RawReplyDefaultExpression,
  RawRequestDefaultExpression,
  RawServerDefault,
} from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import { MINUTE_MS } from '@stargazing/core/time';
import { profileRequired, rateLimited, signInRequired } from '../errors';
import type { Foundation } from '../services/foundation';
import { createRateCounter } from '../services/rateCounter';
import type { People, Person } from '../services/accounts/people';
import type { Session, Sessions } from '../services/accounts/sessions';

export type Api = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  ZodTypeProvider
>;

declare module 'fastify' {
  interface FastifyRequest {
    /** Set on routes for `'account'` and `'person'`. */
    session: Session;
    /** Set on routes for `'person'`. */
    person: Person;
  }
}

/** `'account'` is signed in, perhaps with no profile yet. */
type Audience = 'anyone' | 'account' | 'person';

// Many people may share one address, so a low limit per person does not lower this one.
const MIN_REQUESTS_PER_ADDRESS = 600;
const BEARER = /^bearer +(\S+)$/i;
const NO_LIMIT_HEADERS = {
  'x-ratelimit-limit': false,
  'x-ratelimit-remaining': false,
  'x-ratelimit-reset': false,
};

/** The plugin's own store goes by the date, so a clock put back would prolong every refusal. */
class ElapsedTimeStore implements FastifyRateLimitStore {
  private readonly countOne = createRateCounter(MINUTE_MS);

  incr: FastifyRateLimitStore['incr'] = (key, done) => {
    const { count, leftMs } = this.countOne(key);
    done(null, { current: count, ttl: leftMs });
  };

  child = () => new ElapsedTimeStore();
}

/** Some proxies forward `192.0.2.1:51234` or `[2001:db8::1]:51234`, a new port for each connection. */
const withoutPorts = (forwarded: string) =>
  forwarded.replace(/\[([\w:.%]{2,64})\](?::\d+)?|((?:\d{1,3}\.){3}\d{1,3}):\d+/g, '$1$2');

/** The caller's address. With IPv6 it is their whole /64, in which they can pick any address. */
export const callerOf = (request: FastifyRequest): string => normalizeIP(request.ip, 64);

export type Senders = Foundation & { sessions: Sessions; people: People };

/** Finds each request's sender, and counts the request against them or else their address. */
export async function identifySenders(api: Api, { config, sessions, people }: Senders) {
  api.decorateRequest('session');
  api.decorateRequest('person');
  api.addHook('onRequest', async request => {
    const forwarded = request.raw.headers['x-forwarded-for'];
    if (typeof forwarded === 'string') {
      request.raw.headers['x-forwarded-for'] = withoutPorts(forwarded);
    }
    const token = BEARER.exec(request.headers.authorization ?? '')?.[1];
    const session = token && (await sessions.byToken(token));
    if (session) {
      request.session = session;
      request.person = (await people.find(session.accountId)) as Person;
    }
  });

  const perAddress = Math.max(config.rateLimitPerMinute, MIN_REQUESTS_PER_ADDRESS);
  await api.register(rateLimit, {
    timeWindow: MINUTE_MS,
    store: ElapsedTimeStore,
    keyGenerator: request => request.session?.accountId ?? callerOf(request),
    max: request => (request.session ? config.rateLimitPerMinute : perAddress),
    addHeadersOnExceeding: NO_LIMIT_HEADERS,
    errorResponseBuilder: (_request, { ttl }) =>
      rateLimited('Too many requests. Try again in a minute', ttl),
  });
}

export function routesFor(api: Api, audience: Audience, declare: (scope: Api) => void): void {
  void api.register(async scope => {
    if (audience !== 'anyone') {
      scope.addHook('onRoute', route => {
        route.schema = { ...route.schema, security: [{ session: [] }] };
      });
      // After the rate limit, so that refusals count too, and before the body is read.
      scope.addHook('preParsing', (request, _reply, _payload, done) => {
        if (!request.session) {
          done(signInRequired());
        } else {
          done(audience === 'person' && !request.person ? profileRequired(403) : null);
        }
      });
    }
    declare(scope);
  });
}
