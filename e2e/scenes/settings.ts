import { THEMES } from '../../constants/themes';
import { DEFAULT_SETTINGS } from '../../lib/settings/settings';
import type { Scene } from '../support/scene';

function createSettingsRecords(changes) {
  return { settings: { ...DEFAULT_SETTINGS, ...changes } };
}

function scrollToHeading(name) {
  return (page) =>
    page.getByRole('heading', { name, exact: true }).evaluate((heading) => heading.scrollIntoView());
}

async function typeCalculation(page) {
  for (const keyId of ['1', '2', '4', '9', 'multiply', '3', 'add', '8', 'percent']) {
    await page.getByTestId(`key-${keyId}`).click();
  }
}

export const scenes: Scene[] = [
  { name: 'settings-themes', url: '/settings' },
  {
    name: 'settings-display-and-keypad',
    url: '/settings',
    isPremium: true,
    records: createSettingsRecords({
      themeId: 'ember',
      fontScale: 1.4,
      decimalPlaces: 2,
      buttonShape: 'square',
    }),
    prepare: scrollToHeading('Display'),
  },
  { name: 'settings-history-and-tools', url: '/settings', prepare: scrollToHeading('History') },
  { name: 'settings-about', url: '/settings', prepare: scrollToHeading('About') },
  {
    name: 'settings-number-format',
    url: '/settings',
    prepare: (page) => page.getByRole('button', { name: /^Number format/ }).click(),
  },
  {
    name: 'settings-currency',
    url: '/settings/currency',
    records: createSettingsRecords({ currencyCode: 'EUR' }),
  },
  {
    name: 'settings-currency-no-match',
    url: '/settings/currency',
    prepare: (page) => page.getByLabel('Search currencies').fill('doubloon'),
  },
  { name: 'settings-licenses', url: '/settings/licenses' },
  {
    name: 'settings-license-text',
    url: '/settings/licenses',
    prepare: (page) => page.getByRole('button', { name: /^Ionicons/ }).click(),
  },
  ...THEMES.map(({ id }) => ({
    name: `theme-${id}`,
    isPremium: true,
    records: createSettingsRecords({ themeId: id }),
    prepare: typeCalculation,
  })),
];
