import type { IconName } from '@/components/ui/Icon';
import { useSetting } from '@/context/settings';
import { useStores } from '@/context/stores';

const HINTS = [
  { id: 'keypad-swipe', icon: 'swap-horizontal', text: 'Swipe the keypad to open the tools' },
  { id: 'keypad-long-press', icon: 'hand-left-outline', text: 'Hold any key to rearrange the keypad' },
] as const satisfies { id: string; icon: IconName; text: string }[];

type Hint = (typeof HINTS)[number];

export function useNextHint(): Hint | undefined {
  const dismissedHintIds = useSetting('dismissedHintIds');
  return HINTS.find(({ id }) => !dismissedHintIds.includes(id));
}

/** A hint is dismissed by its button or by using its gesture. */
export function useDismissHint(): (hintId: Hint['id']) => void {
  const { settings } = useStores();
  return (hintId) =>
    settings.update((current) =>
      current.dismissedHintIds.includes(hintId)
        ? current
        : { ...current, dismissedHintIds: [...current.dismissedHintIds, hintId] },
    );
}
