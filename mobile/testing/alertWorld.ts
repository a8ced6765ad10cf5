import notifee, { AuthorizationStatus } from '@notifee/react-native';
import { AppState } from 'react-native';
import { toIso } from '@stargazing/core/time';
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
  preview = _settings => ({ catches: [], obstacle: { cause: 'weather', reachable: 62 } });

  constructor() {
    super();
    this.on('GET /locations', () => this.sites);
    this.on('GET /alert-rules', () => this.rules);
    this.on('GET /alerts', () => this.history);
    this.on('POST /locations/:id/alert-rule/preview', ({ body }) => this.preview(body));
    this.on('PUT /locations/:id/alert-rule', ({ params, body }) => this.setRule(body, params.id));
    this.on('GET /push/inbox', () => ({ alerts: this.inbox }));
    this.on('POST /push/receipts', ({ body }) => {
      this.inbox = this.inbox.filter(alert => !body.ids.includes(alert.id));
    });
  }

  setRule(settings, locationId = RIDGE.id) {
    const rule = { ...settings, id: locationId, locationId, lastFiredFor: null };
    this.rules = [...this.rules.filter(other => other.locationId !== locationId), rule];
    return rule;
  }
}

/** Gives Notifee's mock a memory, and sets the clock to 15:00 on the 11th with the app in front. */
export function resetPhone() {
  const phone = {
    permission: AuthorizationStatus.AUTHORIZED,
    answerToPrompt: AuthorizationStatus.AUTHORIZED,
    shown: [],
    triggers: new Map(),
    /** Moves the clock, and lets the system show what was scheduled until then. */
    waitUntil(time) {
      setTime(time);
      for (const [id, { notification, trigger }] of phone.triggers) {
        if (trigger.timestamp <= time) {
          phone.triggers.delete(id);
          phone.shown.push(notification);
        }
      }
    },
  };
  const behaviours = {
    getNotificationSettings: () => ({ authorizationStatus: phone.permission }),
    requestPermission: () => ({ authorizationStatus: (phone.permission = phone.answerToPrompt) }),
    displayNotification: notification => phone.shown.push(notification),
    createTriggerNotification: (notification, trigger) =>
      phone.triggers.set(notification.id, { notification, trigger }),
    getTriggerNotificationIds: () => [...phone.triggers.keys()],
    cancelTriggerNotifications: () => phone.triggers.clear(),
    cancelAllNotifications: () => phone.triggers.clear(),
  };
  for (const [name, behaviour] of Object.entries(behaviours)) {
    notifee[name].mockReset().mockImplementation(async (...args) => behaviour(...args));
  }
  AppState.currentState = 'active';
  setTime(onPhone(11, 15));
  return phone;
}
