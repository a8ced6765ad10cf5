import { memo } from 'react';
import { Box } from '@components/primitives/Box';
import { usePreferences } from '@store/preferences';
import { makeStyles } from '@theme';
import { SkyPicture } from './SkyPicture';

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
      <SkyPicture source={skies[sky]} />
      <Box style={[styles.backdrop, styles.veil]} />
    </Box>
  );
});

const useStyles = makeStyles(({ colors }) => ({
  backdrop: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  veil: { backgroundColor: colors.veil },
}));
