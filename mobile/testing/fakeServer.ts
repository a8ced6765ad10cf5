import {
  LOCAL_TEST_RECEIPT,
  type Entitlement,
  type Profile,
  type ServerInfo,
  type Tier,
} from '@stargazing/core/schemas';
import { toIso } from '@stargazing/core/time';
import { AxiosError, type AxiosAdapter } from 'axios';
import type { Frame, Transport, TransportEvents } from '@services/socket';

export const TEST_TOKEN = 'test-session-token';

export interface FakeRequest {
  /** As in `GET /locations`. */
  call: string;
  params: Record<string, string>;
  query: Record<string, unknown>;
  body: Record<string, unknown>;
}

type Handler = (request: FakeRequest) => unknown;

class Refusal {
  constructor(
    readonly status: number,
    readonly body: object
  ) {}
}

/** Return this from a route to answer with an error. */
export const refuse = (status: number, code: string, message: string, more = {}) =>
  new Refusal(status, { code, message, ...more });

export const aProfile = (fields: Partial<Profile> = {}): Profile => ({
  id: '0a000000-0000-4000-8000-000000000001',
  authId: '0a000000-0000-4000-8000-000000000002',
  email: 'ana@example.org',
  displayName: 'Ana',
  createdAt: '2026-01-01T00:00:00.000Z',
  isModerator: false,
  mutedUntil: null,
  blockedIds: [],
  units: 'metric',
  windUnit: null,
  clock: 'h24',
  darkMode: false,
  timezone: Intl.DateTimeFormat().resolvedOptions().timeZone,
  ...fields,
});

export const anEntitlement = (tier: Tier, verifiedAt = Date.now()): Entitlement => ({
  tier,
  source: tier === 'premium' ? 'test' : 'none',
  expiresAt: null,
  verifiedAt: toIso(verifiedAt),
});

function matchCall(pattern: string, call: string) {
  const match = new RegExp(`^${pattern.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`).exec(call);
  return match && { ...match.groups };
}

/** The server in memory, for screen tests. It accepts the code 000000. */
export class FakeServer {
  reachable = true;
  sessionValid = true;
  profile: Profile | null = aProfile();
  entitlement = anEntitlement('free');
  about: ServerInfo = { sampleWeather: false, codeDelivery: 'fixed', testPurchases: true };
  /** While true, each request is carried out but its reply never arrives. */
  losesReplies = false;
  readonly requests: FakeRequest[] = [];
  /** What the app has sent over the socket. */
  readonly frames: Frame[] = [];

  private readonly routes = new Map<string, Handler>();
  private readonly frameHandlers = new Map<string, (frame: Frame) => void>();
  private readonly sockets = new Set<TransportEvents>();

  constructor() {
    const noProfile = refuse(404, 'profile_required', 'No profile yet');
    this.on('GET /about', () => this.about);
    this.on('POST /auth/code', () => ({}));
    this.on('POST /auth/verify', ({ body }) => {
      this.sessionValid = body.code === '000000';
      return this.sessionValid
        ? { token: TEST_TOKEN, profile: this.profile }
        : refuse(401, 'invalid_code', 'That code is wrong or has expired');
    });
    this.on('POST /auth/sign-out', () => void (this.sessionValid = false));
    this.on('GET /profile', () => this.profile ?? noProfile);
    this.on('POST /profile', ({ body }) => (this.profile = aProfile(body)));
    this.on(
      'PATCH /profile',
      ({ body }) => (this.profile = aProfile({ ...this.profile, ...body }))
    );
    this.on('DELETE /profile', () => {
      this.profile = null;
      this.sessionValid = false;
    });
    this.on('GET /entitlement', () => this.entitlement);
    this.on('POST /entitlement', ({ body }) =>
      body.receipt === LOCAL_TEST_RECEIPT && this.about.testPurchases
        ? (this.entitlement = anEntitlement('premium'))
        : refuse(400, 'receipt_refused', 'This receipt was not accepted')
    );
    this.on('DELETE /entitlement', () => (this.entitlement = anEntitlement('free')));
    for (const list of ['locations', 'alerts', 'alert-rules', 'rooms']) {
      this.on(`GET /${list}`, () => []);
    }
    this.on('GET /push/inbox', () => ({ alerts: [] }));
    this.on('PUT /push/device', () => {});
    this.onFrame('auth', () =>
      this.sessionValid ? this.emit({ type: 'ready' }) : this.dropSockets(4401)
    );
    this.onFrame('ping', () => this.emit({ type: 'pong' }));
  }

  /** Adds or replaces a route, such as `PATCH /locations/:id`. Its handler may be async. */
  on(pattern: string, handler: Handler): this {
    this.routes.set(pattern, handler);
    return this;
  }

  onFrame(type: string, handler: (frame: Frame) => void): this {
    this.frameHandlers.set(type, handler);
    return this;
  }

  requestsTo(pattern: string): FakeRequest[] {
    return this.requests.filter(({ call }) => matchCall(pattern, call));
  }

  /** Sends a frame to the app. */
  emit(frame: Frame): void {
    this.sockets.forEach(events => events.onText(JSON.stringify(frame)));
  }

  /** As when the system suspends the app: the connections die, and the app is not told. */
  forgetSockets(): void {
    this.sockets.clear();
  }

  dropSockets(code?: number): void {
    [...this.sockets].forEach(events => events.onClose(code));
  }

  readonly adapter: AxiosAdapter = async config => {
    if (!this.reachable) {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    }
    const [path, search] = (config.url ?? '').split('?');
    const reply = await this.answer(config.headers.Authorization === `Bearer ${TEST_TOKEN}`, {
      call: `${config.method?.toUpperCase()} ${path}`,
      params: {},
      query: { ...Object.fromEntries(new URLSearchParams(search)), ...config.params },
      body: JSON.parse(config.data ?? '{}'),
    });
    if (this.losesReplies) {
      throw new AxiosError('timeout', AxiosError.ECONNABORTED, config);
    }
    const [status, body] = reply instanceof Refusal ? [reply.status, reply.body] : [200, reply];
    return { status, statusText: '', headers: {}, config, data: JSON.stringify(body) };
  };

  readonly transport: Transport = events => {
    const soon = (step: () => void) => void Promise.resolve().then(step);
    this.sockets.add(events);
    soon(() => (this.reachable ? events.onOpen() : events.onClose()));
    return {
      send: text => {
        if (!this.sockets.has(events)) {
          return;
        }
        const frame = JSON.parse(text);
        this.frames.push(frame);
        soon(() => this.frameHandlers.get(frame.type)?.(frame));
      },
      close: () => void this.sockets.delete(events),
    };
  };

  private answer(hasToken: boolean, request: FakeRequest): unknown {
    this.requests.push(request);
    const isPublic = /\/(about|auth\/code|auth\/verify)$/.test(request.call);
    if (!isPublic && !(hasToken && this.sessionValid)) {
      return refuse(401, 'unauthorized', 'Sign in first');
    }
    for (const [pattern, handler] of this.routes) {
      const params = matchCall(pattern, request.call);
      if (params) {
        return handler(Object.assign(request, { params }));
      }
    }
    return refuse(404, 'not_found', `No route for ${request.call}`);
  }
}
