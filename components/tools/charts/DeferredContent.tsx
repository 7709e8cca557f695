import { useDeferredValue, type ReactNode } from 'react';

/** Mounts and updates `children` in an interruptible render, so that typing and paging never wait for a chart. */
export function DeferredContent({ children }: { children: ReactNode }): ReactNode {
  return useDeferredValue(children, null);
}
