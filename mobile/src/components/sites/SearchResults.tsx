import { formatCoordinates } from '@stargazing/core/geo';
import { STARGAZING_KINDS } from '@stargazing/core/places';
import Crosshair from 'lucide-react-native/icons/crosshair';
import SearchX from 'lucide-react-native/icons/search-x';
import { ScrollView, StyleSheet } from 'react-native';
import type { PlaceSearch } from '@hooks/places/usePlaceSearch';
import { makeStyles, spacing, touch } from '@theme';
import type { Spot } from '@utils/sites/spot';
import { Skeleton } from '@components/feedback/Skeleton';
import { EmptyState, OfflineState } from '@components/feedback/StateViews';
import { Text } from '@components/content/Text';
import { Touchable } from '@components/controls/Touchable';
import { iconOfPlace } from './placeIcons';
import { SpotLine } from './SpotLine';

interface SearchResultsProps {
  search: PlaceSearch;
  onChoose: (spot: Spot) => void;
}

function Result({ spot, onChoose }: { spot: Spot; onChoose: (spot: Spot) => void }) {
  const styles = useStyles();
  const { place } = spot;
  const title = place?.name ?? formatCoordinates(spot);
  const kind = place?.kind ? ` · ${STARGAZING_KINDS[place.kind]}` : '';
  const detail = place ? place.area + kind : 'Go to these coordinates';
  return (
    <Touchable aria-label={`${title}, ${detail}`} onPress={() => onChoose(spot)} style={styles.row}>
      <SpotLine title={title} detail={detail} icon={place ? iconOfPlace(place) : Crosshair} />
    </Touchable>
  );
}

export function SearchResults({ search, onChoose }: SearchResultsProps) {
  const styles = useStyles();
  const { outcome, hasFailed, retry, setText } = search;
  if (outcome.kind === 'idle' || outcome.kind === 'unreadable') {
    return null;
  }
  const { spots = [], lookalikes = [] } = outcome.kind === 'found' ? outcome : {};
  const rowFor = (spot: Spot) => (
    <Result key={spot.place?.id ?? 'typed'} spot={spot} onChoose={onChoose} />
  );
  return (
    <ScrollView
      testID="search-results"
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      style={styles.sheet}>
      {spots.map(rowFor)}
      {lookalikes.length > 0 && (
        <Text role="heading" aria-level={2} variant="bodyStrong" tone="soft" style={styles.heading}>
          Did you mean
        </Text>
      )}
      {lookalikes.map(rowFor)}
      {[...spots, ...lookalikes].some(spot => spot.place) && (
        <Text variant="caption" tone="faint" align="center" style={styles.credit}>
          Town names from GeoNames
        </Text>
      )}
      {outcome.kind === 'loading' &&
        (hasFailed ? (
          <OfflineState title="The list of places did not load" onRetry={retry} />
        ) : (
          <Skeleton cards={1} lines={4} label="Loading place names" />
        ))}
      {outcome.kind === 'none' && (
        <EmptyState
          icon={SearchX}
          status="neutral"
          title="No place by that name"
          message="Search knows towns, villages and well-known stargazing places. For anywhere else, find the nearest one and move the pin, or paste a map link."
          action={{ label: 'Use the map', onPress: () => setText('') }}
        />
      )}
    </ScrollView>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  sheet: { ...StyleSheet.absoluteFill, backgroundColor: colors.surface },
  heading: { paddingHorizontal: spacing.lg, paddingTop: spacing.lg, paddingBottom: spacing.xs },
  row: {
    minHeight: touch.row,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderBottomWidth: 1,
    borderColor: colors.divider,
  },
  credit: { padding: spacing.md },
}));
