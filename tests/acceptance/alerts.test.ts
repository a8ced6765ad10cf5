import { beforeEach, describe, expect, test } from 'vitest';
import { HOUR_MS, MINUTE_MS } from '@stargazing/core/time';
import { TEST_START } from '../../backend/tests/support';
import { clearFrom, historyOf, inboxOf, putRule } from '../../backend/tests/support/alerts';
import { runAlertJobs, settleAlerts } from '../../backend/tests/support/alerts';
import { TOMORROW_NIGHT, TONIGHT } from '../../backend/tests/support/alerts';
import { forecastOf } from '../../backend/tests/support/weather';
import { signInOnScreen } from './support';
import { expectAccessible, PHONE, SMALL_PHONE, stageForFile, type Device } from './support';

const stage = stageForFile();
const TEXT = 'Ridge: 22:00–01:00 tonight, peak 80.';

beforeEach(async () => {
  await stage.setTime(TEST_START);
  stage.providers.setWeather(clearFrom(TONIGHT));
});

let places = 0;

async function observer(options = {}) {
  const user = await stage.server.signIn(options);
  const site = await user.addSite({ name: 'Ridge', lat: 52 + ++places / 100 });
  await settleAlerts(stage.server);
  return { user, site };
}

/** Headless Chromium has no notification tray, so this stands in for it and for the prompt. */
async function openWithTray(user, path = 'alerts') {
  const device = await stage.open({ user, path: 'settings' });
  const tray = { shown: [] as string[], prompts: 0 };
  await device.page.exposeFunction('noteShown', (body: string) => tray.shown.push(body));
  await device.page.exposeFunction('notePrompt', () => tray.prompts++);
  await device.page.addInitScript(`
    window.Notification = class {
      static get permission() { return localStorage.notifications ?? 'default'; }
      static async requestPermission() {
        notePrompt();
        return (localStorage.notifications = 'granted');
      }
      constructor(title, { body }) { noteShown(body); }
      close() {}
    };`);
  await device.goto(path);
  return { ...device, tray };
}

const switchOf = ({ page }: Device, name: string) => page.getByRole('switch', { name });

test('7. Alert fires', async () => {
  stage.providers.setWeather(clearFrom());
  const { user, site } = await observer();
  const device = await openWithTray(user);
  const { page, text, button, tray } = device;
  await text('75 or more for 2 hours').waitFor();
  expect(tray.prompts).toBe(0);
  await switchOf(device, 'Alerts for Ridge').click();
  await text('Nothing in the next 48 hours').waitFor();
  expect(tray.prompts).toBe(1);

  async function refresh() {
    await stage.advance(2 * MINUTE_MS);
    await forecastOf(user, site, { pull: true });
    await settleAlerts(stage.server);
  }
  stage.providers.setWeather(clearFrom(TONIGHT));
  await refresh();
  await expect.poll(() => tray.shown).toEqual([TEXT]);
  await text(TEXT).click();
  await page.waitForURL(`**/sites/${site.id}?night=2026-11-11`);
  await expect.poll(() => inboxOf(user)).toEqual([]);

  await refresh();
  const collected = page.waitForResponse('**/push/inbox');
  await device.goto('alerts');
  await collected;
  await text(/^Seen /).waitFor();
  expect(await historyOf(user)).toHaveLength(1);
  expect([tray.shown, await button('Dismiss alert').count()]).toEqual([[TEXT], 0]);
});

test('an alert sent to a closed app is shown when it opens', async () => {
  const { user, site } = await observer();
  await putRule(user, site);
  const { text, button } = await stage.open({ user, path: 'alerts' });
  await text(TEXT).waitFor();
  await button('Dismiss alert').click();
  await text('Notifications off').waitFor();
});

test('quiet hours set in the editor hold an alert until they end', async () => {
  const { user, site } = await observer();
  const device = await stage.open({ user, path: `sites/${site.id}/alert` });
  const { page, text, button } = device;
  await switchOf(device, 'Quiet hours').click();
  await page.getByLabel('From', { exact: true }).fill('14:00');
  await page.getByLabel('Until', { exact: true }).fill('17:00');
  await text('Held until 17:00').waitFor();
  await button('Save rule').click();
  await expect.poll(() => historyOf(user)).toMatchObject([{ state: 'held' }]);
  expect(await button('Dismiss alert').count()).toBe(0);

  await stage.advance(2 * HOUR_MS);
  await runAlertJobs(stage.server);
  await text(TEXT).waitFor();
});

test('quiet hours are shown on the chosen clock, and can be typed on either', async () => {
  const { user, site } = await observer({ clock: 'h12' });
  const device = await stage.open({ user, path: `sites/${site.id}/alert` });
  const { field, button, text } = device;
  await switchOf(device, 'Quiet hours').click();
  expect(await field('From').inputValue()).toBe('11\u00a0pm');
  await field('From').fill('late');
  await text('Quiet start must be a time such as 22:30').waitFor();
  await field('From').fill('22:15');
  await field('Until').fill('6.30 AM');
  expect(await field('From').inputValue()).toBe('10:15\u00a0pm');
  await expectAccessible(device, 'alert-rule-first');
  await button('Save rule').click();
  await expect
    .poll(async () => (await user.get('/alert-rules')).body)
    .toMatchObject([{ quietStart: '22:15', quietEnd: '06:30', enabled: true }]);
});

test('an alert opens its own night in the forecast that raised it, and goes when it is called off', async () => {
  stage.providers.setWeather(clearFrom());
  const { user, site } = await observer();
  await putRule(user, site);
  const device = await stage.open({ user, path: `sites/${site.id}?night=2026-11-11` });
  const { text, button } = device;
  async function forecastTurns(...starts) {
    stage.providers.setWeather(clearFrom(...starts));
    await stage.advance(2 * MINUTE_MS);
    await forecastOf(user, site, { pull: true });
    await settleAlerts(stage.server);
  }
  await button(/Thursday night: No/).click();
  await forecastTurns(TONIGHT);
  await text(TEXT).click();
  await button(/Tonight: Go.*chosen/).waitFor();

  await forecastTurns(TONIGHT, TOMORROW_NIGHT);
  await text(/^Ridge: .* on Thursday night/).waitFor();
  await forecastTurns(TONIGHT);
  await text('Ridge: good skies are no longer expected on Thursday night.').waitFor();
  await expectAccessible(device, 'alert-called-off');
  await device.openTab('Alerts');
  await button(/Called off/)
    .nth(1)
    .waitFor();
  await expectAccessible(device, 'alerts-called-off');
});

test("a mail's link opens its night, also in a browser that has never signed in", async () => {
  stage.providers.setWeather(clearFrom(TOMORROW_NIGHT));
  const { user, site } = await observer();
  await user.patch('/profile', { alertEmails: true });
  await putRule(user, site);
  await settleAlerts(stage.server);
  const [, path] = new RegExp(`/app/(sites/${site.id}\\S+)`).exec(stage.server.output());
  const device = await stage.open({ path });
  await device.button('Skip').click();
  await device.button('Skip').click();
  await signInOnScreen(stage, device, user.email);
  await device.button(/Thursday night: Go.*chosen/).waitFor();
});

describe.each([PHONE, SMALL_PHONE])('at $width by $height', viewport => {
  const named = (screen: string) => `${screen}-${viewport.width}`;

  test('Alerts and Alert Rule are accessible', async () => {
    stage.providers.setWeather(query => ({
      ...clearFrom(TONIGHT, TOMORROW_NIGHT)(query),
      precipProb: query.lon > 20 ? 40 : 0,
      dewPoint: query.lon > 20 ? -1 : 0,
      temp: query.lon > 20 ? 2 : 10,
    }));
    const { user, site } = await observer();
    const name = 'Observatory meadow above the old quarry';
    const far = await user.addSite({ name, lat: 42 + viewport.width / 1000, lon: 24.7 });
    await user.addSite({ name: 'Back garden' });
    await settleAlerts(stage.server);
    await putRule(user, site, { quietStart: '14:00', quietEnd: '18:00' });
    await putRule(user, far);

    const device = await stage.open({ user, viewport, path: 'alerts' });
    const { page, text, button } = device;
    await text('Rain or snow possible, though the sky scores well').waitFor();
    await text(/^Tonight, 22:00–01:00/).waitFor();
    await expectAccessible(device, named('alert-banner'));
    await button('Dismiss alert').click();
    await expectAccessible(device, named('alerts'));
    await button('Email me').scrollIntoViewIfNeeded();
    await expectAccessible(device, named('alerts-offer'));
    await text('Held until 18:00').scrollIntoViewIfNeeded();
    await button('Email me').click();
    await text(/prints alert emails in its terminal/).scrollIntoViewIfNeeded();
    await expect.poll(async () => (await user.get('/profile')).body.alertEmails).toBe(true);
    await expectAccessible(device, named('alerts-mail'));

    await button(/^Edit rule for Ridge/).click();
    await text('Thursday night').waitFor();
    await expectAccessible(device, named('alert-rule'));
    await page.getByRole('slider', { name: 'Minimum score' }).fill('90');
    await text('The best run of 2 hours scores 80.').waitFor();
    await page.getByLabel('Until', { exact: true }).fill('14:00');
    await text('Quiet end must differ from quiet start').waitFor();
    await expectAccessible(device, named('alert-rule-nothing'));
  });
});
