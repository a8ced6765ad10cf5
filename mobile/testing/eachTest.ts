import { onlineManager } from '@tanstack/react-query';
import { cleanup, configure } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { resetPhonePosition } from './fakeGeolocation';

configure({ asyncUtilTimeout: 20_000 });

// In development React takes a stack trace for each element, and Jest asks for 100 frames.
Error.stackTraceLimit = 10;

// React Native's preset makes this a mock, which records each of React's many thousand calls.
performance.now = Date.now;

function leaveOut(level: 'error' | 'warn', noise: string) {
  const report = console[level];
  console[level] = (message, ...rest) => {
    if (!String(message).includes(noise)) {
      report(message, ...rest);
    }
  };
}

// The whole app runs here, with timers and sockets that no test can wrap in act().
leaveOut('error', 'not wrapped in act(');
// From react-native-modal.
leaveOut('warn', 'InteractionManager has been deprecated');

const firstAppState = AppState.currentState;

beforeEach(resetPhonePosition);

// The app is loaded only here, after a test file's own `jest.mock` calls have taken effect.
afterEach(async () => {
  cleanup();
  jest.useRealTimers();
  await require('./renderApp').forgetEverything();
  onlineManager.setOnline(true);
  jest.restoreAllMocks();
  jest.clearAllMocks();
  AppState.currentState = firstAppState;
});
