import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

let deviceConnected = true;

/** Feeds the network's and the app's state to TanStack's managers, which everything else reads. */
export function watchConnectivity(): () => void {
  // NetInfo would otherwise probe a Google address.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const stopWatchingNetwork = NetInfo.addEventListener(({ isConnected }) => {
    deviceConnected = isConnected !== false;
    onlineManager.setOnline(deviceConnected);
  });
  const appState = AppState.addEventListener('change', state =>
    focusManager.setFocused(state === 'active')
  );
  return () => {
    stopWatchingNetwork();
    appState.remove();
    deviceConnected = true;
  };
}

/** A server on this very device answers even when the device has no network. */
export function noteServerContact(answered: boolean): void {
  onlineManager.setOnline(answered || deviceConnected);
}

/** Runs now, and again on reconnecting and on each return to the app, until it is stopped. */
export function nowAndOnReturn(run: () => unknown): () => void {
  run();
  const stops = [
    onlineManager.subscribe(isOnline => isOnline && run()),
    focusManager.subscribe(isFocused => isFocused && run()),
  ];
  return () => stops.forEach(stop => stop());
}
