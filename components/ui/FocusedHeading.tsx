import { useEffect, useRef, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { useServices } from '@/context/services';

/** The heading of a dialog or sheet. It takes the screen reader's focus when it mounts. */
export function FocusedHeading(props: ViewProps): ReactNode {
  const { systemUi } = useServices();
  const viewRef = useRef<View>(null);
  useEffect(() => {
    if (viewRef.current) systemUi.focusScreenReader(viewRef.current);
  }, [systemUi]);
  return <View ref={viewRef} accessible {...props} />;
}
