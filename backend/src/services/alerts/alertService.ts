import { previewRule } from '@stargazing/core/alerts';
import type { AlertEvent, AlertRule, RulePreview, RuleSettings } from '@stargazing/core/alerts';
import type { Profile } from '@stargazing/core/schemas';
import { toIso } from '@stargazing/core/time';
import { listHistory, listNightsSent } from '../../db/alerts/alertEvents';
import { listRules, saveRule } from '../../db/alerts/alertRules';
import type { Site } from '../../db/sites/locations';
import { acknowledge, listWaiting, type Device } from '../../db/alerts/pushDeliveries';
import { ApiError, notFound } from '../../errors';
import type { WeatherServices } from '../forecasts/weatherServices';
import type { Foundation } from '../foundation';
import type { Dispatch } from './dispatch';
import { offsetsAround, toSiteAlert } from './notices';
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
export function createAlertService({ db, clock, log }: Foundation, parts: Parts) {
  const { weather, watcher, dispatch, sender } = parts;

  return {
    rulesOf: (profileId: string) => listRules(db, profileId),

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
      const saved = (await listRules(db, site.profileId)).find(rule => rule.locationId === site.id);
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
      const now = clock.now();
      const context = ruleContext(
        rule,
        source,
        { site: site.timezone, person: profile.timezone },
        now
      );
      return previewRule(context, site, await listNightsSent(db, site.id));
    },

    async historyOf(profileId: string): Promise<AlertEvent[]> {
      const events = await listHistory(db, profileId, HISTORY_LIMIT);
      return events.map(event => ({
        ...event,
        outlook: event.latestWindow,
        utcOffsets: offsetsAround(event.timezone, event.windowStart),
      }));
    },

    register: (token: string, device: Device) => sender.register(token, device),
    inboxOf: async (device: Device) => (await listWaiting(db, device)).map(toSiteAlert),
    acknowledge: (device: Device, eventIds: string[]) => acknowledge(db, device, eventIds),
  };
}

export type AlertService = ReturnType<typeof createAlertService>;
