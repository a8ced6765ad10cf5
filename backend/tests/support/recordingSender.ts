import type { Clock } from '../../src/clock';
import type { PushPayload, PushSender } from '../../src/services/alerts/pushSender';

/** The local version of `PushSender`: it records what it is given, or fails while `isDown`. */
export class RecordingSender implements PushSender {
  isDown = false;
  readonly tokens: string[] = [];
  readonly sent: { profileId: string; payload: PushPayload; at: number }[] = [];

  constructor(private readonly clock: Clock) {}

  async register(token: string): Promise<void> {
    this.tokens.push(token);
  }

  async send(profileId: string, payload: PushPayload): Promise<void> {
    if (this.isDown) {
      throw new Error('The push service is down');
    }
    this.sent.push({ profileId, payload, at: this.clock.now() });
  }
}
