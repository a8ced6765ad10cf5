import { useQuery } from '@tanstack/react-query';
import { useAppNavigation } from '@navigation/routes';
import { entitlementQuery } from '@services/premium/entitlement';
import { useEntitlement } from './useEntitlement';
import { usePurchases } from './usePurchases';
import { useServerInfo } from '@hooks/common/useServerInfo';

export function usePaywallScreen() {
  const navigation = useAppNavigation();
  // Premium may have been bought or ended elsewhere.
  useQuery({ ...entitlementQuery, refetchOnMount: 'always' });
  const { isPremium, isPaused } = useEntitlement();
  const forSale = useServerInfo()?.testPurchases !== false;
  const leave = () => navigation.goBack();
  const purchases = usePurchases(({ tier }) => tier === 'premium' && leave());
  return { ...purchases, isPremium, isPaused, forSale, leave };
}
