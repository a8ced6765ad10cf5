import { fitReplySchema, WEEKLY_FIT_ALLOWANCE, type Hour } from '@stargazing/core/schemas';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { api } from '@services/http';
import { USAGE_KEY, useFitUsed } from './useFitUsed';
import type { SiteView } from '@utils/forecast/siteView';

export function useIsAllowanceUsedUp({ forecast, now }: SiteView): boolean {
  const isPremium = forecast.tier === 'premium';
  const used = useFitUsed(now, { enabled: isPremium });
  return isPremium && used !== null && used >= WEEKLY_FIT_ALLOWANCE;
}

/** Asking is what spends the allowance; the server charges once per site, hour and fetch. */
export function usePersonalFit({ site, forecast }: SiteView, hour: Hour) {
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: ['personalFit', site.id, hour.time, forecast.fetchedAt, hour.cloudTotal],
    async queryFn() {
      const body = { locationId: site.id, time: hour.time };
      const { fit, ...usage } = await api.post('/personal-fit', body, fitReplySchema);
      queryClient.setQueryData(USAGE_KEY, usage);
      return { fit, personalizedUsed: usage.personalizedUsed };
    },
    staleTime: query => (query.state.data?.fit ? Infinity : 0),
  });
}
