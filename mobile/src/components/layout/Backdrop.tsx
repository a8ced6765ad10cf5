import { Image } from 'expo-image';
import { memo } from 'react';
import { Platform } from 'react-native';
import { Box } from '@components/primitives/Box';
import { usePreferences } from '@store/preferences';
import { makeStyles } from '@theme';

const skies = {
  'milky-way': require('../../../assets/backgrounds/milky-way.jpg'),
  ridge: require('../../../assets/backgrounds/ridge.jpg'),
  trails: require('../../../assets/backgrounds/trails.jpg'),
};

export type Sky = keyof typeof skies;

/** The app's only background image. Dark mode and red light render none. */
export const Backdrop = memo(function BackdropView({ sky }: { sky: Sky }) {
  const styles = useStyles();
  const isPlain = usePreferences(({ darkMode, redLight }) => darkMode || redLight);
  if (isPlain) {
    return null;
  }
  return (
    <Box aria-hidden testID="background-image" style={styles.backdrop}>
      <Image
        source={skies[sky]}
        accessibilityLabel=""
        contentFit="cover"
        loading="eager"
        // A browser draws a placeholder with the first frame, and the source only after it.
        placeholder={Platform.OS === 'web' ? skies[sky] : null}
        placeholderContentFit="cover"
        style={styles.backdrop}
      />
      <Box style={[styles.backdrop, styles.veil]} />
    </Box>
  );
});

const useStyles = makeStyles(({ colors }) => ({
  backdrop: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  veil: { backgroundColor: colors.veil },
}));
