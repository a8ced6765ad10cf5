import { useIsFocused } from '@react-navigation/native';
import { useQueries, useQuery } from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import { forecastQuery } from '@services/forecast/forecast';
import { locationsQuery } from '@services/sites/locations';
import { awaitsServer, hasLapsed, nextPollIn, summaryOf } from '@utils/sites/summary';
import { useLocations } from './useLocations';
import { useNow } from '@hooks/common/useNow';
import { usePositionAccess } from './usePositionAccess';

const USUAL_WAIT_MS = 15_000;

const dataOf = <Data>(results: { data: Data }[]) => results.map(({ data }) => data);

/** The sites to list, each with a summary that holds now, kept fresh while the screen shows. */
export function useSiteSummaries() {
  const { data, error, refetch, dataUpdatedAt, errorUpdatedAt } = useLocations();
  const access = usePositionAccess();
  const checkedAt = Math.max(dataUpdatedAt, errorUpdatedAt);
  const now = Math.max(useNow(), checkedAt);

  const sites = useMemo(
    () => access && data?.filter(site => !site.isCurrent || access === 'granted'),
    [data, access]
  );

  // The wait starts over when other sites join it, so that a new site is never asked after slowly.
  const awaited = (sites ?? []).flatMap(site => (awaitsServer(site, now) ? site.id : [])).join();
  const [wait, setWait] = useState({ awaited, since: now });
  if (wait.awaited !== awaited) {
    setWait({ awaited, since: now });
  }
  useQuery({
    ...locationsQuery,
    subscribed: useIsFocused(),
    refetchInterval: nextPollIn(
      sites ?? [],
      Math.max(checkedAt, wait.since),
      awaited ? wait.since : null
    ),
  });

  const lapsed = (sites ?? []).filter(site => hasLapsed(site, now));
  const saved = useQueries({ queries: lapsed.map(({ id }) => forecastQuery(id)), combine: dataOf });

  const [refreshing, setRefreshing] = useState(false);
  return {
    summaries: sites?.map(site => summaryOf(site, saved[lapsed.indexOf(site)], now)),
    now,
    error,
    isOverdue: now - wait.since > USUAL_WAIT_MS,
    refreshing,
    async refresh() {
      setRefreshing(true);
      await refetch();
      setRefreshing(false);
    },
  };
}

export type SiteSummaries = ReturnType<typeof useSiteSummaries>;
