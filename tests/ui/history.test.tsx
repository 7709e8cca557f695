import { act, fireEvent, screen, within } from 'expo-router/testing-library';
import { DeviceEventEmitter, Platform } from 'react-native';
import { FIXED_COLORS } from '@/constants/palette';
import { TRANSITION_DURATION_MS } from '@/constants/tokens';
import { GERMAN_LOCALE } from '@/dev/fakes/fake-services';
import { createSampleEntries, createSessionRecords } from '@/dev/sample-data/sessions';
import { DEFAULT_SETTINGS } from '@/lib/settings/settings';
import { typeKeys } from '../support/keypad';
import { pressControl } from '../support/press-control';
import { advanceTime, renderApp } from '../support/render-app';

const ENTRIES = [
  { expression: '1200+34.5', comment: 'rent' },
  { expression: '42×18.75', comment: 'Floor tiles' },
  { expression: '100÷3' },
];

const search = (text) => fireEvent.changeText(screen.getByLabelText('Search history'), text);

/** Returns the `expression = result` of each rendered card, from the top. */
function getListedCalculations() {
  return screen
    .queryAllByLabelText(/^Options for /)
    .map((button) => button.props.accessibilityLabel.replace('Options for ', ''));
}

async function openHistory() {
  await pressControl('History');
  await advanceTime(1000);
}

function renderCalculator(entries, { records = {}, ...options } = {}) {
  return renderApp({
    records: { ...createSessionRecords([{ name: 'Kitchen', entries }]), ...records },
    ...options,
  });
}

async function renderHistory(entries = ENTRIES, options = {}) {
  const app = await renderCalculator(entries, options);
  await openHistory();
  return app;
}

async function selectEntryAction(expression, title) {
  fireEvent(screen.getByLabelText(new RegExp(`^${expression} = `)), 'longPress');
  await pressControl(title);
}

test('acceptance check 6: History limit', async () => {
  const app = await renderCalculator([
    { expression: '11+11', comment: 'oldest', pinned: true },
    { expression: '22+22', comment: 'oldest unpinned' },
    { expression: '33+33', comment: 'next oldest' },
    ...createSampleEntries(997),
  ]);
  await typeKeys('6×7=');
  await app.relaunch();
  await openHistory();

  expect(screen.getByText('1,000 calculations in Kitchen')).toBeOnTheScreen();
  expect(getListedCalculations().slice(0, 2)).toEqual(['11 + 11 = 22', '6 × 7 = 42']);
  search('oldest');
  expect(getListedCalculations()).toEqual(['11 + 11 = 22', '33 + 33 = 66']);
});

test('acceptance check 7: History search and comments', async () => {
  await renderHistory();
  search('RENT');

  expect(getListedCalculations()).toEqual(['1,200 + 34.5 = 1,234.5']);
  const highlight = within(screen.getByTestId('history-card')).getByTestId('highlight');
  expect(highlight).toHaveTextContent('rent');
  expect(highlight).toHaveStyle({ backgroundColor: FIXED_COLORS.highlight });
});

describe('list', () => {
  test('says that there are no calculations yet', async () => {
    await renderHistory([]);
    expect(screen.getByText('No calculations yet.')).toBeOnTheScreen();
  });

  test('renders only a few of 1,000 entries', async () => {
    await renderHistory(createSampleEntries(1000));
    expect(screen.getAllByTestId('history-card').length).toBeLessThan(20);
  });

  test('warns and saves nothing when all 1,000 entries are pinned', async () => {
    await renderCalculator(createSampleEntries(1000).map((entry) => ({ ...entry, pinned: true })));
    await typeKeys('0.25×7=');
    await advanceTime(1000);
    expect(screen.getByTestId('toast')).toHaveTextContent(/All 1,000 history entries are pinned/);
    await openHistory();
    search('0.25×');
    expect(screen.getByText('0 of 1,000 in Kitchen')).toBeOnTheScreen();
  });

  test('follows the number format and the decimal places', async () => {
    await renderHistory(ENTRIES.slice(0, 1), {
      records: { settings: { ...DEFAULT_SETTINGS, decimalPlaces: 2 } },
      services: { locale: { getLocale: () => GERMAN_LOCALE } },
    });
    expect(getListedCalculations()).toEqual(['1.200 + 34,5 = 1.234,50']);
  });

  test('a tap inserts the result with all its digits and closes the sheet', async () => {
    await renderHistory();
    await pressControl(/^100 ÷ 3 = /);
    await advanceTime(TRANSITION_DURATION_MS);
    await typeKeys('×3=');
    expect(screen.getByTestId('display-value')).toHaveTextContent('100');
  });

  if (Platform.OS === 'android') {
    test('the back button closes the sheet', async () => {
      await renderHistory();
      act(() => DeviceEventEmitter.emit('hardwareBackPress'));
      await advanceTime(TRANSITION_DURATION_MS);
      expect(screen.queryByTestId('history-list')).toBeNull();
    });
  }
});

describe('search', () => {
  test('an ungrouped number highlights the grouped one', async () => {
    await renderHistory();
    search('1234.5');
    expect(screen.getByTestId('highlight')).toHaveTextContent('1,234.5');
  });

  test('an operator chip combines with the search', async () => {
    await renderHistory();
    search('e');
    await pressControl('Multiplication', 'radio');
    expect(getListedCalculations()).toEqual(['42 × 18.75 = 787.5']);
  });

  test('the state without matches leads back to the whole history', async () => {
    await renderHistory();
    search('paint');
    expect(screen.getByText('No matches')).toBeOnTheScreen();
    await pressControl('Show all history');
    expect(getListedCalculations()).toHaveLength(3);
  });
});

describe('entry menu', () => {
  test('Pin moves the entry to the pinned section, and Unpin moves it back', async () => {
    await renderHistory();
    await selectEntryAction('42 × 18.75', 'Pin');
    expect(screen.getByRole('heading', { name: 'Pinned' })).toBeOnTheScreen();
    expect(getListedCalculations()[0]).toBe('42 × 18.75 = 787.5');
    await selectEntryAction('42 × 18.75', 'Unpin');
    expect(getListedCalculations()[1]).toBe('42 × 18.75 = 787.5');
  });

  test('a comment is kept across a relaunch', async () => {
    const app = await renderHistory();
    await selectEntryAction('100 ÷ 3', 'Comment');
    fireEvent.changeText(screen.getByLabelText('Comment text'), ' Split three ways ');
    await pressControl('Save');
    await app.relaunch();
    await openHistory();
    expect(screen.getByText('Split three ways')).toBeOnTheScreen();
  });

  test('a comment over 500 characters cannot be saved', async () => {
    await renderHistory();
    await selectEntryAction('100 ÷ 3', 'Comment');
    fireEvent.changeText(screen.getByLabelText('Comment text'), 'a'.repeat(501));
    expect(screen.getByText('Too long: 501 / 500')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  test('Copy puts the ungrouped result on the clipboard', async () => {
    const { services } = await renderHistory();
    await pressControl('Options for 1,200 + 34.5 = 1,234.5');
    await pressControl('Copy');
    expect(services.clipboard.text).toBe('1234.5');
  });

  test('Edit expression loads the expression into the calculator', async () => {
    await renderHistory();
    await selectEntryAction('100 ÷ 3', 'Edit expression');
    await advanceTime(TRANSITION_DURATION_MS);
    await typeKeys('<4=');
    expect(screen.getByTestId('display-value')).toHaveTextContent('25');
  });

  test('Delete removes only that entry', async () => {
    await renderHistory();
    await selectEntryAction('100 ÷ 3', 'Delete');
    expect(getListedCalculations()).toEqual(['42 × 18.75 = 787.5', '1,200 + 34.5 = 1,234.5']);
  });
});

describe('history menu', () => {
  test('Clear history keeps pinned entries', async () => {
    await renderHistory([{ expression: '1+1', pinned: true }, ...ENTRIES]);
    await pressControl('History options');
    await pressControl(/^Clear history/);
    expect(screen.getByText(/deletes 3 calculations from Kitchen/)).toBeOnTheScreen();
    await pressControl('Clear');
    expect(getListedCalculations()).toEqual(['1 + 1 = 2']);
  });

  test('canceling Clear history deletes nothing', async () => {
    await renderHistory();
    await pressControl('History options');
    await pressControl(/^Clear history/);
    await pressControl('Cancel');
    expect(getListedCalculations()).toHaveLength(3);
  });

  test.each([
    [/^Export all/, 'Kitchen-history.csv', ['1200 + 34.5 =', '42 × 18.75 =', '100 ÷ 3 =']],
    [/^Export matches/, 'Kitchen-history-matches.csv', ['42 × 18.75 =']],
  ])('%s shares %s during a search', async (title, name, expressions) => {
    const { services } = await renderHistory();
    search('tile');
    await pressControl('History options');
    await pressControl(title);
    const [file] = services.files.sharedFiles;
    expect(file).toMatchObject({ name, type: 'csv' });
    expect(file.text.split('\r\n').map((row) => row.split(',')[1])).toEqual(['Expression', ...expressions]);
  });
});
