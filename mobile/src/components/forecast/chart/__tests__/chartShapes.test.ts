import { buildForecast, cellSpan } from '@stargazing/core/forecast';
import { missingWeather, scoreHours } from '@stargazing/core/scoring';
import { nightSky } from '@stargazing/core/sky';
import { HOUR_MS, nightSpan, toIso, toMs } from '@stargazing/core/time';
import { chartCells, chartShapes, yOf } from '../chartShapes';

const site = { lat: 52.5, lon: 13.4 };

test.each([
  ['free', '2027-01-08'],
  ['free', '2027-03-08'],
  ['premium', '2027-01-08'],
])('the %s score line of %s lies on 0 until dusk and from dawn', (tier, date) => {
  const now = toMs(`${date}T11:00Z`);
  const weather = Array.from({ length: 170 }, (_, hour) => ({
    ...missingWeather(toIso(now + hour * HOUR_MS)),
    cloudTotal: 0,
  }));
  const utcOffsets = [{ from: toIso(0), minutes: 60 }];
  const source = { site, utcOffsets, hours: scoreHours(weather, site), reports: [], elevation: 0 };
  const [night] = buildForecast({ ...source, fetchedAt: toIso(now) }, tier, now).nights;
  const sky = nightSky(
    site,
    nightSpan(date, () => 60)
  );
  const cells = chartCells(night.cells, tier, sky);
  const span = { start: toMs(cells[0].start), end: cellSpan(cells.at(-1), tier).end };

  // One unit of width to a minute, so that an x is a time.
  const minuteOf = time => (time - span.start) / 60_000;
  const { lines } = chartShapes({
    cells,
    tier,
    span,
    sky,
    altitudes: [],
    width: minuteOf(span.end),
  });
  const points = [...lines.at(-1).path.matchAll(/([\d.]+),([\d.]+)/g)].map(([, x, y]) => [+x, +y]);
  const raised = points.filter(([, y]) => y < yOf(0)).map(([x]) => x);

  expect(Math.min(...points.map(([, y]) => y))).toBe(yOf(100));
  expect(Math.min(...raised)).toBeGreaterThan(minuteOf(sky.stages.nautical.start));
  expect(Math.max(...raised)).toBeLessThan(minuteOf(sky.stages.nautical.end));
});
