import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { AlertEvent } from '@stargazing/core/alerts';
import type { Formatter } from '@stargazing/core/format';
import { toMs } from '@stargazing/core/time';
import { Button } from '@components/controls/Button';
import { Card } from '@components/layout/Card';
import { SettingsGroup } from '@components/layout/SettingsGroup';
import { Text } from '@components/content/Text';
import { Touchable } from '@components/controls/Touchable';
import { useFormatter } from '@hooks/settings/useFormatter';
import { useNow } from '@hooks/common/useNow';
import { spacing, type Status } from '@theme';
import { WindowSummary } from './WindowSummary';
import { heldUntilWords, timesOf } from './windowWords';

const PAGE = 10;

function badgeOf(event: AlertEvent, format: Formatter, now: number): [string, Status] {
  if (!event.stillExpected) {
    return ['No longer expected', 'fair'];
  }
  switch (event.state) {
    case 'sent':
      return [`Sent ${format.age(event.sentAt ?? now, now)}`, 'neutral'];
    case 'held':
      return event.outlook
        ? [heldUntilWords(event.heldUntil, format), 'info']
        : ['In quiet hours', 'neutral'];
    case 'failed':
      return ['Not sent yet, retrying', 'poor'];
    case 'expired':
      return ['Expired unsent', 'neutral'];
  }
}

interface AlertHistoryProps {
  events: AlertEvent[];
  onOpen: (event: AlertEvent) => void;
}

export function AlertHistory({ events, onOpen }: AlertHistoryProps) {
  const format = useFormatter();
  const now = useNow();
  const [count, setCount] = useState(PAGE);

  if (events.length === 0) {
    return (
      <Card>
        <Text tone="soft">No alerts yet. Each one will be listed here.</Text>
      </Card>
    );
  }

  function row(event: AlertEvent) {
    const { windowStart: start, windowEnd: end, utcOffsets, outlook, stillExpected } = event;
    const [label, status] = badgeOf(event, format, now);
    const isAhead = toMs(outlook?.end ?? end) > now;
    const hasMoved = isAhead && outlook && (outlook.start !== start || outlook.end !== end);
    const summary = (
      <WindowSummary
        title={event.locationName}
        details={[
          `Night of ${format.date(event.night)}, ${timesOf({ start, end }, utcOffsets, format)}`,
          hasMoved ? `Now expected ${timesOf(outlook, utcOffsets, format)}` : '',
        ]}
        peakScore={event.peakScore}
        muted={!isAhead || !stillExpected || event.state === 'expired'}
        badge={{ label, status }}
      />
    );
    // The forecast holds no past nights to open.
    return isAhead ? (
      <Touchable key={event.id} onPress={() => onOpen(event)} style={styles.row}>
        {summary}
      </Touchable>
    ) : (
      <View key={event.id} accessible style={styles.row}>
        {summary}
      </View>
    );
  }

  return (
    <>
      <SettingsGroup>{events.slice(0, count).map(row)}</SettingsGroup>
      {events.length > count && (
        <Button
          label="Show older alerts"
          variant="plain"
          onPress={() => setCount(count + 2 * PAGE)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ row: { padding: spacing.lg } });
