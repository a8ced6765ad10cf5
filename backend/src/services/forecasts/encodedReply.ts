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

// Higher settings cost several times as much for a few percent.
const ENCODERS: Record<Encoding, (json: string) => Promise<Buffer>> = {
  br: json => brotli(json, { params: { [constants.BROTLI_PARAM_QUALITY]: 5 } }),
  gzip: json => gzipped(json, { level: 9 }),
  identity: async json => Buffer.from(json),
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
  const json = JSON.stringify(value);
  return {
    // Copied, because zlib's result is a view that keeps a larger buffer alive.
    body: Buffer.from(await ENCODERS[encoding](json)),
    etag: `W/"${createHash('sha1').update(json).digest('base64url')}"`,
  };
}
