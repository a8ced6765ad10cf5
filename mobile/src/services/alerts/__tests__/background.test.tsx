import notifee, { AuthorizationStatus, EventType } from '@notifee/react-native';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';
import BackgroundFetch from 'react-native-background-fetch';
import { useSocketStatus } from '@services/socket';
import { AlertServer, anAlert, resetPhone, RIDGE } from '@testing/alertWorld';
import { connectTo, currentRoute, renderApp, returnToForeground } from '@testing/renderApp';
import '../background';

const [[config, onWake, onTimeout]] = BackgroundFetch.configure.mock.calls;
const [[onHeadlessWake]] = BackgroundFetch.registerHeadlessTask.mock.calls;
const [[onBackgroundEvent]] = notifee.onBackgroundEvent.mock.calls;
const [[onForegroundEvent]] = notifee.onForegroundEvent.mock.calls;

const NIGHT = { locationId: RIDGE.id, night: '2026-11-11' };
const press = data => ({ type: EventType.PRESS, detail: { notification: { data } } });
const showsTheNight = () =>
  waitFor(() => expect(currentRoute()).toMatchObject({ name: 'Forecast', params: NIGHT }));

let phone;
let server;

beforeEach(() => {
  phone = resetPhone();
  server = new AlertServer();
  BackgroundFetch.finish.mockClear();
});

describe('a closed app', () => {
  beforeEach(async () => {
    AppState.currentState = 'background';
    await connectTo(server);
    server.inbox = [anAlert()];
  });

  it('asks to be woken after it is closed and after a reboot', () => {
    expect(config).toMatchObject({
      stopOnTerminate: false,
      startOnBoot: true,
      enableHeadless: true,
    });
  });

  it.each([
    ['a wake', () => onWake('task')],
    ['a headless wake', () => onHeadlessWake({ taskId: 'task', timeout: false })],
  ])('collects on %s, with nothing mounted', async (_, wake) => {
    await wake();
    expect(phone.shown).toHaveLength(1);
    expect(BackgroundFetch.finish.mock.calls).toEqual([['task']]);
  });

  it('gives its time back when it is offline or out of time', async () => {
    server.reachable = false;
    await onWake('offline');
    onTimeout('late');
    await onHeadlessWake({ taskId: 'headless', timeout: true });
    expect(BackgroundFetch.finish.mock.calls).toEqual([['offline'], ['late'], ['headless']]);
  });

  it('opens the night of a notification that was tapped before it started', async () => {
    await onBackgroundEvent(press(NIGHT));
    await renderApp({ server });
    await showsTheNight();
  });
});

describe('an open app', () => {
  async function launch() {
    await renderApp({ server });
    await waitFor(() => expect(useSocketStatus.getState()).toBe('ready'));
    await waitFor(() => expect(server.requestsTo('PUT /push/device')).toHaveLength(1));
  }

  it('collects at launch', async () => {
    server.inbox = [anAlert()];
    await launch();
    expect(phone.shown).toHaveLength(1);
  });

  it.each([
    ['word from the server', () => server.emit({ type: 'alert' })],
    ['a new socket', () => server.dropSockets()],
    ['coming to the front', returnToForeground],
  ])('collects on %s', async (_, happen) => {
    await launch();
    server.inbox = [anAlert()];
    await happen();
    await waitFor(() => expect(phone.shown).toHaveLength(1));
  });

  it('opens a tapped night, and ignores a tap that names none', async () => {
    await launch();
    await onForegroundEvent(press({ locationId: 'nowhere' }));
    expect(currentRoute().name).toBe('Locations');
    await onForegroundEvent(press(NIGHT));
    await showsTheNight();
  });

  it('shows a banner that opens the night when notifications are denied', async () => {
    phone.permission = AuthorizationStatus.DENIED;
    server.inbox = [anAlert()];
    await launch();
    fireEvent.press(await screen.findByText(/^Ridge: 22:00–01:00 tonight/));
    await showsTheNight();
    expect(screen.queryByLabelText('Dismiss alert')).toBeNull();
  });
});
