import Bell from 'lucide-react-native/icons/bell';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { makeStyles, radii, spacing, tint, useTheme } from '@theme';
import { scoreStatus } from '@utils/scoreStatus';
import { Badge } from '@components/content/Badge';
import { Card } from '@components/layout/Card';
import { Emblem } from '@components/content/Emblem';
import { Text } from '@components/content/Text';
import { Box } from '@components/primitives/Box';

const NIGHTS = [
  { name: 'Tonight', verdict: 'Go', status: 'good', scores: [74, 92, 86] },
  { name: 'Friday', verdict: 'Maybe', status: 'fair', scores: [31, 52, 66] },
  { name: 'Saturday', verdict: 'No', status: 'poor', scores: [24, 9, 12] },
] as const;

export function ScorePicture() {
  const styles = useStyles();
  const { scoreColors } = useTheme();
  return (
    <Card style={styles.row}>
      {NIGHTS.map(({ name, verdict, status, scores }) => (
        <Box key={name} style={styles.night}>
          <Text variant="captionStrong" tone="strong" align="center">
            {name}
          </Text>
          {scores.map(score => (
            <Box
              key={score}
              style={[styles.cell, { backgroundColor: scoreColors[scoreStatus(score)].fill }]}>
              <Text
                variant="figure"
                align="center"
                style={{ color: scoreColors[scoreStatus(score)].ink }}>
                {score}
              </Text>
            </Box>
          ))}
          <Badge label={verdict} status={status} style={styles.centred} />
        </Box>
      ))}
    </Card>
  );
}

const EVENING = [14, 26, 48, 78, 90, 94, 84, 55, 30];
const ALERT_LEVEL = 75;

export function AlertPicture() {
  const styles = useStyles();
  return (
    <Box style={styles.stack}>
      <Card style={[styles.row, styles.notice]}>
        <Emblem icon={Bell} status="good" size={40} />
        <Box style={styles.fill}>
          <Text variant="bodyStrong" tone="strong">
            Clear tonight at Ridge
          </Text>
          <Text variant="caption" tone="soft">
            4 good hours, peaking at 94
          </Text>
        </Box>
      </Card>
      <Card>
        <Box style={styles.bars}>
          {EVENING.map(score => (
            <Box
              key={score}
              style={[styles.bar, { height: score }, score >= ALERT_LEVEL && styles.goodBar]}
            />
          ))}
          <Box style={styles.level}>
            <Text variant="caption" tone="accent">
              Your level
            </Text>
          </Box>
        </Box>
      </Card>
    </Box>
  );
}

const TALK = [
  { own: true, text: 'First telescope! What should I look at?' },
  { own: false, text: 'The Moon, then Saturn.' },
  { own: true, text: 'I can see the rings!' },
];

export function ChatPicture() {
  const styles = useStyles();
  return (
    <Card>
      <Badge label="Beginners" status="accent" />
      {TALK.map(({ own, text }) => (
        <Box key={text} style={[styles.bubble, own && styles.ownBubble]}>
          <Text tone="strong">{text}</Text>
        </Box>
      ))}
    </Card>
  );
}

export function PositionPicture() {
  const styles = useStyles();
  return (
    <Box style={[styles.ring, styles.centred]}>
      <Box style={styles.ring}>
        <Emblem icon={LocateFixed} size={88} />
      </Box>
    </Box>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  fill: { flex: 1 },
  centred: { alignSelf: 'center' },
  row: { flexDirection: 'row', gap: spacing.sm },
  stack: { gap: spacing.md },
  night: { flex: 1, gap: spacing.sm },
  cell: { paddingVertical: spacing.sm, borderRadius: radii.control },
  notice: { alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
  bars: { height: 100, flexDirection: 'row', alignItems: 'flex-end', gap: spacing.xs },
  bar: { flex: 1, borderRadius: radii.bar, backgroundColor: colors.raised },
  goodBar: { backgroundColor: colors.good },
  level: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: ALERT_LEVEL,
    paddingBottom: 2,
    borderBottomWidth: 1,
    borderBottomColor: colors.accentText,
  },
  bubble: {
    alignSelf: 'flex-start',
    maxWidth: '88%',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.panel,
    backgroundColor: colors.muted,
  },
  ownBubble: { alignSelf: 'flex-end', backgroundColor: colors.button },
  ring: {
    padding: spacing.xxl,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: tint(colors.accent, 0.4),
    backgroundColor: tint(colors.accent, 0.06),
  },
}));
