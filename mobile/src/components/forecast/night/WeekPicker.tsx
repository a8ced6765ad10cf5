import { MISSING } from '@stargazing/core/format';
import Lock from 'lucide-react-native/icons/lock';
import { View } from 'react-native';
import type { SiteView } from '@utils/forecast/siteView';
import { makeStyles, radii, spacing, touch, useTheme } from '@theme';
import { buttonName } from '@utils/buttonName';
import { Icon } from '@components/content/Icon';
import { Touchable } from '@components/controls/Touchable';
import { GridText } from '../grid/GridText';
import { verdictWord } from '@utils/forecast/verdictWord';
import { verdictStatus } from '@utils/scoreStatus';

interface WeekPickerProps {
  view: SiteView;
  chosenDate: string;
  lockedDates: string[];
  onChoose: (date: string) => void;
  onLocked: () => void;
}

/** The week at a glance: each night's verdict, one tap from its detail. */
export function WeekPicker({ view, chosenDate, lockedDates, onChoose, onLocked }: WeekPickerProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { forecast, format, tonight, outlookFrom } = view;
  return (
    <View style={styles.week}>
      {forecast.nights.map(({ date, verdict }) => {
        const status = verdictStatus(verdict);
        const isOutlook = date >= outlookFrom;
        return (
          <Touchable
            key={date}
            testID={`night-${date}`}
            aria-label={buttonName(
              [format.weekday(date), verdict ? verdictWord(verdict) : MISSING],
              `${format.nightName(date, tonight)}: ${verdictWord(verdict)}${isOutlook ? ', outlook only' : ''}${date === chosenDate ? '. Shown below' : ''}`
            )}
            onPress={() => onChoose(date)}
            style={styles.slot}>
            <View
              style={[
                styles.night,
                isOutlook && styles.dashed,
                date === chosenDate && styles.chosen,
              ]}>
              <GridText variant="caption" tone={date === chosenDate ? 'strong' : 'soft'}>
                {format.weekday(date)}
              </GridText>
              <GridText tone={status} maxFontSizeMultiplier={1.1} style={styles.verdict}>
                {verdict ? verdictWord(verdict) : MISSING}
              </GridText>
            </View>
          </Touchable>
        );
      })}
      {lockedDates.map(date => (
        <Touchable
          key={date}
          testID={`night-${date}`}
          aria-label={buttonName(
            [format.weekday(date)],
            `${format.nightName(date, tonight)}: locked. See Premium`
          )}
          onPress={onLocked}
          style={styles.slot}>
          <View style={[styles.night, styles.dashed]}>
            <GridText variant="caption" tone="soft">
              {format.weekday(date)}
            </GridText>
            <Icon icon={Lock} size={14} color={colors.textSoft} />
          </View>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  // Seven thumb-sized slots need part of the gutter on the narrowest phones.
  week: { flexDirection: 'row', justifyContent: 'center', marginHorizontal: -2 },
  slot: { flex: 1, minWidth: touch.target, paddingHorizontal: 1.5 },
  night: {
    flexGrow: 1,
    minHeight: touch.button,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.edge,
    backgroundColor: colors.card,
  },
  dashed: { borderStyle: 'dashed', borderColor: colors.control },
  chosen: { borderStyle: 'solid', borderColor: colors.accentText, backgroundColor: colors.muted },
  verdict: { fontSize: 11, letterSpacing: -0.3 },
}));
