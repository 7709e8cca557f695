import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { AppState } from 'react-native';
import { useRecord } from '@/context/stores';
import { useRemainingSeconds, useTimerActions } from '@/context/timer';
import { TIMER_RECORD, type RunningTimer } from '@/lib/timer/timer';
import { TimerDoneDialog } from './TimerDoneDialog';

function EndWatcher({ timer }: { timer: RunningTimer }): ReactNode {
  return useRemainingSeconds(timer) === 0 && <TimerDoneDialog timer={timer} />;
}

/** Alerts on any screen when the timer ends, and reschedules its notification at launch and on each return. */
export function TimerAlert(): ReactNode {
  const { data, isLoaded } = useRecord(TIMER_RECORD);
  const actions = useTimerActions();
  const reschedule = useEffectEvent(() => void actions.reschedule());

  useEffect(() => {
    if (!isLoaded) return;
    reschedule();
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') reschedule();
    });
    return () => subscription.remove();
  }, [isLoaded]);

  return data.timer?.status === 'running' && <EndWatcher timer={data.timer} />;
}
