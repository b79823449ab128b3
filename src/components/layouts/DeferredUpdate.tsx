import { useDeferredValue, type ReactNode } from 'react';

interface DeferredUpdateProps {
  /** Updates `children` at once, because they are on screen. */
  isUrgent: boolean;
  children: ReactNode;
}

/** Content that mounts at once, and shows each change only after the rest of the screen has. */
export function DeferredUpdate({ isUrgent, children }: DeferredUpdateProps): ReactNode {
  const deferredChildren = useDeferredValue(children);
  return isUrgent ? children : deferredChildren;
}
