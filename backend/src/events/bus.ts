import type { Logger } from '../observability/logger';

export interface Topic<Payload> {
  name: string;
  /** Carries the type only. */
  payload?: Payload;
}

export const defineTopic = <Payload>(name: string): Topic<Payload> => ({ name });

type Subscriber<Payload> = (payload: Payload, origin: { local: boolean }) => unknown;

/** Tells every backend on the database about a change. Events are hints: the database is the record. */
export interface EventBus {
  /**
   * Call after the commit, never inside a transaction. This backend's subscribers are called
   * before it returns, and it never rejects. The payload is JSON of under 7,800 bytes.
   */
  publish<Payload>(topic: Topic<Payload>, payload: Payload): Promise<void>;
  subscribe<Payload>(topic: Topic<Payload>, subscriber: Subscriber<Payload>): void;
  /** Called when the link to the other backends is back after a break that may have lost events. */
  onGap(listener: () => unknown): void;
  close(): Promise<void>;
}

export interface LocalBus extends EventBus {
  receive(name: string, payload: unknown): void;
  reportGap(): void;
}

/** The whole bus for a single backend, and the near end of a shared one. */
export function createLocalBus(log: Logger): LocalBus {
  const subscribers = new Map<string, Subscriber<never>[]>();
  const gapListeners: (() => unknown)[] = [];

  async function isolated(topic: string, call: () => unknown) {
    try {
      await call();
    } catch (err) {
      log.error({ err, topic }, 'An event subscriber failed');
    }
  }

  function deliver(name: string, payload: unknown, local: boolean) {
    for (const subscriber of subscribers.get(name) ?? []) {
      void isolated(name, () => subscriber(payload as never, { local }));
    }
  }

  return {
    publish: async (topic, payload) => deliver(topic.name, payload, true),
    subscribe(topic, subscriber) {
      subscribers.set(topic.name, [...(subscribers.get(topic.name) ?? []), subscriber]);
    },
    onGap: listener => void gapListeners.push(listener),
    receive: (name, payload) => deliver(name, payload, false),
    reportGap: () => gapListeners.forEach(listener => void isolated('gap', listener)),
    close: async () => subscribers.clear(),
  };
}
