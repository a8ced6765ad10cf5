import { Screen } from '@components/Screen';
import { Skeleton } from '@components/Skeleton';

export function ForecastScreen() {
  return (
    <Screen>
      <Skeleton />
    </Screen>
  );
}
