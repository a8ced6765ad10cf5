import UserCheck from 'lucide-react-native/icons/user-check';
import { Banner } from '@components/feedback/Banner';
import { Button } from '@components/controls/Button';
import { QueryStates } from '@components/chat/QueryStates';
import { Screen } from '@components/layout/Screen';
import { SettingsGroup } from '@components/layout/SettingsGroup';
import { SettingsRow } from '@components/controls/SettingsRow';
import { EmptyState } from '@components/feedback/StateViews';
import { useBlockedPeopleScreen } from '@hooks/chat/useBlockedPeopleScreen';

export function BlockedPeopleScreen() {
  const { people, error, unblockButton } = useBlockedPeopleScreen();
  return (
    <Screen sky="trails" footer={error && <Banner kind="error" message={error} />}>
      <QueryStates query={people}>
        {list =>
          list.length === 0 ? (
            <EmptyState
              icon={UserCheck}
              title="No one is blocked"
              message="To stop seeing someone's messages, hold one of them and choose Block."
            />
          ) : (
            <SettingsGroup footer="You don't see these people's messages. They are not told.">
              {list.map(({ id, displayName }) => (
                <SettingsRow key={id} label={displayName}>
                  <Button
                    compact
                    variant="secondary"
                    label="Unblock"
                    aria-label={`Unblock ${displayName}`}
                    {...unblockButton(id)}
                  />
                </SettingsRow>
              ))}
            </SettingsGroup>
          )
        }
      </QueryStates>
    </Screen>
  );
}
