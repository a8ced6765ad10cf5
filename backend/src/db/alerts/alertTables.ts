import type { Generated } from 'kysely';
import type { AlertRecord, NoticeKind, RuleSettings } from '@stargazing/core/alerts';
import type { Coordinates } from '@stargazing/core/schemas';

type RecordMoment = 'sentAt' | 'heldUntil' | 'retryAt' | 'reminderDueAt' | 'callOffDueAt';

/** Core's `AlertRecord`. The criteria and the place are those of the moment that raised it. */
export type StoredEvent = Omit<AlertRecord, 'start' | 'end' | RecordMoment> &
  Record<RecordMoment, string | null> &
  Coordinates & {
    id: string;
    ruleId: string;
    timezone: string;
    windowStart: string;
    windowEnd: string;
  };

export interface AlertTables {
  alertRules: RuleSettings & {
    id: Generated<string>;
    locationId: string;
    lastFiredFor: string | null;
    /** When to evaluate again, even with no new forecast. */
    checkAt: string | null;
    /** When the forecast that it was last evaluated on was fetched. */
    checkedForecastAt: string | null;
    /** Set from a save until the rule has been evaluated on a forecast. */
    savedAt: string | null;
  };
  /** Evaluations write the `StoredEvent`, and deliveries the rest. */
  alertEvents: StoredEvent & Record<'seenAt' | 'remindedAt' | 'calledOffAt', string | null>;
  /** A profile's push tokens: one for each signed-in device, gone when it signs out. */
  pushDevices: { sessionId: string; pushToken: string };
  pushDeliveries: {
    sessionId: string;
    eventId: string;
    kind: NoticeKind;
    /** Written to one of the session's sockets. */
    announced: Generated<boolean>;
    acknowledged: Generated<boolean>;
  };
  alertMails: {
    eventId: string;
    kind: NoticeKind;
    profileId: string;
    /** When to look at it next; null once it is mailed or given up. */
    dueAt: string | null;
    mailedAt: string | null;
  };
  unsubscribeTokens: { profileId: string; token: Generated<string> };
}
