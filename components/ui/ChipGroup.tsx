import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '@/constants/tokens';
import { Chip } from './Chip';

export type ChoiceOption<Value> = { value: Value; label: string; accessibilityLabel?: string };

type Props<Value> = {
  accessibilityLabel: string;
  options: readonly ChoiceOption<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
};

/** A single choice among chips that fill the row and wrap. */
export function ChipGroup<Value>({ accessibilityLabel, options, value, onChange }: Props<Value>): ReactNode {
  return (
    <View role="radiogroup" accessibilityLabel={accessibilityLabel} style={styles.group}>
      {options.map((option) => (
        <Chip
          key={option.label}
          role="radio"
          label={option.label}
          accessibilityLabel={option.accessibilityLabel ?? option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
          style={styles.chip}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6, rowGap: SPACE.sm },
  chip: { flexGrow: 1 },
});
