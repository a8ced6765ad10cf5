import pLimit from 'p-limit';
import { composeMail, noticeKeyOf, planNotices, type PlannedNotice } from '@stargazing/core/alerts';
import { MINUTE_MS, toIso } from '@stargazing/core/time';
import type { NoticeRef } from '../../db/alerts/alertEvents';
import { leaseMails, listPeopleWithMailDue, markMailed } from '../../db/alerts/alertMails';
import { releaseMails, unmarkMailed, unsubscribeTokenOf } from '../../db/alerts/alertMails';
import { renderAlertMail } from '../../email/alertMail';
import type { MailRoute } from '../../email/alertMailRoute';
import { isAnswered, isRecipientRefusal } from '../../email/mailer';
import type { People, Person } from '../accounts/people';
import type { WeatherServices } from '../forecasts/weatherServices';
import type { Foundation } from '../foundation';
import { readerFor, readOpenNotices } from './notices';

const MAILS_AT_ONCE = 4;

// Also the wait before a failed mail is tried again.
const LEASE_MS = MINUTE_MS;

// For a notice that is in quiet hours, or that the forecast does not bear out just now.
const LOOK_AGAIN_MS = 10 * MINUTE_MS;

/** Sends the queued mails that are due, one for each person, worded from the latest forecast. */
export function createMailOutbox(
  { db, clock, log, people }: Foundation & { people: People },
  weather: WeatherServices,
  { mailer, publicUrl }: MailRoute
) {
  const limit = pLimit(MAILS_AT_ONCE);

  async function compose({ profile, sites }: Person, { at, alerts }: PlannedNotice) {
    const named = sites.filter(site => alerts.some(alert => alert.locationId === site.id));
    const sources = await weather.forecasts.sourcesOf(named);
    const forecasts = new Map(
      named.flatMap(({ id }, index) => (sources[index] ? [[id, sources[index]] as const] : []))
    );
    const token = await unsubscribeTokenOf(db, profile.id);
    const words = composeMail(alerts, forecasts, readerFor(profile, at));
    return { ...renderAlertMail(words, { publicUrl: publicUrl(), token }), to: profile.email };
  }

  /**
   * SMTP cannot ask whether a mail arrived. So it is marked as mailed just before its last bytes
   * go: a backend that dies earlier leaves it due, and one that dies later has sent it.
   */
  async function send(person: Person, planned: PlannedNotice, leaseEnd: string) {
    const { alerts } = planned;
    const mail = await compose(person, planned);
    const attempt = new AbortController();
    let marking: Promise<void> | undefined;
    let hasEnded = false;
    async function beforeEnd() {
      attempt.signal.throwIfAborted();
      marking = markMailed(db, alerts, leaseEnd, toIso(clock.now()));
      await marking;
      hasEnded = true;
    }
    try {
      await mailer({ ...mail, beforeEnd });
    } catch (err) {
      attempt.abort();
      log.warn({ err }, 'An alert mail was not confirmed');
      const mayHaveArrived = hasEnded && !isAnswered(err);
      // The mail server can give up while the mark is still being written.
      const isMarked = await marking?.then(
        () => true,
        () => false
      );
      if (isRecipientRefusal(err)) {
        await releaseMails(db, alerts, leaseEnd, null);
      } else if (isMarked && !mayHaveArrived) {
        await unmarkMailed(db, alerts, leaseEnd);
      }
    }
  }

  async function sendDueTo(profileId: string) {
    const now = clock.now();
    const leaseEnd = toIso(now + LEASE_MS);
    const leased = await leaseMails(db, profileId, toIso(now), leaseEnd);
    const person = leased.length > 0 && (await people.find(profileId));
    if (!person) {
      return;
    }
    const { profile } = person;
    const { events, notices } = await readOpenNotices(db, profileId, now);
    const noticeOf = (ref: NoticeRef) =>
      notices.find(({ alert }) => noticeKeyOf(alert) === noticeKeyOf(ref));
    const isOwed = (ref: NoticeRef) =>
      profile.alertEmails && events.some(({ id }) => id === ref.id) && !noticeOf(ref)?.isSeen;
    const owed = leased.filter(isOwed);
    await releaseMails(
      db,
      leased.filter(ref => !isOwed(ref)),
      leaseEnd,
      null
    );

    const alerts = owed.flatMap(ref => noticeOf(ref)?.alert ?? []);
    const planned = planNotices(alerts, now, readerFor(profile, now).offsetAt);
    const due = planned.find(({ at }) => at === now);
    const later = owed.filter(ref => !due?.alerts.map(noticeKeyOf).includes(noticeKeyOf(ref)));
    const nextAt = Math.min(
      now + LOOK_AGAIN_MS,
      planned.find(({ at }) => at > now)?.at ?? Infinity
    );
    await releaseMails(db, later, leaseEnd, toIso(nextAt));
    if (due) {
      await send(person, due, leaseEnd);
    }
  }

  return {
    sendTo: (profileId: string) => limit(sendDueTo, profileId),

    async sendAll(signal: AbortSignal): Promise<void> {
      const profileIds = await listPeopleWithMailDue(db, toIso(clock.now()));
      await limit.map(profileIds, profileId => (signal.aborted ? undefined : sendDueTo(profileId)));
    },
  };
}

export type MailOutbox = ReturnType<typeof createMailOutbox>;
