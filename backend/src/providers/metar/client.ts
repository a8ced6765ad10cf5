import { text } from 'node:stream/consumers';
import { createGunzip } from 'node:zlib';
import { download, limitedTo } from '../download';
import { ProviderError } from '../providerError';
import type { StationProvider } from '../types';
import { readCache } from './readCache';

export interface StationFeedOptions {
  url: string;
  timeoutMs?: number;
  signal?: AbortSignal;
}

export const REPORTS_PATH = '/data/cache/metars.cache.xml.gz';
export const NAMES_PATH = '/data/cache/stations.cache.json.gz';

const DEFAULT_TIMEOUT_MS = 30_000;
// Each real file is about 0.35 MB, and 2 to 4 MB unpacked.
const MAX_DOWNLOAD_BYTES = 10_000_000;
const MAX_REPORTS_BYTES = 64_000_000;
const MAX_NAMES_BYTES = 32_000_000;
const MAX_NAME_LENGTH = 80;

async function* decoded(chunks: AsyncIterable<Uint8Array>) {
  const decoder = new TextDecoder();
  for await (const chunk of chunks) {
    yield decoder.decode(chunk, { stream: true });
  }
}

function readNames(json: string): Map<string, string> {
  const names = new Map<string, string>();
  for (const entry of JSON.parse(json) as ({ id?: unknown; site?: unknown } | null)[]) {
    if (typeof entry?.id === 'string' && typeof entry.site === 'string') {
      const name = entry.site.slice(0, MAX_NAME_LENGTH).replace(/[\s\p{C}]+/gu, ' ');
      names.set(entry.id, name.trim());
    }
  }
  if (names.size === 0) {
    throw new ProviderError('malformed', 'The station list is empty');
  }
  return names;
}

export function createStationFeed(options: StationFeedOptions): StationProvider {
  const { signal, timeoutMs = DEFAULT_TIMEOUT_MS } = options;

  /** zlib hands over small chunks from its own thread, so requests are served in between. */
  async function unpack<T>(
    path: string,
    maxBytes: number,
    read: (chunks: AsyncIterable<string>) => Promise<T>
  ): Promise<T> {
    const url = new URL(options.url + path);
    const limits = { timeoutMs, maxBytes: MAX_DOWNLOAD_BYTES, signal };
    const { status, body } = await download(url, limits);
    if (status !== 200) {
      throw new ProviderError('unreachable', `The station feed answered ${status}`);
    }
    try {
      return await read(decoded(limitedTo(createGunzip().end(body), maxBytes)));
    } catch (error) {
      throw error instanceof ProviderError
        ? error
        : new ProviderError('malformed', 'The station file is damaged');
    }
  }

  return {
    observations: now => unpack(REPORTS_PATH, MAX_REPORTS_BYTES, chunks => readCache(chunks, now)),
    names: () => unpack(NAMES_PATH, MAX_NAMES_BYTES, async chunks => readNames(await text(chunks))),
  };
}
