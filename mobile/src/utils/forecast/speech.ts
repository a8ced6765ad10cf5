import {
  CONDITION_WORDS,
  conditionOf,
  dewRiskOf,
  precipitationKindOf,
  seeingOf,
  transparencyOf,
} from '@stargazing/core/estimates';
import type { weatherOf } from '@stargazing/core/forecast';
import type { Formatter } from '@stargazing/core/format';
import type { Cell, Hour, Night } from '@stargazing/core/schemas';
import { isDark, scoreBand } from '@stargazing/core/scoring';
import { CAUTION_WORDS, gustsMatter } from '@stargazing/core/verdict';
import type { CellState } from './cellState';
import type { SiteView } from './siteView';

const sentence = (...parts: (string | false | null | undefined)[]) =>
  `${parts.filter(Boolean).join(', ')}.`;

type Weather = ReturnType<typeof weatherOf>;

export function speakCell(cell: Cell, when: string, state: CellState & { isInWindow: boolean }) {
  const { score } = cell;
  return sentence(
    when,
    state.isCurrent && 'now',
    state.isPast && 'past',
    score === null ? 'no data' : `${cell.block && score > 0 ? 'average ' : ''}score ${score}`,
    score !== null && (isDark(cell.hour) ? scoreBand(score) : 'daylight'),
    state.isInWindow && 'best window',
    state.isMoonlit && 'moonlit',
    cell.withoutStation && 'checked by a station',
    ...state.cautions.map(caution => CAUTION_WORDS[caution].toLowerCase())
  );
}

export const speakCloud = ({ cloudTotal }: Weather, format: Formatter): string =>
  sentence(`cloud ${format.spokenPercent(cloudTotal)}`);

export function speakSky(weather: Weather, hour: Hour, { format, forecast }: SiteView): string {
  const dew = dewRiskOf(weather);
  return sentence(
    `low cloud ${format.spokenPercent(weather.cloudLow)}`,
    `mid cloud ${format.spokenPercent(weather.cloudMid)}`,
    `high cloud ${format.spokenPercent(weather.cloudHigh)}`,
    `transparency ${transparencyOf(hour, forecast.elevation)?.rating ?? 'unknown'}`,
    `seeing ${seeingOf(hour) ?? 'unknown'}`,
    `${dew?.frost ? 'frost' : 'dew'} risk ${dew?.level ?? 'unknown'}`
  );
}

export function speakWeather(weather: Weather, format: Formatter): string {
  const condition = conditionOf(weather);
  const dew = dewRiskOf(weather);
  return sentence(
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
