import type { Clock } from '../clock';
import type { Config } from '../config';
import type { Db } from '../db/database';
import type { EventBus } from '../events/bus';
import type { Logger } from '../observability/logger';

/** What every service is given. */
export interface Foundation {
  config: Config;
  clock: Clock;
  log: Logger;
  db: Db;
  bus: EventBus;
}
