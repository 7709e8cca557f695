import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { ScreenFrame } from '@/components/ui/ScreenFrame';
import { ScreenHeader, type ScreenHeaderProps } from '@/components/ui/ScreenHeader';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { SPACE } from '@/constants/tokens';

/** A screen that keeps the buttons under the focused field above the keyboard too, except in landscape. */
export function FormScreen({
  children,
  ...headerProps
}: ScreenHeaderProps & { children: ReactNode }): ReactNode {
  const { width, height } = useWindowDimensions();
  return (
    <ScreenFrame>
      <ScreenHeader {...headerProps} />
      <ScrollContent bottomOffset={height > width ? height / 4 : SPACE.sm}>{children}</ScrollContent>
    </ScreenFrame>
  );
}
