import { Screen } from '@components/Screen';
import { Skeleton } from '@components/Skeleton';

export function SettingsScreen() {
  return (
    <Screen>
      <Skeleton />
    </Screen>
  );
}
