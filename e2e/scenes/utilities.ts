import type { Scene } from '../support/scene';

const PASSWORD_URL = '/tools?tool=password';
const TIMER_URL = '/tools?tool=egg-timer';
const JAMMY_EGG = { doneness: 'jammy', durationMs: 420_000 };

function createToolRecords(toolId, values) {
  return { [`tool:${toolId}`]: { toolId, values, updatedAt: 0 } };
}

function createTimerRecords(timer) {
  return { timer: { timer, isNotificationBlocked: false, hasExplainedExactAlarms: false } };
}

const PAUSED_RECORDS = createTimerRecords({ ...JAMMY_EGG, status: 'paused', remainingMs: 160_000 });

export const scenes: Scene[] = [
  { name: 'password-default', url: PASSWORD_URL },
  {
    name: 'password-longest-with-symbols',
    url: PASSWORD_URL,
    records: createToolRecords('password', {
      length: '64',
      symbols: [...'!@#$%&*?'],
      excludesLookAlikes: true,
    }),
    async prepare(page) {
      await page.getByRole('button', { name: 'Choose symbols' }).click();
      await page.getByRole('checkbox', { name: '/' }).scrollIntoViewIfNeeded();
    },
  },
  { name: 'password-words', url: PASSWORD_URL, records: createToolRecords('password', { mode: 'words' }) },
  { name: 'timer-idle', url: TIMER_URL },
  {
    name: 'timer-custom-invalid',
    url: TIMER_URL,
    records: createToolRecords('egg-timer', { mode: 'custom', minutes: '120', seconds: '30' }),
  },
  {
    name: 'timer-running',
    url: TIMER_URL,
    records: PAUSED_RECORDS,
    prepare: (page) => page.getByRole('button', { name: 'Resume' }).click(),
  },
  { name: 'timer-paused', url: TIMER_URL, records: PAUSED_RECORDS },
  { name: 'timer-chip', records: PAUSED_RECORDS },
  {
    name: 'timer-done',
    records: createTimerRecords({ ...JAMMY_EGG, status: 'running', endsAt: Date.now() - 60_000 }),
  },
];
