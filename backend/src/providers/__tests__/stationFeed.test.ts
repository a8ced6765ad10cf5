import { gzipSync } from 'node:zlib';
import { HOUR_MS, MINUTE_MS } from '@stargazing/core/time';
import { afterAll, beforeEach, expect, it } from 'vitest';
import { startScriptedProviders, type Fault } from '../../../tests/support/scriptedProviders';
import { reportCacheXml } from '../../demo/stationFormat';
import { createStationFeed } from '../metar/client';
import { readCache } from '../metar/readCache';

const now = Date.parse('2026-03-10T21:20:00Z');
const providers = await startScriptedProviders({ now: () => now });
const feed = createStationFeed({ url: providers.url });
const report = {
  stationId: 'GOOD',
  name: 'Good Field',
  lat: 52,
  lon: 13,
  elevation: 40,
  observedAt: now,
  groups: '27010KT 9999 SCT030 20/10 Q1015',
};
const gzipped = (text: string | Buffer) => ({ status: 200, body: gzipSync(text) });

beforeEach(() => providers.reset());
afterAll(() => providers.close());

it('reads reports with their humidity, and names', async () => {
  providers.setReports([report]);
  expect((await feed.observations(now)).observations).toMatchObject([
    { stationId: 'GOOD', lat: 52, lon: 13, elevation: 40, cloudCover: 44, temp: 20, humidity: 53 },
  ]);
  expect(await feed.names()).toEqual(new Map([['GOOD', 'Good Field']]));
});

it('skips and counts each bad report, and keeps the rest', async () => {
  const xml = reportCacheXml([
    { ...report, stationId: 'TORN' },
    { ...report, stationId: 'NOWHERE', lat: -99.99, lon: -99.99 },
    { ...report, stationId: 'SOON', observedAt: now + 20 * MINUTE_MS },
    { ...report, stationId: 'OLD', observedAt: now - 13 * HOUR_MS },
    { ...report, stationId: 'SILENT', groups: 'NIL' },
    { ...report, stationId: '' },
    { ...report, stationId: 'STRAY', groups: 'FEW030 RMK AMPERSAND \0' },
    report,
  ]);
  providers.fail(gzipped(xml.replace('</METAR>', '').replace('AMPERSAND', '& <')));
  const { observations, rejected } = await feed.observations(now);
  expect(observations.map(({ stationId }) => stationId)).toEqual(['STRAY', 'GOOD']);
  expect(observations[0]?.raw).not.toContain('\0');
  expect(rejected).toEqual({
    malformed: 2,
    'no-position': 1,
    future: 1,
    expired: 1,
    'no-report': 1,
  });
});

it('reads the same wherever the chunks are cut', async () => {
  const xml = reportCacheXml([report, { ...report, stationId: 'NEXT' }]);
  const whole = await readCache([xml], now);
  expect(whole.observations).toHaveLength(2);
  expect(await readCache(xml.split(''), now)).toEqual(whole);
});

it.each<[string, Fault]>([
  ['an outage', 'down'],
  ['a rate limit', 'limited'],
  ['plain text', 'rubbish'],
  ['a cut-off archive', 'truncated'],
  ['no body', { status: 200, body: '' }],
  ['no content', { status: 204, body: '' }],
  ['a web page', gzipped('<html>Maintenance</html>')],
  ['a cut-off file', gzipped(reportCacheXml([report, report]).slice(0, -40))],
  ['an empty list', gzipped('[]')],
  ['an oversized download', { status: 200, body: Buffer.alloc(11_000_000) }],
  ['an archive that unpacks without end', gzipped(Buffer.alloc(70_000_000, ' '))],
])('refuses %s', async (_name, fault) => {
  providers.setReports([report]);
  providers.fail(fault);
  await expect(feed.observations(now)).rejects.toMatchObject({ name: 'ProviderError' });
  await expect(feed.names()).rejects.toMatchObject({ name: 'ProviderError' });
});

it('gives up on a feed that hangs', async () => {
  providers.fail('hang');
  const impatient = createStationFeed({ url: providers.url, timeoutMs: 50 });
  await expect(impatient.observations(now)).rejects.toMatchObject({ fault: 'unreachable' });
});
