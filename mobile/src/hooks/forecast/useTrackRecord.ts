import type { Location } from '@stargazing/core/schemas';
import { useQuery } from '@tanstack/react-query';
import { trackRecordQuery } from '@services/forecast/trackRecord';

export function useTrackRecord(site: Location) {
  const { data, isError } = useQuery(trackRecordQuery(site));
  return { record: data, hasFailed: isError };
}
