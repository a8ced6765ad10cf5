import { describe, expect, test } from 'vitest';
import { newEmail } from '../../backend/tests/support';
import { expectAccessible, PHONE, signInOnScreen, SMALL_PHONE, stageForFile } from './support';

const stage = stageForFile();

describe.each([PHONE, SMALL_PHONE])('at $width by $height', viewport => {
  const named = (screen: string) => `${screen}-${viewport.width}`;

  test('Onboarding and Sign-in are accessible', async () => {
    const device = await stage.open({ viewport });
    const { text, button, field } = device;
    for (const [index, title] of [/worth it/, /clear nights/, /Look up together/].entries()) {
      await text(title).waitFor();
      await expectAccessible(device, named(`onboarding-${index + 1}`));
      await button('Continue').click();
    }
    await expectAccessible(device, named('onboarding-location'));
    await button('Skip').click();

    await button('Send code').click();
    await text('Enter an email address').waitFor();
    await expectAccessible(device, named('sign-in-email'));
    const email = newEmail();
    await field('Email').fill(email);
    await button('Send code').click();
    await text('in its terminal').waitFor();
    await expectAccessible(device, named('sign-in-code'));
    await field('Code').fill(stage.server.codeFor(email));
    await field('Display name').waitFor();
    await expectAccessible(device, named('sign-in-name'));
  });

  test('Settings and the screens under it are accessible', async () => {
    const user = await stage.server.signIn();
    const device = await stage.open({ user, viewport, path: 'settings' });
    const { page, text, button, goBack } = device;
    await text('Free').waitFor();
    await expectAccessible(device, named('settings'));

    await button('Delete account').click();
    await button('Delete for good').waitFor();
    await expectAccessible(device, named('delete-account'));
    await button('Cancel').click();
    // Focus returns to the row, which may scroll it into view.
    await button('Delete account').and(page.locator(':focus')).waitFor();

    await button(/^Credits/).click();
    await text('We change the data').waitFor();
    await expectAccessible(device, named('credits'));
    await goBack();

    await button(/^Subscription/).click();
    await text('Free plan').waitFor();
    await expectAccessible(device, named('subscription-free'));
    await button('See what Premium adds').click();
    await text('Nothing is charged').waitFor();
    await expectAccessible(device, named('paywall'));
    await button('Buy').click();
    await text('0 of 168').waitFor();
    await expectAccessible(device, named('subscription-premium'));
    await goBack();

    await button(/^Personal thresholds/).click();
    await page.getByRole('slider', { name: 'Maximum wind' }).fill('36');
    await expectAccessible(device, named('thresholds'));
    await button('Save').click();
    await text('Thresholds saved.').waitFor();
    expect((await user.get('/thresholds')).body.maxWind).toBe(10);

    await device.goto('no/such/page');
    await text('This link leads nowhere').waitFor();
    await expectAccessible(device, named('bad-link'));
  });
});

test('a link that is opened signed out resumes after sign-in', async () => {
  const { email } = await stage.server.signIn();
  const device = await stage.open({ path: 'settings/credits' });
  await device.button('Skip').click();
  await device.button('Skip').click();
  await signInOnScreen(stage, device, email);
  await device.text('We change the data').waitFor();
  await device.goBack();
  await device.text('Dark mode').waitFor();
  await expect.poll(() => new URL(device.page.url()).pathname).toBe('/app/settings');
});

test('a session that is revoked while the app is open returns to Sign-in', async () => {
  const user = await stage.server.signIn();
  const device = await stage.open({ user, path: 'settings' });
  await device.text('Free').waitFor();
  await user.post('/auth/sign-out');
  await device.text('Your session has ended').waitFor();
  expect(await device.page.evaluate(() => JSON.stringify(localStorage))).not.toContain(user.token);
});

test('a new account in the United States starts with its units and clock', async () => {
  const email = newEmail();
  const device = await stage.open({ locale: 'en-US', timezoneId: 'America/Denver' });
  await device.button('Skip').click();
  await device.button('Skip').click();
  await signInOnScreen(stage, device, email, 'Sam');
  await device.openTab('Settings');
  const { profile } = await stage.server.signIn({ email });
  expect(profile).toMatchObject({ units: 'imperial', clock: 'h12', timezone: 'America/Denver' });
});

test('Settings works by keyboard, and a dialog closes by Escape or a tap outside', async () => {
  const user = await stage.server.signIn();
  const { page, button, field } = await stage.open({ user, path: 'settings' });
  await page.getByRole('radio', { name: '12h' }).press('Space');
  await page.getByRole('switch', { name: 'Dark mode' }).press('Space');
  await expect
    .poll(async () => (await user.get('/profile')).body)
    .toMatchObject({ clock: 'h12', darkMode: true });

  for (const close of [() => page.keyboard.press('Escape'), () => page.mouse.click(195, 60)]) {
    await button(/^Change display name/).press('Enter');
    await field('Display name').click();
    await close();
    await field('Display name').waitFor({ state: 'detached' });
  }
});
