import { useRef } from 'react';
import { useWindowDimensions, type View } from 'react-native';

/**
 * Calls back when the view that has `ref` rises above the window's lowest `hiddenHeight`, without
 * being scrolled there. Give `onResize` to its `Screen`.
 */
export function useComingIntoView(hiddenHeight: number, onInView: () => void) {
  const { height } = useWindowDimensions();
  const ref = useRef<View>(null);
  function onResize() {
    ref.current?.measureInWindow((_x, top, width) => {
      // A screen that another has covered measures nothing.
      if (width > 0 && top < height - hiddenHeight) {
        onInView();
      }
    });
  }
  return { ref, onResize };
}
