import { WEEKLY_FIT_ALLOWANCE, type Hour } from '@stargazing/core/schemas';
import { useQuery } from '@tanstack/react-query';
import { personalFitQuery } from '@services/premium/personalFit';
import { useFitUsed } from './useFitUsed';
import type { SiteView } from '@utils/forecast/siteView';

export function useIsAllowanceUsedUp({ forecast, now }: SiteView): boolean {
  const isPremium = forecast.tier === 'premium';
  const used = useFitUsed(now, { enabled: isPremium });
  return isPremium && used !== null && used >= WEEKLY_FIT_ALLOWANCE;
}

export const usePersonalFit = ({ site, forecast }: SiteView, hour: Hour) =>
  useQuery(personalFitQuery(site.id, hour, forecast.fetchedAt));
