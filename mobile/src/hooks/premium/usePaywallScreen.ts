import { useAppNavigation } from '@navigation/routes';
import { useEntitlement } from './useEntitlement';
import { usePurchases } from './usePurchases';
import { useServerInfo } from '@hooks/common/useServerInfo';

export function usePaywallScreen() {
  const navigation = useAppNavigation();
  const { isPremium } = useEntitlement();
  const forSale = useServerInfo()?.testPurchases !== false;
  const leave = () => navigation.goBack();
  const purchases = usePurchases(({ tier }) => tier === 'premium' && leave());
  return { ...purchases, isPremium, forSale, leave };
}
