import type { Doneness } from '@/lib/timer/timer';

export const DONENESS_TEXTS: Record<Doneness, { name: string; description: string }> = {
  soft: { name: 'Soft', description: 'Set white, runny yolk' },
  jammy: { name: 'Jammy', description: 'Firm white, thick and sticky yolk' },
  medium: { name: 'Medium', description: 'Nearly set, with a soft center' },
  hard: { name: 'Hard', description: 'Set all the way through' },
};
