import { describeGoodHours } from '@stargazing/core/verdict';
import { View } from 'react-native';
import { makeStyles, tint } from '@theme';
import { buttonName } from '@utils/buttonName';
import { CELL_GAP, type GridColumns } from '@utils/forecast/gridLayout';
import type { SiteView } from '@utils/forecast/siteView';
import { verdictWord } from '@utils/forecast/verdictWord';
import { Touchable } from '@components/controls/Touchable';
import { VerdictMark, verdictSign } from '../VerdictMark';
import { whyClosed, type ClosedDate } from './ClosedNight';
import { GridText } from './GridText';

const HEAD_HEIGHT = 52;

interface NightHeadsProps {
  view: SiteView;
  chosenDate: string;
  closedDates: ClosedDate[];
  columns: GridColumns;
  onChoose: (date: string) => void;
}

/** The columns' heads, which are also how a night is picked. */
export function NightHeads({ view, chosenDate, closedDates, columns, onChoose }: NightHeadsProps) {
  const styles = useStyles();
  const { forecast, format, tonight, outlookFrom } = view;
  const outlookCount = forecast.nights.filter(night => night.date >= outlookFrom).length;
  const lockedCount = closedDates.filter(closed => closed.isLocked).length;
  const bracket =
    lockedCount > 0
      ? { text: 'Premium', box: { width: lockedCount * columns.closedNight - 3, right: 2 } }
      : outlookCount > 1 && {
          text: 'Outlook',
          box: {
            width: outlookCount * columns.night - 3,
            right: closedDates.length * columns.closedNight + 2,
          },
        };

  return (
    <View style={styles.heads}>
      {forecast.nights.map(night => {
        const { date, verdict } = night;
        const spoken = [
          `${format.nightName(date, tonight)}: ${verdictWord(verdict)}`,
          describeGoodHours(night),
          date >= outlookFrom && 'outlook only',
          date === chosenDate && 'chosen',
        ];
        const shown = [format.weekday(date), verdictSign(verdict)];
        return (
          <Touchable
            key={date}
            testID={`night-${date}`}
            aria-label={buttonName(shown, spoken.filter(Boolean).join(', '))}
            repeatable
            onPress={() => onChoose(date)}
            style={[styles.head, { width: columns.night }]}>
            {date === chosenDate && <View style={styles.chosen} />}
            <GridText tone={date === chosenDate ? 'strong' : 'soft'}>{shown[0]}</GridText>
            <VerdictMark verdict={verdict} />
          </Touchable>
        );
      })}
      {closedDates.map(closed => (
        <Touchable
          key={closed.date}
          testID={`night-${closed.date}`}
          aria-label={buttonName(
            [format.weekday(closed.date)],
            `${closed.name}: ${whyClosed(closed)}`
          )}
          onPress={closed.onPress}
          style={[styles.head, styles.closed, { width: columns.closedNight }]}>
          <GridText tone="faint">{format.weekday(closed.date)}</GridText>
        </Touchable>
      ))}
      {bracket && (
        <GridText aria-hidden tone="faint" style={[styles.bracket, bracket.box]}>
          {bracket.text}
        </GridText>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  heads: { flexDirection: 'row' },
  head: {
    height: HEAD_HEIGHT,
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 1,
    paddingBottom: 5,
    paddingRight: CELL_GAP,
  },
  chosen: {
    position: 'absolute',
    top: 14,
    bottom: 1,
    left: -1,
    right: 0,
    borderRadius: 7,
    borderWidth: 1,
    borderColor: colors.accentText,
    backgroundColor: tint(colors.accent, 0.3),
  },
  closed: { paddingBottom: 22 },
  bracket: {
    position: 'absolute',
    top: -2,
    pointerEvents: 'none',
    borderBottomWidth: 1,
    borderBottomColor: colors.raised,
  },
}));
