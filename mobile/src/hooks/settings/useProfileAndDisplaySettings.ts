import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { chooseDisplay, deleteAccount } from '@services/account/profile';
import { signOut } from '@services/account/signOut';
import { describeError } from '@services/requestError';
import { useSession } from '@store/session';
import { useEntitlement } from '@hooks/premium/useEntitlement';
import { useIsOnline } from '@hooks/common/useIsOnline';
import { useProfile } from '@hooks/account/useProfile';

type SettingsDialog = 'rename' | 'signOut' | 'delete';

export function useProfileAndDisplaySettings() {
  const profile = useProfile();
  const { isPremium, entitlement } = useEntitlement();
  const online = useIsOnline();
  const hasUnsentChoices = useSession(session => Object.keys(session.unsentChoices).length > 0);
  const [dialog, setDialog] = useState<SettingsDialog | null>(null);
  const deletion = useMutation({ mutationFn: deleteAccount });

  return {
    profile,
    isPremium,
    planName: entitlement && (isPremium ? 'Premium' : 'Free'),
    choose: chooseDisplay,
    choicesAwaitNetwork: hasUnsentChoices && !online,
    dialog,
    openDialog(next: SettingsDialog) {
      deletion.reset();
      setDialog(next);
    },
    closeDialog: () => setDialog(null),
    signOut,
    deleteAccount: () => deletion.mutate(),
    deleting: deletion.isPending,
    deleteFailure: deletion.error && describeError(deletion.error),
  };
}
