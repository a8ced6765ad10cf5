import { gunzipSync } from 'node:zlib';
import { parse } from 'csv-parse/sync';
import { afterAll, describe, expect, test } from 'vitest';
import { createStationFeed } from '../../backend/src/providers/metar/client';
import { readReport } from '../../backend/src/providers/metar/readReport';
import { startScriptedProviders } from '../../backend/tests/support/scriptedProviders';
import { recording } from './recordings';

const XML = recording('awc/metars.cache_2026-01-26.xml.gz');
const RECORDED_AT = Date.parse('2026-01-26T07:56:00Z');
const PERCENT = { FEW: 19, SCT: 44, BKN: 75, OVC: 100, OVX: 100, CLR: 0, SKC: 0, CAVOK: 0 };

const providers = await startScriptedProviders();
providers.fail({ status: 200, body: XML }, 'reports');
providers.fail({ status: 200, body: recording('awc/stations.cache_2026-02.json.gz') }, 'names');
const feed = createStationFeed({ url: providers.url });
afterAll(() => providers.close());

function xmlRows() {
  return gunzipSync(XML)
    .toString()
    .match(/<METAR>.*?<\/METAR>/g)
    .map(record => {
      const field = tag => record.match(new RegExp(`<${tag}>(.*?)<`))?.[1] ?? '';
      return {
        raw: field('raw_text'),
        covers: Array.from(record.matchAll(/sky_cover="(\w+)"/g), match => match[1]),
        knots: field('wind_speed_kt'),
        miles: field('visibility_statute_mi'),
        weather: field('wx_string'),
      };
    });
}

function csvRows() {
  const text = gunzipSync(recording('awc/metars.cache_old-layout_2025-01-27.csv.gz')).toString();
  const options = { relax_quotes: true, relax_column_count: true, from_line: 7 };
  return parse(text, options).map(row => ({
    raw: row[0],
    covers: [22, 24, 26, 28].map(column => row[column]).filter(Boolean),
    knots: row[8],
    miles: row[10],
    weather: row[21],
  }));
}

test('every report is read or rejected with a reason, and has a name', async () => {
  const { observations, rejected } = await feed.observations(RECORDED_AT);
  const names = await feed.names();
  expect(rejected).toEqual({ 'no-position': 30, 'no-report': 2 });
  expect(observations).toHaveLength(4931 - 30 - 2);
  expect(observations.filter(({ stationId }) => !names.has(stationId))).toEqual([]);
  expect(observations.find(({ stationId }) => stationId === 'KBEA')).toMatchObject({
    observedAt: '2026-01-26T07:55:00.000Z',
    elevation: 83,
    layers: [{ cover: 'OVC', base: 823 }],
    temp: -3.3,
    dewPoint: -9.1,
    humidity: 64,
  });
});

describe.each([
  ['XML', xmlRows(), 4931],
  ['CSV', csvRows(), 4908],
])("against the publisher's decoded %s", (_layout, rows, count) => {
  const pairs = rows.map(theirs => ({ theirs, ours: readReport(theirs.raw) }));
  const rawOf = ({ theirs }) => theirs.raw;

  test('cloud agrees, but for layers that the publisher drops', () => {
    const differing = pairs.filter(({ theirs, ours }) => {
      const covers = theirs.covers.map(cover => PERCENT[cover]);
      return ours.cloudCover !== (covers.length > 0 ? Math.max(...covers) : null);
    });
    const isDropped = ({ ours }) =>
      ours.layers.length > 4 || ours.layers.some(l => l.base === null);
    expect(pairs).toHaveLength(count);
    expect(differing.filter(pair => !isDropped(pair)).map(rawOf)).toEqual([]);
    expect(differing.length).toBeLessThan(count / 200);
  });

  test('wind agrees within a knot', () => {
    const differing = pairs.filter(
      ({ theirs, ours }) =>
        theirs.knots && !(Math.abs((ours.windSpeed ?? NaN) / 0.5144 - theirs.knots) <= 1)
    );
    // What is left is garbled, such as 00000[T, and we give no wind for it.
    expect(differing.filter(({ ours }) => ours.windSpeed !== null).map(rawOf)).toEqual([]);
    expect(differing.length).toBeLessThanOrEqual(3);
  });

  test('visibility agrees within a tenth of a mile', () => {
    const differing = pairs.filter(({ theirs, ours }) => {
      const gap = (ours.visibility ?? NaN) / 1609.344 - parseFloat(theirs.miles);
      return theirs.miles && !(theirs.miles.endsWith('+') ? gap > -0.1 : Math.abs(gap) <= 0.1);
    });
    // The publisher sometimes takes a runway's range for the visibility.
    expect(differing.map(rawOf).filter(raw => !/ R\d\d\/P2000/.test(raw))).toEqual([]);
  });

  test('present weather is among the decoded, which also takes in remarks and trends', () => {
    const codes = text => text.replace(/[^A-Z]/g, '').match(/../g) ?? [];
    const invented = pairs.filter(({ theirs, ours }) =>
      codes(ours.weather.join('')).some(code => !codes(theirs.weather).includes(code))
    );
    const missed = pairs.filter(({ theirs, ours }) => theirs.weather && ours.weather.length === 0);
    expect(invented.map(rawOf)).toEqual([]);
    expect(missed.length).toBeLessThanOrEqual(2);
  });
});
