import type { SiteAlert } from '@stargazing/core/alerts';
import type { Device } from '../../db/alerts/pushDeliveries';

/** Facts, not sentences: each sender words them for the moment at which they are read. */
export interface PushPayload {
  alerts: SiteAlert[];
}

/** How an alert leaves the server. A push vendor would be one more version of this. */
export interface PushSender {
  register(token: string, device: Device): Promise<void>;
  /**
   * Resolves once the alert is safe with the sender. After a rejection or a crash the same alerts
   * are sent again, so a device must tell them apart by id.
   */
  send(profileId: string, payload: PushPayload): Promise<void>;
}

/** Gives each notice to every sender, in order. */
export const allOf = (senders: PushSender[]): PushSender => ({
  async register(token, device) {
    for (const sender of senders) {
      await sender.register(token, device);
    }
  },
  async send(profileId, payload) {
    for (const sender of senders) {
      await sender.send(profileId, payload);
    }
  },
});
