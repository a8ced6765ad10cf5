import type { Verdict } from '@stargazing/core/schemas';
import type { StyleProp, ViewStyle } from 'react-native';
import { verdictWord } from '@utils/forecast/verdictWord';
import { verdictStatus } from '@utils/scoreStatus';
import { Badge } from '@components/content/Badge';

interface VerdictBadgeProps {
  verdict: Verdict | null;
  style?: StyleProp<ViewStyle>;
}

export function VerdictBadge({ verdict, style }: VerdictBadgeProps) {
  return <Badge label={verdictWord(verdict)} status={verdictStatus(verdict)} style={style} />;
}
