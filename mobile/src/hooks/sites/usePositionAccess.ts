import { useQuery } from '@tanstack/react-query';
import { positionAccessQuery, type PositionAccess } from '@services/position/position';

export function usePositionAccess(): PositionAccess | undefined {
  const { data, isError } = useQuery(positionAccessQuery);
  return isError ? 'unasked' : data;
}
