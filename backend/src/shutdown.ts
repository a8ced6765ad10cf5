import type { Socket } from 'node:net';
import type { FastifyInstance } from 'fastify';
import pTimeout from 'p-timeout';
import type { Logger } from './observability/logger';

export interface ShutdownStep {
  name: string;
  limitMs: number;
  run(): Promise<unknown>;
}

/** Runs the steps in order. One that fails or overruns does not keep the rest from running. */
export async function shutDown(steps: ShutdownStep[], log: Logger): Promise<void> {
  for (const { name, limitMs, run } of steps) {
    await pTimeout(run(), { milliseconds: limitMs }).catch(err =>
      log.warn({ err, step: name }, 'A shutdown step did not finish')
    );
  }
}

/** Gives the function that stops listening, and resolves once the requests under way are answered. */
export function drainerOf(app: FastifyInstance): () => Promise<void> {
  // Node would wait for a connection that a browser opened ahead of need and never used.
  const connections = new Set<Socket>();
  app.server.on('connection', (socket: Socket) => {
    connections.add(socket);
    socket.once('close', () => connections.delete(socket));
  });

  return async () => {
    const sweep = setInterval(() => {
      app.server.closeIdleConnections();
      const unused = [...connections].filter(socket => socket.bytesRead === 0);
      unused.forEach(socket => socket.destroy());
    }, 50).unref();
    await app.close();
    clearInterval(sweep);
  };
}
