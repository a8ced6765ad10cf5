import { expect, test } from 'vitest';
import { signInOnScreen, stageForFile, type Device } from './support';

const stage = stageForFile();

/** The server carries out the next such request, but its reply never arrives. */
async function loseNextReply({ page }: Device, method: string, path: string) {
  let isLost = false;
  await page.route(`**${path}`, async route => {
    if (isLost || route.request().method() !== method) {
      return route.continue();
    }
    isLost = true;
    await route.fetch();
    await route.abort();
  });
}

async function signOut({ openTab, button, field }: Device) {
  await openTab('Settings');
  await button('Sign out').click();
  await button('Sign out of this device').click();
  await field('Email').waitFor();
}

test('a retried Save makes one site', async () => {
  const user = await stage.server.signIn();
  const device = await stage.open({ user, path: 'add-site' });
  await device.field('Town or coordinates').fill('48.85, 2.35');
  await device.page.keyboard.press('Enter');
  await device.button('Next').click();
  await device.field('Name').fill('Rooftop');
  await loseNextReply(device, 'POST', '/locations');
  await device.button('Save').click();
  await device.button('Retry').click();
  await device.button(/^Rooftop /).waitFor();
  expect((await user.get('/locations')).body).toHaveLength(1);
});

test('a right code still signs in after a lost reply and a restart', async () => {
  const user = await stage.server.signIn();
  const device = await stage.open({ user });
  await signOut(device);
  await loseNextReply(device, 'POST', '/auth/verify');
  await signInOnScreen(stage, device, user.email);
  await device.text("Can't reach the server").waitFor();

  await device.page.reload();
  await device.field('Code').fill(stage.server.codeFor(user.email));
  await device.page.getByRole('tab', { name: 'Settings' }).waitFor();
  expect(await device.field('Code').count()).toBe(0);
});

test('a sign-out made offline ends the session once the device is back', async () => {
  const user = await stage.server.signIn();
  const device = await stage.open({ user });
  await device.text('Add your first observing site').waitFor();
  await device.context.setOffline(true);
  await signOut(device);
  expect((await user.get('/profile')).status).toBe(200);
  await device.context.setOffline(false);
  await expect.poll(async () => (await user.get('/profile')).status).toBe(401);
});

test('a deletion whose reply is lost is still reported, and empties the device', async () => {
  const device = await stage.open({ user: await stage.server.signIn(), path: 'settings' });
  await loseNextReply(device, 'DELETE', '/profile');
  await device.button('Delete account').click();
  await device.button('Delete for good').click();
  await device.text('Your account has been deleted.').waitFor();
  await expect.poll(() => device.page.evaluate(() => Object.keys(localStorage))).toEqual([]);
});
