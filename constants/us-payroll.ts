export const FILING_STATUSES = ['single', 'marriedJoint', 'marriedSeparate', 'headOfHousehold'] as const;

export type FilingStatus = (typeof FILING_STATUSES)[number];

/** Amounts are US dollars a year. */
export type UsPayrollFigures = {
  /** One rate more than there are upper bounds: the last bracket has none. */
  bracketRatesPercent: string[];
  bracketUpperBounds: Record<FilingStatus, number[]>;
  standardDeduction: Record<FilingStatus, number>;
  socialSecurity: { ratePercent: string; wageBase: number };
  medicare: {
    ratePercent: string;
    additionalRatePercent: string;
    additionalThreshold: Record<FilingStatus, number>;
  };
  retirement401k: {
    electiveDeferralLimit: number;
    catchUpAge50: number;
    /** Replaces `catchUpAge50` at ages 60 to 63. */
    catchUpAge60To63: number;
    annualAdditionsLimit: number;
    compensationLimit: number;
  };
};

export const TAX_YEARS = [2027] as const;

export type TaxYear = (typeof TAX_YEARS)[number];

export const LATEST_TAX_YEAR: TaxYear = TAX_YEARS[TAX_YEARS.length - 1];

/** docs/tools/loans-and-savings.md gives the source of each year's figures and how far they were verified. */
export const US_PAYROLL_FIGURES: Record<TaxYear, UsPayrollFigures> = {
  2027: {
    bracketRatesPercent: ['10', '12', '22', '24', '32', '35', '37'],
    bracketUpperBounds: {
      single: [12_800, 52_025, 109_125, 208_325, 264_550, 661_375],
      marriedJoint: [25_600, 104_050, 218_250, 416_650, 529_100, 793_650],
      marriedSeparate: [12_800, 52_025, 109_125, 208_325, 264_550, 396_825],
      headOfHousehold: [18_250, 69_650, 109_100, 208_300, 264_550, 661_350],
    },
    standardDeduction: {
      single: 16_600,
      marriedJoint: 33_200,
      marriedSeparate: 16_600,
      headOfHousehold: 24_925,
    },
    socialSecurity: { ratePercent: '6.2', wageBase: 192_300 },
    medicare: {
      ratePercent: '1.45',
      additionalRatePercent: '0.9',
      additionalThreshold: {
        single: 200_000,
        marriedJoint: 250_000,
        marriedSeparate: 125_000,
        headOfHousehold: 200_000,
      },
    },
    retirement401k: {
      electiveDeferralLimit: 25_500,
      catchUpAge50: 8_500,
      catchUpAge60To63: 11_750,
      annualAdditionsLimit: 75_000,
      compensationLimit: 375_000,
    },
  },
};
