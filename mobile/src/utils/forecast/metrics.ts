import {
  CONDITION_WORDS,
  conditionOf,
  dewRiskOf,
  extinctionOf,
  faintestStar,
  feelsLike,
  isReportedFalling,
  precipitationKindOf,
  seeingOf,
  skyBrightnessAt,
  transparencyOf,
} from '@stargazing/core/estimates';
import { describeSiteSky } from '@stargazing/core/darkness';
import { capitalised, figure, joinWithDots, MISSING } from '@stargazing/core/format';
import type { Darkness, Hour } from '@stargazing/core/schemas';
import { GUST_CAUTION } from '@stargazing/core/verdict';
import type { Term } from '@config/glossary';
import type { SiteView } from './siteView';
import type { Status } from '@theme';

export interface Metric {
  /** What a tap explains: the row's own term, then those of its note. */
  terms: [Term, ...Term[]];
  label: string;
  /** Null reads "Unknown". */
  value: string | null;
  note?: string;
  tone?: Status;
}

const RATING_TONES = {
  excellent: 'good',
  'very good': 'good',
  good: 'good',
  fair: 'fair',
  poor: 'poor',
} as const;

const RISK_TONES = { low: 'good', moderate: 'fair', high: 'poor' } as const;

const DARKNESS_WORDS: Record<Darkness, [value: string, stage: string]> = {
  day: ['Daylight', 'Day'],
  civil: ['Twilight', 'Civil twilight'],
  nautical: ['Twilight', 'Nautical twilight'],
  astro: ['Dark', 'Astronomical twilight'],
  night: ['Full', 'Astronomical night'],
};

const known = <T>(value: T | null, write: (present: T) => string) =>
  value === null ? null : write(value);

const twoPlaces = (value: number | null) => known(value, present => figure(present, 2)) ?? MISSING;

/** `inDepth` adds the figures that each estimate is made from. */
export function skyMetrics(view: SiteView, hour: Hour, inDepth: boolean): Metric[] {
  const { format, forecast, site } = view;
  const transparency = transparencyOf(hour, forecast.elevation);
  const extinction = extinctionOf(hour.aerosolDepth, forecast.elevation);
  const seeing = seeingOf(hour);
  const brightness = skyBrightnessAt(site, hour, extinction);
  return [
    {
      terms: inDepth ? ['transparency', 'aerosol', 'extinction'] : ['transparency'],
      label: 'Transparency',
      value: known(transparency, ({ rating }) => capitalised(rating)),
      tone: transparency ? RATING_TONES[transparency.rating] : undefined,
      note: joinWithDots(
        extinction === null ? 'Estimate; haze not included' : 'Estimate',
        inDepth && extinction !== null && `aerosol depth ${twoPlaces(hour.aerosolDepth)}`,
        inDepth && extinction !== null && `extinction ${twoPlaces(extinction)} mag`
      ),
    },
    {
      terms: inDepth ? ['seeing', 'jetStream'] : ['seeing'],
      label: 'Seeing',
      value: known(seeing, capitalised),
      tone: seeing ? RATING_TONES[seeing] : undefined,
      note: joinWithDots('Estimate', inDepth && `jet stream ${format.wind(hour.jetWind)}`),
    },
    {
      terms: inDepth ? ['faintestStar', 'skyBrightness'] : ['faintestStar'],
      label: 'Faintest star',
      value: known(brightness, value => `Mag ${figure(faintestStar(value), 1)}`),
      note:
        brightness === null
          ? 'Needs full darkness'
          : joinWithDots(
              conditionOf(hour) !== 'clear' && 'If it is clear',
              describeSiteSky(site),
              inDepth && `${figure(brightness, 1)} mag/arcsec²`
            ),
    },
  ];
}

export function lightMetrics({ format }: SiteView, hour: Hour): Metric[] {
  const [darkness, stage] = DARKNESS_WORDS[hour.darkness];
  return [
    {
      terms: ['moon'],
      label: 'Moon',
      value: `${format.percent(hour.moonIllum)} lit`,
      note: `Altitude ${format.angle(hour.moonAlt)}, ${hour.moonAlt > 0 ? 'up' : 'below the horizon'}`,
    },
    {
      terms: ['darkness'],
      label: 'Darkness',
      value: darkness,
      note: joinWithDots(stage, `sun at ${format.angle(hour.sunAlt)}`),
    },
  ];
}

export function dewMetric({ format }: SiteView, hour: Hour, inDepth: boolean): Metric {
  const dew = dewRiskOf(hour);
  return {
    terms: inDepth ? ['dew', 'dewMargin'] : ['dew'],
    label: dew?.frost ? 'Frost risk' : 'Dew risk',
    value: known(dew, ({ level }) => capitalised(level)),
    tone: dew ? RISK_TONES[dew.level] : undefined,
    note: joinWithDots(
      `Humidity ${format.percent(hour.humidity)}`,
      `dew point ${format.temp(hour.dewPoint)}`,
      inDepth && dew && `margin ${format.tempGap(dew.margin)}`
    ),
  };
}

export function weatherMetrics(view: SiteView, hour: Hour, inDepth: boolean): Metric[] {
  const { format } = view;
  const condition = conditionOf(hour);
  const isGusty = (hour.windGust ?? 0) > GUST_CAUTION;
  return [
    {
      terms: ['temperature'],
      label: 'Temperature',
      value: known(hour.temp, format.tempWithUnit),
      note: joinWithDots(known(feelsLike(hour), felt => `Feels like ${format.temp(felt)}`)),
    },
    {
      terms: ['wind', 'gusts'],
      label: 'Wind',
      value: known(hour.windSpeed, format.wind),
      tone: isGusty ? 'fair' : undefined,
      note: capitalised(
        joinWithDots(
          known(hour.windDirection, degrees => `from the ${format.compassWord(degrees)}`),
          known(hour.windGust, gust => `gusts ${format.wind(gust)}`)
        )
      ),
    },
    dewMetric(view, hour, inDepth),
    {
      terms: ['rain'],
      label: `Chance of ${precipitationKindOf(hour)}`,
      value: known(hour.precipProb, format.percent),
      note: isReportedFalling(hour)
        ? `A station nearby already reports ${precipitationKindOf(hour)}`
        : joinWithDots(condition && CONDITION_WORDS[condition]),
    },
  ];
}
