import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { FIXED_COLORS } from '@/constants/palette';
import { RADIUS, SPACE } from '@/constants/tokens';

type Props = { count: number; activeIndex: number; bottom: number };

export function PageDots({ count, activeIndex, bottom }: Props): ReactNode {
  if (count < 2) return null;
  return (
    <View style={[styles.row, { bottom }]}>
      {Array.from({ length: count }, (_, index) => (
        <View key={index} style={[styles.dot, index === activeIndex && styles.activeDot]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    position: 'absolute',
    alignSelf: 'center',
    flexDirection: 'row',
    gap: SPACE.xs,
    pointerEvents: 'none',
  },
  dot: {
    width: 6,
    height: 6,
    borderRadius: RADIUS.full,
    backgroundColor: FIXED_COLORS.onGradient,
    opacity: 0.5,
  },
  activeDot: { width: 16, opacity: 1 },
});
