import type { Message } from '@stargazing/core/chat';
import Clock from 'lucide-react-native/icons/clock';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { memo } from 'react';
import { Pressable } from 'react-native';
import { useProfile } from '@hooks/account/useProfile';
import { useLongPress } from '@hooks/common/useLongPress';
import { removeUnsent, returnToDraft, setRefusal, useOutbox, type Unsent } from '@store/outbox';
import { makeStyles, spacing, touch, useTheme } from '@theme';
import { taggedName } from '@utils/chatWording';
import { Badge } from '@components/content/Badge';
import { Button } from '@components/controls/Button';
import { Card } from '@components/layout/Card';
import { IconButton } from '@components/controls/IconButton';
import { Text } from '@components/content/Text';
import { Box } from '@components/primitives/Box';

interface MessageRowProps {
  message: Message;
  /** Tells the sender apart from another of the same name. */
  tag?: string;
  time: string;
  onOpenMenu: (message: Message) => void;
}

export const MessageRow = memo(function SentMessage({
  message,
  tag,
  time,
  onOpenMenu,
}: MessageRowProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { id, isModerator } = useProfile();
  const isOwn = message.senderId === id;
  const openMenu = isOwn && !isModerator ? undefined : () => onOpenMenu(message);
  const longPress = useLongPress(openMenu);
  const nameTone = isOwn ? 'accent' : message.senderId ? 'strong' : 'faint';
  return (
    <Box style={[styles.row, isOwn && styles.ownRow]}>
      <Pressable {...longPress} tabIndex={-1} style={styles.holder}>
        <Card style={[styles.bubble, isOwn && styles.ownBubble]}>
          <Box style={styles.byline}>
            <Text variant="bodyStrong" tone={nameTone} numberOfLines={1} style={styles.name}>
              {message.senderName}
            </Text>
            <Text variant="caption" tone="faint">
              {tag ? `${tag} · ${time}` : time}
            </Text>
          </Box>
          <Text variant="large">{message.text}</Text>
          {message.state === 'hidden' && <Badge label="Hidden" status="poor" icon={EyeOff} />}
        </Card>
      </Pressable>
      {openMenu ? (
        <IconButton
          icon={Ellipsis}
          color={colors.textFaint}
          label={`Options for ${taggedName(message.senderName, tag)}'s message at ${time}`}
          onPress={openMenu}
        />
      ) : (
        <Box style={styles.gap} />
      )}
    </Box>
  );
});

export function UnsentRow({ entry }: { entry: Unsent }) {
  const styles = useStyles();
  const { clientId, text, refusal } = entry;
  const isOnItsWay = useOutbox(outbox => outbox.awaited === clientId);
  return (
    <Box style={[styles.row, styles.ownRow]}>
      <Card style={[styles.holder, styles.bubble, styles.ownBubble]}>
        <Text variant="large">{text}</Text>
        {refusal === null ? (
          <Box style={styles.pending}>
            <Box>
              <Badge label="pending" icon={Clock} />
            </Box>
            {!isOnItsWay && (
              <Button
                compact
                variant="plain"
                label="Cancel"
                aria-label="Cancel sending"
                style={styles.cancel}
                onPress={() => returnToDraft(entry)}
              />
            )}
          </Box>
        ) : (
          <>
            <Text role="alert" variant="label" tone="poor">
              Not sent. {refusal}.
            </Text>
            <Box style={styles.choices}>
              <Button
                compact
                variant="plain"
                label="Retry"
                onPress={() => setRefusal(clientId, null)}
              />
              <Button compact variant="plain" label="Edit" onPress={() => returnToDraft(entry)} />
              <Button
                compact
                variant="plain"
                label="Delete"
                onPress={() => removeUnsent(clientId)}
              />
            </Box>
          </>
        )}
      </Card>
      <Box style={styles.gap} />
    </Box>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'flex-start', paddingVertical: spacing.xs },
  ownRow: { flexDirection: 'row-reverse' },
  holder: { flexShrink: 1, cursor: 'auto' },
  bubble: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm, gap: spacing.xs },
  ownBubble: { backgroundColor: colors.muted },
  byline: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.sm },
  name: { flexShrink: 1 },
  gap: { width: touch.target },
  pending: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  cancel: { marginVertical: -spacing.sm, marginRight: -spacing.md },
  choices: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -spacing.md },
}));
