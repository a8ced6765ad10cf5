import { Skeleton } from '@components/feedback/Skeleton';
import { OfflineState } from '@components/feedback/StateViews';
import { Screen } from '@components/layout/Screen';
import { loadedOnDemand } from '@hooks/common/useBundledData';
import type { ScreenProps } from '@navigation/routes';

const usePlaceScreens = loadedOnDemand(() => import('./placeScreens'));

function Waiting() {
  const { hasFailed, retry } = usePlaceScreens();
  return <Screen sky="ridge">{hasFailed ? <OfflineState onRetry={retry} /> : <Skeleton />}</Screen>;
}

export function AddLocationOnDemand() {
  const screens = usePlaceScreens().data;
  return screens ? <screens.AddLocationScreen /> : <Waiting />;
}

export function DarkerNearbyOnDemand(props: ScreenProps<'DarkerNearby'>) {
  const screens = usePlaceScreens().data;
  return screens ? <screens.DarkerNearbyScreen {...props} /> : <Waiting />;
}
