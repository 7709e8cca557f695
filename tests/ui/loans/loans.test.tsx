import { fireEvent, screen } from 'expo-router/testing-library';
import { fillFields, GERMAN_SERVICES, getResult, openTool } from '../../support/loan-tools';
import { pressControl } from '../../support/press-control';

describe('mortgage', () => {
  test('shows the payment and the payoff month of the typed loan', async () => {
    await openTool('mortgage');
    await fillFields({ 'Home price': '225,000', 'Interest rate': '4.25' });
    expect(getResult()).toHaveTextContent('$885.49');
    expect(screen.getByLabelText('Paid off: Jan 2057')).toBeOnTheScreen();
  });

  test('a typed down payment sets the percent', async () => {
    await openTool('mortgage');
    await fillFields({ 'Down payment': '45000' });
    expect(screen.getByLabelText('Percent down')).toHaveDisplayValue('10');
  });

  test('a percent down follows a new price', async () => {
    await openTool('mortgage');
    await fillFields({ 'Home price': '300000' });
    expect(screen.getByLabelText('Down payment')).toHaveDisplayValue('60,000');
  });

  test('shows the month in which PMI ends and what extra payments save', async () => {
    await openTool('mortgage', { values: { homePrice: '400000', downPaymentPercent: '10' } });
    await pressControl('Taxes, fees and extras');
    await fillFields({ 'PMI rate': '0.5', 'Extra payment': '300' });
    expect(screen.getByLabelText('Last PMI payment: Feb 2036')).toBeOnTheScreen();
    expect(screen.getByLabelText('Interest saved: $144,406.67')).toBeOnTheScreen();
  });

  test('a down payment of the whole price shows no schedule', async () => {
    await openTool('mortgage', { values: { downPaymentPercent: '100' } });
    expect(getResult()).toHaveTextContent('$0.00');
    expect(screen.queryByText('Payment schedule')).toBeNull();
  });

  test('reads and shows German numbers', async () => {
    await openTool('mortgage', { services: GERMAN_SERVICES });
    await fillFields({ 'Home price': '500.000', 'Interest rate': '3,125' });
    expect(getResult()).toHaveTextContent('1.713,50 €');
  });
});

describe('auto loan', () => {
  test('finances tax and fees after the trade-in', async () => {
    await openTool('auto-loan');
    await pressControl('Trade-in, tax and fees');
    await fillFields({ 'Down payment': '3000', 'Trade-in value': '10000', 'Sales tax': '7.25', Fees: '500' });
    expect(getResult()).toHaveTextContent('$480.27');
  });
});

describe('credit card', () => {
  test('a deadline shows the payment that meets it', async () => {
    await openTool('credit-card-payoff', { values: { balance: '5400', aprPercent: '17' } });
    await pressControl('Set a deadline', 'radio');
    expect(getResult()).toHaveTextContent('$266.99');
  });

  test('says when the payment only covers the interest', async () => {
    await openTool('credit-card-payoff');
    await fillFields({ 'Card balance': '5000', APR: '24', 'Monthly payment': '100' });
    expect(getResult()).toHaveTextContent('Payment too low.');
  });

  test('the suggested payment clears the card in three years', async () => {
    await openTool('credit-card-payoff', { values: { monthlyPayment: '100' } });
    await pressControl('Use $231.95');
    expect(getResult()).toHaveTextContent('3 years');
  });

  test('says when the payoff takes more than 100 years', async () => {
    await openTool('credit-card-payoff', { values: { aprPercent: '0', monthlyPayment: '1' } });
    expect(getResult()).toHaveTextContent('More than 100 years');
  });
});

test.each([
  ['mortgage', { 'Down payment': '450001' }, 'Can’t be more than the home price.'],
  ['mortgage', { Term: '0' }, 'Enter a whole number from 1 to 50.'],
  ['auto-loan', { 'Down payment': '40000' }, 'Can’t be more than the amount due.'],
  ['credit-card-payoff', { APR: '1000' }, 'Enter 0 to 100.'],
  ['compound-interest', { Time: '5000' }, 'Enter a whole number from 1 to 100.'],
  ['retirement', { 'Retire at': '25' }, 'Can’t be below your age.'],
  ['paycheck', { 'Gross salary': '-5' }, 'Enter more than 0, up to 1 trillion.'],
])('%s with %j shows a dash and the reason', async (toolId, textByLabel, message) => {
  await openTool(toolId);
  await fillFields(textByLabel);
  expect(getResult()).toHaveTextContent('—');
  expect(screen.getByText(message)).toBeOnTheScreen();
});

describe('charts', () => {
  const getYearChart = () => screen.getByRole('img', { name: /^Each year chart/ });

  test('the year chart describes its first and last year', async () => {
    await openTool('mortgage');
    expect(getYearChart()).toHaveAccessibleName(
      /Year 1: Principal \$4,023\.74, Interest \$23,281\.54\. Year 30: Principal/,
    );
  });

  test('the year chart labels its axes once it has a width', async () => {
    await openTool('mortgage');
    fireEvent(getYearChart(), 'layout', { nativeEvent: { layout: { width: 300 } } });
    expect(getYearChart()).toHaveTextContent('$0$10K$20K$30K202720422056');
  });

  test('the ring describes each share', async () => {
    await openTool('mortgage');
    expect(screen.getByRole('img', { name: 'What you repay: Loan 44%, Interest 56%' })).toBeOnTheScreen();
  });

  test('Next year selects the following year', async () => {
    await openTool('mortgage');
    await pressControl('Next year');
    expect(screen.getByText('Feb 2028 – Jan 2029')).toBeOnTheScreen();
  });
});
