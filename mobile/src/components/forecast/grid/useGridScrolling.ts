import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import {
  Animated,
  Platform,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
  type ScrollView,
} from 'react-native';
import { ROW_HEIGHT } from './geometry';
import type { useGridLayout } from './useGridLayout';

/** Opens the rows at dusk, keeps the chosen night in view, and makes the time labels follow. */
export function useGridScrolling(grid: ReturnType<typeof useGridLayout>, chosenDate: string) {
  const { scrollX, openingY, viewportHeight } = grid;
  const across = useRef<ScrollView>(null);
  const down = useRef<ScrollView>(null);
  const hasOpened = useRef(false);
  const lastY = useRef(openingY);
  const [scrolledDown] = useState(() => new Animated.Value(0));

  const showChosen = () => across.current?.scrollTo({ x: scrollX, animated: false });
  useEffect(showChosen, [scrollX, chosenDate]);

  return {
    across,
    down,
    labelsFollow: useMemo(
      () => ({ transform: [{ translateY: Animated.multiply(scrolledDown, -1) }] }),
      [scrolledDown]
    ),
    onScroll: useMemo(
      () =>
        Animated.event([{ nativeEvent: { contentOffset: { y: scrolledDown } } }], {
          useNativeDriver: Platform.OS !== 'web',
          listener: ({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) =>
            void (lastY.current = nativeEvent.contentOffset.y),
        }),
      [scrolledDown]
    ),
    isRowInView: useCallback(
      (row: number) =>
        (row + 1) * ROW_HEIGHT > lastY.current && row * ROW_HEIGHT < lastY.current + viewportHeight,
      [viewportHeight]
    ),
    openAtDusk() {
      if (!hasOpened.current) {
        hasOpened.current = true;
        down.current?.scrollTo({ y: openingY, animated: false });
        showChosen();
      }
    },
  };
}
