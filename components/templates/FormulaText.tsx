import type { ReactNode } from 'react';
import { AppText } from '@/components/ui/AppText';
import { useLocale } from '@/context/locale';
import { formatStoredFormula } from '@/lib/templates/formula';

/** A stored formula with its placeholders in the accent color. */
export function FormulaText({ formula }: { formula: string }): ReactNode {
  // The capture group puts the placeholders at the odd indexes.
  const parts = formatStoredFormula(formula, useLocale().numberFormat).split(/(\{[^{}]*\})/);
  return (
    <AppText variant="control" color="secondaryText">
      {parts.map((part, index) =>
        index % 2 === 0 ? (
          part
        ) : (
          <AppText key={index} variant="control" color="accent">
            {part}
          </AppText>
        ),
      )}
    </AppText>
  );
}
