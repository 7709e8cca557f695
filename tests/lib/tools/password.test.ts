import { getRandomValues } from 'node:crypto';
import fc from 'fast-check';
import wordList from '@/constants/passphrase-words.json';
import { generatePassphrase } from '@/lib/tools/passphrase';
import {
  CHARACTER_SET_IDS,
  generatePassword,
  getStrengthIndex,
  PASSWORD_STRENGTHS,
  SYMBOLS,
} from '@/lib/tools/password';
import { pickRandomItems } from '@/lib/tools/random-choice';

const INPUT = { length: 16, characterSetIds: CHARACTER_SET_IDS, symbols: SYMBOLS, excludesLookAlikes: false };
const SET_PATTERNS = { uppercase: /[A-Z]/, lowercase: /[a-z]/, digits: /\d/, symbols: /[^A-Za-z\d]/ };

const inputArbitrary = fc.record({
  length: fc.integer({ min: 8, max: 64 }),
  characterSetIds: fc.subarray([...CHARACTER_SET_IDS], { minLength: 1 }),
  symbols: fc.subarray(SYMBOLS, { minLength: 1 }),
  excludesLookAlikes: fc.boolean(),
});

/** Returns a random source that yields `sequence`. */
function createScriptedSource(sequence) {
  const remaining = [...sequence];
  return (values) => {
    if (values.length > remaining.length) throw new Error('The scripted sequence is exhausted');
    values.set(remaining.splice(0, values.length));
  };
}

function assertForAllInputs(assertPassword) {
  const property = fc.property(inputArbitrary, (input) => {
    assertPassword(generatePassword(input, getRandomValues).text, input);
  });
  fc.assert(property, { seed: 6, numRuns: 300 });
}

describe('pickRandomItems', () => {
  const DIGITS = [...'0123456789'];

  test('rejects the values above the last whole multiple, which would cause modulo bias', () => {
    const source = createScriptedSource([4_294_967_290, 4_294_967_295, 7]);
    expect(pickRandomItems(DIGITS, 1, source)).toEqual(['7']);
  });

  test('accepts the last value of the last whole multiple', () => {
    expect(pickRandomItems(DIGITS, 1, createScriptedSource([4_294_967_289]))).toEqual(['9']);
  });
});

describe('generatePassword', () => {
  test('has the requested length', () => {
    assertForAllInputs((text, input) => expect(text).toHaveLength(input.length));
  });

  test('contains every selected set and no other', () => {
    assertForAllInputs((text, input) => {
      expect(CHARACTER_SET_IDS.filter((setId) => SET_PATTERNS[setId].test(text))).toEqual(
        input.characterSetIds,
      );
    });
  });

  test('contains only the selected symbols', () => {
    assertForAllInputs((text, input) => {
      expect(input.symbols).toEqual(expect.arrayContaining([...text.replace(/[A-Za-z\d]/g, '')]));
    });
  });

  test('excludes look-alike characters on request', () => {
    const input = { ...INPUT, length: 64, excludesLookAlikes: true };
    const texts = Array.from({ length: 100 }, () => generatePassword(input, getRandomValues).text);
    expect(texts.join('')).not.toMatch(/[0Oo1Il]/);
  });

  test('draws a candidate that lacks a set again in full', () => {
    const input = { ...INPUT, length: 8, characterSetIds: ['lowercase', 'digits'] };
    const source = createScriptedSource([0, 0, 0, 0, 0, 0, 0, 0, 1, 2, 3, 4, 5, 6, 7, 35]);
    expect(generatePassword(input, source).text).toBe('bcdefgh9');
  });

  test('the entropy of one set is the length times its bits per character', () => {
    const input = { ...INPUT, length: 8, characterSetIds: ['digits'] };
    expect(generatePassword(input, getRandomValues).entropyBits).toBeCloseTo(Math.log2(1e8), 9);
  });

  test('the entropy excludes the candidates that lack a set', () => {
    const input = { ...INPUT, length: 8, characterSetIds: ['lowercase', 'digits'] };
    const expectedBits = Math.log2(36 ** 8 - 26 ** 8 - 10 ** 8);
    expect(generatePassword(input, getRandomValues).entropyBits).toBeCloseTo(expectedBits, 9);
  });

  test.each([
    { length: 7 },
    { length: 65 },
    { length: 12.5 },
    { characterSetIds: [] },
    { symbols: [] },
    { symbols: ['a'] },
  ])('returns null for %j', (changes) => {
    expect(generatePassword({ ...INPUT, ...changes }, getRandomValues)).toBeNull();
  });
});

describe('generatePassphrase', () => {
  const PASSPHRASE_INPUT = { wordCount: 4, separator: '-', isCapitalized: false };

  test('joins the drawn words with the separator', () => {
    const source = createScriptedSource([0, 1, 2, 0]);
    expect(generatePassphrase(PASSPHRASE_INPUT, source).text).toBe('acid-acorn-acre-acid');
  });

  test('capitalizes each word on request', () => {
    const input = { ...PASSPHRASE_INPUT, separator: ' ', isCapitalized: true };
    expect(generatePassphrase(input, createScriptedSource([0, 1, 2, 0])).text).toBe('Acid Acorn Acre Acid');
  });

  test('the entropy counts 1,295 words per position', () => {
    expect(generatePassphrase(PASSPHRASE_INPUT, getRandomValues).entropyBits).toBeCloseTo(
      Math.log2(1295 ** 4),
      9,
    );
  });

  test('the words are distinct and have three to five letters', () => {
    const words = wordList.words.split(' ');
    expect(new Set(words.filter((word) => /^[a-z]{3,5}$/.test(word))).size).toBe(words.length);
  });

  test.each([3, 11])('returns null for %i words', (wordCount) => {
    expect(generatePassphrase({ ...PASSPHRASE_INPUT, wordCount }, getRandomValues)).toBeNull();
  });
});

test.each([
  [26.6, 'Weak'],
  [44.9, 'Weak'],
  [45, 'Fair'],
  [60, 'Good'],
  [75, 'Strong'],
  [415, 'Very strong'],
])('%d bits are rated %s', (entropyBits, expectedLabel) => {
  expect(PASSWORD_STRENGTHS[getStrengthIndex(entropyBits)].label).toBe(expectedLabel);
});
