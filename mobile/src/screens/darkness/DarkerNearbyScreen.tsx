import { siteSkyBand } from '@stargazing/core/darkness';
import type { Location } from '@stargazing/core/schemas';
import { DARKER_RADII_KM } from '@stargazing/core/skyglow';
import Compass from 'lucide-react-native/icons/compass';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { Text } from '@components/content/Text';
import { SegmentedControl } from '@components/controls/SegmentedControl';
import { DarkerPlaceCard } from '@components/darkness/DarkerPlaceCard';
import { SiteSkyRow } from '@components/darkness/SiteSkyRow';
import { Skeleton } from '@components/feedback/Skeleton';
import { EmptyState, ErrorState, OfflineState } from '@components/feedback/StateViews';
import { Card } from '@components/layout/Card';
import { Screen } from '@components/layout/Screen';
import { useDarkerNearby } from '@hooks/darkness/useDarkerNearby';
import { useFormatter } from '@hooks/settings/useFormatter';
import { useLocation } from '@hooks/sites/useLocations';
import type { ScreenProps } from '@navigation/routes';

function Places({ site }: { site: Location }) {
  const format = useFormatter();
  const { places, radiusKm, setRadiusKm, widerKm, hasFailed, retry } = useDarkerNearby(site);
  if (!places) {
    return hasFailed ? (
      <OfflineState title="The list of places did not load" onRetry={retry} />
    ) : (
      <Skeleton label="Looking for darker places" />
    );
  }
  return (
    <>
      <SegmentedControl
        label="How far to look"
        options={DARKER_RADII_KM.map(km => ({ value: km, label: format.distance(km) }))}
        value={radiusKm}
        onChange={setRadiusKm}
      />
      {places.map(darker => (
        <DarkerPlaceCard key={darker.place.id} {...darker} />
      ))}
      {places.length > 0 ? (
        <Text variant="caption" tone="soft">
          Skies are estimated from GeoNames towns and NASA's picture of the Earth at night.
          Distances are in a straight line, which may cross water. Check the way in, and stop clear
          of street lamps.
        </Text>
      ) : (
        <EmptyState
          icon={Compass}
          status="neutral"
          title={`Nothing darker within ${format.distance(radiusKm)}`}
          message="No village or stargazing place that we know of has a clearly darker sky."
          action={
            widerKm && {
              label: `Look within ${format.distance(widerKm)}`,
              onPress: () => setRadiusKm(widerKm),
            }
          }
        />
      )}
    </>
  );
}

function Around({ site }: { site: Location }) {
  return (
    <>
      <Text role="heading" aria-level={2} variant="overline" tone="soft">
        From {site.name}
      </Text>
      <Card flush>
        <SiteSkyRow site={site} />
      </Card>
      {siteSkyBand(site)?.id === 'dark' ? (
        <EmptyState
          icon={Sparkles}
          title="Nothing darker nearby"
          message="This site is in the darkest band already. Stay where you are."
        />
      ) : (
        <Places site={site} />
      )}
    </>
  );
}

export function DarkerNearbyScreen({ route, navigation }: ScreenProps<'DarkerNearby'>) {
  const { data: site, error, refetch, isFetching } = useLocation(route.params.locationId);
  return (
    <Screen sky="ridge">
      {site && <Around site={site} />}
      {site === null && (
        <EmptyState
          icon={MapPinOff}
          title="This site is no longer saved"
          action={{ label: 'Go back', onPress: () => navigation.popToTop() }}
        />
      )}
      {site === undefined &&
        (error ? (
          <ErrorState error={error} onRetry={refetch} retrying={isFetching} />
        ) : (
          <Skeleton />
        ))}
    </Screen>
  );
}
