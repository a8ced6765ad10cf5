import { SKY_BANDS } from '@stargazing/core/darkness';
import { Text } from '@components/content/Text';
import { Box } from '@components/primitives/Box';
import { makeStyles, radii, spacing, tint, useTheme } from '@theme';
import { GLOW_LAYER_OPACITY } from './Glow';
import { GLOW_FROM_ZOOM } from './glowTiles';

export function GlowLegend({ zoom }: { zoom: number }) {
  const styles = useStyles();
  const { colors } = useTheme();
  if (zoom < GLOW_FROM_ZOOM) {
    return (
      <Box style={styles.backing}>
        <Text variant="caption" tone="soft">
          Zoom in to see dark skies
        </Text>
      </Box>
    );
  }
  return (
    <Box
      accessible
      role="img"
      aria-label="The map is lighter where the sky is brighter, by our estimate"
      style={styles.backing}>
      <Text variant="caption" tone="soft">
        Dark sky
      </Text>
      <Box style={styles.ramp}>
        {SKY_BANDS.map((_band, layers) => (
          <Box
            key={layers}
            style={[
              styles.step,
              { backgroundColor: tint(colors.sun, 1 - (1 - GLOW_LAYER_OPACITY) ** layers) },
            ]}
          />
        ))}
      </Box>
      <Text variant="caption" tone="soft">
        City
      </Text>
    </Box>
  );
}

const useStyles = makeStyles(({ colors, mapColors }) => ({
  backing: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    padding: spacing.xs,
    borderRadius: radii.bar,
    backgroundColor: colors.scrim,
  },
  ramp: { flexDirection: 'row', backgroundColor: mapColors.land },
  step: { width: 12, height: 10 },
}));
