import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { SPACE } from '@/constants/tokens';
import { useLocale } from '@/context/locale';
import { formatNumber } from '@/lib/number-format/format-number';
import { describeRounding } from './describe-rounding';

const DEFAULT_DECIMAL_PLACES = 2;
const EXAMPLE_VALUE = '21.76411';
const OPTIONS = [0, 1, 2, 3, 4].map((value) => ({
  value,
  label: String(value),
  accessibilityLabel: describeRounding(value),
}));

type Props = { decimalPlaces: number | null; onChange: (decimalPlaces: number | null) => void };

export function RoundingCard({ decimalPlaces, onChange }: Props): ReactNode {
  const { numberFormat } = useLocale();
  const example = formatNumber(EXAMPLE_VALUE, numberFormat);
  const roundedExample = formatNumber(EXAMPLE_VALUE, numberFormat, decimalPlaces);
  return (
    <Card isList>
      <SwitchRow
        title="Round the result"
        subtitle={decimalPlaces === null ? 'Useful for money' : `${example} becomes ${roundedExample}`}
        value={decimalPlaces !== null}
        onChange={(isRounded) => onChange(isRounded ? DEFAULT_DECIMAL_PLACES : null)}
      />
      {decimalPlaces !== null && (
        <View style={styles.options}>
          <SectionLabel>Decimal places</SectionLabel>
          <ChipGroup
            accessibilityLabel="Decimal places"
            options={OPTIONS}
            value={decimalPlaces}
            onChange={onChange}
          />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  options: { gap: SPACE.sm, paddingHorizontal: SPACE.lg, paddingTop: SPACE.xs, paddingBottom: SPACE.md },
});
