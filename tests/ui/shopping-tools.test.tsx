import { fireEvent, screen } from 'expo-router/testing-library';
import { announceMessage } from '@/components/ui/announce-message';
import { GERMAN_LOCALE, US_LOCALE } from '@/dev/fakes/fake-services';
import { createToolRecords } from '@/dev/sample-data/tools';
import { pressControl } from '../support/press-control';
import { renderApp } from '../support/render-app';

jest.mock('@/components/ui/announce-message');

const getResult = () => screen.getByTestId('result-value');
const typeText = (label, text) => fireEvent.changeText(screen.getByLabelText(label), text);

test('the tip page spells out unequal shares', async () => {
  await renderApp({
    url: '/tools?tool=tip',
    records: createToolRecords('tip', { bill: '100', tipPercent: '0', personCount: '2' }),
  });
  await pressControl('Increase People');
  expect(screen.getByLabelText('1 person pays: $33.34')).toBeVisible();
  expect(screen.getByLabelText('2 people each pay: $33.33')).toBeVisible();
});

describe('the tip page', () => {
  const url = '/tools?tool=tip';

  test('accepts a pasted percent sign', async () => {
    await renderApp({ url });
    fireEvent.changeText(screen.getByDisplayValue('18'), '6.5%');
    expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({ text: '6.5' });
  });

  test.each([
    ['increment', '18', '19'],
    ['decrement', '18', '17'],
    ['increment', '40', '40'],
  ])('a screen reader’s %s moves the slider from %s to %s', async (actionName, tipPercent, expected) => {
    await renderApp({ url, records: createToolRecords('tip', { tipPercent }) });
    fireEvent(screen.getByRole('adjustable'), 'accessibilityAction', { nativeEvent: { actionName } });
    expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({ text: expected });
  });

  test('announces the new value of a stepper', async () => {
    await renderApp({ url });
    await pressControl('Increase People');
    expect(announceMessage).toHaveBeenCalledWith('People: 2');
  });
});

test.each([
  ['fuel', 'Fuel price', '180'],
  ['unit-price', 'Product 1 price', '349'],
])('the %s page starts with a realistic price in yen', async (toolId, label, expected) => {
  const locale = { ...US_LOCALE, regionCode: 'JP', currencyCode: 'JPY', measurementSystem: 'metric' };
  await renderApp({ url: `/tools?tool=${toolId}`, services: { locale: { getLocale: () => locale } } });
  expect(screen.getByLabelText(label)).toHaveDisplayValue(expected);
});

describe('the discount page', () => {
  const url = '/tools?tool=discount';

  test('stacks a second discount', async () => {
    await renderApp({ url });
    await pressControl('Add another discount');
    typeText('Discount 2', '10');
    expect(getResult()).toHaveTextContent('$54.00');
  });

  test('removes the chosen discount', async () => {
    await renderApp({ url, records: createToolRecords('discount', { discountPercents: ['0', '10', '50'] }) });
    await pressControl('Remove discount 2');
    expect(getResult()).toHaveTextContent('$40.00');
  });

  test('counts free items once the offer is switched on', async () => {
    await renderApp({ url });
    await pressControl('Buy some, get some free');
    expect(screen.getByLabelText('Each item: $40.00')).toBeVisible();
  });
});

describe('the fuel page', () => {
  const url = '/tools?tool=fuel';

  test('starts with metric units in Germany and reads 1.799 as a price below 2', async () => {
    await renderApp({ url, services: { locale: { getLocale: () => GERMAN_LOCALE } } });
    typeText('Fuel price', '1.799');
    expect(getResult()).toHaveTextContent('35,08 €');
  });

  test('recalculates for another economy unit', async () => {
    await renderApp({ url });
    await pressControl(/^Fuel economy unit/);
    await pressControl('Miles per UK gallon');
    expect(getResult()).toHaveTextContent('$45.04');
  });
});

describe('the unit price page', () => {
  const url = '/tools?tool=unit-price';

  test('keeps its result while an added product is incomplete', async () => {
    await renderApp({ url });
    await pressControl('Add a product');
    expect(screen.getByText('Product 2 is the better buy.')).toBeVisible();
  });

  test('starts with metric units in the United Kingdom', async () => {
    const locale = { ...US_LOCALE, regionCode: 'GB', currencyCode: 'GBP' };
    await renderApp({ url, services: { locale: { getLocale: () => locale } } });
    expect(screen.getByText('£9.97 per kg')).toBeVisible();
  });

  test('names the cheapest product', async () => {
    await renderApp({ url });
    typeText('Product 1 name', 'Store brand');
    typeText('Product 1 price', '1.20');
    expect(screen.getByText('Store brand is the better buy.')).toBeVisible();
  });

  test('changes every unit with the measure', async () => {
    await renderApp({ url });
    await pressControl('Count');
    expect(screen.getByText('$0.291 per item')).toBeVisible();
  });
});
