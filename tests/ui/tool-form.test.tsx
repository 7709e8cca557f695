import { fireEvent, screen } from 'expo-router/testing-library';
import { GERMAN_LOCALE, US_LOCALE } from '@/dev/fakes/fake-services';
import { createToolRecords } from '@/dev/sample-data/tools';
import { DEFAULT_SETTINGS } from '@/lib/settings/settings';
import { pressControl } from '../support/press-control';
import { renderApp } from '../support/render-app';

const url = '/tools?tool=tip';

const getResult = () => screen.getByTestId('result-value');
const getField = (label) => screen.getByLabelText(label);
const renderWithLocale = (locale, options = {}) =>
  renderApp({ url, services: { locale: { getLocale: () => locale } }, ...options });

test('acceptance check 12: Tool persistence', async () => {
  const app = await renderApp({ url });
  fireEvent.changeText(getField('Bill'), '50');
  await pressControl('15%', 'radio');

  await app.relaunch('/tools');

  expect(getField('Bill')).toHaveDisplayValue('50');
  expect(getField('Tip')).toHaveDisplayValue('15');
  expect(getResult()).toHaveTextContent('$7.50');
});

test('a keystroke does not render another field', async () => {
  await renderApp({ url });
  const previousProps = getField('Tip').props;
  fireEvent.changeText(getField('Bill'), '50');
  expect(getField('Tip').props).toBe(previousProps);
});

describe('invalid input', () => {
  test.each([
    ['', 'Enter a number.'],
    ['-5', 'Enter 0 to 1 trillion.'],
    ['1e400', 'Enter 0 to 1 trillion.'],
    ['ten', '“ten” isn’t part of a number.'],
  ])('%j shows no result and says why', async (text, message) => {
    await renderApp({ url });
    fireEvent.changeText(getField('Bill'), text);
    expect(getResult()).toHaveTextContent('—');
    expect(screen.getByText(message)).toBeVisible();
  });

  test('an emptied field shows no message while it has the focus', async () => {
    await renderApp({ url });
    fireEvent(getField('Bill'), 'focus');
    fireEvent.changeText(getField('Bill'), '');
    expect(screen.queryByText('Enter a number.')).toBeNull();
  });

  test('is restored as typed', async () => {
    const app = await renderApp({ url });
    fireEvent.changeText(getField('Bill'), '12..5');
    await app.relaunch();
    expect(getField('Bill')).toHaveDisplayValue('12..5');
  });

  test('opens the collapsed section that holds it', async () => {
    await renderApp({ url, records: createToolRecords('tip', { bill: '50', includedTax: '4' }) });
    fireEvent.changeText(getField('Bill'), '3');
    expect(screen.getByText('The tax can’t be more than the bill.')).toBeVisible();
  });
});

describe('a number field', () => {
  test('groups its digits when it loses the focus', async () => {
    await renderApp({ url });
    fireEvent.changeText(getField('Bill'), '$ 1 200.5');
    fireEvent(getField('Bill'), 'blur');
    expect(getField('Bill')).toHaveDisplayValue('1,200.50');
  });

  test('reads a digit deleted from 450,000 as 45000', async () => {
    await renderApp({ url, records: createToolRecords('tip', { bill: '450000', tipPercent: '10' }) });
    fireEvent.changeText(getField('Bill'), '450,00');
    expect(getResult()).toHaveTextContent('$4,500.00');
  });

  test('reads a digit deleted from a typed 450,000 as 45000', async () => {
    await renderApp({ url });
    for (const text of ['450,', '450,00', '450,000', '450,00']) fireEvent.changeText(getField('Bill'), text);
    expect(getField('Bill')).toHaveDisplayValue('45000');
  });

  test('has a sign button when its range allows a negative number', async () => {
    await renderApp({ url: '/tools?tool=percentage' });
    fireEvent.changeText(screen.getAllByDisplayValue(/\d/).at(-1), '40');
    fireEvent.press(screen.getAllByRole('button', { name: /^Change the sign/ }).at(-1));
    expect(screen.getByDisplayValue('−40')).toBeVisible();
  });

  test('reads a single separator in a rate as the decimal separator', async () => {
    await renderApp({ url, records: createToolRecords('tip', { bill: '1000' }) });
    fireEvent.changeText(getField('Tip'), '8,875');
    expect(getResult()).toHaveTextContent('$88.75');
  });

  test('takes the calculator’s value', async () => {
    await renderApp({ url, records: createToolRecords('tip', { bill: '500', tipPercent: '15' }) });
    await pressControl('Send to calculator');
    await pressControl('Tools');

    fireEvent(getField('Bill'), 'focus');
    await pressControl('Use the calculator’s value, 75');

    expect(getField('Bill')).toHaveDisplayValue('75');
  });
});

describe('locales', () => {
  test('German reads and shows a decimal comma', async () => {
    await renderWithLocale(GERMAN_LOCALE);
    fireEvent.changeText(getField('Bill'), '10.000,50');
    expect(getResult()).toHaveTextContent('1.800,09 €');
  });

  test('yen have no minor units', async () => {
    await renderWithLocale({ ...US_LOCALE, currencyCode: 'JPY' });
    fireEvent.changeText(getField('Bill'), '9,999');
    expect(getResult()).toHaveTextContent('¥1,800');
  });

  test('a stored value keeps its magnitude under another number format', async () => {
    const settings = { ...DEFAULT_SETTINGS, numberFormatId: 'period-comma' };
    await renderApp({ url, records: { settings, ...createToolRecords('tip', { bill: '1.234' }) } });
    expect(getField('Bill')).toHaveDisplayValue('1,234');
  });

  test('Copy uses the decimal separator and no symbol', async () => {
    const { services } = await renderWithLocale(GERMAN_LOCALE);
    await pressControl('Copy result');
    expect(services.clipboard.text).toBe('11,52');
  });
});

test('Reset restores the defaults after a confirmation', async () => {
  await renderApp({ url, records: createToolRecords('tip', { bill: '999' }) });
  await pressControl('Reset to defaults');
  await pressControl('Reset');
  expect(getField('Bill')).toHaveDisplayValue('64');
});
