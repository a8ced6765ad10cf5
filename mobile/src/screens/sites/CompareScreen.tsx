import { describeOuting } from '@stargazing/core/darkness';
import { WINDOW_NIGHTS } from '@stargazing/core/forecast';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Columns from 'lucide-react-native/icons/columns-3';
import Lock from 'lucide-react-native/icons/lock';
import Star from 'lucide-react-native/icons/star';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useNightsAcross } from '@components/compare/columns';
import { CompareRow } from '@components/compare/CompareRow';
import { NightHeadings } from '@components/compare/NightHeadings';
import { SiteChooser } from '@components/compare/SiteChooser';
import { Icon } from '@components/content/Icon';
import { Text } from '@components/content/Text';
import { Button } from '@components/controls/Button';
import { SegmentedControl } from '@components/controls/SegmentedControl';
import { Banner } from '@components/feedback/Banner';
import { EmptyState } from '@components/feedback/StateViews';
import { WeatherCredit } from '@components/forecast/WeatherCredit';
import { Card } from '@components/layout/Card';
import { Screen } from '@components/layout/Screen';
import { Box } from '@components/primitives/Box';
import { ListNotices } from '@components/sites/ListNotices';
import { SpotLine } from '@components/sites/SpotLine';
import { useFormatter } from '@hooks/settings/useFormatter';
import { useCompareScreen, type CompareScreenState } from '@hooks/sites/useCompareScreen';
import { layout } from '@theme';
import { verdictWord } from '@utils/forecast/verdictWord';
import { FEWEST_COMPARED, inPages, type ComparedNight } from '@utils/sites/comparison';
import { absenceOf } from '@utils/sites/rowWording';

function BestBet({ screen }: { screen: CompareScreenState }) {
  const { best } = screen;
  if (!best) {
    return <Banner message="None of these sites has a night worth going out for." />;
  }
  return (
    <Card onPress={() => screen.open(best)}>
      <SpotLine
        icon={Star}
        title={`Best bet: ${best.site.name}`}
        detail={`${screen.nightName(best)} · ${verdictWord(best.verdict)} · ${describeOuting(best)}`}
        note={best.isOutlook ? 'Only an outlook, this far ahead' : null}>
        <Icon icon={ChevronRight} />
      </SpotLine>
    </Card>
  );
}

function Comparison({ screen }: { screen: CompareScreenState }) {
  const { age, summaries, list } = screen;
  const format = useFormatter();
  const pages = inPages(screen.nights, useNightsAcross());
  const [wantedPage, setPage] = useState(0);
  const page = Math.min(wantedPage, pages.length - 1);
  const nights = pages[page] ?? [];
  const lacking = summaries.find(({ tonight }) => !tonight);
  const rangeOf = (run: ComparedNight[]) =>
    [...new Set([run[0], run.at(-1)])].map(night => format.weekday(night?.date ?? '')).join('–');

  return (
    <Screen sky="trails" onRefresh={list.refresh} refreshing={list.refreshing} stickyIndex={1}>
      <Box style={styles.group}>
        <ListNotices list={list} />
        {age && <Banner kind={age.stale ? 'warning' : 'info'} message={age.text} />}
        <BestBet screen={screen} />
        <SiteChooser screen={screen} />
        {pages.length > 1 && (
          <SegmentedControl
            label="Nights to show"
            options={pages.map((run, at) => ({ value: at, label: rangeOf(run) }))}
            value={page}
            onChange={setPage}
          />
        )}
      </Box>
      <NightHeadings nights={nights} />
      <Box style={styles.group}>
        {summaries.map(({ site }, row) => (
          <CompareRow key={site.id} site={site} row={row} nights={nights} onOpen={screen.open} />
        ))}
        {lacking && <Banner message={absenceOf(lacking, list)} />}
        <Text variant="caption" tone="soft">
          Each cell is that night's best score, verdict and good hours. A star marks the night's
          best site: by verdict, then by good hours and darkness together.
        </Text>
        {!screen.isPremium && (
          <Button
            label={`Compare ${WINDOW_NIGHTS.premium} nights`}
            icon={Lock}
            variant="secondary"
            onPress={screen.openPaywall}
          />
        )}
        <WeatherCredit />
      </Box>
    </Screen>
  );
}

export function CompareScreen() {
  const screen = useCompareScreen();
  const { list, summaries, nights } = screen;
  const hasEnough = summaries.length >= FEWEST_COMPARED;
  if (hasEnough && nights.length > 0) {
    return <Comparison screen={screen} />;
  }
  return (
    <Screen sky="trails" onRefresh={list.refresh} refreshing={list.refreshing}>
      <ListNotices list={list} />
      {hasEnough && summaries[0] && <Banner message={absenceOf(summaries[0], list)} />}
      <SiteChooser screen={screen} />
      {list.summaries && !hasEnough && (
        <EmptyState
          icon={Columns}
          title="Compare takes two sites"
          message="Add the places you might go to, and see which is best on each night."
          action={{ label: 'Add a site', onPress: screen.add }}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ group: { gap: layout.cardGap } });
