import type { Page } from '@playwright/test';
import type { Scene } from '../support/scene';

const pressBuy = (page: Page) => page.getByRole('button', { name: /^Buy/ }).click();
const pressRestore = (page: Page) => page.getByRole('button', { name: 'Restore purchases' }).click();

export const scenes: Scene[] = [
  { name: 'upgrade-offer', url: '/upgrade' },
  { name: 'upgrade-busy', url: '/upgrade?feature=templates&billing=slow', prepare: pressBuy },
  { name: 'upgrade-pending', url: '/upgrade?feature=sessions&billing=pending', prepare: pressBuy },
  { name: 'upgrade-cancelled', url: '/upgrade?feature=slots&billing=cancelled', prepare: pressBuy },
  { name: 'upgrade-unavailable', url: '/upgrade?feature=undo&billing=unavailable' },
  { name: 'upgrade-nothing-to-restore', url: '/upgrade?feature=themes', prepare: pressRestore },
  { name: 'upgrade-purchased', url: '/upgrade', prepare: pressBuy },
];
