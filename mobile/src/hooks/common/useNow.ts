import { MINUTE_MS } from '@stargazing/core/time';
import { focusManager } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

/** The time, renewed at an interval and whenever the app returns to the foreground. */
export function useNow(intervalMs = MINUTE_MS): number {
  const [now, setNow] = useState(() => Date.now());

  useEffect(() => {
    const renew = () => setNow(Date.now());
    const timer = setInterval(renew, intervalMs);
    const stopWatchingFocus = focusManager.subscribe(renew);
    return () => {
      clearInterval(timer);
      stopWatchingFocus();
    };
  }, [intervalMs]);

  return now;
}
