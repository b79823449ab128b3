import { useDeferredValue, type ReactNode } from 'react';

/** Content below the fold. It mounts in the background, after the rest of the screen is painted. */
export function DeferredContent({ children }: { children: ReactNode }): ReactNode {
  return useDeferredValue(true, false) ? children : null;
}
