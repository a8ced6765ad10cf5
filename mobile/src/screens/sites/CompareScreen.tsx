import { WINDOW_NIGHTS } from '@stargazing/core/forecast';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Columns from 'lucide-react-native/icons/columns-3';
import Lock from 'lucide-react-native/icons/lock';
import Star from 'lucide-react-native/icons/star';
import { Banner } from '@components/feedback/Banner';
import { Button } from '@components/controls/Button';
import { Card } from '@components/layout/Card';
import { verdictWord } from '@utils/forecast/verdictWord';
import { WeatherCredit } from '@components/forecast/WeatherCredit';
import { Icon } from '@components/content/Icon';
import { Screen } from '@components/layout/Screen';
import { CompareTable } from '@components/sites/CompareTable';
import { ListNotices } from '@components/sites/ListNotices';
import { SpotLine } from '@components/sites/SpotLine';
import { EmptyState } from '@components/feedback/StateViews';
import { Text } from '@components/content/Text';
import { useCompareScreen, type CompareScreenState } from '@hooks/sites/useCompareScreen';
import { absenceOf } from '@utils/sites/rowWording';

function Comparison({ screen }: { screen: CompareScreenState }) {
  const { best, age, nights, summaries, list } = screen;
  const lacking = summaries.find(({ tonight }) => !tonight);
  const notice = lacking && <Banner message={absenceOf(lacking, list)} />;
  if (nights.length === 0) {
    return notice;
  }
  return (
    <>
      {age && <Banner kind={age.stale ? 'warning' : 'info'} message={age.text} />}
      {best ? (
        <Card onPress={() => screen.open(best)}>
          <SpotLine
            icon={Star}
            title={`Best bet: ${best.site.name}`}
            detail={`${screen.nightName(best)} · ${verdictWord(best.verdict)} · Score ${best.bestScore}`}>
            <Icon icon={ChevronRight} />
          </SpotLine>
        </Card>
      ) : (
        <Banner message="No site has a night worth going out for." />
      )}
      <CompareTable screen={screen} />
      {notice}
      <Text variant="caption" tone="soft">
        Each cell is that night's best score and verdict. A star marks the night's best site. Tap a
        cell to see its hours.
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
    </>
  );
}

export function CompareScreen() {
  const screen = useCompareScreen();
  const { list, summaries } = screen;
  return (
    <Screen sky="trails" onRefresh={list.refresh} refreshing={list.refreshing}>
      <ListNotices list={list} />
      {summaries.length > 1 && <Comparison screen={screen} />}
      {list.summaries && summaries.length < 2 && (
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
