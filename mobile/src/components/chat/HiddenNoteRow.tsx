import type { HiddenNote } from '@stargazing/core/chat';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { StyleSheet } from 'react-native';
import { Banner } from '@components/feedback/Banner';
import { spacing } from '@theme';

/** Stands where the reader's own hidden message was. */
export function HiddenNoteRow({ note, time }: { note: HiddenNote; time: string }) {
  return (
    <Banner
      icon={EyeOff}
      style={styles.note}
      message={
        note.awaitsReview
          ? `Your message of ${time} was reported, and is hidden until a moderator reviews it.`
          : `A moderator has hidden your message of ${time}.`
      }
    />
  );
}

const styles = StyleSheet.create({ note: { marginVertical: spacing.xs } });
