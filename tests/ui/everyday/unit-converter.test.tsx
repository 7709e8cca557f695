import { screen, within } from 'expo-router/testing-library';
import { advanceTime } from '../../support/render-app';
import {
  enterText,
  GERMAN_SERVICES,
  getHeadline,
  pressButton,
  renderTool,
  selectOption,
} from './tool-driver';

const CELSIUS_TO_FAHRENHEIT = { fromUnit: 'celsius', toUnit: 'fahrenheit' };

function selectCategory(name) {
  pressButton(/^Category/);
  selectOption(name);
}

test('shows the typed value in the target unit and in every other unit', async () => {
  await renderTool('unit-converter');
  enterText('Value', '5');

  expect(getHeadline()).toHaveTextContent('8.04672');
  expect(screen.getByRole('radio', { name: 'Foot: 26,400' })).toBeOnTheScreen();
});

test('takes a negative temperature through the sign button', async () => {
  await renderTool('unit-converter', CELSIUS_TO_FAHRENHEIT);
  enterText('Value', '40');
  pressButton('Change the sign of Value');

  expect(getHeadline()).toHaveTextContent('−40');
});

test('explains a temperature below absolute zero', async () => {
  await renderTool('unit-converter', CELSIUS_TO_FAHRENHEIT);
  enterText('Value', '-300');

  expect(getHeadline()).toHaveTextContent('—');
  expect(screen.getByText('That is colder than absolute zero.')).toBeOnTheScreen();
});

test('swaps the units', async () => {
  await renderTool('unit-converter', { ...CELSIUS_TO_FAHRENHEIT, value: '32' });
  pressButton('Swap units');

  expect(getHeadline()).toHaveTextContent('0');
});

test('makes a tapped tile the target unit', async () => {
  await renderTool('unit-converter');
  selectOption('Yard: 1,760');

  expect(getHeadline()).toHaveTextContent('1,760');
});

test('finds a unit of another category by its British plural', async () => {
  await renderTool('unit-converter');
  pressButton('Search all units');
  enterText('Search', 'centilitres');
  selectOption(/^Centiliter/);

  expect(screen.getByRole('button', { name: 'Category: Volume' })).toBeOnTheScreen();
  expect(getHeadline()).toHaveTextContent('0.01');
});

test('remembers the units of a category across a relaunch', async () => {
  const app = await renderTool('unit-converter', { fromUnit: 'inch', toUnit: 'millimeter' });
  selectCategory('Weight');
  await app.relaunch();
  selectCategory('Length');

  expect(getHeadline()).toHaveTextContent('25.4');
});

test('reads, shows and copies German numbers', async () => {
  const { services } = await renderTool(
    'unit-converter',
    { fromUnit: 'mile', toUnit: 'kilometer' },
    GERMAN_SERVICES,
  );
  enterText('Value', '1.000,5');
  pressButton('Copy result');
  await advanceTime();

  expect(getHeadline()).toHaveTextContent('1.610,14867');
  expect(services.clipboard.text).toBe('1610,148672');
});

test.each([
  ['g', 'Gram'],
  ['l', 'Liter'],
  ['meters', 'Meter'],
])('lists the exact match of %j first', async (query, unitName) => {
  await renderTool('unit-converter');
  pressButton('Search all units');
  enterText('Search', query);

  const [firstOption] = screen.getAllByRole('radio', { name: / · / });
  expect(within(firstOption).getByText(unitName)).toBeOnTheScreen();
});

test('converts from metric units by default on a metric device', async () => {
  await renderTool('unit-converter', {}, GERMAN_SERVICES);
  expect(screen.getByRole('button', { name: 'From: Kilometer' })).toBeOnTheScreen();

  selectCategory('Weight');
  expect(screen.getByRole('button', { name: 'From: Kilogram' })).toBeOnTheScreen();
});
