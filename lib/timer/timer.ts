import * as v from 'valibot';
import { createIntegerRangeSchema, timestampSchema } from '@/lib/storage/field-schemas';
import { defineObjectRecord } from '@/lib/storage/record-definition';

/** 99:59, the longest time that fits the clock. */
export const MAX_TIMER_SECONDS = 5999;

export const DONENESS_LEVELS = ['soft', 'jammy', 'medium', 'hard'] as const;
export type Doneness = (typeof DONENESS_LEVELS)[number];

const durationSchema = createIntegerRangeSchema(1, MAX_TIMER_SECONDS * 1000);

const planSchema = v.object({
  durationMs: durationSchema,
  /** null for a custom time. */
  doneness: v.nullable(v.picklist(DONENESS_LEVELS)),
});

const timerSchema = v.variant('status', [
  // A timer stays `running` after `endsAt`, until the user dismisses its alert.
  v.object({ ...planSchema.entries, status: v.literal('running'), endsAt: timestampSchema }),
  v.object({ ...planSchema.entries, status: v.literal('paused'), remainingMs: durationSchema }),
]);

export type TimerPlan = v.InferOutput<typeof planSchema>;
export type Timer = v.InferOutput<typeof timerSchema>;
export type RunningTimer = Extract<Timer, { status: 'running' }>;

/** Describes this device only, so it is not part of a backup. */
export const TIMER_RECORD = defineObjectRecord(
  'timer',
  v.object({
    timer: v.nullable(timerSchema),
    isNotificationBlocked: v.boolean(),
    hasExplainedExactAlarms: v.boolean(),
  }),
  { timer: null, isNotificationBlocked: false, hasExplainedExactAlarms: false },
);

export type TimerRecord = v.InferOutput<typeof TIMER_RECORD.schema>;

/** Never negative, and never above the duration, even if the device's clock is set back. */
export function getRemainingMs(timer: Timer, now: number): number {
  const remainingMs = timer.status === 'running' ? timer.endsAt - now : timer.remainingMs;
  return Math.min(Math.max(remainingMs, 0), timer.durationMs);
}

export function startTimer({ durationMs, doneness }: TimerPlan, now: number): Timer {
  return { status: 'running', durationMs, doneness, endsAt: now + durationMs };
}

/** A timer that has ended is returned unchanged, so that its alert is not lost. */
export function pauseTimer(timer: Timer, now: number): Timer {
  const remainingMs = getRemainingMs(timer, now);
  if (remainingMs === 0) return timer;
  return { status: 'paused', durationMs: timer.durationMs, doneness: timer.doneness, remainingMs };
}

export function resumeTimer(timer: Timer, now: number): Timer {
  if (timer.status === 'running') return timer;
  return {
    status: 'running',
    durationMs: timer.durationMs,
    doneness: timer.doneness,
    endsAt: now + timer.remainingMs,
  };
}

/** Returns `m:ss`. */
export function formatClock(totalSeconds: number): string {
  return `${Math.floor(totalSeconds / 60)}:${String(totalSeconds % 60).padStart(2, '0')}`;
}

/** Returns `6 minutes 30 seconds`. A screen reader would read `6:30` as a time of day. */
export function formatSpokenDuration(totalSeconds: number): string {
  const minutes = Math.floor(totalSeconds / 60);
  const seconds = totalSeconds % 60;
  const minutesText = `${minutes} ${minutes === 1 ? 'minute' : 'minutes'}`;
  const secondsText = `${seconds} ${seconds === 1 ? 'second' : 'seconds'}`;
  if (minutes === 0) return secondsText;
  return seconds === 0 ? minutesText : `${minutesText} ${secondsText}`;
}

/** The text of both the notification and the in-app alert. */
export function getAlertText({ doneness, durationMs }: TimerPlan): { title: string; body: string } {
  return doneness
    ? { title: 'Your eggs are ready', body: 'Move them to cold water to stop the cooking.' }
    : { title: 'Time’s up', body: `Your ${formatClock(durationMs / 1000)} timer is done.` };
}
