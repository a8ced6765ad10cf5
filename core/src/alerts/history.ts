import type { Formatter } from '../format';
import type { AlertEvent, AlertWindow, UnsentReason } from './schemas';
import { shownSpanOf } from './timing';

type Window = Pick<AlertWindow, 'start' | 'end' | 'exact'>;

export const announcedWindowOf = ({ windowStart, windowEnd, exact }: AlertEvent): Window => ({
  start: windowStart,
  end: windowEnd,
  exact,
});

const expectedSpanOf = (event: AlertEvent) =>
  shownSpanOf(event.outlook ?? announcedWindowOf(event));

/** Whether the site's forecast still has this night to show. */
export const isAhead = (event: AlertEvent, now: number): boolean =>
  !event.isElsewhere && expectedSpanOf(event).end > now;

/** What someone has been or will be told of, soonest first, and then the rest as it was given. */
export function splitByTime(events: readonly AlertEvent[], now: number) {
  const isComing = (event: AlertEvent) =>
    isAhead(event, now) && (event.state === 'sent' || event.outlook !== null);
  return {
    coming: events
      .filter(isComing)
      .sort((a, b) => expectedSpanOf(a).start - expectedSpanOf(b).start),
    past: events.filter(event => !isComing(event)),
  };
}

export const UNSENT_WORDS: Record<UnsentReason, string> = {
  'quiet-hours': 'Lost to quiet hours',
  'rule-off': 'Not sent: rule turned off',
  'rule-changed': 'Not sent: rule changed',
  'forecast-changed': 'Not sent: forecast changed',
  'forecast-stale': 'Not sent: no fresh forecast',
  'site-moved': 'Not sent: you had moved on',
  'too-late': 'Not sent: too little time left',
};

/** How a sent alert reached the person, if it did. */
export function describeDelivery(event: AlertEvent, format: Formatter, now: number): string {
  if (event.seenAt) {
    return `${event.mailedAt ? 'Mailed, and seen' : 'Seen'} ${format.age(event.seenAt, now)}`;
  }
  if (event.mailedAt) {
    return `Mailed ${format.age(event.mailedAt, now)}`;
  }
  return isAhead(event, now) ? 'Not seen yet' : 'Not seen';
}
