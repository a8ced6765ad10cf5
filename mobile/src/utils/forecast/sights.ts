import { capitalised } from '@stargazing/core/format';
import type { Hour, Night } from '@stargazing/core/schemas';
import type { Planet, SkyTarget } from '@stargazing/core/sky';
import {
  ceilToHour,
  HOUR_MS,
  overlapOf,
  spanHolds,
  toMs,
  toSpan,
  type Span,
} from '@stargazing/core/time';
import { describePosition, milkyWayChance } from '@stargazing/core/verdict';
import type { DeviceSky, SiteView } from './siteView';

export interface Sight {
  kind: 'moon' | 'planet' | 'milky-way';
  title: string;
  detail: string;
}

const moonTitle = (phase: string, illumination: number) => `${phase}, ${illumination}% lit`;

/** An early whole hour in a span, as most people are out in the evening; else its middle. */
function roundMomentIn({ start, end }: Span): number {
  const hour = ceilToHour(start + HOUR_MS / 2);
  return hour < end ? hour : (start + end) / 2;
}

function planetTitle({ name, magnitude }: Planet) {
  return `${name}, ${magnitude < -1.5 ? 'very bright' : magnitude < 0.5 ? 'bright' : 'like a bright star'}`;
}

function milkyWaySight({ site }: SiteView, hours: Hour[], core: string | null): Sight[] {
  const chance = hours.map(hour => milkyWayChance(hour, site.bortle)).find(c => c !== 'hidden');
  if (!chance) {
    return [];
  }
  const where = core
    ? `Its bright core is ${core}`
    : 'A faint band; its bright core is out of view.';
  const caveat = chance === 'if-dark-site' ? ' Only away from town lights.' : '';
  return [{ kind: 'milky-way', title: 'The Milky Way', detail: where + caveat }];
}

/** What is up during the rest of a night, and where it stands in the best window. */
export function sightsOfNight(view: SiteView, night: Night, sky: DeviceSky): Sight[] {
  const { format, offsetAt, now } = view;
  const ahead: Span = { start: now, end: sky.span.end };

  function whenAndWhere(target: SkyTarget): string | null {
    const up = target.up && overlapOf(target.up, ahead);
    if (!target.up || !up) {
      return null;
    }
    const best = (night.window && overlapOf(up, toSpan(night.window))) ?? up;
    const moment = roundMomentIn(best);
    const where = describePosition(target.positionAt(moment), format);
    return `${where} at ${format.time(moment, offsetAt)}.\nUp ${format.timeRange(target.up, offsetAt)}.`;
  }

  const { moon, planets, milkyWayCore } = sky.targets;
  const hoursAhead = night.cells
    .map(cell => cell.hour)
    .filter(hour => toMs(hour.time) + HOUR_MS > now);
  return [
    {
      kind: 'moon',
      title: moonTitle(sky.moon.name, sky.moon.illumination),
      detail: capitalised(whenAndWhere(moon) ?? 'down for the rest of the night.'),
    },
    ...planets.flatMap((planet): Sight[] => {
      const detail = whenAndWhere(planet);
      return detail
        ? [{ kind: 'planet', title: planetTitle(planet), detail: capitalised(detail) }]
        : [];
    }),
    ...milkyWaySight(view, hoursAhead, whenAndWhere(milkyWayCore)),
  ];
}

export function sightsOfHour(view: SiteView, hour: Hour, sky: DeviceSky): Sight[] {
  const time = toMs(hour.time);
  const where = (target: SkyTarget) => `${describePosition(target.positionAt(time), view.format)}.`;
  const isUp = (target: SkyTarget) => target.up !== null && spanHolds(target.up, time);
  const { moon, planets, milkyWayCore } = sky.targets;
  return [
    {
      kind: 'moon',
      title: moonTitle(sky.moon.name, hour.moonIllum),
      detail: hour.moonAlt > 0 ? capitalised(where(moon)) : 'Below the horizon.',
    },
    ...planets.filter(isUp).map((planet): Sight => ({
      kind: 'planet',
      title: planetTitle(planet),
      detail: capitalised(where(planet)),
    })),
    ...milkyWaySight(view, [hour], isUp(milkyWayCore) ? where(milkyWayCore) : null),
  ];
}
