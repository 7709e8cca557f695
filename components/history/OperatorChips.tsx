import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Touchable } from '@/components/ui/Touchable';
import { MAX_FIXED_FONT_SCALE, RADIUS, SPACE } from '@/constants/tokens';
import { createStyleHook } from '@/context/palette';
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

/** Not a ChipGroup: at its text size `÷` looks like `+`, and six of its chips wrap at a width of 320. */
export function OperatorChips({ value, onChange, style }: Props): ReactNode {
  const styles = useStyles();
  return (
    <View role="radiogroup" accessibilityLabel="Filter by operator" style={[styles.row, style]}>
      {[null, ...HISTORY_OPERATORS].map((operator) => (
        <Touchable
          key={operator ?? 'all'}
          role="radio"
          accessibilityLabel={operator ? OPERATOR_NAMES[operator] : 'All'}
          aria-checked={operator === value}
          onPress={() => onChange(operator === value ? null : operator)}
          style={[styles.chip, operator === value && styles.selected]}
        >
          <AppText
            variant={operator ? 'title' : 'control'}
            color={operator === value ? 'accent' : 'text'}
            maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
          >
            {operator ?? 'All'}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  row: { flexDirection: 'row', gap: SPACE.xs },
  chip: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
    borderWidth: 1,
    borderColor: palette.border,
  },
  selected: { borderColor: palette.accent, backgroundColor: palette.accentTint },
}));
