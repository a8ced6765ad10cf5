import { Screen } from '@components/Screen';
import { Skeleton } from '@components/Skeleton';

export function HourDetailScreen() {
  return (
    <Screen>
      <Skeleton />
    </Screen>
  );
}
