import { screen } from 'expo-router/testing-library';
import { pressControl } from '../../support/press-control';
import { enterText, GERMAN_SERVICES, getHeadline, renderTool } from './tool-driver';

test.each([
  ['find-part', '15% of 240 is 36.'],
  ['find-percent', '36 is 15% of 240.'],
  ['find-whole', '36 is 15% of 240.'],
  ['change', 'From 80 to 100 is a change of 25%.'],
  ['increase', '80 plus 20% is 96.'],
  ['decrease', '80 minus 20% is 64.'],
  ['add-tax', '$120.00 plus 8% tax is $129.60.'],
  ['remove-tax', '$120.00 is $111.11 before 8% tax.'],
  ['profit', 'Selling at $100.00 gives a margin of 40%.'],
  ['markup', '$60.00 marked up 50% is $90.00.'],
  ['margin', 'Sell at $100.00 for a margin of 40%.'],
])('states the result of %s in a sentence', async (mode, sentence) => {
  await renderTool('percentage', { mode });

  expect(screen.getByText(sentence)).toBeOnTheScreen();
});

test('rounds a quotient but not the typed numbers', async () => {
  await renderTool('percentage', { mode: 'find-percent', part: '12345678.91', whole: '37037036.73' });

  expect(screen.getByText('12,345,678.91 is 33.33333% of 37,037,036.73.')).toBeOnTheScreen();
});

test('explains a change from zero', async () => {
  await renderTool('percentage');
  await pressControl('Change', 'radio');
  enterText('Starting value', '0');

  expect(getHeadline()).toHaveTextContent('—');
  expect(screen.getByText('A change from 0 has no percent.')).toBeOnTheScreen();
});

test('ignores an invalid field of another mode', async () => {
  await renderTool('percentage', { whole: 'many' });
  await pressControl('Tax', 'radio');

  expect(getHeadline()).toHaveTextContent('$129.60');
});

test('removes tax from a German price', async () => {
  await renderTool('percentage', { mode: 'remove-tax' }, GERMAN_SERVICES);
  enterText('Price', '1.190,00 €');
  enterText('Tax rate', '19');

  expect(getHeadline()).toHaveTextContent(/^1\.000,00\s€$/);
});
