import type { ReactNode } from 'react';

/** The running egg timer, on the calculator's display. */
export function TimerChip(): ReactNode {
  return null;
}
