import { unreadLabel } from '@stargazing/core/chat';
import Flag from 'lucide-react-native/icons/flag';
import { Badge } from '@components/content/Badge';
import { SettingsRow } from '@components/controls/SettingsRow';
import { useReviewQueue } from '@hooks/chat/useReviewQueue';

/** A moderator's way from Settings to Reports, with the number of messages that wait. */
export function ReportsRow({ onPress }: { onPress: () => void }) {
  const waiting = useReviewQueue().data?.length ?? 0;
  return (
    <SettingsRow
      icon={Flag}
      label="Reports"
      description="Only moderators see this"
      onPress={onPress}>
      {waiting > 0 && <Badge label={`${unreadLabel(waiting)} waiting`} status="accent" />}
    </SettingsRow>
  );
}
