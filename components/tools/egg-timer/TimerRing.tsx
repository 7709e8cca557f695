import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Circle } from 'react-native-progress';
import { AppText } from '@/components/ui/AppText';
import { FittedNumber } from '@/components/ui/FittedNumber';
import { MAX_FIXED_FONT_SCALE, SPACE } from '@/constants/tokens';
import { useLocale } from '@/context/locale';
import { usePalette } from '@/context/palette';
import { useRemainingSeconds } from '@/context/timer';
import { formatTime } from '@/lib/format-timestamp';
import { formatClock, formatSpokenDuration, type Timer, type TimerPlan } from '@/lib/timer/timer';
import { NO_VALUE } from '../shared/use-formatters';
import { usePageLayout } from '../shared/use-page-layout';
import { Egg, getYolkFirmness } from './Egg';

const MAX_RING_SIZE = 400;

// The ring's largest share of the window. An idle ring is smaller, to leave room for the choices.
const WINDOW_FRACTIONS = {
  sideBySide: { width: 0.4, height: 0.68 },
  idle: { width: 0.82, height: 0.32 },
  counting: { width: 0.82, height: 0.44 },
};

type RingProps = {
  seconds: number | null;
  caption: string;
  progress: number;
  firmness: number;
  isIdle?: boolean;
};

function Ring({ seconds, caption, progress, firmness, isIdle }: RingProps): ReactNode {
  const palette = usePalette();
  const { width, height } = useWindowDimensions();
  const portraitLayout = isIdle ? 'idle' : 'counting';
  const fractions = WINDOW_FRACTIONS[usePageLayout().isSideBySide ? 'sideBySide' : portraitLayout];
  const size = Math.round(Math.min(MAX_RING_SIZE, width * fractions.width, height * fractions.height));
  return (
    <View
      accessible
      role="timer"
      accessibilityLabel={seconds === null ? caption : `${formatSpokenDuration(seconds)}. ${caption}`}
      style={styles.ring}
    >
      {/* The library animates on the JavaScript thread, and a step of one second needs no animation. */}
      <Circle
        animated={false}
        size={size}
        thickness={Math.round(size * 0.045)}
        borderWidth={0}
        strokeCap="round"
        progress={progress}
        color={palette.accent}
        unfilledColor={palette.border}
      />
      <View style={[styles.center, { paddingHorizontal: size * 0.14 }]}>
        <Egg height={size * 0.36} firmness={firmness} />
        <FittedNumber
          testID="timer-clock"
          text={seconds === null ? NO_VALUE : formatClock(seconds)}
          maxFontSize={Math.round(size * 0.19)}
          align="center"
        />
        <AppText variant="caption" color="secondaryText" maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}>
          {caption}
        </AppText>
      </View>
    </View>
  );
}

/** Shows the selected time and the yolk that it gives. `plan` is null while the custom time is invalid. */
export function IdleRing({ plan }: { plan: TimerPlan | null }): ReactNode {
  return (
    <Ring
      seconds={plan && plan.durationMs / 1000}
      caption={plan ? 'Not started' : 'Enter a time'}
      isIdle
      progress={0}
      firmness={getYolkFirmness(plan?.doneness ?? null)}
    />
  );
}

/** The only part of the page that re-renders each second. */
export function CountdownRing({ timer }: { timer: Timer }): ReactNode {
  const { uses24HourClock } = useLocale().device;
  const remainingSeconds = useRemainingSeconds(timer);
  const progress = 1 - (remainingSeconds * 1000) / timer.durationMs;
  return (
    <Ring
      seconds={remainingSeconds}
      caption={timer.status === 'paused' ? 'Paused' : `Ready at ${formatTime(timer.endsAt, uses24HourClock)}`}
      progress={progress}
      firmness={progress * getYolkFirmness(timer.doneness)}
    />
  );
}

const styles = StyleSheet.create({
  ring: { alignSelf: 'center', marginVertical: SPACE.sm },
  center: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
});
