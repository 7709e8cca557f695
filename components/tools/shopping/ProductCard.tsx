import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { TextField } from '@/components/ui/TextField';
import { SPACE } from '@/constants/tokens';
import { createStyleHook } from '@/context/palette';
import type { Fields } from '@/lib/tools/form/fields';
import { MAX_PRODUCT_NAME_LENGTH, type RankedProduct } from '@/lib/tools/unit-price';
import { FieldRow } from '../shared/FieldRow';
import { MoneyField, NumberField } from '../shared/NumberField';
import type { PickerOption } from '../shared/OptionPickerDialog';
import { PickerField } from '../shared/PickerField';
import { useFormatters } from '../shared/use-formatters';

type Props = {
  index: number;
  fields: Fields<{ name: string; price: string; quantity: string; unit: string }>;
  unitOptions: PickerOption<string>[];
  /** Absent while the product or the comparison is incomplete. */
  rank?: RankedProduct;
  unitSymbol: string;
  onRemove?: (index: number) => void;
};

export function getDefaultProductName(index: number): string {
  return `Product ${index + 1}`;
}

export function ProductCard({ index, fields, unitOptions, rank, unitSymbol, onRemove }: Props): ReactNode {
  const styles = useStyles();
  const { formatUnitPrice, formatPercent } = useFormatters();
  const defaultName = getDefaultProductName(index);
  return (
    <Card style={rank?.isBest && styles.bestCard}>
      <FieldRow>
        <TextField
          label="Name"
          accessibilityLabel={`${defaultName} name`}
          placeholder={defaultName}
          value={fields.name.value}
          onChangeText={fields.name.onChange}
          maxLength={MAX_PRODUCT_NAME_LENGTH}
          returnKeyType="done"
        />
        <MoneyField label="Price" accessibilityLabel={`${defaultName} price`} field={fields.price} />
      </FieldRow>
      <FieldRow>
        <NumberField
          label="Quantity"
          accessibilityLabel={`${defaultName} quantity`}
          field={fields.quantity}
        />
        <PickerField
          label="Unit"
          accessibilityLabel={`${defaultName} unit`}
          field={fields.unit}
          options={unitOptions}
        />
      </FieldRow>
      <View style={styles.footer}>
        <View style={styles.summary}>
          <AppText variant="strong" isNumeric style={styles.text}>
            {formatUnitPrice(rank?.unitPrice)} per {unitSymbol}
          </AppText>
          {rank && (
            <View style={styles.verdict}>
              {rank.isBest && <Icon name="checkmark-circle" size={18} color="accent" />}
              <AppText variant="control" color={rank.isBest ? 'accent' : 'secondaryText'} style={styles.text}>
                {rank.isBest ? 'Best price' : `${formatPercent(rank.percentAboveBest)} more`}
              </AppText>
            </View>
          )}
        </View>
        {onRemove && (
          <IconButton
            icon="trash-outline"
            variant="plain"
            color="secondaryText"
            accessibilityLabel={`Remove ${defaultName}`}
            onPress={() => onRemove(index)}
            style={styles.removeButton}
          />
        )}
      </View>
    </Card>
  );
}

const useStyles = createStyleHook((palette) => ({
  bestCard: { borderColor: palette.accent },
  footer: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  summary: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACE.sm,
  },
  text: { flexShrink: 1 },
  verdict: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
  removeButton: { margin: -10 },
}));
