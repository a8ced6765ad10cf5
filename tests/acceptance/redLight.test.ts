import sharp from 'sharp';
import { expect, test } from 'vitest';
import { chatter, MODERATOR_EMAIL, WITH_MODERATOR } from '../../backend/tests/support/chat';
import { SCREEN_PATHS } from '../../mobile/src/navigation/screenPaths';
import { PHONE, stageForFile } from './support';

const MOST_GREEN_OR_BLUE = 64;
// Tall enough to hold the whole of any screen.
const TALL = { ...PHONE, height: 4000 };
const SIGNED_OUT_SCREENS = ['Onboarding', 'SignIn'];

const stage = stageForFile({ ...WITH_MODERATOR, start: '2026-11-11T20:10:00Z' });

/** Every screen's first address, from the app's own table, so that no new screen is missed. */
function screenPaths(screens = SCREEN_PATHS, found = {}) {
  for (const [name, entry] of Object.entries(screens)) {
    if (entry.screens) {
      screenPaths(entry.screens, found);
    } else {
      found[name] ??= entry.path ?? entry;
    }
  }
  return found;
}

async function brightestOf(picture) {
  const { channels } = await sharp(picture).stats();
  const [red, green, blue] = channels.map(channel => channel.max);
  return { red, greenOrBlue: Math.max(green, blue) };
}

async function expectRed(device, name) {
  await device.screenshot(`red-${name}`);
  const { red, greenOrBlue } = await brightestOf(await device.page.screenshot());
  expect.soft(greenOrBlue, name).toBeLessThanOrEqual(MOST_GREEN_OR_BLUE);
  expect.soft(red, `${name} shows something`).toBeGreaterThan(200);
}

async function settle({ page }) {
  await page.waitForLoadState('networkidle');
  await expect.poll(() => page.getByRole('progressbar', { name: /^Loading/ }).count()).toBe(0);
}

async function inRedLight(user, viewport = PHONE) {
  const device = await stage.open({ user, path: 'settings', viewport });
  const asUsual = await device
    .text('Dark mode')
    .waitFor()
    .then(() => device.page.screenshot());
  expect((await brightestOf(asUsual)).greenOrBlue).toBeGreaterThan(200);
  await device.page.getByRole('switch', { name: 'Red light' }).click();
  return device;
}

test('every screen is red or black, at the level that draws the most', async () => {
  const user = await stage.server.signIn({ email: MODERATOR_EMAIL, premium: true });
  const site = await user.addSite({ name: 'Ridge 🌲' });
  await user.addSite({ name: 'Teide', lat: 28.3, lon: -16.51 });
  await user.put(`/locations/${site.id}/alert-rule`, {
    minScore: 75,
    minRunHours: 2,
    quietStart: '23:30',
    quietEnd: '07:00',
    enabled: true,
  });
  const [ana, ben] = [await chatter(stage.server, 'Ana'), await chatter(stage.server, 'Ben')];
  await ben.report(await ana.say('Clear here 🌌💚'));
  const device = await inRedLight(user, TALL);
  await device.goto(`sites/${site.id}`);
  await device.page.getByRole('radio', { name: 'Astrophoto' }).click();
  await device.page.getByTestId('night-chart').locator('canvas, svg').first().waitFor();
  await expectRed(device, 'chart');

  const values = { ':locationId': site.id, ':roomId': 'general', ':start': 'now', '*': 'nowhere' };
  const paths = Object.entries(screenPaths()).filter(
    ([name]) => !SIGNED_OUT_SCREENS.includes(name)
  );
  expect(Object.fromEntries(paths)).toMatchObject({ Locations: '', Paywall: 'premium' });
  for (const [name, path] of paths) {
    await device.goto(path.replace(/:\w+|\*/g, parameter => values[parameter]));
    await settle(device);
    expect(device.page.url(), name).not.toContain('undefined');
    await expectRed(device, name);
  }
}, 420_000);

test('so are the first frames, loading, failure, dialogs and the way back in', async () => {
  const user = await stage.server.signIn();
  const site = await user.addSite();
  const device = await inRedLight(user);
  const { page, context, button, text } = device;

  const frames = [];
  const film = await context.newCDPSession(page);
  film.on('Page.screencastFrame', ({ data, sessionId }) => {
    frames.push(Buffer.from(data, 'base64'));
    film.send('Page.screencastFrameAck', { sessionId }).catch(() => {});
  });
  await expectRed(device, 'settings');
  await film.send('Page.startScreencast', { format: 'png' });
  let refuseForecast;
  const refusal = new Promise(resolve => (refuseForecast = resolve));
  await page.route('**/forecast?*', route => refusal.then(() => route.abort()));
  await page.evaluate(() =>
    Object.keys(localStorage)
      .filter(key => key.includes('forecast'))
      .forEach(key => localStorage.removeItem(key))
  );
  await device.goto(`sites/${site.id}`);
  await page.getByRole('progressbar', { name: 'Loading the forecast' }).waitFor();
  await expectRed(device, 'loading');
  await film.send('Page.stopScreencast');
  const filmed = await Promise.all(frames.map(brightestOf));
  expect(filmed.length).toBeGreaterThan(1);
  expect(Math.max(...filmed.map(frame => frame.greenOrBlue))).toBeLessThanOrEqual(
    MOST_GREEN_OR_BLUE
  );

  refuseForecast();
  await text('No forecast yet').waitFor();
  await expectRed(device, 'failure');

  await device.openTab('Settings');
  await button(/^Change display name/).click();
  // The browser draws a selection and a focus ring in colours of its own.
  await device.field('Display name').selectText();
  await expectRed(device, 'dialog');
  await button('Cancel').click();
  await button('Sign out').click();
  await button('Sign out of this device').click();
  await device.field('Email').waitFor();
  await expectRed(device, 'SignIn');

  await page.evaluate(() => {
    const saved = JSON.parse(localStorage.preferences);
    localStorage.preferences = JSON.stringify({
      ...saved,
      state: { ...saved.state, onboarded: false },
    });
  });
  await device.goto('');
  await text(/worth it/).waitFor();
  await expectRed(device, 'Onboarding');
});
