import pLimit from 'p-limit';
import type { SiteAlert } from '@stargazing/core/alerts';
import { toIso } from '@stargazing/core/time';
import { confirmSent, markFailed } from '../../db/alerts/alertEvents';
import { defineTopic } from '../../events/bus';
import type { Foundation } from '../foundation';
import { groupedBy } from '../groupedBy';
import type { Sockets } from '../sockets';
import type { PushSender } from './pushSender';

// Leaves most of the database's connections to requests.
const SENDS_AT_ONCE = 4;

const alertsChanged = defineTopic<{ profileIds: string[] }>('alerts-changed');

export interface Outgoing {
  profileId: string;
  alert: SiteAlert;
}

export function createDispatch(
  { db, bus, log, sockets }: Foundation & { sockets: Sockets },
  sender: PushSender
) {
  const limit = pLimit(SENDS_AT_ONCE);

  bus.subscribe(alertsChanged, ({ profileIds }) =>
    profileIds.forEach(profileId => sockets.sendTo(profileId, { type: 'outlook' }))
  );

  async function sendTo(profileId: string, alerts: SiteAlert[], now: number) {
    try {
      await sender.send(profileId, { alerts });
      return alerts;
    } catch (err) {
      log.warn({ err }, 'An alert could not be sent, and will be tried again');
      const ids = alerts.filter(alert => alert.kind === 'alert').map(alert => alert.id);
      await markFailed(db, ids, toIso(now));
      return [];
    }
  }

  return {
    /** One notification for each person. `now` is the moment of the evaluation. */
    async send(outgoing: Outgoing[], now: number): Promise<void> {
      const byPerson = groupedBy(outgoing, ({ profileId }) => profileId);
      const sent = await limit.map(byPerson, ([profileId, own]) => {
        const alerts = own.map(({ alert }) => alert);
        return sendTo(profileId, alerts, now);
      });
      if (sent.flat().length > 0) {
        await confirmSent(db, sent.flat(), toIso(now));
      }
    },

    /** Tells these people's open apps to collect again. */
    async announceChange(profileIds: string[]): Promise<void> {
      if (profileIds.length > 0) {
        await bus.publish(alertsChanged, { profileIds: [...new Set(profileIds)] });
      }
    },
  };
}

export type Dispatch = ReturnType<typeof createDispatch>;
