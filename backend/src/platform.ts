import type { Api } from './api/access';
import type { Clock } from './clock';
import type { Config } from './config';
import type { Db } from './db/database';
import type { EventBus } from './events/bus';
import type { Job } from './jobs/scheduler';
import type { Logger } from './observability/logger';
import type { Entitlements } from './services/entitlements';
import type { People } from './services/people';
import type { Sessions } from './services/sessions';
import type { Gateway } from './websocket/gateway';

export interface Foundation {
  config: Config;
  clock: Clock;
  log: Logger;
  db: Db;
  bus: EventBus;
}

/** What every feature is built from. */
export interface Platform extends Foundation {
  sessions: Sessions;
  entitlements: Entitlements;
  people: People;
  sockets: Gateway;
}

/** What a feature adds to the server. */
export interface Feature {
  /** Only a signed-in person with a profile reaches these, as `request.person`. */
  routes?(api: Api): void;
  jobs?: Job[];
  /** Fields for `GET /health`. */
  health?(): object | Promise<object>;
  /** Ends background work, after requests have drained and before the database closes. */
  stop?(): unknown;
}
