import { useDeferredValue, type ReactNode } from 'react';

/** For what starts out of view. It is drawn, and drawn again, after whatever a person is waiting for. */
export function AfterFirstFrame({ children }: { children: ReactNode }) {
  return useDeferredValue(children, null);
}
