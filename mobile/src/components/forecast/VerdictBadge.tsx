import type { Verdict } from '@stargazing/core/schemas';
import { VERDICT_WORDS } from '@stargazing/core/verdict';
import type { StyleProp, ViewStyle } from 'react-native';
import type { Status } from '@theme';
import { Badge } from '@components/content/Badge';

const STATUSES: Record<Verdict, Status> = { go: 'good', maybe: 'fair', no: 'poor' };

export const verdictStatus = (verdict: Verdict | null): Status =>
  verdict ? STATUSES[verdict] : 'neutral';

export const verdictWord = (verdict: Verdict | null): string =>
  verdict ? VERDICT_WORDS[verdict] : 'No data';

interface VerdictBadgeProps {
  verdict: Verdict | null;
  style?: StyleProp<ViewStyle>;
}

export function VerdictBadge({ verdict, style }: VerdictBadgeProps) {
  return <Badge label={verdictWord(verdict)} status={verdictStatus(verdict)} style={style} />;
}
