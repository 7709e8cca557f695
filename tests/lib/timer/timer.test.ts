import {
  formatClock,
  formatSpokenDuration,
  getAlertText,
  getRemainingMs,
  pauseTimer,
  resumeTimer,
  startTimer,
  TIMER_RECORD,
} from '@/lib/timer/timer';

const START = Date.UTC(2027, 0, 10, 8);
const RUNNING = startTimer({ durationMs: 420_000, doneness: 'jammy' }, START);

test.each([
  ['at the start', 0, 420_000],
  ['while it runs', 100_250, 319_750],
  ['at the end', 420_000, 0],
  ['a day after the end', 86_400_000, 0],
  ['after the clock was set back', -3_600_000, 420_000],
])('the remaining time %s', (_name, elapsedMs, expectedMs) => {
  expect(getRemainingMs(RUNNING, START + elapsedMs)).toBe(expectedMs);
});

test('a paused timer keeps its remaining time', () => {
  expect(getRemainingMs(pauseTimer(RUNNING, START + 20_000), START + 999_000)).toBe(400_000);
});

test('resuming moves the end by the length of the pause', () => {
  const resumed = resumeTimer(pauseTimer(RUNNING, START + 20_000), START + 50_000);
  expect(resumed).toEqual({ ...RUNNING, endsAt: RUNNING.endsAt + 30_000 });
});

test('a timer that has ended cannot be paused', () => {
  expect(pauseTimer(RUNNING, RUNNING.endsAt)).toBe(RUNNING);
});

test('an invalid stored timer is dropped', () => {
  expect(TIMER_RECORD.recover({ timer: { ...RUNNING, endsAt: 'soon' } }).timer).toBeNull();
});

test.each([
  [0, '0:00', '0 seconds'],
  [61, '1:01', '1 minute 1 second'],
  [420, '7:00', '7 minutes'],
  [5999, '99:59', '99 minutes 59 seconds'],
])('%i seconds are shown as %s and spoken as "%s"', (seconds, expectedClock, expectedSpeech) => {
  expect([formatClock(seconds), formatSpokenDuration(seconds)]).toEqual([expectedClock, expectedSpeech]);
});

test('the alert of a custom time names the duration', () => {
  expect(getAlertText({ durationMs: 90_000, doneness: null }).body).toBe('Your 1:30 timer is done.');
});
