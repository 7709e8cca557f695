import { Children, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SPACE } from '@/constants/tokens';

const MIN_COLUMN_WIDTH = 116;

/** Places fields side by side, and stacks them when the text size leaves too little room. */
export function FieldRow({ children }: { children: ReactNode }): ReactNode {
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.row}>
      {Children.map(
        children,
        (child) =>
          child && <View style={[styles.column, { flexBasis: MIN_COLUMN_WIDTH * fontScale }]}>{child}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.sm, rowGap: SPACE.md },
  column: { flexGrow: 1, flexShrink: 1 },
});
