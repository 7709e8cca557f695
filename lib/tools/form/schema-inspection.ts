import * as v from 'valibot';
import type { InputRange } from '../input-schemas';

/** The properties of valibot's schemas that a form reads. Each is present on one kind of schema. */
export type FieldSchema = v.GenericSchema & {
  wrapped?: FieldSchema;
  entries?: Record<string, FieldSchema>;
  item?: FieldSchema;
  key?: string;
  pipe?: readonly { type: string; requirement?: unknown; metadata?: { range?: InputRange } }[];
};

export function unwrapSchema(schema: FieldSchema): FieldSchema {
  return schema.wrapped ? unwrapSchema(schema.wrapped) : schema;
}

/** Returns undefined for a field that is not a number. */
export function getRange(schema: FieldSchema): InputRange | undefined {
  return unwrapSchema(schema).pipe?.findLast((action) => action.metadata?.range)?.metadata?.range;
}

export function getLengthLimits(schema: FieldSchema): { minLength: number; maxLength: number } {
  const getRequirement = (type: string): unknown =>
    unwrapSchema(schema).pipe?.find((action) => action.type === type)?.requirement;
  return {
    minLength: Number(getRequirement('min_length') ?? 0),
    maxLength: Number(getRequirement('max_length') ?? Infinity),
  };
}

/** Returns the entries of an object schema, or those of each option of a variant. */
export function listEntrySets(schema: FieldSchema): Record<string, FieldSchema>[] {
  if ('options' in schema) return (schema.options as FieldSchema[]).flatMap(listEntrySets);
  return schema.entries ? [schema.entries] : [];
}

/** Returns the entries of an object schema, or those of the variant's option that `values` selects. */
export function getActiveEntries(
  schema: FieldSchema,
  values: Record<string, unknown>,
): Record<string, FieldSchema> {
  const { key } = schema;
  return listEntrySets(schema).find((entries) => key === undefined || v.is(entries[key], values[key])) ?? {};
}
