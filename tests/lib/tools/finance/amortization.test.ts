import fc from 'fast-check';
import Fraction from 'fraction.js';
import { amortizeLoan, getLevelPayment, summarizeLoan } from '@/lib/tools/finance/amortization';
import {
  createDecimalArbitrary,
  percentArbitrary,
  PROPERTY_OPTIONS,
  sumAmounts,
  toFraction,
} from '@/tests/support/finance';

const principalArbitrary = fc.oneof(fc.bigInt(1n, 500n), fc.bigInt(1n, 10n ** 8n), fc.bigInt(1n, 10n ** 14n));
const loanArbitrary = fc.record({ principal: principalArbitrary, annualRatePercent: percentArbitrary });
const termArbitrary = fc.integer({ min: 1, max: 600 });

function amortizeOverTerm(loan, termMonths) {
  return amortizeLoan(loan, getLevelPayment(loan, termMonths), termMonths);
}

function assertForAllLoans(assertSchedule) {
  fc.assert(
    fc.property(loanArbitrary, termArbitrary, (loan, termMonths) => {
      assertSchedule(amortizeOverTerm(loan, termMonths), loan, termMonths);
    }),
    PROPERTY_OPTIONS,
  );
}

test('the level payment equals the textbook formula in exact rational arithmetic', () => {
  const rateArbitrary = createDecimalArbitrary(100, 3).filter((rate) => Number(rate) > 0);
  fc.assert(
    fc.property(
      principalArbitrary,
      rateArbitrary,
      termArbitrary,
      (principal, annualRatePercent, termMonths) => {
        // With r = n/d, the payment is P·n·(d + n)^t / (d·((d + n)^t − d^t)).
        const { n, d } = toFraction(annualRatePercent).div(1200);
        const growth = (d + n) ** BigInt(termMonths);
        const divisor = d * (growth - d ** BigInt(termMonths));
        const expected = (2n * principal * n * growth + divisor) / (2n * divisor);
        expect(getLevelPayment({ principal, annualRatePercent }, termMonths)).toBe(expected);
      },
    ),
    PROPERTY_OPTIONS,
  );
});

test.each(['1e-12', '1e-40', '1e-999'])('a rate of %s%% gives the zero-rate payment', (annualRatePercent) => {
  expect(getLevelPayment({ principal: 36_000_000n, annualRatePercent }, 360)).toBe(100_000n);
});

test('each month charges the previous balance times the monthly rate, rounded half-up', () => {
  const rate = toFraction('6.875').div(1200);
  let balance = 31_234_567n;
  for (const installment of amortizeOverTerm({ principal: balance, annualRatePercent: '6.875' }, 360)) {
    expect(installment.interest).toBe(new Fraction(balance).mul(rate).round().n);
    balance = installment.balance;
  }
});

test('a half-cent of interest rounds up although the monthly rate has no finite decimal form', () => {
  expect(amortizeOverTerm({ principal: 600n, annualRatePercent: '1' }, 1)[0].interest).toBe(1n);
});

test('a schedule ends at exactly zero within its term', () => {
  assertForAllLoans((installments, _, termMonths) => {
    expect(installments.at(-1).balance).toBe(0n);
    expect(installments.length).toBeLessThanOrEqual(termMonths);
  });
});

test('the balance never rises', () => {
  assertForAllLoans((installments) => {
    expect(installments.filter(({ principal }) => principal < 0n)).toEqual([]);
  });
});

test.each(['schedule', 'yearlySchedule'])('the columns of %s add up to the totals', (name) => {
  assertForAllLoans((installments, loan) => {
    const summary = summarizeLoan(installments, 2);
    const sumColumn = (column) => sumAmounts(...summary[name].map((row) => row[column]));
    expect([sumColumn('principal'), sumColumn('interest'), sumColumn('payment')]).toEqual([
      loan.principal,
      sumAmounts(summary.totalInterest),
      sumAmounts(summary.totalPaid),
    ]);
  });
});

test('the last payment takes a principal whose level payment rounds to zero', () => {
  const summary = summarizeLoan(amortizeOverTerm({ principal: 100n, annualRatePercent: '0' }, 360), 2);
  expect(summary).toMatchObject({ paymentCount: 360, finalPayment: '1.00', totalPaid: '1.00' });
});

test('a level payment that was rounded up ends the schedule early', () => {
  expect(amortizeOverTerm({ principal: 200n, annualRatePercent: '0' }, 360)).toHaveLength(200);
});

test('the half-paid payment is the first that leaves half of the principal', () => {
  const installments = amortizeOverTerm({ principal: 1200n, annualRatePercent: '0' }, 12);
  expect(summarizeLoan(installments, 2).halfPaidPaymentNumber).toBe(6);
});
