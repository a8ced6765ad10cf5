import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

// In a browser the library gives the window's insets to every provider, wherever it sits.
export function RemainingInsets({ children }: { children: ReactNode }) {
  const outer = useSafeAreaInsets();
  const [heightAbove, setHeightAbove] = useState(0);
  const insets = useMemo(
    () => ({ ...outer, top: Math.max(0, outer.top - heightAbove) }),
    [outer, heightAbove]
  );
  return (
    <View onLayout={({ nativeEvent }) => setHeightAbove(nativeEvent.layout.y)} style={styles.fill}>
      <SafeAreaInsetsContext value={insets}>{children}</SafeAreaInsetsContext>
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
