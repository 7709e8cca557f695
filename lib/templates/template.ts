import * as v from 'valibot';
import { MAX_DECIMAL_PLACES, MAX_TEMPLATE_NAME_LENGTH } from '@/constants/limits';
import {
  createIntegerRangeSchema,
  decimalStringSchema,
  idSchema,
  timestampSchema,
} from '@/lib/storage/field-schemas';
import { defineListRecord, type RecordDefinition } from '@/lib/storage/record-definition';

export const MAX_TEMPLATE_COUNT = 100;
export const MAX_FORMULA_LENGTH = 300;
export const MAX_PLACEHOLDER_COUNT = 20;

const placeholderNameSchema = v.pipe(v.string(), v.maxLength(MAX_FORMULA_LENGTH));

const templateSchema = v.object({
  id: idSchema,
  name: v.pipe(v.string(), v.nonEmpty(), v.maxLength(MAX_TEMPLATE_NAME_LENGTH)),
  /** Numbers use `.` and no grouping, whatever the number format. */
  formula: v.pipe(v.string(), v.maxLength(MAX_FORMULA_LENGTH)),
  /** Distinct names in order of first use. */
  placeholders: v.pipe(v.array(placeholderNameSchema), v.maxLength(MAX_PLACEHOLDER_COUNT)),
  /** The result is rounded half-up to this many decimal places; null keeps every digit. */
  decimalPlaces: v.optional(v.nullable(createIntegerRangeSchema(0, MAX_DECIMAL_PLACES)), null),
  /** Name and value pairs rather than an object, because `constructor` is a valid placeholder name. */
  lastValues: v.optional(
    v.pipe(
      v.array(v.tuple([placeholderNameSchema, decimalStringSchema])),
      v.maxLength(MAX_PLACEHOLDER_COUNT),
    ),
    () => [],
  ),
  createdAt: timestampSchema,
});

export type Template = v.InferOutput<typeof templateSchema>;

const unboundedRecord = defineListRecord('templates', templateSchema);

export const TEMPLATES_RECORD: RecordDefinition<Template[]> = {
  key: unboundedRecord.key,
  schema: v.pipe(v.array(templateSchema), v.maxLength(MAX_TEMPLATE_COUNT)),
  recover: (data) => unboundedRecord.recover(data).slice(0, MAX_TEMPLATE_COUNT),
};
