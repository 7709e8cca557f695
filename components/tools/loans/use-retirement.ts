import { useLocale } from '@/context/locale';
import type { Fields } from '@/lib/tools/form/fields';
import { defineToolForm } from '@/lib/tools/form/form-definition';
import { calculateRetirement, retirementSchema, type RetirementResult } from '@/lib/tools/retirement';
import { useToolForm } from '../shared/use-tool-form';

const RETIREMENT_FORM = defineToolForm({
  toolId: 'retirement',
  schema: retirementSchema,
  getDefaults: ({ scaleAmount }) => ({
    currentAge: '30',
    retirementAge: '65',
    salary: scaleAmount('75000'),
    currentBalance: scaleAmount('25000'),
    contributionPercent: '10',
    annualReturnPercent: '6',
    matchPercent: '50',
    matchLimitPercent: '6',
    salaryGrowthPercent: '2',
    inflationPercent: '2.5',
    hasUsLimits: true,
  }),
});

type Retirement = {
  fields: Fields<ReturnType<typeof RETIREMENT_FORM.getDefaults>>;
  /** The 401(k) limits are dollar amounts, so they apply in no other currency. */
  canApplyUsLimits: boolean;
  result: RetirementResult | null;
};

export function useRetirement(): Retirement {
  const { inputs, fields } = useToolForm(RETIREMENT_FORM);
  const canApplyUsLimits = useLocale().currencyCode === 'USD';
  const result =
    inputs && calculateRetirement({ ...inputs, hasUsLimits: inputs.hasUsLimits && canApplyUsLimits });
  return { fields, canApplyUsLimits, result };
}
