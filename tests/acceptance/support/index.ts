import { afterAll, afterEach, beforeAll, expect } from 'vitest';
import type { Device } from './device';
import { startStage, type Stage, type StageOptions } from './stage';

export * from './device';
export type { Stage };

/**
 * One stage for a file's tests. After each test its devices close, the weather resets, and any
 * error that a page logged fails it. The clock stays where the test left it.
 */
export function stageForFile(options?: StageOptions): Stage {
  const stage = {} as Stage;
  beforeAll(async () => void Object.assign(stage, await startStage(options)));
  afterEach(async ({ task }) => {
    const pages = stage.browser.contexts().flatMap(context => context.pages());
    if (task.result?.state === 'fail') {
      for (const page of pages) {
        console.log(`${page.url()} showed:\n${await page.locator('body').ariaSnapshot()}`);
      }
    }
    const errors = await stage.closeDevices();
    stage.providers.reset();
    expect(errors).toEqual([]);
  });
  afterAll(() => stage.stop?.());
  return stage;
}

/** Goes through Sign-in as a person does. `displayName` is for a new account. */
export async function signInOnScreen(
  { server }: Stage,
  { field, button }: Device,
  email: string,
  displayName?: string
) {
  await field('Email').fill(email);
  await button('Send code').click();
  await field('Code').waitFor();
  await field('Code').fill(server.codeFor(email));
  if (displayName) {
    await field('Display name').fill(displayName);
    await button('Continue').click();
  }
}

/** Axe finds nothing serious once fades have ended. Also takes the screen's picture. */
export async function expectAccessible(device: Device, screenName: string) {
  await device.screenshot(screenName);
  await expect.poll(device.accessibilityFaults, { message: screenName }).toEqual([]);
}
