import { describe, expect, test } from 'vitest';
import { enlargeText, openForecast } from './forecastPage';
import { PHONE, SMALL_PHONE, stageForFile } from './support';

const stage = stageForFile({ start: '2026-10-01T12:00:00Z' });
const NEW_MEXICO = { lat: 32.17, lon: -107.8 };
const LADAKH = { lat: 32.78, lon: 78.96 };
const THURINGIA = { lat: 51, lon: 10.5 };

const boxesOf = locator =>
  locator.evaluateAll(all => all.map(element => element.getBoundingClientRect().toJSON()));
const middleOf = box => box.top + box.height / 2;

/** For each strip row: how far it is from level with its cell, and the time label beside it. */
const stripRows = page =>
  page.locator('[data-testid^="strip-"]').evaluateAll(strips => {
    const middle = element => {
      const { top, height } = element.getBoundingClientRect();
      return top + height / 2;
    };
    const labels = [...document.querySelectorAll('[data-testid^="time-"]')];
    return strips.map(strip => {
      const id = strip.dataset.testid.replace('strip', 'cell');
      const cell = middle(document.querySelector(`[data-testid="${id}"]`));
      const label = labels.find(one => Math.abs(middle(one) - cell) < 3);
      return { offLevel: Math.abs(middle(strip) - cell), time: label?.innerText };
    });
  });

describe('each strip row is level with its cell and its time', () => {
  test.each([
    ['a half-hour zone', 'free', '2026-10-10T05:00Z', LADAKH, 8, '12:30 15:30'],
    ['a half-hour zone', 'premium', '2026-10-10T10:00Z', LADAKH, 24, '23:30 00:30'],
    ['a 25-hour night', 'free', '2026-10-31T21:00Z', NEW_MEXICO, 9, '00:00 02:00'],
    ['a 25-hour night', 'premium', '2026-11-01T04:00Z', NEW_MEXICO, 25, '01:00 01:00'],
  ])('in %s, %s', async (scene, tier, time, site, rowCount, neighbours) => {
    await stage.setTime(time);
    const view = await openForecast(stage, { premium: tier === 'premium', site });
    await view.text('Show daylight').click();
    await expect.poll(() => stripRows(view.page)).toHaveLength(rowCount);
    const rows = await stripRows(view.page);
    expect(Math.max(...rows.map(row => row.offLevel))).toBeLessThan(1);
    expect(rows.map(row => row.time).join(' ')).toContain(neighbours);
    await view.screenshot(`strip-${scene}-${tier}`);
  });
});

test('a January week shows from dusk to dawn on opening, and the page is the only scroll', async () => {
  await stage.setTime('2027-01-08T14:10Z');
  const view = await openForecast(stage, { premium: true, site: THURINGIA });
  const { page, forecast, cells, cellAt, showing } = view;
  const tabBar = (await page.getByRole('tablist').boundingBox()).y;
  const hours = forecast.nights.flatMap(night => night.cells.map(cell => cell.hour));
  const dark = (await boxesOf(cells)).filter((_, index) => hours[index].sunAlt <= -6);

  expect(dark.length).toBeGreaterThanOrEqual(7 * 14);
  for (const box of [...dark, ...(await boxesOf(page.locator('[data-testid^="strip-"]')))]) {
    expect(Math.min(box.width, box.height)).toBeGreaterThanOrEqual(24);
    expect(box.right).toBeLessThanOrEqual(PHONE.width);
    expect(box.bottom).toBeLessThanOrEqual(tabBar);
  }
  const scrollsInside = await showing('grid').evaluate(grid =>
    [...grid.querySelectorAll('*')].some(part =>
      /auto|scroll/.test(getComputedStyle(part).overflow)
    )
  );
  expect(scrollsInside).toBe(false);

  // Picking a night leaves the grid under the finger, and a folded hour still opens.
  const before = await showing('grid').boundingBox();
  await page.getByTestId(`night-${forecast.nights[6].date}`).click();
  await view.text('Outlook only').waitFor();
  expect((await showing('grid').boundingBox()).y).toBe(before.y);
  await cellAt('2027-01-10T12:00Z').click();
  await view.text('13:00–14:00').waitFor();
});

test('the shortest phone shows a January night past 03:00, and has its tabs again on Locations', async () => {
  await stage.setTime('2027-01-08T14:20Z');
  const viewport = { width: 320, height: 568 };
  const view = await openForecast(stage, { premium: true, site: THURINGIA, viewport });
  const [atThree] = await boxesOf(view.cellAt('2027-01-09T02:00Z'));
  const statusBar = 20;
  expect(atThree.bottom).toBeLessThanOrEqual(viewport.height - statusBar);
  expect(await view.page.getByRole('tablist').count()).toBe(0);
  await view.goBack();
  await view.page.getByRole('tablist').waitFor();
});

test('a short Go among poor blocks is outlined, and a wet block carries a caution', async () => {
  await stage.setTime('2027-01-09T14:10Z');
  const hourOf = time => new Date(time).getUTCHours();
  stage.providers.setWeather(({ time }) =>
    [19, 20].includes(hourOf(time))
      ? {}
      : { cloudTotal: 100, cloudLow: 100, precipProb: hourOf(time) === 1 ? 85 : 0 }
  );
  const view = await openForecast(stage, { site: THURINGIA });
  const { page, cellAt, showing } = view;
  expect(await showing('verdict').innerText()).toMatch(/Go.*20:00–22:00/s);

  const [outline] = await boxesOf(page.getByTestId('window-2027-01-09'));
  for (const start of ['2027-01-09T17:00Z', '2027-01-09T20:00Z']) {
    const [block] = await boxesOf(cellAt(start));
    expect(middleOf(block)).toBeGreaterThan(outline.top);
    expect(middleOf(block)).toBeLessThan(outline.bottom);
    expect(await cellAt(start).getAttribute('aria-label')).toMatch(
      /average score 33, poor, best window/
    );
  }
  expect((await page.getByTestId('spell-2027-01-09').getAttribute('d')).match(/M/g)).toHaveLength(
    2
  );
  expect(await cellAt('2027-01-09T23:00Z').getAttribute('aria-label')).toMatch(/poor, rain/);
  expect((await page.getByTestId('caution-marks').getAttribute('d')).match(/M/g)).toHaveLength(3);
  await view.waitForLastCard();
  expect(await showing('grid-legend').innerText()).toContain('A block is the average');
});

test('the strip follows the level, in the chosen units, and a missing value is a dash', async () => {
  await stage.setTime('2027-03-21T20:10Z');
  stage.providers.setWeather({
    temp: -17.9,
    dewPoint: -19,
    humidity: 91,
    windSpeed: 10,
    windGust: 15,
    precipProb: null,
    cloudTotal: 40,
    cloudLow: 10,
    cloudMid: 20,
    cloudHigh: 30,
  });
  const profile = { units: 'imperial', clock: 'h12' };
  const view = await openForecast(stage, { premium: true, profile });
  const row = view.page.getByTestId('strip-2027-03-21T21:00:00.000Z');
  const figures = async () => (await row.innerText()).split('\n');
  expect(await figures()).toEqual(['0°', '22–34', '91', '–']);
  expect(await row.getAttribute('aria-label')).toBe(
    '10\u00a0pm, partly cloudy, temperature 0 degrees Fahrenheit, wind 22 miles per hour from the west, gusts 34 miles per hour, humidity 91 percent, high frost risk, chance of snow unknown.'
  );

  await view.showing('turn-strip').click();
  await expect.poll(figures).toEqual(['10', '20', '30']);
  expect(await row.getAttribute('aria-label')).toMatch(
    /high cloud 30 percent, transparency fair, seeing fair, frost risk high\.$/
  );
  await view.chooseLevel('Casual');
  await expect.poll(figures).toEqual(['40', 'Partly cloudy']);
});

/** Pairs of texts in the grid that overlap, and texts that leave the screen. */
const crowdedTexts = page =>
  page.getByTestId('grid').evaluate(grid => {
    const texts = [...grid.querySelectorAll('[dir="auto"]')].map(element => {
      const range = document.createRange();
      range.selectNodeContents(element);
      return { text: element.innerText, box: range.getBoundingClientRect() };
    });
    const overlap = (a, b) =>
      Math.min(a.right, b.right) - Math.max(a.left, b.left) > 1 &&
      Math.min(a.bottom, b.bottom) - Math.max(a.top, b.top) > 4;
    return texts.flatMap(({ text, box }, index) => {
      const hit = texts.slice(index + 1).find(other => overlap(box, other.box));
      const spills = box.left < -1 || box.right > window.innerWidth + 1;
      return spills || hit ? [`${text} ${hit?.text ?? 'spills'}`] : [];
    });
  });

test.each([
  [SMALL_PHONE.width, SMALL_PHONE, 1],
  [PHONE.width, PHONE, 2],
  [1024, { width: 1024, height: 768 }, 2],
])('at %d wide, the widest figures keep clear of each other', async (width, viewport, scale) => {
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
  await view.page.evaluate(() => document.fonts.ready);
  await enlargeText(view.page, scale);
  await view.screenshot(`strip-${width}-large-text`);
  expect(await crowdedTexts(view.page)).toEqual([]);
});

test('Locations fits five sites, each with its week and its next Go', async () => {
  await stage.setTime('2027-04-06T14:10Z');
  const friday = Date.parse('2027-04-09T10:00Z');
  stage.providers.setWeather(({ time }) => (time < friday ? { cloudTotal: 95, cloudLow: 95 } : {}));
  const user = await stage.server.signIn({ premium: true, clock: 'h12' });
  for (const lat of [47, 48, 49, 50, 51]) {
    const { id } = await user.addSite({ name: `Hill ${lat}`, lat, lon: 11 });
    await user.get(`/forecast?locationId=${id}`);
  }
  const { page, button } = await stage.open({ user });
  const last = button(/^Hill 51 .*Next Go: Friday$/);
  const { y, height } = await last.boundingBox();
  expect(y + height).toBeLessThan((await page.getByRole('tablist').boundingBox()).y);
  expect(await last.innerText()).not.toContain('°');
  expect(await last.getByTestId('week-strip').innerText()).toMatch(/^Tu\sWe\sTh\sFr\sSa\sSu\sMo$/);

  await page.setViewportSize(SMALL_PHONE);
  await enlargeText(page, 2);
  const lines = await last
    .getByText(/^best \d/)
    .evaluate(time => time.offsetHeight / parseFloat(getComputedStyle(time).lineHeight));
  expect(lines).toBe(1);
  const [refresh] = await boxesOf(button('Refresh'));
  expect(refresh.right).toBeLessThanOrEqual(SMALL_PHONE.width);
});

test('a night that never gets dark says on its first screen when one will', async () => {
  await stage.setTime('2027-06-21T15:10Z');
  const view = await openForecast(stage, { site: { lat: 69.65, lon: 18.96 } });
  expect(await view.showing('verdict').innerText()).toContain(
    'The sky never gets dark. Dark hours return on Sat 14 Aug.'
  );
});
