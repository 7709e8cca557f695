import type { Scene } from '../support/scene';

export const scenes: Scene[] = [{ name: 'calculator-first-launch' }];
