import type { ReactNode } from 'react';
import { Image, StyleSheet } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { GradientCard } from '@/components/ui/GradientCard';
import { MAX_FIXED_FONT_SCALE, SPACE } from '@/constants/tokens';

const LOGO = require('../../assets/images/splash-dark.png');

type Props = { headline: string; caption: string; isCompact: boolean };

export function UpgradeHero({ headline, caption, isCompact }: Props): ReactNode {
  const styles = isCompact ? compactStyles : regularStyles;
  return (
    <GradientCard style={styles.card}>
      {!isCompact && <Image source={LOGO} aria-hidden style={regularStyles.logo} />}
      <AppText variant="label" color="onGradientSecondary" style={styles.text}>
        Sumdeck Premium
      </AppText>
      <AppText
        role="heading"
        aria-level={2}
        variant={isCompact ? 'title' : 'hero'}
        color="onGradient"
        maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
        style={styles.text}
      >
        {headline}
      </AppText>
      <AppText variant={isCompact ? 'caption' : 'body'} color="onGradientSecondary" style={styles.text}>
        {caption}
      </AppText>
    </GradientCard>
  );
}

const regularStyles = StyleSheet.create({
  card: { alignItems: 'center', gap: SPACE.sm, padding: SPACE.xl, paddingTop: SPACE.sm },
  // The image has a transparent margin.
  logo: { width: 104, height: 104, marginBottom: -SPACE.md },
  text: { textAlign: 'center' },
});

const compactStyles = StyleSheet.create({
  card: { gap: SPACE.xs, padding: SPACE.lg },
  text: { textAlign: 'left' },
});
