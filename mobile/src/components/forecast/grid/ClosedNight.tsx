import Lock from 'lucide-react-native/icons/lock';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { makeStyles, useTheme } from '@theme';
import { CELL_GAP } from '@utils/forecast/gridLayout';
import { Icon } from '@components/content/Icon';
import { Touchable } from '@components/controls/Touchable';

/** A night with no cells: it needs Premium, or the saved forecast does not reach it. */
export interface ClosedDate {
  date: string;
  isLocked: boolean;
  /** "Saturday night". */
  name: string;
  onPress: () => void;
}

export const whyClosed = ({ isLocked }: ClosedDate): string =>
  isLocked ? 'locked. See Premium.' : 'not saved. Connect to load.';

export function ClosedNight({ closed, width }: { closed: ClosedDate; width: number }) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Touchable
      testID={closed.isLocked ? 'locked-night' : 'unsaved-night'}
      aria-label={`${closed.name} is ${whyClosed(closed)}`}
      onPress={closed.onPress}
      style={[styles.column, { width: width - CELL_GAP }]}>
      <Icon icon={closed.isLocked ? Lock : WifiOff} size={13} color={colors.textFaint} />
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  column: {
    alignItems: 'center',
    justifyContent: 'center',
    marginRight: CELL_GAP,
    marginBottom: CELL_GAP,
    borderRadius: 4,
    backgroundColor: colors.faintFill,
  },
}));
