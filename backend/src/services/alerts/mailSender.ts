import { planNotices, type SiteAlert } from '@stargazing/core/alerts';
import type { Profile } from '@stargazing/core/schemas';
import { MINUTE_MS, toIso } from '@stargazing/core/time';
import { queueMails, wantsAlertMail } from '../../db/alerts/alertMails';
import { listRegistered } from '../../db/alerts/pushDeliveries';
import { profileChanged } from '../../events/topics';
import type { People } from '../accounts/people';
import type { Foundation } from '../foundation';
import { offsetAtIn } from '../sites/zones';
import { createBackground } from './background';
import type { MailOutbox } from './mailOutbox';
import { readOpenNotices } from './notices';
import type { PushSender } from './pushSender';

/** How long the person's devices have to acknowledge a notice before it is mailed. */
const DEVICE_GRACE_MS = 10 * MINUTE_MS;

// The outbox runs on a timer, so a mail that is due at the very last moment would miss it.
const OUTBOX_DELAY_MS = MINUTE_MS;

/** Queues a mail for people who have asked for one. The outbox sends what no device has shown. */
export function createMailSender(
  { db, bus, clock, log, people }: Foundation & { people: People },
  outbox: MailOutbox
) {
  const background = createBackground(log, 'Alert mail could not be sent, and stays due');

  /** The devices' turn is skipped where quiet hours or the window's end would then lose the mail. */
  function canWait(alerts: SiteAlert[], profile: Profile, now: number): boolean {
    const countAt = (time: number) =>
      planNotices(alerts, time, offsetAtIn(profile.timezone)).flatMap(each => each.alerts).length;
    return countAt(now + DEVICE_GRACE_MS + OUTBOX_DELAY_MS) === countAt(now);
  }

  async function queue(profile: Profile, alerts: SiteAlert[]) {
    const now = clock.now();
    const hasDevice = (await listRegistered(db, profile.id)).length > 0;
    const waits = hasDevice && canWait(alerts, profile, now);
    await queueMails(db, profile.id, alerts, toIso(waits ? now + DEVICE_GRACE_MS : now));
    if (!waits) {
      background.run(() => outbox.sendTo(profile.id));
    }
  }

  // Someone who turns mail on also gets what was sent earlier and has not been seen.
  bus.subscribe(profileChanged, ({ profileId }, { local }) => {
    if (local) {
      background.run(async () => {
        const profile = await subscriberOf(profileId);
        const open = profile ? (await readOpenNotices(db, profileId, clock.now())).notices : [];
        const unseen = open.filter(({ alert, isSeen }) => alert.sentAt !== null && !isSeen);
        if (profile && unseen.length > 0) {
          await queue(
            profile,
            unseen.map(({ alert }) => alert)
          );
        }
      });
    }
  });

  /** Asks the database first, so that a sweep does not load everyone's profile and sites. */
  async function subscriberOf(profileId: string): Promise<Profile | undefined> {
    const wantsMail = await wantsAlertMail(db, profileId);
    return wantsMail ? (await people.find(profileId))?.profile : undefined;
  }

  const sender: PushSender = {
    // The address is the account's own.
    register: async () => {},
    async send(profileId, { alerts }) {
      const profile = await subscriberOf(profileId);
      if (profile) {
        await queue(profile, alerts);
      }
    },
  };
  return { ...sender, settle: background.settle, stop: background.stop };
}
