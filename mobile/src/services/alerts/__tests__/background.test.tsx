import { AuthorizationStatus } from '@notifee/react-native';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AppState, Platform } from 'react-native';
import { toIso } from '@stargazing/core/time';
import { refreshLocations } from '@services/sites/locations';
import { useSocketStatus } from '@services/socket';
import { AlertServer, anAlert, idOf, onPhone, resetPhone, RIDGE } from '@testing/alertWorld';
import { fakeBackgroundFetch } from '@testing/fakeBackgroundFetch';
import {
  closeApp,
  connectTo,
  currentRoute,
  renderApp,
  returnToForeground,
} from '@testing/renderApp';

const NIGHT = { locationId: RIDGE.id, night: '2026-11-11' };
const BANNER = /^Ridge: 22:00–01:00 tonight/;
const showsTheNight = () =>
  waitFor(() => expect(currentRoute()).toMatchObject({ name: 'Forecast', params: NIGHT }));

/** Runs the launch script afresh, on the same phone and the same app as the test. */
function loadScript() {
  const libraries = ['react-native', '@notifee/react-native', 'react-native-background-fetch'];
  for (const name of [...libraries, '../alertTaps', '../wakes']) {
    const shared = require(name);
    jest.doMock(name, () => shared);
  }
  jest.isolateModules(() => require('../background'));
}

let phone;
let server;
let wakes;

beforeEach(() => {
  phone = resetPhone();
  server = new AlertServer();
  wakes = fakeBackgroundFetch(isUp => (server.reachable = isUp));
});

describe('a closed app', () => {
  beforeEach(async () => {
    AppState.currentState = 'background';
    await connectTo(server);
    server.inbox = [anAlert()];
  });

  it('collects on a cold wake, with nothing mounted, and gives its time back', async () => {
    await wakes.wakeCold(loadScript);
    expect([phone.shown.length, server.inbox, wakes.isRunning()]).toEqual([1, [], false]);
  });

  it('gives its time back when it is offline or out of time', async () => {
    server.reachable = false;
    await wakes.wakeCold(loadScript);
    expect(wakes.isRunning()).toBe(false);
    await wakes.wakeCold(loadScript, { timeout: true });
    expect([phone.shown, wakes.isRunning()]).toEqual([[], false]);
  });

  it('shows a scheduled alert, and on Android acknowledges it there and then', async () => {
    server.inbox = [anAlert({ heldUntil: toIso(onPhone(11, 16)) })];
    await wakes.wakeCold(loadScript);
    server.reachable = true;
    await phone.waitUntil(onPhone(11, 16), { runsScript: true });
    expect(phone.shown).toHaveLength(1);
    expect(server.inbox).toHaveLength(Platform.OS === 'android' ? 0 : 1);
  });

  it('opens the night of a notification that is tapped from a cold start', async () => {
    await wakes.wakeCold(loadScript);
    server.reachable = true;
    await phone.launchByTap(phone.shown[0], loadScript);
    await renderApp({ server });
    await showsTheNight();
  });
});

describe('an open app', () => {
  async function launch() {
    loadScript();
    await renderApp({ server });
    await waitFor(() => expect(useSocketStatus.getState()).toBe('ready'));
    await waitFor(() => expect(server.requestsTo('PUT /push/device')).toHaveLength(1));
  }

  it('collects at launch, on word from the server, a new socket, a return and a wake', async () => {
    server.inbox = [anAlert()];
    await launch();
    expect(wakes.config).toMatchObject({
      stopOnTerminate: false,
      startOnBoot: true,
      enableHeadless: true,
    });
    const prompts = [
      () => server.emit({ type: 'alert' }),
      () => server.emit({ type: 'alert-follow-up' }),
      () => server.dropSockets(),
      returnToForeground,
      wakes.wake,
    ];
    for (const [index, prompt] of prompts.entries()) {
      await waitFor(() => expect([phone.shown.length, server.inbox]).toEqual([index + 1, []]));
      server.inbox = [anAlert({ id: idOf(index + 2) })];
      await prompt();
    }
    expect(phone.shown).toHaveLength(6);
  });

  it('marks the tab until the alert is opened, and ignores a tap that names no night', async () => {
    server.inbox = [anAlert()];
    await launch();
    await screen.findByLabelText('1 Alerts unread');
    await phone.tap({ data: { locationId: 'nowhere' } });
    expect(currentRoute().name).toBe('Locations');
    await phone.tap(phone.shown[0]);
    await showsTheNight();
    await screen.findByLabelText('Alerts');
  });

  describe('with notifications denied', () => {
    const LAKE = { ...RIDGE, id: idOf(200), name: 'Lake' };

    beforeEach(() => {
      phone.permission = AuthorizationStatus.DENIED;
      server.inbox = [anAlert()];
    });

    it('keeps a banner through a restart with no network, until it is opened', async () => {
      await launch();
      await screen.findByText(BANNER);
      await closeApp();
      phone = resetPhone();
      server.reachable = false;
      await renderApp({ server });
      fireEvent.press(await screen.findByText(BANNER));
      await showsTheNight();
      await waitFor(() => expect(screen.queryByLabelText('Dismiss alert')).not.toBeOnTheScreen());
    });

    it('sums up several sites, drops a deleted one, and opens the list', async () => {
      const others = [LAKE, { ...RIDGE, id: idOf(300), name: 'Moor' }];
      server.sites = [RIDGE, ...others];
      server.inbox.push(
        ...others.map(({ id, name }) => anAlert({ id, locationId: id, locationName: name }))
      );
      await launch();
      await screen.findByText('Ridge and 2 more sites.');
      server.sites = [RIDGE, LAKE];
      await refreshLocations();
      fireEvent.press(await screen.findByText('Ridge and Lake.'));
      await waitFor(() => expect(currentRoute().name).toBe('Alerts'));
    });
  });
});
