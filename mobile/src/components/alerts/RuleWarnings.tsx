import BellOff from 'lucide-react-native/icons/bell-off';
import type { StyleProp, ViewStyle } from 'react-native';
import type { AlertRule } from '@stargazing/core/alerts';
import { WATCH_PROBLEM_WORDS } from '@stargazing/core/refresh';
import { Badge } from '@components/content/Badge';
import { Banner } from '@components/feedback/Banner';
import { useNotificationPermission } from '@hooks/alerts/useNotificationPermission';

interface RuleWarningsProps {
  rule: AlertRule | undefined;
  style?: StyleProp<ViewStyle>;
}

/** Whatever keeps a rule that is on from doing its job. */
export function RuleWarnings({ rule, style }: RuleWarningsProps) {
  const { areOff, areDenied } = useNotificationPermission();
  // A rule that is not yet on will ask for permission when it is saved.
  const isSilenced = rule?.enabled ? areOff : areDenied;
  return (
    <>
      {isSilenced && <Badge label="Notifications off" status="fair" icon={BellOff} style={style} />}
      {rule?.problem && (
        <Banner kind="warning" message={WATCH_PROBLEM_WORDS[rule.problem]} style={style} />
      )}
    </>
  );
}
