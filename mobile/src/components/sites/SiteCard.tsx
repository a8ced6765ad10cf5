import { joinWithDots } from '@stargazing/core/format';
import Ellipsis from 'lucide-react-native/icons/ellipsis-vertical';
import Navigation from 'lucide-react-native/icons/navigation';
import { Platform, StyleSheet } from 'react-native';
import { useFormatter } from '@hooks/settings/useFormatter';
import { radii, spacing, touch, unbroken, useTheme } from '@theme';
import { scoreStatus, verdictStatus } from '@utils/scoreStatus';
import { wordRow, type ListState } from '@utils/sites/rowWording';
import type { SiteSummary } from '@utils/sites/summary';
import { Icon } from '@components/content/Icon';
import { Text } from '@components/content/Text';
import { IconButton } from '@components/controls/IconButton';
import { Card } from '@components/layout/Card';
import { Box } from '@components/primitives/Box';
import { WeekStrip } from './WeekStrip';

interface SiteCardProps {
  summary: SiteSummary;
  list: ListState;
  /** Replaces the site's sky beside its name. */
  caption?: string;
  onPress: () => void;
  onLongPress?: () => void;
  onMenu?: () => void;
}

export function SiteCard({ summary, list, caption, onPress, onLongPress, onMenu }: SiteCardProps) {
  const { colors, statusTint } = useTheme();
  const format = useFormatter();
  const { site, tonight } = summary;
  const words = wordRow(summary, list, format);
  const status = scoreStatus(tonight?.bestScore);
  const notes = joinWithDots(caption ?? words.caption, words.zone);
  // In a browser, voice control needs a button's name to be the text that it shows.
  const spoken = Platform.OS === 'web' ? undefined : words.spoken;

  return (
    <Box testID={`site-${site.id}`}>
      <Card aria-label={spoken} onPress={onPress} onLongPress={onLongPress} style={styles.card}>
        <Box style={[styles.top, onMenu && styles.besideMenu]}>
          <Box style={styles.words}>
            <Box style={styles.name}>
              {site.isCurrent && <Icon icon={Navigation} size={14} color={colors.accentText} />}
              <Text variant="heading" tone="strong" numberOfLines={2} style={styles.shrinks}>
                {site.name}
              </Text>
            </Box>
            <Text tone="soft">
              {tonight && (
                <Text variant="bodyStrong" tone={verdictStatus(tonight.verdict)}>
                  {`${words.verdict}  `}
                </Text>
              )}
              {words.lead}
            </Text>
          </Box>
          {tonight && (
            <Box style={[styles.best, { backgroundColor: statusTint(status) }]}>
              <Text testID="best-score" variant="metric" tone={status} style={unbroken}>
                {words.score}
              </Text>
              <Text variant="caption" tone="soft" style={unbroken}>
                {words.hour ? `best ${words.hour}` : 'best score'}
              </Text>
            </Box>
          )}
        </Box>
        {words.bestHourCatch && (
          <Text variant="caption" tone="fair">
            {words.bestHourCatch}
          </Text>
        )}
        {notes ? (
          <Text variant="caption" tone="faint">
            {notes}
          </Text>
        ) : null}
        {words.age && (
          <Text variant="captionStrong" tone={words.age.stale ? 'fair' : 'info'}>
            {words.age.text}
          </Text>
        )}
        {tonight && (
          <Box style={styles.week}>
            <WeekStrip nights={tonight.nights} format={format} />
            <Text variant="captionStrong" tone={words.nextGo.isKnown ? 'good' : 'faint'}>
              {words.nextGo.text}
            </Text>
          </Box>
        )}
      </Card>
      {onMenu && (
        <IconButton
          icon={Ellipsis}
          label={`Options for ${site.name}`}
          color={colors.textFaint}
          onPress={onMenu}
          style={styles.menu}
        />
      )}
    </Box>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm, gap: 2 },
  top: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    columnGap: spacing.sm,
    rowGap: 2,
  },
  besideMenu: { marginRight: touch.target - spacing.xl },
  // Large text widens the score, which then goes under the name and does not squeeze it.
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 145 },
  name: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  shrinks: { flexShrink: 1 },
  best: {
    minWidth: 62,
    alignItems: 'center',
    paddingHorizontal: 6,
    paddingVertical: 1,
    borderRadius: radii.control,
  },
  week: {
    marginTop: 2,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
  menu: { position: 'absolute', top: 8, right: -spacing.xs },
});
