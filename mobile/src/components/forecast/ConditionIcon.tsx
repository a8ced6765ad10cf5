import type { Condition } from '@stargazing/core/estimates';
import type { LucideIcon } from 'lucide-react-native';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import Cloud from 'lucide-react-native/icons/cloud';
import CloudDrizzle from 'lucide-react-native/icons/cloud-drizzle';
import CloudFog from 'lucide-react-native/icons/cloud-fog';
import CloudHail from 'lucide-react-native/icons/cloud-hail';
import CloudLightning from 'lucide-react-native/icons/cloud-lightning';
import CloudMoon from 'lucide-react-native/icons/cloud-moon';
import CloudRain from 'lucide-react-native/icons/cloud-rain';
import CloudSun from 'lucide-react-native/icons/cloud-sun';
import Haze from 'lucide-react-native/icons/haze';
import Mountain from 'lucide-react-native/icons/mountain';
import Snowflake from 'lucide-react-native/icons/snowflake';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Sun from 'lucide-react-native/icons/sun';
import { useTheme, type ColorName } from '@theme';
import { Icon } from '@components/content/Icon';

type Look = [LucideIcon, ColorName];

// A clear night is stars, not a moon: here the Moon means something else.
const BY_NIGHT: Record<Condition, Look> = {
  clear: [Sparkles, 'moon'],
  'partly-cloudy': [CloudMoon, 'textSoft'],
  overcast: [Cloud, 'textFaint'],
  'cloud-below': [Mountain, 'textSoft'],
  'poor-visibility': [Haze, 'textFaint'],
  fog: [CloudFog, 'textFaint'],
  smoke: [Haze, 'textFaint'],
  dust: [Haze, 'sun'],
  drizzle: [CloudDrizzle, 'rain'],
  rain: [CloudRain, 'rain'],
  'freezing-rain': [CloudHail, 'frost'],
  snow: [Snowflake, 'snow'],
  thunder: [CloudLightning, 'fair'],
};

const BY_DAY: Record<Condition, Look> = {
  ...BY_NIGHT,
  clear: [Sun, 'sun'],
  'partly-cloudy': [CloudSun, 'sun'],
};

// Not a dash, which beside a temperature would read as a minus.
const UNKNOWN: Look = [CircleDashed, 'control'];

interface ConditionIconProps {
  condition: Condition | null;
  isDay: boolean;
  size: number;
}

export function ConditionIcon({ condition, isDay, size }: ConditionIconProps) {
  const { colors } = useTheme();
  const [icon, color] = condition ? (isDay ? BY_DAY : BY_NIGHT)[condition] : UNKNOWN;
  return <Icon icon={icon} size={size} color={colors[color]} />;
}
