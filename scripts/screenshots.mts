// Makes the manual's pictures from the real app and backend, on the demo's generated weather.
import { mkdirSync } from 'node:fs';
import sharp from 'sharp';
import { startDemoProviders } from '../backend/src/demo/demoProviders';
import { providersAt } from '../backend/tests/support';
import { PHONE } from '../tests/acceptance/support/device';
import { startStage } from '../tests/acceptance/support/stage';

const START = '2027-01-12T18:20:00Z';
const SCALE = 1.5;
const GAP = 24;
const SITES = [
  { name: 'Westhavelland', lat: 52.73, lon: 12.31, bortle: 3 },
  { name: 'Teide', lat: 28.3, lon: -16.51, bortle: 2 },
  { name: 'Galloway Forest', lat: 55.11, lon: -4.43, bortle: 2 },
  { name: 'Montsec', lat: 42.05, lon: 0.73, bortle: 3 },
  { name: 'Rhön', lat: 50.5, lon: 9.94 },
  { name: 'Garden', lat: 48.14, lon: 11.58 },
];

let now = () => Date.parse(START);
const weather = await startDemoProviders({ now: () => now() });
const stage = await startStage({ env: providersAt(weather.url) as never, start: START });
now = stage.clock.now;

const user = await stage.server.signIn({ premium: true });
const sites = [];
for (const site of SITES) {
  const { id } = await user.addSite(site);
  const { nights } = (await user.get(`/forecast?locationId=${id}`)).body;
  sites.push({ id, hoursToGo: nights[0].cells.filter(cell => cell.score >= 70).length });
}
await stage.server.backend.weather.stations.importNow();
const [best] = sites.sort((a, b) => b.hoursToGo - a.hoursToGo);
const rule = {
  minScore: 75,
  minRunHours: 2,
  quietStart: '23:30',
  quietEnd: '07:00',
  enabled: true,
};
await user.put(`/locations/${best.id}/alert-rule`, rule);

const device = await stage.open({ user, deviceScaleFactor: SCALE, permissions: ['notifications'] });
const { page } = device;

async function picture(path: string, prepare?: () => Promise<unknown>): Promise<Buffer> {
  await device.goto(path);
  await page.waitForLoadState('networkidle');
  await prepare?.();
  await page.waitForTimeout(1500);
  return page.screenshot();
}

async function saveSideBySide(name: string, pictures: Buffer[]) {
  const [width, height] = [PHONE.width * SCALE, PHONE.height * SCALE];
  const total = pictures.length * (width + GAP) - GAP;
  await sharp({ create: { width: total, height, channels: 4, background: '#0000' } })
    .composite(pictures.map((input, index) => ({ input, left: index * (width + GAP), top: 0 })))
    .webp({ quality: 88 })
    .toFile(`docs/images/${name}.webp`);
}

const atLevel = (name: string) => () => page.getByRole('radio', { name }).click();
const forecast = `sites/${best.id}`;
const hour = `${forecast}/hours/2027-01-12T20:00:00.000Z`;

mkdirSync('docs/images', { recursive: true });
// The first launch shows the new alert's banner, which would cover the screen.
await picture('', () => device.button('Dismiss alert').click());
await saveSideBySide('overview', [
  await picture(''),
  await picture(forecast),
  await picture(forecast, () => page.getByTestId('turn-strip').click()),
]);
await saveSideBySide('levels', [
  await picture(hour, atLevel('Casual')),
  await picture(hour, atLevel('Observer')),
  await picture(hour, atLevel('Astrophoto')),
]);
await saveSideBySide('sites-and-alerts', [
  await picture('compare'),
  await picture(`${forecast}/alert`),
  await picture('alerts'),
]);

await stage.stop();
await weather.close();
