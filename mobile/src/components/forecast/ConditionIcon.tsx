import type { Condition } from '@stargazing/core/estimates';
import type { LucideIconData } from 'lucide-react-native';
import { __iconData as circleDashed } from 'lucide-react-native/icons/circle-dashed';
import { __iconData as cloud } from 'lucide-react-native/icons/cloud';
import { __iconData as cloudDrizzle } from 'lucide-react-native/icons/cloud-drizzle';
import { __iconData as cloudFog } from 'lucide-react-native/icons/cloud-fog';
import { __iconData as cloudHail } from 'lucide-react-native/icons/cloud-hail';
import { __iconData as cloudLightning } from 'lucide-react-native/icons/cloud-lightning';
import { __iconData as cloudMoon } from 'lucide-react-native/icons/cloud-moon';
import { __iconData as cloudRain } from 'lucide-react-native/icons/cloud-rain';
import { __iconData as cloudSun } from 'lucide-react-native/icons/cloud-sun';
import { __iconData as haze } from 'lucide-react-native/icons/haze';
import { __iconData as mountain } from 'lucide-react-native/icons/mountain';
import { __iconData as snowflake } from 'lucide-react-native/icons/snowflake';
import { __iconData as sparkles } from 'lucide-react-native/icons/sparkles';
import { __iconData as sun } from 'lucide-react-native/icons/sun';
import { useTheme, type ColorName } from '@theme';
import { circlePath, LineDrawing } from '@components/content/LineDrawing';

type Look = [LucideIconData, ColorName];

// A clear night is stars, not a moon: here the Moon means something else.
const BY_NIGHT: Record<Condition, Look> = {
  clear: [sparkles, 'moon'],
  'partly-cloudy': [cloudMoon, 'textSoft'],
  overcast: [cloud, 'textFaint'],
  'cloud-below': [mountain, 'textSoft'],
  'poor-visibility': [haze, 'textFaint'],
  fog: [cloudFog, 'textFaint'],
  smoke: [haze, 'textFaint'],
  dust: [haze, 'sun'],
  drizzle: [cloudDrizzle, 'rain'],
  rain: [cloudRain, 'rain'],
  'freezing-rain': [cloudHail, 'frost'],
  snow: [snowflake, 'snow'],
  thunder: [cloudLightning, 'fair'],
};

const BY_DAY: Record<Condition, Look> = {
  ...BY_NIGHT,
  clear: [sun, 'sun'],
  'partly-cloudy': [cloudSun, 'sun'],
};

// Not a dash, which beside a temperature would read as a minus.
const UNKNOWN: Look = [circleDashed, 'control'];

// A snowflake alone is twelve paths, each of which would be a native view.
const asOnePath = (icon: LucideIconData) =>
  icon.node
    .map(([shape, { d, cx, cy, r }]) =>
      shape === 'circle' ? circlePath(Number(cx), Number(cy), Number(r)) : `M0 0${d}`
    )
    .join('');

interface ConditionIconProps {
  condition: Condition | null;
  isDay: boolean;
  size: number;
}

export function ConditionIcon({ condition, isDay, size }: ConditionIconProps) {
  const { colors } = useTheme();
  const [icon, color] = condition ? (isDay ? BY_DAY : BY_NIGHT)[condition] : UNKNOWN;
  return <LineDrawing path={asOnePath(icon)} size={size} color={colors[color]} strokeWidth={2} />;
}
