import type { Socket } from 'node:net';
import type { FastifyInstance } from 'fastify';
import type { Logger } from './observability/logger';

export interface ShutdownStep {
  name: string;
  limitMs: number;
  run(): Promise<unknown>;
}

/** Runs the steps in order. One that fails or overruns does not keep the rest from running. */
export async function shutDown(steps: ShutdownStep[], log: Logger): Promise<void> {
  for (const { name, limitMs, run } of steps) {
    let timer: NodeJS.Timeout | undefined;
    const overrun = new Promise((_resolve, reject) => {
      timer = setTimeout(() => reject(new Error(`Not done after ${limitMs} ms`)), limitMs);
    });
    await Promise.race([run(), overrun]).catch(err =>
      log.warn({ err, step: name }, 'A shutdown step did not finish')
    );
    clearTimeout(timer);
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
      connections.forEach(socket => socket.bytesRead === 0 && socket.destroy());
    }, 50).unref();
    await app.close();
    clearInterval(sweep);
  };
}
