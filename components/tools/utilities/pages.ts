import { EggTimerPage } from '../egg-timer/EggTimerPage';
import type { ToolPageRegistry } from '../shared/page-registry';
import { PasswordPage } from './PasswordPage';

export const UTILITY_PAGES = {
  password: () => PasswordPage,
  'egg-timer': () => EggTimerPage,
} satisfies Partial<ToolPageRegistry>;
