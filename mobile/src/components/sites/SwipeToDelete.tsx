import Trash from 'lucide-react-native/icons/trash';
import { useRef, type ReactNode } from 'react';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { haptics } from '@services/haptics';
import { makeStyles, radii, spacing, useTheme } from '@theme';
import { Icon } from '@components/content/Icon';
import { Text } from '@components/content/Text';

const ACTION_WIDTH = 96;

/** Slides in beside the card, since it would show through from underneath. */
function DeleteMark({ translation }: { translation: SharedValue<number> }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const follow = useAnimatedStyle(() => ({
    transform: [{ translateX: translation.value + ACTION_WIDTH + spacing.sm }],
  }));
  return (
    <Animated.View aria-hidden style={[styles.mark, follow]}>
      <Icon icon={Trash} color={colors.poor} />
      <Text variant="captionStrong" tone="poor">
        Delete
      </Text>
    </Animated.View>
  );
}

const renderMark = (_progress: unknown, translation: SharedValue<number>) => (
  <DeleteMark translation={translation} />
);

interface SwipeToDeleteProps {
  onDelete: () => void;
  /** Wrap press handlers in `unlessSwiping`: with a mouse, a swipe also ends in a press. */
  children: (unlessSwiping: (handler: () => void) => () => void) => ReactNode;
}

export function SwipeToDelete({ onDelete, children }: SwipeToDeleteProps) {
  const row = useRef<SwipeableMethods>(null);
  const isSwiping = useRef(false);
  return (
    <Swipeable
      ref={row}
      overshootRight={false}
      rightThreshold={ACTION_WIDTH * 0.7}
      renderRightActions={renderMark}
      onSwipeableOpenStartDrag={() => (isSwiping.current = true)}
      onSwipeableClose={() => (isSwiping.current = false)}
      onSwipeableWillOpen={() => {
        haptics.warning();
        onDelete();
      }}
      onSwipeableOpen={() => row.current?.close()}>
      {children(handler => () => {
        if (!isSwiping.current) {
          handler();
        }
      })}
    </Swipeable>
  );
}

const useStyles = makeStyles(({ statusTint }) => ({
  mark: {
    width: ACTION_WIDTH,
    marginLeft: spacing.sm,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderRadius: radii.card,
    backgroundColor: statusTint('poor'),
  },
}));
