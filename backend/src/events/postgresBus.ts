import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import pg from 'pg';
import { z } from 'zod';
import { connectionTo, type Db } from '../db/database';
import type { Logger } from '../observability/logger';
import { createLocalBus, type EventBus } from './bus';

const CHANNEL = 'stargazing_events';
const RETRY_MS = 500;
const GAP = 'gap';

const noticeSchema = z.object({ sender: z.string(), name: z.string(), payload: z.unknown() });

/** Shares events between backends through LISTEN/NOTIFY. */
export async function connectPostgresBus(url: string, db: Db, log: Logger): Promise<EventBus> {
  const local = createLocalBus(log);
  const self = randomUUID();
  let listener: pg.Client | undefined;
  let owesGapNotice = false;
  let closed = false;

  function hear(text = '') {
    try {
      const { sender, name, payload } = noticeSchema.parse(JSON.parse(text));
      if (sender === self) {
        return;
      }
      if (name === GAP) {
        local.reportGap();
      } else {
        local.receive(name, payload);
      }
    } catch {
      log.warn('Ignored a database notification that is not an event');
    }
  }

  async function listen() {
    const client = new pg.Client(connectionTo(url));
    client.on('error', err => log.warn({ err }, 'The link to other backends was lost'));
    client.on('notification', notice => hear(notice.payload));
    try {
      await client.connect();
      await client.query(`listen ${CHANNEL}`);
    } catch (error) {
      await client.end();
      throw error;
    }
    client.once('end', () => (listener = undefined));
    listener = client;
  }

  const notify = (name: string, payload: unknown) =>
    sql`select pg_notify(${CHANNEL}, ${JSON.stringify({ sender: self, name, payload })})`.execute(
      db
    );

  async function reconnect() {
    if (!listener) {
      await listen();
      log.info('The link to other backends is back');
      local.reportGap();
    }
    if (owesGapNotice) {
      await notify(GAP, null);
      owesGapNotice = false;
    }
  }

  await listen();
  let reconnecting: Promise<void> | undefined;
  const timer = setInterval(() => {
    reconnecting ??= reconnect()
      .catch(err => log.debug({ err }, 'The database is still away'))
      .finally(() => (reconnecting = undefined));
  }, RETRY_MS);

  return {
    subscribe: local.subscribe,
    onGap: local.onGap,
    async publish(topic, payload) {
      void local.publish(topic, payload);
      if (!closed) {
        await notify(topic.name, payload).catch(err => {
          owesGapNotice = true;
          log.warn({ err, topic: topic.name }, 'Other backends missed an event');
        });
      }
    },
    async close() {
      closed = true;
      clearInterval(timer);
      await reconnecting;
      await listener?.end();
      await local.close();
    },
  };
}
