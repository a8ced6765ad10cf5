import { distanceKm } from '@stargazing/core/geo';
import type { Location } from '@stargazing/core/schemas';
import { positionAccessQuery, readPosition, stopFollowingPosition } from '../position/position';
import { queryClient } from '../queryClient';
import { deleteSite, locationsQuery, moveCurrentSite } from './locations';

/** Less than this is the same forecast, and usually just the fix wandering. */
const MOVED_KM = 1;

// About 100 m. The server has no use for a person's exact position.
const blurred = (degrees: number) => Number(degrees.toFixed(3));

/** Moves the Current row to where the device is. */
export async function followPosition(): Promise<void> {
  const position = await readPosition('quick');
  // Both are read now, since a fix can take half a minute.
  const isAllowed = queryClient.getQueryData(positionAccessQuery.queryKey) === 'granted';
  const row = queryClient.getQueryData(locationsQuery.queryKey)?.find(site => site.isCurrent);
  if (isAllowed && (!row || distanceKm(row, position) >= MOVED_KM)) {
    await moveCurrentSite({ lat: blurred(position.lat), lon: blurred(position.lon) });
  }
}

/** Deletes the Current row for the whole account, and keeps this device from making it again. */
export async function forgetPosition(row: Location): Promise<void> {
  await stopFollowingPosition();
  await deleteSite(row);
}
