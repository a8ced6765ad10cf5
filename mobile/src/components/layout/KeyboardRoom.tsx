import { useRef, useState, type ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';

/** Keeps its children above the keyboard, wherever on the screen it starts. */
export function KeyboardRoom({ children }: { children: ReactNode }) {
  const frame = useRef<View>(null);
  const [distanceFromTop, setDistanceFromTop] = useState(0);
  const measure = () => frame.current?.measureInWindow((_x, y) => setDistanceFromTop(y));
  return (
    <View ref={frame} onLayout={measure} style={styles.fill}>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={distanceFromTop}
        style={styles.fill}>
        {children}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
