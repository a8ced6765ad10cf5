import { Screen } from '@components/Screen';
import { Skeleton } from '@components/Skeleton';

export function RoomScreen() {
  return (
    <Screen>
      <Skeleton />
    </Screen>
  );
}
