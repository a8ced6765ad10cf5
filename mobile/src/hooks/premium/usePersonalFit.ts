import { judgeFit } from '@stargazing/core/premium';
import { WEEKLY_FIT_ALLOWANCE, type Hour } from '@stargazing/core/schemas';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { useIsOnline } from '@hooks/common/useIsOnline';
import { fitReceiptQuery, payForFit } from '@services/premium/personalFit';
import { thresholdsQuery } from '@services/premium/thresholds';
import { useFitUsed } from './useFitUsed';
import type { SiteView } from '@utils/forecast/siteView';

export function useIsAllowanceUsedUp({ forecast, now }: SiteView): boolean {
  const isPremium = forecast.tier === 'premium';
  const used = useFitUsed(now, { enabled: isPremium });
  return isPremium && used !== null && used >= WEEKLY_FIT_ALLOWANCE;
}

/**
 * Pays for the hour once, and then judges it on the device, so that the verdict is always about
 * the figures on screen and today's thresholds, offline too.
 */
export function usePersonalFit({ site, forecast, now }: SiteView, hour: Hour) {
  const wanted = { locationId: site.id, hour, fetchedAt: forecast.fetchedAt };
  const { data: receipt } = useQuery(fitReceiptQuery(wanted));
  const thresholds = useQuery(thresholdsQuery);
  const used = useFitUsed(now, { enabled: true });
  const isOnline = useIsOnline();

  const payment = useMutation({ mutationFn: payForFit });
  const pay = useEffectEvent(() => payment.mutate(wanted));
  const isUnpaid = receipt !== undefined && !receipt?.fit;
  // A failed or refused payment is tried again on reconnecting, and as the minutes pass.
  useEffect(() => {
    if (isUnpaid) {
      pay();
    }
  }, [isUnpaid, site.id, hour.time, forecast.fetchedAt, isOnline, now]);

  function judge() {
    if (!receipt?.fit || thresholds.isPending) {
      return undefined;
    }
    return thresholds.data ? judgeFit(hour, thresholds.data) : receipt.fit;
  }

  return {
    fit: judge(),
    isRefused: receipt?.fit === null,
    used,
    error: isUnpaid ? payment.error : null,
  };
}
