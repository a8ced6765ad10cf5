import { Screen } from '@components/Screen';
import { Skeleton } from '@components/Skeleton';

export function LocationsScreen() {
  return (
    <Screen>
      <Skeleton />
    </Screen>
  );
}
