import { useCallback, useMemo } from 'react';
import type * as v from 'valibot';
import { useLocale } from '@/context/locale';
import { useRecord } from '@/context/stores';
import { Decimal } from '@/lib/decimal';
import { createFieldBinder, type Fields } from '@/lib/tools/form/fields';
import type { ToolFormDefinition } from '@/lib/tools/form/form-definition';
import { restoreValues } from '@/lib/tools/form/restore-values';
import { validateValues } from '@/lib/tools/form/validate-values';
import { defineToolRecord } from '@/lib/tools/tool-record';
import { useCurrency } from './use-formatters';

export type ToolForm<Inputs, Values> = {
  /** What the controls hold, valid or not. */
  values: Values;
  /** The schema's output, or null while a field is empty or invalid. */
  inputs: Inputs | null;
  fields: Fields<Values>;
  /** The message of a failed check that is not forwarded to a field. */
  error: string | undefined;
  /** Changes several fields in one write. */
  setValues: (changes: Partial<Values>) => void;
};

/** Holds a tool's inputs in its stored record, which is written on every change. */
export function useToolForm<Schema extends v.GenericSchema, Values extends Record<string, unknown>>({
  toolId,
  schema,
  getDefaults,
  getHiddenFields,
}: ToolFormDefinition<Schema, Values>): ToolForm<v.InferOutput<Schema>, Values> {
  const { numberFormat, measurementSystem, device } = useLocale();
  const currencyDigits = useCurrency().digits;
  const { data: record, update: updateRecord } = useRecord(defineToolRecord(toolId));

  // The defaults, `update` and the binder must outlast a keystroke, or every field would render again.
  const defaults = useMemo(
    () =>
      getDefaults({
        measurementSystem,
        regionCode: device.regionCode,
        scaleAmount: (amount) => (currencyDigits === 0 ? Decimal.mul(amount, 100).toString() : amount),
      }),
    [getDefaults, measurementSystem, device.regionCode, currencyDigits],
  );
  // Every field is stored, so a later change of the measurement system does not change a typed value's unit.
  const update = useCallback(
    (getNextValues: (values: Values) => Values) =>
      updateRecord((state) => ({
        toolId,
        values: getNextValues(restoreValues(schema, defaults, state.values)),
        updatedAt: Date.now(),
      })),
    [updateRecord, toolId, schema, defaults],
  );
  const bindFields = useMemo(() => createFieldBinder(schema, update), [schema, update]);

  const values = restoreValues(schema, defaults, record.values);
  const hiddenValues = Object.fromEntries((getHiddenFields?.(values) ?? []).map((name) => [name, undefined]));
  const { inputs, errors } = validateValues(
    schema,
    { ...values, ...hiddenValues, currencyDigits },
    numberFormat,
  );

  return {
    values,
    inputs,
    fields: bindFields(values, errors),
    error: errors[''],
    setValues: (changes) => update((current) => ({ ...current, ...changes })),
  };
}
