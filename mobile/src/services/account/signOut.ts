import { useSession } from '@store/session';
import { useUnsentSignOuts } from '@store/unsentSignOuts';
import { postAs } from '../http';
import { hasStatus } from '../requestError';
import { endSession } from './session';

async function sendSignOut(token: string): Promise<void> {
  const isEnded = await postAs(token, '/auth/sign-out').then(
    () => true,
    error => hasStatus(error, 401)
  );
  if (isEnded) {
    useUnsentSignOuts.setState(({ tokens }) => ({ tokens: tokens.filter(one => one !== token) }));
  }
}

/** A token is kept until the server has ended its session, and is used for nothing else. */
export function sendSignOuts(): void {
  useUnsentSignOuts.getState().tokens.forEach(sendSignOut);
}

/** Works offline too: the server is told as soon as it can be, and is not waited for. */
export async function signOut(): Promise<void> {
  const { token } = useSession.getState();
  if (token) {
    useUnsentSignOuts.setState(({ tokens }) => ({ tokens: [...tokens, token] }));
    sendSignOuts();
    await endSession('signedOut');
  }
}
