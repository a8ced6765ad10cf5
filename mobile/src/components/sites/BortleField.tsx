import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { Keyboard, View } from 'react-native';
import { haptics } from '@services/haptics';
import { makeStyles, radii, spacing, touch, useTheme } from '@theme';
import { buttonName } from '@utils/buttonName';
import { BORTLE_CLASSES } from '@utils/sites/bortle';
import { Dialog } from '@components/feedback/Dialog';
import { Icon } from '@components/content/Icon';
import { Text } from '@components/content/Text';
import { Touchable } from '@components/controls/Touchable';

const UNKNOWN = { value: null, name: 'Not sure', sign: 'Optional. You can set it after a visit.' };
const CHOICES = [UNKNOWN, ...BORTLE_CLASSES];

type Choice = (typeof CHOICES)[number];

const titleOf = ({ value, name }: Choice) => (value === null ? name : `${value} · ${name}`);

function Words({ choice }: { choice: Choice }) {
  const styles = useStyles();
  return (
    <View style={styles.words}>
      <Text variant="large" tone="strong">
        {titleOf(choice)}
      </Text>
      <Text variant="caption" tone="soft">
        {choice.sign}
      </Text>
    </View>
  );
}

interface BortleFieldProps {
  value: number | null | undefined;
  onChange: (value: number | null) => void;
}

export function BortleField({ value, onChange }: BortleFieldProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const [isOpen, setIsOpen] = useState(false);
  const chosen = CHOICES.find(choice => choice.value === value) ?? UNKNOWN;
  return (
    <View style={styles.field}>
      <Text variant="label" tone="soft" aria-hidden>
        Bortle class
      </Text>
      <Touchable
        aria-label={buttonName([titleOf(chosen), chosen.sign], `Bortle class: ${titleOf(chosen)}`)}
        onPress={() => {
          Keyboard.dismiss();
          setIsOpen(true);
        }}
        style={[styles.row, styles.box]}>
        <Words choice={chosen} />
        <Icon icon={ChevronDown} />
      </Touchable>
      <Text variant="caption" tone="soft">
        How dark the sky is, from 1 (wilderness) to 9 (city centre). It tells us how faint a star
        you can expect, and does not change the score.
      </Text>
      <Dialog
        visible={isOpen}
        title="How dark is it there?"
        message="Think of a clear night with no Moon."
        onClose={() => setIsOpen(false)}>
        <View role="radiogroup" aria-label="Bortle class" style={styles.choices}>
          {CHOICES.map(choice => (
            <Touchable
              key={choice.name}
              role="radio"
              aria-checked={choice === chosen}
              onPress={() => {
                haptics.select();
                onChange(choice.value);
                setIsOpen(false);
              }}
              style={[styles.row, choice === chosen && styles.chosen]}>
              <Words choice={choice} />
              {choice === chosen && <Icon icon={Check} color={colors.accentText} />}
            </Touchable>
          ))}
        </View>
      </Dialog>
    </View>
  );
}

const useStyles = makeStyles(({ colors, statusTint }) => ({
  field: { gap: 6 },
  row: {
    minHeight: touch.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
  },
  box: { backgroundColor: colors.surface, borderColor: colors.control, borderWidth: 1 },
  words: { flex: 1, gap: 2 },
  choices: { marginHorizontal: -spacing.md },
  chosen: { backgroundColor: statusTint('accent') },
}));
