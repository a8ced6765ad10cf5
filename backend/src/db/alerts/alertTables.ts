import type { Generated } from 'kysely';
import type { AlertState, AlertWindow, RuleCriteria, RuleSettings } from '@stargazing/core/alerts';

export interface AlertTables {
  alertRules: RuleSettings & {
    id: Generated<string>;
    locationId: string;
    lastFiredFor: string | null;
    /** When to evaluate again, even with no new forecast. */
    checkAt: string | null;
    /** When the forecast that it was last evaluated on was fetched. */
    checkedForecastAt: string | null;
  };
  /** Core's `AlertRecord`. The criteria and the zone are those of the moment that raised it. */
  alertEvents: RuleCriteria & {
    id: string;
    ruleId: string;
    night: string;
    timezone: string;
    windowStart: string;
    windowEnd: string;
    peakScore: number;
    state: AlertState;
    sentAt: string | null;
    heldUntil: string | null;
    retryAt: string | null;
    stillExpected: boolean;
    latestWindow: AlertWindow | null;
  };
  /** A profile's push tokens: one for each signed-in device, gone when it signs out. */
  pushDevices: { sessionId: string; pushToken: string };
  pushDeliveries: {
    sessionId: string;
    eventId: string;
    /** Written to one of the session's sockets. */
    announced: Generated<boolean>;
    acknowledged: Generated<boolean>;
  };
}
