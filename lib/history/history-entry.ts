import * as v from 'valibot';
import { MAX_COMMENT_LENGTH, MAX_TEMPLATE_NAME_LENGTH } from '@/constants/limits';
import { expressionSchema } from '@/lib/expression/expression-schema';
import { endsWithOperand, OPERATORS, tokenize } from '@/lib/expression/tokenize';
import { decimalStringSchema, idSchema, sequenceSchema, timestampSchema } from '@/lib/storage/field-schemas';

export const HISTORY_OPERATORS = [...OPERATORS, '%'] as const;
export type HistoryOperator = (typeof HISTORY_OPERATORS)[number];

export const historyEntrySchema = v.object({
  id: idSchema,
  /** Increases with each entry of a session. It orders entries and selects their storage page. */
  seq: sequenceSchema,
  expression: expressionSchema,
  result: decimalStringSchema,
  ops: v.pipe(v.array(v.picklist(HISTORY_OPERATORS)), v.maxLength(HISTORY_OPERATORS.length)),
  pinned: v.boolean(),
  comment: v.nullable(v.pipe(v.string(), v.maxLength(MAX_COMMENT_LENGTH))),
  templateName: v.optional(v.pipe(v.string(), v.maxLength(MAX_TEMPLATE_NAME_LENGTH))),
  createdAt: timestampSchema,
});

export type HistoryEntry = v.InferOutput<typeof historyEntrySchema>;

/** Returns the operators that `expression` uses. The sign of a negative number is not a subtraction. */
export function getOperators(expression: string): HistoryOperator[] {
  const symbols = tokenize(expression)
    .filter(({ text, index }) => text !== '−' || endsWithOperand(expression.charAt(index - 1)))
    .map(({ text }) => text);
  return HISTORY_OPERATORS.filter((operator) => symbols.includes(operator));
}
