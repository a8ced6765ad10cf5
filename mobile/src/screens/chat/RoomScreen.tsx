import { ROOM_TITLES, roomIdSchema, unreadLabel, type RoomId } from '@stargazing/core/chat';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useRef } from 'react';
import { FlatList, ScrollView, StyleSheet } from 'react-native';
import { Banner } from '@components/feedback/Banner';
import { Button } from '@components/controls/Button';
import { Composer } from '@components/chat/Composer';
import { HiddenNoteRow } from '@components/chat/HiddenNoteRow';
import { MessageRow, UnsentRow } from '@components/chat/MessageRow';
import { QueryStates, SavedCopyBanner } from '@components/chat/QueryStates';
import { Dialog } from '@components/feedback/Dialog';
import { Screen } from '@components/layout/Screen';
import { EmptyState } from '@components/feedback/StateViews';
import { Box } from '@components/primitives/Box';
import { useFormatter } from '@hooks/settings/useFormatter';
import { useNow } from '@hooks/common/useNow';
import { useRoomScreen, type RoomRow } from '@hooks/chat/useRoomScreen';
import type { ScreenProps } from '@navigation/routes';
import { useHeader } from '@navigation/useHeader';
import { layout, spacing } from '@theme';
import { chatTime } from '@utils/chatWording';

const NEAR_NEWEST = 80;

/** New messages leave someone who is reading further up where they are. */
const KEEP_PLACE = { minIndexForVisible: 0, autoscrollToTopThreshold: NEAR_NEWEST };

function keyOf(row: RoomRow): string {
  if ('messageId' in row) {
    return row.messageId;
  }
  return 'id' in row ? row.id : row.clientId;
}

export function RoomScreen({ route, navigation }: ScreenProps<'Room'>) {
  const roomId = roomIdSchema.safeParse(route.params.roomId).data;
  useHeader({ title: roomId ? ROOM_TITLES[roomId] : 'Room' });
  return roomId ? (
    <Conversation key={roomId} roomId={roomId} />
  ) : (
    <Screen sky="trails">
      <EmptyState
        icon={MessageCircle}
        title="There is no such room"
        action={{ label: 'See all rooms', onPress: () => navigation.popTo('ChatRooms') }}
      />
    </Screen>
  );
}

function Conversation({ roomId }: { roomId: RoomId }) {
  const room = useRoomScreen(roomId);
  const { history, rows, menu, unseenCount, loadOlder } = room;
  const format = useFormatter();
  const now = useNow();
  const list = useRef<FlatList<RoomRow>>(null);

  const showNewest = () => list.current?.scrollToOffset({ offset: 0 });

  function renderRow(row: RoomRow) {
    if ('refusal' in row) {
      return <UnsentRow entry={row} />;
    }
    const time = chatTime(format, row.createdAt, now);
    return 'messageId' in row ? (
      <HiddenNoteRow note={row} time={time} />
    ) : (
      <MessageRow message={row} tag={room.tagOf(row)} time={time} onOpenMenu={menu.open} />
    );
  }

  const footer = (
    <>
      {menu.notice && <Banner kind="success" message={menu.notice} />}
      {room.isReconnecting && (
        <Banner kind="warning" message="Reconnecting. New messages will show once that works." />
      )}
      <Composer roomId={roomId} onSent={showNewest} />
    </>
  );

  return (
    <Screen sky="trails" scroll={false} padded={false} footer={footer}>
      {rows.length === 0 ? (
        <ScrollView tabIndex={0} contentContainerStyle={styles.states}>
          <QueryStates query={history}>
            {() => (
              <EmptyState
                icon={MessageCircle}
                title="No messages yet"
                message="Say hello, or ask about the sky."
              />
            )}
          </QueryStates>
        </ScrollView>
      ) : (
        <>
          {history.error && (
            <Box style={styles.banner}>
              <SavedCopyBanner query={history} />
            </Box>
          )}
          <FlatList
            ref={list}
            inverted
            tabIndex={0}
            data={rows}
            keyExtractor={keyOf}
            renderItem={({ item }) => renderRow(item)}
            onScroll={event =>
              room.setShowsNewest(event.nativeEvent.contentOffset.y <= NEAR_NEWEST)
            }
            initialNumToRender={16}
            onEndReached={history.error ? undefined : loadOlder}
            ListFooterComponent={
              history.hasNextPage ? (
                <Button
                  compact
                  variant="plain"
                  label="Show earlier messages"
                  busy={history.isFetchingNextPage}
                  onPress={loadOlder}
                />
              ) : null
            }
            maintainVisibleContentPosition={KEEP_PLACE}
            keyboardShouldPersistTaps="handled"
            indicatorStyle="white"
            contentContainerStyle={styles.messages}
          />
          {unseenCount > 0 && (
            <Button
              compact
              style={styles.unseen}
              icon={ArrowDown}
              label={`${unreadLabel(unseenCount)} new ${unseenCount === 1 ? 'message' : 'messages'}`}
              onPress={showNewest}
            />
          )}
        </>
      )}
      {menu.dialog && <Dialog {...menu.dialog} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  states: { flexGrow: 1, padding: layout.gutter },
  banner: { paddingHorizontal: layout.gutter, paddingVertical: spacing.sm },
  unseen: { position: 'absolute', bottom: spacing.sm, alignSelf: 'center' },
  // The list is upside down, so this pads its top.
  messages: { paddingHorizontal: layout.gutter, paddingBottom: spacing.md },
});
