import { useDeferredValue, type ReactNode } from 'react';

/** Mounts and updates `children` in a later, interruptible render, so that no transition or keystroke waits for them. */
export function DeferredContent({ children }: { children: ReactNode }): ReactNode {
  return useDeferredValue(children, null);
}
