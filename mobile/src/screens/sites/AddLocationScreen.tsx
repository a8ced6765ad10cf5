import { MAX_SAVED_SITES } from '@stargazing/core/schemas';
import MapPinned from 'lucide-react-native/icons/map-pinned';
import { DiscardGuard } from '@components/feedback/DiscardGuard';
import { Screen } from '@components/layout/Screen';
import { SiteFormScreen } from '@components/sites/SiteFormScreen';
import { SpotPicker } from '@components/sites/SpotPicker';
import { EmptyState } from '@components/feedback/StateViews';
import { useAddLocationScreen } from '@hooks/sites/useAddLocationScreen';

export function AddLocationScreen() {
  const screen = useAddLocationScreen();
  const { spot, details } = screen;

  if (screen.isFull) {
    return (
      <Screen sky="ridge">
        <EmptyState
          icon={MapPinned}
          title={`You have ${MAX_SAVED_SITES} sites`}
          message="That is the most that you can save. Delete one to add another."
          action={{ label: 'Back to Locations', onPress: screen.leave }}
        />
      </Screen>
    );
  }
  return (
    <>
      {spot && screen.isNaming ? (
        <SiteFormScreen
          form={details}
          point={spot}
          placeName={screen.title}
          onChangePlace={screen.changeSpot}
        />
      ) : (
        <SpotPicker screen={screen} />
      )}
      <DiscardGuard when={screen.asksBeforeLeaving} />
    </>
  );
}
