import { KM_PER_MILE } from '@stargazing/core/format';
import { Text } from '@components/content/Text';
import { Box } from '@components/primitives/Box';
import { useFormatter } from '@hooks/settings/useFormatter';
import { useProfile } from '@hooks/account/useProfile';
import { makeStyles, radii, spacing } from '@theme';
import { kmPerPoint, roundNumberBelow, type Viewport } from './viewport';

const MAX_LENGTH = 96;

export function ScaleBar({ view }: { view: Viewport }) {
  const styles = useStyles();
  const format = useFormatter();
  const kmPerUnit = useProfile().units === 'metric' ? 1 : KM_PER_MILE;
  const longestKm = MAX_LENGTH * kmPerPoint(view);
  const km = roundNumberBelow(longestKm / kmPerUnit) * kmPerUnit;
  return (
    <Box style={styles.backing}>
      <Text testID="map-scale" variant="captionStrong" tone="soft">
        {format.distance(km)}
      </Text>
      <Box style={[styles.bar, { width: km / kmPerPoint(view) }]} />
    </Box>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  backing: {
    alignSelf: 'flex-start',
    padding: spacing.xs,
    borderRadius: radii.bar,
    backgroundColor: colors.veil,
  },
  bar: { height: 5, borderColor: colors.textSoft, borderWidth: 1.5, borderTopWidth: 0 },
}));
