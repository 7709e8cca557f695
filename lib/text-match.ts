/** Offsets in UTF-16 code units; `end` is exclusive. */
export type TextRange = { start: number; end: number };

/** Maps text to the form in which it is compared. The length of the output may differ from the input's. */
export type FoldFunction = (text: string) => string;

// One identity for the common case, so that text without a match is not rendered again.
const NO_RANGES: TextRange[] = [];

const PRINTABLE_ASCII = /^[ -~]*$/;

/** Removes the differences of case, accents, typographic quotes and kinds of white space. */
export function foldText(text: string): string {
  if (PRINTABLE_ASCII.test(text)) return text.toUpperCase();
  // Upper case comes last because it unifies `ß` with `ss` and the two forms of sigma.
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036F]/g, '')
    .replace(/[‘’]/g, "'")
    .replace(/[“”„]/g, '"')
    .replace(/\s/g, ' ')
    .toLowerCase()
    .toUpperCase();
}

/** Returns, for each code unit of `fold(text)`, the range of the character of `text` that produced it. */
function getSourceRanges(text: string, fold: FoldFunction): TextRange[] {
  // A base character and its combining marks are one unit, so that a range never splits them.
  return Array.from(text.matchAll(/\P{M}\p{M}*|\p{M}+/gu)).flatMap(({ 0: character, index }) =>
    Array<TextRange>(fold(character).length).fill({ start: index, end: index + character.length }),
  );
}

function mergeRanges(ranges: TextRange[]): TextRange[] {
  const mergedRanges: TextRange[] = [];
  for (const range of ranges.sort((left, right) => left.start - right.start)) {
    const previous = mergedRanges.at(-1);
    if (previous && range.start <= previous.end) previous.end = Math.max(previous.end, range.end);
    else mergedRanges.push(range);
  }
  return mergedRanges;
}

/** Returns the sorted, disjoint ranges of `text` whose folded form is one of the non-empty, folded `terms`. */
export function findMatchRanges(text: string, terms: string[], fold: FoldFunction): TextRange[] {
  if (terms.length === 0) return NO_RANGES;
  const foldedText = fold(text);
  const foldedRanges: TextRange[] = [];
  for (const term of terms) {
    for (let start = foldedText.indexOf(term); start !== -1; start = foldedText.indexOf(term, start + 1)) {
      foldedRanges.push({ start, end: start + term.length });
    }
  }
  if (foldedRanges.length === 0) return NO_RANGES;
  const sourceRanges = getSourceRanges(text, fold);
  return mergeRanges(
    foldedRanges.map(({ start, end }) => ({
      start: sourceRanges[start].start,
      end: sourceRanges[end - 1].end,
    })),
  );
}
