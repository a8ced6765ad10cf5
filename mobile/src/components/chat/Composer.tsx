import { SEND_INTERVAL_RULE, type RoomId } from '@stargazing/core/chat';
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import { Platform, StyleSheet } from 'react-native';
import type { TextInputKeyPressEvent, TextStyle } from 'react-native';
import { useComposer } from '@hooks/chat/useComposer';
import { useAnnouncement } from '@hooks/common/useAnnouncement';
import { spacing, touch } from '@theme';
import { Banner } from '@components/feedback/Banner';
import { IconButton } from '@components/controls/IconButton';
import { Text } from '@components/content/Text';
import { Input } from '@components/controls/TextField';
import { Box } from '@components/primitives/Box';

const IN_LINE = `${SEND_INTERVAL_RULE}. Yours is in line.`;

const inBrowser = Platform.OS === 'web';

// A phone's field grows with its text unasked.
const growing = inBrowser && ({ fieldSizing: 'content' } as TextStyle);

export function Composer({ roomId, onSent }: { roomId: RoomId; onSent: () => void }) {
  const composer = useComposer(roomId);
  const send = () => composer.send() && onSent();
  useAnnouncement(composer.isPaced ? IN_LINE : null);

  function sendOnEnter(event: TextInputKeyPressEvent) {
    const press: { key: string; shiftKey?: boolean; isComposing?: boolean } = event.nativeEvent;
    if (press.key === 'Enter' && !press.shiftKey && !press.isComposing) {
      event.preventDefault();
      send();
    }
  }

  return (
    <>
      {composer.muteEnds && (
        <Banner kind="warning" message={`A moderator has muted you until ${composer.muteEnds}.`} />
      )}
      {composer.error && <Banner kind="error" message={composer.error} />}
      {composer.isPaced && (
        <Text role="status" aria-live="polite" variant="caption" tone="soft">
          {IN_LINE}
        </Text>
      )}
      {composer.counter && (
        <Text variant="captionStrong" tone="strong" align="right">
          {composer.counter}
        </Text>
      )}
      <Box style={styles.line}>
        <Box style={styles.field}>
          <Input
            label="Message"
            hideLabel
            multiline
            placeholder="Write a message"
            value={composer.draft}
            aria-invalid={Boolean(composer.error)}
            onChangeText={composer.setDraft}
            onKeyPress={inBrowser ? sendOnEnter : undefined}
            style={[styles.input, growing]}
          />
        </Box>
        <IconButton
          icon={SendHorizontal}
          label="Send"
          variant="primary"
          disabled={!composer.canSend}
          onPress={send}
          style={styles.send}
        />
      </Box>
    </>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  field: { flex: 1 },
  input: { minHeight: touch.button, maxHeight: 2.5 * touch.button },
  send: { width: touch.button, height: touch.button },
});
