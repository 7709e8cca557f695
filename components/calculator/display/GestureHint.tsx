import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { FIXED_COLORS } from '@/constants/palette';
import { MAX_FIXED_FONT_SCALE, RADIUS, SPACE } from '@/constants/tokens';
import { useActiveSession } from '@/context/sessions';
import { useDismissHint, useNextHint } from '../hints';
import type { DisplayMetrics } from './display-metrics';

const MAX_WIDTH = 240;

/** Uses the space beside the zero of an empty display, so it never covers a calculation. */
export function GestureHint({ metrics }: { metrics: DisplayMetrics }): ReactNode {
  const hint = useNextHint();
  const dismissHint = useDismissHint();
  const isDisplayEmpty = useActiveSession((state) => state.session.calculator.expression === '');
  if (!hint || !isDisplayEmpty) return null;
  const width = Math.min(MAX_WIDTH, metrics.contentWidth - metrics.valueFontSize);
  return (
    <Touchable
      accessibilityLabel={`${hint.text}. Dismiss tip`}
      onPress={() => dismissHint(hint.id)}
      style={[styles.hint, { left: metrics.padding, bottom: metrics.paddingBottom + SPACE.xs, width }]}
    >
      <Icon name={hint.icon} size={18} color="onGradient" />
      <AppText
        variant="caption"
        color="onGradient"
        maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
        style={styles.text}
      >
        {hint.text}
      </AppText>
      <Icon name="close" size={16} color="onGradient" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  hint: {
    position: 'absolute',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.button,
    backgroundColor: FIXED_COLORS.gradientOverlay,
  },
  text: { flex: 1 },
});
