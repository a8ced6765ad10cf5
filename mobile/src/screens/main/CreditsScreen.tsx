import { Screen } from '@components/Screen';
import { Skeleton } from '@components/Skeleton';

export function CreditsScreen() {
  return (
    <Screen>
      <Skeleton />
    </Screen>
  );
}
