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

type Update<Value> = (getNextValue: (value: Value) => Value) => void;

/** A value, its position in the form, and a function that applies a change to its latest version. */
type Binding<Value> = {
  value: Value;
  path: string;
  errors: FieldErrors;
  update: Update<Value>;
  previousFieldsByPath: Map<string, Values>;
};

type Values = Record<string, unknown>;

/** Returns the previous field of the path if `state` is unchanged. A changed field keeps its previous actions. */
function reuseField(
  { path, previousFieldsByPath }: Binding<unknown>,
  state: Values,
  actions: Values,
): Values {
  const previous = previousFieldsByPath.get(path);
  if (previous && Object.keys(state).every((name) => state[name] === previous[name])) return previous;
  const field = { ...actions, ...previous, ...state };
  previousFieldsByPath.set(path, field);
  return field;
}

function createField(schema: FieldSchema | undefined, binding: Binding<unknown>): unknown {
  const { value, path, errors, update } = binding;
  const innerSchema = schema && unwrapSchema(schema);
  if (innerSchema?.entries) return createFields(innerSchema, binding as Binding<Values>);
  const list = innerSchema?.item && createListMembers(innerSchema, binding as Binding<unknown[]>);
  return reuseField(
    binding,
    { value, error: errors[path], range: schema && getRange(schema), ...list?.state },
    { onChange: (nextValue: unknown) => update(() => nextValue), ...list?.actions },
  );
}

function createListMembers(
  schema: FieldSchema,
  binding: Binding<unknown[]>,
): { state: Values; actions: Values } {
  const { value: items, path, update } = binding;
  const { minLength, maxLength } = getLengthLimits(schema);
  return {
    state: {
      items: items.map((value, index) =>
        createField(schema.item, {
          ...binding,
          value,
          path: joinPath(path, index),
          update: (getNextItem) =>
            update((list) => list.map((item, itemIndex) => (itemIndex === index ? getNextItem(item) : item))),
        }),
      ),
      canAppend: items.length < maxLength,
      canRemove: items.length > minLength,
    },
    actions: {
      appendItem: (item: unknown) => update((list) => (list.length < maxLength ? [...list, item] : list)),
      removeItem: (index: number) =>
        update((list) =>
          list.length > minLength ? list.filter((_, itemIndex) => itemIndex !== index) : list,
        ),
    },
  };
}

function createFields<FormValues extends Values>(
  schema: FieldSchema,
  binding: Binding<FormValues>,
): Fields<FormValues> {
  const { value: values, path, update } = binding;
  const entries = getActiveEntries(schema, values);
  const fields = Object.entries(values).map(([name, value]) => [
    name,
    createField(entries[name], {
      ...binding,
      value,
      path: joinPath(path, name),
      update: (getNextValue) => update((current) => ({ ...current, [name]: getNextValue(current[name]) })),
    }),
  ]);
  return Object.fromEntries(fields);
}

/**
 * Returns a function that gives a field for each property of `values`. An unchanged field keeps its identity
 * between calls, so that a keystroke renders only the control that it edits.
 */
export function createFieldBinder<FormValues extends Values>(
  schema: FieldSchema,
  update: Update<FormValues>,
): (values: FormValues, errors: FieldErrors) => Fields<FormValues> {
  const previousFieldsByPath = new Map<string, Values>();
  return (value, errors) => createFields(schema, { value, path: '', errors, update, previousFieldsByPath });
}
