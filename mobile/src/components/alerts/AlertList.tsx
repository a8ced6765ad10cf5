import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { announcedWindowOf, describeDelivery, describeWatchOuts } from '@stargazing/core/alerts';
import { isAhead, UNSENT_WORDS, type AlertEvent } from '@stargazing/core/alerts';
import type { Formatter } from '@stargazing/core/format';
import { offsetLookup } from '@stargazing/core/time';
import { Button } from '@components/controls/Button';
import { Touchable } from '@components/controls/Touchable';
import { SettingsGroup } from '@components/layout/SettingsGroup';
import { Box } from '@components/primitives/Box';
import { useNow } from '@hooks/common/useNow';
import { useFormatter } from '@hooks/settings/useFormatter';
import { useLocation } from '@hooks/sites/useLocations';
import { spacing, type Status } from '@theme';
import { WindowSummary } from './WindowSummary';
import { heldUntilWords, MOON_IGNORED, nightOf, timesOf } from './windowWords';

const PAGE = 20;

interface Badge {
  label: string;
  status: Status;
}

function stateBadgeOf(event: AlertEvent, format: Formatter, now: number): Badge {
  if (event.unsentReason) {
    return { label: UNSENT_WORDS[event.unsentReason], status: 'neutral' };
  }
  switch (event.state) {
    case 'sent': {
      const delivery = describeDelivery(event, format, now);
      // Beside "Called off", it must be plain that this is about the alert.
      return {
        label: event.calledOffAt ? `Alert ${delivery.toLowerCase()}` : delivery,
        status: 'neutral',
      };
    }
    case 'held':
      return { label: heldUntilWords(event.heldUntil, format), status: 'info' };
    case 'failed':
      return { label: 'Not sent yet, retrying', status: 'poor' };
    case 'expired':
      return { label: 'Not sent', status: 'neutral' };
  }
}

function changeBadgeOf({
  state,
  outlook,
  calledOffAt,
  isOff,
  stillExpected,
}: AlertEvent): Badge | null {
  if (calledOffAt) {
    if (!outlook) {
      return { label: 'Called off', status: 'poor' };
    }
    return outlook.isBelowRule
      ? { label: 'Called off, now improving', status: 'fair' }
      : { label: 'Back on', status: 'good' };
  }
  const isDropped = state === 'sent' && !outlook && (isOff || !stillExpected);
  return isDropped ? { label: 'No longer expected', status: 'fair' } : null;
}

function AlertRow({ event, onOpen }: { event: AlertEvent; onOpen: () => void }) {
  const format = useFormatter();
  const now = useNow();
  const { utcOffsets, peakScore } = event;
  const canOpen = isAhead(event, now);
  const latest = canOpen ? event.outlook : null;
  const announcedTimes = timesOf(announcedWindowOf(event), utcOffsets, format);
  const times = latest ? timesOf(latest, utcOffsets, format) : announcedTimes;
  const hasChanged = latest && (times !== announcedTimes || !event.stillExpected);
  const changeBadge = changeBadgeOf(event);
  const site = useLocation(event.locationId).data;
  const night =
    canOpen && site ? nightOf(event, site, format, now) : `Night of ${format.date(event.night)}`;

  const summary = (
    <WindowSummary
      title={event.isElsewhere ? 'Where you were then' : event.locationName}
      when={[`${night},`, times]}
      details={[
        latest ? describeWatchOuts(latest, offsetLookup(utcOffsets), format) : '',
        (latest ?? event).ignoresMoon ? MOON_IGNORED : '',
        hasChanged ? `Announced as ${announcedTimes}, peak ${peakScore}.` : '',
      ]}
      peakScore={latest?.peakScore ?? peakScore}
      muted={!canOpen || event.unsentReason !== null || (!latest && changeBadge !== null)}
      badges={[changeBadge, stateBadgeOf(event, format, now)]}
    />
  );
  return canOpen ? (
    <Touchable onPress={onOpen} style={styles.row}>
      {summary}
    </Touchable>
  ) : (
    <Box accessible style={styles.row}>
      {summary}
    </Box>
  );
}

interface AlertListProps {
  events: AlertEvent[];
  /** How many show before the person asks for more. */
  firstCount: number;
  onOpen: (event: AlertEvent) => void;
}

export function AlertList({ events, firstCount, onOpen }: AlertListProps) {
  const [count, setCount] = useState(firstCount);
  return (
    <>
      <SettingsGroup>
        {events.slice(0, count).map(event => (
          <AlertRow key={event.id} event={event} onOpen={() => onOpen(event)} />
        ))}
      </SettingsGroup>
      {events.length > count && (
        <Button
          label={`Show ${Math.min(PAGE, events.length - count)} more`}
          variant="plain"
          onPress={() => setCount(count + PAGE)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ row: { padding: spacing.lg } });
