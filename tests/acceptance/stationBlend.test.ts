import { MINUTE_MS } from '@stargazing/core/time';
import { expect, test } from 'vitest';
import { openForecast } from './forecastPage';
import { expectAccessible, stageForFile } from './support';

const stage = stageForFile({ start: '2026-11-11T20:10:00Z' });
const NEARBY = { lat: 52.565, lon: 13.41 };

async function report(groups, changes = {}) {
  stage.providers.setReports([{ ...NEARBY, groups: `27005KT ${groups} 09/02`, ...changes }]);
  await stage.server.backend.weather.stations.importNow();
}

const wordsOf = async locator => (await locator.innerText()).replace(/\s+/g, ' ');

test('a new report changes the current cell and its station card, with no new model fetch', async () => {
  stage.providers.setWeather({ cloudTotal: 60, cloudLow: 60 });
  await report('4000 -RA OVC010', { observedAt: stage.clock.now() - 5 * MINUTE_MS });
  const view = await openForecast(stage, { premium: true });
  const cell = view.cellAt('2026-11-11T20:00Z');
  const fetches = stage.providers.forecastFetches();
  expect(await cell.innerText()).toBe('9');

  await stage.advance(2 * MINUTE_MS);
  await report('9999 FEW030');
  await view.returnToForeground();
  await expect.poll(() => cell.innerText()).toBe('46');
  expect(await cell.getAttribute('aria-label')).toContain('checked by a station');
  expect(await view.cellAt('2026-11-11T21:00Z').innerText()).toBe('25');
  expect(stage.providers.forecastFetches()).toBe(fetches);

  await cell.click();
  const card = await wordsOf(view.showing('station'));
  expect(card).toContain('Test Field 5 km north, at about your height Reported just now');
  expect(card).toContain('A few clouds at 910 m.');
  expect(card).toContain("40%: the average of the models' 60% and the station's 19%.");
  expect(card).toContain('Score 46 with the station, 25 without.');
  await view.text('Turn on an alert for this site').waitFor();
  expect(card).not.toContain('FEW030');
  await view.showing('station').scrollIntoViewIfNeeded();
  await expectAccessible(view, 'station-blended');

  await view.chooseLevel('Astrophoto');
  await view.button('Next hour').click();
  await view.waitForLastCard();
  expect(await wordsOf(view.showing('station-line'))).toMatch(
    /^Test Field, 5 km away, now: cloud 19%/
  );
  await view.showing('station-line').click();
  await expect
    .poll(() => wordsOf(view.showing('station')))
    .toMatch(/^Nearest station, now.*FEW030/);
});

test.each([
  ['a later hour', '2026-11-11T22:00:00Z'],
  ['the current hour, with its station', '2026-11-11T20:00:00Z'],
])('Hour Detail takes three screens or fewer at Astrophoto: %s', async (_which, start) => {
  await stage.advance(2 * MINUTE_MS);
  stage.providers.setWeather({ cloudTotal: 20, cloudHigh: 20, windSpeed: 9, dewPoint: 9 });
  await report('9999 FEW030');
  const view = await openForecast(stage, { premium: true });
  await view.chooseLevel('Astrophoto');
  await view.cellAt(start).click();
  await view.showing('hour-summary').waitFor();
  await view.waitForLastCard();
  const screens = await view.showing('hour-summary').evaluate(card => {
    const page = card.parentElement.parentElement;
    return page.scrollHeight / page.clientHeight;
  });
  expect(screens).toBeGreaterThan(1);
  expect(screens).toBeLessThanOrEqual(3);
});

test('the blend ends in a saved forecast when the report ages out', async () => {
  await stage.setTime('2026-11-12T20:10Z');
  stage.providers.setWeather({ cloudTotal: 60, cloudLow: 60 });
  await report('9999 FEW030', { observedAt: stage.clock.now() - 80 * MINUTE_MS });
  const view = await openForecast(stage, { premium: true });
  const cell = view.cellAt('2026-11-12T20:00Z');
  expect(await cell.innerText()).toBe('46');

  await view.context.setOffline(true);
  await stage.advance(15 * MINUTE_MS);
  await view.returnToForeground();
  await expect.poll(() => cell.innerText()).toBe('25');
  await cell.click();
  expect(await wordsOf(view.showing('station'))).toContain(
    'its report is more than 90 minutes old'
  );
});

test('a deck under a summit lowers the score, is explained, and leaves the verdict alone', async () => {
  await stage.setTime('2026-11-13T20:10Z');
  stage.providers.setElevation(2400);
  await report('9999 OVC020', { elevation: 30 });
  const view = await openForecast(stage, { premium: true });
  expect(await wordsOf(view.showing('verdict'))).toMatch(/Go .* 21:00–/);
  await view.cellAt('2026-11-13T20:00Z').click();
  const card = await wordsOf(view.showing('station'));
  expect(card).toContain('2,370 m lower');
  expect(card).toContain('Score 35 with the station, 100 without.');
  expect(card).toContain('its cloud may lie below you');
  await view.showing('station').scrollIntoViewIfNeeded();
  await expectAccessible(view, 'station-below');
});

test('a station too far to blend is still shown, with the reason', async () => {
  await report('0250 FZFG VV001');
  const view = await openForecast(stage, { site: { lat: 53.5, lon: 13.41 } });
  await view.waitForLastCard();
  await view.showing('weather-card').click();
  await view.showing('hour-summary').waitFor();
  const card = await wordsOf(view.showing('station'));
  expect(card).toContain('Sky hidden. Freezing fog.');
  expect(card).toContain('Not part of the score: it is more than 30 km away.');
});
