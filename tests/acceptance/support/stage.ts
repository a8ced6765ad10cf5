import { startScriptedProviders } from '../../../backend/tests/support/scriptedProviders';
import { createTestClock, startTestServer, TEST_START } from '../../../backend/tests/support';
import { launchChromium } from './chromium';
import { openDevice, type Device, type DeviceOptions } from './device';

export interface StageOptions {
  env?: Record<string, string>;
  start?: number | string;
}

/** The real backend, scripted weather and a browser, all on one clock that a test can move. */
export async function startStage({ env, start = TEST_START }: StageOptions = {}) {
  const clock = createTestClock(start, { ticking: true });
  const providers = await startScriptedProviders(clock);
  const [server, browser] = await Promise.all([
    startTestServer({ clock, env: { ...providers.env, ...env } }),
    launchChromium(),
  ]);
  const devices: Device[] = [];

  async function setTime(time: number | string) {
    clock.set(time);
    await Promise.all(devices.map(({ context }) => context.clock.setSystemTime(clock.now())));
  }

  return {
    server,
    providers,
    clock,
    browser,
    setTime,
    advance: (ms: number) => setTime(clock.now() + ms),

    async open(options: DeviceOptions = {}) {
      const device = await openDevice(browser, server.url, { time: clock.now(), ...options });
      devices.push(device);
      return device;
    },

    /** Closes every device, and gives the errors that their pages logged. */
    async closeDevices() {
      const closing = devices.splice(0);
      const errors = closing.flatMap(device => device.errors);
      await Promise.all(closing.map(({ context }) => context.close()));
      return errors;
    },

    async stop() {
      await browser.close();
      await server.stop();
      await providers.close();
    },
  };
}

export type Stage = Awaited<ReturnType<typeof startStage>>;
