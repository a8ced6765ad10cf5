import { SKY_BANDS, type SkyBand } from '@stargazing/core/darkness';
import { View } from 'react-native';
import { makeStyles } from '@theme';

const HEIGHTS = [6, 9, 12, 15, 18];

/** One bar for a city sky, and all five for a dark one. The words beside it say the same. */
export function BandMeter({ band }: { band: SkyBand | null }) {
  const styles = useStyles();
  const rank = band ? SKY_BANDS.indexOf(band) : -1;
  return (
    <View aria-hidden style={styles.meter}>
      {HEIGHTS.map((height, at) => (
        <View key={height} style={[styles.bar, at <= rank && styles.lit, { height }]} />
      ))}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  meter: { flexDirection: 'row', alignItems: 'flex-end', gap: 2 },
  bar: { width: 3, borderRadius: 1, backgroundColor: colors.raised },
  lit: { backgroundColor: colors.accentText },
}));
