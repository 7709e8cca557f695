import type { ReactNode } from 'react';
import { MAX_DECIMAL_PLACES } from '@/constants/limits';
import { useLocale } from '@/context/locale';
import { useSetting, useUpdateSettings } from '@/context/settings';
import { formatNumber } from '@/lib/number-format/format-number';
import { ChoiceRow } from './ChoiceRow';

const EXAMPLE_VALUE = '1234.56789';
const DECIMAL_PLACE_COUNTS = [null, ...Array(MAX_DECIMAL_PLACES + 1).keys()];

function getOptionLabel(count: number | null): string {
  if (count === null) return 'Auto';
  if (count === 0) return 'Whole numbers';
  return count === 1 ? '1 place' : `${count} places`;
}

export function DecimalPlacesRow(): ReactNode {
  const { numberFormat } = useLocale();
  const updateSettings = useUpdateSettings();
  return (
    <ChoiceRow
      icon="ellipsis-horizontal"
      title="Decimal places"
      options={DECIMAL_PLACE_COUNTS.map((count) => ({
        value: count,
        label: getOptionLabel(count),
        shortLabel: count === null ? undefined : `${getOptionLabel(count)}, for display only`,
        description: formatNumber(EXAMPLE_VALUE, numberFormat, count),
      }))}
      value={useSetting('decimalPlaces')}
      onChange={(decimalPlaces) => updateSettings({ decimalPlaces })}
    />
  );
}
