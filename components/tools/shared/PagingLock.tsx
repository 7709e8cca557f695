import { useContext, type ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { PagingLockContext } from './carousel-context';

/** A drag that starts inside does not page the carousel. */
export function PagingLock({ children }: { children: ReactNode }): ReactNode {
  const isPagingLocked = useContext(PagingLockContext);
  // The gesture never activates, because activation would cancel the touch of a native control.
  const gesture = Gesture.Manual().onTouchesDown((_event, manager) => {
    isPagingLocked?.set(true);
    manager.fail();
  });
  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false}>{children}</View>
    </GestureDetector>
  );
}
