import type { ReactNode } from 'react';

export function TimerAlert(): ReactNode {
  return null;
}
