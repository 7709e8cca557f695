import { getDragPosition, getReleaseIndex } from '@/lib/paging';

const PAGER = { index: 1, pageCount: 3, pageWidth: 400 };

test.each([
  ['a short drag stays', 1, -80, 0, 1],
  ['a long drag pages', 1, -120, 0, 2],
  ['a quick flick pages', 1, 30, 900, 0],
  ['the last page stays', 2, -300, 0, 2],
])('%s', (_, index, translationX, velocityX, expected) => {
  expect(getReleaseIndex({ ...PAGER, index }, { translationX, velocityX })).toBe(expected);
});

test('a drag past the first page meets resistance', () => {
  expect(getDragPosition({ ...PAGER, index: 0 }, 200)).toBe(-0.125);
});
