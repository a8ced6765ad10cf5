import { useQuery } from '@tanstack/react-query';
import BellOff from 'lucide-react-native/icons/bell-off';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { View } from 'react-native';
import { describeObstacle, describeRule, type AlertRule } from '@stargazing/core/alerts';
import type { Location } from '@stargazing/core/schemas';
import { Badge } from '@components/content/Badge';
import { Banner } from '@components/feedback/Banner';
import { Card } from '@components/layout/Card';
import { Icon } from '@components/content/Icon';
import { Text } from '@components/content/Text';
import { Toggle } from '@components/controls/Toggle';
import { Touchable } from '@components/controls/Touchable';
import { settingsOf, useSaveRule } from '@hooks/alerts/useAlertRules';
import { useFormatter } from '@hooks/settings/useFormatter';
import { useNow } from '@hooks/common/useNow';
import { previewQuery } from '@services/alerts/alertRules';
import { describeError } from '@services/requestError';
import { makeStyles, spacing, useTheme } from '@theme';
import { useObstacleLooks } from './RulePreviewCard';
import { nightOf, timesOf } from './windowWords';

interface RuleCardProps {
  site: Location;
  rule: AlertRule | undefined;
  notificationsOff: boolean;
  onEdit: () => void;
}

/** One line on what an enabled rule has in view. */
function useOutlookLine(site: Location, rule: AlertRule | undefined) {
  const { colors } = useTheme();
  const format = useFormatter();
  const obstacleLooks = useObstacleLooks();
  const now = useNow();
  const enabled = rule?.enabled ?? false;
  const { data } = useQuery({ ...previewQuery(site.id, settingsOf(rule)), enabled });
  if (!enabled || !data) {
    return null;
  }
  const [next] = data.catches;
  if (next) {
    const when = `${nightOf(next, site, format, now)}, ${timesOf(next, site.utcOffsets, format)}`;
    return { icon: Sparkles, color: colors.good, text: when };
  }
  return (
    data.obstacle && {
      ...obstacleLooks[data.obstacle.cause],
      text: describeObstacle(data.obstacle, data.settings, format).title,
    }
  );
}

export function RuleCard({ site, rule, notificationsOff, onEdit }: RuleCardProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const format = useFormatter();
  const saving = useSaveRule(site.id, rule);
  const outlook = useOutlookLine(site, rule);
  const isOn = saving.isPending ? saving.variables.enabled : (rule?.enabled ?? false);
  const summary = describeRule(settingsOf(rule), format);
  const isSilenced = notificationsOff && rule?.enabled;
  const spoken = [`Edit rule for ${site.name}`, summary, outlook?.text];

  return (
    <Card flush>
      <View style={styles.top}>
        <Text variant="heading" tone="strong" numberOfLines={2} style={styles.fill}>
          {site.name}
        </Text>
        <Toggle
          label={`Alerts for ${site.name}`}
          value={isOn}
          onChange={enabled => saving.mutate({ ...settingsOf(rule), enabled })}
        />
      </View>
      {isSilenced && (
        <Badge label="Notifications off" status="fair" icon={BellOff} style={styles.inset} />
      )}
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
        <View style={styles.words}>
          <Text tone={isOn ? 'normal' : 'faint'}>{summary}</Text>
          {outlook && (
            <View style={styles.outlook}>
              <Icon icon={outlook.icon} color={outlook.color} size={16} />
              <Text tone="soft" style={styles.fill}>
                {outlook.text}
              </Text>
            </View>
          )}
        </View>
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
  outlook: { ...row, gap: spacing.sm },
  fill: { flex: 1 },
}));
