import { bestNightOf } from '@stargazing/core/forecast';
import type { Night } from '@stargazing/core/schemas';
import { describeCautions, describeGoodHours, describeReason } from '@stargazing/core/verdict';
import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Info from 'lucide-react-native/icons/info';
import { StyleSheet } from 'react-native';
import { useDarknessReturn } from '@hooks/forecast/useDarknessReturn';
import { spacing, touch, unbroken, useTheme } from '@theme';
import type { SiteView } from '@utils/forecast/siteView';
import { verdictWord } from '@utils/forecast/verdictWord';
import { verdictStatus } from '@utils/scoreStatus';
import { Icon } from '@components/content/Icon';
import { Text } from '@components/content/Text';
import { Touchable } from '@components/controls/Touchable';
import { Box } from '@components/primitives/Box';
import { ageAndClock } from '../AgeBanner';
import { useExplain } from '../Explainer';

interface NightVerdictProps {
  view: SiteView;
  night: Night;
  onChoose: (date: string) => void;
}

interface LinkProps {
  words: string;
  variant: 'captionStrong' | 'bodyStrong';
  icon: LucideIcon;
  onPress: () => void;
}

function Link({ words, variant, icon, onPress }: LinkProps) {
  const { colors } = useTheme();
  return (
    <Touchable onPress={onPress} style={[styles.link, styles[variant]]}>
      <Text variant={variant} tone="link" style={styles.shrinks}>
        {words}
      </Text>
      <Icon icon={icon} size={14} color={colors.link} />
    </Touchable>
  );
}

function BetterNight({ view, onChoose }: Pick<NightVerdictProps, 'view' | 'onChoose'>) {
  const { forecast, format } = view;
  const best = bestNightOf(forecast.nights);
  // Nights with no data may yet be good.
  const later = forecast.nights.slice(1).every(night => night.verdict)
    ? forecast.nights.length - 1
    : 0;
  return best ? (
    <Link
      words={`Best night: ${format.weekdayInFull(best.date)} (${verdictWord(best.verdict)})`}
      variant="bodyStrong"
      icon={ChevronRight}
      onPress={() => onChoose(best.date)}
    />
  ) : (
    later > 0 && (
      <Text tone="faint" style={styles.shrinks}>
        {later === 1 ? 'Nor the next night' : `Nor the next ${later} nights`}
      </Text>
    )
  );
}

/** The answer: whether to go out, for how long, when and why. */
export function NightVerdict({ view, night, onChoose }: NightVerdictProps) {
  const { format, offsetAt, tonight, outlookFrom } = view;
  const explain = useExplain();
  const darknessReturn = useDarknessReturn(view, night);
  const sentences = [
    describeReason(night, time => format.time(time, offsetAt)),
    darknessReturn,
    night.hasGaps && 'Some hours have no data.',
    night.window && format.clockChange(night.window, offsetAt),
  ];
  const cautions = describeCautions(night);
  const goodHours = describeGoodHours(night);
  const window = night.window && format.timeRange(night.window, offsetAt);
  // Any night with one clear hour can score 100, so the lead is how long it is good.
  const lead = goodHours ?? window;

  return (
    <Box testID="verdict">
      <Box style={styles.line}>
        <Text variant="captionStrong" tone="soft">
          {format.nightName(night.date, tonight)}
        </Text>
        {night.date >= outlookFrom && (
          <Link
            words="Outlook only"
            variant="captionStrong"
            icon={Info}
            onPress={() => explain('outlook')}
          />
        )}
        <Text variant="caption" tone="faint" style={styles.age}>
          {ageAndClock(view)}
        </Text>
      </Box>
      <Box style={styles.line}>
        <Box accessible role="heading" aria-level={2} style={[styles.line, styles.headline]}>
          <Text variant="section" tone={verdictStatus(night.verdict)}>
            {verdictWord(night.verdict)}
          </Text>
          {lead && (
            <Text variant="metric" tone="strong" style={goodHours ? styles.shrinks : unbroken}>
              {lead}
            </Text>
          )}
        </Box>
        {night.date === tonight && night.verdict === 'no' && (
          <BetterNight view={view} onChoose={onChoose} />
        )}
      </Box>
      <Text style={styles.reason}>
        {goodHours && window && (
          <>
            <Text variant="figure" tone="strong" style={[styles.reason, unbroken]}>
              {window}
            </Text>
            {'  '}
          </>
        )}
        {sentences.filter(Boolean).join(' ')}
        {cautions && (
          <Text tone="fair" style={styles.reason}>
            {` ${cautions}`}
          </Text>
        )}
      </Text>
    </Box>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  age: { flexShrink: 1, marginLeft: 'auto' },
  headline: { flexShrink: 1, alignItems: 'baseline' },
  // Room for two lines, so that the grid stays under the finger from one night to the next.
  reason: { minHeight: 36, fontSize: 13.5, lineHeight: 18 },
  shrinks: { flexShrink: 1 },
  link: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: touch.target,
  },
  captionStrong: { marginVertical: -14 },
  bodyStrong: { marginVertical: -spacing.md },
});
