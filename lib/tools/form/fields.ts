import type { InputRange } from '../input-schemas';
import {
  getActiveEntries,
  getLengthLimits,
  getRange,
  unwrapSchema,
  type FieldSchema,
} from './schema-inspection';
import { joinPath, type FieldErrors } from './validate-values';

/** Binds one control to one value of a form. */
export type Field<Value = string> = {
  value: Value;
  onChange: (value: Value) => void;
  error?: string;
  /** Present on a number field. */
  range?: InputRange;
};

export type ListField<Item> = Field<Item[]> & {
  items: (Item extends object ? Fields<Item> : Field<Item>)[];
  /** False at the schema's `maxLength`. */
  canAppend: boolean;
  /** False at the schema's `minLength`. */
  canRemove: boolean;
  appendItem: (item: Item) => void;
  removeItem: (index: number) => void;
};

export type Fields<Values> = {
  [Name in keyof Values]: [Values[Name]] extends [(infer Item)[]] ? ListField<Item> : Field<Values[Name]>;
};

/** A value, its position in the form, and a function that applies a change to its latest version. */
type Binding<Value> = {
  value: Value;
  path: string;
  errors: FieldErrors;
  update: (getNextValue: (value: Value) => Value) => void;
};

type Values = Record<string, unknown>;

function createField(schema: FieldSchema | undefined, binding: Binding<unknown>): unknown {
  const { value, path, errors, update } = binding;
  const innerSchema = schema && unwrapSchema(schema);
  if (innerSchema?.entries) return createFields(innerSchema, binding as Binding<Values>);
  return {
    value,
    onChange: (nextValue: unknown) => update(() => nextValue),
    error: errors[path],
    range: schema && getRange(schema),
    ...(innerSchema?.item && createListMembers(innerSchema, binding as Binding<unknown[]>)),
  };
}

function createListMembers(
  schema: FieldSchema,
  { value: items, path, errors, update }: Binding<unknown[]>,
): object {
  const { minLength, maxLength } = getLengthLimits(schema);
  return {
    items: items.map((value, index) =>
      createField(schema.item, {
        value,
        path: joinPath(path, index),
        errors,
        update: (getNextItem) =>
          update((list) => list.map((item, itemIndex) => (itemIndex === index ? getNextItem(item) : item))),
      }),
    ),
    canAppend: items.length < maxLength,
    canRemove: items.length > minLength,
    appendItem: (item: unknown) => update((list) => (list.length < maxLength ? [...list, item] : list)),
    removeItem: (index: number) =>
      update((list) => (list.length > minLength ? list.filter((_, itemIndex) => itemIndex !== index) : list)),
  };
}

/** Returns a field for each property of `binding.value`. */
export function createFields<FormValues extends Values>(
  schema: FieldSchema,
  { value: values, path, errors, update }: Binding<FormValues>,
): Fields<FormValues> {
  const entries = getActiveEntries(schema, values);
  const fields = Object.entries(values).map(([name, value]) => [
    name,
    createField(entries[name], {
      value,
      path: joinPath(path, name),
      errors,
      update: (getNextValue) => update((current) => ({ ...current, [name]: getNextValue(current[name]) })),
    }),
  ]);
  return Object.fromEntries(fields);
}
