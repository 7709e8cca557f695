import type * as v from 'valibot';
import type { ToolId } from '@/constants/tool-catalog';
import type { MeasurementSystem } from '../units/unit';

type PropertyName<Input> = Input extends unknown ? keyof Input : never;
type PropertyValue<Input, Name> = Input extends unknown ? Input[Name & keyof Input] : never;

/** Every number that is typed is held as a string; a choice among numbers keeps its type. */
type FormValue<Value> = number extends Value
  ? string
  : [Value] extends [readonly (infer Item)[]]
    ? FormValue<Exclude<Item, undefined>>[]
    : [Value] extends [object]
      ? FormValues<Value>
      : Value;

/** What the controls hold for a schema's input. A variant contributes the fields of all its options. */
export type FormValues<Input> = {
  [Name in PropertyName<Input> & string]: FormValue<Exclude<PropertyValue<Input, Name>, undefined>>;
};

export type FormContext = {
  measurementSystem: MeasurementSystem;
  regionCode: string | null;
  /** Adapts a default amount to the currency: 3.49 becomes 349 in a currency without decimals. */
  scaleAmount: (amount: string) => string;
};

export type ToolFormDefinition<Schema extends v.GenericSchema, Values, Defaults = Values> = {
  toolId: ToolId;
  /**
   * An object or variant schema with an entry for every field. It may pipe into cross-field checks, whose
   * messages `v.forward` assigns to a field, and into a transformation. It also receives `currencyDigits`.
   */
  schema: Schema;
  /** Names the form's fields. An empty string leaves an optional number absent. */
  getDefaults: (context: FormContext) => Defaults;
  /** Names the optional fields that the page hides for these values. They are stored but not validated. */
  getHiddenFields?: (values: Values) => (keyof Values)[];
};

type ReadonlyValue<Value> = Value extends (infer Item)[] ? readonly Item[] : Value;
type DefaultValues<Values> = { [Name in keyof Values]?: ReadonlyValue<Values[Name]> };
type SelectedValues<Schema extends v.GenericSchema, Defaults> = Pick<
  FormValues<v.InferInput<Schema>>,
  keyof Defaults & keyof FormValues<v.InferInput<Schema>>
>;

/** Takes the names of a form's fields from its defaults, and their types from its schema. */
export function defineToolForm<
  Schema extends v.GenericSchema,
  const Defaults extends DefaultValues<FormValues<v.InferInput<Schema>>>,
>(
  definition: ToolFormDefinition<Schema, NoInfer<SelectedValues<Schema, Defaults>>, Defaults>,
): ToolFormDefinition<Schema, SelectedValues<Schema, Defaults>> {
  return definition as ToolFormDefinition<Schema, SelectedValues<Schema, Defaults>, never>;
}
