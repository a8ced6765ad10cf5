import { CLOUD_CLEARANCE_M, type CloudLevel } from '@stargazing/core/summits';
import type { Summit } from '../types';
import type { HourlyTable } from './hourlyTable';
import { levelCloudVariable, levelHeightVariable, type Variable } from './variables';

/** The only one of our models with cloud at every 25 hPa. */
export const CLOUD_LEVEL_MODEL = 'gfs_seamless';

/** The most that cost one call: one level's height, and the cloud at nine. */
export const CLOUD_LEVEL_COLUMNS = 10;
const MOST_LEVELS_BELOW = 3;

/** In hPa, going upward. */
export const PRESSURE_LEVELS = Array.from({ length: 31 }, (_, step) => 1000 - 25 * step);

/** In the International Standard Atmosphere. */
export const standardHeightOf = (hPa: number): number =>
  Math.round(44_330.8 * (1 - (hPa / 1013.25) ** 0.190_263));

/** Up to `count` levels from first to last, closer together near the first. */
function thinned(levels: number[], count: number): number[] {
  const picks = Array.from({ length: count }, (_, pick) =>
    Math.round((pick / (count - 1)) ** 1.5 * (levels.length - 1))
  );
  return levels.length <= count ? levels : levels.filter((_, index) => picks.includes(index));
}

/** The variables that show the cloud round a summit, and how to read them from the reply. */
export function cloudLevelQuery({ elevation, modelGround }: Summit) {
  const overGround = PRESSURE_LEVELS.filter(hPa => standardHeightOf(hPa) > modelGround);
  const isBelow = (hPa: number) => standardHeightOf(hPa) < elevation - CLOUD_CLEARANCE_M;
  const below = thinned(overGround.filter(isBelow).reverse(), MOST_LEVELS_BELOW).reverse();
  const above = thinned(
    overGround.filter(hPa => !isBelow(hPa)),
    CLOUD_LEVEL_COLUMNS - 1 - below.length
  );
  const levels = [...below, ...above];
  // The highest level is over any summit on Earth.
  const siteLevel = above[0]!;
  const variables: Variable[] = [levelHeightVariable(siteLevel), ...levels.map(levelCloudVariable)];

  function read(table: HourlyTable): Map<number, CloudLevel[]> {
    const siteLevelHeight = table.column(levelHeightVariable(siteLevel));
    const columns = levels.map(hPa => ({ hPa, coverAt: table.column(levelCloudVariable(hPa)) }));
    function levelsAt(time: number): CloudLevel[] {
      // The day's air lifts or lowers neighbouring levels by much the same amount.
      const standard = standardHeightOf(siteLevel);
      const lift = (siteLevelHeight(time) ?? standard) - standard;
      const found = columns.flatMap(({ hPa, coverAt }) => {
        const cover = coverAt(time);
        return cover === null ? [] : [{ height: standardHeightOf(hPa) + lift, cover }];
      });
      // A level that is missing could be the cloudy one.
      return found.length === levels.length ? found : [];
    }
    return new Map(table.times.map(time => [time, levelsAt(time)]));
  }

  return { variables, read };
}
