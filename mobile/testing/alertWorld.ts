import { AppState } from 'react-native';
import { toIso } from '@stargazing/core/time';
import { useAlertChoices } from '@store/alertChoices';
import { useAnnouncedAlerts } from '@store/announcedAlerts';
import { fakeNotifee } from './fakeNotifee';
import { FakeServer } from './fakeServer';

/** A time on the phone's own clock, on a day of November 2026. The 11th is a Wednesday. */
export const onPhone = (day, hour, minute = 0) => new Date(2026, 10, day, hour, minute).getTime();
export const setTime = time => jest.spyOn(Date, 'now').mockReturnValue(time);
export const idOf = count => `0b000000-0000-4000-8000-${String(count).padStart(12, '0')}`;

const phoneOffset = -new Date(onPhone(11, 12)).getTimezoneOffset();

/** A site in the phone's zone, whichever that is. */
export const RIDGE = {
  id: idOf(100),
  profileId: idOf(101),
  name: 'Ridge',
  lat: 45,
  lon: ((phoneOffset / 4 + 540) % 360) - 180,
  timezone: 'Etc/UTC',
  utcOffsets: [{ from: toIso(onPhone(1, 0)), minutes: phoneOffset }],
  bortle: null,
  estimatedSqm: 21.5,
  horizonNote: null,
  isCurrent: false,
  sortOrder: 1,
  createdAt: toIso(onPhone(1, 0)),
  tonight: null,
};

export const TONIGHT = {
  night: '2026-11-11',
  start: toIso(onPhone(11, 22)),
  end: toIso(onPhone(12, 1)),
  peakScore: 86,
  cautions: [],
  dew: { from: toIso(onPhone(12, 0)), frost: false },
};

export const anAlert = (fields = {}) => ({
  id: idOf(1),
  kind: 'alert',
  locationId: RIDGE.id,
  locationName: RIDGE.name,
  site: { lat: RIDGE.lat, lon: RIDGE.lon },
  utcOffsets: RIDGE.utcOffsets,
  window: TONIGHT,
  fetchedAt: toIso(onPhone(11, 15)),
  heldUntil: null,
  quietStart: null,
  quietEnd: null,
  ...fields,
});

/** A server with one site, whose inbox keeps each alert until it is acknowledged. */
export class AlertServer extends FakeServer {
  sites = [RIDGE];
  rules = [];
  history = [];
  inbox = [];
  /** Events that are not over. Whatever enters the inbox joins them. */
  standing = new Map();
  preview = _settings => ({ catches: [], obstacle: { cause: 'weather', reachable: 62 } });

  constructor() {
    super();
    this.about.alertMail = 'mail';
    this.on('GET /locations', () => this.sites);
    this.on('GET /alert-rules', () => this.rules);
    this.on('GET /alerts', () => this.history);
    this.on('POST /locations/:id/alert-rule/preview', ({ body }) => this.preview(body));
    this.on('PUT /locations/:id/alert-rule', ({ params, body }) => this.setRule(body, params.id));
    this.on('GET /push/inbox', () => {
      for (const { id, kind, window } of this.inbox) {
        const isOff = kind === 'called-off';
        this.standing.set(id, { id, window: isOff ? null : window, isOff });
      }
      return {
        alerts: this.inbox.filter(({ kind }) => kind === 'alert'),
        followUps: this.inbox.filter(({ kind }) => kind !== 'alert'),
        standing: [...this.standing.values()],
      };
    });
    this.on('POST /push/receipts', ({ body }) => {
      const ids = { alert: body.ids, reminder: body.reminderIds, 'called-off': body.calledOffIds };
      this.inbox = this.inbox.filter(({ id, kind }) => !ids[kind].includes(id));
    });
  }

  setRule(settings, locationId = RIDGE.id) {
    const rule = { ...settings, id: locationId, locationId, lastFiredFor: null };
    this.rules = [...this.rules.filter(other => other.locationId !== locationId), rule];
    return rule;
  }
}

/** A phone with nothing shown or scheduled, at 15:00 on the 11th with the app in front. */
export function resetPhone() {
  const phone = fakeNotifee();
  AppState.currentState = 'active';
  useAnnouncedAlerts.setState({ announced: [] });
  useAlertChoices.setState(useAlertChoices.getInitialState());
  setTime(onPhone(11, 15));
  return Object.assign(phone, {
    /** Moves the clock, and lets the system show what was scheduled until then. */
    waitUntil(time, options?) {
      setTime(time);
      return phone.fireTriggers(time, options);
    },
  });
}
