import { countOf, joinWithDots, type Formatter } from '../format';
import { minutesOf } from './quietHours';
import type { Obstacle, RuleSettings } from './schemas';
import { SLEEPING_HOURS } from './timing';

export const describeHours = (count: number): string => countOf(count, 'hour');

/** "75 or more for 2 hours · Quiet 23:00–07:00". */
export function describeRule(rule: RuleSettings, format: Formatter): string {
  const { minScore, minRunHours, quietStart, quietEnd } = rule;
  const clockTime = (time: string) => format.clockTime(minutesOf(time));
  return joinWithDots(
    `${minScore} or more for ${describeHours(minRunHours)}`,
    rule.ignoreMoon && 'Moon ignored',
    rule.remind && 'Reminder',
    quietStart && quietEnd && `Quiet ${clockTime(quietStart)}–${clockTime(quietEnd)}`
  );
}

/** When this rule keeps its alerts back. */
export function describeWaiting({ quietStart }: RuleSettings, format: Formatter): string {
  if (quietStart !== null) {
    return 'By your own clock. An alert waits until quiet hours end, and is dropped if less than half an hour of its window is left.';
  }
  const [from, until] = [SLEEPING_HOURS.quietStart, SLEEPING_HOURS.quietEnd].map(time =>
    format.clockTime(minutesOf(time))
  );
  return `With no quiet hours, news of tonight comes at any hour. News of a later night waits from ${from} to ${until}.`;
}

export function describeObstacle(
  obstacle: Obstacle,
  { minScore, minRunHours }: RuleSettings,
  format: Formatter
): { title: string; message: string } {
  const run = describeHours(minRunHours);
  if (obstacle.cause === 'no-forecast') {
    return {
      title: 'Waiting for a forecast',
      message: 'The rule is checked as soon as a fresh one arrives.',
    };
  }
  if (obstacle.cause === 'weather') {
    return {
      title: 'Nothing in the next 48 hours',
      message:
        obstacle.reachable > 0
          ? `The best run of ${run} scores ${obstacle.reachable}.`
          : `No run of ${run} scores above 0.`,
    };
  }
  const cause =
    obstacle.cause === 'moon' ? 'The Moon is too bright' : 'The nights are too light this season';
  const limit =
    obstacle.ceiling === 0
      ? 'the sky never gets dark'
      : obstacle.ceiling < minScore
        ? `even a cloudless sky scores at most ${obstacle.ceiling}`
        : `even a cloudless sky does not hold ${minScore} for ${run}`;
  const wayOut =
    obstacle.cause === 'moon' ? ' To watch the Moon and planets, ignore the Moon.' : '';
  return {
    title: obstacle.until ? `Cannot fire until ${format.date(obstacle.until)}` : 'Cannot fire here',
    message: `${cause}: ${limit}.${wayOut}`,
  };
}
