import type { AlertInbox, AlertReceipts } from '@stargazing/core/alerts';
import { toIso } from '@stargazing/core/time';
import { confirmSent, listEventsById, markSeen, type NoticeRef } from '../../db/alerts/alertEvents';
import { markRulesDue } from '../../db/alerts/alertRules';
import { markDelivered, type Device } from '../../db/alerts/pushDeliveries';
import type { Foundation } from '../foundation';
import { isWaitingFor, readOpenNotices } from './notices';

/** What a device collects, and its receipts. */
export function createInbox({ db, clock }: Foundation) {
  return {
    async collect({ profileId, sessionId }: Device): Promise<AlertInbox> {
      const { events, notices } = await readOpenNotices(db, profileId, clock.now());
      const waiting = notices.filter(each => isWaitingFor(sessionId, each)).map(each => each.alert);
      return {
        alerts: waiting.filter(alert => alert.kind === 'alert'),
        followUps: waiting.filter(alert => alert.kind !== 'alert'),
        standing: events
          .filter(event => event.state === 'sent' || event.latestWindow)
          .map(({ id, latestWindow, spoiledWindow }) => ({
            id,
            window: latestWindow,
            isOff: spoiledWindow !== null,
          })),
      };
    },

    async acknowledge({ profileId, sessionId }: Device, receipts: AlertReceipts): Promise<void> {
      const { ids, reminderIds, calledOffIds } = receipts;
      const now = toIso(clock.now());
      const events = await listEventsById(db, profileId, [...ids, ...reminderIds, ...calledOffIds]);
      const among = (given: string[]) =>
        events.filter(event => given.some(id => id.toLowerCase() === event.id));
      const shown: NoticeRef[] = [
        ...among(ids).map(({ id }) => ({ id, kind: 'alert' as const })),
        ...among(reminderIds).map(({ id }) => ({ id, kind: 'reminder' as const })),
        ...among(calledOffIds).map(({ id }) => ({ id, kind: 'called-off' as const })),
      ];
      await markDelivered(db, sessionId, shown, 'acknowledged');
      await markSeen(
        db,
        among(ids).map(({ id }) => id),
        now
      );

      // A phone can show a scheduled alert that the server has since withdrawn. The person has
      // then been told, so the night counts as announced, and is called off.
      const withdrawn = among(ids).filter(event => event.latestWindow === null);
      const unsent = withdrawn.filter(event => event.state !== 'sent');
      if (unsent.length > 0) {
        await confirmSent(
          db,
          unsent.map(({ id }) => ({ id, kind: 'alert' })),
          now
        );
      }
      if (withdrawn.length > 0) {
        await markRulesDue(
          db,
          withdrawn.map(event => event.locationId),
          now
        );
      }
    },
  };
}
