import type { Night } from '@stargazing/core/schemas';
import { milkyWayCoreSpan, type NightSky } from '@stargazing/core/sky';
import { toSpan } from '@stargazing/core/time';
import { describeDew } from '@stargazing/core/verdict';
import Camera from 'lucide-react-native/icons/camera';
import Droplets from 'lucide-react-native/icons/droplets';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { SiteView } from '@utils/forecast/siteView';
import { useTheme } from '@theme';
import { Card } from '@components/layout/Card';
import { Icon } from '@components/content/Icon';
import { CardTitle } from '../Explainer';
import { FactRow } from '../FactRow';

interface SessionPlanCardProps {
  view: SiteView;
  night: Night;
  sky: NightSky;
}

export function SessionPlanCard({ view, night, sky }: SessionPlanCardProps) {
  const { site, format, offsetAt } = view;
  const { colors, chartColors } = useTheme();
  const primeMs = night.prime.map(toSpan).reduce((sum, { start, end }) => sum + end - start, 0);
  const primeRanges = night.prime.map(span => format.timeRange(span, offsetAt)).join(', ');
  const knowsDew = night.cells.some(({ hour }) => hour.temp !== null && hour.dewPoint !== null);
  const core = milkyWayCoreSpan(site, sky.stages.night);

  return (
    <Card>
      <CardTitle title="Session plan" term="prime" />
      <FactRow
        picture={<Icon icon={Camera} size={22} color={colors.good} />}
        title="Clear, fully dark and moonless"
        detail={
          primeMs > 0
            ? `${primeRanges} (${format.duration(primeMs)})`
            : night.verdict
              ? 'No such time left this night.'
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
