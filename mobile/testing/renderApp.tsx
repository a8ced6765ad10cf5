import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { focusManager } from '@tanstack/react-query';
import { act, cleanup, render, waitFor } from '@testing-library/react-native';
import { type ReactElement } from 'react';
import { Linking } from 'react-native';
import { LINK_PREFIX } from '@config/release';
import { navigationRef } from '@navigation/navigationRef';
import { http } from '@services/http';
import { queryClient } from '@services/queryClient';
import { beginSession } from '@services/account/session';
import { socket } from '@services/socket';
import { DEFAULT_PREFERENCES, usePreferences } from '@store/preferences';
import { NO_SESSION, useSession } from '@store/session';
import { useUnsentSignOuts } from '@store/unsentSignOuts';
import { FakeServer, TEST_TOKEN } from './fakeServer';

/** Points the HTTP and socket clients at a fake server, for tests that draw nothing. */
export async function connectTo(server = new FakeServer(), { signedIn = true } = {}) {
  http.defaults.adapter = server.adapter;
  socket.transport = server.transport;
  if (signedIn && !useSession.getState().token) {
    await beginSession({ token: TEST_TOKEN, profile: server.profile });
  }
  return server;
}

interface AppOptions {
  server?: FakeServer;
  signedIn?: boolean;
  /** A link to open at launch, such as `sites/<id>`. */
  path?: string;
}

async function show(element: ReactElement) {
  render(element);
  await waitFor(() => expect(navigationRef.isReady()).toBe(true));
}

/** Launches the whole app, signed in unless told otherwise. */
export async function renderApp({ server, signedIn, path }: AppOptions = {}) {
  const connected = await connectTo(server, { signedIn });
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(path ? LINK_PREFIX + path : null);
  const { App } = require('../src/App');
  await show(<App />);
  return connected;
}

/** Closes the app, so that only what it saved on the device is left for the next `renderApp`. */
export async function closeApp() {
  await act(() => new Promise(resolve => setTimeout(resolve, 0)));
  cleanup();
  const saved = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  await forgetEverything();
  await AsyncStorage.multiSet(saved as [string, string][]);
  const stores = [useSession, usePreferences, useUnsentSignOuts];
  await Promise.all(stores.map(store => store.persist.rehydrate()));
}

export async function forgetEverything() {
  socket.stop();
  useSession.setState(NO_SESSION);
  usePreferences.setState(DEFAULT_PREFERENCES);
  useUnsentSignOuts.setState({ tokens: [] });
  queryClient.clear();
  await AsyncStorage.clear();
}

export const currentRoute = () => navigationRef.getCurrentRoute();

/** Takes the phone, and with it the server, off the network or back on. */
export async function setOnline(server: FakeServer, online: boolean) {
  server.reachable = online;
  await act(async () => {
    for (const [listener] of jest.mocked(NetInfo.addEventListener).mock.calls) {
      listener({ isConnected: online } as NetInfoState);
    }
  });
}

export async function returnToForeground() {
  await act(async () => {
    focusManager.setFocused(false);
    focusManager.setFocused(true);
  });
}
