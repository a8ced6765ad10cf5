import type { Formatter } from '@stargazing/core/format';
import type { StripView } from '@hooks/forecast/useStripView';
import type { GridColumns } from '@utils/forecast/gridLayout';
import { speakCloud, speakSky, speakWeather } from '@utils/forecast/speech';
import { readings, type Reading, type StripHour } from './readings';

export interface StripColumn {
  read: (hour: StripHour) => Reading;
  /** Its share of the strip's width. */
  flex: number;
  title?: string;
  unit?: (format: Formatter) => string;
  /** What the legend says about it. */
  note?: string;
  /** Set on a group's first column: the sentence that a screen reader hears for the whole group. */
  speak?: (hour: StripHour) => string;
}

const percent = () => '%';

const temperature: StripColumn = {
  read: readings.temperature,
  flex: 1.15,
  title: 'Temp',
  unit: format => format.tempUnit,
  speak: ({ view, weather }) => speakWeather(weather, view.format),
};
const wind: StripColumn = {
  read: readings.wind,
  flex: 1.5,
  title: 'Wind',
  unit: format => format.windUnit,
  note: 'An arrow points where the wind blows to, and a range runs up to its gusts.',
};
const humidity: StripColumn = {
  read: readings.humidity,
  flex: 1,
  title: 'Hum',
  unit: percent,
  note: 'Shaded humidity warns of dew or frost.',
};
const rain: StripColumn = { read: readings.rain, flex: 1, title: 'Rain', unit: percent };
const condition: StripColumn = { read: readings.condition, flex: 0.7 };

const totalCloud: StripColumn = {
  read: readings.cloud,
  flex: 1.6,
  title: 'Cloud',
  unit: percent,
  note: 'Cloud is the share of the sky that is covered.',
  speak: ({ view, weather }) => speakCloud(weather, view.format),
};

const lowCloud: StripColumn = {
  read: readings.lowCloud,
  flex: 1,
  title: 'Low',
  unit: percent,
  speak: ({ view, weather, hour }) => speakSky(weather, hour, view),
};
const midCloud: StripColumn = { read: readings.midCloud, flex: 1, title: 'Mid', unit: percent };
const highCloud: StripColumn = { read: readings.highCloud, flex: 1, title: 'High', unit: percent };

const GROUPS = {
  weather: {
    full: [condition, temperature, wind, humidity, rain],
    narrow: [
      { ...temperature, flex: 1.1 },
      { ...wind, flex: 1.05, note: undefined },
      humidity,
      rain,
    ],
  },
  casualSky: {
    full: [totalCloud, condition, { read: readings.conditionWords, flex: 3.4 }],
    narrow: [totalCloud, condition],
  },
  sky: {
    full: [
      lowCloud,
      midCloud,
      highCloud,
      {
        read: readings.transparency,
        flex: 1.05,
        title: 'Tran',
        note: 'Low, Mid and High are cloud. More bars are better transparency (Tran) and seeing (See).',
      },
      { read: readings.seeing, flex: 0.95, title: 'See' },
      {
        read: readings.dew,
        flex: 1,
        title: 'Dew',
        note: 'Drops warn of dew, and a flake of frost.',
      },
    ],
    narrow: [
      { ...lowCloud, title: 'L' },
      { ...midCloud, title: 'M' },
      { ...highCloud, title: 'H' },
      {
        read: readings.transparency,
        flex: 0.7,
        title: 'T',
        note: 'L, M and H are low, mid and high cloud. More bars are better transparency (T) and seeing (S).',
      },
      { read: readings.seeing, flex: 0.7, title: 'S' },
      {
        read: readings.dew,
        flex: 0.65,
        title: 'D',
        note: 'Drops (D) warn of dew, and a flake of frost.',
      },
    ],
  },
} satisfies Record<string, Record<'full' | 'narrow', StripColumn[]>>;

export function stripColumnsOf(
  { showsSky, isObserver }: StripView,
  size: GridColumns['stripSize']
): StripColumn[] {
  if (size === 'double') {
    return [...GROUPS.weather.full, ...(isObserver ? GROUPS.sky.full : [totalCloud])];
  }
  const sky = isObserver ? GROUPS.sky : GROUPS.casualSky;
  return (showsSky ? sky : GROUPS.weather)[size];
}
