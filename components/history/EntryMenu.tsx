import type { ReactNode } from 'react';
import { ActionMenu, type MenuAction } from '@/components/ui/ActionMenu';
import { useCopyText } from '@/context/clipboard';
import { useLocale } from '@/context/locale';
import { useSetting } from '@/context/settings';
import { useStores } from '@/context/stores';
import { formatExpression } from '@/lib/expression/format-expression';
import type { HistoryEntry } from '@/lib/history/history-entry';
import { formatNumber, formatNumberForCopy } from '@/lib/number-format/format-number';

// A longer expression would push the actions out of view.
const MAX_SHOWN_EXPRESSION_LENGTH = 80;

type Props = {
  entry: HistoryEntry;
  onComment: () => void;
  /** Called after the expression is loaded into the calculator. */
  onEditExpression: () => void;
  onClose: () => void;
};

export function EntryMenu({ entry, onComment, onEditExpression, onClose }: Props): ReactNode {
  const { calculator, history, toasts } = useStores();
  const { numberFormat } = useLocale();
  const decimalPlaces = useSetting('decimalPlaces');
  const copyText = useCopyText();
  const expression = formatExpression(entry.expression, numberFormat);

  const actions: MenuAction[] = [
    {
      title: entry.pinned ? 'Unpin' : 'Pin',
      icon: entry.pinned ? 'pin' : 'pin-outline',
      onSelect() {
        history.togglePin(entry.id);
        toasts.show(entry.pinned ? 'Unpinned' : 'Pinned to the top');
      },
    },
    { title: 'Comment', icon: 'chatbubble-outline', onSelect: onComment },
    {
      title: 'Copy',
      icon: 'copy-outline',
      onSelect: () =>
        copyText(formatNumberForCopy(entry.result, numberFormat, decimalPlaces), 'Result copied'),
    },
    {
      title: 'Edit expression',
      icon: 'create-outline',
      onSelect() {
        calculator.replaceExpression(entry.expression);
        onEditExpression();
      },
    },
    {
      title: 'Delete',
      icon: 'trash-outline',
      isDestructive: true,
      onSelect() {
        history.deleteEntry(entry.id);
        toasts.show('Calculation deleted');
      },
    },
  ];

  return (
    <ActionMenu
      title={formatNumber(entry.result, numberFormat, decimalPlaces)}
      message={expression.length > MAX_SHOWN_EXPRESSION_LENGTH ? undefined : expression}
      actions={actions}
      onClose={onClose}
    />
  );
}
