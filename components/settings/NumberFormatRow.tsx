import type { ReactNode } from 'react';
import { useLocale } from '@/context/locale';
import { useSetting, useUpdateSettings } from '@/context/settings';
import { formatNumber } from '@/lib/number-format/format-number';
import {
  createLocaleNumberFormat,
  NUMBER_FORMATS,
  type NumberFormatId,
} from '@/lib/number-format/number-format';
import { ChoiceRow } from './ChoiceRow';

const EXAMPLE_VALUE = '1234567.89';

const FORMAT_DESCRIPTIONS: Record<NumberFormatId, string> = {
  'comma-period': 'Commas and a decimal point',
  'period-comma': 'Periods and a decimal comma',
  'space-comma': 'Spaces and a decimal comma',
  'apostrophe-period': 'Apostrophes and a decimal point',
  indian: 'Lakhs and crores',
};

const FORMAT_OPTIONS = (Object.keys(NUMBER_FORMATS) as NumberFormatId[]).map((formatId) => ({
  value: formatId,
  label: formatNumber(EXAMPLE_VALUE, NUMBER_FORMATS[formatId]),
  description: FORMAT_DESCRIPTIONS[formatId],
}));

export function NumberFormatRow(): ReactNode {
  const deviceFormat = createLocaleNumberFormat(useLocale().device);
  const updateSettings = useUpdateSettings();
  return (
    <ChoiceRow
      icon="globe-outline"
      title="Number format"
      options={[
        { value: null, label: 'Match device', description: formatNumber(EXAMPLE_VALUE, deviceFormat) },
        ...FORMAT_OPTIONS,
      ]}
      value={useSetting('numberFormatId')}
      onChange={(numberFormatId) => updateSettings({ numberFormatId })}
    />
  );
}
