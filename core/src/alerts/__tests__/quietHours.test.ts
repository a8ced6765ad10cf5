import fc from 'fast-check';
import moment from 'moment-timezone';
import { describe, expect, it } from 'vitest';
import { zoneOf } from '../../__tests__/builders';
import { MINUTE_MS, toIso, toMs } from '../../time';
import { parseTimeOfDay, quietUntil } from '../quietHours';

const until = (quietStart, quietEnd, time, name = 'UTC') => {
  const end = quietUntil({ quietStart, quietEnd }, toMs(time), zoneOf(name));
  return end === null ? null : toIso(end).slice(0, 16);
};

describe('quiet hours', () => {
  it('hold their start and not their end, across midnight', () => {
    expect(until('23:00', '07:00', '2026-03-01T22:59:59Z')).toBeNull();
    expect(until('23:00', '07:00', '2026-03-01T23:00:00Z')).toBe('2026-03-02T07:00');
    expect(until('23:00', '07:00', '2026-03-02T06:59:59Z')).toBe('2026-03-02T07:00');
    expect(until('23:00', '07:00', '2026-03-02T07:00:00Z')).toBeNull();
  });

  it('are none by default', () => {
    expect(until(null, null, '2026-03-01T03:00Z')).toBeNull();
  });

  it('end when the clock jumps past their end', () => {
    expect(until('23:00', '02:30', '2026-03-28T23:00Z', 'Europe/Berlin')).toBe('2026-03-29T01:00');
  });

  it('hold again in the hour that repeats', () => {
    expect(until('23:00', '02:30', '2026-10-25T01:10Z', 'Europe/Berlin')).toBe('2026-10-25T01:30');
  });

  it('agree with a minute-by-minute reading of the wall clock around clock changes', () => {
    const changes = [
      ['Europe/Berlin', '2026-03-29T01:00Z'],
      ['America/St_Johns', '2026-11-01T04:30Z'],
      ['Australia/Lord_Howe', '2026-04-04T15:00Z'],
      ['Pacific/Chatham', '2026-09-26T14:00Z'],
      ['Asia/Kathmandu', '2026-06-01T00:00Z'],
    ];
    const timeOfDay = fc.nat(1439).map(at => toIso(at * MINUTE_MS).slice(11, 16));
    const property = fc.property(
      fc.constantFrom(...changes),
      fc.integer({ min: -900, max: 120 }),
      fc.uniqueArray(timeOfDay, { minLength: 2, maxLength: 2 }),
      ([name, change], minutes, [quietStart, quietEnd]) => {
        const isQuiet = time => {
          const wall = moment.tz(time, name).format('HH:mm');
          return quietStart < quietEnd
            ? wall >= quietStart && wall < quietEnd
            : wall >= quietStart || wall < quietEnd;
        };
        const start = toMs(change) + minutes * MINUTE_MS;
        let end = start;
        while (isQuiet(end)) {
          end += MINUTE_MS;
        }
        expect(quietUntil({ quietStart, quietEnd }, start, zoneOf(name))).toBe(
          end === start ? null : end
        );
      }
    );
    fc.assert(property, { seed: 6, numRuns: 150 });
  }, 60_000);
});

it.each([
  ['22:30', '22:30'],
  [' 7 ', '07:00'],
  ['730', '07:30'],
  ['2230', '22:30'],
  ['10.30\u00a0PM', '22:30'],
  ['12 a.m.', '00:00'],
  ['12pm', '12:00'],
  ['24:00', null],
  ['13 pm', null],
  ['7:60', null],
  ['', null],
])('reads the typed time %j as %s', (typed, time) => {
  expect(parseTimeOfDay(typed)).toBe(time);
});
