import { createHash } from 'node:crypto';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import Negotiator from 'negotiator';

export type Encoding = 'br' | 'gzip' | 'identity';

export interface EncodedReply {
  body: Buffer;
  etag: string;
}

const [brotli, gzipped] = [promisify(brotliCompress), promisify(gzip)];

// Higher settings take two to three times as long, to save 1 or 2 KB of 13.
const BROTLI_PARAMS = { [constants.BROTLI_PARAM_QUALITY]: 2, [constants.BROTLI_PARAM_LGWIN]: 18 };
const ENCODERS: Record<Encoding, (json: Buffer) => Promise<Buffer>> = {
  br: json => brotli(json, { params: BROTLI_PARAMS }),
  gzip: json => gzipped(json, { level: 6 }),
  identity: async json => json,
};

/** The smallest encoding that an Accept-Encoding header offers. */
export function encodingFor(accepted = ''): Encoding {
  const offered = new Negotiator({ headers: { 'accept-encoding': accepted } }).encodings([
    'br',
    'gzip',
  ]);
  return (['br', 'gzip'] as const).find(encoding => offered.includes(encoding)) ?? 'identity';
}

export async function encodeReply(value: unknown, encoding: Encoding): Promise<EncodedReply> {
  const json = Buffer.from(JSON.stringify(value));
  const encoded = ENCODERS[encoding](json);
  const etag = `W/"${createHash('sha1').update(json).digest('base64url')}"`;
  // Copied, because zlib's result is a view that keeps a larger buffer alive.
  return { body: Buffer.from(await encoded), etag };
}
