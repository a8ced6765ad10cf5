import { distanceKm } from '@stargazing/core/geo';
import type { Location } from '@stargazing/core/schemas';
import { focusManager, onlineManager, useMutation } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { PositionError, readPosition } from '@services/position/position';
import { deleteSite, moveCurrentSite } from '@services/sites/locations';
import { useLocations } from './useLocations';
import { usePositionAccess } from './usePositionAccess';

/** Less than this is the same forecast, and usually just the fix wandering. */
const MOVED_KM = 1;

// About 100 m. The server has no use for a person's exact position.
const blurred = (degrees: number) => Number(degrees.toFixed(3));

async function follow(row: Location | undefined): Promise<void> {
  const position = await readPosition();
  if (!row || distanceKm(row, position) >= MOVED_KM) {
    await moveCurrentSite({ lat: blurred(position.lat), lon: blurred(position.lon) });
  }
}

/** Keeps the Current row where the phone is, and removes it once location access is denied. */
export function useCurrentRow() {
  const access = usePositionAccess();
  const { data: sites } = useLocations();
  const row = sites?.find(site => site.isCurrent);
  const isLoaded = sites !== undefined;

  const { mutate, isPending, error } = useMutation({
    mutationFn: () => (access === 'denied' && row ? deleteSite(row) : follow(row)),
  });

  function locate() {
    if (isLoaded && (access === 'granted' || (access === 'denied' && row))) {
      mutate();
    }
  }

  const locateAgain = useEffectEvent(locate);
  useEffect(() => {
    locateAgain();
    const stops = [
      focusManager.subscribe(isFocused => isFocused && locateAgain()),
      onlineManager.subscribe(isOnline => isOnline && locateAgain()),
    ];
    return () => stops.forEach(stop => stop());
  }, [access, isLoaded]);

  return {
    canAsk: access === 'unasked',
    isLocating: access === 'granted' && !row && isPending,
    hasNoFix: access === 'granted' && error instanceof PositionError,
    locate,
  };
}
