import { DAY_MS, HOUR_MS } from '@stargazing/core/time';
import { beforeEach, expect, test } from 'vitest';
import { openForecast } from './forecastPage';
import { expectAccessible, stageForFile } from './support';

// 21:10 in Berlin, on a moonless night.
const EVENING = '2026-11-11T20:10:00Z';
const OVERCAST = { cloudTotal: 100, cloudLow: 100 };

const stage = stageForFile({ start: EVENING });
beforeEach(() => stage.setTime(EVENING));

const wordsOf = async locator => (await locator.innerText()).replace(/\s+/g, ' ');

test('a blizzard at the station is named, and the window waits for it', async () => {
  stage.providers.setReports([
    { lat: 40.027, lon: 13.41, groups: '27025KT 1/4SM SN FZFG M05/M05' },
  ]);
  await stage.server.backend.weather.stations.importNow();
  const view = await openForecast(stage, { premium: true, site: { lat: 40, lon: 13.41 } });
  const verdict = await wordsOf(view.showing('verdict'));
  expect(verdict).toContain('23:00–');
  expect(verdict).toContain('A nearby station reports snow and freezing fog');
  await expectAccessible(view, 'advice-blizzard');

  await view.cellAt('2026-11-11T20:00Z').click();
  expect(await wordsOf(view.showing('hour-summary'))).toContain(
    'The station at Test Field reports snow and freezing fog.'
  );
  expect(await wordsOf(view.showing('hour-summary'))).toMatch(/100 caution/i);
  expect(await wordsOf(view.showing('score-steps'))).toContain(
    'Not counted in the score: rain or snow, fog.'
  );

  await view.goBack();
  await view.waitForLastCard();
  expect(await wordsOf(view.showing('weather-card'))).toMatch(/^Now Snow.* Snow Nearby/i);
});

test('a stormy best hour says so on the list, and a Go says that the storm is outside it', async () => {
  const storm = Date.parse('2026-11-11T21:00Z');
  stage.providers.setWeather(({ time }) =>
    time === storm || time === storm + HOUR_MS
      ? { weatherCode: 95 }
      : { cloudTotal: 15, cloudHigh: 15 }
  );
  const view = await openForecast(stage, { site: { lat: 50, lon: 13.41 } });
  expect(await wordsOf(view.showing('verdict'))).toMatch(/Go.*At other hours: /);
  await view.goBack();
  await view.text('At the best hour: thunder').waitFor();
  await view.screenshot('advice-storm-list');
});

test('a summit over a sea of cloud is a Maybe, and its hours show the cloud below', async () => {
  stage.providers.setElevation(2400, 600);
  stage.providers.setWeather(OVERCAST);
  const view = await openForecast(stage, { site: { lat: 47.42, lon: 10.99 } });
  expect(await wordsOf(view.showing('verdict'))).toMatch(/Maybe.*below this summit/);
  await view.waitForLastCard();
  expect(await wordsOf(view.showing('weather-card'))).toMatch(/^Now Cloud below/);

  await view.cellAt('2026-11-11T23:00Z').click();
  expect(await wordsOf(view.showing('summit'))).toMatch(/Cloud above 0% You 2,400 m.*below 100%/);
  await expectAccessible(view, 'advice-summit');
  await view.screenshot('summit-small');
});

test('offline, a free forecast keeps its Now and does not lock the third night', async () => {
  const clear = ['2026-11-12T19:00Z', '2026-11-12T20:00Z'].map(Date.parse);
  stage.providers.setWeather(({ time }) => (clear.includes(time) ? {} : OVERCAST));
  const view = await openForecast(stage, { site: { lat: 52.1, lon: 13.41 } });
  await view.context.setOffline(true);
  await stage.advance(DAY_MS - 2 * HOUR_MS);
  await view.returnToForeground();
  await expect.poll(() => wordsOf(view.showing('verdict'))).toContain('20:00–22:00');
  expect(await view.showing('locked-night').count()).toBe(4);

  await stage.advance(3 * HOUR_MS);
  await view.returnToForeground();
  await expect.poll(() => wordsOf(view.showing('verdict'))).toContain('Low cloud hides the stars.');
  await view.waitForLastCard();
  expect(await wordsOf(view.showing('weather-card'))).toMatch(/^Now Overcast.*Estimated from/);
  await view.cellAt('2026-11-12T20:00Z').click();
  expect(await wordsOf(view.showing('hour-summary'))).toMatch(
    /22:00–23:00.*saved forecast for 21:00–00:00/i
  );
});
