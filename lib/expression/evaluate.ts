import { MAX_EXPONENT } from '@/constants/limits';
import { Decimal } from '@/lib/decimal';
import type { Result } from '@/lib/result';
import { catchExpressionError, ExpressionError } from './expression-error';
import { parseExpression, type BinaryNode, type ExpressionNode } from './parse';

const ZERO = new Decimal(0);
const ONE_PERCENT = new Decimal('0.01');
const MAX_MAGNITUDE = new Decimal(`1e${MAX_EXPONENT}`);
const RESIDUE_DIGIT_COUNT = 30;
const RESIDUE_RATIO = new Decimal(`1e-${RESIDUE_DIGIT_COUNT}`);

/** Maps placeholder names to decimal strings. */
export type Bindings = ReadonlyMap<string, string>;

const NO_BINDINGS: Bindings = new Map();

/** A sum below 1e-30 of its larger operand is rounding residue, as in `1÷7×7−1`. */
function removeResidue(sum: Decimal, left: Decimal, right: Decimal): Decimal {
  if (sum.e > Math.max(left.e, right.e) - RESIDUE_DIGIT_COUNT) return sum;
  return sum.abs().lt(Decimal.max(left.abs(), right.abs()).times(RESIDUE_RATIO)) ? ZERO : sum;
}

function raiseToPower(base: Decimal, exponent: Decimal, index: number): Decimal {
  if (base.isZero() && exponent.lt(0)) throw new ExpressionError('division-by-zero', index);
  // decimal.js estimates the magnitude first, so a huge exponent yields Infinity or 0 without iterating.
  const power = base.pow(exponent);
  if (power.isNaN()) throw new ExpressionError('undefined-result', index);
  return power;
}

function applyOperator({ operator, index }: BinaryNode, left: Decimal, right: Decimal): Decimal {
  switch (operator) {
    case '+':
      return removeResidue(left.plus(right), left, right);
    case '−':
      return removeResidue(left.minus(right), left, right);
    case '×':
      return left.times(right);
    case '÷':
      if (right.isZero()) throw new ExpressionError('division-by-zero', index);
      return left.dividedBy(right);
    case '^':
      return raiseToPower(left, right, index);
  }
}

function limitRange(value: Decimal, index: number): Decimal {
  if (Math.abs(value.e) < MAX_EXPONENT) return value;
  if (value.abs().gt(MAX_MAGNITUDE)) throw new ExpressionError('overflow', index);
  return value.e < -MAX_EXPONENT ? ZERO : value;
}

/** `percentBase` is the running total when `node` directly follows `+` or `−`, and otherwise null. */
function evaluateNode(node: ExpressionNode, bindings: Bindings, percentBase: Decimal | null): Decimal {
  switch (node.type) {
    case 'number':
      return new Decimal(node.value);
    case 'placeholder': {
      const value = bindings.get(node.name);
      if (value === undefined) throw new Error(`bindings has no value for placeholder ${node.name}`);
      return new Decimal(value);
    }
    case 'group':
      return evaluateNode(node.operand, bindings, null);
    case 'negation':
      return evaluateNode(node.operand, bindings, percentBase).negated();
    case 'percent': {
      const fraction = evaluateNode(node.operand, bindings, null).times(ONE_PERCENT);
      return percentBase ? percentBase.times(fraction) : fraction;
    }
    case 'binary': {
      const left = evaluateNode(node.left, bindings, percentBase);
      const right = evaluateNode(node.right, bindings, isAdditive(node) ? left : null);
      return limitRange(applyOperator(node, left, right), node.index);
    }
  }
}

function isAdditive(node: BinaryNode): boolean {
  return node.operator === '+' || node.operator === '−';
}

/** Returns a decimal string of at most 34 significant digits. Negative zero prints as `0`. */
function toCarriedValue(value: Decimal): string {
  return limitRange(value.toSignificantDigits(), 0).toString();
}

export function evaluateTree(root: ExpressionNode, bindings = NO_BINDINGS): Result<string, ExpressionError> {
  return catchExpressionError(() => toCarriedValue(evaluateNode(root, bindings, null)));
}

/** Returns the value that the right operand of `node` contributes: 40 in `200+10%×2`. */
export function evaluateRightOperand(node: BinaryNode): Result<string, ExpressionError> {
  return catchExpressionError(() => {
    const percentBase = isAdditive(node) ? evaluateNode(node.left, NO_BINDINGS, null) : null;
    return toCarriedValue(evaluateNode(node.right, NO_BINDINGS, percentBase));
  });
}

export function evaluateExpression(source: string, bindings = NO_BINDINGS): Result<string, ExpressionError> {
  const tree = parseExpression(source);
  return tree.ok ? evaluateTree(tree.value, bindings) : tree;
}
