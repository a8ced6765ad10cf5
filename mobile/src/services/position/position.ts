import { queryOptions } from '@tanstack/react-query';
import { queryClient } from '../queryClient';
import { getCurrentPosition, getPositionAccess, requestPositionAccess } from './positionAccess';
import { isDenial, PositionError, type PositionAccess } from './positionFix';

export { PositionError, type PositionAccess } from './positionFix';

/** Never prompts. Read on each return to the app, since the person may have been in its settings. */
export const positionAccessQuery = queryOptions({
  queryKey: ['positionAccess'],
  queryFn: getPositionAccess,
  staleTime: 0,
});

/** Prompts if it must, and resolves with the answer. */
export async function askForPosition(): Promise<PositionAccess> {
  const access = await requestPositionAccess();
  queryClient.setQueryData(positionAccessQuery.queryKey, access);
  return access;
}

/** Never prompts. Rejects with a `PositionError`. */
export const readPosition = () =>
  getCurrentPosition().catch(error => {
    if (isDenial(error)) {
      queryClient.setQueryData(positionAccessQuery.queryKey, 'denied');
    }
    throw error;
  });

export async function askAndReadPosition() {
  if ((await askForPosition()) === 'denied') {
    throw new PositionError(true);
  }
  return readPosition();
}
