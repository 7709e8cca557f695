import { useState, type ReactNode } from 'react';
import { Text } from 'react-native';
import { useStore } from 'zustand';
import { FIXED_COLORS } from '@/constants/palette';
import { FONT_FAMILY } from '@/constants/tokens';
import { createStyleHook } from '@/context/palette';
import { useIsPremium } from '@/context/premium';
import { getActiveSlot } from '@/lib/sessions/memory';
import type { SessionStore } from '@/stores/sessions/session-store';
import { MemoryDialog } from '../memory/MemoryDialog';
import { DisplayPill } from './DisplayPill';

/** Names the active slot, with an "M" when it is non-zero. It opens the full values of all slots. */
export function SlotIndicator({ store }: { store: SessionStore }): ReactNode {
  const styles = useStyles();
  const isPremium = useIsPremium();
  const slotIndex = useStore(store, (state) => getActiveSlot(state.session, isPremium));
  const hasValue = useStore(store, (state) => state.session.memory[slotIndex] !== '0');
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  return (
    <>
      <DisplayPill
        label={`Slot ${slotIndex + 1}`}
        accessibilityLabel={`Memory: slot ${slotIndex + 1}, ${hasValue ? 'in use' : 'empty'}`}
        leading={
          hasValue && (
            <Text allowFontScaling={false} style={styles.badge}>
              M
            </Text>
          )
        }
        onPress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && <MemoryDialog onClose={() => setIsDialogOpen(false)} />}
    </>
  );
}

const useStyles = createStyleHook((palette) => ({
  badge: {
    width: 19,
    overflow: 'hidden',
    borderRadius: 5,
    backgroundColor: FIXED_COLORS.onGradient,
    color: palette.gradient[1],
    fontFamily: FONT_FAMILY.bold,
    fontSize: 12,
    lineHeight: 18,
    textAlign: 'center',
  },
}));
