import { toMs } from '@stargazing/core/time';
import { useQuery } from '@tanstack/react-query';
import { usageQuery } from '@services/premium/usage';

/** How much of this week's Personal fit allowance is used; null while that is unknown. */
export function useFitUsed(now: number, options: { enabled: boolean; staleTime?: number }) {
  const { data: usage } = useQuery({ ...usageQuery, ...options });
  // Once its Monday has passed, a saved count belongs to another week.
  return usage && toMs(usage.resetsAt) > now ? usage.personalizedUsed : null;
}
