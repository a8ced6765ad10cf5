import Lock from 'lucide-react-native/icons/lock';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { makeStyles, radii, useTheme } from '@theme';
import { CELL_GAP } from '@utils/forecast/gridLayout';
import { Icon } from '@components/content/Icon';
import { Text } from '@components/content/Text';
import { Touchable } from '@components/controls/Touchable';
import { Box } from '@components/primitives/Box';

const NIGHTS_WIDE_ENOUGH_FOR_WORDS = 3;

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

/** Closed nights of one kind, as one panel that says why. Each night in it is a button. */
export function ClosedNights({ dates, width }: { dates: ClosedDate[]; width: number }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const isLocked = dates[0]?.isLocked;
  return dates.length === 0 ? null : (
    <Box style={[styles.panel, { width: dates.length * width - CELL_GAP }]}>
      <Box aria-hidden style={styles.words}>
        <Icon icon={isLocked ? Lock : WifiOff} size={isLocked ? 20 : 14} color={colors.textFaint} />
        {dates.length >= NIGHTS_WIDE_ENOUGH_FOR_WORDS && (
          <>
            <Text variant="caption" tone="soft" align="center" maxFontSizeMultiplier={1.3}>
              {isLocked ? 'All 7 nights, hour by hour' : 'Not saved'}
            </Text>
            <Text variant="captionStrong" tone="link" align="center" maxFontSizeMultiplier={1.3}>
              {isLocked ? 'See Premium' : 'Connect to load'}
            </Text>
          </>
        )}
      </Box>
      {dates.map(closed => (
        <Touchable
          key={closed.date}
          testID={isLocked ? 'locked-night' : 'unsaved-night'}
          aria-label={`${closed.name} is ${whyClosed(closed)}`}
          onPress={closed.onPress}
          style={styles.night}
        />
      ))}
    </Box>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  panel: {
    flexDirection: 'row',
    marginRight: CELL_GAP,
    marginBottom: CELL_GAP,
    borderRadius: radii.control,
    backgroundColor: colors.faintFill,
  },
  words: { position: 'absolute', top: 72, left: 4, right: 4, alignItems: 'center', gap: 6 },
  night: { flex: 1 },
}));
