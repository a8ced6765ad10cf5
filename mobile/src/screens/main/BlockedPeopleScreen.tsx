import { Screen } from '@components/Screen';
import { Skeleton } from '@components/Skeleton';

export function BlockedPeopleScreen() {
  return (
    <Screen>
      <Skeleton />
    </Screen>
  );
}
