import type { Formatter } from '@stargazing/core/format';
import type { CloudLevel, Hour } from '@stargazing/core/schemas';
import { makeStyles, radii, spacing, useTheme } from '@theme';
import { Card } from '@components/layout/Card';
import { Text } from '@components/content/Text';
import { Box } from '@components/primitives/Box';
import { Path, Svg } from '@components/primitives/Svg';
import { CardTitle } from '../Explainer';
import { ModelTable } from './ModelTable';

const SLOTS = 10;
const SLOT_WIDTH = 20;
const ROW_HEIGHT = 30;

// Scattered, so that half cover looks like a broken sky rather than a bar.
const FILL_ORDER = [4, 7, 1, 9, 2, 6, 0, 5, 8, 3];

/** Wisps up high, flat patches in the middle and heaps low down, each filling a 20 by 14 slot. */
const SHAPES: Record<CloudLevel, string> = {
  high: 'm0 9q8 1 18-6q-5 8-18 7.5zm4 3.5q7 0 14-4q-5 5.5-14 5z',
  mid: 'm2 11a2.5 2.5 0 0 1 1-4.8a4 3 0 0 1 7-1a4 3 0 0 1 6.5 1a2.5 2.5 0 0 1 1 4.8z',
  low: 'm3.5 13a3.5 3.5 0 0 1 0-7a5.5 5.5 0 0 1 10.5-1.5a4.3 4.3 0 0 1 2 8.5z',
};

const SKY_BEHIND = { high: 'night', mid: 'astro', low: 'nautical' } as const;

interface LevelProps {
  level: CloudLevel;
  name: string;
  cover: number | null;
  format: Formatter;
}

function Level({ level, name, cover, format }: LevelProps) {
  const styles = useStyles();
  const { chartColors } = useTheme();
  const filled = Math.round(((cover ?? 0) / 100) * SLOTS);
  const clouds = FILL_ORDER.slice(0, filled).map(slot => `M${slot * SLOT_WIDTH} 0${SHAPES[level]}`);
  return (
    <Box
      accessible
      role="img"
      aria-label={`${name} cloud ${format.spokenPercent(cover)}`}
      style={[styles.level, { backgroundColor: chartColors.twilight[SKY_BEHIND[level]] }]}>
      <Text variant="label" tone="soft" style={styles.name}>
        {name}
      </Text>
      <Box style={styles.sky}>
        {filled > 0 && (
          <Svg width="100%" height={ROW_HEIGHT} viewBox={`0 0 ${SLOTS * SLOT_WIDTH} 14`}>
            <Path d={clouds.join('')} fill={chartColors.cloud[level]} />
          </Svg>
        )}
      </Box>
      <Text variant="figure" tone="strong" align="right" style={styles.cover}>
        {format.percent(cover)}
      </Text>
    </Box>
  );
}

interface CloudCardProps {
  hour: Hour;
  format: Formatter;
  /** Each model's figures, in place of the picture. */
  byModel: boolean;
}

export function CloudCard({ hour, format, byModel }: CloudCardProps) {
  const styles = useStyles();
  const total = hour.cloudTotal === null ? 'unknown' : format.percent(hour.cloudTotal);
  return (
    <Card testID="cloud-levels" style={styles.card}>
      <CardTitle title={`Cloud ${total}`} term={byModel ? 'models' : 'cloud'} />
      {byModel ? (
        <ModelTable hour={hour} format={format} />
      ) : (
        <Box style={styles.levels}>
          <Level level="high" name="High" cover={hour.cloudHigh} format={format} />
          <Level level="mid" name="Mid" cover={hour.cloudMid} format={format} />
          <Level level="low" name="Low" cover={hour.cloudLow} format={format} />
        </Box>
      )}
      {hour.blend && (
        <Text variant="caption" tone="faint">
          Only the heading includes the station's report.
        </Text>
      )}
    </Card>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  card: { paddingVertical: spacing.md, gap: spacing.sm },
  levels: {
    overflow: 'hidden',
    borderRadius: radii.control,
    borderBottomWidth: 3,
    borderBottomColor: colors.raised,
  },
  level: {
    minHeight: ROW_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
  },
  name: { minWidth: 32 },
  sky: { flex: 1 },
  cover: { minWidth: 40 },
}));
