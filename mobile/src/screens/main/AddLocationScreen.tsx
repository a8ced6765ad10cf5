import { Screen } from '@components/Screen';
import { Skeleton } from '@components/Skeleton';

export function AddLocationScreen() {
  return (
    <Screen>
      <Skeleton />
    </Screen>
  );
}
