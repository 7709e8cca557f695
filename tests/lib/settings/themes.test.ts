import { colord, extend } from 'colord';
import a11yPlugin from 'colord/plugins/a11y';
import labPlugin from 'colord/plugins/lab';
import { FIXED_COLORS } from '@/constants/palette';
import { THEMES } from '@/constants/themes';

extend([a11yPlugin, labPlugin]);

// WCAG 2.2 success criteria 1.4.3 and 1.4.11.
const MIN_TEXT_CONTRAST = 4.5;
const MIN_CONTROL_CONTRAST = 3;
// The opacity of the accent circles that ScreenFrame draws on the background.
const BACKDROP_OPACITY = 0.06;

function compositeColors(overlay, base) {
  const { a: alpha, ...top } = colord(overlay).toRgb();
  const bottom = colord(base).toRgb();
  const [r, g, b] = ['r', 'g', 'b'].map((channel) => top[channel] * alpha + bottom[channel] * (1 - alpha));
  return colord({ r, g, b }).toHex();
}

function pickColors(source, names) {
  return Object.fromEntries(names.map((name) => [name, source[name]]));
}

/** Each rule requires `minContrast` between each of its foregrounds and each of its backgrounds. */
function getContrastRules(palette) {
  const panels = pickColors(palette, ['background', 'surface', 'card', 'inset']);
  const tints = pickColors(palette, ['neutralTint', 'accentTint', 'dangerTint']);
  const backdrop = compositeColors(colord(palette.accent).alpha(BACKDROP_OPACITY), palette.background);
  const gradientStops = Object.fromEntries(
    palette.gradient.flatMap((stop, index) => [
      [`gradient[${index}]`, stop],
      [`overlay on gradient[${index}]`, compositeColors(FIXED_COLORS.gradientOverlay, stop)],
    ]),
  );
  return [
    {
      foregrounds: pickColors(palette, ['text', 'secondaryText', 'accent', 'danger', 'success', 'warning']),
      backgrounds: { ...panels, ...tints, backdrop },
    },
    { foregrounds: pickColors(palette, ['onAccent']), backgrounds: pickColors(palette, ['accent']) },
    {
      foregrounds: pickColors(FIXED_COLORS, ['onGradient', 'onGradientSecondary']),
      backgrounds: gradientStops,
    },
    {
      foregrounds: pickColors(FIXED_COLORS, ['onHighlight']),
      backgrounds: pickColors(FIXED_COLORS, ['highlight']),
    },
    {
      foregrounds: pickColors(palette, ['inputBorder']),
      backgrounds: panels,
      minContrast: MIN_CONTROL_CONTRAST,
    },
  ];
}

function findContrastFailures({ foregrounds, backgrounds, minContrast = MIN_TEXT_CONTRAST }) {
  return Object.entries(foregrounds).flatMap(([foregroundName, foreground]) =>
    Object.entries(backgrounds).flatMap(([backgroundName, background]) => {
      const contrast = colord(foreground).contrast(background);
      return contrast >= minContrast ? [] : [`${foregroundName} on ${backgroundName}: ${contrast}`];
    }),
  );
}

test.each(THEMES)('$name meets WCAG AA on every surface, tint and gradient stop', ({ palette }) => {
  expect(getContrastRules(palette).flatMap(findContrastFailures)).toEqual([]);
});

test.each(THEMES)('$name declares the scheme of its background', ({ palette }) => {
  expect(palette.scheme).toBe(colord(palette.background).isDark() ? 'dark' : 'light');
});

test('four themes are free and six are premium', () => {
  expect(THEMES.filter((theme) => !theme.isPremium)).toHaveLength(4);
  expect(THEMES.filter((theme) => theme.isPremium)).toHaveLength(6);
});

test('a free theme has a true black background', () => {
  expect(THEMES.find((theme) => theme.palette.background === '#000000')?.isPremium).toBe(false);
});

test('theme identifiers are unique', () => {
  expect(new Set(THEMES.map((theme) => theme.id)).size).toBe(THEMES.length);
});

test.each(THEMES)('$name has an accent that is clearly unlike that of every other theme', (theme) => {
  // CIEDE2000 on a scale of 0 to 1. About 0.02 is just noticeable.
  const similarThemes = THEMES.filter(
    ({ palette }) => colord(palette.accent).delta(theme.palette.accent) < 0.07,
  );
  expect(similarThemes).toEqual([theme]);
});
