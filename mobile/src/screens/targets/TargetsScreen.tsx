import { joinWithDots } from '@stargazing/core/format';
import SearchX from 'lucide-react-native/icons/search-x';
import { FlatList, StyleSheet } from 'react-native';
import { Text } from '@components/content/Text';
import { SegmentedControl } from '@components/controls/SegmentedControl';
import { Input } from '@components/controls/TextField';
import { Banner } from '@components/feedback/Banner';
import { Skeleton } from '@components/feedback/Skeleton';
import { EmptyState, OfflineState } from '@components/feedback/StateViews';
import { ForecastUnavailable } from '@components/forecast/ForecastUnavailable';
import { Screen } from '@components/layout/Screen';
import { Box } from '@components/primitives/Box';
import { RedLightButton } from '@components/redLight/RedLightButton';
import { TargetRow } from '@components/targets/TargetRow';
import {
  useTargetsScreen,
  type PlannedNight,
  type TargetsScreenState,
} from '@hooks/targets/useTargetsScreen';
import type { ScreenProps } from '@navigation/routes';
import { useHeader } from '@navigation/useHeader';
import { layout, spacing, touch } from '@theme';
import { siteTimeNote } from '@utils/siteTime';

const PURPOSES = [
  { value: 'instrument', label: 'To look at' },
  { value: 'camera', label: 'To photograph' },
] as const;

const LONGEST_SEARCH = 60;
const headerRight = () => <RedLightButton />;

type ListProps = TargetsScreenState & { planned: PlannedNight };

function ListHeading({ planned, siteState, purpose, setPurpose, now }: ListProps) {
  const { nightName, assumesClearSky, wordingContext } = planned;
  const { conditions, offsetAt, format } = wordingContext;
  const weather =
    conditions.bestCover === 'unknown' ? 'There is no cloud forecast' : 'No clear time is forecast';
  const subject = [`${nightName} at ${siteState.site?.name}`, siteTimeNote(offsetAt, now, format)];
  return (
    <Box style={styles.heading}>
      <SegmentedControl
        label="Rank targets"
        options={PURPOSES}
        value={purpose}
        onChange={setPurpose}
      />
      {assumesClearSky && conditions.slots.length > 0 && (
        <Banner message={`${weather}, so these times are for a clear sky.`} />
      )}
      <Box style={styles.columns}>
        <Text variant="caption" tone="soft" style={styles.subject}>
          {joinWithDots(...subject)}
        </Text>
        <Text aria-hidden variant="caption" tone="soft">
          Highest
        </Text>
      </Box>
    </Box>
  );
}

function TargetList(props: ListProps) {
  const { planned, found, starred, star } = props;
  return (
    <FlatList
      tabIndex={0}
      data={found}
      extraData={starred}
      keyExtractor={({ target }) => target.id}
      renderItem={({ item }) => (
        <TargetRow
          prospect={item}
          planned={planned}
          isStarred={starred.includes(item.target.id)}
          onStar={star}
        />
      )}
      ListHeaderComponent={found.length > 0 ? <ListHeading {...props} /> : null}
      ListEmptyComponent={
        <EmptyState
          icon={SearchX}
          title="No such target"
          message="Try a number such as M42, a name such as Orion, or a kind such as galaxy."
        />
      }
      indicatorStyle="white"
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.list}
    />
  );
}

export function TargetsScreen({ route }: ScreenProps<'Targets'>) {
  const state = useTargetsScreen(route.params);
  const { siteState, catalogue, planned, query, setQuery } = state;
  useHeader({ headerRight });

  if (!siteState.site) {
    return <ForecastUnavailable {...siteState} />;
  }
  return (
    <Screen scroll={false} padded={false}>
      <Box style={styles.search}>
        <Input
          hideLabel
          label="Search targets"
          placeholder="Search: M42, Saturn, galaxy…"
          value={query}
          onChangeText={setQuery}
          maxLength={LONGEST_SEARCH}
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="search"
        />
      </Box>
      {planned ? (
        <TargetList {...state} planned={planned} />
      ) : catalogue.hasFailed ? (
        <OfflineState title="The list of targets did not load" onRetry={catalogue.retry} />
      ) : (
        <Box style={styles.list}>
          <Skeleton label="Loading the targets" cards={4} lines={2} />
        </Box>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { padding: layout.gutter, paddingBottom: spacing.sm },
  heading: { gap: spacing.md },
  columns: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: spacing.md,
    paddingRight: touch.button,
  },
  subject: { flex: 1 },
  list: { gap: spacing.sm, padding: layout.gutter, paddingTop: 0 },
});
