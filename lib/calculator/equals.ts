import { completeExpression } from '@/lib/expression/complete-expression';
import { evaluateRightOperand, evaluateTree } from '@/lib/expression/evaluate';
import { EXPRESSION_ERROR_MESSAGES } from '@/lib/expression/expression-error';
import { parseExpression, type ExpressionNode } from '@/lib/expression/parse';
import { toOperandText } from '@/lib/expression/tokenize';
import { ERROR_VALUE, type CalculatorState, type Transition } from './calculator-state';

function isLoneNumber(node: ExpressionNode): boolean {
  return node.type === 'group' || node.type === 'negation'
    ? isLoneNumber(node.operand)
    : node.type === 'number';
}

/** Returns the `b` of `b%` or `−b%`, or null when `node` is not a percent. */
function getPercentOperand(node: ExpressionNode): ExpressionNode | null {
  if (node.type === 'percent') return node.operand;
  const operand = node.type === 'negation' ? getPercentOperand(node.operand) : null;
  return operand && { type: 'negation', operand };
}

function getLastOperation(node: ExpressionNode): CalculatorState['lastOp'] {
  if (node.type === 'group') return getLastOperation(node.operand);
  if (node.type !== 'binary' || node.operator === '^') return null;
  const percentOperand = getPercentOperand(node.right);
  const value = percentOperand ? evaluateTree(percentOperand) : evaluateRightOperand(node);
  return value.ok
    ? { op: node.operator, operand: toOperandText(value.value) + (percentOperand ? '%' : '') }
    : null;
}

function evaluateText(state: CalculatorState, text: string): Transition {
  const expression = completeExpression(text) || '0';
  const tree = parseExpression(expression);
  if (!tree.ok) return { state, refusal: EXPRESSION_ERROR_MESSAGES[tree.error.kind] };

  const evaluated = { expression, caret: expression.length, justEvaluated: true };
  const result = evaluateTree(tree.value);
  if (!result.ok) return { state: { ...evaluated, displayValue: ERROR_VALUE, lastOp: null } };
  return {
    state: { ...evaluated, displayValue: result.value, lastOp: getLastOperation(tree.value) },
    calculation: isLoneNumber(tree.value) ? undefined : { expression, result: result.value },
  };
}

/** Evaluates the typed expression. Unlike `=`, it never repeats `lastOp`. */
export function completeCalculation(state: CalculatorState): Transition {
  return state.justEvaluated || state.expression === '' ? { state } : evaluateText(state, state.expression);
}

export function pressEquals(state: CalculatorState): Transition {
  const { lastOp, displayValue, justEvaluated } = state;
  if (!justEvaluated || !lastOp || displayValue === ERROR_VALUE) return completeCalculation(state);
  return evaluateText(state, toOperandText(displayValue) + lastOp.op + lastOp.operand);
}
