import { evaluateExpression } from '@/lib/expression/evaluate';

test.each([
  ['2^3^2', '512'],
  ['−2^2', '-4'],
  ['(−2)^2', '4'],
  ['2^−2', '0.25'],
  ['9^0.5', '3'],
  ['2×3^2', '18'],
  ['0.5^999999999999', '0'],
])('%s is %s', (source, value) => {
  expect(evaluateExpression(source)).toEqual({ ok: true, value });
});

test.each([
  ['9^9^9^9', 'overflow', 3],
  ['(−8)^0.5', 'undefined-result', 4],
  ['0^−1', 'division-by-zero', 1],
  ['1+2÷0', 'division-by-zero', 3],
  ['1+', 'missing-operand', 2],
  ['1 2', 'missing-operator', 2],
  ['2×(3', 'unclosed-group', 2],
  ['2)', 'unopened-group', 1],
  ['2#3', 'unknown-character', 1],
  ['1.2.3', 'invalid-number', 0],
])('%s fails with %s at index %i', (source, kind, index) => {
  expect(evaluateExpression(source).error).toMatchObject({ kind, index });
});

test('a placeholder is bound as a value, not as text', () => {
  expect(evaluateExpression('{x}^2', new Map([['x', '-3']])).value).toBe('9');
});
