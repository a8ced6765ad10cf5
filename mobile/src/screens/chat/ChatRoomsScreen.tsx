import { unreadLabel, type Room, type RoomId } from '@stargazing/core/chat';
import type { LucideIcon } from 'lucide-react-native';
import Camera from 'lucide-react-native/icons/camera';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import MoonStar from 'lucide-react-native/icons/moon-star';
import Sprout from 'lucide-react-native/icons/sprout';
import Telescope from 'lucide-react-native/icons/telescope';
import UserX from 'lucide-react-native/icons/user-x';
import { Badge } from '@components/content/Badge';
import { QueryStates } from '@components/chat/QueryStates';
import { Screen } from '@components/layout/Screen';
import { SettingsGroup } from '@components/layout/SettingsGroup';
import { SettingsRow } from '@components/controls/SettingsRow';
import { useChatRoomsScreen } from '@hooks/chat/useChatRoomsScreen';

const ROOM_LOOKS: Record<RoomId, { icon: LucideIcon; description: string }> = {
  general: { icon: MessagesSquare, description: 'Anything under the stars' },
  beginners: { icon: Sprout, description: 'No question is too simple' },
  astrophotography: { icon: Camera, description: 'Capturing and processing' },
  equipment: { icon: Telescope, description: 'Scopes, mounts and eyepieces' },
  'tonights-sky': { icon: MoonStar, description: 'What is up, and who is out' },
};

export function ChatRoomsScreen() {
  const { rooms, openRoom, openBlockedPeople } = useChatRoomsScreen();
  return (
    <Screen sky="trails">
      <QueryStates query={rooms}>
        {list => (
          <>
            {list.map(room => (
              <RoomCard key={room.id} room={room} onPress={() => openRoom(room.id)} />
            ))}
            <SettingsGroup footer="Hold a message, or tap the dots beside it, to report it or block its sender.">
              <SettingsRow icon={UserX} label="Blocked people" onPress={openBlockedPeople} />
            </SettingsGroup>
          </>
        )}
      </QueryStates>
    </Screen>
  );
}

function RoomCard({ room, onPress }: { room: Room; onPress: () => void }) {
  const { icon, description } = ROOM_LOOKS[room.id];
  const unread = room.unreadCount > 0 ? unreadLabel(room.unreadCount) : null;
  return (
    <SettingsGroup>
      <SettingsRow
        icon={icon}
        label={room.title}
        description={description}
        aria-label={`${room.title}. ${description}${unread ? `. ${unread} unread` : ''}`}
        endIcon={unread ? null : undefined}
        onPress={onPress}>
        {unread && <Badge label={unread} status="accent" />}
      </SettingsRow>
    </SettingsGroup>
  );
}
