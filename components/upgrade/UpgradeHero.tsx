import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { GradientCard } from '@/components/ui/GradientCard';
import { MAX_FIXED_FONT_SCALE, SPACE } from '@/constants/tokens';

type Props = { headline: string; caption: string; isCompact: boolean };

export function UpgradeHero({ headline, caption, isCompact }: Props): ReactNode {
  return (
    <GradientCard style={[styles.card, isCompact && styles.compactCard]}>
      <AppText variant="label" color="onGradientSecondary">
        Sumdeck Premium
      </AppText>
      <AppText
        role="heading"
        aria-level={2}
        variant={isCompact ? 'title' : 'hero'}
        color="onGradient"
        maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
      >
        {headline}
      </AppText>
      <AppText variant={isCompact ? 'caption' : 'body'} color="onGradientSecondary">
        {caption}
      </AppText>
    </GradientCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.sm, padding: SPACE.xl },
  compactCard: { gap: SPACE.xs, padding: SPACE.lg },
});
