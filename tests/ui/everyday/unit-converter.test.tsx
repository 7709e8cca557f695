import { screen, within } from 'expo-router/testing-library';
import { pressControl } from '../../support/press-control';
import { enterText, GERMAN_SERVICES, getHeadline, renderTool } from './tool-driver';

const CELSIUS_TO_FAHRENHEIT = { fromUnit: 'celsius', toUnit: 'fahrenheit' };

async function selectCategory(name) {
  await pressControl(/^Category/);
  await pressControl(name, 'radio');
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
  await pressControl('Change the sign of Value');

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
  await pressControl('Swap units');

  expect(getHeadline()).toHaveTextContent('0');
});

test('makes a tapped tile the target unit', async () => {
  await renderTool('unit-converter');
  await pressControl('Yard: 1,760', 'radio');

  expect(getHeadline()).toHaveTextContent('1,760');
});

test('finds a unit of another category by its British plural', async () => {
  await renderTool('unit-converter');
  await pressControl('Search all units');
  enterText('Search', 'centilitres');
  await pressControl(/^Centiliter/, 'radio');

  expect(screen.getByRole('button', { name: 'Category: Volume' })).toBeOnTheScreen();
  expect(getHeadline()).toHaveTextContent('0.01');
});

test('remembers the units of a category across a relaunch', async () => {
  const app = await renderTool('unit-converter', { fromUnit: 'inch', toUnit: 'millimeter' });
  await selectCategory('Weight');
  await app.relaunch();
  await selectCategory('Length');

  expect(getHeadline()).toHaveTextContent('25.4');
});

test('reads, shows and copies German numbers', async () => {
  const { services } = await renderTool(
    'unit-converter',
    { fromUnit: 'mile', toUnit: 'kilometer' },
    GERMAN_SERVICES,
  );
  enterText('Value', '1.000,5');
  await pressControl('Copy result');

  expect(getHeadline()).toHaveTextContent('1.610,14867');
  expect(services.clipboard.text).toBe('1610,148672');
});

test.each([
  ['g', 'Gram'],
  ['l', 'Liter'],
  ['meters', 'Meter'],
])('lists the exact match of %j first', async (query, unitName) => {
  await renderTool('unit-converter');
  await pressControl('Search all units');
  enterText('Search', query);

  const [firstOption] = screen.getAllByRole('radio', { name: / · / });
  expect(within(firstOption).getByText(unitName)).toBeOnTheScreen();
});

test('converts from metric units by default on a metric device', async () => {
  await renderTool('unit-converter', {}, GERMAN_SERVICES);
  expect(screen.getByRole('button', { name: 'From: Kilometer' })).toBeOnTheScreen();

  await selectCategory('Weight');
  expect(screen.getByRole('button', { name: 'From: Kilogram' })).toBeOnTheScreen();
});
