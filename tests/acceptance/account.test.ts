import { expect, test } from 'vitest';
import { newEmail } from '../../backend/tests/support';
import { signInOnScreen, stageForFile, type Device } from './support';

const MODERATOR = 'moderator@example.org';
const EMPTY_STATE = 'Add your first observing site';

const stage = stageForFile({ env: { MODERATOR_EMAILS: MODERATOR } });

const backgroundsOn = ({ page }: Device) =>
  page.locator('[data-testid="background-image"], img[src*="backgrounds/"]').count();

test('1. Empty start', async () => {
  // Chromium refuses location access to a page that was not granted it.
  const device = await stage.open();
  for (let panel = 0; panel < 3; panel++) {
    await device.button('Continue').click();
  }
  await device.button('Allow location access').click();
  await signInOnScreen(stage, device, newEmail(), 'Ana Lima');

  await device.text(EMPTY_STATE).waitFor();
  expect(await device.page.getByText('Current location').count()).toBe(0);
});

test('11. Dark mode', async () => {
  const user = await stage.server.signIn({ email: MODERATOR, premium: true });
  const { id } = await user.addSite();
  const { now } = (await user.get(`/forecast?locationId=${id}`)).body;
  const device = await stage.open({ user, path: 'settings' });
  await expect.poll(() => backgroundsOn(device)).toBeGreaterThan(0);

  await device.page.getByRole('switch', { name: 'Dark mode' }).click();
  await expect.poll(() => backgroundsOn(device)).toBe(0);
  await expect.poll(async () => (await user.get('/profile')).body.darkMode).toBe(true);

  const fetched: string[] = [];
  device.page.on('request', request => fetched.push(request.url()));
  const paths = [
    ...['', 'add-site', 'compare', 'alerts', 'chat', 'chat/general', 'premium'],
    ...['', '/edit', '/alert', `/hours/${now.time}`].map(page => `sites/${id}${page}`),
    ...['thresholds', 'subscription', 'blocked', 'reports', 'credits'].map(
      page => `settings/${page}`
    ),
    'settings',
  ];
  for (const path of paths) {
    await device.goto(path);
    await device.page.getByRole('heading').first().waitFor();
    await expect.poll(() => device.page.getByRole('progressbar').count()).toBe(0);
    expect(await device.page.title(), path).not.toContain('Link not found');
    expect(await backgroundsOn(device), path).toBe(0);
  }

  await device.button('Sign out').click();
  await device.button('Sign out of this device').click();
  await device.field('Email').waitFor();
  await device.page.reload();
  await device.field('Email').waitFor();
  expect(await backgroundsOn(device)).toBe(0);
  expect(fetched.filter(url => url.includes('backgrounds/'))).toEqual([]);
});

test('12. Delete account', async () => {
  const user = await stage.server.signIn();
  await user.addSite({ name: 'Ridge' });
  await user.addSite({ name: 'Lake', lat: 53.4, lon: 12.7 });
  const device = await stage.open({ user });
  await device.text('Ridge').waitFor();
  await device.text('Lake').waitFor();

  await device.openTab('Settings');
  await device.button('Delete account').click();
  await device.button('Delete for good').click();
  await device.text('Your account has been deleted.').waitFor();
  await expect.poll(() => device.page.evaluate(() => Object.keys(localStorage))).toEqual([]);

  await signInOnScreen(stage, device, user.email, 'Ana Again');
  await device.text(EMPTY_STATE).waitFor();
  expect(await device.page.getByText(/Ridge|Lake/).count()).toBe(0);
});
