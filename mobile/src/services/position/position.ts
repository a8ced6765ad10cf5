import type { Coordinates } from '@stargazing/core/schemas';
import { queryOptions } from '@tanstack/react-query';
import { deviceStorage } from '../device/deviceStorage';
import { queryClient } from '../queryClient';
import { getPositionAccess, probePositionAccess, requestPositionAccess } from './positionAccess';
import {
  isDenial,
  PositionError,
  readBestFix,
  type FixKind,
  type PositionAccess,
} from './positionFix';

export { PositionError, type PositionAccess } from './positionFix';

const NOT_FOLLOWING_KEY = 'position-not-followed';

const isFollowing = async () => (await deviceStorage.getItem(NOT_FOLLOWING_KEY)) === null;

/** Whether this device may keep the Current row. Reading it never prompts. */
export const positionAccessQuery = queryOptions({
  queryKey: ['positionAccess'],
  queryFn: async (): Promise<PositionAccess> =>
    (await isFollowing()) ? getPositionAccess() : 'unasked',
  staleTime: 0,
});

const rereadAccess = () => queryClient.invalidateQueries(positionAccessQuery);

/** For each return to the app, since the person may have been in the system's settings. */
export async function recheckPositionAccess(): Promise<void> {
  if (await isFollowing()) {
    await probePositionAccess();
    await rereadAccess();
  }
}

/** Starts keeping the Current row. Prompts if it must, and resolves with the answer. */
export async function askForPosition(): Promise<PositionAccess> {
  const access = await requestPositionAccess();
  await deviceStorage.removeItem(NOT_FOLLOWING_KEY);
  await rereadAccess();
  return access;
}

/** Until `askForPosition` is next called, this device leaves the Current row alone. */
export async function stopFollowingPosition(): Promise<void> {
  await deviceStorage.setItem(NOT_FOLLOWING_KEY, 'true');
  await rereadAccess();
}

/** Never prompts. Rejects with a `PositionError`. */
export async function readPosition(first: FixKind): Promise<Coordinates> {
  const { lat, lon } = await readBestFix(first).catch(error => {
    if (isDenial(error)) {
      void recheckPositionAccess();
    }
    throw error;
  });
  return { lat, lon };
}

/** For placing a pin once. Prompts if it must. */
export async function askAndReadPosition(): Promise<Coordinates> {
  const access = await requestPositionAccess();
  void rereadAccess();
  if (access === 'denied') {
    throw new PositionError('denied');
  }
  return readPosition('precise');
}
