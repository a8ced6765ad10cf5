import type { Location } from '@stargazing/core/schemas';
import { describeTrackRecord, isEnoughToTell } from '@stargazing/core/trackRecord';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState } from 'react';
import { useDetailLevel } from '@hooks/forecast/useDetailLevel';
import { useTrackRecord } from '@hooks/forecast/useTrackRecord';
import { makeStyles, spacing, touch } from '@theme';
import { Icon } from '@components/content/Icon';
import { Text } from '@components/content/Text';
import { Touchable } from '@components/controls/Touchable';
import { Box } from '@components/primitives/Box';
import { TrackRecordTable } from './TrackRecordTable';

/** How this site's past forecasts compared with what the station then reported. */
export function TrackRecordSection({ site }: { site: Location }) {
  const styles = useStyles();
  const { record, hasFailed } = useTrackRecord(site);
  const { isObserver, isPhotographer } = useDetailLevel();
  const [isOpen, setIsOpen] = useState(false);

  const placeholder = hasFailed
    ? 'The record could not be loaded just now.'
    : 'Loading the record…';
  const summary = (
    <Box style={styles.words}>
      <Text variant="bodyStrong" tone="strong">
        Track record
      </Text>
      <Text tone={record ? undefined : 'faint'}>
        {record ? describeTrackRecord(record) : placeholder}
      </Text>
    </Box>
  );
  const hasTable = isObserver && record?.leads.some(({ forecast }) => isEnoughToTell(forecast));

  return (
    <Box testID="track-record" style={styles.section}>
      {hasTable ? (
        <Touchable aria-expanded={isOpen} onPress={() => setIsOpen(!isOpen)} style={styles.row}>
          {summary}
          <Icon icon={isOpen ? ChevronUp : ChevronDown} />
        </Touchable>
      ) : (
        <Box accessible style={styles.row}>
          {summary}
        </Box>
      )}
      {record && hasTable && isOpen && (
        <TrackRecordTable leads={record.leads} withModels={isPhotographer} />
      )}
    </Box>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  section: {
    gap: spacing.md,
    paddingTop: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, minHeight: touch.target },
  words: { flex: 1 },
}));
