import { createTemplates } from '@/dev/sample-data/templates';
import { decodeRecord, encodeRecord } from '@/lib/storage/record-codec';
import { MAX_TEMPLATE_COUNT, TEMPLATES_RECORD } from '@/lib/templates/template';
import { createCopyName, reviseTemplate } from '@/lib/templates/template-list';

const createNamedTemplates = (names) => createTemplates(names.map((name) => ({ name, formula: '{a}' })));

test.each([
  ['Tax', ['Tax'], 'Tax copy'],
  ['Tax', ['Tax', 'Tax copy'], 'Tax copy 2'],
  ['Tax copy 2', ['Tax copy', 'Tax copy 2'], 'Tax copy 3'],
  ['🏠'.repeat(20), [], `${'🏠'.repeat(17)} copy`],
])('a copy of %s among %j is named %s', (name, names, expected) => {
  expect(createCopyName(name, createNamedTemplates(names))).toBe(expected);
});

test('an edit drops the last-used values of removed placeholders only', () => {
  const [template] = createTemplates([
    {
      name: 'Sum',
      formula: '{a}+{b}',
      lastValues: [
        ['a', '1'],
        ['b', '2'],
      ],
    },
  ]);
  const revised = reviseTemplate(template, { formula: '{b}+{c}', placeholders: ['b', 'c'] });
  expect(revised.lastValues).toEqual([['b', '2']]);
});

test('an invalid stored template is dropped alone', () => {
  const [valid, other] = createNamedTemplates(['Tax', 'Markup']);
  expect(decodeRecord(encodeRecord([valid, { ...other, name: 7 }]), TEMPLATES_RECORD).data).toEqual([valid]);
});

test('the largest list that the editor can produce is valid and under 1 MB', () => {
  const names = Array.from(
    { length: 20 },
    (_, index) => '価'.repeat(12) + String.fromCharCode(0x4e00 + index),
  );
  const sample = {
    name: '税'.repeat(40),
    formula: names.map((name) => `{${name}}`).join(''),
    lastValues: names.map((name) => [name, '-0.00000123456789012345']),
  };
  const text = encodeRecord(createTemplates(Array(MAX_TEMPLATE_COUNT).fill(sample)));
  expect(decodeRecord(text, TEMPLATES_RECORD).status).toBe('valid');
  expect(Buffer.byteLength(text)).toBeLessThan(1_000_000);
});
