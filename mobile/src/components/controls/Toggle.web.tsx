import { View } from 'react-native';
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
      <View style={[styles.track, value && styles.on]}>
        <View style={styles.thumb} />
      </View>
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  target: { minHeight: touch.target, justifyContent: 'center' },
  track: { width: 50, padding: 3, borderRadius: radii.pill, backgroundColor: colors.raised },
  on: { alignItems: 'flex-end', backgroundColor: colors.accent },
  thumb: { width: 24, height: 24, borderRadius: radii.pill, backgroundColor: colors.textStrong },
}));
