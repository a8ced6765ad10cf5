import { useAppNavigation } from '@navigation/routes';
import { compareSites, type Outing } from '@utils/sites/comparison';
import { ageNote } from '@utils/sites/rowWording';
import { useEntitlement } from '@hooks/premium/useEntitlement';
import { useFormatter } from '@hooks/settings/useFormatter';
import { useSiteSummaries } from './useSiteSummaries';

export function useCompareScreen() {
  const navigation = useAppNavigation();
  const format = useFormatter();
  const list = useSiteSummaries();
  const summaries = list.summaries ?? [];
  const [oldest] = summaries
    .filter(({ tonight }) => tonight)
    .sort((a, b) => (a.tonight?.fetchedAt ?? '').localeCompare(b.tonight?.fetchedAt ?? ''));

  return {
    list,
    summaries,
    ...compareSites(summaries),
    age: oldest && ageNote(oldest, list.now, format),
    isPremium: useEntitlement().isPremium,
    nightName: ({ site, date }: Outing) =>
      format.nightName(date, summaries.find(one => one.site === site)?.tonight?.date ?? ''),
    open: ({ site, date }: Outing) =>
      navigation.navigate('Forecast', { locationId: site.id, night: date }),
    add: () => navigation.navigate('AddLocation'),
    openPaywall: () => navigation.navigate('Paywall'),
  };
}

export type CompareScreenState = ReturnType<typeof useCompareScreen>;
