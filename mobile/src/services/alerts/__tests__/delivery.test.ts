import notifee, { AlarmType, AuthorizationStatus } from '@notifee/react-native';
import { AppState, Platform } from 'react-native';
import { toIso } from '@stargazing/core/time';
import { signOut } from '@services/account/signOut';
import { useAnnouncedAlerts } from '@store/announcedAlerts';
import { AlertServer, anAlert, idOf, onPhone, resetPhone, RIDGE } from '@testing/alertWorld';
import { setTime, TONIGHT } from '@testing/alertWorld';
import { refuse } from '@testing/fakeServer';
import { closeApp, connectTo } from '@testing/renderApp';
import { collectAlerts } from '../delivery';
import { askForNotifications } from '../notificationPermission';

const QUIET = { quietStart: '14:00', quietEnd: '16:00' };
const HELD = anAlert({ ...QUIET, heldUntil: toIso(onPhone(11, 16)) });
const TEXT = 'Ridge: 22:00–01:00 tonight, peak 86. Dew from midnight.';

let phone;
let server;

beforeEach(async () => {
  phone = resetPhone();
  server = await connectTo(new AlertServer());
});

it('shows an alert, acknowledges it and registers the device once', async () => {
  server.inbox = [anAlert()];
  await collectAlerts();
  await collectAlerts();
  expect(phone.shown).toMatchObject([
    {
      title: 'Good skies ahead',
      body: TEXT,
      data: { locationId: RIDGE.id, night: '2026-11-11' },
      android: { smallIcon: 'ic_notification', timeoutAfter: onPhone(12, 1) - onPhone(11, 15) },
    },
  ]);
  expect(server.inbox).toEqual([]);
  expect(server.requestsTo('PUT /push/device')).toHaveLength(1);
});

it('shows it once when collections overlap, the receipt is lost and the app restarts', async () => {
  server.inbox = [anAlert()];
  server.on('POST /push/receipts', () => refuse(503, 'unavailable', 'Try later'));
  await Promise.allSettled([collectAlerts(), collectAlerts(), collectAlerts()]);
  await closeApp();
  await expect(collectAlerts()).rejects.toThrow('Try later');
  expect(phone.shown).toHaveLength(1);
});

it('puts alerts that are collected together in one notification', async () => {
  server.inbox = [anAlert(), anAlert({ id: idOf(2), locationName: 'Lake' })];
  await collectAlerts();
  expect(phone.shown).toHaveLength(1);
  expect(phone.shown[0].body).toMatch(/^Ridge: .*Lake: /s);
});

it('never shows an alert with under half an hour of its window left', async () => {
  server.inbox = [anAlert()];
  setTime(onPhone(12, 0, 31));
  await collectAlerts();
  expect([phone.shown, phone.triggers.size]).toEqual([[], 0]);
});

it('tries again when the system refuses a notification to a closed app', async () => {
  AppState.currentState = 'background';
  server.inbox = [anAlert()];
  notifee.displayNotification.mockRejectedValueOnce(new Error('Busy'));
  await collectAlerts();
  await collectAlerts();
  expect(phone.shown).toHaveLength(1);
});

it("keeps a site's name as text where the system reads HTML", async () => {
  server.inbox = [anAlert({ locationName: '<b>R&D' })];
  await collectAlerts();
  expect(phone.shown[0].body).toMatch(Platform.OS === 'android' ? /^&lt;b>R&amp;D:/ : /^<b>R&D:/);
});

describe('with notifications denied', () => {
  it('waits for the app to open, then shows a banner', async () => {
    phone.permission = AuthorizationStatus.DENIED;
    AppState.currentState = 'background';
    server.inbox = [anAlert()];
    await collectAlerts();
    expect(server.inbox).toHaveLength(1);

    AppState.currentState = 'active';
    await collectAlerts();
    expect(useAnnouncedAlerts.getState().announced).toMatchObject([{ isInBanner: true }]);
    expect([phone.shown, server.inbox]).toEqual([[], []]);
  });
});

describe('in quiet hours', () => {
  it('schedules a held alert, and does not repeat it when the server releases it', async () => {
    server.inbox = [HELD];
    expect(await collectAlerts()).toBe(onPhone(11, 16));
    await collectAlerts();
    expect(phone.shown).toEqual([]);
    expect([...phone.triggers.values()]).toMatchObject([
      {
        trigger: {
          timestamp: onPhone(11, 16),
          alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
        },
      },
    ]);

    await phone.waitUntil(onPhone(11, 16, 1));
    server.inbox = [anAlert(QUIET)];
    await collectAlerts();
    expect(phone.shown).toMatchObject([{ body: TEXT }]);
    expect(server.inbox).toEqual([]);
  });

  it('shows it itself when the system is late with the scheduled one', async () => {
    server.inbox = [HELD];
    await collectAlerts();
    setTime(onPhone(11, 16, 5));
    await collectAlerts();
    await phone.waitUntil(onPhone(11, 17));
    expect(phone.shown).toHaveLength(1);
  });

  it('cancels a held alert that is withdrawn', async () => {
    server.inbox = [HELD];
    await collectAlerts();
    server.inbox = [];
    await collectAlerts();
    await phone.waitUntil(onPhone(11, 17));
    expect(phone.shown).toEqual([]);
  });

  it('shows it itself when a force-stop has cleared its alarm', async () => {
    server.inbox = [HELD];
    await collectAlerts();
    phone.forceStop();
    await phone.waitUntil(onPhone(11, 16, 5));
    await collectAlerts();
    expect(phone.shown).toHaveLength(1);
  });

  it('owns up to one that showed after the server had withdrawn it, and takes it down', async () => {
    server.inbox = [HELD];
    await collectAlerts();
    server.inbox = [];
    server.standing.clear();
    await phone.waitUntil(onPhone(11, 16));
    await collectAlerts();
    expect(server.requestsTo('POST /push/receipts')).toMatchObject([{ body: { ids: [HELD.id] } }]);
    expect(phone.tray.size).toBe(0);
  });

  it("goes by the phone's zone after a flight, which Hermes' Date would miss", async () => {
    const { DateTimeFormat } = Intl;
    const timeZone = 'Asia/Kathmandu';
    const flight = jest
      .spyOn(Intl, 'DateTimeFormat')
      .mockImplementation(
        (locale, options) => new DateTimeFormat(locale, { ...options, timeZone })
      );
    setTime(Date.parse('2026-11-10T09:00Z'));
    server.inbox = [anAlert(QUIET)];
    const nextAt = await collectAlerts();
    flight.mockRestore();
    expect(toIso(nextAt)).toBe('2026-11-10T10:15:00.000Z');
  });

  it('keeps the schedule when the server cannot be reached', async () => {
    server.inbox = [HELD];
    await collectAlerts();
    server.reachable = false;
    await expect(collectAlerts()).rejects.toThrow("Can't reach the server");
    expect(phone.triggers.size).toBe(1);
  });

  it('puts off a sent alert, and words it for the moment when it will show', async () => {
    const window = { ...TONIGHT, dew: null };
    const fetchedAt = toIso(onPhone(10, 23));
    server.inbox = [anAlert({ window, fetchedAt, quietStart: '23:00', quietEnd: '11:00' })];
    setTime(onPhone(10, 23, 30));
    await collectAlerts();
    expect(phone.shown).toEqual([]);
    await phone.waitUntil(onPhone(11, 11));
    expect(phone.shown[0].body).toMatch(/tonight, peak 86\..+From the forecast of 12 hours ago/s);
  });
});

describe('a night that is called off', () => {
  const LAKE = anAlert({ id: idOf(2), locationId: idOf(200), locationName: 'Lake' });
  const trayBodies = () => [...phone.tray.values()].map(({ body }) => body);
  const OFF = 'Ridge: good skies are no longer expected tonight.';

  it('is said once, and takes its alert out of the tray without touching the others', async () => {
    server.inbox = [anAlert(), LAKE];
    await collectAlerts();
    server.inbox = [anAlert({ kind: 'called-off' })];
    await collectAlerts();
    await collectAlerts();
    expect(trayBodies()).toEqual([TEXT.replace('Ridge', 'Lake'), OFF]);
    expect(phone.shown.map(({ title }) => title)).toEqual(['Good skies ahead', 'Called off']);
    expect(server.inbox).toEqual([]);
  });

  it('loses its alert at once in quiet hours, and is said when they end', async () => {
    server.inbox = [anAlert()];
    await collectAlerts();
    server.inbox = [anAlert({ kind: 'called-off', ...QUIET })];
    await collectAlerts();
    expect(trayBodies()).toEqual([]);
    await phone.waitUntil(onPhone(11, 16));
    expect(trayBodies()).toEqual([OFF]);
  });
});

describe('a reminder', () => {
  const reminder = (fields = {}) =>
    anAlert({ kind: 'reminder', heldUntil: toIso(onPhone(11, 20)), ...fields });

  it('shows with no wake, in the words of the last forecast collected, and once', async () => {
    server.inbox = [anAlert(), reminder()];
    await collectAlerts();
    server.inbox = [reminder({ window: { ...TONIGHT, peakScore: 91 } })];
    await collectAlerts();
    await phone.waitUntil(onPhone(11, 20));
    expect(phone.shown[1]).toMatchObject({ title: 'Reminder: good skies ahead' });
    expect(phone.shown[1].body).toMatch(/peak 91/);
    await collectAlerts();
    expect([phone.shown.length, server.inbox]).toEqual([2, []]);
  });

  it("stays within the system's limit on triggers, soonest first", async () => {
    server.inbox = Array.from({ length: 70 }, (_, index) =>
      reminder({ id: idOf(index), heldUntil: toIso(onPhone(11, 20, -index)) })
    );
    expect(await collectAlerts()).toBe(onPhone(11, 20, -69));
    expect(phone.triggers.size).toBe(45);
  });
});

it('notifies an alert that came while the permission prompt was open', async () => {
  phone.permission = AuthorizationStatus.NOT_DETERMINED;
  let answer;
  phone.answerToPrompt = new Promise(resolve => (answer = resolve));
  const asking = askForNotifications();
  server.inbox = [anAlert()];
  await collectAlerts();
  answer(AuthorizationStatus.AUTHORIZED);
  await asking;
  await collectAlerts();
  await collectAlerts();
  expect(phone.shown).toMatchObject([{ body: TEXT }]);
});

it('cancels everything at sign-out, and collects nothing after it', async () => {
  server.inbox = [HELD];
  await collectAlerts();
  await signOut();
  await collectAlerts();
  await phone.waitUntil(onPhone(11, 17));
  expect([phone.shown, phone.triggers.size]).toEqual([[], 0]);
  expect(server.requestsTo('GET /push/inbox')).toHaveLength(1);
});
