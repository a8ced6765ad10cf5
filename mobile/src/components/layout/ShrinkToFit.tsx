import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

// Any smaller, and a picture's words cannot be read.
const SMALLEST_SCALE = 0.45;

interface ShrinkToFitProps {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** Draws a picture in the height that is left over, smaller if it must be, or not at all. */
export function ShrinkToFit({ children, style }: ShrinkToFitProps) {
  const [room, setRoom] = useState(0);
  const [height, setHeight] = useState(0);
  const scale = height > room ? room / height : 1;
  return (
    <View
      aria-hidden
      onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout.height)}
      style={[styles.frame, style]}>
      <View
        onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
        style={[
          styles.picture,
          { top: (room - height) / 2, transform: [{ scale }] },
          (height === 0 || scale < SMALLEST_SCALE) && styles.unseen,
        ]}>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden' },
  picture: { position: 'absolute', left: 0, right: 0 },
  unseen: { opacity: 0 },
});
