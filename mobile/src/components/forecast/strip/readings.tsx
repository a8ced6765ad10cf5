import {
  CONDITION_WORDS,
  conditionOf,
  dewRiskOf,
  precipitationKindOf,
  seeingOf,
  transparencyOf,
} from '@stargazing/core/estimates';
import type { weatherOf } from '@stargazing/core/forecast';
import { MISSING } from '@stargazing/core/format';
import type { Hour } from '@stargazing/core/schemas';
import { CALM_WIND } from '@stargazing/core/scoring';
import { GUST_CAUTION, gustsMatter } from '@stargazing/core/verdict';
import Droplet from 'lucide-react-native/icons/droplet';
import Droplets from 'lucide-react-native/icons/droplets';
import Snowflake from 'lucide-react-native/icons/snowflake';
import type { ReactNode } from 'react';
import { Path, Svg } from '@components/primitives/Svg';
import { useTheme, type ColorName } from '@theme';
import type { SiteView } from '@utils/forecast/siteView';
import { Icon } from '@components/content/Icon';
import type { Tone } from '@components/content/Text';
import { ConditionIcon } from '../ConditionIcon';

export interface StripHour {
  view: SiteView;
  /** An hour's weather, or a block's over its three hours. */
  weather: ReturnType<typeof weatherOf>;
  hour: Hour;
  isNarrow: boolean;
}

/** What one column shows for one row: a figure on a shade that grows with it, or a picture. */
export type Reading =
  | { text: string; tone?: Tone; shade?: { color: ColorName; strength: number } }
  | { picture: ReactNode };

// Each points where the wind blows to, starting with a wind from the north.
const WIND_ARROWS = '↓↙←↖↑↗→↘';
const LONGEST_WIND_TEXT = 5;
const DEW_SHADES = { low: 0, moderate: 0.4, high: 1 };
const BARS = { poor: 1, fair: 2, good: 3, 'very good': 4, excellent: 4 };

const barsPath = (from: number, to: number) =>
  [0, 1, 2, 3]
    .slice(from, to)
    .map(bar => `M${bar * 3} 12h2v${-4.5 - bar * 2.5}h-2z`)
    .join('');

/** One to four bars, as for a phone's signal. */
function Bars({ count }: { count: number }) {
  const { colors } = useTheme();
  const lit = count > 2 ? colors.good : count === 2 ? colors.fair : colors.poor;
  return (
    <Svg width={11} height={12}>
      <Path d={barsPath(0, count)} fill={lit} />
      <Path d={barsPath(count, 4)} fill={colors.raised} />
    </Svg>
  );
}

function DewMark({ frost, isHigh }: { frost: boolean; isHigh: boolean }) {
  const { colors } = useTheme();
  return frost ? (
    <Icon icon={Snowflake} size={13} color={colors.frost} />
  ) : (
    <Icon icon={isHigh ? Droplets : Droplet} size={isHigh ? 14 : 11} color={colors.rain} />
  );
}

const rated = (rating: keyof typeof BARS | null | undefined): Reading =>
  rating ? { picture: <Bars count={BARS[rating]} /> } : { text: MISSING, tone: 'faint' };

const share = ({ format }: SiteView, percent: number | null, color: ColorName): Reading => ({
  text: format.whole(percent),
  tone: percent ? 'strong' : 'faint',
  shade: { color, strength: (percent ?? 0) / 100 },
});

export const readings = {
  condition: ({ weather }) => ({
    picture: (
      <ConditionIcon
        condition={conditionOf(weather)}
        isDay={weather.darkness === 'day'}
        size={14}
      />
    ),
  }),

  conditionWords({ weather }) {
    const condition = conditionOf(weather);
    return { text: condition ? CONDITION_WORDS[condition] : 'No data', tone: 'soft' };
  },

  temperature: ({ view, weather: { temp } }) => ({
    text: view.format.temp(temp),
    tone: temp !== null && temp <= 0 ? 'link' : 'strong',
  }),

  wind({ view: { format }, weather, isNarrow }) {
    const { windSpeed, windGust, windDirection } = weather;
    const speed = format.windFigure(windSpeed);
    const withGusts = `${speed}–${format.windFigure(windGust)}`;
    const isStrong = (windSpeed ?? 0) > CALM_WIND || (windGust ?? 0) > GUST_CAUTION;
    const tone = isStrong ? 'fair' : 'normal';
    if (isNarrow || windSpeed === null) {
      return { text: speed, tone };
    }
    if (gustsMatter(weather) && withGusts.length <= LONGEST_WIND_TEXT) {
      return { text: withGusts, tone };
    }
    const arrow = windDirection === null ? '' : WIND_ARROWS[Math.round(windDirection / 45) % 8];
    return { text: `${arrow}\u200a${speed}`, tone };
  },

  humidity({ view, weather }) {
    const strength = DEW_SHADES[dewRiskOf(weather)?.level ?? 'low'] / 2;
    return { text: view.format.whole(weather.humidity), shade: { color: 'frost', strength } };
  },

  rain: ({ view, weather }) =>
    share(view, weather.precipProb, precipitationKindOf(weather) === 'snow' ? 'snow' : 'rain'),

  cloud: ({ view, weather }) => share(view, weather.cloudTotal, 'lowCloud'),
  lowCloud: ({ view, weather }) => share(view, weather.cloudLow, 'lowCloud'),
  midCloud: ({ view, weather }) => share(view, weather.cloudMid, 'midCloud'),
  highCloud: ({ view, weather }) => share(view, weather.cloudHigh, 'highCloud'),

  transparency: ({ view, hour }) => rated(transparencyOf(hour, view.forecast.elevation)?.rating),
  seeing: ({ hour }) => rated(seeingOf(hour)),

  dew({ weather }) {
    const risk = dewRiskOf(weather);
    return risk && risk.level !== 'low'
      ? { picture: <DewMark frost={risk.frost} isHigh={risk.level === 'high'} /> }
      : { text: risk ? '·' : MISSING, tone: 'faint' };
  },
} satisfies Record<string, (hour: StripHour) => Reading>;
