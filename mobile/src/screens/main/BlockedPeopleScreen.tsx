import UserCheck from 'lucide-react-native/icons/user-check';
import { Banner } from '@components/Banner';
import { Button } from '@components/Button';
import { QueryStates } from '@components/chat/QueryStates';
import { Screen } from '@components/Screen';
import { SettingsGroup } from '@components/SettingsGroup';
import { SettingsRow } from '@components/SettingsRow';
import { EmptyState } from '@components/StateViews';
import { useBlockedPeopleScreen } from '@hooks/useBlockedPeopleScreen';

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
