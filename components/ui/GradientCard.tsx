import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { RADIUS } from '@/constants/tokens';
import { usePalette } from '@/context/palette';

const TOP_LEFT = { x: 0, y: 0 };
const BOTTOM_RIGHT = { x: 1, y: 1 };

/** The palette's diagonal gradient. Text on it uses the `onGradient` colors. */
export function GradientCard({ style, children, ...props }: ViewProps): ReactNode {
  const { gradient } = usePalette();
  return (
    <View style={[styles.card, { backgroundColor: gradient[1] }, style]} {...props}>
      <LinearGradient colors={gradient} start={TOP_LEFT} end={BOTTOM_RIGHT} style={StyleSheet.absoluteFill} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ card: { borderRadius: RADIUS.large, overflow: 'hidden' } });
