import { onlineManager } from '@tanstack/react-query';
import { cleanup, configure } from '@testing-library/react-native';

configure({ asyncUtilTimeout: 20_000 });

// The whole app runs here, with timers and sockets that no test can wrap in act().
const reportError = console.error;
console.error = (message, ...rest) => {
  if (!String(message).includes('not wrapped in act(')) {
    reportError(message, ...rest);
  }
};

// The app is loaded only here, after a test file's own `jest.mock` calls have taken effect.
afterEach(async () => {
  cleanup();
  jest.useRealTimers();
  await require('./renderApp').forgetEverything();
  onlineManager.setOnline(true);
});
