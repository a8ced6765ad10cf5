import { readFile } from 'node:fs/promises';
import { expect, test } from 'vitest';
import { newEmail } from '../../backend/tests/support';
import { openForecast } from './forecastPage';
import { expectAccessible, PHONE, signInOnScreen, SMALL_PHONE, stageForFile } from './support';

const stage = stageForFile({ start: '2027-01-08T13:10:00Z' });

const ALM = { name: 'Alm <b>; 1,2', lat: 47.66, lon: 12.58 };
const WHOLE_PAGE = { ...PHONE, height: 3600 };

const openAlm = (options = {}) =>
  openForecast(stage, { site: ALM, viewport: WHOLE_PAGE, ...options });
const starOf = ({ page }, name) =>
  page.getByRole('checkbox', { name: `Star ${name}`, exact: true });

test('each level has its own list, and all of it works offline', async () => {
  const view = await openAlm({ viewport: PHONE });
  const { page, context, button, chooseLevel, showing } = view;
  await view.waitForLastCard();
  const sights = () => showing('sights').innerText();
  await expect.poll(sights).toMatch(/Jupiter[^]*Seeing good/);
  await context.setOffline(true);

  await chooseLevel('Casual');
  await expect.poll(sights).toMatch(/Saturn[^]*Orion\n/);
  expect(await showing('sight').count()).toBe(5);
  await chooseLevel('Astrophoto');
  await expect
    .poll(sights)
    .toMatch(/M42 Orion Nebula\n4\.2\sh\n.*\nHighest 37° at 22:33 · 134° from the Moon/);

  await button(/^Next twelve new Moons/).click();
  await expect.poll(() => showing('new-moon-spell').count()).toBe(12);
  await expectAccessible(view, 'sights-and-new-moons');

  await button('All targets').click();
  await page.getByRole('textbox').first().fill('m 31');
  await button(/^M31 .*80 degrees high/).waitFor();
});

test('a starred target leads the list and joins the chart, but not for the next person', async () => {
  const view = await openAlm({ premium: true });
  const { page, button, field, text, showing } = view;
  await view.chooseLevel('Astrophoto');
  await button('All targets').click();
  await field('Search targets').fill('crab');
  await starOf(view, 'M1').click();
  await button(/^M1 /).click();
  await text('NGC 1952').waitFor();
  await page.setViewportSize(SMALL_PHONE);
  await expectAccessible(view, 'targets');
  await page.setViewportSize(WHOLE_PAGE);

  await view.goto(`sites/${view.siteId}`);
  await expect
    .poll(() => showing('sight').first().innerText())
    .toMatch(/^M1 Crab[^]*Best this week: /);
  await text(/^M1$/).waitFor();

  await view.openTab('Settings');
  await button('Sign out').click();
  await button('Sign out of this device').click();
  const next = await stage.server.signIn({ email: newEmail() });
  const site = await next.addSite(ALM);
  await signInOnScreen(stage, view, next.email);
  await button(/^Alm/).waitFor();
  await view.goto(`sites/${site.id}/targets`);
  await field('Search targets').fill('crab');
  expect(await starOf(view, 'M1').isChecked()).toBe(false);
});

test('a night is shared as text or a calendar file, with its position only by choice', async () => {
  const view = await openAlm({ permissions: ['clipboard-read', 'clipboard-write'] });
  const { page, button, text } = view;
  const position = page.getByRole('switch', { name: "Include the site's position" });
  async function calendarFile() {
    const download = page.waitForEvent('download');
    await button('Share a calendar file').click();
    return readFile(await (await download).path(), 'utf8');
  }

  await button('Share this night').click();
  await text('To see: ').waitFor();
  await button('Share as text').click();
  await text('Copied').waitFor();
  const copied = await page.evaluate(() => navigator.clipboard.readText());
  expect(copied).toMatch(/^Stargazing at Alm <b>; 1,2, night of Fri 8 Jan\nGo, /);
  const file = await calendarFile();
  expect(file).toContain('SUMMARY:Stargazing at Alm <b>\\; 1\\,2\r\n');
  expect(file).toMatch(/DTSTART:20270108T1\d{5}Z/);
  expect(copied + file).not.toMatch(/47\.6|12\.5/);

  await position.click();
  expect(await calendarFile()).toContain('GEO:47.66;12.58');
  await page.setViewportSize({ ...SMALL_PHONE, height: WHOLE_PAGE.height });
  await expectAccessible(view, 'share');

  await button('Close').click();
  await position.waitFor({ state: 'detached' });
  await button('Share this night').click();
  expect(await position.isChecked()).toBe(false);
});
