import { Screen } from '@components/Screen';
import { Skeleton } from '@components/Skeleton';

export function AlertsScreen() {
  return (
    <Screen>
      <Skeleton />
    </Screen>
  );
}
