import {
  codeRequestSchema,
  newProfileSchema,
  SIGN_IN_CODE_MINUTES,
  verifyRequestSchema,
  type ServerInfo,
} from '@stargazing/core/schemas';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { hasExpired, requestCode, stopAwaitingCode, verifyCode } from '@services/account/signIn';
import { createProfile } from '@services/account/profile';
import { describeError, hasStatus } from '@services/requestError';
import { useSession, type AwaitedCode } from '@store/session';
import { useHardwareBack } from '@hooks/common/useHardwareBack';
import { useRequestForm } from '@hooks/common/useRequestForm';
import { useServerInfo } from '@hooks/common/useServerInfo';

const codeSchema = verifyRequestSchema.pick({ code: true });
export const nameSchema = newProfileSchema.pick({ displayName: true });

export function useSignInScreen() {
  const needsName = useSession(session => session.token !== null);
  const saved = useSession(session => session.awaitedCode);
  const [openedAt] = useState(() => Date.now());
  const [lastEmail, setLastEmail] = useState('');
  const awaitedCode = saved && !hasExpired(saved, openedAt) ? saved : null;

  function startOver() {
    setLastEmail(saved?.email ?? '');
    stopAwaitingCode();
  }

  useHardwareBack(awaitedCode !== null, startOver);
  return { needsName, awaitedCode, lastEmail: saved?.email ?? lastEmail, startOver };
}

export function useEmailStep(lastEmail: string) {
  const notice = useSession(session => session.notice);
  const form = useRequestForm(codeRequestSchema, { email: lastEmail }, ({ email }) =>
    requestCode(email)
  );
  return { ...form, notice };
}

function whereCodeWent(delivery: ServerInfo['codeDelivery'] | undefined, email: string): string {
  const lifetime = `It works for ${SIGN_IN_CODE_MINUTES} minutes.`;
  switch (delivery) {
    case 'fixed':
      return 'This is the demo, which sends no mail. Enter 000000.';
    case 'terminal':
      return `This server sends no mail. It has printed the code for ${email} in its terminal. ${lifetime}`;
    default:
      return `We sent a 6-digit code to ${email}. ${lifetime}`;
  }
}

export function useCodeStep(awaited: AwaitedCode) {
  const { email } = awaited;
  const delivery = useServerInfo()?.codeDelivery;
  const resending = useMutation({
    mutationFn: () => requestCode(email),
    onSuccess: () => entry.form.reset(),
  });
  const entry = useRequestForm(codeSchema, { code: '' }, async ({ code }): Promise<void> => {
    resending.reset();
    try {
      await verifyCode(awaited, code);
    } catch (error) {
      if (!hasStatus(error, 401)) {
        throw error;
      }
      entry.form.setError('code', { message: error.message });
    }
  });
  return {
    ...entry,
    explanation: whereCodeWent(delivery, email),
    submitIfComplete(code: string) {
      if (codeSchema.safeParse({ code }).success) {
        void entry.submit();
      }
    },
    resend: () => resending.mutate(),
    resending: resending.isPending,
    resent: resending.isSuccess,
    resendFailure: resending.error && describeError(resending.error),
  };
}

export const useNameStep = () =>
  useRequestForm(nameSchema, { displayName: '' }, ({ displayName }) => createProfile(displayName));
