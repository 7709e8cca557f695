import { screen } from 'expo-router/testing-library';
import { fillFields, GERMAN_SERVICES, getResult, openTool } from '../../support/loan-tools';
import { pressControl } from '../../support/press-control';

describe('compound interest', () => {
  test('uses the chosen compounding', async () => {
    await openTool('compound-interest');
    await fillFields({ 'Start with': '1500', 'Interest rate': '4.3', Time: '6' });
    await pressControl('Compounded: Monthly');
    await pressControl('Quarterly', 'radio');
    expect(getResult()).toHaveTextContent('$1,938.84');
  });

  test('a goal shows the deposit that reaches it', async () => {
    await openTool('compound-interest', { values: { principal: '0', annualRatePercent: '0', years: '10' } });
    await pressControl('Goal and deposit options');
    await fillFields({ 'Savings goal': '12000' });
    expect(screen.getByLabelText('Every month: $100.00')).toBeOnTheScreen();
  });
});

describe('retirement', () => {
  const values = {
    retirementAge: '31',
    salary: '100000',
    currentBalance: '',
    contributionPercent: '50',
    matchPercent: '',
  };

  test('shows the balance, also in today’s money', async () => {
    await openTool('retirement');
    expect(getResult()).toHaveTextContent('$1,578,162.69');
    expect(screen.getByLabelText('In today’s money: $664,992')).toBeOnTheScreen();
  });

  test('says when the 401(k) limit caps the contribution', async () => {
    await openTool('retirement', { values });
    expect(getResult()).toHaveTextContent('$25,500.00');
    expect(screen.getByText(/limit first caps what you put in at age 30/)).toBeOnTheScreen();
  });

  test('applies no dollar limit to euros', async () => {
    await openTool('retirement', { values, services: GERMAN_SERVICES });
    expect(getResult()).toHaveTextContent('50.000,00 €');
  });
});

describe('paycheck', () => {
  test('labels the US estimate with its tax year', async () => {
    await openTool('paycheck');
    expect(getResult()).toHaveTextContent('$1,940.69');
    expect(screen.getByText('Every 2 weeks · 2027 estimate')).toBeOnTheScreen();
  });

  test('hourly pay replaces an invalid salary', async () => {
    await openTool('paycheck', {
      values: { annualSalary: '', filingStatus: 'headOfHousehold', periodsPerYear: 52 },
    });
    await pressControl('Hourly', 'radio');
    await fillFields({ 'Hourly pay': '28.50' });
    expect(getResult()).toHaveTextContent('$980.53');
  });

  test('the breakdown switches to a whole year', async () => {
    await openTool('paycheck');
    await pressControl('Per year', 'radio');
    expect(screen.getByLabelText('Federal tax: $4,952.00')).toBeOnTheScreen();
  });

  test('starts with flat rates outside the US', async () => {
    await openTool('paycheck', { services: GERMAN_SERVICES });
    await fillFields({ 'Gross salary': '48.000', 'Income tax': '17,5', 'Social security': '20' });
    expect(getResult()).toHaveTextContent('2.500,00 €');
  });

  test('the US mode is in dollars on a device that uses euros', async () => {
    await openTool('paycheck', { services: GERMAN_SERVICES });
    await pressControl('US 2027', 'radio');
    expect(getResult()).toHaveTextContent('$4.204,83');
  });
});
