import { hash } from 'node:crypto';
import { promisify } from 'node:util';
import { brotliCompress, brotliCompressSync, constants, gzip, gzipSync } from 'node:zlib';
import Negotiator from 'negotiator';

export type Encoding = 'br' | 'gzip' | 'identity';

export interface EncodedReply {
  body: Buffer;
  etag: string;
}

// Higher settings take two to three times as long, to save about 1 KB.
const SETTINGS = {
  level: 5,
  params: { [constants.BROTLI_PARAM_QUALITY]: 2, [constants.BROTLI_PARAM_LGWIN]: 16 },
};

const ON_THIS_THREAD = { br: brotliCompressSync, gzip: gzipSync };
const ON_ANOTHER_THREAD = { br: promisify(brotliCompress), gzip: promisify(gzip) };

/** The smallest encoding that an Accept-Encoding header offers. */
export function encodingFor(accepted = ''): Encoding {
  const offered = new Negotiator({ headers: { 'accept-encoding': accepted } }).encodings([
    'br',
    'gzip',
  ]);
  return (['br', 'gzip'] as const).find(encoding => offered.includes(encoding)) ?? 'identity';
}

/** Handing the work to another thread delays this reply, and lets the next one start sooner. */
export async function encodeReply(
  value: unknown,
  encoding: Encoding,
  { othersAreWaiting = false } = {}
): Promise<EncodedReply> {
  const json = Buffer.from(JSON.stringify(value));
  const compressors = othersAreWaiting ? ON_ANOTHER_THREAD : ON_THIS_THREAD;
  // Copied, because zlib's result is a view that keeps a larger buffer alive.
  const body =
    encoding === 'identity' ? json : Buffer.from(await compressors[encoding](json, SETTINGS));
  return { body, etag: `W/"${hash('sha1', body, 'base64url')}"` };
}
