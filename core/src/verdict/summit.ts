import { skyAboveSummit } from '../estimates';
import type { Formatter } from '../format';
import type { Hour } from '../schemas';
import type { BlendedHour } from '../stations';
import { judgeHour, judgeWith, type JudgedHour } from './judgedHour';

const SOME_CLOUD = 20;
const CLOUD_WORTH_NAMING = 10;

/** A summit's hour, judged on the sky above it alone. Off summits it is the hour itself. */
export function judgeAboveCloud(hour: JudgedHour): JudgedHour {
  const above = skyAboveSummit(hour.trusted);
  return above ? judgeWith(hour, { ...above, modelCloud: [] }) : hour;
}

/** Whether an hour judged above the cloud has left enough of it behind to be worth saying. */
export const gainsFromHeight = ({ shown, trusted }: JudgedHour): boolean =>
  (shown.cloudTotal ?? 0) - (trusted.cloudTotal ?? 0) >= CLOUD_WORTH_NAMING;

export const scoreAboveCloud = (hour: BlendedHour, elevation: number | null): number | null =>
  judgeAboveCloud(judgeHour(hour, elevation)).score;

/** Where a summit stands against the cloud in one hour. Null off summits. */
export function describeSummit(
  { cloudAbove, cloudBelow, cloudTop }: Pick<Hour, 'cloudAbove' | 'cloudBelow' | 'cloudTop'>,
  elevation: number | null,
  format: Formatter
): string | null {
  if (cloudAbove === null || elevation === null) {
    return null;
  }
  const above = cloudAbove <= SOME_CLOUD ? 'little or no cloud' : 'cloud';
  if (cloudBelow === null || cloudBelow <= SOME_CLOUD) {
    return `Expect ${above} above you${cloudBelow === null ? '' : ', and no sea of cloud below'}.`;
  }
  const below =
    cloudTop === null || cloudTop >= elevation
      ? 'Cloud may lie below you'
      : `The cloud below may top out about ${format.height(elevation - cloudTop)} under you`;
  return `${below}, ${cloudAbove <= SOME_CLOUD ? 'with little or no cloud' : 'but there is more'} above.`;
}
