import { Screen } from '@components/Screen';
import { Skeleton } from '@components/Skeleton';

export function SignInScreen() {
  return (
    <Screen>
      <Skeleton />
    </Screen>
  );
}
