import { signedInSchema } from '@stargazing/core/schemas';
import { useSession } from '@store/session';
import { api } from '../http';
import { beginSession, endSession } from './session';

export const requestCode = (email: string): Promise<void> => api.post('/auth/code', { email });

export async function verifyCode(email: string, code: string): Promise<void> {
  await beginSession(await api.post('/auth/verify', { email, code }, signedInSchema));
}

/** Works offline too: the server is told if it can be, and is not waited for. */
export async function signOut(): Promise<void> {
  if (useSession.getState().token) {
    api.post('/auth/sign-out').catch(() => {});
    await endSession('signedOut');
  }
}

export async function deleteAccount(): Promise<void> {
  await api.delete('/profile');
  await endSession('deleted');
}
