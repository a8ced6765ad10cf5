import { Screen } from '@components/Screen';
import { Skeleton } from '@components/Skeleton';

export function CompareScreen() {
  return (
    <Screen>
      <Skeleton />
    </Screen>
  );
}
