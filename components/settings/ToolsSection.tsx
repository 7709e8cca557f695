import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { useLocale } from '@/context/locale';
import { useSetting, useUpdateSettings } from '@/context/settings';
import { getCurrencyName } from '@/lib/settings/currency-search';
import { ChoiceRow } from './ChoiceRow';

const MEASUREMENT_OPTIONS = {
  metric: { value: 'metric', label: 'Metric', description: 'Kilometers, kilograms, liters' },
  imperial: { value: 'imperial', label: 'Imperial', description: 'Miles, pounds, gallons' },
} as const;

export function ToolsSection(): ReactNode {
  const { device } = useLocale();
  const currencyCode = useSetting('currencyCode');
  const updateSettings = useUpdateSettings();
  return (
    <Section title="Tools">
      <Card isList>
        <ListRow
          icon="cash-outline"
          title="Currency"
          subtitle={
            currencyCode
              ? `${getCurrencyName(currencyCode)} (${currencyCode})`
              : `Match device (${device.currencyCode})`
          }
          onPress={() => router.navigate('/settings/currency')}
        />
        <ChoiceRow
          icon="speedometer-outline"
          title="Measurements"
          options={[
            {
              value: null,
              label: 'Match device',
              shortLabel: `Match device (${device.measurementSystem})`,
              description: MEASUREMENT_OPTIONS[device.measurementSystem].label,
            },
            ...Object.values(MEASUREMENT_OPTIONS),
          ]}
          value={useSetting('measurementSystem')}
          onChange={(measurementSystem) => updateSettings({ measurementSystem })}
        />
      </Card>
    </Section>
  );
}
