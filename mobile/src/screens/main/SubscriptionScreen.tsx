import { Screen } from '@components/Screen';
import { Skeleton } from '@components/Skeleton';

export function SubscriptionScreen() {
  return (
    <Screen>
      <Skeleton />
    </Screen>
  );
}
