import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADIUS } from '@/constants/tokens';
import { createStyleHook } from '@/context/palette';

/** The background and safe-area padding of every screen. */
export function ScreenFrame({ children, testID }: { children: ReactNode; testID?: string }): ReactNode {
  const styles = useStyles();
  const { top, right, bottom, left } = useSafeAreaInsets();
  return (
    <View
      role="main"
      testID={testID}
      style={[
        styles.frame,
        { paddingTop: top, paddingRight: right, paddingBottom: bottom, paddingLeft: left },
      ]}
    >
      <View style={styles.backdrop}>
        <View style={[styles.circle, styles.upperCircle]} />
        <View style={[styles.circle, styles.lowerCircle]} />
      </View>
      {children}
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  frame: { flex: 1, backgroundColor: palette.background },
  backdrop: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' },
  circle: { position: 'absolute', borderRadius: RADIUS.full, backgroundColor: palette.accent, opacity: 0.06 },
  upperCircle: { width: 260, height: 260, top: -90, right: -80 },
  lowerCircle: { width: 190, height: 190, top: 190, left: -80 },
}));
