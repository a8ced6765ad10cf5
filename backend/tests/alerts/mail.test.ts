import { beforeEach, describe, expect, it } from 'vitest';
import { HOUR_MS, MINUTE_MS, toIso } from '@stargazing/core/time';
import { bodyOf } from '../support';
import { acknowledge, alertWorldForFile, clearFrom, historyOf, inboxOf } from '../support/alerts';
import { putRule, register, settleAlerts, TOMORROW_NIGHT, TONIGHT } from '../support/alerts';

const world = alertWorldForFile({ recorded: false, mailed: true });
beforeEach(() => world.providers.setWeather(clearFrom(TONIGHT)));

const subjectsTo = user => world.mailbox.to(user).map(mail => mail.subject);
const setMail = (user, alertEmails) => bodyOf(user.patch('/profile', { alertEmails }));

async function subscriber({ site: details = {}, rule = {}, hasDevice = false } = {}) {
  const user = await world.newUser();
  const site = await world.addSite(user, details);
  await setMail(user, true);
  if (hasDevice) {
    await register(user);
  }
  await putRule(user, site, rule);
  await settleAlerts(world.server);
  return { user, site };
}

describe('an alert is mailed', () => {
  it('at once to someone with no device, in one mail that reads on its own', async () => {
    const sky = clearFrom(TONIGHT, TOMORROW_NIGHT);
    world.providers.setWeather(query => ({ ...sky(query), visibility: 600, weatherCode: 45 }));
    const { user, site } = await subscriber();
    await world.after(HOUR_MS);
    const [mail, ...others] = world.mailbox.to(user);
    expect(others).toEqual([]);
    expect(mail.subject).toBe('Fog, though the sky scores well: Ridge on 2 nights');
    const link = `https://sky.example.org/app/sites/${site.id}?night=2026-11-11`;
    expect(mail.text).toContain(
      'Ridge\nNight of Wed 11 Nov\n22:00–01:00 site time (UTC+1), peak 80.\nFog.'
    );
    expect(mail.text).toMatch(/Forecast: Maybe\. .*fog/i);
    expect([mail.text, mail.html]).toEqual(Array(2).fill(expect.stringContaining(link)));
    expect(await historyOf(user)).toMatchObject(
      Array(2).fill({ mailedAt: toIso(mail.at), seenAt: null })
    );
  });

  it('only once it is asked for, and then also what has not been seen', async () => {
    const { user, site } = await world.observer();
    await putRule(user, site);
    await world.after(HOUR_MS);
    expect([user.profile.alertEmails, subjectsTo(user)]).toEqual([false, []]);
    await setMail(user, true);
    await settleAlerts(world.server);
    expect(subjectsTo(user)).toEqual(['Good skies ahead: Ridge tonight']);
  });

  it('after 10 minutes, unless a device has acknowledged it by then', async () => {
    const { user: away } = await subscriber({ hasDevice: true });
    const { user: present } = await subscriber({ hasDevice: true });
    await world.after(9 * MINUTE_MS);
    expect(subjectsTo(away)).toEqual([]);
    await acknowledge(present, await inboxOf(present));
    await world.after(MINUTE_MS);
    expect([subjectsTo(away).length, subjectsTo(present).length]).toEqual([1, 0]);
  });

  it('before quiet hours that would lose it, and otherwise after them', async () => {
    const quietUntil = quietEnd => ({ hasDevice: true, rule: { quietStart: '15:05', quietEnd } });
    const { user: allNight } = await subscriber(quietUntil('07:00'));
    const { user: briefly } = await subscriber(quietUntil('16:00'));
    await world.after(59 * MINUTE_MS);
    expect([subjectsTo(allNight).length, subjectsTo(briefly).length]).toEqual([1, 0]);
    await world.after(MINUTE_MS);
    expect(subjectsTo(briefly)).toHaveLength(1);
  });

  it.each(['<b>R&D</b> "Hill"', '=?utf-8?Q?Other?=', 'Ölberg 星空'])(
    'with the name %s as text',
    async name => {
      const { user } = await subscriber({ site: { name } });
      const [{ subject, text, html }] = world.mailbox.to(user);
      expect(subject).toBe(`Good skies ahead: ${name} tonight`);
      expect(text).toContain(`\n${name}\n`);
      expect(html).not.toContain('<b>');
    }
  );

  it('with its reminder and its call-off, each once', async () => {
    const { user } = await subscriber({ rule: { remind: true } });
    world.providers.setWeather(query => ({
      cloudTotal: clearFrom(TONIGHT)(query).cloudTotal === 14 ? 10 : 100,
    }));
    await world.after(5 * HOUR_MS);
    world.providers.setWeather(clearFrom());
    await world.after(HOUR_MS);
    await world.after(HOUR_MS);
    expect(subjectsTo(user)).toEqual([
      'Good skies ahead: Ridge tonight',
      'Reminder: good skies ahead at Ridge tonight',
      'Called off: Ridge tonight',
    ]);
    expect(world.mailbox.to(user)[1].text).toContain('peak 85');
    expect(world.mailbox.to(user)[2].text).toMatch(/Forecast: No\. .*cloud/i);
  });
});

describe('a mail that is refused', () => {
  async function refused(fault) {
    const { user, site } = await world.observer();
    await setMail(user, true);
    world.mailbox.fault = fault;
    await putRule(user, site);
    await world.after(MINUTE_MS);
    world.mailbox.fault = null;
    expect(await historyOf(user)).toMatchObject([{ mailedAt: null }]);
    return user;
  }

  it.each([
    ['busy', MINUTE_MS, 1],
    ['refuses-data', MINUTE_MS, 1],
    ['goes-down', MINUTE_MS, 1],
    ['unknown-address', MINUTE_MS, 0],
    ['busy', 9.6 * HOUR_MS, 0],
  ])('by a server that is %s, %i ms on, is sent %i times', async (fault, wait, count) => {
    const user = await refused(fault);
    await world.after(wait);
    await world.after(MINUTE_MS);
    expect(subjectsTo(user)).toHaveLength(count);
    expect(world.server.output()).not.toContain(user.email);
  });

  it('is not sent, nor called off, once its night has clouded over', async () => {
    const user = await refused('busy');
    world.providers.setWeather(clearFrom());
    await world.after(HOUR_MS);
    expect(subjectsTo(user)).toEqual([]);
  });
});

it('stops mail on a POST to its link, with no sign-in, and never on a GET', async () => {
  const { user } = await subscriber();
  const lines = world.mailbox.to(user)[0].headerLines.map(({ line }) => line.replace(/\s+/g, ' '));
  expect(lines).toContain('List-Unsubscribe-Post: List-Unsubscribe=One-Click');
  const [, path] = /List-Unsubscribe: <https:\/\/sky\.example\.org(\S+)>/.exec(lines.join('\n'));
  const url = world.server.url + path;
  const isOn = async () => (await bodyOf(user.get('/profile'))).alertEmails;

  expect(await (await fetch(url)).text()).toContain('<form method="post">');
  expect((await fetch(url.slice(0, -4), { method: 'POST' })).status).toBe(404);
  expect(await isOn()).toBe(true);

  for (const body of [new URLSearchParams(), new FormData()]) {
    await setMail(user, true);
    body.set('List-Unsubscribe', 'One-Click');
    expect((await fetch(url, { method: 'POST', body })).status).toBe(200);
    expect(await isOn()).toBe(false);
  }
  world.providers.setWeather(clearFrom());
  await world.after(HOUR_MS);
  expect(subjectsTo(user)).toHaveLength(1);
});

it('says that it cannot mail without PUBLIC_URL, and prints the mail without SMTP_URL', async () => {
  const { user, site } = await world.observer();
  const mode = async () => (await bodyOf(user.get('/about'))).alertMail;
  expect(await mode()).toBe('mail');
  await world.server.restart({ env: { PUBLIC_URL: '' } });
  await setMail(user, true);
  await putRule(user, site);
  await world.after(MINUTE_MS);
  expect([await mode(), subjectsTo(user)]).toEqual(['no-public-url', []]);

  await world.server.restart({ env: { SMTP_URL: '', PUBLIC_URL: '' } });
  await setMail(user, true);
  await settleAlerts(world.server);
  expect(await mode()).toBe('terminal');
  expect(world.server.output()).toContain(
    `Alert mail for ${user.email}: Good skies ahead: Ridge tonight`
  );
  expect(world.server.output()).toContain(`${world.server.url}/app/sites/${site.id}?night=`);
});
