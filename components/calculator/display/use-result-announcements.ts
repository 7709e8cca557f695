import { useEffect } from 'react';
import { announceMessage } from '@/components/ui/announce-message';
import { useLocale } from '@/context/locale';
import { useSetting } from '@/context/settings';
import { formatDisplayValue } from '@/lib/calculator/format-display-value';
import type { SessionStore } from '@/stores/sessions/session-store';

/** Has the screen reader speak each final result, including a repeated one and "Error". */
export function useResultAnnouncements(store: SessionStore): void {
  const { numberFormat } = useLocale();
  const decimalPlaces = useSetting('decimalPlaces');
  useEffect(
    () =>
      store.subscribe(({ session: { calculator } }, previous) => {
        if (calculator === previous.session.calculator || !calculator.justEvaluated) return;
        announceMessage(formatDisplayValue(calculator, numberFormat, decimalPlaces));
      }),
    [store, numberFormat, decimalPlaces],
  );
}
