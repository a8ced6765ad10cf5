import type { AlertNotice } from '@stargazing/core/alerts';
import type { Clock } from '../../src/clock';
import type { PushSender } from '../../src/services/alerts/pushSender';

/** The local version of `PushSender`: it records what it is given, or fails while `isDown`. */
export class RecordingSender implements PushSender {
  isDown = false;
  readonly tokens: string[] = [];
  readonly sent: { profileId: string; payload: AlertNotice; at: number }[] = [];

  constructor(private readonly clock: Clock) {}

  async register(token: string): Promise<void> {
    this.tokens.push(token);
  }

  async send(profileId: string, payload: AlertNotice): Promise<void> {
    if (this.isDown) {
      throw new Error('The push service is down');
    }
    this.sent.push({ profileId, payload, at: this.clock.now() });
  }

  sentTo(profileId: string): AlertNotice[] {
    return this.sent.filter(send => send.profileId === profileId).map(send => send.payload);
  }
}
