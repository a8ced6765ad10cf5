import { useQuery } from '@tanstack/react-query';
import { getPositionAccess, requestPositionAccess, type PositionAccess } from '@services/position';
import { queryClient } from '@services/queryClient';

export const POSITION_ACCESS_KEY = ['positionAccess'];

/** Read again on each return to the app, since the person may have been in its settings. */
export function usePositionAccess(): PositionAccess | undefined {
  const { data, isError } = useQuery({
    queryKey: POSITION_ACCESS_KEY,
    queryFn: getPositionAccess,
    staleTime: 0,
    meta: { persist: false },
  });
  return isError ? 'unasked' : data;
}

export async function askForPosition(): Promise<PositionAccess> {
  const access = await requestPositionAccess();
  queryClient.setQueryData(POSITION_ACCESS_KEY, access);
  return access;
}
