import { pino, type DestinationStream, type Logger } from 'pino';
import type { Config } from '../config';

export type { Logger };

/** Drops what errors tend to quote: email addresses, and query strings with coordinates or keys. */
const mask = (text: string) =>
  text.replace(/[^\s<>"'(/]+@[^\s<>"')/]+/g, '[email]').replace(/\?[\w%]+=\S*/g, '?[query]');

// Only these fields: a PostgreSQL error's `detail` holds the row, and a mail error its recipients.
function describeError(error: unknown): object {
  if (!(error instanceof Error)) {
    return { message: mask(String(error)) };
  }
  return {
    type: error.name,
    code: 'code' in error ? error.code : undefined,
    message: mask(error.message),
    stack: error.stack
      ?.split('\n')
      .filter(line => line.startsWith('    at '))
      .join('\n'),
    cause: error.cause === undefined ? undefined : describeError(error.cause),
  };
}

export const createLogger = (level: Config['logLevel'], output: DestinationStream): Logger =>
  pino(
    {
      level,
      base: null,
      timestamp: pino.stdTimeFunctions.isoTime,
      formatters: { level: label => ({ level: label }) },
      serializers: { err: describeError },
      redact: ['email', 'token', 'lat', 'lon'].flatMap(key => [key, `*.${key}`]),
    },
    output
  );
