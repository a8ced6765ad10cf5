import { CLOUD_MODELS } from '@stargazing/core/schemas';
import {
  CLEAR_UP_TO_PERCENT,
  describeClearCalls,
  isEnoughToTell,
  LEAD_NAMES,
  summariseClearCalls,
  TRACK_RECORD_DAYS,
  type LeadHours,
  type LeadRecord,
  type Tally,
} from '@stargazing/core/trackRecord';
import { StyleSheet } from 'react-native';
import { spacing } from '@theme';
import { Text } from '@components/content/Text';
import { Box } from '@components/primitives/Box';

// Four columns must fit a small phone.
const MAX_TEXT_SCALE = 1.2;

function TallyCell({
  source,
  leadHours,
  tally,
}: {
  source: string;
  leadHours: LeadHours;
  tally: Tally;
}) {
  const { value, note } = summariseClearCalls(tally);
  const spoken = isEnoughToTell(tally) ? describeClearCalls(tally) : 'too early to tell';
  return (
    <Box
      accessible
      role="img"
      aria-label={`${source}, ${LEAD_NAMES[leadHours]} ahead: ${spoken}`}
      style={styles.cell}>
      <Text variant="bodyStrong" tone="strong" align="right" maxFontSizeMultiplier={MAX_TEXT_SCALE}>
        {value}
      </Text>
      <Text variant="caption" tone="faint" align="right" maxFontSizeMultiplier={MAX_TEXT_SCALE}>
        {note}
      </Text>
    </Box>
  );
}

interface TrackRecordTableProps {
  leads: LeadRecord[];
  withModels: boolean;
}

export function TrackRecordTable({ leads, withModels }: TrackRecordTableProps) {
  const sources = withModels ? ['Ours', ...CLOUD_MODELS] : ['Ours'];
  return (
    <Box style={styles.table}>
      <Text tone="soft">How often a forecast of clear sky came true</Text>
      <Box aria-hidden style={styles.row}>
        <Text
          variant="caption"
          tone="faint"
          maxFontSizeMultiplier={MAX_TEXT_SCALE}
          style={styles.source}>
          Ahead
        </Text>
        {leads.map(({ leadHours }) => (
          <Text
            key={leadHours}
            variant="caption"
            tone="faint"
            align="right"
            maxFontSizeMultiplier={MAX_TEXT_SCALE}
            style={styles.cell}>
            {LEAD_NAMES[leadHours]}
          </Text>
        ))}
      </Box>
      {sources.map((source, index) => (
        <Box key={source} style={styles.row}>
          <Text aria-hidden maxFontSizeMultiplier={MAX_TEXT_SCALE} style={styles.source}>
            {source}
          </Text>
          {leads.map(({ leadHours, forecast, models }) => {
            const tally = [forecast, ...models][index];
            return (
              tally && (
                <TallyCell key={leadHours} source={source} leadHours={leadHours} tally={tally} />
              )
            );
          })}
        </Box>
      ))}
      <Text variant="caption" tone="faint">
        Hours of day and night, over up to {TRACK_RECORD_DAYS} days. Clear is {CLEAR_UP_TO_PERCENT}%
        cloud or less. Hours when the station could not see this site's sky are left out.
      </Text>
    </Box>
  );
}

const styles = StyleSheet.create({
  table: { gap: spacing.sm },
  row: { flexDirection: 'row' },
  source: { width: 66 },
  cell: { flex: 1 },
});
