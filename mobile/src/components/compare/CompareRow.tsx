import { describeSiteSky, siteSkyBand } from '@stargazing/core/darkness';
import { countHours, countOf, MISSING } from '@stargazing/core/format';
import type { Location } from '@stargazing/core/schemas';
import Star from 'lucide-react-native/icons/star';
import { Text } from '@components/content/Text';
import { Touchable } from '@components/controls/Touchable';
import { BandMeter } from '@components/darkness/BandMeter';
import { Card } from '@components/layout/Card';
import { Box } from '@components/primitives/Box';
import { useFormatter } from '@hooks/settings/useFormatter';
import { makeStyles, radii, spacing, useTheme } from '@theme';
import { buttonName } from '@utils/buttonName';
import { verdictWord } from '@utils/forecast/verdictWord';
import { verdictStatus } from '@utils/scoreStatus';
import type { ComparedNight, SiteNight } from '@utils/sites/comparison';
import { CELL_GAP, CELL_INSET } from './columns';

interface CellProps {
  outing: SiteNight;
  isBest: boolean;
  onOpen: (outing: SiteNight) => void;
}

function Cell({ outing, isBest, onOpen }: CellProps) {
  const styles = useStyles();
  const { scoreColors, statusColors, statusTint } = useTheme();
  const { site, date, verdict, bestScore, goodHours } = outing;
  const status = verdictStatus(verdict);
  const { fill, ink } = isBest
    ? scoreColors[status]
    : { fill: statusTint(status), ink: statusColors[status] };
  const hours = goodHours === null ? null : countHours(goodHours);
  const shown = [
    bestScore ?? MISSING,
    verdictWord(verdict),
    hours === null ? MISSING : `${hours.figure} h`,
  ];
  const spoken = [
    `${site.name}, ${useFormatter().date(date)}: ${verdictWord(verdict)}`,
    bestScore !== null && `best score ${bestScore}`,
    isBest && 'the best site that night',
    hours?.count && countOf(hours.count, 'good hour'),
  ];
  return (
    <Touchable
      aria-label={buttonName(shown, spoken.filter(Boolean).join(', '))}
      onPress={() => onOpen(outing)}
      style={[styles.cell, { backgroundColor: fill }]}>
      {(['metric', 'caption', 'captionStrong'] as const).map((variant, line) => (
        <Text key={variant} variant={variant} align="center" style={{ color: ink }}>
          {shown[line]}
        </Text>
      ))}
      {isBest && (
        <Box aria-hidden style={styles.star}>
          <Star size={8} color={ink} fill={ink} />
        </Box>
      )}
    </Touchable>
  );
}

interface CompareRowProps {
  site: Location;
  /** The site's position in each night's outings. */
  row: number;
  nights: ComparedNight[];
  onOpen: CellProps['onOpen'];
}

/** The name has the card's whole width, so that no word of it need break. */
export function CompareRow({ site, row, nights, onOpen }: CompareRowProps) {
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      <Box accessible style={styles.site}>
        <BandMeter band={siteSkyBand(site)} />
        <Box style={styles.words}>
          <Text variant="heading" tone="strong">
            {site.name}
          </Text>
          <Text variant="caption" tone="faint">
            {describeSiteSky(site)}
          </Text>
        </Box>
      </Box>
      <Box style={styles.cells}>
        {nights.map(({ date, outings: { [row]: outing }, best }) =>
          outing ? (
            <Cell key={date} outing={outing} isBest={outing === best} onOpen={onOpen} />
          ) : (
            <Box key={date} aria-hidden style={[styles.cell, styles.missing]}>
              <Text tone="faint">{MISSING}</Text>
            </Box>
          )
        )}
      </Box>
    </Card>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  card: { padding: CELL_INSET - 1, gap: spacing.xs },
  site: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.xs },
  words: { flex: 1 },
  cells: { flexDirection: 'row', gap: CELL_GAP },
  cell: {
    flex: 1,
    minHeight: 68,
    alignItems: 'center',
    justifyContent: 'center',
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
    borderRadius: radii.control,
  },
  missing: {
    backgroundColor: colors.faintFill,
    borderColor: colors.edge,
    borderStyle: 'dashed',
    borderWidth: 1,
  },
  star: { position: 'absolute', top: 2, right: 3 },
}));
