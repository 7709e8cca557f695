import * as v from 'valibot';
import {
  getLengthLimits,
  getRange,
  listEntrySets,
  unwrapSchema,
  type FieldSchema,
} from './schema-inspection';

type Values = Record<string, unknown>;

/** Whether the field's control can show `value`. A number field shows any text, with its error. */
function isRestorable(schema: FieldSchema, value: unknown): boolean {
  if (getRange(schema)) return typeof value === 'string';
  const { item, entries } = unwrapSchema(schema);
  if (item) {
    const { minLength, maxLength } = getLengthLimits(schema);
    if (!Array.isArray(value) || value.length < minLength || value.length > maxLength) return false;
    return value.every((element) => isRestorable(item, element));
  }
  if (entries) {
    if (!v.is(v.record(v.string(), v.unknown()), value)) return false;
    return Object.entries(entries).every(([name, entry]) => isRestorable(entry, value[name]));
  }
  return value !== undefined && v.is(schema, value);
}

/** Returns `defaults` with each stored value that fits its field. An unfit value falls back alone. */
export function restoreValues<Defaults extends Values>(
  schema: FieldSchema,
  defaults: Defaults,
  storedValues: Values,
): Defaults {
  const entrySets = listEntrySets(schema);
  const restorableEntries = Object.entries(storedValues).filter(
    ([name, value]) =>
      Object.hasOwn(defaults, name) &&
      entrySets.some((entries) => name in entries && isRestorable(entries[name], value)),
  );
  return { ...defaults, ...Object.fromEntries(restorableEntries) };
}
