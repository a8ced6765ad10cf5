import { MISSING } from '@stargazing/core/format';
import Star from 'lucide-react-native/icons/star';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import type { CompareScreenState } from '@hooks/sites/useCompareScreen';
import { useFormatter } from '@hooks/settings/useFormatter';
import { makeStyles, radii, spacing, useTheme } from '@theme';
import { buttonName } from '@utils/buttonName';
import type { ComparedNight, Outing } from '@utils/sites/comparison';
import { Card } from '@components/layout/Card';
import { verdictWord } from '@utils/forecast/verdictWord';
import { verdictStatus } from '@utils/scoreStatus';
import { Text } from '@components/content/Text';
import { Touchable } from '@components/controls/Touchable';

const CELL = { minWidth: 52, height: 52, headingHeight: 36 };
const MAX_FONT_SCALE = 2;

function useSizes() {
  const scale = Math.min(MAX_FONT_SCALE, Math.max(1, useWindowDimensions().fontScale));
  return {
    cell: { height: CELL.height * scale, minWidth: CELL.minWidth * scale },
    heading: { height: CELL.headingHeight * scale },
  };
}

interface CellProps {
  outing: Outing;
  isBest: boolean;
  onOpen: (outing: Outing) => void;
}

function Cell({ outing, isBest, onOpen }: CellProps) {
  const styles = useStyles();
  const { colors, statusColors, statusTint } = useTheme();
  const { site, date, verdict, bestScore } = outing;
  const status = verdictStatus(verdict);
  const tone = isBest ? 'onStatus' : status;
  const spoken = [
    `${site.name}, ${useFormatter().date(date)}: ${verdictWord(verdict)}`,
    bestScore !== null && `best score ${bestScore}`,
    isBest && 'the best site that night',
  ];
  return (
    <Touchable
      aria-label={buttonName(
        [bestScore ?? MISSING, verdictWord(verdict)],
        spoken.filter(Boolean).join(', ')
      )}
      onPress={() => onOpen(outing)}
      style={[
        styles.centred,
        useSizes().cell,
        { backgroundColor: isBest ? statusColors[status] : statusTint(status) },
      ]}>
      <Text variant="metric" tone={tone}>
        {bestScore ?? MISSING}
      </Text>
      <Text variant="caption" tone={tone}>
        {verdictWord(verdict)}
      </Text>
      {isBest && (
        <View aria-hidden style={styles.star}>
          <Star size={8} color={colors.onStatus} fill={colors.onStatus} />
        </View>
      )}
    </Touchable>
  );
}

function NightColumn({ night, onOpen }: { night: ComparedNight; onOpen: CellProps['onOpen'] }) {
  const styles = useStyles();
  const format = useFormatter();
  const sizes = useSizes();
  return (
    <View style={[styles.column, styles.night]}>
      <View accessible style={[styles.centred, sizes.heading]}>
        <Text variant="bodyStrong" tone="strong">
          {format.weekday(night.date)}
        </Text>
        <Text variant="caption" tone="faint">
          {format.dayOfMonth(night.date)}
        </Text>
      </View>
      {night.outings.map((outing, row) =>
        outing ? (
          <Cell key={row} outing={outing} isBest={outing === night.best} onOpen={onOpen} />
        ) : (
          <View key={row} aria-hidden style={[styles.centred, styles.missing, sizes.cell]}>
            <Text tone="faint">{MISSING}</Text>
          </View>
        )
      )}
    </View>
  );
}

export function CompareTable({ screen }: { screen: CompareScreenState }) {
  const styles = useStyles();
  const sizes = useSizes();
  return (
    <Card flush style={styles.table}>
      <View style={[styles.column, styles.names]}>
        <View style={sizes.heading} />
        {screen.summaries.map(({ site }) => (
          <View key={site.id} style={[styles.name, { height: sizes.cell.height }]}>
            <Text variant="label" tone="strong" numberOfLines={2}>
              {site.name}
            </Text>
          </View>
        ))}
      </View>
      <ScrollView horizontal indicatorStyle="white" contentContainerStyle={styles.nights}>
        {screen.nights.map(night => (
          <NightColumn key={night.date} night={night} onOpen={screen.open} />
        ))}
      </ScrollView>
    </Card>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  table: { flexDirection: 'row' },
  column: { gap: 6, paddingVertical: spacing.md },
  names: { width: '32%', paddingLeft: spacing.md, paddingRight: spacing.sm },
  name: { justifyContent: 'center' },
  nights: { flexGrow: 1, gap: 6, paddingRight: spacing.md },
  night: { flexGrow: 1 },
  centred: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.control },
  missing: {
    backgroundColor: colors.faintFill,
    borderColor: colors.edge,
    borderStyle: 'dashed',
    borderWidth: 1,
  },
  star: { position: 'absolute', top: 3, right: 3 },
}));
