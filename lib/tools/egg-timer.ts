import * as v from 'valibot';
import { DONENESS_LEVELS, MAX_TIMER_SECONDS, type Doneness, type TimerPlan } from '@/lib/timer/timer';
import { createIntegerInputSchema } from './input-schemas';

/** For a large egg from the fridge, lowered into boiling water. */
const BASE_SECONDS: Record<Doneness, number> = { soft: 360, jammy: 420, medium: 510, hard: 660 };

/** Mass relative to a large egg. The US sizes weigh 21, 24 and 27 ounces a dozen. */
const RELATIVE_MASSES = { medium: 21 / 24, large: 1, 'extra-large': 27 / 24 };

const ROOM_TEMPERATURE_REDUCTION_SECONDS = 60;
const ROUNDING_STEP_SECONDS = 5;

const eggSchema = v.object({
  mode: v.literal('egg'),
  doneness: v.picklist(DONENESS_LEVELS),
  size: v.picklist(['medium', 'large', 'extra-large']),
  temperature: v.picklist(['fridge', 'room']),
});

const customTimeSchema = v.object({
  mode: v.literal('custom'),
  minutes: v.optional(createIntegerInputSchema(0, Math.floor(MAX_TIMER_SECONDS / 60)), 0),
  seconds: v.optional(createIntegerInputSchema(0, 59), 0),
});

export const eggTimerSchema = v.pipe(
  v.variant('mode', [eggSchema, customTimeSchema]),
  v.check((input) => input.mode === 'egg' || input.minutes + input.seconds > 0, 'Enter at least 1 second.'),
);

export type EggInput = Omit<v.InferOutput<typeof eggSchema>, 'mode'>;

export function calculateBoilingSeconds({ doneness, size, temperature }: EggInput): number {
  const largeEggSeconds =
    BASE_SECONDS[doneness] - (temperature === 'room' ? ROOM_TEMPERATURE_REDUCTION_SECONDS : 0);
  // Heat diffusion time is proportional to the radius squared, which is mass to the power of 2/3.
  const seconds = largeEggSeconds * RELATIVE_MASSES[size] ** (2 / 3);
  return Math.round(seconds / ROUNDING_STEP_SECONDS) * ROUNDING_STEP_SECONDS;
}

/** Returns null for invalid input. */
export function calculateEggTimer(input: v.InferInput<typeof eggTimerSchema>): TimerPlan | null {
  const { success, output } = v.safeParse(eggTimerSchema, input);
  if (!success) return null;
  return output.mode === 'custom'
    ? { doneness: null, durationMs: (output.minutes * 60 + output.seconds) * 1000 }
    : { doneness: output.doneness, durationMs: calculateBoilingSeconds(output) * 1000 };
}
