import { useEffect, useState } from 'react';
import { Animated, Platform } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { layout, makeStyles, radii, spacing } from '@theme';
import { Card } from '@components/layout/Card';
import { Box } from '@components/primitives/Box';

const PULSE_MS = 3000;

interface SkeletonProps {
  cards?: number;
  lines?: number;
  label?: string;
}

/** The outline of cards that are still loading. */
export function Skeleton({ cards = 3, lines = 3, label = 'Loading' }: SkeletonProps) {
  const styles = useStyles();
  const [opacity] = useState(() => new Animated.Value(1));
  const still = useReducedMotion();

  useEffect(() => {
    if (still) {
      return;
    }
    const fadeTo = (toValue: number) =>
      Animated.timing(opacity, {
        toValue,
        duration: PULSE_MS / 2,
        isInteraction: false,
        useNativeDriver: Platform.OS !== 'web',
      });
    const pulse = Animated.loop(Animated.sequence([fadeTo(0.7), fadeTo(1)]));
    pulse.start();
    return () => pulse.stop();
  }, [opacity, still]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={label}
      style={[styles.list, { opacity }]}>
      {Array.from({ length: cards }, (_card, card) => (
        <Card key={card}>
          {Array.from({ length: lines }, (_line, line) => (
            <Box
              key={line}
              style={[styles.bar, line === lines - 1 && styles.last, line === 0 && styles.first]}
            />
          ))}
        </Card>
      ))}
    </Animated.View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  list: { gap: layout.cardGap },
  bar: { height: spacing.lg, borderRadius: radii.bar, backgroundColor: colors.muted },
  first: { width: '45%' },
  last: { width: '80%' },
}));
