import PQueue from 'p-queue';
import type { SiteAlert } from '@stargazing/core/alerts';
import { toIso, toMs } from '@stargazing/core/time';
import { confirmSent, markFailed } from '../../db/alertEvents';
import type { DueRule } from '../../db/alertRules';
import { defineTopic } from '../../events/bus';
import type { Platform } from '../../platform';
import { groupedBy } from './batches';
import { noticeFor } from './notices';
import type { PushSender } from './pushSender';

// Leaves most of the database's connections to requests.
const SENDS_AT_ONCE = 4;

const outlookChanged = defineTopic<{ profileIds: string[] }>('alert-outlook-changed');

export interface Outgoing {
  rule: DueRule;
  alert: SiteAlert;
}

export function createDispatch({ db, bus, log, sockets }: Platform, sender: PushSender) {
  const sends = new PQueue({ concurrency: SENDS_AT_ONCE });

  bus.subscribe(outlookChanged, ({ profileIds }) =>
    profileIds.forEach(profileId => sockets.sendTo(profileId, { type: 'outlook' }))
  );

  async function sendTo({ profileId, ...rule }: DueRule, alerts: SiteAlert[], now: number) {
    const ids = alerts.map(alert => alert.id);
    alerts.sort((a, b) => toMs(a.window.start) - toMs(b.window.start));
    try {
      await sender.send(
        profileId,
        noticeFor({ ...rule, timezone: rule.personTimezone }, alerts, now)
      );
      return ids;
    } catch (err) {
      log.warn({ err }, 'An alert could not be sent, and will be tried again');
      await markFailed(db, ids, toIso(now));
      return [];
    }
  }

  return {
    /** One notification for each person. `now` is the moment of the evaluation. */
    async send(outgoing: Outgoing[], now: number): Promise<void> {
      const byPerson = [...groupedBy(outgoing, ({ rule }) => rule.profileId).values()];
      const sentIds = await sends.addAll(
        byPerson.map(
          own => () =>
            sendTo(
              own[0].rule,
              own.map(({ alert }) => alert),
              now
            )
        ),
        { throwOnTimeout: true }
      );
      if (sentIds.flat().length > 0) {
        await confirmSent(db, sentIds.flat(), toIso(now));
      }
    },

    /** Tells these people's open apps to collect again. */
    async announceChange(profileIds: string[]): Promise<void> {
      if (profileIds.length > 0) {
        await bus.publish(outlookChanged, { profileIds: [...new Set(profileIds)] });
      }
    },
  };
}

export type Dispatch = ReturnType<typeof createDispatch>;
