import { composeNotice, noticeKeyOf, planNotices, type SiteAlert } from '@stargazing/core/alerts';
import { listRegistered, markDelivered } from '../../db/alerts/pushDeliveries';
import { queueDeliveries, savePushToken } from '../../db/alerts/pushDeliveries';
import { defineTopic } from '../../events/bus';
import type { People } from '../accounts/people';
import type { Foundation } from '../foundation';
import type { DeviceSocket, Sockets } from '../sockets';
import { isWaitingFor, readerFor, readOpenNotices } from './notices';
import type { PushSender } from './pushSender';

const noticesQueued = defineTopic<{ profileId: string; newKeys: string[] }>('alerts-queued');

/**
 * Queues each notice for every signed-in device, and announces it on their sockets. A registered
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

  async function sentAndWaiting({ profileId, session }: DeviceSocket, newKeys: string[]) {
    const { notices } = await readOpenNotices(db, profileId, clock.now());
    const waiting = notices.filter(notice => isWaitingFor(session.id, notice));
    const isRegistered =
      waiting.length > 0 && (await listRegistered(db, profileId)).includes(session.id);
    return waiting.flatMap(({ alert, deliveries }): SiteAlert[] => {
      const own = deliveries.find(delivery => delivery.sessionId === session.id);
      const isSent = own !== undefined || alert.sentAt !== null;
      const isNews = isRegistered || !own?.announced || newKeys.includes(noticeKeyOf(alert));
      return isSent && isNews ? [{ ...alert, heldUntil: null }] : [];
    });
  }

  async function announce(socket: DeviceSocket, newKeys: string[] = []) {
    const waiting = await sentAndWaiting(socket, newKeys);
    const profile = (await people.find(socket.profileId))?.profile;
    const heard = heardBySocket.get(socket);
    if (!profile || !heard) {
      return;
    }
    const reader = readerFor(profile, clock.now());
    const unheard = waiting.filter(alert => !heard.has(noticeKeyOf(alert)));
    const [planned] = planNotices(unheard, reader.now, reader.offsetAt);
    const due = planned?.at === reader.now ? planned.alerts : [];
    const frames = [
      { type: 'alert', alerts: due.filter(alert => alert.kind === 'alert') },
      { type: 'alert-follow-up', alerts: due.filter(alert => alert.kind !== 'alert') },
    ];
    const announced: SiteAlert[] = [];
    for (const { type, alerts } of frames) {
      if (alerts.length > 0 && socket.send({ type, ...composeNotice(alerts, reader) })) {
        announced.push(...alerts);
      }
    }
    if (announced.length > 0) {
      announced.forEach(alert => heard.add(noticeKeyOf(alert)));
      await markDelivered(db, socket.session.id, announced, 'announced');
    }
  }

  sockets.onConnect(socket => {
    heardBySocket.set(socket, new Set());
    return announce(socket);
  });
  sockets.onClose(socket => heardBySocket.delete(socket));
  bus.subscribe(noticesQueued, ({ profileId, newKeys }) =>
    Promise.all(sockets.connectionsOf(profileId).map(socket => announce(socket, newKeys)))
  );
  bus.onGap(async () => {
    for (const socket of [...heardBySocket.keys()]) {
      await announce(socket);
    }
  });

  return {
    async register(token, { sessionId }) {
      await savePushToken(db, sessionId, token);
    },
    async send(profileId, { alerts }) {
      const queued = await queueDeliveries(db, profileId, alerts);
      await bus.publish(noticesQueued, { profileId, newKeys: queued.map(noticeKeyOf) });
    },
  };
}
