import { describeEntry, type Prospect } from '@stargazing/core/targets';
import Star from 'lucide-react-native/icons/star';
import { memo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from '@components/content/Text';
import { Touchable } from '@components/controls/Touchable';
import { Card } from '@components/layout/Card';
import { Box } from '@components/primitives/Box';
import type { PlannedNight } from '@hooks/targets/useTargetsScreen';
import { spacing, touch, useTheme } from '@theme';
import { TargetSymbol } from './TargetSymbol';

interface TargetRowProps {
  prospect: Prospect;
  planned: PlannedNight;
  isStarred: boolean;
  onStar: (id: string, isStarred: boolean) => void;
}

export const TargetRow = memo(function TargetRowView(props: TargetRowProps) {
  const { prospect, planned, isStarred, onStar } = props;
  const { target, hours, peak } = prospect;
  const { wordingContext, absenceOf } = planned;
  const { colors } = useTheme();
  const [isOpen, setOpen] = useState(false);
  const { title, kind, status, facts } = describeEntry(
    prospect,
    absenceOf(prospect),
    wordingContext
  );
  const degrees = Math.round(peak.altitude) || 0;
  const shownFacts = isOpen ? facts() : [];

  return (
    <Card flush style={styles.card}>
      <Touchable
        aria-label={[`${title}, at most ${degrees} degrees high`, kind, status, ...shownFacts].join(
          '. '
        )}
        aria-expanded={isOpen}
        onPress={() => setOpen(!isOpen)}
        style={styles.button}>
        <TargetSymbol kind={target.kind} moon={wordingContext.conditions.sky.moon} />
        <Box style={styles.words}>
          <Box style={styles.heading}>
            <Text variant="bodyStrong" tone="strong" style={styles.words}>
              {title}
            </Text>
            <Text variant="figure" tone={hours > 0 ? 'strong' : 'faint'}>
              {degrees > 0 ? wordingContext.format.angle(degrees) : ''}
            </Text>
          </Box>
          <Text variant="caption" tone="faint">
            {kind}
          </Text>
          <Text tone={hours > 0 ? 'normal' : 'faint'}>{status}</Text>
          {shownFacts.map(fact => (
            <Text key={fact} tone="soft" style={styles.fact}>
              {fact}
            </Text>
          ))}
        </Box>
      </Touchable>
      <Touchable
        role="checkbox"
        aria-label={`Star ${target.name}`}
        aria-checked={isStarred}
        onPress={() => onStar(target.id, !isStarred)}
        style={styles.star}>
        <Star
          aria-hidden
          size={20}
          color={isStarred ? colors.fair : colors.textFaint}
          fill={isStarred ? colors.fair : 'none'}
        />
      </Touchable>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'flex-start' },
  button: { flex: 1, flexDirection: 'row', gap: spacing.md, padding: spacing.md, paddingRight: 0 },
  words: { flex: 1 },
  heading: { flexDirection: 'row', gap: spacing.sm },
  fact: { marginTop: spacing.xs },
  star: {
    width: touch.button,
    height: touch.target,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
