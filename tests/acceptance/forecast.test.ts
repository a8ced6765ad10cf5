import { HOUR_MS, MINUTE_MS } from '@stargazing/core/time';
import { beforeEach, expect, test } from 'vitest';
import { bodyOf } from '../../backend/tests/support';
import { EVENING, openForecast } from './forecastPage';
import { expectAccessible, stageForFile } from './support';

const stage = stageForFile({ start: EVENING });

// Past the minute in which a pull does not refetch, so each test gets its own weather.
beforeEach(() => stage.advance(2 * MINUTE_MS));

test('3. Free window', async () => {
  const { page, cells, text, button } = await openForecast(stage);
  const starts = await cells.evaluateAll(all =>
    all.map(cell => Date.parse(cell.dataset.testid.slice(5)))
  );
  expect(starts).toEqual(Array.from({ length: 24 }, (_, index) => starts[0] + index * 3 * HOUR_MS));
  const lastCell = await cells.last().boundingBox();
  expect(lastCell.x + lastCell.width).toBeLessThanOrEqual(page.viewportSize().width);
  expect(await page.getByTestId('locked-night').count()).toBe(4);

  await page.getByTestId('night-2026-11-14').click();
  await button(/^Buy/).waitFor();
  expect(page.url()).toMatch(/premium$/);

  await button(/^Buy/).click();
  await text('Tonight').waitFor();
  await expect.poll(() => cells.count()).toBe(168);
});

test('4. Premium window', async () => {
  const { page, cells } = await openForecast(stage, { premium: true });
  expect(await cells.count()).toBe(168);
  expect(await page.getByTestId('locked-night').count()).toBe(0);
});

test('5. Daylight score', async () => {
  const { forecast, cellAt, showing, button, text } = await openForecast(stage, { premium: true });
  const { cells } = forecast.nights[1];
  const lastLight = cells.findIndex(cell => cell.hour.sunAlt <= -6) - 1;
  await cellAt(cells[lastLight - 1].start).click();
  await showing('hour-summary').waitFor();
  const score = () => showing('hour-summary').getByTestId('lead-score').textContent();
  expect(await score()).toBe('0');

  await button('Next hour').click();
  await text('16:00–17:00').waitFor();
  expect(await score()).toBe('0');

  await button('Next hour').click();
  await text('17:00–18:00').waitFor();
  expect(Number(await score())).toBeGreaterThan(0);
});

test('6. Personal allowance', async () => {
  const view = await openForecast(stage, { premium: true });
  const { user, siteId, forecast, cellAt, showing, button, text } = view;
  const darkHours = forecast.nights[1].cells.filter(cell => cell.score > 0).map(cell => cell.start);
  await cellAt(darkHours[4]).click();
  await text(/Personal fit: meets all your thresholds/).waitFor();
  await view.goBack();

  let used = 1;
  while (used < 168) {
    await stage.advance(2 * MINUTE_MS);
    const { nights } = await bodyOf(user.get(`/forecast?locationId=${siteId}&refresh=true`));
    for (const cell of nights.flatMap(night => night.cells).filter(one => one.score > 0)) {
      const request = user.post('/personal-fit', { locationId: siteId, time: cell.start });
      used = (await bodyOf(request)).personalizedUsed;
    }
  }

  await stage.advance(2 * MINUTE_MS);
  await button('Refresh').click();
  await text('Personal fit resumes Monday').waitFor();
  await cellAt(darkHours[4]).click();
  await showing('personal-fit').getByText('Personal fit resumes Monday').waitFor();
  expect(await showing('hour-summary').getByTestId('lead-score').textContent()).toBe('100');
});

test('a site on the other side of the world is shown in its own time, and marked so', async () => {
  const { text, showing } = await openForecast(stage, {
    site: { name: 'Canberra', lat: -35.3, lon: 149.1 },
    profile: { timezone: 'America/Los_Angeles' },
  });
  await text('Site time (UTC+11)').waitFor();
  expect(await showing('sun-and-moon').innerText()).toMatch(/Sunset\s+19:4\d/);
});

test('with nothing stored and the provider down, it says so and recovers on Retry', async () => {
  stage.providers.fail('down');
  const user = await stage.server.signIn();
  const { id } = await user.addSite({ lat: 10, lon: 10 });
  const device = await stage.open({ user, path: `sites/${id}` });
  await device.text('No forecast yet').waitFor();
  await expectAccessible(device, 'forecast-error');

  stage.providers.recover();
  await stage.advance(2 * MINUTE_MS);
  await device.button('Retry').click();
  await device.page.getByTestId('verdict').waitFor();
});

test('8. Offline forecast', async () => {
  const view = await openForecast(stage);
  const { page, context, user, siteId, cells, text, showing } = view;
  await page.waitForFunction(id => Object.keys(localStorage).some(key => key.includes(id)), siteId);
  const neverOpened = await user.addSite({ name: 'Moor', lat: 54, lon: -2 });
  const isApi = url => !url.pathname.startsWith('/app/');
  await context.route(`**/forecast?locationId=${neverOpened.id}*`, route => route.abort());
  await view.goto('');
  await text('Moor').waitFor();

  // The page's own files stand for the installed app, so only the API goes out of reach.
  await context.route(isApi, route => route.abort());
  await stage.advance(7 * HOUR_MS);
  await view.goto(`sites/${siteId}`);
  await text('Stale').waitFor();
  await text('Updated 7 hours ago').waitFor();
  expect(await cells.count()).toBe(24);
  await expect.poll(() => page.locator('[data-testid^="strip-"]').count()).toBe(6);
  await expectAccessible(view, 'forecast-stale');

  await cells.nth(5).click();
  await showing('score-steps').waitFor();

  await view.goto(`sites/${neverOpened.id}`);
  await text('No forecast yet — connect to load.').waitFor();
});
