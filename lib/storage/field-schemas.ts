import * as v from 'valibot';

// The largest time value that Date can represent.
const MAX_TIMESTAMP = 8.64e15;

/** A finite decimal as decimal.js prints it. */
export const decimalStringSchema = v.pipe(
  v.string(),
  v.maxLength(64),
  v.regex(/^-?\d+(\.\d+)?(e[-+]?\d{1,3})?$/),
);

export const timestampSchema = v.pipe(v.number(), v.minValue(0), v.maxValue(MAX_TIMESTAMP));

/** Identifiers are part of storage keys, so they exclude the `:` delimiter. */
export const idSchema = v.pipe(v.string(), v.regex(/^[\w-]{1,64}$/));

export function createIntegerRangeSchema(min: number, max: number): v.GenericSchema<number> {
  return v.pipe(v.number(), v.integer(), v.minValue(min), v.maxValue(max));
}

export const sequenceSchema = createIntegerRangeSchema(0, 1e12);
