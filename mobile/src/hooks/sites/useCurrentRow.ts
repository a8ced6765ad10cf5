import { distanceKm } from '@stargazing/core/geo';
import type { Location } from '@stargazing/core/schemas';
import { useQuery } from '@tanstack/react-query';
import { getCurrentPosition, isDenial, PositionError } from '@services/position';
import { queryClient } from '@services/queryClient';
import { deleteSite, moveCurrentSite } from '@services/sites';
import { useLocations } from './useLocations';
import { POSITION_ACCESS_KEY, usePositionAccess } from './usePositionAccess';

/** Less than this is the same forecast, and usually just the fix wandering. */
const MOVED_KM = 1;

// About 100 m. The server has no use for a person's exact position.
const blurred = (degrees: number) => Number(degrees.toFixed(3));

async function follow(row: Location | undefined): Promise<void> {
  const position = await getCurrentPosition().catch(error => {
    if (isDenial(error)) {
      queryClient.setQueryData(POSITION_ACCESS_KEY, 'denied');
    }
    throw error;
  });
  if (!row || distanceKm(row, position) >= MOVED_KM) {
    await moveCurrentSite({ lat: blurred(position.lat), lon: blurred(position.lon) });
  }
}

/** Keeps the Current row where the phone is, and removes it once location access is denied. */
export function useCurrentRow() {
  const access = usePositionAccess();
  const { data: sites } = useLocations();
  const row = sites?.find(site => site.isCurrent);

  const { error, isFetching, refetch, isEnabled } = useQuery({
    queryKey: ['currentRow', access, row?.id],
    queryFn: async () => {
      await (access === 'denied' && row ? deleteSite(row) : follow(row));
      return null;
    },
    enabled: Boolean(sites) && (access === 'granted' || (access === 'denied' && Boolean(row))),
    staleTime: 0,
    gcTime: 0,
    meta: { persist: false },
  });

  return {
    canAsk: access === 'unasked',
    isLocating: access === 'granted' && !row && isFetching,
    hasNoFix: access === 'granted' && error instanceof PositionError,
    locate: () => isEnabled && refetch(),
  };
}
