import { describe, expect, test } from 'vitest';
import { enlargeText, openForecast } from './forecastPage';
import { PHONE, SMALL_PHONE, stageForFile } from './support';

const stage = stageForFile({ start: '2026-10-01T12:00:00Z' });
const NEW_MEXICO = { lat: 32.17, lon: -107.8 };
const LADAKH = { lat: 32.78, lon: 78.96 };

/** For each strip row: its box, its cell's and its time label's, and that label's text. */
const stripRows = page =>
  page.locator('[data-testid^="strip-"]').evaluateAll(strips =>
    strips.map(strip => {
      const byId = id => document.querySelector(`[data-testid="${id}"]`);
      const siblings = [...strip.parentElement.querySelectorAll('[data-testid^="strip-"]')];
      const label = byId(`time-${siblings.indexOf(strip)}`);
      const cell = byId(strip.dataset.testid.replace('strip', 'cell'));
      const box = element => element.getBoundingClientRect().toJSON();
      return {
        strip: box(strip),
        cell: box(cell),
        label: box(label),
        time: label.innerText.slice(0, 5),
      };
    })
  );

const middleOf = box => box.top + box.height / 2;
const worstMisalignment = rows =>
  Math.max(
    ...rows.flatMap(({ strip, cell, label }) =>
      [strip, label].map(box => Math.abs(middleOf(box) - middleOf(cell)))
    )
  );

describe('each strip row is level with its cell and its time', () => {
  test.each([
    ['a half-hour zone', 'free', '2026-10-10T10:00Z', LADAKH, 8, ['12:30', '15:30']],
    ['a half-hour zone', 'premium', '2026-10-10T17:00Z', LADAKH, 24, ['23:30', '00:30']],
    ['a 25-hour night', 'free', '2026-10-31T21:00Z', NEW_MEXICO, 9, ['00:00', '02:00']],
    ['a 25-hour night', 'premium', '2026-11-01T04:00Z', NEW_MEXICO, 25, ['01:00', '01:00']],
    ['a 23-hour night', 'premium', '2027-03-13T22:00Z', NEW_MEXICO, 23, ['01:00', '03:00']],
  ])('in %s, %s', async (scene, tier, time, site, rowCount, neighbours) => {
    await stage.setTime(time);
    const view = await openForecast(stage, { premium: tier === 'premium', site });
    const { page } = view;
    await expect.poll(async () => worstMisalignment(await stripRows(page))).toBeLessThan(1);
    await expect.poll(() => stripRows(page)).toHaveLength(rowCount);
    const rows = await stripRows(page);
    expect(rows.map(row => row.time).join(' ')).toContain(neighbours.join(' '));
    await view.screenshot(`strip-${scene}-${tier}`);

    await page.getByTestId('grid-rows').evaluate(grid => (grid.scrollTop += 130));
    await expect.poll(async () => worstMisalignment(await stripRows(page))).toBeLessThan(1);
  });
});

test.each([
  ['at dusk', '2027-03-20T12:10Z', '2027-03-20T17:00Z'],
  ['at the current hour once it is dark', '2027-03-20T22:10Z', '2027-03-20T22:00Z'],
])('the grid opens %s', async (_, time, topCell) => {
  await stage.setTime(time);
  const { page, cellAt } = await openForecast(stage, { premium: true, viewport: SMALL_PHONE });
  const topOf = async locator => (await locator.boundingBox()).y;
  await expect
    .poll(async () => (await topOf(cellAt(topCell))) - (await topOf(page.getByTestId('grid-rows'))))
    .toBe(2);
  expect(await topOf(cellAt(topCell))).toBeLessThan(SMALL_PHONE.height - 100);
});

test('a row is spoken as one sentence, in the chosen units, and a missing value is a dash', async () => {
  await stage.setTime('2027-03-21T20:10Z');
  stage.providers.setWeather({
    temp: -17.9,
    dewPoint: -19,
    humidity: 91,
    windSpeed: 10,
    windGust: 15,
    precipProb: null,
  });
  const profile = { units: 'imperial', clock: 'h12' };
  const { page, text } = await openForecast(stage, { premium: true, profile });
  const row = page.getByTestId('strip-2027-03-21T21:00:00.000Z');
  expect((await row.innerText()).split('\n')).toEqual(['0°', '22', '(34)', '91', '–']);
  expect(await row.getAttribute('aria-label')).toBe(
    '10\u00a0pm, clear, temperature 0 degrees Fahrenheit, wind 22 miles per hour from the west, gusts 34 miles per hour, humidity 91 percent, high frost risk, chance of snow unknown.'
  );
  await text(/Feels like −19° by .*Frost from/).waitFor();
});

/** Pairs of texts in the grid that overlap, and texts that spill out of their row or cell. */
const crowdedTexts = page =>
  page.getByTestId('grid-nights').evaluate(grid => {
    const texts = [...grid.querySelectorAll('[dir="auto"]')].map(element => {
      const range = document.createRange();
      range.selectNodeContents(element);
      const holder = element.closest('[data-testid]');
      return {
        text: element.innerText,
        box: range.getBoundingClientRect(),
        holder,
        isRow: !!element.closest('[data-testid="grid-rows"]'),
      };
    });
    const overlap = (a, b) =>
      Math.min(a.right, b.right) - Math.max(a.left, b.left) > 1 &&
      Math.min(a.bottom, b.bottom) - Math.max(a.top, b.top) > 1;
    return texts.flatMap((one, index) => {
      const room = one.holder.getBoundingClientRect();
      const spills =
        one.holder !== grid &&
        (one.box.left < room.left - 1 ||
          one.box.right > room.right + 1 ||
          one.box.bottom > room.bottom + 1);
      const hit = texts
        .slice(index + 1)
        .find(other => other.isRow === one.isRow && overlap(one.box, other.box));
      return spills || hit ? [`${one.text} ${hit?.text ?? 'spills'}`] : [];
    });
  });

test.each([
  [SMALL_PHONE.width, SMALL_PHONE, 1],
  [PHONE.width, PHONE, 1],
  [1024, { width: 1024, height: 768 }, 3],
])('at %d wide, any night shows its cells and strip together', async (width, viewport, strips) => {
  await stage.advance(5 * 60_000);
  stage.providers.setWeather({
    temp: -28,
    dewPoint: -29,
    humidity: 100,
    windSpeed: 30,
    windGust: 45,
    precipProb: 100,
  });
  const view = await openForecast(stage, { premium: true, viewport });
  const { page, forecast } = view;

  for (const night of [forecast.nights[6], forecast.nights[3], forecast.nights[0]]) {
    await page.getByTestId(`night-${night.date}`).click();
    const { start } = night.cells[0];
    const fitsOnScreen = async () => {
      const cell = await page.getByTestId(`cell-${start}`).boundingBox();
      const strip = await page.getByTestId(`strip-${start}`).boundingBox();
      return cell.x >= 48 && strip.x + strip.width <= width;
    };
    await expect.poll(fitsOnScreen).toBe(true);
  }
  await expect.poll(async () => (await stripRows(page)).length).toBeGreaterThanOrEqual(strips * 23);
  expect(await crowdedTexts(page)).toEqual([]);

  await enlargeText(page, 1.3);
  await view.screenshot(`strip-${width}-large-text`);
  expect(await crowdedTexts(page)).toEqual([]);
  expect(worstMisalignment(await stripRows(page))).toBeLessThan(1);
});
