import { Screen } from '@components/Screen';
import { Skeleton } from '@components/Skeleton';

export function ChatRoomsScreen() {
  return (
    <Screen>
      <Skeleton />
    </Screen>
  );
}
