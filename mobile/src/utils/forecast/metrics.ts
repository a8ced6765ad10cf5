import {
  dewRiskOf,
  extinctionOf,
  faintestStar,
  feelsLike,
  seeingOf,
  skyBrightnessOf,
  transparencyOf,
} from '@stargazing/core/estimates';
import { capitalised, figure } from '@stargazing/core/format';
import type { Darkness, Hour } from '@stargazing/core/schemas';
import { GUST_CAUTION } from '@stargazing/core/verdict';
import type { Term } from '@config/glossary';
import type { SiteView } from './siteView';
import type { Status } from '@theme';

export interface Metric {
  term: Term;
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

function skyBrightness({ site, forecast }: SiteView, hour: Hour) {
  const extinction = extinctionOf(hour.aerosolDepth, forecast.elevation);
  const missing = site.bortle === null ? "Set this site's Bortle class" : 'Needs full darkness';
  return { brightness: skyBrightnessOf(hour, site.bortle, extinction), missing };
}

export function estimateMetrics(view: SiteView, hour: Hour): Metric[] {
  const { format, forecast, site } = view;
  const transparency = transparencyOf(hour, forecast.elevation);
  const seeing = seeingOf(hour);
  const dew = dewRiskOf(hour);
  const { brightness, missing } = skyBrightness(view, hour);
  return [
    {
      term: 'transparency',
      label: 'Transparency',
      value: known(transparency, ({ rating }) => capitalised(rating)),
      tone: transparency ? RATING_TONES[transparency.rating] : undefined,
      note: transparency?.extinction === null ? 'Estimate; haze not included' : 'Estimate',
    },
    {
      term: 'seeing',
      label: 'Seeing',
      value: known(seeing, capitalised),
      tone: seeing ? RATING_TONES[seeing] : undefined,
      note: 'Estimate',
    },
    {
      term: 'dew',
      label: dew?.frost ? 'Frost risk' : 'Dew risk',
      value: known(dew, ({ level }) => capitalised(level)),
      tone: dew ? RISK_TONES[dew.level] : undefined,
      note: dew ? `Estimate; dew point ${format.temp(hour.dewPoint)}` : 'Estimate',
    },
    {
      term: 'faintestStar',
      label: 'Faintest star',
      value: known(brightness, value => `Mag ${figure(faintestStar(value), 1)}`),
      note: brightness === null ? missing : `Estimate at Bortle ${site.bortle}`,
    },
  ];
}

export function conditionMetrics({ format }: SiteView, hour: Hour): Metric[] {
  const [darkness, stage] = DARKNESS_WORDS[hour.darkness];
  const from = known(hour.windDirection, degrees => `From the ${format.compassWord(degrees)}`);
  return [
    {
      term: 'moon',
      label: 'Moon',
      value: `${format.percent(hour.moonIllum)} lit`,
      note: `Altitude ${format.angle(hour.moonAlt)}, ${hour.moonAlt > 0 ? 'up' : 'below the horizon'}`,
    },
    {
      term: 'darkness',
      label: 'Darkness',
      value: darkness,
      note: `${stage}; sun at ${format.angle(hour.sunAlt)}`,
    },
    {
      term: 'wind',
      label: 'Wind',
      value: known(hour.windSpeed, format.wind),
      note: from ?? undefined,
    },
    {
      term: 'temperature',
      label: 'Temperature',
      value: known(hour.temp, format.tempWithUnit),
      note: known(feelsLike(hour), felt => `Feels like ${format.temp(felt)}`) ?? undefined,
    },
  ];
}

export function imagingMetrics(view: SiteView, hour: Hour): Metric[] {
  const { format, forecast } = view;
  const { brightness, missing } = skyBrightness(view, hour);
  const twoPlaces = (value: number) => figure(value, 2);
  return [
    {
      term: 'jetStream',
      label: 'Jet stream',
      value: known(hour.jetWind, format.wind),
      note: 'Peak at 300–200 hPa',
    },
    {
      term: 'gusts',
      label: 'Gusts',
      value: known(hour.windGust, format.wind),
      tone: (hour.windGust ?? 0) > GUST_CAUTION ? 'fair' : undefined,
      note: 'Strongest in the hour',
    },
    {
      term: 'aerosol',
      label: 'Aerosol depth',
      value: known(hour.aerosolDepth, twoPlaces),
      note: hour.aerosolDepth === null ? 'No haze forecast' : 'At 550 nm',
    },
    {
      term: 'extinction',
      label: 'Extinction',
      value: known(extinctionOf(hour.aerosolDepth, forecast.elevation), twoPlaces),
      note: 'Estimate, mag per air mass',
    },
    {
      term: 'dewMargin',
      label: 'Dew margin',
      value: known(dewRiskOf(hour), ({ margin }) => format.tempGap(margin)),
      note: `Humidity ${format.percent(hour.humidity)}`,
    },
    {
      term: 'skyBrightness',
      label: 'Sky brightness',
      value: known(brightness, value => figure(value, 1)),
      note: brightness === null ? missing : 'Estimate, mag/arcsec²',
    },
  ];
}
