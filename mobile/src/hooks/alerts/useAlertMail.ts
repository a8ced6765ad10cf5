import { useMutation } from '@tanstack/react-query';
import { useProfile } from '@hooks/account/useProfile';
import { useServerInfo } from '@hooks/common/useServerInfo';
import { setAlertEmails } from '@services/account/profile';
import { describeError } from '@services/requestError';
import { declineAlertMail, useAlertChoices } from '@store/alertChoices';

export function useAlertMail() {
  const { email, alertEmails } = useProfile();
  const mode = useServerInfo()?.alertMail ?? undefined;
  const saving = useMutation({
    mutationFn: setAlertEmails,
  });
  return {
    address: email,
    mode,
    isAvailable: mode !== undefined && mode !== 'no-public-url',
    isOn: saving.isPending ? saving.variables : alertEmails,
    isSaving: saving.isPending,
    error: saving.error && describeError(saving.error),
    set(isOn: boolean) {
      // Turning it off is also an answer to the offer.
      if (!isOn) {
        declineAlertMail();
      }
      saving.mutate(isOn);
    },
    wasDeclined: useAlertChoices(choices => choices.hasDeclinedMail),
    decline: declineAlertMail,
  };
}
