import { useCallback, useRef, useState } from 'react';
import { useWindowDimensions, type View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { touch } from '@theme';

// A window this tall shows more than a phone's first screenful.
const TALL_WINDOW = 1000;

// The tab bar, and a sliver above it that may stay empty.
const BOTTOM_ALLOWANCE = touch.row + 16;

/**
 * Leaves the lower part of a page undrawn until it can be seen, as most visits end on the first
 * screenful. Give `scrollEvents` to the page's `Screen`, and show `UndrawnPart` until `isDrawn`.
 */
export function useOutOfView() {
  const { height } = useWindowDimensions();
  const { bottom } = useSafeAreaInsets();
  const [isDrawn, setIsDrawn] = useState(height >= TALL_WINDOW);
  const ref = useRef<View>(null);
  const draw = useCallback(() => setIsDrawn(true), []);

  function drawIfInView() {
    ref.current?.measureInWindow((_x, top, width) => {
      // A screen that another has covered measures nothing.
      if (width > 0 && top < height - bottom - BOTTOM_ALLOWANCE) {
        draw();
      }
    });
  }

  return {
    isDrawn,
    draw,
    // The part also comes into view when what lies above it shrinks.
    scrollEvents: { onScroll: draw, onContentSizeChange: drawIfInView },
    standIn: { ref, style: { height } },
  };
}
