import { useQuery } from '@tanstack/react-query';
import { trackRecordQuery } from '@services/forecast/trackRecord';

export function useTrackRecord(locationId: string) {
  const { data, isError } = useQuery(trackRecordQuery(locationId));
  return { record: data, hasFailed: isError };
}
