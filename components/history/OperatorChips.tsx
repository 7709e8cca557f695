import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Chip } from '@/components/ui/Chip';
import { SPACE } from '@/constants/tokens';
import { HISTORY_OPERATORS, type HistoryOperator } from '@/lib/history/history-entry';

const OPERATOR_NAMES: Record<HistoryOperator, string> = {
  '+': 'Addition',
  '−': 'Subtraction',
  '×': 'Multiplication',
  '÷': 'Division',
  '%': 'Percent',
};

type Props = {
  value: HistoryOperator | null;
  onChange: (operator: HistoryOperator | null) => void;
  style?: StyleProp<ViewStyle>;
};

/** Unlike a ChipGroup, the six chips have equal widths and stay on one line at a width of 320. */
export function OperatorChips({ value, onChange, style }: Props): ReactNode {
  return (
    <View role="radiogroup" accessibilityLabel="Filter by operator" style={[styles.row, style]}>
      {[null, ...HISTORY_OPERATORS].map((operator) => (
        <Chip
          key={operator ?? 'all'}
          role="radio"
          label={operator ?? 'All'}
          accessibilityLabel={operator ? OPERATOR_NAMES[operator] : 'All'}
          isSelected={operator === value}
          onPress={() => onChange(operator === value ? null : operator)}
          style={styles.chip}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACE.xs },
  chip: { flex: 1, paddingHorizontal: 0 },
});
