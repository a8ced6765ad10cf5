import type { AlertNotice } from '@stargazing/core/alerts';
import type { Device } from '../../db/pushDeliveries';

/** How an alert leaves the server. A push vendor would be one more version of this. */
export interface PushSender {
  register(token: string, device: Device): Promise<void>;
  /**
   * Resolves once the alert is safe with the sender. After a rejection or a crash the same alerts
   * are sent again, so a device must tell them apart by id.
   */
  send(profileId: string, payload: AlertNotice): Promise<void>;
}
