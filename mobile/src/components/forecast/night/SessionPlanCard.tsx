import type { Night } from '@stargazing/core/schemas';
import { HOUR_MS, toSpan } from '@stargazing/core/time';
import { describeDew } from '@stargazing/core/verdict';
import Camera from 'lucide-react-native/icons/camera';
import Droplets from 'lucide-react-native/icons/droplets';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { DeviceSky, SiteView } from '@utils/forecast/siteView';
import { useTheme } from '@theme';
import { Card } from '@components/layout/Card';
import { Icon } from '@components/content/Icon';
import { CardTitle } from '../Explainer';
import { FactRow } from '../FactRow';

interface SessionPlanCardProps {
  view: SiteView;
  night: Night;
  sky: DeviceSky;
}

export function SessionPlanCard({ view: { format, offsetAt }, night, sky }: SessionPlanCardProps) {
  const { colors, chartColors } = useTheme();
  const primeHours = night.prime
    .map(toSpan)
    .reduce((sum, { start, end }) => sum + (end - start) / HOUR_MS, 0);
  const primeRanges = night.prime.map(span => format.timeRange(span, offsetAt)).join(', ');
  const knowsDew = night.cells.some(({ hour }) => hour.temp !== null && hour.dewPoint !== null);
  const core = sky.targets.milkyWayCore.up;

  return (
    <Card>
      <CardTitle title="Session plan" term="prime" />
      <FactRow
        picture={<Icon icon={Camera} size={22} color={colors.good} />}
        title="Clear, fully dark and moonless"
        detail={
          primeHours > 0
            ? `${primeRanges} (${primeHours} ${primeHours === 1 ? 'hour' : 'hours'})`
            : night.verdict
              ? 'No such hour left this night.'
              : 'Unknown: no cloud forecast.'
        }
      />
      <FactRow
        picture={<Icon icon={Sparkles} size={22} color={colors.accentText} />}
        title="Milky Way core"
        detail={
          core
            ? `${format.timeRange(core, offsetAt)}, above 10° in full darkness`
            : 'Not above 10° in full darkness.'
        }
      />
      <FactRow
        picture={<Icon icon={Droplets} size={22} color={chartColors.rain} />}
        title="Dew (estimate)"
        detail={
          night.nightDew
            ? describeDew(night.nightDew, format, offsetAt)
            : knowsDew
              ? 'Not expected in the dark hours.'
              : 'Unknown: no dew point forecast.'
        }
      />
    </Card>
  );
}
