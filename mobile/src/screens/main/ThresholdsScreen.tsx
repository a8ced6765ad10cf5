import { Screen } from '@components/Screen';
import { Skeleton } from '@components/Skeleton';

export function ThresholdsScreen() {
  return (
    <Screen>
      <Skeleton />
    </Screen>
  );
}
