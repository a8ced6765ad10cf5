import type { core } from 'zod';
import type { ErrorBody } from '@stargazing/core/schemas';

type Extras = Pick<ErrorBody, 'details' | 'retryAfterSeconds'>;

/** A refusal that the caller may read: an HTTP reply, or an `error` frame on the socket. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly extras: Extras = {}
  ) {
    super(message);
  }

  get body(): ErrorBody {
    return { code: this.code, message: this.message, ...this.extras };
  }
}

/** Stops start-up with one line that the operator can act on. */
export class StartupError extends Error {}

/** Also the answer for what belongs to someone else, so that ids reveal nothing. */
export const notFound = (what: string) => new ApiError(404, 'not_found', `${what} was not found`);

export const signInRequired = () => new ApiError(401, 'unauthorized', 'Sign in to continue');

export const profileRequired = (status: 403 | 404) =>
  new ApiError(status, 'profile_required', 'Choose a display name to finish signing in');

export const rateLimited = (message: string, waitMs: number) =>
  new ApiError(429, 'rate_limited', message, {
    retryAfterSeconds: Math.max(1, Math.ceil(waitMs / 1000)),
  });

const STOCK_MESSAGE = /^(Invalid|Too (small|big)|Unrecognized)/;

export function invalidInput(issues: readonly Pick<core.$ZodIssue, 'path' | 'message'>[]) {
  const details = issues.map(({ path, message }) => {
    const field = path.join('.') || 'body';
    // Our schemas' messages name their field in words; zod's stock ones do not.
    return { field, message: STOCK_MESSAGE.test(message) ? `${field}: ${message}` : message };
  });
  const message = [...new Set(details.map(detail => detail.message))].join('. ');
  return new ApiError(400, 'invalid_input', message, { details });
}

const FOREIGN_KEY_VIOLATION = '23503';
// A lost connection, a full disk, a timeout, a lock that was not granted, or a network fault.
const DATABASE_AWAY = /^(08|53|57)\w{3}$|^55P03$|^E(CONN\w+|PIPE|TIMEDOUT|NOTFOUND|AI_AGAIN)$/;
const CONNECTION_LOST = /Connection terminated|not queryable|when trying to connect|read timeout/;

/** What the caller is told about anything thrown. An unexpected error's text stays in the log. */
export function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) {
    return error;
  }
  const { code = '', message = '' } = error as { code?: string; message?: string };
  if (code === FOREIGN_KEY_VIOLATION) {
    return new ApiError(404, 'not_found', 'That has just been deleted');
  }
  if (DATABASE_AWAY.test(code) || CONNECTION_LOST.test(message)) {
    return new ApiError(503, 'unavailable', 'The server is busy. Try again in a moment');
  }
  return new ApiError(500, 'internal', 'Something went wrong on the server. Try again');
}
