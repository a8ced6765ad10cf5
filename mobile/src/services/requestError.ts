import type { ErrorBody } from '@stargazing/core/schemas';

/** Every failed request. With no `status`, no answer came from our server. */
export class RequestError extends Error {
  readonly code: string;
  readonly details: NonNullable<ErrorBody['details']>;
  readonly retryAfterSeconds: number | undefined;
  readonly status: number | null;

  constructor(status: number | null, body: ErrorBody) {
    super(body.message);
    this.name = 'RequestError';
    this.status = status;
    this.code = body.code;
    this.details = body.details ?? [];
    this.retryAfterSeconds = body.retryAfterSeconds;
  }
}

export const unreachableError = (): RequestError =>
  new RequestError(null, { code: 'unreachable', message: "Can't reach the server" });

export const hasStatus = (error: unknown, status: number | null): error is RequestError =>
  error instanceof RequestError && error.status === status;

export const isUnreachable = (error: unknown): boolean => hasStatus(error, null);

export const describeError = (error: unknown): string =>
  error instanceof RequestError ? error.message : 'Something went wrong. Try again.';
