import { describeSiteSky, siteSkyBand } from '@stargazing/core/darkness';
import type { Location } from '@stargazing/core/schemas';
import { StyleSheet } from 'react-native';
import { Text } from '@components/content/Text';
import { Touchable } from '@components/controls/Touchable';
import { Box } from '@components/primitives/Box';
import { useSkyCorrection } from '@hooks/darkness/useSkyCorrection';
import { spacing, touch } from '@theme';
import { BandMeter } from './BandMeter';
import { BortleDialog } from './BortleDialog';

/** How dark a site is, in words. A tap lets the person correct it. */
export function SiteSkyRow({ site }: { site: Location }) {
  const { open, dialog } = useSkyCorrection(site);
  const band = siteSkyBand(site);
  return (
    <>
      <Touchable onPress={open} style={styles.row}>
        <BandMeter band={band} />
        <Box style={styles.words}>
          <Box style={styles.title}>
            <Text variant="heading" tone="strong" style={styles.name}>
              {describeSiteSky(site) ?? 'Darkness not known yet'}
            </Text>
            <Text variant="bodyStrong" tone="link">
              Change
            </Text>
          </Box>
          {band && (
            <Text variant="caption" tone="faint">
              {band.sign}
            </Text>
          )}
        </Box>
      </Touchable>
      <BortleDialog {...dialog} />
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: touch.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  words: { flex: 1, gap: 2 },
  title: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm },
  name: { flex: 1 },
});
