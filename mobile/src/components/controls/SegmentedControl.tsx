import { type StyleProp, type ViewStyle } from 'react-native';
import { haptics } from '@services/haptics';
import { makeStyles, radii, spacing, touch } from '@theme';
import { Text } from '@components/content/Text';
import { Box } from '@components/primitives/Box';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value> {
  /** What a screen reader calls the group. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  disabled,
  style,
}: SegmentedControlProps<Value>) {
  const styles = useStyles();
  return (
    <Box role="radiogroup" aria-label={label} style={[styles.track, style]}>
      {options.map(option => {
        const chosen = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={chosen}
            disabled={disabled}
            onPress={() => {
              haptics.select();
              onChange(option.value);
            }}
            style={[styles.segment, chosen && styles.chosen]}>
            <Text
              variant="bodyStrong"
              tone={chosen ? 'strong' : 'soft'}
              align="center"
              numberOfLines={1}
              adjustsFontSizeToFit>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </Box>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  track: { flexDirection: 'row', borderRadius: radii.control, backgroundColor: colors.muted },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: touch.target,
    minWidth: touch.target,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.control,
    borderWidth: 3,
    borderColor: colors.muted,
  },
  chosen: { backgroundColor: colors.button },
}));
