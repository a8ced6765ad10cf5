import { floorToHour, HOUR_MS } from '@stargazing/core/time';
import { expect, test } from 'vitest';
import { addRecordedHours } from '../../backend/src/db/trackRecord/trackDays';
import { placeKeyOf } from '../../backend/src/services/forecasts/place';
import { BERLIN } from '../../backend/tests/support';
import { EVENING, openForecast } from './forecastPage';
import { expectAccessible, stageForFile } from './support';

const stage = stageForFile({ start: EVENING });

/** 48 hours forecast clear a day ahead, of which 41 were. GFS had called the other 7. */
function recordedHours() {
  const hours = Array.from({ length: 48 }, (_, index) => {
    const seen = index < 41 ? 0 : 100;
    const time = floorToHour(stage.clock.now()) - (index + 1) * HOUR_MS;
    return [time, { seen, 6: [seen, seen, seen, seen], 24: [20, 0, seen * 0.6, 0] }];
  });
  return new Map([[placeKeyOf(BERLIN), new Map(hours)]]);
}

test("the station card gives the site's track record, and at Astrophoto each model's", async () => {
  stage.providers.setReports([{ lat: 52.565, lon: 13.41, groups: '27005KT 9999 FEW030 09/02' }]);
  await stage.server.backend.weather.stations.importNow();
  await addRecordedHours(stage.server.db, recordedHours());
  const view = await openForecast(stage, { premium: true });
  await view.cellAt('2026-11-11T20:00Z').click();

  const cell = name => view.page.getByRole('img', { name, exact: true });
  await view.button(/A day ahead, 41 of 48 hours forecast clear were clear\./).click();
  expect(
    await cell('Ours, 1 day ahead: 41 of 48 hours forecast clear were clear').innerText()
  ).toMatch(/^85%\s+of 48 h$/);
  await cell('Ours, 2 days ahead: too early to tell').waitFor();
  expect(await view.showing('track-record').innerText()).not.toContain('GFS');

  await view.chooseLevel('Astrophoto');
  await cell('GFS, 1 day ahead: 41 of 41 hours forecast clear were clear').waitFor();
  await view.showing('track-record').scrollIntoViewIfNeeded();
  await expectAccessible(view, 'track-record');
});
