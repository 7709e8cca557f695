import { useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { SPACE } from '@/constants/tokens';
import { useTimerActions } from '@/context/timer';
import type { Timer, TimerPlan } from '@/lib/timer/timer';
import { ExactAlarmPrompt } from './TimerNotices';

type Props = { timer: Timer | null; plan: TimerPlan | null };

export function TimerControls({ timer, plan }: Props): ReactNode {
  const actions = useTimerActions();
  const [isPermissionAnswered, setIsPermissionAnswered] = useState(false);

  async function startTimer(): Promise<void> {
    if (!plan) return;
    Keyboard.dismiss();
    await actions.start(plan);
    setIsPermissionAnswered(true);
  }

  if (!timer) return <Button label="Start" icon="play" disabled={!plan} onPress={startTimer} />;
  const isRunning = timer.status === 'running';
  return (
    <View style={styles.row}>
      <Button label="Reset" variant="secondary" onPress={actions.reset} style={styles.button} />
      <Button
        label={isRunning ? 'Pause' : 'Resume'}
        icon={isRunning ? 'pause' : 'play'}
        onPress={isRunning ? actions.pause : actions.resume}
        style={styles.button}
      />
      {isPermissionAnswered && <ExactAlarmPrompt />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACE.sm },
  button: { flexGrow: 1, minWidth: '35%' },
});
