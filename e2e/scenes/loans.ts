import type { Page } from '@playwright/test';
import type { Scene } from '../support/scene';

function createScene(name: string, toolId: string, values = {}, path = '/tools'): Scene {
  return {
    name: `loans-${name}`,
    url: `${path}?tool=${toolId}`,
    records: { [`tool:${toolId}`]: { toolId, values, updatedAt: 0 } },
  };
}

function expandSection(title: string) {
  return (page: Page) => page.getByRole('button', { name: title }).click();
}

const FULL_MORTGAGE = {
  homePrice: '400000',
  downPaymentPercent: '10',
  annualPropertyTax: '4800',
  annualInsurance: '1500',
  pmiAnnualPercent: '0.5',
  extraMonthlyPayment: '300',
};

export const scenes: Scene[] = [
  createScene('mortgage', 'mortgage'),
  {
    ...createScene('mortgage-costs', 'mortgage', FULL_MORTGAGE),
    prepare: expandSection('Taxes, fees and extras'),
  },
  createScene('auto-loan', 'auto-loan', { tradeInValue: '8000', salesTaxPercent: '7.25', fees: '500' }),
  createScene('credit-card', 'credit-card-payoff'),
  createScene('credit-card-too-low', 'credit-card-payoff', { monthlyPayment: '100' }),
  createScene('compound-interest', 'compound-interest', { deposit: '500', goal: '400000' }),
  createScene('retirement', 'retirement'),
  createScene('paycheck', 'paycheck', { stateTaxPercent: '5', traditional401kPercent: '6' }),
  createScene('schedule', 'mortgage', {}, '/tools/schedule'),
  createScene('schedule-empty', 'mortgage', { homePrice: '' }, '/tools/schedule'),
];
