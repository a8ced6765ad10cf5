import type { Location } from '@stargazing/core/schemas';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { Button } from '@components/controls/Button';
import { DiscardGuard } from '@components/feedback/DiscardGuard';
import { Screen } from '@components/layout/Screen';
import { SiteDialog } from '@components/sites/SiteDialog';
import { SiteFormScreen } from '@components/sites/SiteFormScreen';
import { Skeleton } from '@components/feedback/Skeleton';
import { EmptyState, ErrorState } from '@components/feedback/StateViews';
import { useEditLocationScreen } from '@hooks/sites/useEditLocationScreen';
import { useLocation } from '@hooks/sites/useLocations';
import type { ScreenProps } from '@navigation/routes';

function Editor({ site }: { site: Location }) {
  const { details, deleteRequests, askToDelete } = useEditLocationScreen(site);
  return (
    <SiteFormScreen form={details} point={site} placeName={site.name}>
      <Button label="Delete site" icon={Trash} variant="danger" onPress={askToDelete} />
      {deleteRequests > 0 && (
        <SiteDialog key={deleteRequests} site={site} step="delete" onDeleted={details.abandon} />
      )}
      <DiscardGuard when={details.hasUnsaved} />
    </SiteFormScreen>
  );
}

export function EditLocationScreen({ route, navigation }: ScreenProps<'EditLocation'>) {
  const { data, error, refetch, isFetching } = useLocation(route.params.locationId);
  // Held, so that the form outlives the site's removal from the list.
  const [site, setSite] = useState(data);
  if (data && data.id !== site?.id) {
    setSite(data);
  }

  if (site && !site.isCurrent) {
    return <Editor key={site.id} site={site} />;
  }
  if (data === undefined) {
    return (
      <Screen sky="ridge">
        {error ? (
          <ErrorState error={error} onRetry={refetch} retrying={isFetching} />
        ) : (
          <Skeleton />
        )}
      </Screen>
    );
  }
  return (
    <Screen sky="ridge">
      <EmptyState
        icon={MapPinOff}
        title={site ? 'This row follows your position' : 'This site is no longer saved'}
        message={site ? 'Add a site of your own to give it a name and notes.' : undefined}
        action={{ label: 'Back to Locations', onPress: () => navigation.popTo('Locations') }}
      />
    </Screen>
  );
}
