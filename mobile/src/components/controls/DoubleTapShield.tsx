import { useEffect } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { create } from 'zustand';
import { touch } from '@theme';

const DOUBLE_TAP_MS = 350;
const REACH = touch.target / 2;

const useLastTap = create<{ x: number; y: number } | null>(() => null);

/** Covers the spot that was just tapped. A press by keyboard has no spot. */
export function shieldTappedSpot(event: GestureResponderEvent | undefined): void {
  const { pageX: x, pageY: y } = event?.nativeEvent ?? {};
  if (x && y) {
    useLastTap.setState({ x, y }, true);
  }
}

/**
 * Takes the second tap of a double tap, which would act on whatever the first one has put under the
 * finger. Each window needs one, as its last child: the app, and every dialog.
 */
export function DoubleTapShield() {
  const tap = useLastTap();

  // Counted from the drawing, as a slow phone handles the second tap only after it.
  useEffect(() => {
    const timer = tap && setTimeout(() => useLastTap.setState(null, true), DOUBLE_TAP_MS);
    return () => clearTimeout(timer ?? undefined);
  }, [tap]);

  return tap && <View collapsable={false} style={[styles.shield, { left: tap.x, top: tap.y }]} />;
}

const styles = StyleSheet.create({
  shield: { position: 'absolute', width: 2 * REACH, height: 2 * REACH, margin: -REACH },
});
