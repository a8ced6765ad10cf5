import { maxBy } from '../scoring';
import type { Conditions } from './conditions';
import { FEWEST_BY_EYE, type Plan } from './nightPlan';
import type { Prospect } from './prospect';
import { isBrightBody, type TargetKind } from './target';

const MOST_BY_EYE = 5;
// Past the first three, a sight that is worth less than this would only pad the list.
const LEAST_MERIT_BY_EYE = 1;
const DEEP_SKY_FOR_AN_OBSERVER = 6;
const MOST_FOR_A_CAMERA = 6;

const BRIGHT_MOON_PERCENT = 40;
const MOONLIT_SHARE = 1 / 3;

/** The share of its merit that a target keeps for each of its kind that is already listed. */
const KEPT_PER_REPEAT: Partial<Record<TargetKind, number>> = {
  'milky-way': 0,
  pattern: 0.55,
  planet: 0.85,
};
const KEPT_BY_OTHER_KINDS = 0.85;

/** The best few, with some variety: five open clusters make a dull night. */
function variedBest(prospects: Prospect[], count: number): Prospect[] {
  const chosen: Prospect[] = [];
  const meritNow = ({ merit, target: { kind } }: Prospect) =>
    merit *
    (KEPT_PER_REPEAT[kind] ?? KEPT_BY_OTHER_KINDS) **
      chosen.filter(({ target }) => target.kind === kind).length;
  while (chosen.length < count) {
    const next = maxBy(
      prospects.filter(prospect => !chosen.includes(prospect)),
      meritNow
    );
    if (!next || meritNow(next) === 0) {
      break;
    }
    chosen.push(next);
  }
  return chosen;
}

/** Whether moonlight or a veil of cloud leaves little else worth the effort. */
export function favoursBrightBodies({ slots, sky, bestCover }: Conditions): boolean {
  const open = slots.filter(slot => slot.cover === bestCover);
  const moonlit = open.filter(slot => slot.moon);
  const isMoonlit =
    sky.moon.illumination >= BRIGHT_MOON_PERCENT && moonlit.length >= open.length * MOONLIT_SHARE;
  const veiled = slots.filter(slot => slot.cover === 'veiled');
  return isMoonlit || bestCover === 'veiled' || veiled.length > slots.length / 2;
}

/** Events take their places first. */
function forTheEye(usable: Prospect[], { showers, eclipse }: Plan): Prospect[] {
  const events = Math.min(1, showers.length) + (eclipse ? 1 : 0);
  return variedBest(usable, MOST_BY_EYE - events).filter(
    ({ merit }, index) => index + events < FEWEST_BY_EYE || merit >= LEAST_MERIT_BY_EYE
  );
}

function forAnObserver(usable: Prospect[], { conditions }: Plan): Prospect[] {
  const bright = usable.filter(({ target }) => isBrightBody(target));
  const faint = usable.filter(({ target }) => !isBrightBody(target));
  const chosen = [...bright, ...variedBest(faint, DEEP_SKY_FOR_AN_OBSERVER)];
  return favoursBrightBodies(conditions) ? chosen : chosen.sort((a, b) => b.merit - a.merit);
}

/** Starred targets come first, usable or not. */
function forACamera(usable: Prospect[], { prospects }: Plan, starred: readonly string[]) {
  const isStarred = ({ target }: Prospect) => starred.includes(target.id);
  const others = usable.filter(prospect => !isStarred(prospect));
  return [...prospects.filter(isStarred), ...variedBest(others, MOST_FOR_A_CAMERA)];
}

/** The few targets that Forecast shows. */
export function shortlistOf(plan: Plan, starred: readonly string[]): Prospect[] {
  const usable = plan.prospects.filter(prospect => prospect.merit > 0);
  const choose = { eye: forTheEye, instrument: forAnObserver, camera: forACamera }[plan.purpose];
  return choose(usable, plan, starred);
}
