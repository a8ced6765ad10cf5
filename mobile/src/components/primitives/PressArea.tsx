import { Pressable, StyleSheet } from 'react-native';
import { opacity } from '@theme';
import type { PressAreaProps } from './props';

/** Takes a press, and shows it. */
export function PressArea({ style, ...props }: PressAreaProps) {
  return <Pressable {...props} style={({ pressed }) => [style, pressed && styles.pressed]} />;
}

const styles = StyleSheet.create({
  pressed: { opacity: opacity.pressed, transform: [{ scale: 0.99 }] },
});
