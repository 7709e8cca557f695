import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip } from '@/components/ui/Chip';
import type { ChoiceOption } from '@/components/ui/ChipGroup';
import { useStores } from '@/context/stores';
import type { ListField } from '@/lib/tools/form/fields';

type Props<Value> = {
  label: string;
  field: ListField<Value>;
  options: readonly ChoiceOption<Value>[];
  /** Shown when the user tries to turn off the last selected option. */
  lastOptionMessage: string;
};

/** A multiple choice of which at least one option stays selected. */
export function ToggleChips<Value>({ label, field, options, lastOptionMessage }: Props<Value>): ReactNode {
  const { toasts } = useStores();

  function toggleOption(value: Value): void {
    const otherValues = field.value.filter((selectedValue) => selectedValue !== value);
    if (!field.value.includes(value)) field.onChange([...otherValues, value]);
    else if (otherValues.length > 0) field.onChange(otherValues);
    else toasts.show(lastOptionMessage, 'error');
  }

  return (
    <View role="group" accessibilityLabel={label} style={styles.group}>
      {options.map((option) => (
        <Chip
          key={option.label}
          role="checkbox"
          label={option.label}
          accessibilityLabel={option.accessibilityLabel ?? option.label}
          isSelected={field.value.includes(option.value)}
          onPress={() => toggleOption(option.value)}
          style={styles.chip}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  // At most five chips share a row.
  chip: { flexGrow: 1, flexBasis: '17%', paddingHorizontal: 0 },
});
