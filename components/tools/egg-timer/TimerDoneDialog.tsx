import { useEffect, useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet, Vibration, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Dialog, dialogStyles } from '@/components/ui/Dialog';
import { SPACE } from '@/constants/tokens';
import { useLocale } from '@/context/locale';
import { useTimerActions } from '@/context/timer';
import { formatDay, formatTime } from '@/lib/format-timestamp';
import { getAlertText, type RunningTimer } from '@/lib/timer/timer';
import { Egg, getYolkFirmness } from './Egg';

const VIBRATION_PATTERN_MS = [0, 500, 300, 500, 300, 500, 300, 500];

// A later alert means that the app was closed at the end, so the user has just returned to it.
const MAX_VIBRATION_DELAY_MS = 2000;

// The dialog appears unannounced, so a tap that was meant for the screen behind it must not dismiss it.
const INPUT_DELAY_MS = 800;

export function TimerDoneDialog({ timer }: { timer: RunningTimer }): ReactNode {
  const { reset } = useTimerActions();
  const { uses24HourClock } = useLocale().device;
  const [shownAt] = useState(Date.now);
  const { title, body } = getAlertText(timer);
  const isOnTime = shownAt - timer.endsAt <= MAX_VIBRATION_DELAY_MS;

  useEffect(() => {
    Keyboard.dismiss();
    if (!isOnTime) return;
    Vibration.vibrate(VIBRATION_PATTERN_MS);
    return () => Vibration.cancel();
  }, [isOnTime]);

  function dismissAlert(): void {
    if (Math.abs(Date.now() - shownAt) >= INPUT_DELAY_MS) void reset();
  }

  return (
    <Dialog
      title={title}
      message={body}
      onClose={dismissAlert}
      footer={<Button label="Done" onPress={dismissAlert} style={dialogStyles.button} />}
    >
      <View style={styles.summary}>
        <Egg height={112} firmness={getYolkFirmness(timer.doneness)} />
        <AppText variant="caption" color="secondaryText">
          {formatDay(timer.endsAt, shownAt)} at {formatTime(timer.endsAt, uses24HourClock)}
        </AppText>
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({ summary: { alignItems: 'center', gap: SPACE.sm } });
