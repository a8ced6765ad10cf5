import { expect, it } from 'vitest';
import { bodyOf } from '../../backend/tests/support';
import { chatter, MODERATOR_EMAIL, WITH_MODERATOR } from '../../backend/tests/support/chat';
import { stageForFile } from './support';

const stage = stageForFile(WITH_MODERATOR);

const person = (name, email?) => chatter(stage.server, name, email);
const openPhone = (user, path) => stage.open({ user, path, hasTouch: true });

/**
 * Two taps on one spot, with `between` awaited before the second. The page's timers stand still
 * meanwhile, so that a slow machine cannot stretch the double tap into two single ones.
 */
async function doubleTap({ page }, control, between) {
  await control.tap({ trial: true });
  const { x, y, width, height } = await control.boundingBox();
  const tap = () => page.touchscreen.tap(x + width / 2, y + height / 2);
  await page.evaluate(() => {
    const { setTimeout: realTimer } = window;
    const held = [];
    window.setTimeout = (run, ms, ...rest) =>
      realTimer(ms > 200 && ms < 1000 ? () => held.push(run) : run, ms, ...rest);
    window.releaseTimers = () => {
      window.setTimeout = realTimer;
      realTimer(() => held.forEach(run => run()), 1000);
    };
  });
  await tap();
  await between();
  await tap();
  await page.evaluate(() => window.releaseTimers());
  // Time for a request that the second tap should not have made.
  await page.waitForTimeout(1200);
}

it('restores one message, and unblocks one person', async () => {
  const moderator = await person('Warden', MODERATOR_EMAIL);
  const [sam, ...others] = await Promise.all(
    ['Sam', 'Ana', 'Ben', 'Cleo'].map(name => person(name))
  );
  for (const text of ['First', 'Second']) {
    const message = await sam.say(text);
    await Promise.all(others.map(other => other.report(message)));
  }
  await Promise.all(others.map(({ id }) => bodyOf(moderator.put(`/blocks/${id}`))));

  const device = await openPhone(moderator, 'settings/reports');
  await doubleTap(device, device.button('Restore').first(), () =>
    device.text('First').waitFor({ state: 'hidden' })
  );
  expect(await bodyOf(moderator.get('/moderation/reports'))).toHaveLength(1);

  await device.goto('settings/blocked');
  await doubleTap(device, device.button('Unblock Ana'), () =>
    device.button('Unblock Ana').waitFor({ state: 'hidden' })
  );
  expect(await bodyOf(moderator.get('/blocks'))).toHaveLength(2);
});

it.each([
  ['Report message', 'Spam'],
  ['Block Sam', 'Block'],
  ['Mute Sam', 'Unmute'],
])('on "%s" opens the next page of the menu, and no more', async (choice, next) => {
  const [moderator, sam] = [await person('Warden', MODERATOR_EMAIL), await person('Sam')];
  const roomId = { Spam: 'beginners', Block: 'equipment', Unmute: 'astrophotography' }[next];
  await sam.say('Cheap lasers', { roomId });
  await bodyOf(moderator.put(`/moderation/mutes/${sam.id}`, { hours: 24 }));
  const device = await openPhone(moderator, `chat/${roomId}`);
  const changes = [];
  device.page.on('request', request => {
    if (request.method() !== 'GET' && /blocks|moderation/.test(request.url())) {
      changes.push(request.url());
    }
  });

  await doubleTap(device, device.button(/^Options for Sam/), () => device.button(choice).waitFor());
  await doubleTap(device, device.button(choice), () => device.button(next).waitFor());

  expect(await device.button(next).isVisible()).toBe(true);
  expect(changes).toEqual([]);
  expect(await moderator.history(`${roomId}/messages`)).toMatchObject([{ reportCount: 0 }]);
});

it('on Next does not also save the site', async () => {
  const user = await stage.server.signIn();
  const device = await openPhone(user, 'add-site');
  await device.page.getByRole('textbox').first().fill('Berlin');
  await device.page.getByTestId('search-results').getByRole('button').first().tap();

  await doubleTap(device, device.button('Next'), () => device.button('Save').waitFor());
  expect(await bodyOf(user.get('/locations'))).toEqual([]);

  await device.button('Save').tap();
  await expect.poll(() => bodyOf(user.get('/locations'))).toHaveLength(1);
});
