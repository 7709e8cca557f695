import type { ReactNode } from 'react';
import { Card } from '@/components/ui/Card';
import { DeferredContent } from '@/components/ui/DeferredContent';
import { LATEST_TAX_YEAR } from '@/constants/us-payroll';
import { useLocale } from '@/context/locale';
import { formatCompactMoney, formatMoney, getCurrency } from '@/lib/number-format/format-money';
import { calculatePaycheck } from '@/lib/tools/paycheck';
import { ResultCard } from '../shared/ResultCard';
import { ToolPage } from '../shared/ToolPage';
import { NO_VALUE, useCurrency, useFormatters } from '../shared/use-formatters';
import { useToolForm } from '../shared/use-tool-form';
import { PAY_FREQUENCY_OPTIONS, PAYCHECK_FORM } from './paycheck-form';
import { PaycheckDetails } from './PaycheckDetails';
import { PayFields, TaxFields } from './PaycheckFields';

export function PaycheckPage(): ReactNode {
  const { inputs, fields, values } = useToolForm(PAYCHECK_FORM);
  const { formatPercent } = useFormatters();
  const { numberFormat } = useLocale();
  const userCurrency = useCurrency();
  const isUs = values.taxMode === 'us';
  // The US tables are in dollars, whatever the currency setting is.
  const moneyFormat = { currency: isUs ? getCurrency('en-US', 'USD') : userCurrency, numberFormat };
  const frequency = PAY_FREQUENCY_OPTIONS.find(({ value }) => value === values.periodsPerYear);
  const result = inputs && calculatePaycheck(inputs);
  return (
    <ToolPage
      result={
        <ResultCard
          label="Take-home pay"
          value={result ? formatMoney(result.perPeriod.net, moneyFormat) : NO_VALUE}
          decimalValue={result?.perPeriod.net}
          message={`${frequency?.label} · ${isUs ? `${LATEST_TAX_YEAR} estimate` : 'Estimate'}`}
          statistics={[
            {
              label: 'Gross',
              value: result ? formatCompactMoney(result.perPeriod.gross, moneyFormat) : NO_VALUE,
            },
            {
              label: 'Net a year',
              value: result ? formatCompactMoney(result.annual.net, moneyFormat) : NO_VALUE,
            },
            { label: 'Tax rate', value: formatPercent(result?.effectiveTaxPercent) },
          ]}
        />
      }
    >
      <Card>
        <PayFields fields={fields} />
      </Card>
      <Card>
        <TaxFields fields={fields} isDeferralLimited={result?.isDeferralLimited ?? false} />
      </Card>
      <DeferredContent>
        {result && (
          <PaycheckDetails
            result={result}
            isUs={isUs}
            formatAmount={(amount) => formatMoney(amount, moneyFormat)}
          />
        )}
      </DeferredContent>
    </ToolPage>
  );
}
