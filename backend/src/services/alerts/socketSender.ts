import { planNotices } from '@stargazing/core/alerts';
import {
  listWaiting,
  markAnnounced,
  queueDeliveries,
  savePushToken,
} from '../../db/alerts/pushDeliveries';
import { defineTopic } from '../../events/bus';
import type { People } from '../accounts/people';
import type { Foundation } from '../foundation';
import type { DeviceSocket, Sockets } from '../sockets';
import { offsetAtIn } from '../sites/zones';
import { noticeFor, toSiteAlert } from './notices';
import type { PushSender } from './pushSender';

const alertsQueued = defineTopic<{ profileId: string; newIds: string[] }>('alerts-queued');

/**
 * Queues each alert for every signed-in device, and announces it on their sockets. A registered
 * device hears it on each new socket until it acknowledges; any other hears it once.
 */
export function createSocketSender({
  db,
  bus,
  clock,
  people,
  sockets,
}: Foundation & { people: People; sockets: Sockets }): PushSender {
  const heardBySocket = new Map<DeviceSocket, Set<string>>();

  async function announce(connection: DeviceSocket, newIds: string[] = []) {
    const { profileId, session } = connection;
    const waiting = await listWaiting(db, { profileId, sessionId: session.id });
    const profile = (await people.find(profileId))?.profile;
    const heard = heardBySocket.get(connection);
    if (!profile || !heard) {
      return;
    }
    const unheard = waiting
      .filter(({ id, state }) => state === 'sent' && !heard.has(id))
      .filter(({ id, announced, pushToken }) => pushToken || !announced || newIds.includes(id));
    const now = clock.now();
    const [planned] = planNotices(unheard.map(toSiteAlert), now, offsetAtIn(profile.timezone));
    if (planned?.at !== now) {
      return;
    }
    const ids = planned.alerts.map(alert => alert.id);
    if (connection.send({ type: 'alert', ...noticeFor(profile, planned.alerts, now) })) {
      ids.forEach(id => heard.add(id));
      await markAnnounced(db, session.id, ids);
    }
  }

  sockets.onConnect(connection => {
    heardBySocket.set(connection, new Set());
    return announce(connection);
  });
  sockets.onClose(connection => heardBySocket.delete(connection));
  bus.subscribe(alertsQueued, ({ profileId, newIds }) =>
    Promise.all(sockets.connectionsOf(profileId).map(connection => announce(connection, newIds)))
  );
  bus.onGap(async () => {
    for (const connection of [...heardBySocket.keys()]) {
      await announce(connection);
    }
  });

  return {
    async register(token, { sessionId }) {
      await savePushToken(db, sessionId, token);
    },
    async send(profileId, { alerts }) {
      const ids = alerts.map(alert => alert.id);
      await bus.publish(alertsQueued, {
        profileId,
        newIds: await queueDeliveries(db, profileId, ids),
      });
    },
  };
}
