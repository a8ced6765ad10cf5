import { distanceKm } from '@stargazing/core/geo';
import { HOUR_MS } from '@stargazing/core/time';
import { describe, expect, test } from 'vitest';
import { expectAccessible, PHONE, SMALL_PHONE, stageForFile } from './support';

const stage = stageForFile();

const BERLIN = { lat: 52.52, lon: 13.41 };
const FLAGSTAFF = { lat: 35.198, lon: -111.651 };

async function openAsNewUser(options = {}, sites = []) {
  const user = await stage.server.signIn({ premium: options.premium });
  for (const site of sites) {
    await user.addSite(site);
  }
  const device = await stage.open({ user, ...options });
  const { page, field, button } = device;
  const map = page.getByRole('img', { name: /^Map/ });
  return {
    ...device,
    device,
    map,
    saved: async () => (await user.get('/locations')).body,
    row: name => button(new RegExp(`^${name} `)),
    scoredRow: name => button(new RegExp(`^${name} .*\\d+ best`)),
    search: text => field('Town or coordinates').fill(text),
    results: page.getByTestId('search-results').getByRole('button'),
    /** The map opens on the first saved site. */
    async addBesideSaved() {
      await button(/^Options for/).waitFor();
      await button(/^Add/).click();
      await page.locator('[data-testid^="map-label-"]').first().waitFor();
    },
    async saveAs(name) {
      await button('Next').click();
      await field('Name').fill(name);
      await button('Save').click();
      await button(new RegExp(`^${name} `)).waitFor();
    },
    async drag(target, by) {
      const { x, y, width, height } = await target.boundingBox();
      const from = { x: x + width / 2, y: y + height / 2 };
      await page.mouse.move(from.x, from.y);
      await page.mouse.down();
      await page.mouse.move(from.x + by.x, from.y + by.y, { steps: 12 });
      await page.mouse.up();
    },
    /** Clicks the dot beside a place's name. */
    async clickPlace(name) {
      const dot = await page.getByTestId(`map-label-${name}`).locator('circle').boundingBox();
      await page.mouse.click(dot.x + dot.width / 2, dot.y + dot.height / 2);
    },
  };
}

test('2. Add a site', async () => {
  stage.providers.fail('hang', 'forecast');
  const { button, map, saveAs, row, scoredRow, saved } = await openAsNewUser();
  await button('Add').click();
  await map.click({ position: { x: 190, y: 200 } });
  await saveAs('Ridge');
  expect(await row('Ridge').innerText()).not.toContain('best');

  stage.providers.recover();
  await scoredRow('Ridge').waitFor();
  const [site] = await saved();
  expect(await row('Ridge').innerText()).toMatch(
    new RegExp(`\\b${site.tonight.bestScore}\\s+best \\d`)
  );
});

describe('adding a site', () => {
  test('by search, with a Bortle class and a horizon note', async () => {
    const { page, search, results, button, field, scoredRow, saved } = await openAsNewUser({
      path: 'add-site',
    });
    await search('cologne');
    await results.first().click();
    await button('Next').click();
    expect(await field('Name').inputValue()).toBe('Köln');
    await button(/Bortle class:/).click();
    await page.getByRole('radio', { name: /^8 · City/ }).click();
    await field('Horizon note').fill('<b>Cathedral</b> to the north');
    await button('Save').click();
    await scoredRow('Köln').waitFor();
    expect(await saved()).toMatchObject([
      { lon: 6.95, bortle: 8, horizonNote: '<b>Cathedral</b> to the north' },
    ]);
  });

  test('by typed coordinates, after being told what is wrong', async () => {
    const { search, text, results, button, field, saved, row } = await openAsNewUser({
      path: 'add-site',
    });
    await search('95, 2');
    await text('Latitude must be a number from -90 to 90').waitFor();
    await search(`48°51'N 2°21'E`);
    await results.click();
    await button('Next').click();
    await field('Name').fill('x'.repeat(41));
    await button('Save').click();
    await text('Name must be 1–40 characters').waitFor();
    await field('Name').fill('  Rooftop ');
    await button('Save').click();
    await row('Rooftop').waitFor();
    expect(await saved()).toMatchObject([{ name: 'Rooftop', lat: 48.85, lon: 2.35 }]);
  });

  test('at my position', async () => {
    const { button, saveAs, saved } = await openAsNewUser({
      path: 'add-site',
      position: FLAGSTAFF,
    });
    await button('Use my position').click();
    await saveAs('Yard');
    expect((await saved()).find(site => !site.isCurrent)).toMatchObject(FLAGSTAFF);
  });

  test('by a pin that lands within a kilometre, after dragging and zooming', async () => {
    const phone = await openAsNewUser({}, [BERLIN]);
    await phone.addBesideSaved();
    await phone.drag(phone.map, { x: 40, y: -60 });
    await phone.button('Zoom in').click();
    await phone.clickPlace('Potsdam');
    await phone.button('Zoom in').click();
    await phone.clickPlace('Potsdam');
    await phone.saveAs('Pin');
    const [, site] = await phone.saved();
    expect(distanceKm(site, { lat: 52.39886, lon: 13.06566 })).toBeLessThan(0.5);
  });

  test('by a pin across the date line', async () => {
    const phone = await openAsNewUser({}, [{ lat: -16.6, lon: -179.6 }]);
    await phone.addBesideSaved();
    await phone.page.getByTestId('map-label-Labasa').waitFor();
    await phone.screenshot('map-date-line');
    await phone.clickPlace('Labasa');
    await phone.saveAs('Pin');
    const [, site] = await phone.saved();
    expect(site.lon).toBeCloseTo(179.365, 1);
    expect(site.timezone).toBe('Pacific/Fiji');
  });
});

describe('the list', () => {
  test('a long press renames a site', async () => {
    const { page, row, field, button, saved } = await openAsNewUser({}, [{ name: 'Ridge' }]);
    await row('Ridge').hover();
    await page.mouse.down();
    await field('Name').waitFor();
    await page.mouse.up();
    await field('Name').fill('High Ridge');
    await button('Save').click();
    await row('High Ridge').waitFor();
    expect(await saved()).toMatchObject([{ name: 'High Ridge' }]);
  });

  test('a swipe deletes a site, once confirmed, with its saved forecast', async () => {
    const { page, row, drag, text, button, saved } = await openAsNewUser({}, [{ name: 'Ridge' }]);
    const savedForecasts = () =>
      page.evaluate(() => Object.keys(localStorage).filter(key => key.includes('"forecast"')));
    await expect.poll(savedForecasts).toHaveLength(1);
    await drag(row('Ridge'), { x: -150, y: 0 });
    await text('Delete Ridge?').waitFor();
    expect(await saved()).toHaveLength(1);
    await button('Delete').click();
    await text('Add your first observing site').waitFor();
    expect(await saved()).toEqual([]);
    await expect.poll(savedForecasts).toEqual([]);
  });

  test('the Current row follows the phone, and is only hidden when access is denied', async () => {
    const phone = await openAsNewUser({ position: BERLIN }, [{ name: 'Ridge' }]);
    await phone.scoredRow('Current location').waitFor();
    expect(await phone.button(/^Options for/).count()).toBe(1);

    await phone.context.setGeolocation({ latitude: FLAGSTAFF.lat, longitude: FLAGSTAFF.lon });
    // A page keeps its fix for a minute.
    await phone.page.reload();
    await phone.text('Site time (UTC−7)').waitFor();

    await phone.context.clearPermissions();
    await phone.context.grantPermissions([]);
    await phone.returnToForeground();
    await phone.row('Current location').waitFor({ state: 'detached' });
    expect(await phone.saved()).toMatchObject([{ isCurrent: true }, { name: 'Ridge' }]);

    await phone.openTab('Settings');
    await phone.button(/^Forget my position/).click();
    await expectAccessible(phone.device, 'forget-position');
    await phone.button('Forget position').click();
    await expect.poll(phone.saved).toMatchObject([{ name: 'Ridge' }]);
  });

  test('Compare names the best site, and a cell opens its night', async () => {
    stage.providers.setWeather(({ lon }) => (lon > 0 ? { cloudTotal: 90, cloudLow: 90 } : {}));
    const { page, button, text, scoredRow } = await openAsNewUser({}, [
      { name: 'Cloudy', lat: 48, lon: 9 },
      { name: 'Clear', lat: 40, lon: -4 },
    ]);
    await scoredRow('Clear').waitFor();
    await button('Compare').click();
    await text('Best bet: Clear').waitFor();
    await button(/Cloudy, Wed 11 Nov: No, best score 3$/).waitFor();
    await button(/Clear, Fri 13 Nov: Go, best score 100, the best site/).click();
    await page.waitForURL(/night=2026-11-13/);
  });
});

describe.each([PHONE, SMALL_PHONE])('at $width by $height', viewport => {
  const named = screen => `${screen}-${viewport.width}`;

  test('Locations, Edit Location and Compare are accessible', async () => {
    stage.providers.setWeather(({ lat, time }) => {
      const cloud = Math.min(
        100,
        Math.max(0, 3 * (lat - 33) + 25 * Math.sin(time / (9 * HOUR_MS)))
      );
      return { cloudTotal: cloud, cloudLow: cloud };
    });
    const { device, button, text, scoredRow, goBack, page } = await openAsNewUser(
      { viewport, premium: viewport === PHONE, position: { lat: 45.1, lon: 7.7 } },
      [
        { name: 'Anderson Mesa', lat: 35.1, lon: -111.54, bortle: 2 },
        { name: 'The long field behind the old water mill', lat: 55.23, lon: -2.6 },
        { name: 'South Pole', lat: -89.9, lon: 0 },
      ]
    );
    await scoredRow('Current location').waitFor();
    await scoredRow('South Pole').waitFor();
    await expectAccessible(device, named('locations'));
    await button('Compare').click();
    await text('Best bet').waitFor();
    await expectAccessible(device, named('compare'));
    await goBack();

    await button('Options for Anderson Mesa').click();
    await expectAccessible(device, named('site-menu'));
    await button('Edit details').click();
    await button('Delete site').waitFor();
    await expectAccessible(device, named('edit-location'));
    await button(/Bortle class:/).click();
    await page.getByRole('radio', { name: /^2/, checked: true }).waitFor();
    await expectAccessible(device, named('bortle'));
  });

  test('Add Location is accessible', async () => {
    const { device, page, button, search, results, text } = await openAsNewUser({ viewport });
    await text('Add your first observing site').waitFor();
    await expectAccessible(device, named('locations-empty'));
    await button('Add').click();
    await page.getByTestId('map-label-Lagos').waitFor();
    await expectAccessible(device, named('add-map'));
    await search('xqzzyv');
    await text('No place by that name').waitFor();
    await expectAccessible(device, named('add-no-match'));
    await search('bergen');
    await expectAccessible(device, named('add-search'));
    await results.first().click();
    await button('Zoom out').click();
    await expectAccessible(device, named('add-pin'));
    await button('Next').click();
    await expectAccessible(device, named('add-details'));
  });
});
