import {
  CONDITION_WORDS,
  conditionOf,
  dewRiskOf,
  precipitationKindOf,
} from '@stargazing/core/estimates';
import { weatherOf } from '@stargazing/core/forecast';
import type { Formatter } from '@stargazing/core/format';
import type { Caution, Cell, Night } from '@stargazing/core/schemas';
import { isDark, scoreBand } from '@stargazing/core/scoring';
import { CAUTION_WORDS, gustsMatter } from '@stargazing/core/verdict';

const sentence = (...parts: (string | false | null | undefined)[]) =>
  `${parts.filter(Boolean).join(', ')}.`;

interface CellState {
  when: string;
  isPast: boolean;
  isCurrent: boolean;
  cautions: readonly Caution[];
}

export function speakCell(cell: Cell, { when, isPast, isCurrent, cautions }: CellState): string {
  const { score } = cell;
  return sentence(
    when,
    isCurrent && 'now',
    isPast && 'past',
    score === null ? 'no data' : `score ${score}`,
    score !== null && (isDark(cell.hour) ? scoreBand(score) : 'daylight'),
    cell.withoutStation && 'checked by a station',
    ...cautions.map(caution => CAUTION_WORDS[caution].toLowerCase())
  );
}

export function speakWeather(cell: Cell, when: string, format: Formatter): string {
  const weather = weatherOf(cell);
  const condition = conditionOf(weather);
  const dew = dewRiskOf(weather);
  return sentence(
    when,
    condition && CONDITION_WORDS[condition].toLowerCase(),
    `temperature ${format.spokenTemp(weather.temp)}`,
    `wind ${format.spokenWind(weather.windSpeed)}` +
      (weather.windDirection === null
        ? ''
        : ` from the ${format.compassWord(weather.windDirection)}`),
    gustsMatter(weather) && `gusts ${format.spokenWind(weather.windGust)}`,
    `humidity ${format.spokenPercent(weather.humidity)}`,
    dew && dew.level !== 'low' && `${dew.level} ${dew.frost ? 'frost' : 'dew'} risk`,
    `chance of ${precipitationKindOf(weather)} ${format.spokenPercent(weather.precipProb)}`
  );
}

export function speakDayWeather({ date, weather }: Night, format: Formatter): string {
  const condition = conditionOf(weather);
  return sentence(
    format.weekdayInFull(date),
    condition && CONDITION_WORDS[condition].toLowerCase(),
    `high ${format.spokenTemp(weather.high)}`,
    `low ${format.spokenTemp(weather.low)}`,
    `chance of rain or snow ${format.spokenPercent(weather.precipProb)}`
  );
}
