import { queryClient } from '../queryClient';

/** The start of the key of the rules, their previews and the history. */
export const ALERTS_KEY = ['alerts'];

export const refreshAlertQueries = (): Promise<void> =>
  queryClient.invalidateQueries({ queryKey: ALERTS_KEY });

export const refreshStaleAlertQueries = (): Promise<void> =>
  queryClient.refetchQueries(
    { queryKey: ALERTS_KEY, stale: true, type: 'active' },
    { cancelRefetch: false }
  );
