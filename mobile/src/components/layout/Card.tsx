import { usePreferences } from '@store/preferences';
import { makeStyles, radii, spacing } from '@theme';
import { Touchable } from '@components/controls/Touchable';
import { Box } from '@components/primitives/Box';
import type { BoxProps } from '@components/primitives/props';

export interface CardProps extends BoxProps {
  /** Makes the whole card one button, which must then hold no other. */
  onPress?: () => void;
  onLongPress?: () => void;
  /** No padding or gap: for rows that run from edge to edge. */
  flush?: boolean;
}

export function Card({ onPress, onLongPress, flush = false, style, ...props }: CardProps) {
  const styles = useStyles();
  const solid = usePreferences(preferences => preferences.darkMode);
  const look = [styles.card, solid && styles.solid, flush ? styles.flush : styles.padded, style];
  return onPress ? (
    <Touchable {...props} onPress={onPress} onLongPress={onLongPress} style={look} />
  ) : (
    <Box {...props} style={look} />
  );
}

const useStyles = makeStyles(({ colors }) => ({
  card: {
    backgroundColor: colors.card,
    borderColor: colors.edge,
    borderWidth: 1,
    borderRadius: radii.card,
  },
  solid: { backgroundColor: colors.surface },
  padded: { padding: spacing.lg, gap: spacing.md },
  flush: { overflow: 'hidden' },
}));
