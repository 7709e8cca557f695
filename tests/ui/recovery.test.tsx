import { screen } from 'expo-router/testing-library';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { MemoryBar } from '@/components/calculator/memory/MemoryBar';
import { useActiveSession } from '@/context/sessions';
import { createSampleEntries, createSessionRecords } from '@/dev/sample-data/sessions';
import { INITIAL_CALCULATOR_STATE } from '@/lib/calculator/calculator-state';
import { pressControl } from '../support/press-control';
import { renderApp } from '../support/render-app';

jest.mock('expo-splash-screen');
jest.mock('@/components/calculator/memory/MemoryBar');

const RECORDS = createSessionRecords([
  {
    name: 'Garden',
    calculator: { ...INITIAL_CALCULATOR_STATE, expression: '13', displayValue: '13' },
    entries: createSampleEntries(5),
  },
]);

/** Starts the app with a calculator screen that throws, from its first render, while `isFaulty(session)`. */
async function renderFaultyApp(isFaulty = () => true) {
  MemoryBar.mockImplementation(function FaultyMemoryBar() {
    if (isFaulty(useActiveSession((state) => state.session))) throw new Error('Render failed');
    return null;
  });
  return (await renderApp({ records: RECORDS })).services;
}

beforeEach(() => {
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  hideSplashScreen.mockClear();
});

test('an error in the first render shows the recovery screen and hides the splash screen', async () => {
  await renderFaultyApp();
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  expect(hideSplashScreen).toHaveBeenCalled();
});

test('an error in a provider shows the recovery screen', async () => {
  const getLocale = () => {
    throw new Error('Locale failed');
  };
  await renderApp({ services: { locale: { getLocale } } });
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
});

test('Try again returns to the unchanged data after a transient error', async () => {
  let isFaulty = true;
  await renderFaultyApp(() => isFaulty);
  isFaulty = false;
  await pressControl('Try again');
  expect(screen.getByTestId('display-value')).toHaveTextContent('13');
});

test('a backup can be saved while the error persists', async () => {
  const { files } = await renderFaultyApp();
  await pressControl('Try again');
  await pressControl(/^Save a backup/);
  expect(JSON.parse(files.sharedFiles[0].text).sessions[0].history).toHaveLength(5);
});

test('the reset ends an error that the stored expression causes, and keeps the session', async () => {
  await renderFaultyApp((session) => session.calculator.expression === '13');
  await pressControl(/^Reset settings/);
  await pressControl('Reset');
  expect(screen.getByText('Garden')).toBeOnTheScreen();
});

test('erasing ends an error that other stored data causes', async () => {
  await renderFaultyApp((session) => session.name === 'Garden');
  await pressControl(/^Erase all data/);
  await pressControl('Erase');
  expect(screen.getByText('Main')).toBeOnTheScreen();
});
