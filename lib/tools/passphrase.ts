import * as v from 'valibot';
import wordList from '@/constants/passphrase-words.json';
import { createIntegerInputSchema } from './input-schemas';
import type { GeneratedPassword } from './password';
import { pickRandomItems, type FillRandomValues } from './random-choice';

// Four words and their separators are at least 15 characters, and ten are at most 59.
export const MIN_WORD_COUNT = 4;
export const MAX_WORD_COUNT = 10;

const WORDS = wordList.words.split(' ');

export const passphraseSchema = v.object({
  wordCount: createIntegerInputSchema(MIN_WORD_COUNT, MAX_WORD_COUNT),
  separator: v.picklist(['-', '.', '_', ' ']),
  isCapitalized: v.boolean(),
});

export type PassphraseInput = v.InferOutput<typeof passphraseSchema>;

/** Draws each word uniformly from the word list. Returns null for invalid input. */
export function generatePassphrase(
  input: PassphraseInput,
  fillRandomValues: FillRandomValues,
): GeneratedPassword | null {
  if (!v.is(passphraseSchema, input)) return null;
  const segments = pickRandomItems(WORDS, input.wordCount, fillRandomValues)
    .map((word) => (input.isCapitalized ? word[0].toUpperCase() + word.slice(1) : word))
    .map((word, index) => (index < input.wordCount - 1 ? word + input.separator : word));
  return { text: segments.join(''), segments, entropyBits: input.wordCount * Math.log2(WORDS.length) };
}
