import { useQuery } from '@tanstack/react-query';
import BellOff from 'lucide-react-native/icons/bell-off';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Sparkles from 'lucide-react-native/icons/sparkles';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {
  describeCaution,
  describeObstacle,
  describeRule,
  type AlertRule,
} from '@stargazing/core/alerts';
import type { Location } from '@stargazing/core/schemas';
import { Banner } from '@components/feedback/Banner';
import { Card } from '@components/layout/Card';
import { Icon } from '@components/content/Icon';
import { Text } from '@components/content/Text';
import { Toggle } from '@components/controls/Toggle';
import { Touchable } from '@components/controls/Touchable';
import { Box } from '@components/primitives/Box';
import { settingsOf, useSaveRule } from '@hooks/alerts/useAlertRules';
import { useFormatter } from '@hooks/settings/useFormatter';
import { useNow } from '@hooks/common/useNow';
import { previewQuery } from '@services/alerts/alertRules';
import { describeError } from '@services/requestError';
import { makeStyles, spacing, useTheme } from '@theme';
import { useObstacleLooks } from './RulePreviewCard';
import { RuleWarnings } from './RuleWarnings';
import { nightOf, timesOf } from './windowWords';

interface RuleCardProps {
  site: Location;
  rule: AlertRule | undefined;
  onEdit: () => void;
}

/** One line on what an enabled rule has in view. */
function useNextWindowLine(site: Location, rule: AlertRule | undefined) {
  const { colors } = useTheme();
  const format = useFormatter();
  const obstacleLooks = useObstacleLooks();
  const now = useNow();
  const enabled = rule?.enabled ?? false;
  const { data } = useQuery({ ...previewQuery(site.id, settingsOf(rule)), enabled });
  if (!enabled || !data) {
    return null;
  }
  const next = data.catches.find(({ fate }) => fate !== 'quiet') ?? data.catches[0];
  if (next) {
    const when = `${nightOf(next, site, format, now)}, ${timesOf(next, site.utcOffsets, format)}`;
    if (next.fate === 'quiet') {
      return { icon: BellOff, color: colors.fair, text: `Lost to quiet hours: ${when}` };
    }
    const [caution] = next.cautions;
    return caution
      ? {
          icon: TriangleAlert,
          color: colors.fair,
          text: `${when}. ${describeCaution(caution, next)}`,
        }
      : { icon: Sparkles, color: colors.good, text: when };
  }
  return (
    data.obstacle && {
      ...obstacleLooks[data.obstacle.cause],
      text: describeObstacle(data.obstacle, data.settings, format).title,
    }
  );
}

export function RuleCard({ site, rule, onEdit }: RuleCardProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const format = useFormatter();
  const saving = useSaveRule(site.id, rule);
  const line = useNextWindowLine(site, rule);
  const isOn = saving.isPending ? saving.variables.enabled : (rule?.enabled ?? false);
  const summary = describeRule(settingsOf(rule), format);
  const spoken = [`Edit rule for ${site.name}`, summary, line?.text];

  return (
    <Card flush>
      <Box style={styles.top}>
        <Text variant="heading" tone="strong" numberOfLines={2} style={styles.fill}>
          {site.name}
        </Text>
        <Toggle
          label={`Alerts for ${site.name}`}
          value={isOn}
          onChange={enabled => saving.mutate({ ...settingsOf(rule), enabled })}
        />
      </Box>
      {rule?.enabled && <RuleWarnings rule={rule} style={styles.inset} />}
      {saving.isError && (
        <Banner
          kind="error"
          title="Not saved"
          message={describeError(saving.error)}
          action={{ label: 'Retry', onPress: () => saving.mutate(saving.variables) }}
          style={styles.inset}
        />
      )}
      <Touchable
        aria-label={spoken.filter(Boolean).join('. ')}
        onPress={onEdit}
        style={styles.edit}>
        <Box style={styles.words}>
          <Text tone={isOn ? 'normal' : 'faint'}>{summary}</Text>
          {line && (
            <Box style={styles.line}>
              <Icon icon={line.icon} color={line.color} size={16} />
              <Text tone="soft" style={styles.fill}>
                {line.text}
              </Text>
            </Box>
          )}
        </Box>
        <Icon icon={ChevronRight} size={18} color={colors.textFaint} />
      </Touchable>
    </Card>
  );
}

const row = { flexDirection: 'row', alignItems: 'center', gap: spacing.md } as const;

const useStyles = makeStyles(({ colors }) => ({
  top: { ...row, minHeight: 56, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  inset: { marginHorizontal: spacing.lg, marginBottom: spacing.md },
  edit: {
    ...row,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
  words: { flex: 1, gap: spacing.xs },
  line: { ...row, gap: spacing.sm },
  fill: { flex: 1 },
}));
