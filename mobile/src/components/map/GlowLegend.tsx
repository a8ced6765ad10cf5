import { SKY_BANDS } from '@stargazing/core/darkness';
import { View } from 'react-native';
import { Text } from '@components/content/Text';
import { makeStyles, radii, spacing, tint, useTheme } from '@theme';
import { GLOW_LAYER_OPACITY } from './Glow';
import { GLOW_FROM_ZOOM } from './glowTiles';

export function GlowLegend({ zoom }: { zoom: number }) {
  const styles = useStyles();
  const { colors } = useTheme();
  if (zoom < GLOW_FROM_ZOOM) {
    return (
      <View style={styles.backing}>
        <Text variant="caption" tone="soft">
          Zoom in to see dark skies
        </Text>
      </View>
    );
  }
  return (
    <View
      accessible
      role="img"
      aria-label="The map is lighter where the sky is brighter, by our estimate"
      style={styles.backing}>
      <Text variant="caption" tone="soft">
        Dark sky
      </Text>
      <View style={styles.ramp}>
        {SKY_BANDS.map((_band, layers) => (
          <View
            key={layers}
            style={[
              styles.step,
              { backgroundColor: tint(colors.sun, 1 - (1 - GLOW_LAYER_OPACITY) ** layers) },
            ]}
          />
        ))}
      </View>
      <Text variant="caption" tone="soft">
        City
      </Text>
    </View>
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
