import type { ReactNode } from 'react';
import { AppText } from '@/components/ui/AppText';

/** An assumption or a limit of the figures above it. */
export function Note({ children }: { children: ReactNode }): ReactNode {
  return (
    <AppText variant="caption" color="secondaryText">
      {children}
    </AppText>
  );
}
