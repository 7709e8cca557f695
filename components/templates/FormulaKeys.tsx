import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Touchable } from '@/components/ui/Touchable';
import { MAX_FIXED_FONT_SCALE, RADIUS } from '@/constants/tokens';
import { createStyleHook } from '@/context/palette';
import { BRACES } from '@/lib/templates/insert-symbol';

// Each key is a symbol and its accessibility label.
const KEY_ROWS = [
  [
    ['+', 'Plus'],
    ['−', 'Minus'],
    ['×', 'Multiply'],
    ['÷', 'Divide'],
    ['^', 'Power'],
  ],
  [
    [BRACES, 'Placeholder'],
    ['(', 'Opening bracket'],
    [')', 'Closing bracket'],
    ['%', 'Percent'],
  ],
];

const KEY_GAP = 6;

export function FormulaKeys({ onInsert }: { onInsert: (symbol: string) => void }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.keys}>
      {KEY_ROWS.map((keys, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {keys.map(([symbol, label]) => (
            <Touchable
              key={symbol}
              accessibilityLabel={label}
              onPress={() => onInsert(symbol)}
              style={[styles.key, symbol === BRACES && styles.wideKey]}
            >
              <AppText
                variant={symbol === BRACES ? 'strong' : 'title'}
                color={symbol === BRACES ? 'onAccent' : 'accent'}
                maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
              >
                {symbol === BRACES ? '{name}' : symbol}
              </AppText>
            </Touchable>
          ))}
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  keys: { gap: KEY_GAP },
  row: { flexDirection: 'row', gap: KEY_GAP },
  key: {
    flexGrow: 1,
    flexBasis: 0,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.input,
    backgroundColor: palette.accentTint,
  },
  // Spans two columns and the gap between them.
  wideKey: { flexGrow: 2, flexBasis: KEY_GAP, backgroundColor: palette.accent },
}));
