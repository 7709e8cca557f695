import * as v from 'valibot';
import { MAX_EXPRESSION_LENGTH } from '@/constants/limits';
import { VALUE_PATTERN } from './tokenize';

/** Stored expression text. It may be incomplete, but holds only characters that the tokenizer knows. */
export const expressionSchema = v.pipe(
  v.string(),
  v.maxLength(MAX_EXPRESSION_LENGTH),
  v.regex(new RegExp(String.raw`^(?:[\d.+−×÷%()^]|${VALUE_PATTERN})*$`)),
);
