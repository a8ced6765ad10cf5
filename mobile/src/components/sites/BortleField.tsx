import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { makeStyles, radii, spacing, touch } from '@theme';
import { buttonName } from '@utils/buttonName';
import { bortleChoiceOf } from '@utils/sites/bortle';
import { Icon } from '@components/content/Icon';
import { Text } from '@components/content/Text';
import { Touchable } from '@components/controls/Touchable';
import { BortleDialog, BortleWords } from '@components/darkness/BortleDialog';
import { Box } from '@components/primitives/Box';

interface BortleFieldProps {
  value: number | null | undefined;
  onChange: (value: number | null) => void;
}

export function BortleField({ value = null, onChange }: BortleFieldProps) {
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  const chosen = bortleChoiceOf(value);
  return (
    <Box style={styles.field}>
      <Text variant="label" tone="soft" aria-hidden>
        Bortle class
      </Text>
      <Touchable
        aria-label={buttonName([chosen.title, chosen.sign], `Bortle class: ${chosen.title}`)}
        onPress={() => {
          Keyboard.dismiss();
          setIsOpen(true);
        }}
        style={styles.box}>
        <BortleWords choice={chosen} />
        <Icon icon={ChevronDown} />
      </Touchable>
      <Text variant="caption" tone="soft">
        How dark the sky is, from 1 (wilderness) to 9 (city centre). It decides what you can expect
        to see, and does not change the score.
      </Text>
      <BortleDialog
        visible={isOpen}
        value={value}
        onChoose={bortle => {
          onChange(bortle);
          setIsOpen(false);
        }}
        onClose={() => setIsOpen(false)}
      />
    </Box>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  field: { gap: 6 },
  box: {
    minHeight: touch.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
    borderColor: colors.control,
    borderWidth: 1,
  },
}));
