import type { Station } from '@stargazing/core/schemas';
import { isDark } from '@stargazing/core/scoring';
import { describeBlend, describeBlindSpot, describeWhyNotBlended } from '@stargazing/core/stations';
import RadioTower from 'lucide-react-native/icons/radio-tower';
import type { SiteView } from '@utils/forecast/siteView';
import { Banner } from '@components/feedback/Banner';
import { Text } from '@components/content/Text';

interface BlendNoteProps {
  view: SiteView;
  station: Station;
  isCurrentHour: boolean;
}

/** How the station changed the current hour, or why it did not. */
export function BlendNote({ view: { forecast, format }, station, isCurrentHour }: BlendNoteProps) {
  const hour = forecast.now;
  if (!hour?.blend) {
    return <Text tone="faint">{describeWhyNotBlended(station, format)}</Text>;
  }
  const blindSpot = describeBlindSpot(hour.blend);
  const scores = isDark(hour)
    ? ` Score ${hour.score} with the station, ${hour.blend.modelScore} without.`
    : '';
  return (
    <>
      <Banner
        icon={RadioTower}
        title={isCurrentHour ? "This hour's cloud" : 'Cloud now, not in this hour'}
        message={describeBlend(hour.cloudTotal, hour.blend, format) + scores}
      />
      {blindSpot && <Banner kind="warning" message={blindSpot} />}
    </>
  );
}
