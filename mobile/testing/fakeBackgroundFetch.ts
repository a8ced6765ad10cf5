import { Platform } from 'react-native';
import BackgroundFetch from 'react-native-background-fetch';

const TASK = 'react-native-background-fetch';
const isAndroid = Platform.OS === 'android';

/** Gives the mock of background fetch the behaviour of its sources (transistor-background-fetch 4.1). */
export function fakeBackgroundFetch(setNetwork: (isUp: boolean) => void) {
  let handlers = null;
  let headlessTask = null;
  let isRunning = false;

  /** A closed app has the network only for as long as its job lasts. */
  function finish() {
    if (isRunning) {
      isRunning = false;
      setNetwork(false);
    }
  }

  const system = {
    config: null,
    isRunning: () => isRunning,

    /** Starts the job, and only then the script, as for a process that was dead. */
    async wakeCold(loadScript: () => void, { timeout = false } = {}) {
      [handlers, headlessTask, isRunning] = [null, null, true];
      loadScript();
      if (isAndroid) {
        await headlessTask({ taskId: TASK, timeout });
      } else {
        await (timeout ? handlers.onTimeout(TASK) : handlers.onEvent(TASK));
      }
    },

    /** A wake while the app is still in memory. */
    async wake() {
      isRunning = true;
      await handlers.onEvent(TASK);
    },
  };

  BackgroundFetch.configure.mockImplementation(async (config, onEvent, onTimeout) => {
    // `BGTask.reschedule` finishes the task that is running before it schedules the next.
    if (isAndroid) {
      finish();
    }
    system.config = config;
    handlers = { onEvent, onTimeout };
    return BackgroundFetch.STATUS_AVAILABLE;
  });
  BackgroundFetch.registerHeadlessTask.mockImplementation(task => (headlessTask = task));
  BackgroundFetch.finish.mockImplementation(finish);
  return system;
}
