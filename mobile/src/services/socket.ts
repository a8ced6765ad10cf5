import { z } from 'zod';
import { create } from 'zustand';
import { SERVER_ADDRESS } from '@config/serverAddress';

const FIRST_RETRY_MS = 500;
const LONGEST_RETRY_MS = 30_000;
const ANSWER_TIMEOUT_MS = 8000;
/** How long a connection may be quiet before a ping, and how long the answer may take. */
const USUAL_WATCH = { quietMs: 30_000, answerMs: ANSWER_TIMEOUT_MS };
const CLOSE_WATCH = { quietMs: 4000, answerMs: 4000 };
const TOKEN_REFUSED = 4401;

export interface TransportEvents {
  onOpen(): void;
  onText(text: string): void;
  onClose(code?: number): void;
}

export interface Connection {
  send(text: string): void;
  close(): void;
}

/** Opens a connection. It must raise its events only after it has returned. */
export type Transport = (events: TransportEvents) => Connection;

export type SocketStatus = 'closed' | 'connecting' | 'ready';

const frameSchema = z.looseObject({ type: z.string() });

export type Frame = z.infer<typeof frameSchema>;

const webSocketTransport: Transport = events => {
  const link = new WebSocket(`${SERVER_ADDRESS.replace(/^http/, 'ws')}/ws`);
  link.onopen = events.onOpen;
  link.onmessage = ({ data }) => events.onText(String(data));
  link.onclose = ({ code }) => events.onClose(code);
  return link;
};

function parseFrame(text: string): Frame | undefined {
  try {
    return frameSchema.parse(JSON.parse(text));
  } catch {
    return undefined;
  }
}

export const useSocketStatus = create<SocketStatus>(() => 'closed');

/** The app's one connection to `/ws`. It signs in, and comes back by itself until stopped. */
class ServerSocket {
  transport = webSocketTransport;

  private token: string | null = null;
  private onRefused = () => {};
  private connection: Connection | null = null;
  private timer: ReturnType<typeof setTimeout> | undefined;
  private failures = 0;
  private watch = USUAL_WATCH;
  private readonly listeners = new Set<(frame: Frame) => void>();

  start(token: string, onRefused = () => {}): void {
    this.token = token;
    this.onRefused = onRefused;
    this.reconnect();
  }

  stop(): void {
    this.token = null;
    this.drop();
  }

  /** Replaces the connection at once: one that outlived a change of network may be dead. */
  reconnect(): void {
    this.failures = 0;
    this.connect();
  }

  /** A phone is not told when its connection dies, so it asks, and replaces one that is silent. */
  check(): void {
    if (useSocketStatus.getState() === 'closed') {
      this.reconnect();
    } else if (this.send({ type: 'ping' })) {
      this.after(this.watch.answerMs, () => this.reconnect());
    }
  }

  /** Finds a dead connection within seconds, until the returned function is called. */
  watchClosely(): () => void {
    this.watch = CLOSE_WATCH;
    this.check();
    return () => void (this.watch = USUAL_WATCH);
  }

  /** False if the frame was not sent. Nothing is queued. */
  send(frame: Frame): boolean {
    const ready = useSocketStatus.getState() === 'ready';
    if (ready) {
      this.connection?.send(JSON.stringify(frame));
    }
    return ready;
  }

  /** Hears every frame of a type that fits the schema. Gives a function that stops listening. */
  subscribe<Body>(type: string, schema: z.ZodType<Body>, hear: (body: Body) => void): () => void {
    const listener = (frame: Frame) => {
      const body = frame.type === type ? schema.safeParse(frame) : null;
      if (body?.success) {
        hear(body.data);
      }
    };
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  }

  /** Runs now if the socket is ready, and again each time that it becomes so. */
  onReady(run: () => void): () => void {
    if (useSocketStatus.getState() === 'ready') {
      run();
    }
    return this.subscribe('ready', frameSchema, () => run());
  }

  private connect(): void {
    this.drop();
    const { token } = this;
    if (!token) {
      return;
    }
    const isCurrent = () => this.connection === connection;
    const connection: Connection = this.transport({
      onOpen: () => isCurrent() && connection.send(JSON.stringify({ type: 'auth', token })),
      onText: text => isCurrent() && this.receive(parseFrame(text)),
      onClose: code => {
        if (isCurrent()) {
          this.retryLater();
          if (code === TOKEN_REFUSED) {
            this.onRefused();
          }
        }
      },
    });
    this.connection = connection;
    this.after(ANSWER_TIMEOUT_MS, () => this.retryLater());
    useSocketStatus.setState('connecting', true);
  }

  private receive(frame: Frame | undefined): void {
    if (!frame) {
      return;
    }
    const listeners = [...this.listeners];
    if (frame.type === 'ready') {
      this.failures = 0;
      useSocketStatus.setState('ready', true);
    }
    if (useSocketStatus.getState() === 'ready') {
      this.after(this.watch.quietMs, () => this.check());
    }
    listeners.forEach(listener => listener(frame));
  }

  private retryLater(): void {
    this.drop();
    const wait = Math.min(FIRST_RETRY_MS * 2 ** this.failures++, LONGEST_RETRY_MS);
    // The spread keeps every phone from returning at once after a server restart.
    this.after(wait * (0.5 + Math.random() / 2), () => this.connect());
  }

  private after(delayMs: number, step: () => void): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(step, delayMs);
  }

  private drop(): void {
    const { connection } = this;
    this.connection = null;
    clearTimeout(this.timer);
    connection?.close();
    useSocketStatus.setState('closed', true);
  }
}

export const socket = new ServerSocket();
