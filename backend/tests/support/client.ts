import { randomUUID } from 'node:crypto';
import { LOCAL_TEST_RECEIPT } from '@stargazing/core/schemas';
import type { Location, NewLocation, NewProfile, Profile } from '@stargazing/core/schemas';
import { connectSocket, type Json } from './socket';

export interface Reply {
  status: number;
  headers: Headers;
  body: Json;
}

/** A running backend, in this process or another. */
export interface Reachable {
  readonly url: string;
  codeFor(email: string): string | Promise<string>;
}

export const BERLIN = { name: 'Berlin', lat: 52.52, lon: 13.41 };

export function httpClient(server: Pick<Reachable, 'url'>, token?: string, headers = {}) {
  const call =
    (method: string) =>
    async (path: string, body?: unknown): Promise<Reply> => {
      const response = await fetch(server.url + path, {
        method,
        headers: {
          ...headers,
          ...(token && { authorization: `Bearer ${token}` }),
          ...(body !== undefined && { 'content-type': 'application/json' }),
        },
        body: JSON.stringify(body),
      });
      const text = await response.text();
      return { status: response.status, headers: response.headers, body: text && JSON.parse(text) };
    };
  const [get, post, put, patch] = [call('GET'), call('POST'), call('PUT'), call('PATCH')];
  return { get, post, put, patch, delete: call('DELETE') };
}

/** A request as a proxy passes it on, from a caller at `address`. */
export const postFrom = (
  server: Pick<Reachable, 'url'>,
  address: string,
  path: string,
  body: unknown
) => httpClient(server, undefined, { 'x-forwarded-for': address }).post(path, body);

/** The body of a reply that must have succeeded. */
export async function bodyOf(request: Promise<Reply>): Promise<Json> {
  const { status, body } = await request;
  if (status >= 300) {
    throw new Error(`The server answered ${status}: ${JSON.stringify(body)}`);
  }
  return body;
}

export const newEmail = () => `${randomUUID()}@example.org`;

/** Signs in by code, without making a profile. */
export async function openSession(server: Reachable, email: string) {
  const http = httpClient(server);
  await bodyOf(http.post('/auth/code', { email }));
  return bodyOf(http.post('/auth/verify', { email, code: await server.codeFor(email) }));
}

function userAt(server: Pick<Reachable, 'url'>, token: string, profile: Profile) {
  const http = httpClient(server, token);
  return {
    ...http,
    token,
    profile,
    id: profile.id,
    email: profile.email,
    addSite: (site: Partial<NewLocation> = {}): Promise<Location> =>
      bodyOf(http.post('/locations', { ...BERLIN, ...site })),
    buyPremium: () => bodyOf(http.post('/entitlement', { receipt: LOCAL_TEST_RECEIPT })),
    /** A socket that is authenticated and ready. */
    async openSocket() {
      const socket = await connectSocket(server.url);
      socket.send({ type: 'auth', token });
      await socket.next('ready');
      return socket;
    },
  };
}

export type SignInOptions = Partial<NewProfile> & { email?: string; premium?: boolean };

/** A new person, or with a known `email` another device of theirs. */
export async function signIn(server: Reachable, options: SignInOptions = {}) {
  const { email = newEmail(), premium = false, ...details } = options;
  const { token, profile: existing } = await openSession(server, email);
  const wanted = { displayName: 'Ana Lima', timezone: 'Europe/Berlin', ...details };
  const profile = existing ?? (await bodyOf(httpClient(server, token).post('/profile', wanted)));
  const user = userAt(server, token, profile);
  if (premium) {
    await user.buyPremium();
  }
  /** `via` gives the same session, talking to another backend. */
  return { ...user, via: (other: Pick<Reachable, 'url'>) => userAt(other, token, profile) };
}

export type TestUser = Awaited<ReturnType<typeof signIn>>;

export function printedCode(output: string, email: string): string | undefined {
  const prefix = `Sign-in code for ${email.trim().toLowerCase()}: `;
  const start = output.lastIndexOf(prefix);
  return start < 0 ? undefined : output.slice(start + prefix.length, start + prefix.length + 6);
}
