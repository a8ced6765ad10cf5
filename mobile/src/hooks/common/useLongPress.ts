import { useRef } from 'react';
import { Platform, type GestureResponderEvent, type PressableProps } from 'react-native';

/**
 * Props for a long press. A browser follows it with a click where the finger lifts, which would
 * land on whatever the long press has opened.
 */
export function useLongPress(onLongPress: PressableProps['onLongPress']) {
  const isHeld = useRef(false);
  if (!onLongPress || Platform.OS !== 'web') {
    return { onLongPress };
  }
  return {
    onTouchStart: () => (isHeld.current = false),
    onLongPress(event: GestureResponderEvent) {
      isHeld.current = true;
      onLongPress(event);
    },
    onTouchEnd: (event: GestureResponderEvent) => isHeld.current && event.preventDefault(),
  };
}
