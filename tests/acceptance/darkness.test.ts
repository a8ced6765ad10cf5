import { describe, expect, test } from 'vitest';
import { expectAccessible, PHONE, SMALL_PHONE, stageForFile } from './support';

const stage = stageForFile();

const MUNICH = { name: 'Balcony', lat: 48.14, lon: 11.58 };
const ALPS = { name: 'Winklmoosalm', lat: 47.67, lon: 12.6 };

async function openWithSites(details, pathOf, { premium = false, ...options } = {}) {
  const user = await stage.server.signIn({ premium });
  const sites = [];
  for (const site of details) {
    sites.push(await user.addSite(site));
  }
  const device = await stage.open({ user, path: pathOf(sites[0]?.id), ...options });
  return { ...device, device, saved: async () => (await user.get('/locations')).body };
}

/** The next such request reaches the server, but its reply is lost. */
const loseNextReply = (page, method) =>
  page.route('**/locations**', async route => {
    if (route.request().method() !== method) {
      return route.fallback();
    }
    await route.fetch();
    await route.abort();
    await page.unroute('**/locations**');
  });

describe.each([PHONE, SMALL_PHONE])('at $width by $height', viewport => {
  const named = screen => `${screen}-${viewport.width}`;

  test('darker places are listed, and one is added once, though the reply is lost', async () => {
    const { device, page, text, button, saved } = await openWithSites(
      [MUNICH],
      id => `sites/${id}/darker`,
      { viewport }
    );
    await text('City sky, estimated').waitFor();
    await page.getByRole('radio', { name: '120 km' }).click();
    const places = page.getByTestId('darker-place');
    await expect
      .poll(() => places.first().innerText())
      .toMatch(/^Winklmoosalm\s+Rural sky · 92 km south-east\s+Dark-sky place/);
    expect(await places.count()).toBe(5);
    await expectAccessible(device, named('darker-nearby'));

    await loseNextReply(page, 'POST');
    await button('Add Winklmoosalm').click();
    await text('Not added').waitFor();
    await device.screenshot(named('darker-not-added'));
    await button('Add Winklmoosalm').dblclick();
    await button(/^Open Winklmoosalm/).waitFor();
    expect(await saved()).toMatchObject([MUNICH, { name: 'Winklmoosalm', bortle: null }]);
  });

  test('Compare picks the dark park, keeps its headings in view and leaves sites out', async () => {
    stage.providers.setWeather(({ lon }) => (lon > 12 ? { cloudTotal: 10, cloudLow: 10 } : {}));
    const others = ['Großglocknerhochalpenstraße', 'The long field behind the old water mill']
      .concat('Allotment', 'Roof', 'Quarry')
      .map((name, at) => ({ name, lat: 48.2 + at / 20, lon: 11.5 }));
    const { device, page, text, button } = await openWithSites(
      [{ ...MUNICH, bortle: 8 }, { ...ALPS, bortle: 3 }, ...others],
      () => 'compare',
      { viewport, premium: true }
    );
    await button(/^Best bet: Winklmoosalm.* \d+ good, clear hours.* under a dark sky/).waitFor();
    await button(/Quarry, Wed 11 Nov: Go, best score 100, \d+ good hours$/).waitFor();
    await text('City sky, Bortle 8').waitFor();
    await expectAccessible(device, named('compare-darkness'));

    await text('Each cell is').scrollIntoViewIfNeeded();
    expect((await page.getByTestId('compare-nights').boundingBox()).y).toBeGreaterThan(0);
    await device.screenshot(named('compare-scrolled'));

    await button('Choose sites (7 of 7)').click();
    await page.getByRole('switch', { name: 'Winklmoosalm' }).click();
    await expectAccessible(device, named('compare-choice'));
    await page.reload();
    await button('Choose sites (6 of 7)').waitFor();
    await button(/^Best bet: Quarry/).waitFor();
  });

  test('a look-alike is offered but not taken by Enter, and the map shows the glow', async () => {
    const { device, page, text, field, button } = await openWithSites([], () => 'add-site', {
      viewport,
    });
    const search = field('Town or coordinates');
    await search.fill('Cherry Sprnigs State Park');
    await text('Did you mean').waitFor();
    await expectAccessible(device, named('add-did-you-mean'));
    await search.press('Enter');
    expect(await button('Next').count()).toBe(0);

    await search.fill('Joshua Tree');
    await device.screenshot(named('add-stargazing-places'));
    const link = `https://www.google.com/maps/place/${'Hill+'.repeat(50)}/@33.6,-117,12z/data=!3d33.87!4d-116.9`;
    await search.fill(link);
    await search.press('Enter');
    await text('33.8700° N, 116.9000° W').waitFor();
    await button('Zoom out').click();
    await button('Zoom out').click();
    const layers = page.getByTestId('map-glow').locator('path[d^="M"]');
    await expect.poll(() => layers.count()).toBe(4);
    await expectAccessible(device, named('map-glow'));
  });
});

test("a person's correction is saved, shown when it fails, and decides what is darker", async () => {
  const { device, page, text, button, saved } = await openWithSites(
    [MUNICH],
    id => `sites/${id}/darker`
  );
  await button(/^City sky, estimated/).click();
  await page.route('**/locations/*', route => route.abort(), { times: 1 });
  await page.getByRole('radio', { name: /^3 ·/ }).click();
  await text('Not saved').waitFor();
  await device.screenshot('sky-not-saved');
  await page.getByRole('radio', { name: /^3 ·/ }).click();
  await text('Dark sky, Bortle 3').waitFor();
  await text('Nothing darker nearby').waitFor();
  await expectAccessible(device, 'darker-none');
  expect(await saved()).toMatchObject([{ bortle: 3, estimatedSqm: expect.closeTo(17.85, 1) }]);
});

test('where nothing is darker close by, a wider look is offered', async () => {
  const tokyo = { name: 'Tokyo', lat: 35.69, lon: 139.69 };
  const { device, page, text, button } = await openWithSites([tokyo], id => `sites/${id}/darker`);
  await page.getByRole('radio', { name: '30 km' }).click();
  await text('Nothing darker within 30 km').waitFor();
  await device.screenshot('darker-too-close');
  await button('Look within 60 km').click();
  await page.getByTestId('darker-place').first().waitFor();
});
