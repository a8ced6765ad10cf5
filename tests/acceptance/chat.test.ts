import { expect, it } from 'vitest';
import {
  chatter,
  fillRoom,
  MODERATOR_EMAIL,
  WITH_MODERATOR,
} from '../../backend/tests/support/chat';
import { expectAccessible, SMALL_PHONE, stageForFile } from './support';

const stage = stageForFile(WITH_MODERATOR);

const person = (name, email?) => chatter(stage.server, name, email);
const optionsFor = (device, name) => device.button(new RegExp(`^Options for ${name}`));

async function openRoom(user, roomId, options = {}) {
  const device = await stage.open({ user, path: `chat/${roomId}`, ...options });
  await device.field('Message').waitFor();
  return device;
}

async function send(device, text) {
  await device.field('Message').fill(text);
  await device.button('Send').click();
}

it('9. Chat send', async () => {
  const [ana, ben] = [await person('Ana'), await person('Ben')];
  const a = await stage.open({ user: ana });
  await a.openTab('Chat');
  await a.button(/^General/).click();
  const b = await openRoom(ben, 'general');
  await b.text('No messages yet').waitFor();
  await expectAccessible(b, 'room-empty');

  await send(a, 'Saturn tonight?');

  await b.text('Saturn tonight?').waitFor({ timeout: 2000 });
  await optionsFor(b, 'Ana').waitFor();
  await a.text('pending').waitFor({ state: 'hidden' });
  expect(await a.field('Message').inputValue()).toBe('');
  expect(await ben.history()).toMatchObject([{ senderName: 'Ana', text: 'Saturn tonight?' }]);
});

it('10. Report and hide', async () => {
  const [sam, ana, ben, cleo, dev] = await Promise.all(
    ['Sam', 'Ana', 'Ben', 'Cleo', 'Dev'].map(name => person(name))
  );
  const message = await sam.say('Cheap lasers for sale', { roomId: 'equipment' });
  const reporter = await openRoom(cleo, 'equipment');
  const bystander = await openRoom(dev, 'equipment');
  const moderator = await openRoom(await person('Warden', MODERATOR_EMAIL), 'equipment');
  await ana.report(message);
  await ben.report(message, 'off-topic');
  await bystander.text(message.text).waitFor();

  await reporter.text(message.text).click({ delay: 900 });
  await reporter.button('Report message').waitFor();
  await expectAccessible(reporter, 'message-menu');
  await reporter.button('Report message').click();
  await expectAccessible(reporter, 'report-reasons');
  await reporter.button('Spam').click();

  await reporter.text(message.text).waitFor({ state: 'hidden' });
  await bystander.text(message.text).waitFor({ state: 'hidden' });
  await moderator.text('Hidden').waitFor();
  await expectAccessible(moderator, 'room-moderator');

  const sender = await openRoom(sam, 'equipment', { viewport: SMALL_PHONE });
  await sender.text(/^Your message of .* is hidden until a moderator reviews it/).waitFor();
  await expectAccessible(sender, 'room-own-hidden-small');

  await moderator.openTab('Settings');
  await moderator.button(/^Reports.*1 waiting/).click();
  await moderator.text('2 × Spam, 1 × Off-topic').waitFor();
  await expectAccessible(moderator, 'reports');
  await moderator.page.setViewportSize(SMALL_PHONE);
  await expectAccessible(moderator, 'reports-small');
  await moderator.button('Restore').click();
  await moderator.text('Nothing to review').waitFor();
  await bystander.text(message.text).waitFor();
});

it('sends what was written offline exactly once, across restarts of the app and the server', async () => {
  const [ana, ben] = [await person('Ana'), await person('Ben')];
  const device = await openRoom(ana, 'beginners');
  await device.text('No messages yet').waitFor();

  await stage.server.restart({
    async whileDown() {
      await send(device, 'Is M31 up?');
      await send(device, 'And M33?');
      await expect.poll(() => device.page.getByText('pending').count()).toBe(2);
      await device.text('Reconnecting').waitFor();
      await expectAccessible(device, 'room-pending');
      await device.page.goto('about:blank');
    },
  });
  await device.goto('chat/beginners');

  const texts = async () => (await ben.history('beginners/messages')).map(({ text }) => text);
  await expect.poll(texts).toEqual(['Is M31 up?', 'And M33?']);
  await device.text('pending').waitFor({ state: 'hidden' });
  expect(await device.page.getByText('Is M31 up?').count()).toBe(1);
});

it('counts unread messages, pages upward, blocks and unblocks', async () => {
  const [ana, ben] = [await person('Ana'), await person('Ben')];
  await fillRoom(stage.server, 'astrophotography', ben.id, 120);
  const device = await stage.open({ user: ana, path: 'chat', viewport: SMALL_PHONE });
  await ben.say('Aurora to the north', { roomId: 'tonights-sky' });
  await device.button(/^Tonight.* 1 unread$/).waitFor();
  await expectAccessible(device, 'chat-rooms-small');

  await device.button(/^Astrophotography.* 99\+ unread$/).click();
  await device.text('Message 120').hover();
  await expect
    .poll(async () => {
      await device.page.mouse.wheel(0, -3000);
      return device.text(/^Message 1$/).count();
    })
    .toBe(1);
  const reading = device.text(/^Message 10$/);
  await reading.scrollIntoViewIfNeeded();
  await expectAccessible(device, 'room-earlier-small');
  const { y } = await reading.boundingBox();
  await ben.say('A new one leaves the reader in place', { roomId: 'astrophotography' });
  await device.text('A new one leaves').waitFor();
  await device.button('1 new message').waitFor();
  await expectAccessible(device, 'room-new-below-small');
  expect(await ana.unread('astrophotography')).toBe(1);
  expect(Math.abs((await reading.boundingBox()).y - y)).toBeLessThan(8);
  await device.button('1 new message').click();
  await expect.poll(() => ana.unread('astrophotography')).toBe(0);

  await device.goBack();
  await device.button(/^Tonight.* 1 unread$/).click();
  await optionsFor(device, 'Ben').click();
  await device.button('Block Ben').click();
  await device.button('Block').click();
  await device.text('No messages yet').waitFor();
  await device.goBack();
  await device.button('Blocked people').click();
  await device.button('Unblock Ben').waitFor();
  await expectAccessible(device, 'blocked-people-small');
  await device.button('Unblock Ben').click();
  await device.text('No one is blocked').waitFor();
});

it('shows markup as text, fits long words on a small phone, and tells a muted sender why', async () => {
  const [ana, ben] = [await person('Ana'), await person('<i>Wilhelmina</i> Moonw.')];
  const markup = '<img src=x onerror=alert(1)> **M42**';
  await ben.say(markup);
  await ben.say('W'.repeat(60));
  const device = await openRoom(ana, 'general', { viewport: SMALL_PHONE });
  await device.text(markup).waitFor();
  const box = await device.text(/^W{60}$/).boundingBox();
  expect(box.x + box.width).toBeLessThan(SMALL_PHONE.width);

  await device.field('Message').fill('Clear here since nine, with a little haze low in the south.');
  await device.field('Message').press('Enter');
  await expect.poll(async () => (await ana.history()).at(-1).senderId).toBe(ana.id);
  await expectAccessible(device, 'room-small');
  await device.field('Message').fill('Too long. '.repeat(101));
  await expectAccessible(device, 'room-overlong-small');

  await device.field('Message').fill('One more thing');
  const moderator = await stage.server.signIn({ email: MODERATOR_EMAIL });
  await moderator.put(`/moderation/mutes/${ana.id}`, { hours: 24 });
  await device.text('A moderator has muted you until').waitFor();
  expect(await device.button('Send').isDisabled()).toBe(true);
  expect(await device.field('Message').inputValue()).toBe('One more thing');
  await device.page.setViewportSize({ width: 390, height: 844 });
  await expectAccessible(device, 'room-muted');
});

it('shows a moderator new reports and the present mute, and fits the widest name', async () => {
  const name = 'W'.repeat(24);
  const [moderator, wide, ana] = [
    await person('Warden', MODERATOR_EMAIL),
    await person(name),
    await person('Ana'),
  ];
  const device = await stage.open({
    user: moderator,
    path: 'settings/reports',
    viewport: SMALL_PHONE,
  });
  await device.text('Nothing to review').waitFor();
  await ana.report(await wide.say('Cheap lasers', { roomId: 'tonights-sky' }));
  await moderator.put(`/moderation/mutes/${wide.id}`, { hours: 48 });

  await device.button(`Mute ${name}`).click();
  await device.text(/^Muted until .* They can still read/).waitFor();
  await device.button('Shorten to 1 day').waitFor();
  await device.button('Extend to 1 week').waitFor();
  await expectAccessible(device, 'mute-dialog-small');

  await device.goto('chat/tonights-sky');
  await optionsFor(device, name).click();
  for (const text of [`Block ${name}`, `Block ${name}?`]) {
    const { x, width } = await device.text(text).boundingBox();
    expect([x > 16, x + width < SMALL_PHONE.width - 16]).toEqual([true, true]);
    await device.screenshot(`wide-name-${text.length}-small`);
    await device.button(/^Block/).click();
  }
});
