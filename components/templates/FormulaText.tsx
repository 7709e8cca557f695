import type { ReactNode } from 'react';
import { AppText } from '@/components/ui/AppText';
import { HighlightedText } from '@/components/ui/HighlightedText';
import { useLocale } from '@/context/locale';
import { usePalette } from '@/context/palette';
import { tokenize } from '@/lib/expression/tokenize';
import { formatStoredFormula } from '@/lib/templates/formula';

/** A stored formula with its placeholders in the accent color. */
export function FormulaText({ formula }: { formula: string }): ReactNode {
  const palette = usePalette();
  const text = formatStoredFormula(formula, useLocale().numberFormat);
  const ranges = tokenize(text)
    .filter(({ type }) => type === 'placeholder')
    .map((token) => ({ start: token.index, end: token.index + token.text.length }));
  return (
    <AppText variant="control" color="secondaryText">
      <HighlightedText text={text} ranges={ranges} markStyle={{ color: palette.accent }} />
    </AppText>
  );
}
