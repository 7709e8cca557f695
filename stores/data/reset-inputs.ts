import { TOOL_RECORDS } from '@/lib/backup/backup';
import { INITIAL_CALCULATOR_STATE } from '@/lib/calculator/calculator-state';
import { SETTINGS_RECORD } from '@/lib/settings/settings';
import { TIMER_RECORD } from '@/lib/timer/timer';
import type { Services } from '@/services/services';
import type { AppStores } from '../app-stores';

/**
 * Resets the stored state that can cause a render error and is quick to enter again: settings, tool inputs,
 * the timer and each session's expression. The stores must be reloaded afterwards. Rejects when a write fails.
 */
export async function resetInputs({ repository, sessionList }: AppStores, services: Services): Promise<void> {
  await sessionList.loadAll();
  for (const session of sessionList.getState().sessions)
    session.update({ calculator: INITIAL_CALCULATOR_STATE });
  for (const { key } of [SETTINGS_RECORD, TIMER_RECORD, ...TOOL_RECORDS]) repository.remove(key);
  await Promise.allSettled([services.notifications.cancelTimerAlert()]);
  if (!(await repository.flush())) throw new Error('The reset is queued, but a storage write failed');
}
