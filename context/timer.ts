import { useSyncExternalStore } from 'react';
import { getRemainingMs, TIMER_RECORD, type Timer } from '@/lib/timer/timer';
import { createTimerActions, type TimerActions } from '@/stores/timer-actions';
import { useServices } from './services';
import { useStores } from './stores';

const SECOND_MS = 1000;

export function useTimerActions(): TimerActions {
  const { notifications } = useServices();
  const { records, toasts } = useStores();
  return createTimerActions({ record: records.get(TIMER_RECORD), notifications, toasts });
}

/** Calls `onTick` at each whole second before the end of a running `timer`. Returns the unsubscribe function. */
function subscribeToTicks(timer: Timer, onTick: () => void): () => void {
  let timeoutId: ReturnType<typeof setTimeout> | undefined;
  function scheduleTick(): void {
    const remainingMs = getRemainingMs(timer, Date.now());
    if (timer.status === 'paused' || remainingMs === 0) return;
    timeoutId = setTimeout(
      () => {
        scheduleTick();
        onTick();
      },
      remainingMs % SECOND_MS || SECOND_MS,
    );
  }
  scheduleTick();
  return () => clearTimeout(timeoutId);
}

/** Re-renders the caller once a second. The value is read from the clock, so missed ticks do not affect it. */
export function useRemainingSeconds(timer: Timer): number {
  return useSyncExternalStore(
    (onTick) => subscribeToTicks(timer, onTick),
    () => Math.ceil(getRemainingMs(timer, Date.now()) / SECOND_MS),
  );
}
