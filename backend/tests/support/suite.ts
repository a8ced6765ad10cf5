import { afterAll, onTestFinished } from 'vitest';
import { startTestServer, type TestServerOptions } from './server';

/** One server for all of a file's tests. Await it at the top of the file. */
export async function serverForFile(options?: TestServerOptions) {
  const server = await startTestServer(options);
  afterAll(server.stop);
  return server;
}

/** A server that stops when the current test ends. */
export async function serverForTest(options?: TestServerOptions) {
  const server = await startTestServer(options);
  onTestFinished(server.stop);
  return server;
}

/** How many replies had each status. */
export function countStatuses(replies: { status: number }[]): Record<number, number> {
  const counts: Record<number, number> = {};
  for (const { status } of replies) {
    counts[status] = (counts[status] ?? 0) + 1;
  }
  return counts;
}

export const atOnce = <T>(count: number, call: (index: number) => Promise<T>): Promise<T[]> =>
  Promise.all(Array.from({ length: count }, (_, index) => call(index)));
