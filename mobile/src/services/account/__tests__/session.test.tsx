import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, waitFor } from '@testing-library/react-native';
import { useSocketStatus } from '@services/socket';
import { FakeServer } from '@testing/fakeServer';
import {
  closeApp,
  currentRoute,
  renderApp,
  returnToForeground,
  setOnline,
} from '@testing/renderApp';

const ENDED = 'Your session has ended. Sign in again.';

test('starting offline signs no one out', async () => {
  const server = await renderApp();
  await closeApp();
  server.reachable = false;
  await renderApp({ server, signedIn: false, path: 'settings' });
  await setOnline(server, false);
  await returnToForeground();
  expect(await screen.findByText('Offline')).toBeOnTheScreen();
  expect(screen.getByText('ana@example.org')).toBeOnTheScreen();
});

test('a 401 returns to Sign-in with a message', async () => {
  const server = await renderApp();
  server.sessionValid = false;
  await returnToForeground();
  expect(await screen.findByText(ENDED)).toBeOnTheScreen();
  expect(useSocketStatus.getState()).toBe('closed');
});

test('a session that is revoked while the app is idle ends through the socket', async () => {
  const server = await renderApp({ path: 'settings' });
  await screen.findByText('Free');
  server.sessionValid = false;
  await act(async () => server.dropSockets(4401));
  expect(await screen.findByText(ENDED)).toBeOnTheScreen();
});

test.each(['{"state":{"tok', '{"state":{"token":7,"profile":[]},"version":1}', 'null'])(
  'the app starts as new when its saved session and preferences read %s',
  async saved => {
    await AsyncStorage.multiSet([
      ['session', saved],
      ['preferences', saved],
    ]);
    await closeApp();
    await renderApp({ signedIn: false });
    await waitFor(() => expect(currentRoute().name).toBe('Onboarding'));
  }
);

test('sample weather is announced, and still is when offline', async () => {
  const server = new FakeServer();
  server.about.sampleWeather = true;
  await renderApp({ server });
  expect(await screen.findByText('Sample weather')).toBeOnTheScreen();
  await setOnline(server, false);
  expect(await screen.findByText('Showing saved sample weather')).toBeOnTheScreen();
});
