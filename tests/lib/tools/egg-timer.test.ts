import { calculateEggTimer } from '@/lib/tools/egg-timer';

test.each([
  ['soft', 'large', 'fridge', 360],
  ['jammy', 'large', 'fridge', 420],
  ['medium', 'large', 'fridge', 510],
  ['hard', 'large', 'fridge', 660],
  ['jammy', 'medium', 'fridge', 385],
  ['jammy', 'extra-large', 'fridge', 455],
  ['jammy', 'large', 'room', 360],
  ['soft', 'medium', 'room', 275],
])('a %s %s egg from the %s boils for %i seconds', (doneness, size, temperature, expectedSeconds) => {
  expect(calculateEggTimer({ mode: 'egg', doneness, size, temperature })).toEqual({
    doneness,
    durationMs: expectedSeconds * 1000,
  });
});

test.each([
  [{ minutes: 3, seconds: 20 }, 200],
  [{ minutes: 99, seconds: 59 }, 5999],
  [{ seconds: 1 }, 1],
  [{ minutes: 2 }, 120],
])('the custom time %j is %i seconds', (input, expectedSeconds) => {
  expect(calculateEggTimer({ mode: 'custom', ...input })).toEqual({
    doneness: null,
    durationMs: expectedSeconds * 1000,
  });
});

test.each([
  {},
  { minutes: 0, seconds: 0 },
  { minutes: 100 },
  { minutes: -1 },
  { minutes: 1.5 },
  { seconds: 60 },
])('the custom time %j is invalid', (input) => {
  expect(calculateEggTimer({ mode: 'custom', ...input })).toBeNull();
});
