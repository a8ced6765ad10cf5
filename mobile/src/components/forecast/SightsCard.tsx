import Orbit from 'lucide-react-native/icons/orbit';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { DeviceSky } from '@utils/forecast/siteView';
import { useTheme } from '@theme';
import type { Sight } from '@utils/forecast/sights';
import { Card } from '@components/layout/Card';
import { Icon } from '@components/content/Icon';
import { CardTitle } from './Explainer';
import { FactRow } from './FactRow';
import { MoonDisc } from './MoonDisc';

interface SightsCardProps {
  isHidden: boolean;
  sights: Sight[];
  sky: DeviceSky;
}

export function SightsCard({ isHidden, sights, sky }: SightsCardProps) {
  const { colors, chartColors } = useTheme();
  const pictures = {
    moon: <MoonDisc moon={sky.moon} size={36} />,
    planet: <Icon icon={Orbit} size={24} color={chartColors.sun} />,
    'milky-way': <Icon icon={Sparkles} size={24} color={colors.accentText} />,
  };
  return (
    <Card>
      <CardTitle title={isHidden ? 'Up there, should it clear' : 'What to look at'} />
      {sights.map(({ kind, ...words }) => (
        <FactRow key={words.title} picture={pictures[kind]} {...words} />
      ))}
    </Card>
  );
}
