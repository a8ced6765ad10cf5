import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useIsOnline } from '@hooks/common/useIsOnline';
import { socket, useSocketStatus } from '@services/socket';

// An ordinary reconnection, as on each return to the app, is over before this.
const GRACE_MS = 1500;

/** Whether new messages cannot arrive. With no network at all, the Offline strip says so. */
export function useIsReconnecting(): boolean {
  const isFocused = useIsFocused();
  const isDown = useSocketStatus(status => status !== 'ready');
  const isOnline = useIsOnline();
  const [hasLasted, setHasLasted] = useState(false);

  useEffect(() => (isFocused ? socket.watchClosely() : undefined), [isFocused]);

  useEffect(() => {
    const timer = isDown ? setTimeout(() => setHasLasted(true), GRACE_MS) : undefined;
    return () => {
      clearTimeout(timer);
      setHasLasted(false);
    };
  }, [isDown]);

  return hasLasted && isOnline;
}
