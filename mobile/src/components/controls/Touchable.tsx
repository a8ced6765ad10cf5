import { StyleSheet, type GestureResponderEvent } from 'react-native';
import { PressArea } from '@components/primitives/PressArea';
import type { PressAreaProps } from '@components/primitives/props';
import { opacity } from '@theme';
import { shieldTappedSpot } from './DoubleTapShield';

export interface TouchableProps extends PressAreaProps {
  /** At work on the last press, and so not to be pressed again. */
  busy?: boolean;
  /** Made for quick taps in a row, as a stepper is. Any other control takes a double tap as one. */
  repeatable?: boolean;
}

/** A button with no look of its own, which shows that it is pressed or disabled. */
export function Touchable({ style, busy, repeatable, ...props }: TouchableProps) {
  const disabled = props.disabled || busy;
  function onPress(event: GestureResponderEvent) {
    if (!repeatable) {
      shieldTappedSpot(event);
    }
    props.onPress?.(event);
  }
  return (
    <PressArea
      role="button"
      aria-busy={busy}
      {...props}
      disabled={disabled}
      onPress={onPress}
      style={[style, disabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({ disabled: { opacity: opacity.disabled } });
