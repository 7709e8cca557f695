import type { KeyId } from '@/constants/keys';
import { insertValue, moveCaret, pressKey, replaceExpression } from '@/lib/calculator/calculator';
import { ERROR_VALUE, type CalculatorState, type Transition } from '@/lib/calculator/calculator-state';
import { completeCalculation } from '@/lib/calculator/equals';
import { pasteText } from '@/lib/calculator/paste';
import type { NumberFormat } from '@/lib/number-format/number-format';
import { accumulateValue, getActiveSlot, getSlotCount } from '@/lib/sessions/memory';
import type { Session } from '@/lib/sessions/session';
import type { ToastStore } from '../toast-store';
import type { SessionStore } from './session-store';

type Dependencies = { getActiveStore: () => SessionStore; isPremium: () => boolean; toasts: ToastStore };

/** Calculator and memory input for the active session. */
export type CalculatorActions = {
  pressKey(keyId: KeyId): void;
  /** `value` is a decimal string. */
  insertValue(value: string): void;
  /** `expression` is stored expression text, as in a history entry. */
  replaceExpression(expression: string): void;
  moveCaret(caret: number): void;
  paste(text: string, format: NumberFormat): void;
  selectSlot(slotIndex: number): void;
  accumulateInSlot(operator: '+' | '−'): void;
  recallSlot(): void;
  clearSlot(): void;
  clearAllSlots(): void;
};

export function createCalculatorActions({
  getActiveStore,
  isPremium,
  toasts,
}: Dependencies): CalculatorActions {
  const getSession = (): Session => getActiveStore().getState().session;
  const getSlotIndex = (): number => getActiveSlot(getSession(), isPremium());

  function applyTransition({ state: calculator, calculation, refusal }: Transition): void {
    if (refusal) toasts.show(refusal, 'error');
    if (calculation) getActiveStore().perform({ kind: 'calculation', changes: { calculator }, calculation });
    else if (calculator !== getSession().calculator) getActiveStore().update({ calculator });
  }

  const getCalculator = (): CalculatorState => getSession().calculator;

  function accumulateInSlot(operator: '+' | '−'): void {
    const transition = completeCalculation(getCalculator());
    const { state: calculator, calculation } = transition;
    if (transition.refusal || [ERROR_VALUE, '0'].includes(calculator.displayValue)) {
      return applyTransition(transition);
    }
    const slotIndex = getSlotIndex();
    const slotValue = accumulateValue(getSession().memory[slotIndex], operator, calculator.displayValue);
    if (slotValue === null)
      return applyTransition({ ...transition, refusal: 'That total is too large for memory.' });
    const memory = getSession().memory.map((value, index) => (index === slotIndex ? slotValue : value));
    const kind = operator === '+' ? 'memory-add' : 'memory-subtract';
    getActiveStore().perform({ kind, changes: { calculator, memory }, calculation });
  }

  function clearSlots(
    kind: 'memory-clear' | 'memory-clear-all',
    isCleared: (index: number) => boolean,
  ): void {
    const { memory } = getSession();
    if (memory.every((value, index) => value === '0' || !isCleared(index))) return;
    const clearedMemory = memory.map((value, index) => (isCleared(index) ? '0' : value));
    getActiveStore().perform({ kind, changes: { memory: clearedMemory } });
  }

  return {
    pressKey: (keyId) => applyTransition(pressKey(getCalculator(), keyId)),
    insertValue: (value) => applyTransition(insertValue(getCalculator(), value)),
    replaceExpression: (expression) => applyTransition(replaceExpression(getCalculator(), expression)),
    moveCaret: (caret) => applyTransition(moveCaret(getCalculator(), caret)),
    paste: (text, format) => applyTransition(pasteText(getCalculator(), text, format)),
    selectSlot: (activeSlot) => getActiveStore().update({ activeSlot }),
    accumulateInSlot,
    recallSlot: () => applyTransition(insertValue(getCalculator(), getSession().memory[getSlotIndex()])),
    clearSlot: () => clearSlots('memory-clear', (index) => index === getSlotIndex()),
    // Slots that a downgrade hides keep their values.
    clearAllSlots: () => clearSlots('memory-clear-all', (index) => index < getSlotCount(isPremium())),
  };
}
