import { join } from 'node:path';
import { AxeBuilder } from '@axe-core/playwright';
import type { Browser, BrowserContextOptions } from 'playwright-core';
import type { TestUser } from '../../../backend/tests/support';

export const PHONE = { width: 390, height: 844 };
export const SMALL_PHONE = { width: 320, height: 640 };

const TALL = 3600;
const WAIT_MS = 45_000;

const HARMLESS_ERRORS = [
  // The browser's own line for any refused or failed request, which the app then handles.
  /^Failed to load resource/,
  /^WebSocket connection to .* failed/,
  // react-native-modal asks for Android's Back button everywhere.
  /^BackHandler is not supported on web/,
];

export interface DeviceOptions extends BrowserContextOptions {
  /** Who is signed in. Without one, this is a fresh install. */
  user?: Pick<TestUser, 'token' | 'profile'>;
  /** The page under /app/ to open. */
  path?: string;
  /** Grants location access, at this place. */
  position?: { lat: number; lon: number };
  /** What the device's clock reads as it starts. It runs on from there. */
  time?: number;
}

export function savedSession(
  origin: string,
  { token, profile }: NonNullable<DeviceOptions['user']>
) {
  const states = {
    session: { token, profile, unsentChoices: {} },
    preferences: { darkMode: profile.darkMode, detailLevel: 'observer', onboarded: true },
  };
  const localStorage = Object.entries(states).map(([name, state]) => ({
    name,
    value: JSON.stringify({ state, version: 1 }),
  }));
  return { cookies: [], origins: [{ origin, localStorage }] };
}

/** One person's phone: a browser profile of its own, with the app open. */
export async function openDevice(browser: Browser, origin: string, options: DeviceOptions = {}) {
  const { user, path = '', position, time, ...contextOptions } = options;
  const context = await browser.newContext({
    viewport: PHONE,
    locale: 'en-GB',
    timezoneId: user?.profile.timezone ?? 'Europe/Berlin',
    storageState: user && savedSession(origin, user),
    geolocation: position && { latitude: position.lat, longitude: position.lon },
    ...contextOptions,
    permissions: [...(position ? ['geolocation'] : []), ...(options.permissions ?? [])],
  });
  context.setDefaultTimeout(WAIT_MS);
  if (time !== undefined) {
    await context.clock.setSystemTime(time);
  }

  const page = await context.newPage();
  const errors: string[] = [];
  page.on('pageerror', error => errors.push(error.stack ?? error.message));
  page.on('console', message => {
    if (message.type() === 'error' && !HARMLESS_ERRORS.some(known => known.test(message.text()))) {
      errors.push(message.text());
    }
  });

  const goto = (to: string) => page.goto(`${origin}/app/${to}`);
  await goto(path);

  // Screens under the top one stay in the page, so each of these finds only what is showing.
  const showing = { visible: true };
  return {
    page,
    context,
    errors,
    goto,
    text: (text: string | RegExp) => page.getByText(text).filter(showing).first(),
    button: (name: string | RegExp) => page.getByRole('button', { name, exact: true }),
    field: (name: string | RegExp) => page.getByRole('textbox', { name, exact: true }),
    openTab: (name: string) => page.getByRole('tab', { name }).click(),
    goBack: () => page.getByLabel(/back$/i).filter(showing).last().click(),
    returnToForeground: () =>
      page.evaluate(async () => {
        for (const value of ['hidden', 'visible']) {
          Object.defineProperty(document, 'visibilityState', { value, configurable: true });
          document.dispatchEvent(new Event('visibilitychange'));
        }
      }),

    /** Saves a picture in SCREENSHOT_DIR, if that is set. */
    async screenshot(name: string) {
      const folder = process.env.SCREENSHOT_DIR;
      if (folder) {
        await page.evaluate(() => document.fonts.ready);
        await page.waitForTimeout(400);
        await page.screenshot({ path: join(folder, `${name}.png`) });
      }
    },

    /** What axe rates serious or critical. It skips some rules off screen, hence the tall window. */
    async accessibilityFaults() {
      const viewport = page.viewportSize() ?? PHONE;
      await page.setViewportSize({ ...viewport, height: TALL });
      const { violations } = await new AxeBuilder({ page }).analyze();
      await page.setViewportSize(viewport);
      return violations
        .filter(({ impact }) => impact === 'serious' || impact === 'critical')
        .flatMap(({ id, nodes }) => nodes.map(node => `${id}: ${node.html.slice(0, 300)}`));
    },
  };
}

export type Device = Awaited<ReturnType<typeof openDevice>>;
