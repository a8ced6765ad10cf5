import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { ApiError, invalidInput, notFound, toApiError } from '../errors';
import type { Logger } from '../observability/logger';

export const BODY_LIMIT_BYTES = 16 * 1024;

const UNREADABLE: Record<number, [code: string, message: string]> = {
  400: ['invalid_input', 'The request is malformed. A body must be valid JSON'],
  413: ['too_large', `The body must be at most ${BODY_LIMIT_BYTES / 1024} KB`],
  415: ['unsupported_type', 'The body must be sent as application/json'],
};

function refusalFor(error: FastifyError): ApiError {
  const { validation, validationContext, statusCode = 500, code } = error;
  const isBadPath = code === 'FST_ERR_BAD_URL' || code === 'FST_ERR_MAX_PARAM_LENGTH';
  if (validationContext === 'params' || isBadPath) {
    return notFound('That');
  }
  if (validation) {
    return invalidInput(
      validation.map(({ instancePath, message = 'Invalid input' }) => ({
        path: instancePath.split('/').filter(Boolean),
        message,
      }))
    );
  }
  if (statusCode < 500) {
    const reason = UNREADABLE[statusCode] ?? ['refused', 'The request cannot be served'];
    return new ApiError(statusCode, ...reason);
  }
  return toApiError(error);
}

export const errorReplier =
  (log: Logger) => (error: FastifyError, request: FastifyRequest, reply: FastifyReply) => {
    const refusal = error instanceof ApiError ? error : refusalFor(error);
    if (refusal.status >= 500 && refusal !== error) {
      const { id: requestId, method, routeOptions } = request;
      log.error({ err: error, requestId, method, route: routeOptions.url }, 'A request failed');
    }
    if (refusal.extras.retryAfterSeconds) {
      reply.header('retry-after', refusal.extras.retryAfterSeconds);
    }
    reply.code(refusal.status).send({ ...refusal.body, requestId: request.id });
  };
