import { FREE_SLOT_COUNT, PREMIUM_SLOT_COUNT } from '@/constants/limits';
import { evaluateExpression } from '@/lib/expression/evaluate';
import { toValueText } from '@/lib/expression/tokenize';
import type { Session } from './session';

export function getSlotCount(isPremium: boolean): number {
  return isPremium ? PREMIUM_SLOT_COUNT : FREE_SLOT_COUNT;
}

/** After a downgrade, a hidden slot stays selected in storage and the first slot is used. */
export function getActiveSlot(session: Session, isPremium: boolean): number {
  return session.activeSlot < getSlotCount(isPremium) ? session.activeSlot : 0;
}

/** Returns the new slot value, or null when it would exceed the largest number. */
export function accumulateValue(slotValue: string, operator: '+' | '−', value: string): string | null {
  const result = evaluateExpression(toValueText(slotValue) + operator + toValueText(value));
  return result.ok ? result.value : null;
}
