export const BRACES = '{}';

export type Selection = { start: number; end: number };

/**
 * Applies a formula button to `text`. `BRACES` encloses the selection; any other `symbol` replaces it.
 * A selection inside a placeholder first moves behind it, so that an operator can follow a name just typed.
 */
export function insertSymbol(
  text: string,
  selection: Selection,
  symbol: string,
): { text: string; caret: number } {
  const isAfterOpeningBrace = /\{[^{}]*$/.test(text.slice(0, selection.start));
  const placeholderRest = isAfterOpeningBrace ? /^[^{}]*\}/.exec(text.slice(selection.end)) : null;
  const end = selection.end + (placeholderRest?.[0].length ?? 0);
  const start = placeholderRest ? end : selection.start;

  const insertion = symbol === BRACES ? `{${text.slice(start, end)}}` : symbol;
  const before = text.slice(0, start) + insertion;
  return { text: before + text.slice(end), caret: before.length - (insertion === BRACES ? 1 : 0) };
}
