import { Box } from '@components/primitives/Box';
import { makeStyles, radii, touch } from '@theme';
import type { ToggleProps } from './Toggle';
import { Touchable } from './Touchable';

// react-native-web's Switch is 20 pt high, too small for a thumb.
export function Toggle({ label, value, onChange, disabled }: ToggleProps) {
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={styles.target}>
      <Box style={[styles.track, value && styles.on]}>
        <Box style={styles.thumb} />
      </Box>
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  target: { minHeight: touch.target, justifyContent: 'center' },
  track: { width: 50, padding: 3, borderRadius: radii.pill, backgroundColor: colors.raised },
  on: { alignItems: 'flex-end', backgroundColor: colors.accent },
  thumb: { width: 24, height: 24, borderRadius: radii.pill, backgroundColor: colors.textStrong },
}));
