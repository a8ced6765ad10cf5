import { ProviderError } from './providerError';

export interface DownloadLimits {
  timeoutMs: number;
  maxBytes: number;
  /** Aborts the download when the backend shuts down. */
  signal?: AbortSignal;
}

const USER_AGENT = 'stargazing-forecast';

export async function* limitedTo(chunks: AsyncIterable<Uint8Array>, maxBytes: number) {
  let bytes = 0;
  for await (const chunk of chunks) {
    bytes += chunk.length;
    if (bytes > maxBytes) {
      throw new ProviderError('malformed', `The reply is larger than ${maxBytes} bytes`);
    }
    yield chunk;
  }
}

/** Reads a whole reply, of any status, within a time and a size. */
export async function download(
  url: URL,
  { timeoutMs, maxBytes, signal }: DownloadLimits
): Promise<{ status: number; body: Buffer }> {
  // Node 20's AbortSignal.any leaks on a long-lived signal and can drop a timeout signal.
  const controller = new AbortController();
  const abort = () => controller.abort();
  const timer = setTimeout(abort, timeoutMs);
  signal?.addEventListener('abort', abort);
  try {
    signal?.throwIfAborted();
    const response = await fetch(url, {
      headers: { 'user-agent': USER_AGENT },
      signal: controller.signal,
    });
    const chunks: Uint8Array[] = [];
    if (response.body) {
      for await (const chunk of limitedTo(response.body, maxBytes)) {
        chunks.push(chunk);
      }
    }
    return { status: response.status, body: Buffer.concat(chunks) };
  } catch (error) {
    if (error instanceof ProviderError) {
      throw error;
    }
    const cause = (error as { cause?: { code?: string } }).cause?.code ?? 'no connection';
    throw new ProviderError(
      'unreachable',
      controller.signal.aborted ? `No reply within ${timeoutMs} ms` : `No reply (${cause})`
    );
  } finally {
    clearTimeout(timer);
    signal?.removeEventListener('abort', abort);
  }
}
