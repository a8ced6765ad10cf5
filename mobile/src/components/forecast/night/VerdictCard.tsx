import { bestNightOf } from '@stargazing/core/forecast';
import type { Night } from '@stargazing/core/schemas';
import { describeReason } from '@stargazing/core/verdict';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Info from 'lucide-react-native/icons/info';
import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';
import type { DeviceSky, SiteView } from '@utils/forecast/siteView';
import { spacing, touch, useTheme } from '@theme';
import { Card } from '@components/layout/Card';
import { Icon } from '@components/content/Icon';
import { Text } from '@components/content/Text';
import { Touchable } from '@components/controls/Touchable';
import { CautionBadges } from '../CautionBadges';
import { useExplain } from '../Explainer';
import { HeadlineWithScore } from '../HeadlineWithScore';
import { verdictWord } from '@utils/forecast/verdictWord';
import { verdictStatus } from '@utils/scoreStatus';

interface VerdictCardProps {
  view: SiteView;
  night: Night;
  sky: DeviceSky;
  onChoose: (date: string) => void;
}

function LinkLine({ words, icon, onPress }: { words: string; icon: LucideIcon; onPress(): void }) {
  const { colors } = useTheme();
  return (
    <Touchable onPress={onPress} style={styles.link}>
      <Text variant="bodyStrong" tone="link" style={styles.shrinks}>
        {words}
      </Text>
      <Icon icon={icon} size={16} color={colors.link} />
    </Touchable>
  );
}

function BetterNight({ view, onChoose }: Pick<VerdictCardProps, 'view' | 'onChoose'>) {
  const { forecast, format } = view;
  const best = bestNightOf(forecast.nights);
  return best ? (
    <LinkLine
      words={`Best night: ${format.weekdayInFull(best.date)} (${verdictWord(best.verdict)}, ${best.bestScore})`}
      icon={ChevronRight}
      onPress={() => onChoose(best.date)}
    />
  ) : (
    <Text tone="faint">None of these {forecast.nights.length} nights looks worth it yet.</Text>
  );
}

export function VerdictCard({ view, night, onChoose }: VerdictCardProps) {
  const { format, offsetAt, tonight, outlookFrom } = view;
  const explain = useExplain();
  const reason = describeReason(night, time => format.time(time, offsetAt));

  return (
    <Card testID="verdict" style={styles.card}>
      <HeadlineWithScore
        overline={format.nightName(night.date, tonight)}
        sentence={night.hasGaps ? `${reason} Some hours have no data.` : reason}
        score={night.bestScore}
        caption="Best">
        <Text variant="section" tone={verdictStatus(night.verdict)}>
          {verdictWord(night.verdict) + (night.window ? ', ' : '')}
        </Text>
        {night.window && (
          <Text variant="section" tone="strong">
            {format.timeRange(night.window, offsetAt)}
          </Text>
        )}
      </HeadlineWithScore>
      <CautionBadges cautions={night.cautions} />
      {night.date >= outlookFrom && (
        <LinkLine words="Outlook only" icon={Info} onPress={() => explain('outlook')} />
      )}
      {night.date === tonight && night.verdict === 'no' && (
        <BetterNight view={view} onChoose={onChoose} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  shrinks: { flexShrink: 1 },
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: touch.target,
    marginVertical: -spacing.md,
  },
});
