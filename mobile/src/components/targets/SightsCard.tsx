import type { Hour, Night } from '@stargazing/core/schemas';
import type { Sight } from '@stargazing/core/targets';
import { toMs } from '@stargazing/core/time';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from '@components/content/Text';
import { Button } from '@components/controls/Button';
import { Banner } from '@components/feedback/Banner';
import { CardTitle } from '@components/forecast/Explainer';
import { Card } from '@components/layout/Card';
import { Box } from '@components/primitives/Box';
import { useHourSights, useNightSights } from '@hooks/targets/useSights';
import { useAppNavigation } from '@navigation/routes';
import { spacing } from '@theme';
import type { SiteView } from '@utils/forecast/siteView';
import { SightRow } from './SightRow';

const CATALOGUE_FAILED = 'The list of targets did not load. Check your connection.';

/** What to look at in a night, at the person's level. */
export const SightsCard = memo(function SightsCardView(props: { view: SiteView; night: Night }) {
  const { view, night } = props;
  const navigation = useAppNavigation();
  const { list, bestNights, sky, hasFailed, retry } = useNightSights(view, night);
  const openTargets = () =>
    navigation.navigate('Targets', { locationId: view.site.id, night: night.date });

  return (
    <Card testID="sights">
      <Box style={styles.heading}>
        <Box style={styles.title}>
          <CardTitle title={list?.title ?? 'What to look at'} />
        </Box>
        <Button
          compact
          variant="plain"
          label="All targets"
          onPress={openTargets}
          style={styles.link}
        />
      </Box>
      {hasFailed && (
        <Banner
          kind="error"
          message={CATALOGUE_FAILED}
          action={{ label: 'Retry', onPress: retry }}
        />
      )}
      {/* By place, so that another night's list reuses the rows. */}
      {list?.sights.map((sight, place) => (
        <SightRow
          key={place}
          sight={sight}
          moon={sky.moon}
          bestNight={bestNights?.get(sight.targetId ?? '')}
        />
      ))}
      {list?.sights.length === 0 && <Text tone="soft">{list.whyEmpty}</Text>}
    </Card>
  );
});

/** What there is to see by eye in one hour. By day it is nothing, and draws nothing. */
export function HourSightsCard({ view, hour }: { view: SiteView; hour: Hour }) {
  const { list, sky } = useHourSights(view, hour);
  // The page is headed by the hour, so only a later time in it is news.
  const withoutTheHour = (sight: Sight) =>
    sight.time === toMs(hour.time) ? { ...sight, figure: null } : sight;
  return list?.sights.length ? (
    <Card testID="hour-sights">
      <CardTitle title={list.title} />
      {list.sights.map(sight => (
        <SightRow key={sight.title} sight={withoutTheHour(sight)} moon={sky.moon} />
      ))}
    </Card>
  ) : null;
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
  link: { margin: -spacing.md },
});
