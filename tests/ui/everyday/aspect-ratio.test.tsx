import { screen } from 'expo-router/testing-library';
import { pressControl } from '../../support/press-control';
import { enterText, GERMAN_SERVICES, getHeadline, renderTool } from './tool-driver';

test('fills in the side that was not typed last', async () => {
  await renderTool('aspect-ratio');
  enterText('New height', '450');

  expect(screen.getByLabelText('New width')).toHaveDisplayValue('800');
});

test('keeps the new width when a ratio is chosen', async () => {
  await renderTool('aspect-ratio');
  await pressControl('4:3', 'radio');

  expect(screen.getByLabelText('New height')).toHaveDisplayValue('960');
});

test('gives the exact ratio of a common size', async () => {
  await renderTool('aspect-ratio');
  await pressControl(/^Common sizes/);
  await pressControl(/^Ultrawide QHD/, 'radio');

  expect(getHeadline()).toHaveTextContent('43:18');
});

test('draws the preview in the swapped proportions', async () => {
  await renderTool('aspect-ratio');
  await pressControl('Swap width and height');

  expect(screen.getByTestId('ratio-preview')).toHaveStyle({ width: 81, height: 144 });
});

test('explains a height of zero', async () => {
  await renderTool('aspect-ratio');
  enterText('Height', '0');

  expect(getHeadline()).toHaveTextContent('—');
  expect(screen.getByText('Enter 0.001 to 1,000,000.')).toBeOnTheScreen();
});

test('reads a German decimal ratio', async () => {
  await renderTool('aspect-ratio', { height: '1' }, GERMAN_SERVICES);
  enterText('Width', '2,39');

  expect(screen.getByText('Same as 2,39:1 · Ultrawide cinema')).toBeOnTheScreen();
});
