import { Platform, StyleSheet } from 'react-native';
import { Box } from '@components/primitives/Box';
import { useRedLight } from '@hooks/settings/useRedLight';
import { redLightPalette } from '@theme';

const FIRST_ANDROID_THAT_BLENDS = 29;

/** An older Android would draw the veil as a solid sheet. */
export const canVeil = (): boolean =>
  Platform.OS !== 'android' || Platform.Version >= FIRST_ANDROID_THAT_BLENDS;

/**
 * Takes the green and blue out of what the theme cannot colour: emoji, pictures, the system's map
 * and controls. It goes last in a parent with a solid background, since over nothing it is red.
 */
export function RedVeil() {
  return useRedLight() && canVeil() ? (
    <Box aria-hidden testID="red-veil" style={styles.veil} />
  ) : null;
}

const styles = StyleSheet.create({
  veil: {
    position: 'absolute',
    inset: 0,
    pointerEvents: 'none',
    backgroundColor: redLightPalette.highlight,
    mixBlendMode: 'multiply',
  },
});
