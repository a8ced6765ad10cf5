import { MINUTE_MS } from '@stargazing/core/time';
import { beforeEach, expect, test } from 'vitest';
import { enlargeText, EVENING, openForecast } from './forecastPage';
import { expectAccessible, SMALL_PHONE, stageForFile } from './support';

const stage = stageForFile({ start: EVENING });
const LEVELS = ['Casual', 'Observer', 'Astrophoto'];
const TONIGHT_AT_23 = '2026-11-11T22:00:00Z';

beforeEach(() => stage.advance(2 * MINUTE_MS));

test('each level adds to the last, and the choice is remembered', async () => {
  const view = await openForecast(stage, {
    site: { bortle: 4, horizonNote: 'Trees <b>north</b>' },
  });
  const { page, cellAt, showing, chooseLevel, text } = view;
  const present = () =>
    Promise.all(['hour-summary', 'score-steps', 'models'].map(id => showing(id).count()));
  await cellAt('2026-11-11T23:00:00Z').click();
  await text('The best hour of 00:00–03:00').waitFor();
  await view.waitForLastCard();
  await text('Trees <b>north</b>').waitFor();
  await text('Mag 6.0').waitFor();
  expect(await present()).toEqual([1, 1, 0]);

  await chooseLevel('Astrophoto');
  await expect.poll(present).toEqual([1, 1, 1]);
  await chooseLevel('Casual');
  await expect.poll(present).toEqual([1, 0, 0]);

  await page.reload();
  await showing('hour-summary').waitFor();
  expect(await present()).toEqual([1, 0, 0]);
});

test('the breakdown on screen adds up, and each term explains itself', async () => {
  stage.providers.setWeather({ cloudTotal: 20, cloudHigh: 20, windSpeed: 9, dewPoint: 9 });
  const { cellAt, showing, text, button } = await openForecast(stage, { premium: true });
  await cellAt(TONIGHT_AT_23).click();
  const steps = (await showing('score-steps').innerText()).replace(/\s+/g, ' ');
  expect(steps).toMatch(/Cloud .* −28 Wind 32 km\/h −12 Dew .* −12 That leaves 48 of 100\./);
  expect(steps).toContain('No points lost to moonlight or twilight.');
  expect(await showing('cost-bar').count()).toBe(3);

  await showing('metric-seeing').click();
  await text(/How steady the air is/).waitFor();
  await button('Got it').click();
});

test('the chart is drawn by Skia while it is in view, and touching it picks the cell', async () => {
  const view = await openForecast(stage, { premium: true });
  const { cellAt, showing, chooseLevel, text } = view;
  await cellAt(TONIGHT_AT_23).click();
  await showing('hour-summary').waitFor();
  await chooseLevel('Astrophoto');
  await view.waitForLastCard();
  const chart = showing('night-chart');
  await chart.scrollIntoViewIfNeeded();
  await chart.locator('canvas').waitFor();
  await chart.click({ position: { x: 3, y: 60 } });
  await text('15:00–16:00').waitFor();
  expect(await showing('hour-summary').innerText()).toContain('The sun is up.');

  await showing('hour-summary').scrollIntoViewIfNeeded();
  await chart.getByTestId('plain-chart').waitFor();
  expect(await view.page.locator('canvas').count()).toBe(0);
});

test('offline, the chart is there on its first use', async () => {
  const view = await openForecast(stage);
  await view.context.setOffline(true);
  await view.chooseLevel('Astrophoto');
  await view.waitForLastCard();
  const lines = view.showing('plain-chart').locator('path[fill="none"][d*="C"]');
  await expect.poll(() => lines.count()).toBeGreaterThanOrEqual(4);
});

test("at large text on a small phone, an hour's times keep clear of its score", async () => {
  const view = await openForecast(stage, { viewport: SMALL_PHONE });
  await view.cellAt('2026-11-11T23:00:00Z').click();
  const summary = view.showing('hour-summary');
  await summary.waitFor();
  await enlargeText(view.page, 1.6);
  const times = await summary.getByText(/^00:00–01:00$/).boundingBox();
  const score = await summary.getByRole('button', { name: /^Score 100/ }).boundingBox();
  expect(times.x + times.width <= score.x || times.y + times.height <= score.y).toBe(true);
});

test('when tonight is No, it points to the best night', async () => {
  const clearFrom = Date.parse('2026-11-13T12:00Z');
  stage.providers.setWeather(({ time }) =>
    time < clearFrom ? { cloudTotal: 95, cloudLow: 95 } : {}
  );
  const { showing, button } = await openForecast(stage);
  expect(await showing('verdict').innerText()).toContain('Low cloud hides the stars.');
  await button('Best night: Friday (Go)').click();
  await expect.poll(() => showing('verdict').innerText()).toMatch(/Friday night.*\sGo\s/s);
});

test('with the air-quality feed down, the forecast loads and says that haze is left out', async () => {
  stage.providers.fail('down', 'air');
  const site = { lat: 50, lon: 13.41 };
  const { cellAt, showing } = await openForecast(stage, { premium: true, site });
  await cellAt(TONIGHT_AT_23).click();
  await showing('hour-summary').waitFor();
  expect(await showing('metric-transparency').innerText()).toMatch(
    /Good\s+Estimate; haze not included/
  );
});

const NOTHING = Object.fromEntries(
  'cloudTotal cloudLow cloudMid cloudHigh dewPoint humidity windSpeed windGust jetWind precipProb visibility aerosolDepth'
    .split(' ')
    .map(field => [field, null])
);

// In date order, as the clock only moves forward.
test.each([
  ['clear', '2026-11-12T20:10Z', {}, {}, /Go\s+\d+ clear, dark hours.*Clear and dark/s],
  [
    'overcast',
    '2026-11-13T20:10Z',
    {},
    { cloudTotal: 100, cloudLow: 100, precipProb: 80, weatherCode: 63 },
    /No.*Low cloud/s,
  ],
  ['missing', '2026-11-14T20:10Z', { lat: 52.4 }, NOTHING, /No data.*No cloud forecast/s],
  [
    'full-moon',
    '2026-11-24T20:10Z',
    {},
    { cloudTotal: 5 },
    /Maybe.*good for the Moon and planets/s,
  ],
  ['polar-summer', '2027-06-21T20:10Z', { lat: 69.65, lon: 18.96 }, {}, /No.*never gets dark/s],
])(
  'the %s night reads well at every level',
  async (scene, time, site, weather, verdict) => {
    await stage.setTime(time);
    stage.providers.setWeather(weather);
    const view = await openForecast(stage, { site, viewport: SMALL_PHONE });
    const { page, cells, showing, chooseLevel } = view;
    expect(await showing('verdict').innerText()).toMatch(verdict);

    async function reviewLevels(screen) {
      await view.waitForLastCard();
      for (const level of LEVELS) {
        await chooseLevel(level);
        await expectAccessible(view, `${screen}-${scene}-${level}`);
        expect(await page.locator('body').innerText()).not.toMatch(/null|NaN|undefined|[-−]0°/);
      }
    }
    await reviewLevels('forecast');
    await cells.nth(4).click();
    await showing('hour-summary').waitFor();
    await reviewLevels('hour');
  },
  240_000
);
