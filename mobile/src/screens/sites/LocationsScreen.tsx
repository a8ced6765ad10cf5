import { MAX_SAVED_SITES } from '@stargazing/core/schemas';
import Columns from 'lucide-react-native/icons/columns-3';
import Navigation from 'lucide-react-native/icons/navigation';
import Plus from 'lucide-react-native/icons/plus';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Telescope from 'lucide-react-native/icons/telescope';
import { memo, useCallback, useDeferredValue } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { Banner } from '@components/feedback/Banner';
import { Button } from '@components/controls/Button';
import { WeatherCredit } from '@components/forecast/WeatherCredit';
import { IconButton } from '@components/controls/IconButton';
import { Screen } from '@components/layout/Screen';
import { SectionHeading } from '@components/layout/SectionHeading';
import { ListNotices } from '@components/sites/ListNotices';
import { SiteCard } from '@components/sites/SiteCard';
import { SiteDialog } from '@components/sites/SiteDialog';
import { SwipeToDelete } from '@components/sites/SwipeToDelete';
import { Skeleton } from '@components/feedback/Skeleton';
import { EmptyState } from '@components/feedback/StateViews';
import { Text } from '@components/content/Text';
import { Box } from '@components/primitives/Box';
import { useLocationsScreen, type LocationsScreenState } from '@hooks/sites/useLocationsScreen';
import { useHeader } from '@navigation/useHeader';
import { haptics } from '@services/haptics';
import { spacing } from '@theme';
import type { ListState } from '@utils/sites/rowWording';
import type { SiteSummary } from '@utils/sites/summary';

const FIRST_ROWS = 7;

type RowProps = SiteSummary &
  ListState &
  Pick<LocationsScreenState, 'open' | 'manage'> & { hasNoFix: boolean };

// Opening a site draws this screen again, and its rows need not be.
const Row = memo(function RowView({ site, tonight, hasNoFix, open, manage, ...list }: RowProps) {
  const summary = { site, tonight };
  const openSite = () => open(site);
  if (site.isCurrent) {
    const caption = hasNoFix ? 'Last known position' : undefined;
    return <SiteCard summary={summary} list={list} caption={caption} onPress={openSite} />;
  }
  return (
    <SwipeToDelete onDelete={() => manage(site, 'delete')}>
      {unlessSwiping => (
        <SiteCard
          summary={summary}
          list={list}
          onPress={unlessSwiping(openSite)}
          onLongPress={unlessSwiping(() => {
            haptics.press();
            manage(site, 'rename');
          })}
          onMenu={unlessSwiping(() => manage(site, 'menu'))}
        />
      )}
    </SwipeToDelete>
  );
});

export function LocationsScreen() {
  const screen = useLocationsScreen();
  const { summaries, currentRow, savedCount, request, add, compare, refresh, refreshing } = screen;
  const rows = summaries ?? [];
  // The first screenful is painted before the rest is drawn.
  const drawnRows = useDeferredValue(rows.length > 0, false) ? rows : rows.slice(0, FIRST_ROWS);

  useHeader({
    headerRight: useCallback(
      () => <IconButton icon={Plus} label="Add location" onPress={add} />,
      [add]
    ),
  });

  return (
    <Screen onRefresh={refresh} refreshing={refreshing} contentStyle={styles.page}>
      <ListNotices list={screen} />
      {rows.length > 0 && (
        <SectionHeading title="Tonight">
          <Box style={styles.tools}>
            {rows.length > 1 && (
              <Button label="Compare" icon={Columns} variant="plain" compact onPress={compare} />
            )}
            {Platform.OS === 'web' && (
              <IconButton icon={RefreshCw} label="Refresh" busy={refreshing} onPress={refresh} />
            )}
          </Box>
        </SectionHeading>
      )}
      {currentRow.isLocating && <Skeleton cards={1} label="Finding your position" />}
      {currentRow.hasNoFix && !rows.some(({ site }) => site.isCurrent) && (
        <Banner
          message="Can't find your position. Check that location is turned on."
          action={{ label: 'Retry', onPress: currentRow.locate }}
        />
      )}
      {drawnRows.map(summary => (
        <Row
          key={summary.site.id}
          {...summary}
          now={screen.now}
          error={screen.error}
          isOverdue={screen.isOverdue}
          hasNoFix={currentRow.hasNoFix}
          open={screen.open}
          manage={screen.manage}
        />
      ))}
      {summaries && savedCount === 0 && (
        <EmptyState
          icon={Telescope}
          title="Add your first observing site"
          message="Your garden, a hilltop or somewhere you plan to visit. Each gets its own forecast."
          action={{ label: 'Add', icon: Plus, onPress: add }}
        />
      )}
      {savedCount > 0 && currentRow.canAsk && (
        <Button
          label="Show the sky where I am"
          icon={Navigation}
          variant="plain"
          compact
          onPress={screen.askForPosition}
        />
      )}
      {savedCount >= MAX_SAVED_SITES && (
        <Text variant="caption" tone="soft" align="center">
          {`All ${MAX_SAVED_SITES} places for sites are in use.`}
        </Text>
      )}
      {rows.length > 0 && <WeatherCredit />}
      {request && <SiteDialog key={request.number} site={request.site} step={request.step} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  page: { paddingTop: spacing.xs, gap: spacing.sm },
  tools: { flexDirection: 'row', marginVertical: -spacing.md, marginRight: -spacing.sm },
});
