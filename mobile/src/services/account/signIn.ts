import { SIGN_IN_CODE_MINUTES, signedInSchema } from '@stargazing/core/schemas';
import { MINUTE_MS } from '@stargazing/core/time';
import { nanoid } from 'nanoid/non-secure';
import { useSession, type AwaitedCode } from '@store/session';
import { api } from '../http';
import { beginSession } from './session';

export async function requestCode(email: string): Promise<void> {
  await api.post('/auth/code', { email });
  const awaitedCode = { email, sentAt: Date.now(), clientId: nanoid() };
  useSession.setState({ awaitedCode, notice: null });
}

export const stopAwaitingCode = (): void => void useSession.setState({ awaitedCode: null });

export const hasExpired = ({ sentAt }: AwaitedCode, now: number): boolean =>
  now - sentAt > SIGN_IN_CODE_MINUTES * MINUTE_MS;

export async function verifyCode({ email, clientId }: AwaitedCode, code: string): Promise<void> {
  await beginSession(await api.post('/auth/verify', { email, code, clientId }, signedInSchema));
}
