import type { WebSocket } from 'ws';
import type { OutgoingFrame } from '../services/sockets';

export const SOCKET_LIMITS = {
  frameBytes: 16 * 1024,
  /** A frame between the two sizes is answered with an error. A larger one closes the socket unread. */
  readableBytes: 256 * 1024,
  framesPerWindow: 100,
  /** Over all of a person's sockets on one backend, closed ones included. */
  framesPerPerson: 200,
  socketsPerPerson: 20,
  windowMs: 10_000,
  backlogBytes: 1024 * 1024,
  authMs: 10_000,
  pingMs: 30_000,
  idleMs: 90_000,
};

export type SocketLimits = typeof SOCKET_LIMITS;

/** Only `unauthorized` means that the token is no good. After the others, a client reconnects. */
export const CLOSE_CODES = {
  shutdown: 1001,
  flooding: 1008,
  catchUp: 1012,
  unavailable: 1013,
  unauthorized: 4401,
  profileRequired: 4403,
  authTimeout: 4408,
};

export const encodeFrame = <Frame extends { type: string }>(frame: Frame): Buffer =>
  Buffer.from(JSON.stringify(frame));

export interface Link {
  /** False if the socket is closed, or so far behind that it has now been dropped. */
  send<Frame extends OutgoingFrame>(frame: Frame): boolean;
  close(reason: keyof typeof CLOSE_CODES): void;
  isOpen(): boolean;
}

/** Keeps one socket within its limits, and hands its frames over one at a time, in order. */
export function openLink(
  socket: WebSocket,
  limits: SocketLimits,
  onFrame: (text: string, overLimitMs: number) => Promise<void>
): Link & { drained(): Promise<void> } {
  // Limits on traffic go by real time, not by the injected clock.
  let heardAt = performance.now();
  let window = { endsAt: 0, frames: 0 };
  let waiting = 0;
  let queue = Promise.resolve();

  const isOpen = () => socket.readyState === socket.OPEN;
  const close: Link['close'] = reason => socket.close(CLOSE_CODES[reason], reason);

  const heartbeat = setInterval(() => {
    if (performance.now() - heardAt > limits.idleMs) {
      socket.terminate();
    } else {
      socket.ping();
    }
  }, limits.pingMs);
  socket.on('pong', () => (heardAt = performance.now()));
  socket.on('close', () => clearInterval(heartbeat));

  socket.on('message', data => {
    heardAt = performance.now();
    if (heardAt >= window.endsAt) {
      window = { endsAt: heardAt + limits.windowMs, frames: 0 };
    }
    window.frames += 1;
    if (!isOpen() || Math.max(window.frames, waiting) > 2 * limits.framesPerWindow) {
      close('flooding');
      return;
    }
    const overLimitMs = window.frames > limits.framesPerWindow ? window.endsAt - heardAt : 0;
    waiting += 1;
    queue = queue.then(() => onFrame(String(data), overLimitMs)).finally(() => (waiting -= 1));
  });

  return {
    isOpen,
    close,
    drained: () => queue,
    send(frame) {
      if (socket.bufferedAmount > limits.backlogBytes) {
        socket.terminate();
      }
      if (!isOpen()) {
        return false;
      }
      socket.send(Buffer.isBuffer(frame) ? frame : JSON.stringify(frame), { binary: false });
      return true;
    },
  };
}
