import { useIsPremium } from '@/context/premium';
import { useActiveSession } from '@/context/sessions';
import { getActiveSlot, getSlotCount } from '@/lib/sessions/memory';

/** The values of the active session's slots that the current tier shows. */
export function useSlots(): { values: string[]; activeIndex: number } {
  const isPremium = useIsPremium();
  const memory = useActiveSession((state) => state.session.memory);
  const activeIndex = useActiveSession((state) => getActiveSlot(state.session, isPremium));
  return { values: memory.slice(0, getSlotCount(isPremium)), activeIndex };
}
