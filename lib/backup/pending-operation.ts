import * as v from 'valibot';
import type { RecordDefinition } from '@/lib/storage/record-definition';

const operationSchema = v.picklist(['restore', 'erase']);

/** An operation that replaces all stored data. */
export type DataOperation = v.InferOutput<typeof operationSchema>;

/** Writing this record commits the operation. Every launch repeats the operation until the record is removed. */
export const PENDING_OPERATION_RECORD: RecordDefinition<DataOperation | null> = {
  key: 'pending-operation',
  schema: operationSchema,
  recover: () => null,
};
