import * as v from 'valibot';
import type { ToolId } from '@/constants/tool-catalog';
import { timestampSchema } from '@/lib/storage/field-schemas';
import { defineObjectRecord, type RecordDefinition } from '@/lib/storage/record-definition';

const MAX_TEXT_LENGTH = 200;
const MAX_FIELD_NAME_LENGTH = 64;
const MAX_FIELD_COUNT = 64;
const MAX_ITEM_COUNT = 100;
const MAX_JSON_LENGTH = 100_000;

function createFieldsSchema(valueSchema: v.GenericSchema): v.GenericSchema<unknown, Record<string, unknown>> {
  return v.pipe(
    v.unknown(),
    // v.record would accept an array and convert it to an object.
    v.check((value) => !Array.isArray(value)),
    v.record(v.pipe(v.string(), v.maxLength(MAX_FIELD_NAME_LENGTH)), valueSchema),
    v.maxEntries(MAX_FIELD_COUNT),
  );
}

const scalarSchema = v.union([
  v.pipe(v.string(), v.maxLength(MAX_TEXT_LENGTH)),
  v.pipe(v.number(), v.finite()),
  v.boolean(),
  v.null(),
]);
const itemSchema = v.union([scalarSchema, createFieldsSchema(scalarSchema)]);
const valuesSchema = v.pipe(
  createFieldsSchema(v.union([v.pipe(v.array(itemSchema), v.maxLength(MAX_ITEM_COUNT)), itemSchema])),
  v.check((values) => JSON.stringify(values).length <= MAX_JSON_LENGTH),
);

/** `values` is empty until the user changes an input. The tool's form validates each value when it reads it. */
export type ToolState = { toolId: ToolId; values: Record<string, unknown>; updatedAt: number };

export function defineToolRecord(toolId: ToolId): RecordDefinition<ToolState> {
  return defineObjectRecord(
    `tool:${toolId}`,
    v.object({ toolId: v.literal(toolId), values: valuesSchema, updatedAt: timestampSchema }),
    { toolId, values: {}, updatedAt: 0 },
  );
}
