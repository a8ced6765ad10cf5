import { hash } from 'node:crypto';
import { brotliCompressSync, constants, gzipSync } from 'node:zlib';
import Negotiator from 'negotiator';

export type Encoding = 'br' | 'gzip' | 'identity';

export interface EncodedReply {
  body: Buffer;
  etag: string;
}

// Higher settings take two to three times as long, to save 1 or 2 KB of 13.
const BROTLI_PARAMS = { [constants.BROTLI_PARAM_QUALITY]: 2, [constants.BROTLI_PARAM_LGWIN]: 16 };

// On this thread, as handing so small a job to another takes about as long as doing it.
const ENCODERS: Record<Encoding, (json: Buffer) => Buffer> = {
  br: json => brotliCompressSync(json, { params: BROTLI_PARAMS }),
  gzip: json => gzipSync(json, { level: 5 }),
  identity: json => json,
};

/** The smallest encoding that an Accept-Encoding header offers. */
export function encodingFor(accepted = ''): Encoding {
  const offered = new Negotiator({ headers: { 'accept-encoding': accepted } }).encodings([
    'br',
    'gzip',
  ]);
  return (['br', 'gzip'] as const).find(encoding => offered.includes(encoding)) ?? 'identity';
}

export function encodeReply(value: unknown, encoding: Encoding): EncodedReply {
  // Copied, because zlib's result is a view that keeps a larger buffer alive.
  const body = Buffer.from(ENCODERS[encoding](Buffer.from(JSON.stringify(value))));
  return { body, etag: `W/"${hash('sha1', body, 'base64url')}"` };
}
