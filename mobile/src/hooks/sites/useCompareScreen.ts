import { WINDOW_NIGHTS } from '@stargazing/core/forecast';
import { useAppNavigation } from '@navigation/routes';
import { onSignOut } from '@services/account/session';
import { ALL_SITES, useComparedSites } from '@store/comparedSites';
import { chosenSites, compareSites, type SiteNight } from '@utils/sites/comparison';
import { ageNote } from '@utils/sites/rowWording';
import { useEntitlement } from '@hooks/premium/useEntitlement';
import { useFormatter } from '@hooks/settings/useFormatter';
import { useSiteSummaries } from './useSiteSummaries';

onSignOut(reason => reason !== 'expired' && useComparedSites.setState(ALL_SITES));

export function useCompareScreen() {
  const navigation = useAppNavigation();
  const format = useFormatter();
  const list = useSiteSummaries();
  const { tier, isPremium, entitlement } = useEntitlement();
  const everySite = list.summaries ?? [];
  const summaries = chosenSites(everySite, useComparedSites().leftOut);
  const [oldest] = summaries
    .filter(({ tonight }) => tonight)
    .sort((a, b) => (a.tonight?.fetchedAt ?? '').localeCompare(b.tonight?.fetchedAt ?? ''));
  const choices = everySite.map(summary => ({
    site: summary.site,
    isChosen: summaries.includes(summary),
  }));

  return {
    list,
    summaries,
    choices,
    choose(id: string, isChosen: boolean) {
      const leftOut = choices.filter(
        ({ site, isChosen: was }) => !(site.id === id ? isChosen : was)
      );
      useComparedSites.setState({ leftOut: leftOut.map(({ site }) => site.id) });
    },
    ...compareSites(summaries, WINDOW_NIGHTS[entitlement ? tier : 'premium']),
    age: oldest && ageNote(oldest, list.now, format),
    isPremium,
    nightName: ({ site, date }: SiteNight) =>
      format.nightName(date, summaries.find(one => one.site === site)?.tonight?.date ?? ''),
    open: ({ site, date }: SiteNight) =>
      navigation.navigate('Forecast', { locationId: site.id, night: date }),
    add: () => navigation.navigate('AddLocation'),
    openPaywall: () => navigation.navigate('Paywall'),
  };
}

export type CompareScreenState = ReturnType<typeof useCompareScreen>;
