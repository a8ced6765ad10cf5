import { skyBandOf } from '@stargazing/core/darkness';
import { STARGAZING_KINDS } from '@stargazing/core/places';
import type { DarkerPlace } from '@stargazing/core/skyglow';
import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet } from 'react-native';
import { Text } from '@components/content/Text';
import { Button } from '@components/controls/Button';
import { Banner } from '@components/feedback/Banner';
import { Card } from '@components/layout/Card';
import { Box } from '@components/primitives/Box';
import { usePlaceAsSite } from '@hooks/darkness/usePlaceAsSite';
import { useFormatter } from '@hooks/settings/useFormatter';
import { spacing } from '@theme';
import { BandMeter } from './BandMeter';

export function DarkerPlaceCard({ place, sqm, distanceKm, bearing }: DarkerPlace) {
  const format = useFormatter();
  const { add, isAdding, error, open } = usePlaceAsSite(place);
  const band = skyBandOf(sqm);
  return (
    <Card testID="darker-place" style={styles.card}>
      <Box style={styles.row}>
        <BandMeter band={band} />
        <Box accessible style={styles.words}>
          <Text variant="heading" tone="strong">
            {place.name}
          </Text>
          <Text tone="soft">
            {band.name} · {format.distance(distanceKm)} {format.compassWord(bearing)}
          </Text>
          <Text variant="caption" tone={place.kind ? 'accent' : 'faint'}>
            {place.kind ? STARGAZING_KINDS[place.kind] : place.area}
          </Text>
        </Box>
        {open ? (
          <Button
            label="Open"
            aria-label={`Open ${place.name}, one of your sites`}
            icon={Check}
            variant="plain"
            compact
            onPress={open}
          />
        ) : (
          <Button
            label="Add"
            aria-label={`Add ${place.name}`}
            icon={Plus}
            variant="secondary"
            compact
            busy={isAdding}
            onPress={add}
          />
        )}
      </Box>
      {error && <Banner kind="error" title="Not added" message={error} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.md, paddingRight: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  words: { flex: 1, gap: 2 },
});
