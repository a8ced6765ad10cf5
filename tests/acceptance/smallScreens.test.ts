import type { Locator } from 'playwright-core';
import { expect, test } from 'vitest';
import { stageForFile } from './support';

const stage = stageForFile();

const viewport = { width: 320, height: 568 };

/** Whether a finger at the middle of its last line would touch it. */
const isUncovered = (words: Locator) =>
  words.evaluate(element => {
    const { x, width, bottom } = element.getBoundingClientRect();
    return element.contains(document.elementFromPoint(x + width / 2, bottom - 2));
  });

test("each of Onboarding's texts is in sight", async () => {
  const device = await stage.open({ viewport });
  const texts = [/^Every hour gets/, /^Say how good/, /^Ask a first/, /^Allow location access for/];
  for (const [index, words] of texts.entries()) {
    await expect.poll(() => isUncovered(device.text(words))).toBe(true);
    await device.screenshot(`onboarding-small-${index}`);
    if (index < texts.length - 1) {
      await device.button('Continue').click();
    }
  }
});

test("a site's details show their errors, and Back leads to the map", async () => {
  const device = await stage.open({ user: await stage.server.signIn(), viewport });
  const { page, field, button, text } = device;
  await button('Add').click();
  await field('Town or coordinates').fill('48.85, 2.35');
  await page.keyboard.press('Enter');
  await button('Next').click();
  await field('Horizon note').fill('Trees. '.repeat(40));
  await button('Save').click();
  await expect.poll(() => isUncovered(text(/^Horizon note must be/))).toBe(true);
  await device.screenshot('horizon-note-error');

  await field('Horizon note').fill('');
  await device.goBack();
  await button('Next').click();
  await field('Name').waitFor();
  await page.goBack();
  await field('Town or coordinates').waitFor();
  await device.goBack();
  await text('Add your first observing site').waitFor();
});

test('a status strip takes the top inset from the header', async () => {
  const user = await stage.server.signIn();
  const { page, context, text, screenshot } = await stage.open({ user, viewport });
  const session = await context.newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets: { top: 47 } });
  await page.reload();
  const title = page.getByRole('heading', { name: 'Locations' });
  const topOf = async (part: Locator) => (await part.boundingBox()).y;
  await expect.poll(() => topOf(title)).toBeGreaterThan(47);
  const withoutStrip = await topOf(title);

  await context.setOffline(true);
  await text('Showing what is saved').waitFor();
  await expect.poll(async () => (await topOf(title)) - withoutStrip).toBeLessThan(40);
  await screenshot('strip-under-a-notch');
});

test('Rename stays open when a long touch lifts', async () => {
  const user = await stage.server.signIn();
  await user.addSite({ name: 'Ridge' });
  const device = await stage.open({ user, hasTouch: true, isMobile: true });
  const { x, y } = await device.button(/^Ridge /).boundingBox();
  const session = await device.context.newCDPSession(device.page);
  const touch = (type, touchPoints) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints });
  await touch('touchStart', [{ x: x + 60, y: y + 20 }]);
  await device.field('Name').waitFor();
  await touch('touchEnd', []);

  await device.page.waitForTimeout(600);
  expect(await device.field('Name').isVisible()).toBe(true);
});
