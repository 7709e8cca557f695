import { colord, extend } from 'colord';
import a11yPlugin from 'colord/plugins/a11y';
import * as v from 'valibot';
import { FIXED_COLORS } from '@/constants/palette';
import { THEMES } from '@/constants/themes';
import { TOOL_ACCENTS } from '@/constants/tool-accents';
import { defineToolRecord } from '@/lib/tools/tool-record';
import { searchTools } from '@/lib/tools/tool-sections';

extend([a11yPlugin]);

const MIN_TEXT_CONTRAST = 4.5;

describe.each(THEMES)('on the $name theme', ({ palette }) => {
  test('every tool accent meets WCAG AA', () => {
    const failures = Object.entries(TOOL_ACCENTS).flatMap(([hue, accents]) => {
      const { accent, accentTint, onAccent, gradient } = accents[palette.scheme];
      const { background, surface, card, inset, text, secondaryText } = palette;
      const pairs = [
        ...[background, surface, card, inset, accentTint, onAccent].map((color) => [accent, color]),
        ...[text, secondaryText].map((color) => [color, accentTint]),
        ...gradient.map((color) => [FIXED_COLORS.onGradientSecondary, color]),
      ];
      return pairs
        .filter(([first, second]) => colord(first).contrast(second) < MIN_TEXT_CONTRAST)
        .map((pair) => `${hue}: ${pair.join(' on ')}`);
    });
    expect(failures).toEqual([]);
  });
});

test.each([
  ['loan', ['mortgage', 'auto-loan', 'credit-card-payoff']],
  ['401k', ['retirement']],
  ['401(K)', ['retirement']],
  ['  Split   BILL ', ['tip']],
  ['petrol', ['fuel']],
  ['tip calculator', ['tip']],
  ['tip calcu', ['tip']],
  ['tips', ['tip']],
  ['mortgages', ['mortgage']],
  ['loans', ['mortgage', 'auto-loan', 'credit-card-payoff']],
  ['salaries', ['paycheck']],
  ['.*', []],
])('searching for %j finds %j', (query, toolIds) => {
  expect(searchTools(query)).toEqual(toolIds);
});

test('searching for "date calculator" finds the date tool', () => {
  expect(searchTools('date calculator')).toContain('date');
});

test.each([
  ['the state of another tool', { toolId: 'fuel' }],
  ['long text', { values: { bill: '1'.repeat(201) } }],
  ['a long list', { values: { items: Array(101).fill('1') } }],
  ['deep nesting', { values: { items: [{ items: [{}] }] } }],
])('a tool record rejects %s', (_name, changes) => {
  expect(v.is(defineToolRecord('tip').schema, { toolId: 'tip', values: {}, updatedAt: 0, ...changes })).toBe(
    false,
  );
});
