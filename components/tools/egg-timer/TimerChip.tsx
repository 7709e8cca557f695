import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { DisplayPill } from '@/components/calculator/display/DisplayPill';
import { Icon } from '@/components/ui/Icon';
import { useRecord } from '@/context/stores';
import { useRemainingSeconds } from '@/context/timer';
import { formatClock, formatSpokenDuration, TIMER_RECORD, type Timer } from '@/lib/timer/timer';

function CountdownChip({ timer }: { timer: Timer }): ReactNode {
  const remainingSeconds = useRemainingSeconds(timer);
  const isPaused = timer.status === 'paused';
  return (
    <DisplayPill
      testID="timer-chip"
      label={formatClock(remainingSeconds)}
      isNumeric
      accessibilityLabel={`Egg timer, ${isPaused ? 'paused, ' : ''}${formatSpokenDuration(remainingSeconds)} left`}
      leading={<Icon name={isPaused ? 'pause' : 'egg'} size={14} color="onGradient" />}
      onPress={() => router.navigate({ pathname: '/tools', params: { tool: 'egg-timer' } })}
    />
  );
}

/** The running or paused egg timer, on the calculator's display. */
export function TimerChip(): ReactNode {
  const { timer } = useRecord(TIMER_RECORD).data;
  return timer && <CountdownChip timer={timer} />;
}
