import { capitalised } from '../format';
import { moonCourse, type LunarEclipse } from '../sky';
import { MINUTE_MS } from '../time';
import { describeAbsence } from './entry';
import type { Plan } from './nightPlan';
import type { Prospect } from './prospect';
import { absenceFinder } from './season';
import { shortlistOf } from './shortlist';
import type { ShowerProspect, ShowerRate } from './showers';
import type { Purpose, TargetKind } from './target';
import {
  describeUsableHours,
  describePosition,
  describeProspect,
  titleOf,
  type Description,
  type WordingContext,
  describeNothing,
  listHeadingOf,
} from './wording';

/** One row of what to look at. */
export interface Sight extends Description {
  kind: TargetKind | 'shower' | 'eclipse';
  /** Null for an event. */
  targetId: string | null;
  title: string;
  time: number | null;
  /** Beside the title: the time to look, or the usable hours for a camera. */
  figure: string | null;
}

function figureOf({ purpose, bestTime, hours }: Prospect, { format, offsetAt }: WordingContext) {
  if (bestTime === null) {
    return null;
  }
  const time = format.time(bestTime, offsetAt);
  return { eye: time, instrument: `Best ${time}`, camera: describeUsableHours(hours) }[purpose];
}

function targetSight(prospect: Prospect, context: WordingContext): Sight {
  const { target, purpose, bestTime } = prospect;
  const { site, sky } = context.conditions;
  const absence = absenceFinder(site, sky)(prospect);
  return {
    kind: target.kind,
    targetId: target.id,
    title: titleOf(target, purpose),
    time: bestTime,
    figure: figureOf(prospect, context),
    ...(absence
      ? { detail: describeAbsence(absence, context), note: null }
      : describeProspect(prospect, context)),
  };
}

/** No finer than such an estimate deserves. */
const roundedRate = (perHour: number) =>
  perHour < 10
    ? Math.round(perHour)
    : perHour < 30
      ? Math.round(perHour / 5) * 5
      : Math.round(perHour / 10) * 10;

const roundTime = ({ time }: ShowerRate) => Math.ceil(time / (5 * MINUTE_MS)) * 5 * MINUTE_MS;

function showerSight(shower: ShowerProspect, purpose: Purpose, context: WordingContext): Sight {
  const { name, isPeakNight, best, early } = shower;
  const timeOf = (rate: ShowerRate) => context.format.time(roundTime(rate), context.offsetAt);
  const shown = purpose === 'eye' ? early : best;
  const [count, most] = [roundedRate(shown.perHour), roundedRate(best.perHour)];
  const when = purpose === 'eye' ? '' : ` at best, around ${timeOf(best)}`;
  const rising = most > count ? `, rising to ${most} by ${timeOf(best)}` : '';
  const rate =
    count === 0
      ? 'Hardly any show in this sky'
      : `About ${count} an hour in this sky${when}${rising}`;
  const advice = [
    best.isMoonlit && 'Moonlight hides the faint ones.',
    count > 0 && 'Lie back and look anywhere, by eye.',
  ];
  return {
    kind: 'shower',
    targetId: null,
    title: `${name.replace(/s$/, '')} meteors${isPeakNight ? ', at their peak' : ''}`,
    time: roundTime(shown),
    figure: purpose === 'eye' ? timeOf(shown) : null,
    detail: rate,
    note: advice.filter(Boolean).join(' ') || null,
  };
}

function eclipseSight(
  eclipse: LunarEclipse,
  { conditions, format, offsetAt }: WordingContext
): Sight {
  const { kind, seen, totality, deepest } = eclipse;
  const range = format.timeRange(seen, offsetAt);
  const looks = {
    total: `Copper red ${totality && format.timeRange(totality, offsetAt)}, and in shadow ${range}`,
    partial: `The Earth's shadow bites into it ${range}`,
    penumbral: `Only a faint shading on one side, ${range}`,
  }[kind];
  const time = totality?.start ?? deepest;
  const where = describePosition(moonCourse(conditions.site).positionAt(time), format);
  const { start, end } = totality ?? seen;
  const isClouded = [start, deepest, end].every(
    moment => conditions.weather.coverAt(moment) === 'closed'
  );
  return {
    kind: 'eclipse',
    targetId: null,
    title: `${capitalised(kind)} eclipse of the Moon`,
    time,
    figure: format.time(time, offsetAt),
    detail: looks,
    note: `${capitalised(where)}.${isClouded ? ' The weather is likely to hide it.' : ''}`,
  };
}

/** By eye, everything runs earliest first. Otherwise events lead, and targets keep their rank. */
function sightsOf(plan: Plan, starred: readonly string[], context: WordingContext): Sight[] {
  const { purpose, showers, eclipse } = plan;
  const events = [
    ...(eclipse ? [eclipseSight(eclipse, context)] : []),
    ...showers.slice(0, purpose === 'eye' ? 1 : 2).map(one => showerSight(one, purpose, context)),
  ];
  const sights = [...events, ...shortlistOf(plan, starred).map(one => targetSight(one, context))];
  return purpose === 'eye' ? sights.sort((a, b) => (a.time ?? 0) - (b.time ?? 0)) : sights;
}

export interface SightList {
  title: string;
  sights: Sight[];
  /** To show when there are none. */
  whyEmpty: string;
}

export function sightListOf(
  plan: Plan,
  starred: readonly string[],
  { format, offsetAt }: Pick<WordingContext, 'format' | 'offsetAt'>
): SightList {
  const { conditions, purpose } = plan;
  return {
    title: listHeadingOf(conditions, purpose),
    sights: sightsOf(plan, starred, { conditions, format, offsetAt }),
    whyEmpty: describeNothing(conditions, purpose),
  };
}
