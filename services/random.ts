import { getRandomValues, randomUUID } from 'expo-crypto';

export type RandomSource = {
  /** Fills `values` from a cryptographically secure generator. */
  fillRandomValues(values: Uint32Array<ArrayBuffer>): void;
  createId(): string;
};

export const deviceRandomSource: RandomSource = {
  fillRandomValues: (values) => void getRandomValues(values),
  createId: () => randomUUID(),
};
