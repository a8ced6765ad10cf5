import { once } from 'node:events';
import { WebSocket } from 'ws';

// eslint-disable-next-line @typescript-eslint/no-explicit-any -- tests assert the shapes themselves
export type Json = any;

const WAIT_MS = 30_000;

/** A socket that has sent nothing yet. */
export async function connectSocket(baseUrl: string, options?: WebSocket.ClientOptions) {
  const raw = new WebSocket(`${baseUrl.replace('http', 'ws')}/ws`, options);
  const frames: Json[] = [];
  const unread: Json[] = [];
  raw.on('message', data => {
    const frame = JSON.parse(String(data));
    frames.push(frame);
    unread.push(frame);
  });
  raw.on('error', () => {});
  const closed = new Promise<number>(resolve => raw.once('close', resolve));
  await once(raw, 'open');

  const send = (frame: unknown) =>
    raw.send(typeof frame === 'string' ? frame : JSON.stringify(frame));

  /** Takes the earliest frame of a type that no call has taken yet, waiting for it if need be. */
  async function next(type: string, matches = (_frame: Json) => true): Promise<Json> {
    const signal = AbortSignal.timeout(WAIT_MS);
    for (;;) {
      const index = unread.findIndex(frame => frame.type === type && matches(frame));
      if (index >= 0) {
        return unread.splice(index, 1)[0];
      }
      await once(raw, 'message', { signal }).catch(() => {
        throw new Error(`No ${type} frame came. Unread: ${JSON.stringify(unread)}`);
      });
    }
  }

  return {
    raw,
    /** Every frame received so far. */
    frames,
    /** Resolves with the close code. */
    closed,
    send,
    next,
    /** Resolves once the server has handled every frame sent so far. */
    async settle() {
      send({ type: 'ping' });
      await next('pong');
    },
    async close() {
      raw.close();
      await closed;
    },
  };
}

export type TestSocket = Awaited<ReturnType<typeof connectSocket>>;
