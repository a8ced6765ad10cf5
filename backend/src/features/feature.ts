import type { Api } from '../api/access';
import type { Output } from '../email/codeSender';
import type { Mailer } from '../email/mailer';
import type { Job } from '../jobs/scheduler';
import type { People } from '../services/accounts/people';
import type { Sessions } from '../services/accounts/sessions';
import type { Foundation } from '../services/foundation';
import type { Entitlements } from '../services/premium/entitlements';
import type { Gateway } from '../websocket/gateway';

/** What every feature is built from. */
export interface Platform extends Foundation {
  sessions: Sessions;
  entitlements: Entitlements;
  people: People;
  sockets: Gateway;
  /** Undefined in local mode. */
  mailer: Mailer | undefined;
  /** Where local mode prints what would be mailed. */
  terminal: Output;
  /** The address that the server listens on. A browser is signed in at this one only. */
  ownUrl(): string;
}

/** What a feature adds to the server. */
export interface Feature {
  /** Only a signed-in person with a profile reaches these, as `request.person`. */
  routes?(api: Api): void;
  /** Anyone reaches these, unless they narrow their audience with `routesFor`. */
  publicRoutes?(api: Api): void;
  jobs?: Job[];
  /** Fields for `GET /health`. */
  health?(): object | Promise<object>;
  /** Ends background work, after requests have drained and before the database closes. */
  stop?(): unknown;
}
