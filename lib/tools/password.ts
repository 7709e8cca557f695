import * as v from 'valibot';
import { createIntegerInputSchema } from './input-schemas';
import { pickRandomItems, type FillRandomValues } from './random-choice';

export const MIN_PASSWORD_LENGTH = 8;
export const MAX_PASSWORD_LENGTH = 64;

export const CHARACTER_SET_IDS = ['uppercase', 'lowercase', 'digits', 'symbols'] as const;
export type CharacterSetId = (typeof CHARACTER_SET_IDS)[number];

/** Quotes, angle brackets, the backslash, the pipe and the space are left out: many forms reject them. */
export const SYMBOLS = [...'!@#$%^&*-_=+?.,:;~()[]{}/'];

const CHARACTERS_BY_SET_ID: Record<CharacterSetId, string[]> = {
  uppercase: [...'ABCDEFGHIJKLMNOPQRSTUVWXYZ'],
  lowercase: [...'abcdefghijklmnopqrstuvwxyz'],
  digits: [...'0123456789'],
  symbols: SYMBOLS,
};

const LOOK_ALIKE_CHARACTERS = '0Oo1Il';

export const passwordSchema = v.object({
  length: createIntegerInputSchema(MIN_PASSWORD_LENGTH, MAX_PASSWORD_LENGTH),
  characterSetIds: v.pipe(
    v.array(v.picklist(CHARACTER_SET_IDS)),
    v.minLength(1),
    v.maxLength(CHARACTER_SET_IDS.length),
  ),
  symbols: v.pipe(v.array(v.picklist(SYMBOLS)), v.minLength(1), v.maxLength(SYMBOLS.length)),
  excludesLookAlikes: v.boolean(),
});

export type PasswordInput = v.InferOutput<typeof passwordSchema>;

export type GeneratedPassword = {
  text: string;
  /** The parts of `text` between which a line may break: characters, or words with their separator. */
  segments: string[];
  /** log2 of the number of equally likely outcomes. */
  entropyBits: number;
};

function getCharacterSets({ characterSetIds, symbols, excludesLookAlikes }: PasswordInput): string[][] {
  function isAllowed(character: string): boolean {
    if (SYMBOLS.includes(character)) return symbols.includes(character);
    return !(excludesLookAlikes && LOOK_ALIKE_CHARACTERS.includes(character));
  }
  return [...new Set(characterSetIds)].map((setId) => CHARACTERS_BY_SET_ID[setId].filter(isAllowed));
}

/** Counts the strings over `alphabetSize` characters that use each of the disjoint sets (inclusion–exclusion). */
function countPasswords(length: number, alphabetSize: number, requiredSetSizes: number[]): number {
  if (requiredSetSizes.length === 0) return alphabetSize ** length;
  const [setSize, ...otherSizes] = requiredSetSizes;
  return (
    countPasswords(length, alphabetSize, otherSizes) -
    countPasswords(length, alphabetSize - setSize, otherSizes)
  );
}

/** Draws uniformly from all passwords that contain every selected set. Returns null for invalid input. */
export function generatePassword(
  input: PasswordInput,
  fillRandomValues: FillRandomValues,
): GeneratedPassword | null {
  if (!v.is(passwordSchema, input)) return null;
  const characterSets = getCharacterSets(input);
  const alphabet = characterSets.flat();

  // Inserting a missing character would skew the distribution, so the whole candidate is drawn again.
  let characters: string[];
  do {
    characters = pickRandomItems(alphabet, input.length, fillRandomValues);
  } while (!characterSets.every((set) => characters.some((character) => set.includes(character))));

  const setSizes = characterSets.map((set) => set.length);
  return {
    text: characters.join(''),
    segments: characters,
    entropyBits: Math.log2(countPasswords(input.length, alphabet.length, setSizes)),
  };
}

export const PASSWORD_STRENGTHS = [
  { label: 'Weak', minBits: 0 },
  { label: 'Fair', minBits: 45 },
  { label: 'Good', minBits: 60 },
  { label: 'Strong', minBits: 75 },
  { label: 'Very strong', minBits: 100 },
];

/** Returns an index of PASSWORD_STRENGTHS. */
export function getStrengthIndex(entropyBits: number): number {
  return PASSWORD_STRENGTHS.findLastIndex(({ minBits }) => entropyBits >= minBits);
}
