import { countHours } from '../format';
import type { Night } from '../schemas';
import { FAIR_SCORE } from '../scoring';
import type { SkyBand } from './bands';
import { siteSkyBand, siteSkyBrightness, type SiteSky } from './siteSky';

/** One night at one site. */
export type Outing = Pick<Night, 'verdict' | 'bestScore' | 'goodHours' | 'darkHours'> & {
  site: SiteSky;
};

/** Roughly how many times as many stars show as in a city. By band, since that is what people see. */
const STARS_SHOWN: Record<SkyBand['id'], number> = {
  city: 1,
  'bright-suburban': 2,
  suburban: 4,
  rural: 6,
  dark: 9,
};

/**
 * Good hours, each weighted by its stars. Moonlight or twilight takes half of a dark site's lead,
 * in magnitudes. The best hour counts once more at its score, to rank nights with no good hour.
 */
function worthOf({ site, goodHours, darkHours, bestScore }: Outing): number {
  const stars = STARS_SHOWN[siteSkyBand(site)?.id ?? 'city'];
  const litHours = (goodHours ?? 0) - (darkHours ?? 0) + (bestScore ?? 0) / 100;
  return (darkHours ?? 0) * stars + litHours * Math.sqrt(stars);
}

/** The outing that an observer would pick, if any is worth it: by verdict, then hours and darkness. */
export function bestOutingOf<T extends Outing>(outings: readonly T[]): T | undefined {
  const worthIt = outings.filter(({ verdict }) => verdict === 'go' || verdict === 'maybe');
  return worthIt.sort(
    (a, b) =>
      Number(b.verdict === 'go') - Number(a.verdict === 'go') ||
      worthOf(b) - worthOf(a) ||
      (siteSkyBrightness(b.site) ?? 0) - (siteSkyBrightness(a.site) ?? 0)
  )[0];
}

function describeTime({ goodHours, darkHours, bestScore }: Outing): string {
  const [good, dark] = [countHours(goodHours ?? 0), countHours(darkHours ?? 0)];
  if (good.count === 0) {
    // Moonlight, or cloud under a summit, can make a Maybe of a poor score.
    return (bestScore ?? 0) < FAIR_SCORE ? 'Worth a try' : `A best score of ${bestScore}`;
  }
  const part = dark.count >= 1 && dark.count < good.count ? ` (${dark.figure} dark)` : '';
  return `${good.figure} good, clear ${good.count > 1 ? 'hours' : 'hour'}${part}`;
}

/** "7 good, clear hours (5 dark) under a rural sky". Other screens may lead with the dark ones. */
export function describeOuting(outing: Outing): string {
  const band = siteSkyBand(outing.site);
  const time = describeTime(outing);
  return band ? `${time} under a ${band.name.toLowerCase()}` : time;
}
