import { Screen } from '@components/Screen';
import { Skeleton } from '@components/Skeleton';

export function PaywallScreen() {
  return (
    <Screen>
      <Skeleton />
    </Screen>
  );
}
