import {
  Platform,
  Pressable,
  StyleSheet,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useLongPress } from '@hooks/common/useLongPress';
import { opacity } from '@theme';
import { shieldTappedSpot } from './DoubleTapShield';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
  /** At work on the last press, and so not to be pressed again. */
  busy?: boolean;
  /** Made for quick taps in a row, as a stepper is. Any other control takes a double tap as one. */
  repeatable?: boolean;
}

// In a browser the space bar presses a switch or a radio too. react-native-web knows only buttons.
function spaceBarProps({ role, onPress, disabled }: TouchableProps): object {
  const isChoice = role === 'switch' || role === 'radio' || role === 'checkbox';
  function onKeyDown(event: GestureResponderEvent & { key: string }) {
    if (event.key === ' ') {
      event.preventDefault();
      onPress?.(event);
    }
  }
  return Platform.OS === 'web' && isChoice && !disabled ? { onKeyDown } : {};
}

/** A button with no look of its own, which shows that it is pressed or disabled. */
export function Touchable({ style, busy, repeatable, ...given }: TouchableProps) {
  function onPress(event: GestureResponderEvent) {
    if (!repeatable) {
      shieldTappedSpot(event);
    }
    given.onPress?.(event);
  }
  const props = {
    ...given,
    onPress,
    ...useLongPress(given.onLongPress),
    'aria-busy': busy ?? given['aria-busy'],
    disabled: given.disabled || busy,
  };
  return (
    <Pressable
      role="button"
      {...props}
      {...spaceBarProps(props)}
      style={({ pressed }) => [style, pressed && styles.pressed, props.disabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: opacity.pressed, transform: [{ scale: 0.99 }] },
  disabled: { opacity: opacity.disabled },
});
