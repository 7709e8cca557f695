import { useReducedMotion } from 'react-native-reanimated';
import { useStore } from 'zustand';
import type { Settings } from '@/lib/settings/settings';
import type { HapticEffect } from '@/services/haptics';
import { useServices } from './services';
import { useStores } from './stores';

export function useSetting<Name extends keyof Settings>(name: Name): Settings[Name] {
  return useStore(useStores().settings, (state) => state.data[name]);
}

export function useUpdateSettings(): (changes: Partial<Settings>) => void {
  const { settings } = useStores();
  return (changes) => settings.update((current) => ({ ...current, ...changes }));
}

/** False when the animations setting is off or the system asks for reduced motion. */
export function useIsAnimationEnabled(): boolean {
  const isSettingEnabled = useSetting('animations');
  const isMotionReduced = useReducedMotion();
  return isSettingEnabled && !isMotionReduced;
}

export function usePlayHaptic(): (effect: HapticEffect) => void {
  const { haptics } = useServices();
  const { settings } = useStores();
  return (effect) => {
    if (settings.getState().data.haptics) haptics.play(effect);
  };
}
