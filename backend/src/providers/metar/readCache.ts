import { relativeHumidity } from '@stargazing/core/estimates';
import { HOUR_MS, MINUTE_MS, toIso } from '@stargazing/core/time';
import { measured, PLAUSIBLE } from '../measures';
import { ProviderError } from '../providerError';
import type { Observation, ObservationBatch, RejectionReason } from '../types';
import { readReport } from './readReport';

export const REPORTS_KEPT_MS = 12 * HOUR_MS;
/** Some stations file a few minutes before the time that they put on the report. */
const CLOCK_TOLERANCE_MS = 5 * MINUTE_MS;
const MAX_RECORD_LENGTH = 20_000;
const MAX_RAW_LENGTH = 1000;
const RECORD_START = '<METAR>';
const ENTITIES: Record<string, string> = { amp: '&', lt: '<', gt: '>', quot: '"', apos: "'" };

function textOf(record: string, tag: string): string {
  const start = record.indexOf(`<${tag}>`);
  const end = record.indexOf(`</${tag}>`, start);
  return start === -1 || end === -1 ? '' : record.slice(start + tag.length + 2, end).trim();
}

const numberOf = (record: string, tag: string) => Number(textOf(record, tag) || NaN);

function rawTextOf(record: string): string {
  const text = textOf(record, 'raw_text')
    .replace(/&(amp|lt|gt|quot|apos);/g, (_, name: string) => ENTITIES[name] ?? '')
    .replace(/[^!-~]+/g, ' ');
  // A slice would keep the whole chunk of the download alive for as long as the report.
  return Buffer.from(text, 'latin1').toString('latin1');
}

function readRecord(record: string, now: number): Observation | RejectionReason {
  const stationId = textOf(record, 'station_id');
  const raw = rawTextOf(record);
  const observedAt = Date.parse(textOf(record, 'observation_time'));
  const isWhole = record.includes('</METAR>') && raw !== '' && raw.length <= MAX_RAW_LENGTH;
  if (!isWhole || !/^[\w-]{1,12}$/.test(stationId) || isNaN(observedAt)) {
    return 'malformed';
  }
  const [lat, lon] = [numberOf(record, 'latitude'), numberOf(record, 'longitude')];
  // An unknown position is given as -99.99 or as 0, 0.
  if (!(Math.abs(lat) <= 90 && Math.abs(lon) <= 180) || (lat === 0 && lon === 0)) {
    return 'no-position';
  }
  if (/\dZ (AUTO )?NIL\b/.test(raw)) {
    return 'no-report';
  }
  if (observedAt > now + CLOCK_TOLERANCE_MS) {
    return 'future';
  }
  if (observedAt < now - REPORTS_KEPT_MS) {
    return 'expired';
  }
  const conditions = readReport(raw);
  // The publisher's decoded temperatures have the tenths that the remarks carry.
  const temp = measured(numberOf(record, 'temp_c'), PLAUSIBLE.temperature) ?? conditions.temp;
  const dewPoint =
    measured(numberOf(record, 'dewpoint_c'), PLAUSIBLE.temperature) ?? conditions.dewPoint;
  return {
    stationId,
    lat,
    lon,
    elevation: measured(numberOf(record, 'elevation_m'), PLAUSIBLE.elevation),
    observedAt: toIso(observedAt),
    ...conditions,
    temp,
    dewPoint,
    humidity: relativeHumidity(temp, dewPoint),
    raw,
  };
}

/**
 * Reads the XML report cache as it arrives. Records are cut apart before they are read: an XML
 * parser would give up on the whole file at one report's stray "&".
 */
export async function readCache(
  chunks: AsyncIterable<string> | Iterable<string>,
  now: number
): Promise<ObservationBatch> {
  const batch: ObservationBatch = { observations: [], rejected: {} };
  const take = (record: string) => {
    const outcome = readRecord(record, now);
    if (typeof outcome === 'string') {
      batch.rejected[outcome] = (batch.rejected[outcome] ?? 0) + 1;
    } else {
      batch.observations.push(outcome);
    }
  };

  let open = '';
  let records = 0;
  for await (const chunk of chunks) {
    const pieces = (open + chunk).split(RECORD_START);
    open = pieces.pop() ?? '';
    for (const piece of pieces) {
      // The first piece of all is the file's heading.
      if (records++ > 0) {
        take(piece);
      }
    }
    if (open.length > MAX_RECORD_LENGTH) {
      throw new ProviderError('malformed', 'The station file is not a report cache');
    }
  }
  if (records === 0 || !open.trimEnd().endsWith('</response>')) {
    throw new ProviderError('malformed', 'The station file is empty or cut short');
  }
  take(open);
  return batch;
}
