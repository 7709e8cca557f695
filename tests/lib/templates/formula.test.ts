import { NUMBER_FORMATS } from '@/lib/number-format/number-format';
import { compileFormula, compileStoredFormula, formatStoredFormula } from '@/lib/templates/formula';
import { BRACES, insertSymbol } from '@/lib/templates/insert-symbol';
import { STARTERS } from '@/lib/templates/starters';

const US = NUMBER_FORMATS['comma-period'];
const GERMAN = NUMBER_FORMATS['period-comma'];

describe('typed text', () => {
  test.each([
    ['{price}*(1+{rate}/100)', '{price}×(1+{rate}÷100)'],
    [' = { price } × 1,000.50\n', '{price}×1000.5'],
    ['{a} – {b}**2 =', '{a}−{b}^2'],
    ['{a} * 1,5', '{a}×1.5'],
    ['{a} * 12\u202F000', '{a}×12000'],
    ['{a} * 1e-7', '{a}×0.0000001'],
    ['（｛単価｝＋１０）＊٢', '({単価}+10)×2'],
    ['\u200E{a} + {Größe2}', '{a}+{Größe2}'],
    ['{Price} - {price}', '{Price}−{Price}'],
  ])('%j compiles to %s', (text, source) => {
    expect(compileFormula(text, US).value.source).toBe(source);
  });

  test('the number format decides an ambiguous separator', () => {
    expect(compileFormula('{a}*1,075', US).value.source).toBe('{a}×1075');
    expect(compileFormula('{a}*1,075', GERMAN).value.source).toBe('{a}×1.075');
  });

  test.each(['period-comma', 'space-comma'])('a period before three digits is refused in %s', (formatId) => {
    expect(compileFormula('{p}*1.075', NUMBER_FORMATS[formatId]).error).toEqual({
      message: '“1.075” can be read two ways. Type 1,075 for the decimal, or 1075 for the whole number.',
      start: 4,
      end: 9,
    });
  });

  test.each(['0.075', '1.07', '1.075,5'])('the unambiguous %s is accepted in German', (number) => {
    expect(compileFormula(`{p}*${number}`, GERMAN).ok).toBe(true);
  });

  test('a formula is shown without group separators', () => {
    expect(formatStoredFormula('{p}×1075', US)).toBe('{p} × 1075');
  });

  test('a repeated placeholder is listed once, in order of first use', () => {
    expect(compileFormula('({price}-{cost})/{price}', US).value.placeholders).toEqual(['price', 'cost']);
  });

  test.each(Object.entries(NUMBER_FORMATS))('a stored formula survives the editor in %s', (_id, format) => {
    const source = '−{a}×1234567.125+1.075^{b}−1000%';
    expect(compileFormula(formatStoredFormula(source, format), format).value.source).toBe(source);
  });

  test.each(STARTERS)('the starter $id is stored in compiled form', ({ fields }) => {
    const { formula: source, placeholders } = fields;
    expect(compileStoredFormula(source).value).toMatchObject({ source, placeholders });
  });
});

describe('errors', () => {
  // The angle brackets mark the expected range.
  test.each([
    ['{a} * 1,000 <+>', 'A number or placeholder is missing after +.'],
    ['{a} * </> 2', 'A number or placeholder is missing before ÷.'],
    ['{ a } * <(>1 + 2', 'A bracket is opened but never closed.'],
    ['{a} + 1<)>', 'A bracket is closed but never opened.'],
    ['{a} + 2 <3>', 'An operator is missing.'],
    ['{a} * <1.2.3>', 'The separators in “1.2.3” don’t make a number.'],
    ['{a} * <rate>', 'To fill in “rate” later, put it in braces: {rate}.'],
    ['{a} + 2<x>-1', 'Use × to multiply, or {x} for a placeholder.'],
    ['<sqrt>({a})', 'Functions aren’t available. For a square root, use ^(1 ÷ 2).'],
    ['2 * <{rate>', 'This placeholder needs a closing }.'],
    ['2 * <{}>', 'Type a name between the braces, like {price}.'],
    ['<{2nd}>', 'A placeholder is a letter followed by letters or digits, with no spaces.'],
    ['<{unit price}>', 'A placeholder is a letter followed by letters or digits, with no spaces.'],
    ['<{__proto__}>', 'A placeholder is a letter followed by letters or digits, with no spaces.'],
    [`<{${'a'.repeat(31)}}>`, 'A placeholder can have up to 30 characters.'],
    ['{a}<}>', 'This } has no opening {.'],
    ['{a}<²>', '“²” can’t be used in a formula.'],
    ['{a} + <[>5]', '“[” can’t be used in a formula.'],
    ['\u200B{a} + <🏠>', '“🏠” can’t be used in a formula.'],
    [`${'{a}+'.repeat(20)}<{a}>`, 'A formula can use placeholders up to 20 times.'],
    [`${'('.repeat(50)}<(>{a}${')'.repeat(51)}`, 'Brackets can be nested up to 50 deep.'],
    ['<>  ', 'Enter a formula.'],
    ['<>1 + 2', 'Add a placeholder to fill in, like {price}.'],
    [`<>{a}${'+1'.repeat(149)}`, 'A formula can have up to 300 characters, not counting spaces.'],
  ])('%s: %s', (markedText, message) => {
    const range = { start: markedText.indexOf('<'), end: markedText.indexOf('>') - 1 };
    expect(compileFormula(markedText.replace(/[<>]/g, ''), US).error).toEqual({ message, ...range });
  });
});

describe('insertSymbol', () => {
  // The angle brackets mark the selection, and `|` the expected caret.
  test.each([
    ['1<>2', '+', '1+|2'],
    ['1<+>2', '×', '1×|2'],
    ['2×<>', BRACES, '2×{|}'],
    ['2×<rate>', BRACES, '2×{rate}|'],
    ['{price<>}+1', '×', '{price}×|+1'],
    ['{a}<>{b}', '+', '{a}+|{b}'],
  ])('%s with %s becomes %s', (markedText, symbol, expected) => {
    const selection = { start: markedText.indexOf('<'), end: markedText.indexOf('>') - 1 };
    expect(insertSymbol(markedText.replace(/[<>]/g, ''), selection, symbol)).toEqual({
      text: expected.replace('|', ''),
      caret: expected.indexOf('|'),
    });
  });
});
