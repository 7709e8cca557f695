import * as v from 'valibot';
import { historyEntrySchema } from '@/lib/history/history-entry';
import { decodeRecord, encodeRecord, FORMAT_VERSION } from '@/lib/storage/record-codec';
import { defineListRecord, defineObjectRecord } from '@/lib/storage/record-definition';

const DEFAULTS = { name: 'Main', count: 0 };
const OBJECT_RECORD = defineObjectRecord(
  'object',
  v.object({ name: v.string(), count: v.number() }),
  DEFAULTS,
);
const LIST_RECORD = defineListRecord('list', v.number());

test('round-trips any text, including a lone surrogate', () => {
  const data = { name: '家賃 🧾 "\\\n\ud83d', count: 2 };
  expect(decodeRecord(encodeRecord(data), OBJECT_RECORD)).toEqual({ status: 'valid', data });
});

test.each(['', '{"version":1,"data":{"na', 'null', '[]', '{"data":{}}', '{"version":"1","data":{}}'])(
  'yields the default for the text %j',
  (text) => {
    expect(decodeRecord(text, OBJECT_RECORD)).toEqual({ status: 'corrupt', data: DEFAULTS });
  },
);

test('resets only the invalid field of an object', () => {
  const { data } = decodeRecord(encodeRecord({ name: 'Travel', count: 'two' }), OBJECT_RECORD);
  expect(data).toEqual({ name: 'Travel', count: 0 });
});

test('drops only the invalid item of a list', () => {
  expect(decodeRecord(encodeRecord([1, null, 3]), LIST_RECORD)).toEqual({ status: 'corrupt', data: [1, 3] });
});

test('rejects an oversized expression without overflowing the stack', () => {
  const text = encodeRecord([{ id: 'a', seq: 0, expression: '1+'.repeat(10_000_000) }]);
  expect(decodeRecord(text, defineListRecord('page', historyEntrySchema)).data).toEqual([]);
});

test('identifies a newer format version whatever its other fields', () => {
  const text = JSON.stringify({ version: FORMAT_VERSION + 1, items: [1] });
  expect(decodeRecord(text, LIST_RECORD)).toEqual({ status: 'newer-version', data: [] });
});
