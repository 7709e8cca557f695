import { MAX_GROUP_DEPTH } from '@/constants/limits';
import type { Result } from '@/lib/result';

export const EXPRESSION_ERROR_MESSAGES = {
  'missing-operand': 'A number is missing.',
  'missing-operator': 'An operator is missing.',
  'unknown-character': 'This character can’t be used in a calculation.',
  'invalid-number': 'A number has a misplaced decimal point.',
  'unclosed-group': 'A bracket is opened but never closed.',
  'unopened-group': 'A bracket is closed but never opened.',
  'too-deep': `Brackets can be nested up to ${MAX_GROUP_DEPTH} deep.`,
  'division-by-zero': 'Can’t divide by zero.',
  overflow: 'The result is too large.',
  'undefined-result': 'The result isn’t a real number.',
} as const;

export class ExpressionError extends Error {
  constructor(
    readonly kind: keyof typeof EXPRESSION_ERROR_MESSAGES,
    /** Offset of the offending token in the source. */
    readonly index: number,
  ) {
    super(`Expression error ${kind} at index ${index}`);
  }
}

export function catchExpressionError<Value>(operation: () => Value): Result<Value, ExpressionError> {
  try {
    return { ok: true, value: operation() };
  } catch (error) {
    if (error instanceof ExpressionError) return { ok: false, error };
    throw error;
  }
}
