import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { MAX_REPORTS_PER_HOUR } from '@stargazing/core/chat';
import { HOUR_MS, toIso } from '@stargazing/core/time';
import { bodyOf, startTestServer } from '../support';
import { chatter, heard, MODERATOR_EMAIL, sendFrame, WITH_MODERATOR } from '../support/chat';

let server, moderator, sender, ana, ben, cleo, message;
beforeAll(async () => {
  server = await startTestServer(WITH_MODERATOR);
  moderator = await chatter(server, 'Warden', MODERATOR_EMAIL);
});
beforeEach(async () => {
  [sender, ana, ben, cleo] = await Promise.all(
    ['Sam', 'Ana', 'Ben', 'Cleo'].map(name => chatter(server, name))
  );
  message = await sender.say(`Cheap lasers ${randomUUID()}`);
});
afterAll(() => server.stop());

const decide = action => bodyOf(moderator.post(`/moderation/messages/${message.id}/${action}`));
const reportByThree = () => Promise.all([ana, ben, cleo].map(user => user.report(message)));
const queued = async () =>
  (await bodyOf(moderator.get('/moderation/reports'))).find(item => item.message.id === message.id);

describe('reports', () => {
  it('hide a message at the third different reporter', async () => {
    await ana.report(message);
    await ana.report(message, 'abuse');
    await ben.report(message, 'off-topic');
    sender.socket.send({ type: 'report', messageId: message.id, reason: 'spam' });
    expect(await sender.socket.next('error')).toMatchObject({ code: 'own_message' });
    expect((await ana.history()).at(-1)).toMatchObject({ id: message.id, reportCount: 2 });

    await cleo.report(message);

    expect(await heard(server, ana.socket, 'hidden')).toEqual([
      { type: 'hidden', roomId: 'general', messageId: message.id },
    ]);
    expect([await ana.sees(message), await sender.sees(message)]).toEqual([false, false]);
    expect((await moderator.history()).at(-1)).toEqual({
      ...message,
      state: 'hidden',
      reportCount: 3,
    });
    const { reports } = await queued();
    expect(reports.map(({ reason }) => reason).sort()).toEqual(['off-topic', 'spam', 'spam']);
  });

  it('are limited to ten an hour for each person, whatever their sockets', async () => {
    const messages = [message];
    while (messages.length <= MAX_REPORTS_PER_HOUR) {
      messages.push(await sender.say('More lasers'));
    }
    const devices = [ana, await chatter(server, 'Ana', ana.email)];
    messages.forEach(({ id }, index) =>
      devices[index % 2].socket.send({ type: 'report', messageId: id, reason: 'spam' })
    );
    const answers = async type =>
      (await Promise.all(devices.map(({ socket }) => heard(server, socket, type)))).flat();
    expect(await answers('reported')).toHaveLength(MAX_REPORTS_PER_HOUR);
    expect(await answers('error')).toMatchObject([
      { code: 'rate_limited', retryAfterSeconds: 3600 },
    ]);

    server.clock.advance(HOUR_MS);
    const later = await chatter(server, 'Ana', ana.email);
    expect(await later.report(await sender.say('Last lasers'))).toMatchObject({
      awaitsReview: true,
    });
  });

  it('are not taken from the muted', async () => {
    await bodyOf(moderator.put(`/moderation/mutes/${ana.id}`, { hours: 1 }));
    ana.socket.send({ type: 'report', messageId: message.id, reason: 'spam' });
    expect(await ana.socket.next('error')).toMatchObject({ code: 'muted', about: 'report' });
    expect(await queued()).toBeUndefined();
  });

  it('reach moderators at once, and the sender only when the message is hidden', async () => {
    const ownHidden = async () => (await bodyOf(sender.get('/rooms')))[0].ownHidden;
    const before = (await heard(server, moderator.socket, 'reviewChanged')).length;
    await ana.report(message);
    expect(await heard(server, moderator.socket, 'reviewChanged')).toHaveLength(before + 1);
    expect(await heard(server, sender.socket, 'reviewChanged')).toEqual([]);
    expect(await ownHidden()).toEqual([]);

    await reportByThree();
    await sender.socket.next('reviewChanged');
    const { id: messageId, position, createdAt } = message;
    expect(await ownHidden()).toEqual([{ messageId, position, createdAt, awaitsReview: true }]);
    await decide('hide');
    await sender.socket.next('reviewChanged');
    expect(await ownHidden()).toMatchObject([{ messageId, awaitsReview: false }]);
    await decide('restore');
    expect(await ownHidden()).toEqual([]);
    expect(await heard(server, ben.socket, 'reviewChanged')).toEqual([]);
  });

  it('refuse a message that does not exist', async () => {
    ana.socket.send({ type: 'report', messageId: randomUUID(), reason: 'spam' });
    expect(await ana.socket.next('error')).toMatchObject({ code: 'not_found', about: 'report' });
  });

  it('leave a hidden message in the queue when its reporters delete their accounts', async () => {
    await reportByThree();
    await Promise.all([ana, ben, cleo].map(user => bodyOf(user.delete('/profile'))));
    expect(await queued()).toMatchObject({ message: { state: 'hidden' }, reports: [] });
  });
});

describe('a moderator', () => {
  it('restores a message, which the same three cannot hide again', async () => {
    await reportByThree();
    await ana.socket.next('hidden');
    await decide('restore');
    expect(await ana.socket.next('restored')).toEqual({ type: 'restored', ...message });

    expect((await reportByThree()).map(answer => answer.awaitsReview)).toEqual([
      false,
      false,
      false,
    ]);
    expect(await ana.sees(message)).toBe(true);
    expect(await queued()).toBeUndefined();
  });

  it('dismisses reports of a visible message without disturbing the room', async () => {
    await ana.report(message);
    expect(await queued()).toMatchObject({ reports: [{ reporterId: ana.id, resolved: false }] });
    await decide('restore');
    await ben.report(message);
    await cleo.report(message);

    expect((await queued()).message).toMatchObject({ state: 'visible', reportCount: 2 });
    expect(await heard(server, ana.socket, 'restored')).toEqual([]);
  });

  it('hides a message, whose text then reaches no one else', async () => {
    await decide('hide');
    await sender.socket.next('hidden');
    await ana.report(message);
    sender.socket.send(sendFrame('Again', { clientId: message.clientId }));

    expect(await sender.socket.next('hidden')).toEqual({
      type: 'hidden',
      roomId: 'general',
      messageId: message.id,
      clientId: message.clientId,
    });
    const page = await ana.history(`general/messages?before=${message.position + 1}`);
    expect(JSON.stringify(page)).not.toContain(message.text);
    expect(await moderator.sees(message)).toBe(true);
    expect(await queued()).toBeUndefined();
  });

  it('mutes a person until the time is up', async () => {
    const mutedUntil = toIso(server.clock.now() + HOUR_MS);
    await ana.report(message);
    await bodyOf(moderator.put(`/moderation/mutes/${sender.id}`, { hours: 1 }));
    await sender.socket.next('accessChanged');
    expect((await sender.get('/profile')).body.mutedUntil).toBe(mutedUntil);
    expect((await queued()).senderMutedUntil).toBe(mutedUntil);
    expect(await bodyOf(moderator.get(`/moderation/mutes/${sender.id}`))).toEqual({ mutedUntil });

    server.clock.advance(HOUR_MS - 1000);
    const frame = sendFrame('Sorry');
    sender.socket.send(frame);
    expect(await sender.socket.next('error')).toMatchObject({
      code: 'muted',
      retryAfterSeconds: 1,
      clientId: frame.clientId,
    });

    server.clock.advance(1000);
    sender.socket.send(frame);
    await ana.socket.next('message', ({ text }) => text === 'Sorry');
  });

  it('ends a mute early', async () => {
    await bodyOf(moderator.put(`/moderation/mutes/${sender.id}`, { hours: 24 }));
    await bodyOf(moderator.delete(`/moderation/mutes/${sender.id}`));
    expect(await sender.say('Thanks')).toMatchObject({ text: 'Thanks' });
  });

  it('is told what is wrong with a request', async () => {
    const replies = await Promise.all([
      moderator.put(`/moderation/mutes/${sender.id}`, { hours: 0 }),
      moderator.put(`/moderation/mutes/${moderator.id}`, { hours: 1 }),
      moderator.put(`/moderation/mutes/${randomUUID()}`, { hours: 1 }),
      moderator.post(`/moderation/messages/${randomUUID()}/hide`),
    ]);
    expect(replies.map(({ status, body }) => [status, body.message])).toEqual([
      [400, 'Hours must be a whole number from 1 to 8760'],
      [400, 'You cannot mute yourself'],
      [404, 'That person was not found'],
      [404, 'That message was not found'],
    ]);
  });
});

describe('deleting an account', () => {
  it('keeps its messages blocked, and lets others block them, under a new id', async () => {
    await bodyOf(ana.put(`/blocks/${sender.id}`));
    const unread = await ana.unread();
    await bodyOf(sender.delete('/profile'));
    const { deletedSenderId } = (await ben.history()).at(-1);

    expect(deletedSenderId).not.toBe(sender.id);
    expect([await ana.sees(message), await ana.unread()]).toEqual([false, unread]);
    expect(await bodyOf(ana.get('/blocks'))).toEqual([
      { id: deletedSenderId, displayName: 'Deleted user' },
    ]);

    await bodyOf(ben.put(`/blocks/${deletedSenderId}`));
    await bodyOf(ana.delete(`/blocks/${deletedSenderId}`));
    expect([await ana.sees(message), await ben.sees(message)]).toEqual([true, false]);
  });

  it('takes someone with no messages off block lists, also when both go at once', async () => {
    await Promise.all([
      ana.put(`/blocks/${ben.id}`),
      ben.put(`/blocks/${ana.id}`),
      cleo.put(`/blocks/${ben.id}`),
    ]);
    await Promise.all([ana, ben].map(user => bodyOf(user.delete('/profile'))));
    expect((await bodyOf(cleo.get('/profile'))).blockedIds).toEqual([]);
  });

  it('does not end a mute, of which only a keyed hash is kept until it is over', async () => {
    const kept = () => server.db.selectFrom('keptMutes').selectAll().execute();
    const { mutedUntil } = await bodyOf(
      moderator.put(`/moderation/mutes/${sender.id}`, { hours: 1 })
    );
    await Promise.all([sender, ana].map(user => bodyOf(user.delete('/profile'))));
    expect(await kept()).toHaveLength(1);
    expect(JSON.stringify(await kept())).not.toContain(sender.email);
    expect((await server.signIn({ email: ana.email })).profile.mutedUntil).toBeNull();

    const returned = await chatter(server, 'Not Sam', sender.email.toUpperCase());
    returned.socket.send(sendFrame('Back again'));
    expect(await returned.socket.next('error')).toMatchObject({ code: 'muted' });
    expect([returned.profile.mutedUntil, await kept()]).toEqual([mutedUntil, []]);

    await bodyOf(returned.delete('/profile'));
    await server.runJob('forget-ended-mutes');
    expect(await kept()).toHaveLength(1);
    server.clock.advance(HOUR_MS);
    await server.runJob('forget-ended-mutes');
    expect(await kept()).toEqual([]);
  });
});

it('lets no one else moderate', async () => {
  await reportByThree();
  await bodyOf(moderator.put(`/moderation/mutes/${sender.id}`, { hours: 1 }));
  await sender.patch('/profile', { isModerator: true, mutedUntil: null });

  const replies = await Promise.all([
    sender.get('/moderation/reports'),
    sender.post(`/moderation/messages/${message.id}/hide`),
    sender.post(`/moderation/messages/${message.id}/restore`),
    sender.put(`/moderation/mutes/${ana.id}`, { hours: 1 }),
    sender.delete(`/moderation/mutes/${sender.id}`),
    sender.get(`/moderation/mutes/${ana.id}`),
  ]);

  expect(replies.map(({ status }) => status)).toEqual([403, 403, 403, 403, 403, 403]);
  expect(await queued()).toMatchObject({
    message: { state: 'hidden' },
    senderMutedUntil: expect.any(String),
  });
  expect((await ana.get('/profile')).body.mutedUntil).toBeNull();
});
