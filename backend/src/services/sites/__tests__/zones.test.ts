import { describe, expect, it } from 'vitest';
import { offsetLookup, toMs } from '@stargazing/core/time';
import { knownZone, offsetAtIn, utcOffsetsIn, zoneAt } from '../zones';

describe('zones', () => {
  it.each([
    [59.91, 10.75, 'Europe/Oslo'],
    [32.78, 78.96, 'Asia/Kolkata'],
    [50.45, 30.52, 'Europe/Kyiv'],
    [-44.0, -176.58, 'Pacific/Chatham'],
    [0, -30, 'Etc/GMT+2'],
  ])('puts %d, %d in %s', (lat, lon, zone) => {
    expect(zoneAt({ lat, lon })).toBe(zone);
  });

  it('has rules for the zone of every point on Earth, the poles and date line included', () => {
    for (let lat = -90; lat <= 90; lat += 6) {
      for (let lon = -180; lon <= 180; lon += 6) {
        expect(Math.abs(offsetAtIn(zoneAt({ lat, lon }))(toMs('2027-01-15')))).toBeLessThanOrEqual(
          840
        );
      }
    }
  });

  it("knows rules newer than Node's: Vancouver keeps summer time in January 2027", () => {
    expect(offsetAtIn('America/Vancouver')(toMs('2027-01-15'))).toBe(-420);
  });

  it('lists each change of offset at its instant', () => {
    const offsetAt = offsetLookup(utcOffsetsIn('America/Denver', toMs('2026-03-07T20:00Z'), 10));
    expect(offsetAt(toMs('2026-03-08T08:59:59Z'))).toBe(-420);
    expect(offsetAt(toMs('2026-03-08T09:00:00Z'))).toBe(-360);
  });

  it('takes old names and any case, and nothing else', () => {
    expect(knownZone('europe/berlin')).toBe('Europe/Berlin');
    expect(knownZone('Asia/Calcutta')).toBe('Asia/Calcutta');
    for (const name of ['Mars/Olympus', 'constructor', '']) {
      expect(() => knownZone(name)).toThrow('Time zone must be');
    }
  });
});
