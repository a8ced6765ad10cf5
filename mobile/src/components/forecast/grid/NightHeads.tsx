import { MISSING } from '@stargazing/core/format';
import { describeGoodHours } from '@stargazing/core/verdict';
import { makeStyles, tint } from '@theme';
import { buttonName } from '@utils/buttonName';
import { CELL_GAP, type GridColumns } from '@utils/forecast/gridLayout';
import type { SiteView } from '@utils/forecast/siteView';
import { verdictWord } from '@utils/forecast/verdictWord';
import { Touchable } from '@components/controls/Touchable';
import { Box } from '@components/primitives/Box';
import { VerdictMark } from '../VerdictMark';
import { whyClosed, type ClosedDate } from './ClosedNights';
import { GridText } from './GridText';

const MAYBE_FONT_SIZE = 11;

interface NightHeadsProps {
  view: SiteView;
  chosenDate: string;
  closedDates: ClosedDate[];
  columns: GridColumns;
  onChoose: (date: string) => void;
}

/** Too long a word for a pill, and set as large as its column allows. */
function Maybe({ width }: { width: number }) {
  const styles = useStyles();
  const fontSize = Math.min(MAYBE_FONT_SIZE, 4.5 + width / 6.5);
  return (
    <GridText tone="fair" allowFontScaling={false} style={[styles.maybe, { fontSize }]}>
      {verdictWord('maybe')}
    </GridText>
  );
}

/** The columns' heads, which are also how a night is picked. */
export function NightHeads({ view, chosenDate, closedDates, columns, onChoose }: NightHeadsProps) {
  const styles = useStyles();
  const { forecast, format, tonight, outlookFrom } = view;
  const outlookCount = forecast.nights.filter(night => night.date >= outlookFrom).length;
  const bracket = {
    width: outlookCount * columns.night - 3,
    right: closedDates.length * columns.closedNight + 2,
  };

  return (
    <Box style={styles.heads}>
      {forecast.nights.map(night => {
        const { date, verdict } = night;
        const spoken = [
          `${format.nightName(date, tonight)}: ${verdictWord(verdict)}`,
          describeGoodHours(night),
          date >= outlookFrom && 'outlook only',
          date === chosenDate && 'chosen',
        ];
        const shown = [format.weekday(date), verdict ? verdictWord(verdict) : MISSING] as const;
        return (
          <Touchable
            key={date}
            testID={`night-${date}`}
            aria-label={buttonName([...shown], spoken.filter(Boolean).join(', '))}
            repeatable
            onPress={() => onChoose(date)}
            style={[styles.head, { width: columns.night }]}>
            <Box style={[styles.chip, date === chosenDate && styles.chosen]}>
              <GridText tone={date === chosenDate ? 'strong' : 'soft'}>{shown[0]}</GridText>
              {verdict === 'maybe' ? (
                <Maybe width={columns.night} />
              ) : (
                <VerdictMark verdict={verdict} text={shown[1]} />
              )}
            </Box>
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
          style={[styles.head, { width: columns.closedNight }]}>
          <Box style={styles.chip}>
            <GridText tone="faint">{format.weekday(closed.date)}</GridText>
          </Box>
        </Touchable>
      ))}
      {outlookCount > 1 && (
        <GridText aria-hidden tone="faint" style={[styles.bracket, bracket]}>
          Outlook
        </GridText>
      )}
    </Box>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  heads: { flexDirection: 'row' },
  // The room above each chip is for the bracket, and takes taps too.
  head: { paddingTop: 14, paddingBottom: 1 },
  chip: {
    alignItems: 'center',
    gap: 1,
    marginLeft: -CELL_GAP,
    paddingTop: 1,
    paddingBottom: 3,
    borderRadius: 7,
    borderWidth: 1,
    borderColor: colors.transparent,
  },
  chosen: { borderColor: colors.accentText, backgroundColor: tint(colors.accent, 0.3) },
  maybe: { paddingVertical: 1, letterSpacing: -0.7 },
  bracket: {
    position: 'absolute',
    bottom: '100%',
    marginBottom: -13,
    pointerEvents: 'none',
    borderBottomWidth: 1,
    borderBottomColor: colors.raised,
  },
}));
