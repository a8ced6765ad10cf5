import { notifyManager, onlineManager } from '@tanstack/react-query';
import { act, cleanup, configure } from '@testing-library/react-native';

configure({ asyncUtilTimeout: 20_000 });
notifyManager.setNotifyFunction(notify => void act(notify));

// The app is loaded only here, after a test file's own `jest.mock` calls have taken effect.
afterEach(async () => {
  cleanup();
  jest.useRealTimers();
  await require('./renderApp').forgetEverything();
  onlineManager.setOnline(true);
});
