import { isMuted, ROOM_TITLES, type ReviewItem } from '@stargazing/core/chat';
import { StyleSheet } from 'react-native';
import { useFormatter } from '@hooks/settings/useFormatter';
import type { ReportsScreenModel } from '@hooks/chat/useReportsScreen';
import { spacing } from '@theme';
import { chatTime, describeReports, taggedName } from '@utils/chatWording';
import { Badge } from '@components/content/Badge';
import { Banner } from '@components/feedback/Banner';
import { Button } from '@components/controls/Button';
import { Card } from '@components/layout/Card';
import { Text } from '@components/content/Text';
import { Box } from '@components/primitives/Box';

interface ReviewCardProps {
  item: ReviewItem;
  model: ReportsScreenModel;
  now: number;
}

export function ReviewCard({ item, model, now }: ReviewCardProps) {
  const { message, reports, senderMutedUntil } = item;
  const format = useFormatter();
  const name = taggedName(message.senderName, model.tagOf(message));
  const isHidden = message.state === 'hidden';
  const error = model.errorFor(message);
  return (
    <Card>
      <Box style={styles.top}>
        <Box style={styles.grow}>
          <Text variant="heading" tone="strong">
            {name}
          </Text>
          <Text variant="caption" tone="faint">
            {ROOM_TITLES[message.roomId]} · {chatTime(format, message.createdAt, now)}
          </Text>
        </Box>
        <Badge label={isHidden ? 'Hidden' : 'Visible'} status={isHidden ? 'poor' : 'fair'} />
      </Box>
      <Text variant="large">{message.text}</Text>
      <Text variant="label" tone="soft">
        {reports.length > 0
          ? `Reports: ${describeReports(reports)}`
          : 'Its reporters have deleted their accounts'}
      </Text>
      {isMuted(senderMutedUntil, now) && (
        <Badge label={`Muted until ${chatTime(format, senderMutedUntil, now)}`} />
      )}
      {error && <Banner kind="error" message={error} />}
      <Box style={styles.actions}>
        <Button
          compact
          variant="secondary"
          label={isHidden ? 'Restore' : 'Dismiss'}
          style={styles.action}
          {...model.decisionButton(message, 'restore')}
        />
        <Button
          compact
          variant="danger"
          label={isHidden ? 'Keep hidden' : 'Hide'}
          style={styles.action}
          {...model.decisionButton(message, 'hide')}
        />
        {model.canMute(message) && (
          <Button
            compact
            variant="secondary"
            label="Mute"
            aria-label={`Mute ${name}`}
            style={styles.action}
            onPress={() => model.menu.open(message, 'mute')}
          />
        )}
      </Box>
    </Card>
  );
}

const styles = StyleSheet.create({
  top: { flexDirection: 'row', gap: spacing.md },
  grow: { flex: 1 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1 },
});
