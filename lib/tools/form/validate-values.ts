import * as v from 'valibot';
import { Decimal } from '@/lib/decimal';
import { localizeNumber } from '@/lib/number-format/format-number';
import { isDecimalString } from '@/lib/number-format/number-editing';
import type { NumberFormat } from '@/lib/number-format/number-format';
import { parseNumber } from '@/lib/number-format/parse-number';
import type { Result } from '@/lib/result';
import { MAX_AMOUNT, type InputRange } from '../input-schemas';
import { getActiveEntries, getRange, unwrapSchema, type FieldSchema } from './schema-inspection';

/** Messages for users, by dot path (`bill`, `products.1.price`). The path of the whole form is empty. */
export type FieldErrors = Record<string, string | undefined>;

export function joinPath(path: string, key: string | number): string {
  return path === '' ? String(key) : `${path}.${key}`;
}

function describeBound(bound: string, format: NumberFormat): string {
  const isTrillion = bound.replace('-', '') === MAX_AMOUNT;
  return isTrillion
    ? `${localizeNumber(bound.replace(MAX_AMOUNT, '1'), format)} trillion`
    : localizeNumber(bound, format);
}

function describeRange(range: InputRange, format: NumberFormat): string {
  const min = describeBound(range.min, format);
  const max = describeBound(range.max, format);
  if (range.isMinExclusive) return `Enter more than ${min}, up to ${max}.`;
  return `Enter ${range.isInteger ? 'a whole number from ' : ''}${min} to ${max}.`;
}

function readNumber(
  schema: FieldSchema,
  range: InputRange,
  text: string,
  format: NumberFormat,
): Result<string | number | undefined> {
  if (text === '' && v.is(schema, undefined)) return { ok: true, value: undefined };
  if (!isDecimalString(text)) {
    const parsed = parseNumber(text, format);
    return parsed.ok ? { ok: false, error: describeRange(range, format) } : parsed;
  }
  const value = range.isInteger && new Decimal(text).isInteger() ? Number(text) : text;
  return v.is(schema, value) ? { ok: true, value } : { ok: false, error: describeRange(range, format) };
}

/** Converts the values of a form to the output of `schema`. `inputs` is null when there is an error. */
export function validateValues<Schema extends v.GenericSchema>(
  schema: Schema,
  values: Record<string, unknown>,
  format: NumberFormat,
): { inputs: v.InferOutput<Schema> | null; errors: FieldErrors } {
  const errors: FieldErrors = {};

  function convertValue(fieldSchema: FieldSchema, value: unknown, path: string): unknown {
    const range = getRange(fieldSchema);
    if (range && typeof value === 'string') {
      const result = readNumber(fieldSchema, range, value, format);
      if (result.ok) return result.value;
      errors[path] = result.error;
      // A value of the wrong type makes valibot skip the cross-field checks, so they see only valid numbers.
      return null;
    }
    const innerSchema = unwrapSchema(fieldSchema);
    const { item } = innerSchema;
    if (item && Array.isArray(value)) {
      return value.map((element, index) => convertValue(item, element, joinPath(path, index)));
    }
    if (!v.is(v.record(v.string(), v.unknown()), value)) return value;
    return Object.fromEntries(
      Object.entries(getActiveEntries(innerSchema, value)).map(([name, entry]) => [
        name,
        convertValue(entry, value[name], joinPath(path, name)),
      ]),
    );
  }

  const result = v.safeParse(schema, convertValue(schema, values, ''));
  for (const issue of result.issues ?? []) errors[v.getDotPath(issue) ?? ''] ??= issue.message;
  return { inputs: result.success ? result.output : null, errors };
}
