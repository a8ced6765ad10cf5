import { distanceKm } from '../geo';
import type { Coordinates, IsoSpan } from '../schemas';
import type { Span } from '../time';
import type { AlertState, AlertWindow, RuleCriteria, UnsentReason } from './schemas';

// Within this distance, a night at the new position is the night that the person has heard of.
const SAME_SKY_KM = 25;

/** What is known about one rule, one place and one night. The span is the announced one. */
export interface AlertRecord extends Span, RuleCriteria {
  night: string;
  peakScore: number;
  exact: IsoSpan | null;
  state: AlertState;
  sentAt: number | null;
  heldUntil: number | null;
  /** Set until the sender confirms. From then on an unconfirmed send counts as failed. */
  retryAt: number | null;
  unsentReason: UnsentReason | null;
  stillExpected: boolean;
  /** What a device may show now; null withdraws the alert from those that have not shown it. */
  latestWindow: AlertWindow | null;
  /** The window that the person expects, while the forecast has nothing like it left. */
  spoiledWindow: AlertWindow | null;
  /** When each follow-up is to go, as the forecast now stands. Devices schedule by these. */
  reminderDueAt: number | null;
  callOffDueAt: number | null;
}

/** What has reached the person. Deliveries write this, and an evaluation only reads it. */
export interface Deliveries {
  wasTold: boolean;
  wasReminded: boolean;
  wasCalledOff: boolean;
}

export const sharesSky = (a: Coordinates, b: Coordinates): boolean =>
  distanceKm(a, b) <= SAME_SKY_KM;

/** A record for a place that its site has left. Nothing more is said about it. */
export function leftBehind(record: AlertRecord): AlertRecord {
  const silenced = {
    ...record,
    heldUntil: null,
    retryAt: null,
    latestWindow: null,
    spoiledWindow: null,
    reminderDueAt: null,
    callOffDueAt: null,
  };
  return record.state === 'held' || record.state === 'failed'
    ? { ...silenced, state: 'expired', unsentReason: 'site-moved' }
    : silenced;
}
