import { useDeferredValue, type ReactNode } from 'react';

interface DeferredContentProps {
  /** Mounts `children` at once, because they are on screen after all. */
  isUrgent?: boolean;
  children: ReactNode;
}

/** Content that is off screen. It mounts in the background, where input interrupts it. */
export function DeferredContent({ isUrgent = false, children }: DeferredContentProps): ReactNode {
  return useDeferredValue(true, false) || isUrgent ? children : null;
}
