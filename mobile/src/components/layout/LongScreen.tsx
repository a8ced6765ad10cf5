import { createContext, startTransition, use, useState, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '@components/controls/Button';
import { useComingIntoView } from '@hooks/common/useComingIntoView';
import { touch } from '@theme';
import { Screen, type ScreenProps } from './Screen';

// A window this tall shows more than a phone's first screenful.
const TALL_WINDOW = 1000;

// The tab bar, and a sliver above it that may stay empty.
const BOTTOM_ALLOWANCE = touch.row + 16;

const IsLowerPartDrawnContext = createContext(true);

/** For the foot of a card that starts on the first screenful: it is drawn with the lower part. */
export function WithLowerPart({ children }: { children: ReactNode }) {
  return use(IsLowerPartDrawnContext) && children;
}

/** Leaves `lowerPart` undrawn until it can be seen, as most visits end on the first screenful. */
export function LongScreen({
  children,
  lowerPart,
  ...props
}: ScreenProps & { lowerPart: ReactNode }) {
  const { height } = useWindowDimensions();
  const { bottom } = useSafeAreaInsets();
  const [isDrawn, setIsDrawn] = useState(height >= TALL_WINDOW);
  const draw = () => startTransition(() => setIsDrawn(true));
  // The part also comes into view when what lies above it shrinks, or a banner goes.
  const { ref, onResize } = useComingIntoView(bottom + BOTTOM_ALLOWANCE, draw);

  return (
    <IsLowerPartDrawnContext value={isDrawn}>
      <Screen {...props} {...(!isDrawn && { onScroll: draw, onResize })}>
        {children}
        {isDrawn ? (
          lowerPart
        ) : (
          <View ref={ref} style={{ height }}>
            {/* For those who read without scrolling. */}
            <Button compact variant="plain" label="Show more" onPress={draw} />
          </View>
        )}
      </Screen>
    </IsLowerPartDrawnContext>
  );
}
