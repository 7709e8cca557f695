import { fireEvent, screen, within } from 'expo-router/testing-library';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance } from 'react-native';
import { DEFAULT_THEMES, THEMES } from '@/constants/themes';
import { GERMAN_LOCALE } from '@/dev/fakes/fake-services';
import { decodeRecord } from '@/lib/storage/record-codec';
import { DEFAULT_SETTINGS, SETTINGS_RECORD } from '@/lib/settings/settings';
import { deviceSystemUi } from '@/services/system-ui';
import { pressControl } from '../support/press-control';
import { advanceTime, renderApp } from '../support/render-app';

jest.mock('expo-system-ui', () => ({ setBackgroundColorAsync: jest.fn() }));

const useColorScheme = jest.requireMock('react-native/Libraries/Utilities/useColorScheme').default;

function openSettings({ settings = {}, ...options } = {}) {
  return renderApp({
    url: '/settings',
    records: { settings: { ...DEFAULT_SETTINGS, ...settings } },
    ...options,
  });
}

function getStoredSettings({ services }) {
  return decodeRecord(services.storage.values.get('settings'), SETTINGS_RECORD).data;
}

const getSystemBackground = () => setBackgroundColorAsync.mock.lastCall[0];
const getThemeBackground = (themeId) => THEMES.find(({ id }) => id === themeId).palette.background;

beforeEach(() => useColorScheme.mockReturnValue('light'));

describe('themes', () => {
  test.each([
    ['light', DEFAULT_THEMES.light.palette],
    ['dark', DEFAULT_THEMES.dark.palette],
  ])('a fresh install follows a %s system', async (scheme, expectedPalette) => {
    useColorScheme.mockReturnValue(scheme);
    await openSettings();
    expect(getSystemBackground()).toBe(expectedPalette.background);
  });

  test('a selected theme survives a relaunch', async () => {
    const app = await openSettings();
    await pressControl('Black, dark theme');
    await app.relaunch();
    expect(screen.getByLabelText('Black, dark theme')).toBeChecked();
    expect(getSystemBackground()).toBe('#000000');
  });

  test('native controls take the scheme of the selected theme, until the app matches the device again', async () => {
    const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
    await openSettings({ services: { systemUi: deviceSystemUi } });
    await pressControl('Black, dark theme');
    await pressControl(/^Match device/, 'switch');
    expect(setColorScheme.mock.calls.flat()).toEqual(['unspecified', 'dark', 'unspecified']);
  });

  test('turning off "Match device" keeps the theme that is showing', async () => {
    useColorScheme.mockReturnValue('dark');
    const app = await openSettings();
    await pressControl(/^Match device/, 'switch');
    expect(getStoredSettings(app).themeId).toBe('night');
  });

  test('a locked theme opens Upgrade and is not applied', async () => {
    const app = await openSettings();
    await pressControl('Neon, dark theme, premium');
    expect(app.getPathname()).toBe('/upgrade');
    expect(getStoredSettings(app).themeId).toBe('system');
  });

  test('a locked theme is applied after the purchase', async () => {
    await openSettings();
    await pressControl('Neon, dark theme, premium');
    await pressControl(/^Buy/);
    await advanceTime(1000);
    expect(getSystemBackground()).toBe(getThemeBackground('neon'));
  });

  test('a premium user can apply a premium theme', async () => {
    await openSettings({ isPremium: true });
    await pressControl('Neon, dark theme');
    expect(getSystemBackground()).toBe(getThemeBackground('neon'));
  });

  test('after a downgrade the default shows and the premium theme stays stored', async () => {
    const app = await openSettings({ settings: { themeId: 'neon' } });
    await pressControl('Square');
    expect(getSystemBackground()).toBe(DEFAULT_THEMES.light.palette.background);
    expect(getStoredSettings(app).themeId).toBe('neon');
  });

  test('an unknown theme falls back to the default', async () => {
    await openSettings({ settings: { themeId: 'removed-theme' } });
    expect(screen.getByLabelText('Day, light theme')).toBeChecked();
  });
});

test.each([
  [['Extra large'], { fontScale: 1.4 }],
  [['Square'], { buttonShape: 'square' }],
  [['Compact'], { historyDensity: 'compact' }],
  [[/^Animations/], { animations: false }],
  [[/^Haptics/], { haptics: false }],
  [[/^Decimal places/, /^Whole numbers/], { decimalPlaces: 0 }],
  [[/^Number format/, /^12,34,567/], { numberFormatId: 'indian' }],
  [[/^Measurements/, /^Metric/], { measurementSystem: 'metric' }],
])('pressing %s stores %j', async (labels, expectedChanges) => {
  const app = await openSettings();
  for (const label of labels) await pressControl(label);
  expect(getStoredSettings(app)).toEqual({ ...DEFAULT_SETTINGS, ...expectedChanges });
});

test('the display preview shows the number format and the decimal places', async () => {
  await openSettings({ settings: { numberFormatId: 'period-comma', decimalPlaces: 2 } });
  expect(screen.getByTestId('display-preview-value', { includeHiddenElements: true })).toHaveTextContent(
    '1.234,50',
  );
});

test('turning haptics on plays one, and turning them off plays none', async () => {
  const { services } = await openSettings();
  await pressControl(/^Haptics/);
  await pressControl(/^Haptics/);
  expect(services.haptics.effects).toEqual(['key']);
});

test('"Edit keypad" opens the keypad editor', async () => {
  const app = await openSettings();
  await pressControl(/^Edit keypad/);
  expect(app.getPathname()).toBe('/');
  expect(screen.getByRole('button', { name: 'Done' })).toBeOnTheScreen();
});

describe('currency and measurements', () => {
  test('both follow the device by default', async () => {
    await openSettings({ services: { locale: { getLocale: () => GERMAN_LOCALE } } });
    expect(screen.getByLabelText('Currency, Match device (EUR)')).toBeOnTheScreen();
    expect(screen.getByLabelText('Measurements, Match device (metric)')).toBeOnTheScreen();
  });

  test('a currency found by search is used by the tools', async () => {
    const app = await openSettings();
    await pressControl(/^Currency/);
    fireEvent.changeText(screen.getByLabelText('Search currencies'), 'yen');
    await pressControl(/^Japanese Yen/);
    await app.relaunch('/tools?tool=tip');
    expect(within(screen.getByTestId('result-card')).getByTestId('result-value')).toHaveTextContent(/^¥/);
  });

  test('"Match device" removes the currency override', async () => {
    const app = await openSettings({ url: '/settings/currency', settings: { currencyCode: 'JPY' } });
    await pressControl('Match device, US Dollar');
    expect(getStoredSettings(app).currencyCode).toBeNull();
  });

  test('a search without a match says what to try', async () => {
    await openSettings({ url: '/settings/currency' });
    fireEvent.changeText(screen.getByLabelText('Search currencies'), 'doubloon');
    expect(screen.getByText('No matching currency')).toBeOnTheScreen();
  });
});

test('the license of the font can be read', async () => {
  await openSettings();
  await pressControl('Open-source licenses');
  await pressControl('Space Grotesk, OFL-1.1');
  expect(screen.getByText(/SIL OPEN FONT LICENSE Version 1\.1/)).toBeOnTheScreen();
});
