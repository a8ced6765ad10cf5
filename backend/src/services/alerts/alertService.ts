import { previewRule, sharesSky } from '@stargazing/core/alerts';
import type { AlertEvent, AlertRule, RulePreview, RuleSettings } from '@stargazing/core/alerts';
import type { Profile } from '@stargazing/core/schemas';
import { toIso } from '@stargazing/core/time';
import { listHistory, listSentAt } from '../../db/alerts/alertEvents';
import { findSubscriber } from '../../db/alerts/alertMails';
import { listRules, saveRule } from '../../db/alerts/alertRules';
import type { Site } from '../../db/sites/locations';
import type { Device } from '../../db/alerts/pushDeliveries';
import { ApiError, notFound } from '../../errors';
import type { People } from '../accounts/people';
import type { WeatherServices } from '../forecasts/weatherServices';
import type { Foundation } from '../foundation';
import type { Dispatch } from './dispatch';
import { createInbox } from './inbox';
import { isElsewhere, offsetsAround } from './notices';
import type { PushSender } from './pushSender';
import { ruleContext } from './ruleContext';
import type { Watcher } from './watcher';

const HISTORY_LIMIT = 200;

interface Parts {
  weather: WeatherServices;
  watcher: Watcher;
  dispatch: Dispatch;
  sender: PushSender;
}

/** What a person can ask of alerts. */
export function createAlertService(foundation: Foundation & { people: People }, parts: Parts) {
  const { db, clock, log, people } = foundation;
  const inbox = createInbox(foundation);
  const { weather, watcher, dispatch, sender } = parts;

  async function rulesOf(profileId: string): Promise<AlertRule[]> {
    const [rules, problem] = await Promise.all([
      listRules(db, profileId),
      weather.forecasts.watchProblem(),
    ]);
    return rules.map(rule => ({ ...rule, problem: rule.enabled ? problem : null }));
  }

  return {
    rulesOf,

    async save(site: Site, settings: RuleSettings): Promise<AlertRule> {
      await saveRule(db, site.id, settings, toIso(clock.now()));
      if (settings.enabled) {
        weather.forecasts.startFetchIfOld(site);
      }
      await watcher
        .checkSite(site.id)
        .catch(err =>
          log.error({ err }, 'A saved alert rule could not be evaluated, and stays due')
        );
      await dispatch.announceChange([site.profileId]);
      const saved = (await rulesOf(site.profileId)).find(rule => rule.locationId === site.id);
      if (!saved) {
        throw notFound('That location');
      }
      return saved;
    },

    async preview(profile: Profile, site: Site, rule: RuleSettings): Promise<RulePreview> {
      // With the provider down, the preview can still speak for the Sun and the Moon.
      await weather.forecasts.waitForRecentFetch(site).catch(error => {
        if (!(error instanceof ApiError)) {
          throw error;
        }
      });
      const source = await weather.forecasts.sourceOf(site);
      const placed = { ...site, ...rule, personTimezone: profile.timezone };
      const sentHere = (await listSentAt(db, site.id)).filter(event => sharesSky(event, site));
      return previewRule(
        ruleContext(placed, source, clock.now(), true),
        sentHere.map(event => event.night)
      );
    },

    async historyOf(profileId: string): Promise<AlertEvent[]> {
      const events = await listHistory(db, profileId, HISTORY_LIMIT);
      return events.map(event => ({
        ...event,
        outlook: event.latestWindow,
        ignoresMoon: event.ignoreMoon,
        isOff: event.spoiledWindow !== null,
        isElsewhere: isElsewhere(event),
        utcOffsets: offsetsAround(event.timezone, event.windowStart),
      }));
    },

    register: (token: string, device: Device) => sender.register(token, device),
    inboxOf: inbox.collect,
    acknowledge: inbox.acknowledge,

    knowsUnsubscribeToken: async (token: string) => (await findSubscriber(db, token)) !== undefined,

    /** False for a token that is no one's. */
    async unsubscribe(token: string): Promise<boolean> {
      const subscriber = await findSubscriber(db, token);
      if (subscriber) {
        await people.update(subscriber.profileId, { alertEmails: false });
      }
      return subscriber !== undefined;
    },
  };
}

export type AlertService = ReturnType<typeof createAlertService>;
