import { CONDITION_WORDS, conditionOf } from '@stargazing/core/estimates';
import type { Formatter } from '@stargazing/core/format';
import type { Night } from '@stargazing/core/schemas';
import Lock from 'lucide-react-native/icons/lock';
import { memo } from 'react';
import { View } from 'react-native';
import { makeStyles, radii, spacing, tint, useTheme } from '@theme';
import { buttonName } from '@utils/buttonName';
import { speakDayWeather } from '@utils/forecast/speech';
import { Icon } from '@components/content/Icon';
import { Touchable } from '@components/controls/Touchable';
import { ConditionIcon } from '../ConditionIcon';
import { CELL_GAP, CELL_SIZE } from './geometry';
import { GridText } from './GridText';
import { stripColumns } from './StripRow';

interface NightHeadingProps {
  night: Night;
  isChosen: boolean;
  format: Formatter;
  onChoose: (date: string) => void;
}

export const NightHeading = memo(function NightHeadingView(props: NightHeadingProps) {
  const styles = useStyles();
  const { night, isChosen, format, onChoose } = props;
  const { high, low, precipProb } = night.weather;
  const shown = [
    format.weekday(night.date),
    format.temp(high),
    format.temp(low),
    format.percent(precipProb),
  ];
  return (
    <Touchable
      testID={`heading-${night.date}`}
      aria-label={buttonName(shown, `${speakDayWeather(night, format)} Show its weather.`)}
      onPress={() => onChoose(night.date)}
      style={[styles.heading, isChosen && styles.chosen]}>
      <GridText tone="strong">{format.weekday(night.date)}</GridText>
      <View style={styles.icon}>
        <ConditionIcon condition={conditionOf(night.weather)} isDay size={17} />
      </View>
      <GridText>{format.temp(high)}</GridText>
      <GridText variant="caption" tone="soft">
        {format.temp(low)}
      </GridText>
      <GridText variant="caption" tone={precipProb ? 'link' : 'soft'}>
        {format.percent(precipProb)}
      </GridText>
    </Touchable>
  );
});

interface LockedHeadingProps {
  date: string;
  format: Formatter;
  onPress: () => void;
}

export function LockedHeading({ date, format, onPress }: LockedHeadingProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={buttonName([format.weekday(date)], `${format.weekdayInFull(date)}, locked`)}
      onPress={onPress}
      style={styles.heading}>
      <GridText tone="faint">{format.weekday(date)}</GridText>
      <View style={styles.icon}>
        <Icon icon={Lock} size={15} color={colors.textFaint} />
      </View>
    </Touchable>
  );
}

function ColumnTitle({ name, unit }: { name: string; unit: string }) {
  const styles = useStyles();
  return (
    <>
      <GridText variant="caption" tone="soft" style={styles.small}>
        {name}
      </GridText>
      <GridText variant="caption" tone="faint" style={styles.small}>
        {unit}
      </GridText>
    </>
  );
}

interface StripHeadingProps {
  night: Night;
  isOutlook: boolean;
  width: number;
  format: Formatter;
}

export function StripHeading({ night, isOutlook, width, format }: StripHeadingProps) {
  const styles = useStyles();
  const condition = conditionOf(night.weather);
  const notes = [condition && `${CONDITION_WORDS[condition]} by day`, isOutlook && 'outlook'];
  return (
    <View style={[styles.strip, { width }]}>
      <View style={styles.date}>
        <GridText tone="strong">{format.date(night.date)}</GridText>
        <GridText variant="caption" tone="faint">
          {notes.filter(Boolean).join(' · ')}
        </GridText>
      </View>
      <View aria-hidden style={styles.titles}>
        <View style={styles.temperature}>
          <ColumnTitle name="Temp" unit={format.tempUnit} />
        </View>
        <View style={stripColumns.wind}>
          <ColumnTitle name="Wind" unit={format.windUnit} />
        </View>
        <View style={stripColumns.humidity}>
          <ColumnTitle name="Hum" unit="%" />
        </View>
        <View style={stripColumns.rain}>
          <ColumnTitle name="Rain" unit="%" />
        </View>
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  heading: {
    width: CELL_SIZE,
    marginHorizontal: CELL_GAP / 2,
    paddingVertical: spacing.xs,
    alignItems: 'center',
    borderRadius: radii.control,
  },
  chosen: { backgroundColor: tint(colors.accent, 0.22) },
  icon: { height: 20, justifyContent: 'center' },
  strip: { justifyContent: 'space-between', paddingVertical: spacing.xs },
  date: { paddingLeft: spacing.sm },
  titles: { flexDirection: 'row' },
  temperature: { flex: 1, alignItems: 'center', paddingLeft: spacing.sm },
  small: { fontSize: 11, lineHeight: 14 },
}));
