import fc from 'fast-check';
import { expect, test } from 'vitest';
import { buildForecast, forecastAt } from '../../forecast';
import { nightSky } from '../../sky';
import { nightSpan, offsetLookup, toIso, toSpan } from '../../time';
import { describeGoodHours, describeHour, describeReason, judgeHour } from '../../verdict';
import { PROPERTY_RUNS } from '../builders';
import { timeIn } from '../nights';
import { untrueSentences } from './claims';
import { HOUR, hourOf, isFoul, isGood, MINUTE, oracleOf, score, verdictOf } from './oracle';
import { scenarios, worldOf } from './scenarios';

// A shown minute is rounded, so the sky is looked at this far to either side of it.
const SLACK = 40_000;
const RUNS = { ...PROPERTY_RUNS, numRuns: Number(process.env.ADVICE_RUNS ?? 150) };

const stageOf = ({ sunAlt }) => [-6, -12, -18].filter(stage => sunAlt <= stage).length;
const isSameSky = (a, b) => stageOf(a) === stageOf(b) && a.isMoonUp === b.isMoonUp;

function edgeAt(oracle, time, outward) {
  const beyond = [0, 1, 2].map(hours =>
    oracle.hourAt(hourOf(time + outward * (SLACK + hours * HOUR)))
  );
  const [inside, outside] = [-outward, outward].map(way => oracle.instantAt(time + way * SLACK));
  return { time, inside, outside, beyond };
}

/** The figures through a span: at both ends, and just before each hour turns. */
function figuresIn(oracle, { start, end }) {
  const turns = oracle.hoursBetween(start + 2 * SLACK, end).map(hour => hour.start - SLACK);
  return [start + SLACK, ...turns, end - SLACK].map(oracle.instantAt);
}

function checkWindow(oracle, night, now) {
  const window = toSpan(night.window);
  const [opening, closing] = [edgeAt(oracle, window.start, -1), edgeAt(oracle, window.end, 1)];
  const subject = figuresIn(oracle, window);
  expect(window.end).toBeGreaterThan(now);
  expect(subject.filter(figures => figures.sunAlt > -6)).toEqual([]);
  for (const { time, inside, outside } of [opening, closing]) {
    expect(time % HOUR === 0 || !isSameSky(inside, outside), 'an odd minute is an event').toBe(
      true
    );
  }
  return { subject, opening, closing, windowHours: (window.end - window.start) / HOUR };
}

function checkSpans(oracle, night, now) {
  const hidesSky = figures =>
    figures.sunAlt > -6 ||
    figures.cloud === null ||
    figures.cloud > 20 ||
    isFoul(figures) ||
    figures.visibility < 1000 ||
    figures.reported;
  const spoilsPrime = figures => hidesSky(figures) || figures.sunAlt > -18 || figures.isMoonUp;
  for (const [spans, spoils] of [
    [night.clear, hidesSky],
    [night.prime, spoilsPrime],
  ]) {
    for (const span of spans.map(toSpan).filter(one => one.end - one.start > 2 * SLACK)) {
      expect(span.end).toBeGreaterThan(now);
      expect(figuresIn(oracle, span).filter(spoils)).toEqual([]);
    }
  }
}

function checkNight(world, oracle, forecast, night) {
  const { now, site } = world;
  const span = nightSpan(night.date, offsetLookup(forecast.utcOffsets));
  const darkHours = oracle.hoursBetween(span.start, span.end).filter(hour => hour.sunAlt <= -6);
  let ahead = darkHours.filter(hour => hour.start >= hourOf(now));
  const best = hours =>
    Math.max(0, ...hours.map(hour => score({ ...hour, cloud: hour.shownCloud })));
  const agrees = hours =>
    verdictOf(hours) === night.verdict &&
    best(hours) === (night.bestScore ?? 0) &&
    (hours.length === 0) === ['over', 'daylight'].includes(night.reason.cause);
  // Dawn or moonrise may have ended the window, and so the hour, before the hour is out.
  if (!agrees(ahead) && !isSameSky(oracle.hourAt(hourOf(now)), oracle.instantAt(now + SLACK))) {
    ahead = ahead.filter(hour => hour.start > now);
  }
  expect([night.verdict, night.bestScore ?? 0]).toEqual([verdictOf(ahead), best(ahead)]);

  const time = timeIn(forecast);
  const facts = {
    ahead,
    darkHours,
    subject: ahead.filter(hour => hour.cloud !== null),
    reported: oracle.hourAt(hourOf(now)).reported,
    isNeverFullyDark: nightSky(site, span).stages.night === null,
    ...(night.window && checkWindow(oracle, night, now)),
  };
  for (const edge of night.window ? [facts.opening, facts.closing] : []) {
    edge.shownAs = time(toIso(edge.time));
  }
  expect(untrueSentences(describeReason(night, time), facts)).toEqual([]);
  checkSpans(oracle, night, now);

  if (night.verdict === 'go') {
    const { subject, opening, closing } = facts;
    expect(
      subject.filter(figures => !isGood(figures)),
      'the window is good'
    ).toEqual([]);
    for (const { time: edge, outside } of [opening, closing]) {
      const isReachable = edge > hourOf(now) && edge > span.start + HOUR && edge < span.end - HOUR;
      expect(isReachable && isGood(outside), 'the window is whole').toBe(false);
    }
  }

  const [, count, kind] = /^(\d+)½? (good|clear, dark)/.exec(describeGoodHours(night)) ?? [];
  if (count) {
    const counts = hour =>
      isGood(hour) && (kind === 'good' || (hour.sunAlt <= -18 && !hour.isMoonUp));
    expect(Math.abs(count - ahead.filter(counts).length)).toBeLessThanOrEqual(2);
  }
  expect([null, night.nightDew]).toContainEqual(night.windowDew);
}

function checkCurrentHour({ now }, oracle, forecast) {
  const figures = oracle.hourAt(hourOf(now));
  expect(forecast.now.time).toBe(toIso(figures.start));
  if (!forecast.now.average && figures.sunAlt <= -6) {
    const facts = { subject: [figures], ahead: [figures], reported: figures.reported };
    const text = describeHour(judgeHour(forecast.now, forecast.elevation));
    expect(untrueSentences(text, facts)).toEqual([]);
  }
}

test('every sentence and span is true of its figures, on both tiers and for 7 days offline', () => {
  fc.assert(
    fc.property(scenarios, scenario => {
      const world = worldOf(scenario);
      const saved = buildForecast(world.source, world.tier, world.builtAt);
      const forecast = forecastAt(saved, world.site, world.now);
      const oracle = oracleOf(world);
      for (const night of forecast.nights.slice(0, 2)) {
        checkNight(world, oracle, forecast, night);
      }
      if (forecast.nights.length > 0) {
        checkCurrentHour(world, oracle, forecast);
      }
    }),
    RUNS
  );
});

test('a saved copy judges each night as the server would, and opens no hour that is over', () => {
  fc.assert(
    fc.property(scenarios, scenario => {
      const { source, site, tier, builtAt, now } = worldOf({ ...scenario, station: null });
      const aged = forecastAt(buildForecast(source, tier, builtAt), site, now);
      const fresh = buildForecast(source, tier, now);
      aged.nights.forEach(({ revisions, cells, ...night }, index) => {
        expect(fresh.nights[index]).toMatchObject(night);
        const times = cells.map(cell => cell.hour.time);
        expect(night.bestHour === null || times.includes(night.bestHour)).toBe(true);
        const inProgress = cells.findLast(cell => Date.parse(cell.start) <= now);
        expect(Date.parse(inProgress?.hour.time ?? toIso(now))).toBeGreaterThan(now - 61 * MINUTE);
      });
    }),
    RUNS
  );
});
