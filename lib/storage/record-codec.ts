import * as v from 'valibot';
import { PARSE_CONFIG, type RecordDefinition } from './record-definition';

export const FORMAT_VERSION = 1;

const envelopeSchema = v.object({
  version: v.pipe(v.number(), v.integer(), v.minValue(1)),
  data: v.optional(v.unknown()),
});

export type DecodedRecord<Data> = { status: 'valid' | 'corrupt' | 'newer-version'; data: Data };

export function encodeRecord(data: unknown): string {
  return JSON.stringify({ version: FORMAT_VERSION, data });
}

/** Always yields usable data: the record, its valid parts or the default. */
export function decodeRecord<Data>(text: string, definition: RecordDefinition<Data>): DecodedRecord<Data> {
  const envelope = v.safeParse(v.pipe(v.string(), v.parseJson(), envelopeSchema), text);
  if (!envelope.success) return { status: 'corrupt', data: definition.recover(undefined) };
  const { version, data } = envelope.output;
  if (version > FORMAT_VERSION) return { status: 'newer-version', data: definition.recover(undefined) };
  const result = v.safeParse(definition.schema, data, PARSE_CONFIG);
  return result.success
    ? { status: 'valid', data: result.output }
    : { status: 'corrupt', data: definition.recover(data) };
}
