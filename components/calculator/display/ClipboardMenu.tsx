import type { ReactNode } from 'react';
import { ActionMenu } from '@/components/ui/ActionMenu';
import { useCopyText } from '@/context/clipboard';
import { useLocale } from '@/context/locale';
import { useServices } from '@/context/services';
import { useActiveSession } from '@/context/sessions';
import { useSetting } from '@/context/settings';
import { useStores } from '@/context/stores';
import { ERROR_VALUE } from '@/lib/calculator/calculator-state';
import { formatDisplayValue, formatDisplayValueForCopy } from '@/lib/calculator/format-display-value';
import { formatExpressionForCopy } from '@/lib/expression/format-expression';

export function ClipboardMenu({ onClose }: { onClose: () => void }): ReactNode {
  const state = useActiveSession(({ session }) => session.calculator);
  const { clipboard } = useServices();
  const { calculator, toasts } = useStores();
  const { numberFormat } = useLocale();
  const decimalPlaces = useSetting('decimalPlaces');
  const copyText = useCopyText();

  function paste(): void {
    clipboard.readText().then(
      (text) => calculator.paste(text, numberFormat),
      () => toasts.show('Can’t paste. The clipboard couldn’t be read.', 'error'),
    );
  }

  return (
    <ActionMenu
      title={formatDisplayValue(state, numberFormat, decimalPlaces)}
      onClose={onClose}
      actions={[
        {
          title: 'Copy result',
          icon: 'copy-outline',
          disabled: state.displayValue === ERROR_VALUE,
          onSelect: () =>
            copyText(formatDisplayValueForCopy(state, numberFormat, decimalPlaces), 'Result copied'),
        },
        {
          title: 'Copy expression',
          icon: 'code-outline',
          disabled: state.expression === '',
          onSelect: () =>
            copyText(formatExpressionForCopy(state.expression, numberFormat), 'Expression copied'),
        },
        { title: 'Paste', icon: 'clipboard-outline', onSelect: paste },
      ]}
    />
  );
}
