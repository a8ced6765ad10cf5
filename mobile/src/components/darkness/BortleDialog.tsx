import Check from 'lucide-react-native/icons/check';
import { ActivityIndicator } from 'react-native';
import { haptics } from '@services/haptics';
import { makeStyles, radii, spacing, touch, useTheme } from '@theme';
import { BORTLE_CHOICES, type BortleChoice } from '@utils/sites/bortle';
import { Banner } from '@components/feedback/Banner';
import { Dialog } from '@components/feedback/Dialog';
import { Icon } from '@components/content/Icon';
import { Text } from '@components/content/Text';
import { Touchable } from '@components/controls/Touchable';
import { Box } from '@components/primitives/Box';

export function BortleWords({ choice }: { choice: BortleChoice }) {
  const styles = useStyles();
  return (
    <Box style={styles.words}>
      <Text variant="large" tone="strong">
        {choice.title}
      </Text>
      <Text variant="caption" tone="soft">
        {choice.sign}
      </Text>
    </Box>
  );
}

interface BortleDialogProps {
  visible: boolean;
  value: number | null;
  /** A choice that is being saved, or that could not be. */
  attempt?: { value: number | null; error: string | null };
  onChoose: (value: number | null) => void;
  onClose: () => void;
}

export function BortleDialog({ visible, value, attempt, onChoose, onClose }: BortleDialogProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const isSaving = attempt?.error === null;
  return (
    <Dialog
      visible={visible}
      title="How dark is it there?"
      message="Think of a clear night with no Moon."
      onClose={onClose}>
      <Box role="radiogroup" aria-label="Bortle class" style={styles.choices}>
        {BORTLE_CHOICES.map(choice => {
          const isChosen = choice.value === value;
          const isAttempted = choice.value === attempt?.value;
          return (
            <Box key={choice.title}>
              <Touchable
                role="radio"
                aria-checked={isChosen}
                busy={isSaving}
                onPress={() => {
                  haptics.select();
                  onChoose(choice.value);
                }}
                style={[styles.row, isChosen && styles.chosen]}>
                <BortleWords choice={choice} />
                {isChosen && <Icon icon={Check} color={colors.accentText} />}
                {isAttempted && isSaving && (
                  <ActivityIndicator aria-hidden color={colors.accentText} />
                )}
              </Touchable>
              {/* Beside the choice, since the foot of this long list may be out of view. */}
              {isAttempted && attempt?.error ? (
                <Banner kind="error" title="Not saved" message={attempt.error} />
              ) : null}
            </Box>
          );
        })}
      </Box>
    </Dialog>
  );
}

const useStyles = makeStyles(({ statusTint }) => ({
  row: {
    minHeight: touch.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
  },
  words: { flex: 1, gap: 2 },
  choices: { marginHorizontal: -spacing.md },
  chosen: { backgroundColor: statusTint('accent') },
}));
