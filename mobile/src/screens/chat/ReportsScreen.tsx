import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Shield from 'lucide-react-native/icons/shield';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useCallback } from 'react';
import { Banner } from '@components/feedback/Banner';
import { QueryStates } from '@components/chat/QueryStates';
import { ReviewCard } from '@components/chat/ReviewCard';
import { Dialog } from '@components/feedback/Dialog';
import { IconButton } from '@components/controls/IconButton';
import { Screen } from '@components/layout/Screen';
import { EmptyState } from '@components/feedback/StateViews';
import { useNow } from '@hooks/common/useNow';
import { useReportsScreen } from '@hooks/chat/useReportsScreen';
import { useHeader } from '@navigation/useHeader';

export function ReportsScreen() {
  const model = useReportsScreen();
  const { isModerator, queue, menu } = model;
  const { refetch, isFetching } = queue;
  const now = useNow();

  const refreshButton = useCallback(
    () => <IconButton icon={RefreshCw} label="Refresh" busy={isFetching} onPress={refetch} />,
    [refetch, isFetching]
  );
  useHeader({ headerRight: isModerator ? refreshButton : undefined });

  if (!isModerator) {
    return (
      <Screen sky="trails">
        <EmptyState
          icon={Shield}
          title="For moderators only"
          message="To report a message, hold it in its room."
        />
      </Screen>
    );
  }
  return (
    <Screen sky="trails" footer={menu.notice && <Banner kind="success" message={menu.notice} />}>
      <QueryStates query={queue}>
        {items =>
          items.length === 0 ? (
            <EmptyState
              icon={ShieldCheck}
              title="Nothing to review"
              message="Messages that people report will wait here."
            />
          ) : (
            items.map(item => (
              <ReviewCard key={item.message.id} item={item} model={model} now={now} />
            ))
          )
        }
      </QueryStates>
      {menu.dialog && <Dialog {...menu.dialog} />}
    </Screen>
  );
}
