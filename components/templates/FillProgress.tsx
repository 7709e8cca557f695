import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { GradientCard } from '@/components/ui/GradientCard';
import { HighlightedText } from '@/components/ui/HighlightedText';
import { useAnnouncement } from '@/components/ui/use-announcement';
import { FIXED_COLORS } from '@/constants/palette';
import { RADIUS, SPACE } from '@/constants/tokens';
import { useLocale } from '@/context/locale';
import type { Bindings } from '@/lib/expression/evaluate';
import { formatExpression } from '@/lib/expression/format-expression';
import { createFilledExpression } from '@/lib/templates/fill';
import type { Formula } from '@/lib/templates/formula';
import { findMatchRanges } from '@/lib/text-match';

type Props = { formula: Formula; stepIndex: number; values: Bindings };

/** The formula with the values of the earlier steps, and the current placeholder marked. */
export function FillProgress({ formula, stepIndex, values }: Props): ReactNode {
  const { numberFormat } = useLocale();
  const { placeholders } = formula;
  const filledNames = placeholders.slice(0, stepIndex);
  const filledValues = new Map([...values].filter(([name]) => filledNames.includes(name)));
  const text = formatExpression(createFilledExpression(formula, filledValues), numberFormat);
  const ranges = findMatchRanges(text, [`{${placeholders[stepIndex]}}`], (part) => part);
  const progress = `Step ${stepIndex + 1} of ${placeholders.length}`;
  useAnnouncement(progress);
  return (
    <GradientCard style={styles.card}>
      <AppText variant="label" color="onGradientSecondary">
        {progress}
      </AppText>
      <AppText variant="heading" color="onGradient">
        <HighlightedText text={text} ranges={ranges} />
      </AppText>
      <View style={styles.track}>
        {placeholders.map((name, index) => (
          <View key={name} style={[styles.segment, index <= stepIndex && styles.reachedSegment]} />
        ))}
      </View>
    </GradientCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.sm, padding: SPACE.lg },
  track: { flexDirection: 'row', gap: SPACE.xs, marginTop: SPACE.xs },
  segment: { flex: 1, height: 4, borderRadius: RADIUS.full, backgroundColor: FIXED_COLORS.gradientBorder },
  reachedSegment: { backgroundColor: FIXED_COLORS.onGradient },
});
