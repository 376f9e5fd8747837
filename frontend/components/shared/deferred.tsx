import { useDeferredValue, type PropsWithChildren, type ReactNode } from 'react';

/** Mounts slow or off-screen `children` after the first paint, so that a screen opens sooner. */
export function Deferred({ children }: PropsWithChildren): ReactNode {
  const isMounted = useDeferredValue(true, false);
  return isMounted ? children : null;
}
