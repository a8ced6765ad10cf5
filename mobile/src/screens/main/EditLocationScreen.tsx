import { Screen } from '@components/Screen';
import { Skeleton } from '@components/Skeleton';

export function EditLocationScreen() {
  return (
    <Screen>
      <Skeleton />
    </Screen>
  );
}
