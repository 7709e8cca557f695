import { router } from 'expo-router';
import { useStore } from 'zustand';
import { ERROR_VALUE } from '@/lib/calculator/calculator-state';
import type { SessionState, SessionStore } from '@/stores/sessions/session-store';
import { useStores } from './stores';

export function useActiveSessionStore(): SessionStore {
  return useStore(useStores().sessionList, (state) => state.active);
}

/** Re-renders only when the selected value changes, so `selector` must not create an object. */
export function useActiveSession<Value>(selector: (state: SessionState) => Value): Value {
  return useStore(useActiveSessionStore(), selector);
}

/** The calculator's current value as a decimal string, or null while it shows an error. */
export function useCalculatorValue(): string | null {
  const value = useActiveSession((state) => state.session.calculator.displayValue);
  return value === ERROR_VALUE ? null : value;
}

/** Returns a function that inserts a decimal string into the calculator and shows the calculator. */
export function useSendToCalculator(): (value: string) => void {
  const { calculator } = useStores();
  return (value) => {
    calculator.insertValue(value);
    router.dismissTo('/');
  };
}
