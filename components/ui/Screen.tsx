import type { ReactNode } from 'react';
import { ScreenFrame } from './ScreenFrame';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';
import { ScrollContent } from './ScrollContent';

type Props = ScreenHeaderProps & { children: ReactNode; testID?: string };

/** A screen with a header and a scrolling body. A screen with a virtualized list composes the parts itself. */
export function Screen({ children, testID, ...headerProps }: Props): ReactNode {
  return (
    <ScreenFrame testID={testID}>
      <ScreenHeader {...headerProps} />
      <ScrollContent>{children}</ScrollContent>
    </ScreenFrame>
  );
}
