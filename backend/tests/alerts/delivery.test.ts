import { beforeEach, describe, expect, it } from 'vitest';
import { alertFrameSchema } from '@stargazing/core/alerts';
import { HOUR_MS, MINUTE_MS, toIso } from '@stargazing/core/time';
import { bodyOf } from '../support';
import { alertWorldForFile, clearFrom, historyOf, inboxOf, putRule } from '../support/alerts';
import { acknowledge, register, TONIGHT } from '../support/alerts';

const world = alertWorldForFile({ recorded: false });
beforeEach(() => world.providers.setWeather(clearFrom(TONIGHT)));

const QUIET = { quietStart: '14:00', quietEnd: '17:00' };

const alertsOn = socket => socket.frames.filter(frame => frame.type === 'alert');

async function heardOnConnecting(device) {
  const socket = await device.openSocket();
  await socket.settle();
  await socket.close();
  return alertsOn(socket).length;
}

describe('a plain socket', () => {
  it('hears one frame, whatever follows, and the event is sent', async () => {
    const { user, site } = await world.observer();
    const socket = await user.openSocket();
    await putRule(user, site);
    expect(alertFrameSchema.parse(await socket.next('alert'))).toMatchObject({
      body: 'Ridge: 22:00–01:00 tonight, peak 80.',
      alerts: [{ locationId: site.id, window: { night: '2026-11-11' } }],
    });
    await world.after(HOUR_MS);
    await putRule(user, site);
    await socket.settle();
    expect(alertsOn(socket)).toHaveLength(1);
    expect(await heardOnConnecting(user)).toBe(0);
    expect(await historyOf(user)).toMatchObject([{ state: 'sent' }]);
  });

  it('hears once what was sent while it was away', async () => {
    const { user, site } = await world.observer();
    await putRule(user, site);
    expect([await heardOnConnecting(user), await heardOnConnecting(user)]).toEqual([1, 0]);
  });
});

describe('a registered device', () => {
  it('is offered an alert until it acknowledges, apart from its sibling', async () => {
    const { user: phone, site } = await world.observer();
    const tablet = await world.server.signIn({ email: phone.email });
    await Promise.all([register(phone), register(tablet)]);
    await putRule(phone, site);
    await world.server.restart();
    expect([await heardOnConnecting(phone), await heardOnConnecting(phone)]).toEqual([1, 1]);

    await acknowledge(phone, await inboxOf(phone));
    expect([await heardOnConnecting(phone), await inboxOf(phone)]).toEqual([0, []]);
    expect([await heardOnConnecting(tablet), (await inboxOf(tablet)).length]).toEqual([1, 1]);
  });

  it('is not offered it again when a send that was never confirmed is repeated', async () => {
    const { user, site } = await world.observer();
    await register(user);
    await putRule(user, site);
    await acknowledge(user, await inboxOf(user));
    const retryAt = toIso(world.clock.now());
    await world.server.db.updateTable('alertEvents').set({ retryAt }).execute();
    await world.after(MINUTE_MS);
    expect([await heardOnConnecting(user), await inboxOf(user)]).toEqual([0, []]);
  });

  it('leaves nothing behind when it signs out', async () => {
    const { user, site } = await world.observer();
    await register(user);
    await putRule(user, site);
    await bodyOf(user.post('/auth/sign-out', {}));
    for (const table of ['pushDevices', 'pushDeliveries'] as const) {
      expect(await world.server.db.selectFrom(table).selectAll().execute()).toEqual([]);
    }
  });

  it("cannot acknowledge someone else's alert, and is told what is wrong with bad input", async () => {
    const { user, site } = await world.observer();
    await putRule(user, site);
    const other = await world.server.signIn();
    await acknowledge(other, await inboxOf(user));
    expect([(await inboxOf(user)).length, await inboxOf(other)]).toEqual([1, []]);
    for (const reply of [
      await user.put('/push/device', { pushToken: '' }),
      await user.post('/push/receipts', { ids: ['tonight'] }),
    ]) {
      expect(reply).toMatchObject({ status: 400, body: { details: [expect.anything()] } });
    }
  });
});

describe('an alert that a device has not collected', () => {
  it('follows the forecast: moved, withdrawn, and gone once it is over', async () => {
    const { user, site } = await world.observer();
    await putRule(user, site);
    const startsAfter = async (ms, ...starts) => {
      world.providers.setWeather(clearFrom(...starts));
      await world.after(ms);
      return (await inboxOf(user)).map(alert => alert.window.start);
    };
    const later = '2026-11-12T01:00:00.000Z';
    expect(await startsAfter(HOUR_MS, later)).toEqual([later]);
    expect(await startsAfter(HOUR_MS)).toEqual([]);
    expect(await startsAfter(HOUR_MS, TONIGHT)).toEqual([TONIGHT]);
    expect(await startsAfter(7 * HOUR_MS, TONIGHT)).toEqual([]);
  });

  it('reaches someone who was signed out when it was decided, and one device only', async () => {
    const { user, site } = await world.observer();
    world.providers.setWeather(clearFrom());
    await putRule(user, site);
    await bodyOf(user.post('/auth/sign-out', {}));
    world.providers.setWeather(clearFrom(TONIGHT));
    await world.after(HOUR_MS);

    const again = await world.server.signIn({ email: user.email });
    expect(await historyOf(again)).toMatchObject([{ state: 'sent', seenAt: null }]);
    await acknowledge(again, await inboxOf(again));
    expect(await historyOf(again)).toMatchObject([{ seenAt: toIso(world.clock.now()) }]);
    expect(await inboxOf(await world.server.signIn({ email: user.email }))).toEqual([]);
  });

  it('is not announced on a socket that opens in quiet hours', async () => {
    const { user, site } = await world.observer();
    await putRule(user, site, { quietStart: '16:00', quietEnd: '18:00' });
    await world.after(HOUR_MS);
    expect(await heardOnConnecting(user)).toBe(0);
    await world.after(2 * HOUR_MS);
    expect(await heardOnConnecting(user)).toBe(1);
  });
});

describe('a held alert', () => {
  it('is given for scheduling, and an open app is told when it is withdrawn', async () => {
    const { user, site } = await world.observer();
    await putRule(user, site, QUIET);
    expect(await inboxOf(user)).toMatchObject([
      { heldUntil: '2026-11-11T16:00:00.000Z', ...QUIET },
    ]);

    const socket = await user.openSocket();
    world.providers.setWeather(clearFrom());
    await world.after(HOUR_MS);
    await socket.next('outlook');
    expect([await inboxOf(user), alertsOn(socket)]).toEqual([[], []]);
  });

  it('is not sent to a device that has shown it by itself', async () => {
    const { user, site } = await world.observer();
    await putRule(user, site, QUIET);
    await acknowledge(user, await inboxOf(user));
    await world.after(2 * HOUR_MS);
    expect(await historyOf(user)).toMatchObject([{ state: 'sent' }]);
    expect([await heardOnConnecting(user), await inboxOf(user)]).toEqual([0, []]);
  });
});

describe('a follow-up', () => {
  const followUpsOf = async user => (await bodyOf(user.get('/push/inbox'))).followUps;

  it('calls a night off once, in a frame of its own, however often the forecast turns', async () => {
    const { user, site } = await world.observer();
    const socket = await user.openSocket();
    await putRule(user, site);
    await socket.settle();
    for (const starts of [[], [TONIGHT], []]) {
      world.providers.setWeather(clearFrom(...starts));
      await world.after(HOUR_MS);
    }
    await socket.settle();
    expect(
      socket.frames.filter(frame => frame.title).map(({ type, title }) => [type, title])
    ).toEqual([
      ['alert', 'Good skies ahead'],
      ['alert-follow-up', 'Called off'],
    ]);
    expect(await historyOf(user)).toMatchObject([{ calledOffAt: '2026-11-11T15:00:00.000Z' }]);
  });

  it('calls off a held alert that a phone showed after it was withdrawn', async () => {
    const { user, site } = await world.observer();
    await putRule(user, site, QUIET);
    const scheduled = await inboxOf(user);
    world.providers.setWeather(clearFrom());
    await world.after(2 * HOUR_MS);
    expect(await followUpsOf(user)).toEqual([]);
    await acknowledge(user, scheduled);
    await world.after(MINUTE_MS);
    expect(await followUpsOf(user)).toMatchObject([{ kind: 'called-off' }]);
  });

  it('gives a phone its reminder ahead of time, and not again once it has shown it', async () => {
    const { user, site } = await world.observer();
    await putRule(user, site, { remind: true });
    const [reminder] = await followUpsOf(user);
    expect(reminder).toMatchObject({ kind: 'reminder', heldUntil: '2026-11-11T19:00:00.000Z' });
    await bodyOf(user.post('/push/receipts', { ids: [], reminderIds: [reminder.id] }));
    await world.after(5 * HOUR_MS);
    expect(await followUpsOf(user)).toEqual([]);
  });
});
