import ChevronsDownUp from 'lucide-react-native/icons/chevrons-down-up';
import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import { StyleSheet } from 'react-native';
import { spacing, useTheme } from '@theme';
import { Icon } from '@components/content/Icon';
import { Touchable } from '@components/controls/Touchable';
import { GridText } from './GridText';

interface DaylightSwitchProps {
  isOn: boolean;
  band: { top: number; height: number };
  width: number;
  onPress: () => void;
}

/** Lies beside a band of folded rows, and opens them. */
export function DaylightSwitch({ isOn, band, width, onPress }: DaylightSwitchProps) {
  const { colors } = useTheme();
  return (
    <Touchable
      aria-expanded={isOn}
      hitSlop={10}
      onPress={onPress}
      style={[styles.band, band, { width }]}>
      <GridText tone="link">{isOn ? 'Fold daylight' : 'Show daylight'}</GridText>
      <Icon icon={isOn ? ChevronsDownUp : ChevronsUpDown} size={12} color={colors.link} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  band: {
    position: 'absolute',
    right: 0,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
});
