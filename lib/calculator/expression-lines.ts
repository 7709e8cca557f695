import { getDisplayTokens, type DisplayToken } from '@/lib/expression/format-expression';
import type { NumberFormat } from '@/lib/number-format/number-format';
import { estimateTextWidth } from '@/lib/text-metrics';

/** Display text that the caret cannot enter. `start` and `end` are offsets in the expression; `width` is in em. */
type Cell = { text: string; width: number; start: number; end: number };

export type ExpressionLine = { cells: Cell[]; width: number };

function createCell(text: string, start: number, end: number): Cell {
  return { text, width: estimateTextWidth(text), start, end };
}

function getCells(token: DisplayToken, { groupSeparator }: NumberFormat): Cell[] {
  const { type, displayText, index } = token;
  const end = index + token.text.length;
  if (type === 'symbol') return [createCell(displayText, index, end)];
  if (type !== 'number') return [...displayText].map((character) => createCell(character, index, end));

  const cells: Cell[] = [];
  let prefix = '';
  for (const character of displayText) {
    if (character !== groupSeparator) {
      cells.push(createCell(prefix + character, index + cells.length, index + cells.length + 1));
    }
    prefix = character === groupSeparator ? character : '';
  }
  return cells;
}

/** Returns the cells of `expression`, split before each binary operator. */
function getSegments(expression: string, format: NumberFormat): Cell[][] {
  const segments: Cell[][] = [[]];
  for (const token of getDisplayTokens(expression, format)) {
    if (token.isBinaryOperator) segments.push([]);
    segments[segments.length - 1].push(...getCells(token, format));
  }
  return segments;
}

/**
 * Wraps `expression` into lines of at most `maxWidth` em, before an operator wherever an operand fits a line.
 * The app wraps the text itself because it must map a tap to a caret offset. There is always one line.
 */
export function layoutExpression(
  expression: string,
  format: NumberFormat,
  maxWidth: number,
): ExpressionLine[] {
  let line: ExpressionLine = { cells: [], width: 0 };
  const lines = [line];

  function ensureSpace(width: number): void {
    if (line.width === 0 || line.width + width <= maxWidth) return;
    line = { cells: [], width: 0 };
    lines.push(line);
  }

  for (const cells of getSegments(expression, format)) {
    ensureSpace(cells.reduce((width, cell) => width + cell.width, 0));
    for (const cell of cells) {
      ensureSpace(cell.width);
      line.cells.push(cell);
      line.width += cell.width;
    }
  }
  return lines;
}

export function getLineText({ cells }: ExpressionLine): string {
  return cells.map(({ text }) => text).join('');
}

/** Returns the line of `caret` and its distance, in em, from the end of that line. */
export function locateCaret(lines: ExpressionLine[], caret: number): { lineIndex: number; distance: number } {
  const lineIndex = Math.max(
    0,
    lines.findLastIndex(({ cells }) => cells.length > 0 && cells[0].end <= caret),
  );
  const distance = lines[lineIndex].cells.reduce(
    (width, cell) => (cell.end > caret ? width + cell.width : width),
    0,
  );
  return { lineIndex, distance };
}

/** Returns the caret offset nearest to a point `distance` em left of the end of `line`. */
export function getCaretAt({ cells }: ExpressionLine, distance: number): number {
  let cellRight = 0;
  for (const cell of [...cells].reverse()) {
    if (distance < cellRight + cell.width / 2) return cell.end;
    cellRight += cell.width;
  }
  return cells[0]?.start ?? 0;
}

/** Returns the caret offset one position before (`direction` −1) or after (1) `caret`. */
export function getAdjacentCaret(expression: string, caret: number, direction: -1 | 1): number {
  const isAfterValue = direction === -1 && expression[caret - 1] === ']';
  return isAfterValue ? expression.lastIndexOf('[', caret - 1) : caret + direction;
}
