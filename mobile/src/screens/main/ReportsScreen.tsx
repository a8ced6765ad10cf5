import { Screen } from '@components/Screen';
import { Skeleton } from '@components/Skeleton';

export function ReportsScreen() {
  return (
    <Screen>
      <Skeleton />
    </Screen>
  );
}
