import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, waitFor } from '@testing-library/react-native';
import { openInTabs } from '@navigation/navigationRef';
import { onSignOut } from '@services/account/session';
import { setPreferences, usePreferences } from '@store/preferences';
import { aProfile, FakeServer, refuse, TEST_TOKEN } from '@testing/fakeServer';
import { press, setValue, type } from '@testing/gestures';
import { closeApp, renderApp, returnToForeground, setOnline } from '@testing/renderApp';

const openSettings = (server?: FakeServer) => renderApp({ server, path: 'settings' });
const backgrounds = () =>
  screen.queryAllByTestId('background-image', { includeHiddenElements: true });
const everythingSaved = async () =>
  JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));

test('dark mode removes the background, and still holds after signing out', async () => {
  const server = await openSettings();
  expect(backgrounds()).not.toEqual([]);
  await setValue('Dark mode', true);
  expect(backgrounds()).toEqual([]);
  await waitFor(() => expect(server.profile.darkMode).toBe(true));

  await press('Sign out');
  await press('Sign out of this device');
  await screen.findByLabelText('Email');
  expect(backgrounds()).toEqual([]);
});

test('choices made offline hold across a restart, and are sent on reconnecting', async () => {
  const server = await openSettings();
  await setOnline(server, false);
  await press('Imperial', 'radio');
  expect(screen.getByRole('radio', { name: 'mph' })).toBeChecked();
  await press('m/s', 'radio');
  await press('12h', 'radio');
  expect(await screen.findByText(/Saved on this device/)).toBeOnTheScreen();
  await closeApp();

  await openSettings(server);
  await setOnline(server, false);
  expect(screen.getByRole('radio', { name: 'Imperial' })).toBeChecked();
  expect(server.profile.units).toBe('metric');
  await setOnline(server, true);
  await waitFor(() =>
    expect(server.profile).toMatchObject({ units: 'imperial', windUnit: 'ms', clock: 'h12' })
  );
});

test('a new name is saved, and a failed save keeps what was typed', async () => {
  const server = await openSettings();
  await press(/Change display name/);
  await type('Display name', 'Vega');
  server.reachable = false;
  await press('Save');
  expect(await screen.findByText("Can't reach the server")).toBeOnTheScreen();
  server.reachable = true;
  await press('Save');
  expect(await screen.findByText('Vega')).toBeOnTheScreen();
  expect(server.profile.displayName).toBe('Vega');
});

test('Reports shows once the person is made a moderator', async () => {
  const server = await openSettings();
  expect(screen.queryByText('Reports')).toBeNull();
  server.profile = aProfile({ isModerator: true });
  await returnToForeground();
  expect(await screen.findByText('Reports')).toBeOnTheScreen();
});

test("the profile takes the phone's zone", async () => {
  const server = new FakeServer();
  const { timezone } = server.profile;
  server.profile = aProfile({ timezone: 'Antarctica/Troll' });
  await openSettings(server);
  await waitFor(() => expect(server.profile.timezone).toBe(timezone));
});

test('a zone that the server refuses does not hold back other choices', async () => {
  const server = new FakeServer();
  const details = [{ field: 'timezone', message: 'Unknown zone' }];
  server.profile = aProfile({ timezone: 'Antarctica/Troll' });
  server.on('PATCH /profile', ({ body }) =>
    body.timezone
      ? refuse(400, 'invalid_input', 'Unknown zone', { details })
      : Object.assign(server.profile, body)
  );
  await openSettings(server);
  await press('Imperial', 'radio');
  await waitFor(() => expect(server.profile.units).toBe('imperial'));
});

test('signing out ends the session on the server and forgets it on the device', async () => {
  const cleanUp = jest.fn();
  const stopListening = onSignOut(cleanUp);
  const server = await openSettings();
  await waitFor(async () => expect(await everythingSaved()).toContain('entitlement'));
  await press('Sign out');
  await press('Sign out of this device');
  await screen.findByLabelText('Email');
  stopListening();

  expect(cleanUp.mock.calls).toEqual([['signedOut']]);
  expect(server.sessionValid).toBe(false);
  const traces = new RegExp(`${TEST_TOKEN}|ana@|entitlement`);
  await waitFor(async () => expect(await everythingSaved()).not.toMatch(traces));
});

test('an account is deleted only once the server agrees, and then leaves nothing behind', async () => {
  const server = await openSettings();
  await AsyncStorage.setItem('draft', 'Saturn tonight?');
  await press('Delete account');
  server.reachable = false;
  await press('Delete for good');
  expect(await screen.findByText("Can't reach the server")).toBeOnTheScreen();

  server.reachable = true;
  await press('Delete for good');
  expect(await screen.findByText('Your account has been deleted.')).toBeOnTheScreen();
  expect(server.profile).toBeNull();
  await waitFor(async () => expect(await AsyncStorage.getAllKeys()).toEqual([]));
});

async function signOutOnScreen() {
  await press('Sign out');
  await press('Sign out of this device');
  await screen.findByLabelText('Email');
}

async function signInOnScreen() {
  await type('Email', 'someone@example.org');
  await press('Send code');
  await type('Code', '000000');
}

test('a sign-out made offline reaches the server later, even after a restart', async () => {
  const server = await openSettings();
  await setOnline(server, false);
  await signOutOnScreen();
  await closeApp();
  await renderApp({ server, signedIn: false });
  await setOnline(server, false);
  expect(server.sessionValid).toBe(true);

  await setOnline(server, true);
  await waitFor(() => expect(server.sessionValid).toBe(false));
  await waitFor(async () => expect(await everythingSaved()).not.toContain(TEST_TOKEN));
});

test('a deletion cannot be cancelled on its way, and counts although its reply is lost', async () => {
  let finishDeleting;
  const server = await openSettings(
    new FakeServer().on('DELETE /profile', () => new Promise(resolve => (finishDeleting = resolve)))
  );
  await press('Delete account');
  await press('Delete for good');
  await waitFor(() => expect(screen.getByRole('button', { name: 'Cancel' })).toBeDisabled());

  Object.assign(server, { sessionValid: false, losesReplies: true });
  await act(async () => finishDeleting());
  await screen.findByText("Can't reach the server");
  server.losesReplies = false;
  await press('Delete for good');
  expect(await screen.findByText('Your account has been deleted.')).toBeOnTheScreen();
});

test('dark mode and the detail level stay with their owner, and pass to no one else', async () => {
  const server = await openSettings();
  await setValue('Dark mode', true);
  await act(async () => setPreferences({ detailLevel: 'photographer' }));
  await signOutOnScreen();
  await signInOnScreen();
  await act(async () => openInTabs({ screen: 'SettingsTab' }));
  await screen.findByText('ana@example.org');
  expect(usePreferences.getState()).toMatchObject({ darkMode: true, detailLevel: 'photographer' });

  await signOutOnScreen();
  const ben = { id: '0a000000-0000-4000-8000-000000000003' };
  server.profile = null;
  server.on('POST /profile', ({ body }) => (server.profile = aProfile({ ...body, ...ben })));
  await signInOnScreen();
  await type('Display name', 'Ben');
  await press('Continue');
  await waitFor(() => expect(backgrounds()).not.toEqual([]));
  expect(server.profile.darkMode).toBe(false);
  expect(usePreferences.getState().detailLevel).toBe('observer');
});
