import * as v from 'valibot';
import type { ToolId } from '@/constants/tool-catalog';
import { timestampSchema } from '@/lib/storage/field-schemas';
import { defineObjectRecord, type RecordDefinition } from '@/lib/storage/record-definition';

const MAX_TEXT_LENGTH = 200;
const MAX_FIELD_COUNT = 64;
const MAX_ITEM_COUNT = 100;
const MAX_JSON_LENGTH = 100_000;

const fieldNameSchema = v.pipe(v.string(), v.maxLength(64));
const scalarSchema = v.union([
  v.pipe(v.string(), v.maxLength(MAX_TEXT_LENGTH)),
  v.pipe(v.number(), v.finite()),
  v.boolean(),
  v.null(),
]);
const itemSchema = v.union([scalarSchema, v.record(fieldNameSchema, scalarSchema)]);
const valuesSchema = v.pipe(
  v.record(fieldNameSchema, v.union([v.pipe(v.array(itemSchema), v.maxLength(MAX_ITEM_COUNT)), itemSchema])),
  v.maxEntries(MAX_FIELD_COUNT),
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
