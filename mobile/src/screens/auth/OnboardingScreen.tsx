import { Screen } from '@components/Screen';
import { Skeleton } from '@components/Skeleton';

export function OnboardingScreen() {
  return (
    <Screen>
      <Skeleton />
    </Screen>
  );
}
