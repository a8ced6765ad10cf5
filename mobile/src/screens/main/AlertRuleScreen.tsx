import { Screen } from '@components/Screen';
import { Skeleton } from '@components/Skeleton';

export function AlertRuleScreen() {
  return (
    <Screen>
      <Skeleton />
    </Screen>
  );
}
