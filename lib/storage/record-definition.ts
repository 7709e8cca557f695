import * as v from 'valibot';

/** Stops at the first issue, so that a pattern never runs on text that exceeds its maximum length. */
export const PARSE_CONFIG = { abortEarly: true };

/** Describes one stored JSON record. */
export type RecordDefinition<Data> = {
  key: string;
  schema: v.GenericSchema<unknown, Data>;
  /**
   * Returns the valid parts of `data`, which failed `schema`. `data` is undefined when the record is
   * absent or unparsable, so this also supplies the default.
   */
  recover: (data: unknown) => Data;
};

/** Defines an object record in which an invalid field falls back alone. */
export function defineObjectRecord<Entries extends v.ObjectEntries>(
  key: string,
  schema: v.ObjectSchema<Entries, undefined>,
  defaults: v.InferOutput<typeof schema>,
): RecordDefinition<v.InferOutput<typeof schema>> {
  function recover(data: unknown): typeof defaults {
    if (!v.is(v.record(v.string(), v.unknown()), data)) return defaults;
    const validFields = Object.entries(schema.entries).flatMap(([name, fieldSchema]) => {
      const result = v.safeParse(fieldSchema, data[name], PARSE_CONFIG);
      return result.success ? [[name, result.output]] : [];
    });
    return { ...defaults, ...Object.fromEntries(validFields) };
  }
  return { key, schema, recover };
}

/** Defines an array record in which an invalid item is dropped alone. */
export function defineListRecord<Item>(
  key: string,
  itemSchema: v.GenericSchema<unknown, Item>,
): RecordDefinition<Item[]> {
  function recover(data: unknown): Item[] {
    if (!Array.isArray(data)) return [];
    return data.flatMap((item) => {
      const result = v.safeParse(itemSchema, item, PARSE_CONFIG);
      return result.success ? [result.output] : [];
    });
  }
  return { key, schema: v.array(itemSchema), recover };
}
