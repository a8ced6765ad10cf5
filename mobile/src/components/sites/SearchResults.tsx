import { formatCoordinates } from '@stargazing/core/places';
import Crosshair from 'lucide-react-native/icons/crosshair';
import SearchX from 'lucide-react-native/icons/search-x';
import { ScrollView } from 'react-native';
import type { PlaceSearch } from '@hooks/sites/usePlaceSearch';
import { makeStyles, spacing, touch } from '@theme';
import type { Spot } from '@utils/sites/spot';
import { Skeleton } from '@components/feedback/Skeleton';
import { EmptyState, OfflineState } from '@components/feedback/StateViews';
import { Text } from '@components/content/Text';
import { Touchable } from '@components/controls/Touchable';
import { SpotLine } from './SpotLine';

interface SearchResultsProps {
  search: PlaceSearch;
  onChoose: (spot: Spot) => void;
}

function Result({ spot, onChoose }: { spot: Spot; onChoose: (spot: Spot) => void }) {
  const styles = useStyles();
  const title = spot.place?.name ?? formatCoordinates(spot);
  const detail = spot.place?.area ?? 'Go to these coordinates';
  return (
    <Touchable aria-label={`${title}, ${detail}`} onPress={() => onChoose(spot)} style={styles.row}>
      <SpotLine title={title} detail={detail} icon={spot.place ? undefined : Crosshair} />
    </Touchable>
  );
}

export function SearchResults({ search, onChoose }: SearchResultsProps) {
  const styles = useStyles();
  const { outcome, hasFailed, retry, setText } = search;
  if (outcome.kind === 'idle' || outcome.kind === 'unreadable') {
    return null;
  }
  return (
    <ScrollView
      testID="search-results"
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      style={styles.sheet}>
      {outcome.kind === 'found' &&
        outcome.spots.map(spot => (
          <Result key={spot.place?.id ?? 'typed'} spot={spot} onChoose={onChoose} />
        ))}
      {outcome.kind === 'found' && outcome.spots[0]?.place && (
        <Text variant="caption" tone="faint" align="center" style={styles.credit}>
          Place names from GeoNames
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
          title="No town by that name"
          message="Search knows towns and villages. For a park or a summit, find the nearest one and move the pin, or type coordinates."
          action={{ label: 'Use the map', onPress: () => setText('') }}
        />
      )}
    </ScrollView>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  sheet: { flex: 1, backgroundColor: colors.surface },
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
