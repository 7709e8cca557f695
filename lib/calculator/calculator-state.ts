import * as v from 'valibot';
import { MAX_EXPRESSION_LENGTH } from '@/constants/limits';
import { expressionSchema } from '@/lib/expression/expression-schema';
import { OPERATORS } from '@/lib/expression/tokenize';
import { createIntegerRangeSchema, decimalStringSchema } from '@/lib/storage/field-schemas';

export const ERROR_VALUE = 'Error';

export const calculatorStateSchema = v.object({
  expression: expressionSchema,
  /** Offset in `expression` at which keys act. */
  caret: createIntegerRangeSchema(0, MAX_EXPRESSION_LENGTH),
  /** The live or final result at carried precision. */
  displayValue: v.union([decimalStringSchema, v.literal(ERROR_VALUE)]),
  /** The operation that a repeated `=` applies. `operand` is expression text, such as `12` or `10%`. */
  lastOp: v.nullable(v.object({ op: v.picklist(OPERATORS), operand: expressionSchema })),
  justEvaluated: v.boolean(),
});

export type CalculatorState = v.InferOutput<typeof calculatorStateSchema>;

export const INITIAL_CALCULATOR_STATE: CalculatorState = {
  expression: '',
  caret: 0,
  displayValue: '0',
  lastOp: null,
  justEvaluated: false,
};

export type Calculation = { expression: string; result: string };

export type Transition = {
  state: CalculatorState;
  /** Present when the input computed something that belongs in the history. */
  calculation?: Calculation;
  /** Present when the input was refused: the reason, as a sentence for users. */
  refusal?: string;
};
